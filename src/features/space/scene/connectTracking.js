import {RotationPredictor} from '../../../engine/scene';

// Three camera frames at 30 Hz. Without a pose for this long, the camera has stopped.
const POSE_TIMEOUT_MS = 100;

/**
 * Feeds the tracked camera to `scene`. `onWorldReset` runs when tracking
 * restarts with a new world frame. Returns the function that disconnects it.
 */
export function connectTracking({scene, tracking, onWorldReset}) {
  const predictor = new RotationPredictor();
  let poseTimer = null;

  function updateCamera() {
    const pose = tracking.getPose();
    const projection = tracking.getProjection();
    const leadRotation = predictor.getLeadRotation();
    scene.setTracking({
      trackedCamera: pose && projection && {pose, projection, leadRotation},
      isTrackingLost: tracking.getStatus() !== 'normal',
    });
  }

  function handlePoseTimeout() {
    const wasExtrapolated = predictor.getLeadRotation() !== null;
    predictor.clearHistory();
    if (wasExtrapolated) {
      updateCamera();
    }
  }

  function handlePose(pose) {
    clearTimeout(poseTimer);
    if (pose) {
      predictor.addFrame(pose.quaternion);
      poseTimer = setTimeout(handlePoseTimeout, POSE_TIMEOUT_MS);
    } else {
      predictor.clearHistory();
      onWorldReset();
    }
    updateCamera();
  }

  updateCamera();
  scene.setPlanes(tracking.getPlanes());
  const unsubscribers = [
    tracking.subscribe('pose', handlePose),
    tracking.subscribe('projection', updateCamera),
    tracking.subscribe('status', updateCamera),
    tracking.subscribe('planes', planes => scene.setPlanes(planes)),
  ];
  return () => {
    clearTimeout(poseTimer);
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
