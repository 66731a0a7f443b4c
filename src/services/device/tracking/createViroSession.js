import {isEqual} from 'es-toolkit';
import {createPlaneRegistry} from './createPlaneRegistry';
import {createProjectionSampler} from './createProjectionSampler';
import {createTrackingState} from './createTrackingState';
import {createWorldRestartDetector} from './createWorldRestartDetector';
import {startActiveTimeout} from './startActiveTimeout';
import {convertCameraTransform, convertTrackingState} from './viroPayloads';

// Tracking flickers on some Android phones. A shorter fault is not published.
const FAULT_DEBOUNCE_MS = 600;
// Viro only logs a failed start, as when the user declines to install ARCore.
const STARTUP_TIMEOUT_MS = 8000;

/** Turns the events of a ViroARScene into the tracking state. */
export function createViroSession() {
  const {reader, publishValue, resetValues} = createTrackingState();
  const planeRegistry = createPlaneRegistry(planes =>
    publishValue('planes', planes),
  );
  let navigator = null;
  let viewSize = null;
  let projectionSampler = null;
  let latestStatus = 'initializing';
  let hasTracked = false;
  let faultTimer = null;
  let restartDetector = null;
  let cancelStartupTimeout = null;

  function cancelFaultTimer() {
    clearTimeout(faultTimer);
    faultTimer = null;
  }

  function resetProjection() {
    projectionSampler?.cancelSampling();
    projectionSampler = null;
    publishValue('projection', null);
  }

  function endStartup() {
    cancelStartupTimeout?.();
    cancelStartupTimeout = null;
    if (reader.getStatus() === 'unavailable') {
      publishValue('status', latestStatus);
    }
  }

  function handleWorldRestart() {
    planeRegistry.restartWorld();
    publishValue('pose', null);
  }

  function handleAnchorRemoval(anchor) {
    planeRegistry.removeAnchor(anchor);
    restartDetector.checkPlanes();
  }

  function handleTrackingUpdate(state, reason) {
    latestStatus = convertTrackingState({state, reason, hasTracked});
    if (latestStatus !== 'initializing') {
      endStartup();
    }
    restartDetector.setStatus(latestStatus);
    if (latestStatus === 'normal') {
      hasTracked = true;
      cancelFaultTimer();
      publishValue('status', 'normal');
      return;
    }
    faultTimer ??= setTimeout(() => {
      faultTimer = null;
      publishValue('status', latestStatus);
    }, FAULT_DEBOUNCE_MS);
  }

  function handleCameraTransform(transform) {
    endStartup();
    // While ARKit relocalises, its poses are in a temporary world frame.
    if (!hasTracked || latestStatus === 'lost') {
      return;
    }
    const pose = convertCameraTransform(transform);
    if (!pose) {
      return;
    }
    planeRegistry.recordCameraY(pose.position[1]);
    // iOS sends a pose for each display frame, also without a new camera frame.
    if (!isEqual(pose, reader.getPose())) {
      publishValue('pose', pose);
    }

    // Android substitutes a fixed projection unless tracking is normal.
    if (latestStatus !== 'normal' || !viewSize) {
      return;
    }
    projectionSampler ??= createProjectionSampler({
      navigator,
      viewSize,
      onChange: projection => publishValue('projection', projection),
    });
    projectionSampler.takeSample();
  }

  return {
    reader,
    sceneProps: {
      onTrackingUpdated: handleTrackingUpdate,
      onCameraTransformUpdate: handleCameraTransform,
      onAnchorFound: planeRegistry.setAnchor,
      onAnchorUpdated: planeRegistry.setAnchor,
      onAnchorRemoved: handleAnchorRemoval,
    },
    getNavigator: () => navigator,
    setViewSize(size) {
      if (
        size.widthPixels === viewSize?.widthPixels &&
        size.heightPixels === viewSize.heightPixels
      ) {
        return;
      }
      viewSize = size;
      resetProjection();
    },
    startSession(sceneNavigator) {
      navigator = sceneNavigator;
      restartDetector = createWorldRestartDetector({
        listPlaneIds: planeRegistry.listPlaneIds,
        onRestart: handleWorldRestart,
      });
      cancelStartupTimeout = startActiveTimeout(
        () => publishValue('status', 'unavailable'),
        STARTUP_TIMEOUT_MS,
      );
    },
    stopSession() {
      navigator = null;
      latestStatus = 'initializing';
      hasTracked = false;
      endStartup();
      cancelFaultTimer();
      planeRegistry.clearAnchors();
      resetProjection();
      resetValues();
    },
  };
}
