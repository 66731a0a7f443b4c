const MAX_INTERVAL_MS = 350;
const MAX_DISTANCE_POINTS = 30;

/**
 * Recognises the double tap that fits the 3D view. A native double-tap recogniser
 * would either delay each single tap or report in no fixed order with it.
 */
export class FitTapDetector {
  constructor(scene, partPicker) {
    this.scene = scene;
    this.partPicker = partPicker;
    this.previousTap = null;
  }

  /** Returns whether the tap at `point` completes such a double tap. */
  registerTap(point) {
    const {previousTap, scene} = this;
    const timeMs = performance.now();
    const isDoubleTap =
      previousTap !== null &&
      timeMs - previousTap.timeMs <= MAX_INTERVAL_MS &&
      Math.hypot(point.x - previousTap.x, point.y - previousTap.y) <=
        MAX_DISTANCE_POINTS;
    this.previousTap = isDoubleTap ? null : {...point, timeMs};
    if (!isDoubleTap || scene.viewMode !== '3d') {
      return false;
    }
    // Taps on a part belong to the tool, and those on several step through them.
    const hitCount = this.partPicker.listVisibleHits(point).length;
    return hitCount <= (scene.activeTool ? 0 : 1);
  }
}
