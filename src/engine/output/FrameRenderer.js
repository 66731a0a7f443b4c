import {Vector2, WebGLRenderTarget} from 'three';

import {fxaaShader} from './fxaaShader';
import {ScreenPass} from './ScreenPass';

// three skips the GL calls that would not change the state. A recording therefore
// starts from the state that a frame of equal content left, which is also what each
// replay leaves: shadow maps are drawn first, so all frames end with the same passes.
const FRAME_COUNT_BEFORE_RECORDING = 2;

const sizePixels = new Vector2();

/**
 * Draws antialiased frames into the back buffer of a RecordingRenderer, and does not
 * present them. iOS's context is multisampled. Android's has no samples and 16
 * depth bits, so there the scene goes through an RGBA8 target with 24, then FXAA.
 * While only uniforms change, it replays recorded frames instead of running three.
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
    // `{frameCount, replayFrame}` for each combination of the shadows' passes.
    this.recordings = new Map();
  }

  /** Draws a SpaceScene. Colours are premultiplied by alpha, unless `isStraightAlpha`. */
  drawFrame(scene, camera, {isStraightAlpha = false} = {}) {
    const {renderer} = this;
    const shadows = scene.listShadows();
    shadows.forEach(shadow => shadow.prepareDraw(renderer));
    scene.prepareDraw(camera);
    renderer.getDrawingBufferSize(sizePixels);
    if (
      isStraightAlpha ||
      scene.contentVersion !== this.contentVersion ||
      !sizePixels.equals(this.sizePixels)
    ) {
      this.contentVersion = scene.contentVersion;
      this.sizePixels.copy(sizePixels);
      this.recordings.clear();
    }
    this.drawOrReplay(shadows.map(shadow => shadow.passKey).join(), () => {
      shadows.forEach(shadow => shadow.drawMapIfDue(renderer));
      this.drawPasses(scene, camera, isStraightAlpha);
      // three selects a texture unit only to bind, so no pass would restore this state.
      renderer.state.activeTexture(renderer.getContext().TEXTURE0);
    });
  }

  drawOrReplay(passKey, renderFrame) {
    if (!this.recordings.has(passKey)) {
      this.recordings.set(passKey, {frameCount: 0, replayFrame: null});
    }
    const recording = this.recordings.get(passKey);
    if (recording.replayFrame) {
      recording.replayFrame();
    } else if (recording.frameCount < FRAME_COUNT_BEFORE_RECORDING) {
      recording.frameCount++;
      renderFrame();
    } else {
      recording.replayFrame = this.renderer.recordCalls(renderFrame);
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
