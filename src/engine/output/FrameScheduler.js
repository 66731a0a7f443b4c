const HALF_DISPLAY_FRAME_MS = 8;

/** Decides when `drawFrame` runs: once for any number of requests. */
export class FrameScheduler {
  constructor(drawFrame) {
    this.drawFrame = drawFrame;
    this.animationFrameId = null;
    this.isPoseFrameQueued = false;
    this.lastPoseFrameMs = -Infinity;
    this.nextPoseFrameMs = Infinity;
  }

  /** Draws at the next display frame. */
  requestFrame() {
    this.animationFrameId ??= requestAnimationFrame(() => {
      this.animationFrameId = null;
      // Otherwise an animation and a pose would each draw in this display frame.
      if (this.isNearPoseFrame(performance.now())) {
        this.requestFrame();
      } else {
        this.drawFrame();
      }
    });
  }

  /**
   * Draws at the end of the current task, since React Native's
   * requestAnimationFrame is a timer that waits a whole display frame. Queued
   * native events are dispatched in one task, so they share one draw.
   */
  requestPoseFrame() {
    this.isPoseFrameQueued = true;
    queueMicrotask(() => {
      if (!this.isPoseFrameQueued) {
        return;
      }
      this.cancelRequests();
      const nowMs = performance.now();
      this.nextPoseFrameMs = nowMs + (nowMs - this.lastPoseFrameMs);
      this.lastPoseFrameMs = nowMs;
      this.drawFrame();
    });
  }

  isNearPoseFrame(nowMs) {
    return (
      nowMs - this.lastPoseFrameMs < HALF_DISPLAY_FRAME_MS ||
      Math.abs(nowMs - this.nextPoseFrameMs) < HALF_DISPLAY_FRAME_MS
    );
  }

  cancelRequests() {
    if (this.animationFrameId !== null) {
      cancelAnimationFrame(this.animationFrameId);
    }
    this.animationFrameId = null;
    this.isPoseFrameQueued = false;
  }
}
