import {Vector2, WebGLRenderTarget} from 'three';

import {fxaaShader} from './fxaaShader';
import {ScreenPass} from './ScreenPass';

// three skips the GL calls that would not change the state. A recording therefore
// starts from the state that an equal frame left, which is also what a replay leaves.
const FRAME_COUNT_BEFORE_RECORDING = 2;

const sizePixels = new Vector2();

/**
 * Draws antialiased frames into the back buffer of a RecordingRenderer, and does not
 * present them. iOS's context is multisampled. Android's has no samples and 16
 * depth bits, so there the scene goes through an RGBA8 target with 24, then FXAA.
 * While only the camera moves, it replays a recorded frame instead of running three.
 */
export class FrameRenderer {
  constructor(renderer) {
    const gl = renderer.getContext();
    this.renderer = renderer;
    // expo-gl's getContextAttributes() returns constants.
    this.isMultisampled = gl.getParameter(gl.SAMPLES) > 0;
    // three allocates a target at its first use. Section caps need its stencil.
    this.sceneTarget = new WebGLRenderTarget(1, 1, {stencilBuffer: true});
    this.fxaaPass = new ScreenPass({
      fragmentShader: fxaaShader,
      uniforms: {
        sceneImage: {value: this.sceneTarget.texture},
        isStraightAlpha: {value: false},
      },
    });
    this.sizePixels = new Vector2();
    this.contentVersion = null;
    this.equalFrameCount = 0;
    this.replayFrame = null;
  }

  /** Draws a SpaceScene. Colours are premultiplied by alpha, unless `isStraightAlpha`. */
  drawFrame(scene, camera, {isStraightAlpha = false} = {}) {
    scene.prepareDraw(camera);
    this.renderer.getDrawingBufferSize(sizePixels);
    if (
      isStraightAlpha ||
      scene.contentVersion !== this.contentVersion ||
      !sizePixels.equals(this.sizePixels)
    ) {
      this.contentVersion = scene.contentVersion;
      this.sizePixels.copy(sizePixels);
      this.equalFrameCount = 0;
      this.replayFrame = null;
    }

    if (this.replayFrame) {
      this.replayFrame();
    } else if (this.equalFrameCount < FRAME_COUNT_BEFORE_RECORDING) {
      this.equalFrameCount++;
      this.drawPasses(scene, camera, isStraightAlpha);
    } else {
      this.replayFrame = this.renderer.recordCalls(() =>
        this.drawPasses(scene, camera, isStraightAlpha),
      );
    }
  }

  drawPasses(scene, camera, isStraightAlpha) {
    const {fxaaPass, renderer, sceneTarget} = this;
    if (this.isMultisampled && !isStraightAlpha) {
      renderer.render(scene, camera);
      return;
    }
    sceneTarget.setSize(this.sizePixels.x, this.sizePixels.y);
    renderer.setRenderTarget(sceneTarget);
    renderer.render(scene, camera);
    renderer.setRenderTarget(null);
    fxaaPass.uniforms.isStraightAlpha.value = isStraightAlpha;
    fxaaPass.drawPass(renderer);
  }

  dispose() {
    this.sceneTarget.dispose();
    this.fxaaPass.dispose();
  }
}
