import {Platform} from 'react-native';

// Viro sends anchor removals and tracking states from different queues.
const LATE_REMOVAL_WINDOW_MS = 1000;

/**
 * Calls `onRestart` if no earlier plane survives a lost period. That is the only
 * sign that ARKit has stopped relocalising and started a new world frame. ARCore
 * keeps its frame, and some Android phones drop their planes within it.
 */
export function createWorldRestartDetector({listPlaneIds, onRestart}) {
  let earlierPlaneIds = [];
  let isLost = false;
  let windowEndMs = 0;

  function checkPlanes() {
    if (Platform.OS !== 'ios' || isLost || performance.now() >= windowEndMs) {
      return;
    }
    if (!listPlaneIds().some(id => earlierPlaneIds.includes(id))) {
      windowEndMs = 0;
      onRestart();
    }
  }

  function setStatus(status) {
    if (status === 'lost' && !isLost) {
      isLost = true;
      earlierPlaneIds = listPlaneIds();
    } else if (status === 'normal' && isLost) {
      isLost = false;
      windowEndMs = performance.now() + LATE_REMOVAL_WINDOW_MS;
      checkPlanes();
    }
  }

  return {setStatus, checkPlanes};
}
