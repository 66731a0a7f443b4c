import {createPlaneRegistry} from './createPlaneRegistry';
import {createProjectionSampler} from './createProjectionSampler';
import {createTrackingState} from './createTrackingState';
import {convertCameraTransform, convertTrackingState} from './viroPayloads';

// Tracking flickers on some Android phones. A shorter fault is not published.
const FAULT_DEBOUNCE_MS = 600;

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

  function cancelFaultTimer() {
    clearTimeout(faultTimer);
    faultTimer = null;
  }

  function resetProjection() {
    projectionSampler?.cancelSampling();
    projectionSampler = null;
    publishValue('projection', null);
  }

  function handleTrackingUpdate(state, reason) {
    latestStatus = convertTrackingState({state, reason, hasTracked});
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
    // While ARKit relocalises, its poses are in a temporary world frame.
    if (!hasTracked || latestStatus === 'lost') {
      return;
    }
    const pose = convertCameraTransform(transform);
    if (!pose) {
      return;
    }
    publishValue('pose', pose);

    // Android substitutes a fixed projection unless tracking is normal.
    if (latestStatus !== 'normal' || !viewSize) {
      return;
    }
    projectionSampler ??= createProjectionSampler({
      navigator,
      viewSize,
      onComplete: projection => publishValue('projection', projection),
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
      onAnchorRemoved: planeRegistry.removeAnchor,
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
    },
    stopSession() {
      navigator = null;
      latestStatus = 'initializing';
      hasTracked = false;
      cancelFaultTimer();
      planeRegistry.clearAnchors();
      resetProjection();
      resetValues();
    },
  };
}
