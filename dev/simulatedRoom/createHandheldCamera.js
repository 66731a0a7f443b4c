import {MathUtils, PerspectiveCamera} from 'three';

// ARCore's usual 30 Hz.
const CAMERA_FRAME_MS = 33;
// Physiological tremor lies between 8 and 12 Hz.
const YAW_TREMOR_HZ = 8.3;
const PITCH_TREMOR_HZ = 10.7;

/**
 * The simulated phone's camera. For each frame in which it has moved, `onImage()`
 * runs at once and `onPose({position, quaternion})`, in the room frame, after
 * `getSetting('poseDelayMs')`. `getSetting('tremorDegrees')` is the amplitude of
 * its shake about two axes.
 */
export function createHandheldCamera({getSetting, onImage, onPose}) {
  const camera = new PerspectiveCamera();
  // The camera without tremor.
  const steadyCamera = new PerspectiveCamera();
  steadyCamera.rotation.order = 'YXZ';
  let panDegreesPerSecond = 0;
  let frameTimer = null;

  function getTremorRadians(frequencyHz) {
    return (
      MathUtils.degToRad(getSetting('tremorDegrees')) *
      Math.sin((2 * Math.PI * frequencyHz * performance.now()) / 1000)
    );
  }

  function captureFrame() {
    const previousMatrix = camera.matrixWorld.clone();
    camera.position.copy(steadyCamera.position);
    camera.quaternion.copy(steadyCamera.quaternion);
    camera.rotateY(getTremorRadians(YAW_TREMOR_HZ));
    camera.rotateX(getTremorRadians(PITCH_TREMOR_HZ));
    camera.updateMatrixWorld();
    if (camera.matrixWorld.equals(previousMatrix)) {
      return;
    }
    onImage();
    const pose = {
      position: camera.position.clone(),
      quaternion: camera.quaternion.clone(),
    };
    const delayMs = getSetting('poseDelayMs');
    if (delayMs > 0) {
      setTimeout(() => onPose(pose), delayMs);
    } else {
      onPose(pose);
    }
  }

  /** Captures frames continuously, but only while the camera pans or shakes. */
  function updateFrameTimer() {
    clearInterval(frameTimer);
    frameTimer = null;
    if (panDegreesPerSecond === 0 && getSetting('tremorDegrees') === 0) {
      return;
    }
    frameTimer = setInterval(() => {
      steadyCamera.rotation.y += MathUtils.degToRad(
        (panDegreesPerSecond * CAMERA_FRAME_MS) / 1000,
      );
      captureFrame();
    }, CAMERA_FRAME_MS);
  }

  updateFrameTimer();
  return {
    camera,
    updateFrameTimer,
    updateCamera(mutateCamera) {
      mutateCamera(steadyCamera);
      if (frameTimer === null) {
        captureFrame();
      }
    },
    setPanSpeed(degreesPerSecond) {
      panDegreesPerSecond = degreesPerSecond;
      updateFrameTimer();
    },
  };
}
