import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import {useFrameValue} from '../../../components';
import {
  createLockTest,
  isLockable,
  isMechanismPrepared,
  prepareMechanism,
  resolveMovedPose,
} from '../../../engine/kinematics';
import {MotionController} from '../../../engine/motion';
import {useMateOwners} from '../../../queries';
import {useModelAssets} from '../../models';
import {startComputation} from '../hooks/startComputation';

// A label's text needs a React render, which is too slow for every frame.
const DRAFT_INTERVAL_MS = 125;

/** Builds the Mechanism of `manifest` in short tasks, and returns whether it is ready. */
export function useIsMechanismPrepared(manifest) {
  const [, setPreparedManifest] = useState(null);
  useEffect(() => {
    if (manifest) {
      return startComputation(prepareMechanism(manifest), () =>
        setPreparedManifest(manifest),
      );
    }
  }, [manifest]);
  return Boolean(manifest) && isMechanismPrepared(manifest);
}

/** Whether any joint of `model`, which can be null, is away from its position in CAD. */
export function useIsPosed(model) {
  const assets = useModelAssets(model?.id);
  const pose = assets && resolveMovedPose(assets, model.viewState);
  return Boolean(pose) && !pose.isAtRest;
}

/** Samples the scene's `getPoseDrafts` while a mechanism moves. Otherwise it is null. */
export function usePoseDrafts(scene) {
  const isMoving = useFrameValue(scene, () => scene.isMechanismMoving());
  const [poseDrafts, setPoseDrafts] = useState(null);
  useEffect(() => {
    if (!isMoving) {
      return;
    }
    const intervalId = setInterval(
      () => setPoseDrafts(scene.getPoseDrafts()),
      DRAFT_INTERVAL_MS,
    );
    return () => {
      clearInterval(intervalId);
      setPoseDrafts(null);
    };
  }, [isMoving, scene]);
  return poseDrafts;
}

/** Returns `isMateLocked(mate)`. Until CAD has reported its locks, no mate is. */
export function useLockTest(elementRef, {joints}) {
  const isEnabled = joints.some(({mate}) => isLockable(mate));
  const ownerIds = useMateOwners(elementRef, {isEnabled}).data?.ownerIds;
  return useMemo(() => createLockTest(ownerIds ?? []), [ownerIds]);
}

/** Returns the `controller` that has the scene's touches, and its `playingJointId`. */
export function useMotionController(scene, modelId, delegate) {
  const [controller] = useState(() => new MotionController(scene, modelId));
  useEffect(() => controller.setDelegate(delegate));
  useEffect(() => controller.connectScene(), [controller]);
  const playingJointId = useSyncExternalStore(
    controller.subscribeToPlayback,
    controller.getPlayingJointId,
  );
  return {controller, playingJointId};
}

/** Calls `onValue` in each frame in which a draft or the store has changed a joint's value. */
export function useJointValueListener({scene, modelId, pose, joint}, onValue) {
  const handleValue = useEffectEvent(onValue);
  const {mechanism} = pose;
  useEffect(() => {
    let previousValue = null;
    return scene.subscribeToFrames(() => {
      const shownPose = scene.getMechanismPose(modelId);
      const value =
        shownPose?.mechanism === mechanism
          ? shownPose.getJointValue(joint)
          : previousValue;
      if (value !== previousValue) {
        previousValue = value;
        handleValue(value);
      }
    });
  }, [joint, mechanism, modelId, scene]);
}
