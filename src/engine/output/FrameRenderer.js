import {Vector2, WebGLRenderTarget} from 'three';

import {fxaaShader} from './fxaaShader';
import {ScreenPass} from './ScreenPass';

const sizePixels = new Vector2();

/**
 * Draws antialiased frames into the back buffer of a WebGLRenderer, and does not
 * present them. iOS's context is multisampled. Android's has no samples and 16
 * depth bits, so there the scene goes through an RGBA8 target with 24, then FXAA.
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
  }

  /** Colours are premultiplied by alpha, unless `isStraightAlpha`. */
  drawFrame(scene, camera, {isStraightAlpha = false} = {}) {
    if (this.isMultisampled && !isStraightAlpha) {
      this.renderer.render(scene, camera);
      return;
    }
    this.drawSceneTarget(scene, camera);
    this.renderer.setRenderTarget(null);
    this.fxaaPass.uniforms.isStraightAlpha.value = isStraightAlpha;
    this.fxaaPass.drawPass(this.renderer);
  }

  drawSceneTarget(scene, camera) {
    const {renderer, sceneTarget} = this;
    renderer.getDrawingBufferSize(sizePixels);
    sceneTarget.setSize(sizePixels.x, sizePixels.y);
    renderer.setRenderTarget(sceneTarget);
    renderer.render(scene, camera);
  }

  dispose() {
    this.sceneTarget.dispose();
    this.fxaaPass.dispose();
  }
}
