import {Platform} from 'react-native';

import {
  FrameRenderer,
  FrameScheduler,
  ShaderPrecompiler,
} from '../../../engine/output';

/**
 * expo-gl queues frames without a limit, so a slow GPU would lag ever further
 * behind the camera. iOS does not wait, because there the call blocks the
 * JavaScript thread for as long as the app is inactive.
 */
function waitForQueuedFrames(gl) {
  if (Platform.OS === 'android') {
    gl.flushEXP();
  }
}

/** Draws the frames and snapshots that `scene` requests. Returns the function that disconnects it. */
export function connectRenderer({scene, renderer, appState, graphics}) {
  const {gl} = renderer;
  const frameRenderer = new FrameRenderer(renderer);
  const scheduler = new FrameScheduler(presentFrame);
  const precompiler = new ShaderPrecompiler(renderer);
  let isCapturing = false;

  function presentFrame() {
    // While the app is inactive, iOS blocks a GL query until it is active again.
    if (isCapturing || !appState.isActive()) {
      return;
    }
    waitForQueuedFrames(gl);
    scene.prepareFrame(performance.now());
    frameRenderer.drawFrame(scene, scene.getCamera());
    gl.endFrameEXP();
    if (scene.getModelIds().length === 0) {
      precompiler.compileNextVariant(performance.now());
    }
  }

  // Android's snapshot reads the back buffer, which presenting leaves undefined.
  async function captureImage() {
    isCapturing = true;
    try {
      frameRenderer.drawFrame(scene, scene.getCamera(), {
        isStraightAlpha: graphics.isSnapshotAlphaStraight(),
      });
      return await graphics.saveSnapshot(gl, {format: 'png'});
    } finally {
      isCapturing = false;
      scene.requestFrame();
    }
  }

  const detachCanvas = scene.attachCanvas({
    requestFrame: () => scheduler.requestFrame(),
    requestPoseFrame: () => scheduler.requestPoseFrame(),
    captureImage,
  });
  return () => {
    detachCanvas();
    scheduler.cancelRequests();
    frameRenderer.dispose();
    precompiler.dispose();
  };
}
