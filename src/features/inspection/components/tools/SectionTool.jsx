import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Plane} from 'three';
import {
  AXIS_NORMALS,
  createAxialSection,
  createFaceSection,
  createSection,
  findNormalAxis,
  resolveSection,
} from '../../../../engine/inspection';
import {
  modelActivated,
  selectCanEditLayout,
  useModelAssets,
  viewStateApplied,
} from '../../../models';
import {selectUnits} from '../../../preferences';
import {selectOpenId} from '../../annotationsSlice';
import {selectLeaderId} from '../../displaySelectors';
import {useLookAtCut} from '../../hooks/sectionHooks';
import {useFeatureTaps} from '../../hooks/useFeatureTaps';
import {focusMeasurement} from '../../measure/measurementThunks';
import {useEvaluations} from '../../measure/useEvaluations';
import {formatOffset} from '../../measurementText';
import {SectionSlider} from './SectionSlider';
import {ControlRow, DetailRows, PillButton, ToolLayout} from './ToolLayout';

const SECTION_ACTIONS = [
  {
    title: 'Through this hole',
    shortTitle: 'Through hole',
    prompt: {title: 'Tap a hole', detail: 'Or a shaft, to cut along its axis'},
    mismatchText: 'That is not a hole or a shaft. Try again',
    createCut: createAxialSection,
  },
  {
    title: 'On this face',
    shortTitle: 'On face',
    prompt: {title: 'Tap a flat face', detail: 'What is in front is cut away'},
    mismatchText: 'That is not a flat face. Try again',
    createCut: createFaceSection,
  },
];

function getSectionHeader({normal}) {
  const axisName = findNormalAxis(normal)?.toUpperCase();
  return {
    title: axisName ? `Section on ${axisName}` : 'Angled section',
    detail: 'Measured from the CAD origin',
  };
}

/** Cuts a model and any version that is overlaid with it, and makes it active. */
function changeSection(modelId, section) {
  return (dispatch, getState) => {
    const leaderId = selectLeaderId(getState(), modelId);
    dispatch(viewStateApplied({modelId: leaderId, viewState: {section}}));
    dispatch(modelActivated(leaderId));
  };
}

export function SectionTool({scene, model, onViewIn3d}) {
  const units = useSelector(selectUnits);
  const canEditLayout = useSelector(selectCanEditLayout);
  const leaderId = useSelector(state => selectLeaderId(state, model.id));
  const restBounds = useModelAssets(model.id)?.batchedModel.restBounds;
  const section =
    model.viewState.section && restBounds
      ? resolveSection(model.viewState.section, restBounds)
      : null;

  if (canEditLayout) {
    return (
      <SectionControls
        key={leaderId}
        scene={scene}
        modelId={leaderId}
        section={section}
        onViewIn3d={onViewIn3d}
      />
    );
  }
  return (
    <ToolLayout
      title={section ? getSectionHeader(section).title : 'No section'}
      detail="The host sets the section for everyone">
      {section && (
        <>
          <DetailRows
            rows={[
              {
                title: 'From the CAD origin',
                value: formatOffset(section.offsetMeters, units),
              },
            ]}
          />
          <ControlRow>
            <LookButton
              scene={scene}
              modelId={model.id}
              onViewIn3d={onViewIn3d}
            />
          </ControlRow>
        </>
      )}
    </ToolLayout>
  );
}

function SectionControls({scene, modelId, section, onViewIn3d}) {
  const dispatch = useDispatch();
  const openId = useSelector(selectOpenId);
  const measuredFeature = useEvaluations().find(({id}) => id === openId)
    ?.features[0];
  // Null, or the `{cut, header}` of the SECTION_ACTIONS entry that awaits a tap.
  const [request, setRequest] = useState(null);
  const sectionAxis = section && findNormalAxis(section.normal);

  function applySection(nextSection, targetId = modelId) {
    setRequest(null);
    dispatch(changeSection(targetId, nextSection));
  }

  function getCameraPoint(batchedModel) {
    return batchedModel.worldToLocal(scene.getEyePoint());
  }

  /** Cuts through the middle of the framed part, or else of the visible ones. */
  function cutAcrossAxis(normal) {
    const batchedModel = scene.getBatchedModel(modelId);
    const framedCenter = scene.getFramedSphere()?.center.clone();
    const {min = 0, max = 0} = scene.getVisibleRange(modelId, normal) ?? {};
    const offsetMeters = framedCenter
      ? batchedModel.worldToLocal(framedCenter).dot(normal)
      : (min + max) / 2;
    const plane = new Plane(normal, -offsetMeters);
    applySection(createSection(plane, getCameraPoint(batchedModel)));
  }

  /** Returns whether `feature` is of the kind that `cut` needs. */
  function cutAtFeature({createCut}, feature) {
    const batchedModel = scene.getBatchedModel(feature.modelId);
    const cameraPoint = getCameraPoint(batchedModel);
    const nextSection = createCut(feature, batchedModel, cameraPoint);
    if (nextSection) {
      applySection(nextSection, feature.modelId);
    }
    return nextSection !== null;
  }

  function handleCutPress(cut) {
    if (request?.cut === cut) {
      setRequest(null);
    } else if (measuredFeature && cutAtFeature(cut, measuredFeature)) {
      dispatch(focusMeasurement(null));
    } else {
      setRequest({cut, header: cut.prompt});
    }
  }

  function handleFeatureTap(feature) {
    const {cut} = request;
    if (!cutAtFeature(cut, feature)) {
      setRequest({cut, header: {...cut.prompt, detail: cut.mismatchText}});
    }
  }
  useFeatureTaps(scene, handleFeatureTap, request !== null);

  const header = section
    ? getSectionHeader(section)
    : {title: 'Cut it open', detail: 'Choose an axis, a hole or a face'};
  return (
    <ToolLayout {...(request?.header ?? header)}>
      {section && (
        <SectionSlider
          scene={scene}
          modelId={modelId}
          section={section}
          onCommit={applySection}
        />
      )}
      <ControlRow>
        <PillButton
          title="Off"
          aria-label="Section off"
          isSelected={!section && !request}
          onPress={() => applySection(null)}
        />
        {Object.entries(AXIS_NORMALS).map(([axis, normal]) => (
          <PillButton
            key={axis}
            title={axis.toUpperCase()}
            aria-label={`Section on ${axis.toUpperCase()}`}
            isSelected={sectionAxis === axis && !request}
            onPress={() => cutAcrossAxis(normal)}
          />
        ))}
        <PillButton
          title="Flip"
          icon="flip-horizontal"
          disabled={!section}
          onPress={() =>
            applySection({...section, isFlipped: !section.isFlipped})
          }
        />
      </ControlRow>
      <ControlRow>
        {SECTION_ACTIONS.map(cut => (
          <PillButton
            key={cut.title}
            title={cut.title}
            shortTitle={cut.shortTitle}
            isSelected={request?.cut === cut}
            onPress={() => handleCutPress(cut)}
          />
        ))}
        <LookButton
          scene={scene}
          modelId={modelId}
          disabled={!section}
          onViewIn3d={onViewIn3d}
        />
      </ControlRow>
    </ToolLayout>
  );
}

function LookButton({scene, modelId, disabled, onViewIn3d}) {
  const lookAtCut = useLookAtCut(scene, modelId, onViewIn3d);
  return (
    <PillButton
      title="Look at the cut"
      shortTitle="Look"
      disabled={disabled}
      onPress={lookAtCut}
    />
  );
}
