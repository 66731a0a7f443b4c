import {without} from 'es-toolkit';
import {useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useIsShortLayout} from '../../../../components';
import {
  getMechanism,
  resolvePose,
  serializePose,
} from '../../../../engine/kinematics';
import {listJoints} from '../../../../engine/motion';
import {useServices} from '../../../../services';
import {
  selectCanEditLayout,
  selectionChanged,
  selectSelection,
  viewStateApplied,
} from '../../../models';
import {selectLeaderId} from '../../displaySelectors';
import {activeJointChanged} from '../../inspectionSlice';
import {getJointName} from '../../motion/jointText';
import {useLockTest, useMotionController} from '../../motion/motionHooks';
import {JointList} from './JointList';
import {MotionNotes} from './MotionNotes';
import {ToolLayout} from './ToolLayout';
import {TravelControlRow} from './TravelControlRow';
import {TravelPanel} from './TravelPanel';

const FIXED_PART_PROMPT = {
  title: 'Tap a part',
  detail: 'It stays still, and the rest moves around it',
};
const FIXED_PART_MISMATCH = {
  ...FIXED_PART_PROMPT,
  detail: 'No joint of this model leads to that. Try another part',
};

/** The joints of a model that has some, or the travel check of `travelJointId`. */
export function MotionControls({
  scene,
  model,
  assets,
  travelJointId,
  onTravelJointChange,
}) {
  const {id: modelId, elementRef, missingPartCount} = model;
  const {mateValues, fixedPartIds} = model.viewState;
  const {manifest, partTree} = assets;
  const dispatch = useDispatch();
  const isShort = useIsShortLayout();
  const {haptics} = useServices();
  const canEditLayout = useSelector(selectCanEditLayout);
  const leaderId = useSelector(state => selectLeaderId(state, modelId));
  const selection = useSelector(selectSelection);
  // The last part that was tapped or dragged, and any joint that was touched since.
  const [focus, setFocus] = useState({partId: selection?.partId});
  // The header while a tap chooses the fixed part, or null.
  const [prompt, setPrompt] = useState(null);

  const mechanism = getMechanism(manifest);
  const isMateLocked = useLockTest(elementRef, mechanism);
  const pose = useMemo(
    () =>
      resolvePose(assets, {mateValues, fixedPartIds}).lockMates(isMateLocked),
    [assets, fixedPartIds, isMateLocked, mateValues],
  );
  const joints = useMemo(
    () => listJoints(pose, partTree.getPartIndex(focus.partId)),
    [focus.partId, partTree, pose],
  );
  const travelJoint = joints.find(({id}) => id === travelJointId);
  const activeJoint =
    travelJoint ?? joints.find(({id}) => id === focus.jointId) ?? joints[0];
  const activeJointId = activeJoint?.id ?? null;

  function applyViewState(viewState) {
    dispatch(viewStateApplied({modelId: leaderId, viewState}));
  }

  function fixPart(hit) {
    const bodyIndex =
      hit?.modelId === modelId && mechanism.partBodyIndices[hit.partIndex];
    const hasJoints = pose.grounding.forest.has(bodyIndex);
    setPrompt(hasJoints ? null : FIXED_PART_MISMATCH);
    if (hasJoints) {
      const otherPartIds = without(fixedPartIds, hit.partId);
      applyViewState({fixedPartIds: [...otherPartIds, hit.partId]});
    }
  }

  function selectPart(hit) {
    setFocus({partId: hit?.partId});
    dispatch(
      selectionChanged(
        hit && {
          modelId: hit.modelId,
          partId: hit.partId,
          partPoint: hit.partPoint.toArray(),
        },
      ),
    );
  }

  const {controller, playingJointId} = useMotionController(scene, modelId, {
    canEditLayout: () => canEditLayout,
    isMateLocked,
    onCommit: applyViewState,
    onDragStart: partId => setFocus({partId}),
    onTap(hit) {
      if (hit) {
        haptics.playSelection();
      }
      if (prompt) {
        fixPart(hit);
      } else {
        selectPart(hit);
      }
    },
  });

  useEffect(() => {
    dispatch(activeJointChanged(activeJointId));
    return () => {
      dispatch(activeJointChanged(null));
    };
  }, [activeJointId, dispatch]);

  // A live update has removed or locked the joint.
  useEffect(() => {
    if (playingJointId && !joints.some(({id}) => id === playingJointId)) {
      controller.commitMotion();
    }
  }, [controller, joints, playingJointId]);

  function togglePrompt() {
    controller.commitMotion();
    setPrompt(prompt ? null : FIXED_PART_PROMPT);
  }

  function startTravelCheck() {
    controller.commitMotion();
    setPrompt(null);
    onTravelJointChange(activeJointId);
  }

  if (travelJoint) {
    const moveToPose = target => {
      controller.discardMotion();
      applyViewState(serializePose(target, partTree));
    };
    return (
      <TravelPanel
        scene={scene}
        modelId={modelId}
        batchedModel={assets.batchedModel}
        pose={pose}
        joint={travelJoint}
        onMove={canEditLayout ? moveToPose : null}
        onClose={() => onTravelJointChange(null)}
      />
    );
  }

  return (
    <ToolLayout {...(prompt ?? getHeader(activeJoint, canEditLayout))}>
      <JointList
        key={focus.partId}
        motion={{scene, modelId, assets, pose, controller}}
        joints={joints}
        playingJointId={playingJointId}
        isDisabled={!canEditLayout}
        onActivate={jointId =>
          jointId !== activeJointId && setFocus({...focus, jointId})
        }
      />
      <MotionNotes
        heldMateNames={mechanism.heldMateNames}
        lockedCount={mechanism.joints.length - joints.length}
        // A chip reports them too, and a short screen needs the height.
        missingPartCount={isShort ? 0 : missingPartCount}
      />
      {activeJoint && (
        <TravelControlRow
          checkButton={{
            title: 'Check the whole travel',
            shortTitle: 'Check travel',
            icon: 'select-all',
            onPress: startTravelCheck,
          }}
          sideButton={{
            title: `Fixed: ${getFixedName(pose.findStillBody(activeJoint), partTree)}`,
            isSelected: prompt !== null,
            disabled: !canEditLayout,
            onPress: togglePrompt,
          }}
        />
      )}
    </ToolLayout>
  );
}

function getHeader(activeJoint, canEditLayout) {
  if (!activeJoint) {
    return {
      title: 'Nothing to move',
      detail: 'Unlock a subassembly in Onshape to move it',
    };
  }
  return {
    title: getJointName(activeJoint),
    detail: canEditLayout
      ? 'Drag a part, or a slider'
      : 'The host moves it for everyone',
  };
}

function getFixedName({partIndex}, partTree) {
  return partIndex < 0
    ? 'Origin'
    : partTree.getNode(partTree.getPartId(partIndex)).name;
}
