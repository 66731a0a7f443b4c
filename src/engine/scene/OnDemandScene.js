import {EventEmitter} from 'eventemitter3';
import {Scene} from 'three';

const FIRST_FRAME_DELTA_MS = 1000 / 60;

/**
 * A scene that is drawn only on request. A subclass implements
 * `updateContent(deltaMs)`, which returns whether it needs another frame.
 */
export class OnDemandScene extends Scene {
  constructor() {
    super();
    this.canvas = null;
    this.frameEvents = new EventEmitter();
    this.pendingFrameCount = 1;
    // Increments whenever anything but the arrays of uniforms may have changed.
    this.contentVersion = 0;
    this.isUpdating = false;
    this.isMotionReduced = false;
    this.previousFrameMs = null;
  }

  get isFrameRequested() {
    return this.pendingFrameCount > 0;
  }

  /**
   * `canvas` is `{requestFrame, requestPoseFrame, captureImage}`. Returns the
   * function that detaches it.
   */
  attachCanvas(canvas) {
    this.canvas = canvas;
    this.requestFrame();
    // When Android recreates the GL context, the new canvas attaches first.
    return () => {
      if (this.canvas === canvas) {
        this.canvas = null;
      }
    };
  }

  setReducedMotion(isMotionReduced) {
    this.isMotionReduced = isMotionReduced;
  }

  requestFrame() {
    this.requestFrames(1);
  }

  requestFrames(frameCount) {
    this.contentVersion++;
    this.pendingFrameCount = Math.max(this.pendingFrameCount, frameCount);
    this.canvas?.requestFrame();
  }

  /** Requests a frame without a change of content, so that it can be a replay. */
  requestCameraFrame() {
    this.pendingFrameCount = Math.max(this.pendingFrameCount, 1);
    this.canvas?.requestFrame();
  }

  /** As requestCameraFrame, but it does not wait for the next display frame. */
  requestPoseFrame() {
    this.pendingFrameCount = Math.max(this.pendingFrameCount, 1);
    this.canvas?.requestPoseFrame();
  }

  /**
   * Requests a frame, unless the one being prepared will show the change. A change
   * `isReplayable` if it only writes to the array of a uniform.
   */
  invalidateContent({isReplayable = false} = {}) {
    if (!isReplayable) {
      this.contentVersion++;
    }
    if (!this.isUpdating) {
      this.requestCameraFrame();
    }
  }

  /** `listener` runs before each draw, when the camera and all matrices are final. */
  subscribeToFrames(listener) {
    this.frameEvents.on('frame', listener);
    return () => {
      this.frameEvents.off('frame', listener);
    };
  }

  /** Resolves to the URI of a transparent PNG of the canvas. */
  captureImage() {
    return this.canvas.captureImage();
  }

  prepareFrame(nowMs) {
    const deltaMs =
      this.previousFrameMs === null
        ? FIRST_FRAME_DELTA_MS
        : nowMs - this.previousFrameMs;
    this.pendingFrameCount = Math.max(0, this.pendingFrameCount - 1);
    this.isUpdating = true;
    const isEasing = this.updateContent(
      this.isMotionReduced ? Infinity : deltaMs,
    );
    if (this.isFrameRequested) {
      this.requestFrame();
    } else if (isEasing) {
      this.requestCameraFrame();
    }
    this.frameEvents.emit('frame');
    this.isUpdating = false;
    // Idle time does not count towards the next animation.
    this.previousFrameMs = this.isFrameRequested ? nowMs : null;
  }
}
