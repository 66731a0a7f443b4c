import {classifyPlanes} from './classifyPlanes';
import {convertPlaneAnchor} from './viroPayloads';

// Anchors can update on every frame, and each publication rebuilds geometry.
const PUBLISH_DELAY_MS = 200;
// Some Android phones drop their planes for a moment when tracking flickers.
const REMOVAL_DELAY_MS = 2000;

/** Collects Viro's anchor events and calls `onChange(planes)` at a bounded rate. */
export function createPlaneRegistry(onChange) {
  const anchorsById = new Map();
  const removalTimersById = new Map();
  let publishTimer = null;
  // The world frame starts at the camera.
  let highestCameraY = 0;

  function schedulePublication() {
    publishTimer ??= setTimeout(() => {
      publishTimer = null;
      const planes = Array.from(anchorsById.values(), convertPlaneAnchor);
      onChange(classifyPlanes(planes, highestCameraY));
    }, PUBLISH_DELAY_MS);
  }

  function cancelRemoval(anchorId) {
    clearTimeout(removalTimersById.get(anchorId));
    removalTimersById.delete(anchorId);
  }

  function deleteAnchor(anchorId) {
    cancelRemoval(anchorId);
    anchorsById.delete(anchorId);
    schedulePublication();
  }

  return {
    /** Serves found and updated events alike, because Android can drop the first. */
    setAnchor(anchor) {
      if (anchor.type !== 'plane') {
        return;
      }
      cancelRemoval(anchor.anchorId);
      anchorsById.set(anchor.anchorId, anchor);
      schedulePublication();
    },
    recordCameraY(cameraY) {
      if (cameraY > highestCameraY && anchorsById.size > 0) {
        schedulePublication();
      }
      highestCameraY = Math.max(highestCameraY, cameraY);
    },
    /** Viro documents that a removal event may carry no anchor. */
    removeAnchor(anchor) {
      const anchorId = anchor?.anchorId;
      if (!anchorsById.has(anchorId) || removalTimersById.has(anchorId)) {
        return;
      }
      const timer = setTimeout(() => deleteAnchor(anchorId), REMOVAL_DELAY_MS);
      removalTimersById.set(anchorId, timer);
    },
    /** Leaves out the planes whose removal is delayed. */
    listPlaneIds: () =>
      [...anchorsById.keys()].filter(id => !removalTimersById.has(id)),
    restartWorld() {
      [...removalTimersById.keys()].forEach(deleteAnchor);
      highestCameraY = 0;
    },
    clearAnchors() {
      [...anchorsById.keys()].forEach(cancelRemoval);
      anchorsById.clear();
      highestCameraY = 0;
      clearTimeout(publishTimer);
      publishTimer = null;
    },
  };
}
