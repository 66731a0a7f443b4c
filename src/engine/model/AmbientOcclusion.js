import {
  CustomBlending,
  DepthStencilFormat,
  DepthTexture,
  Object3D,
  OneFactor,
  RedFormat,
  SrcColorFactor,
  UnsignedInt248Type,
  Vector2,
  WebGLRenderTarget,
  ZeroFactor,
} from 'three';
import {ScreenPass} from '../output/ScreenPass';
import {OCCLUDER_LAYER, OCCLUSION_RENDER_ORDER} from './drawObject';
import {compositeShader, visibilityShader} from './shaders/occlusionShaders';

// The view is at rest after one such interval without a frame.
const REST_INTERVAL_MS = 90;
const RADIUS_POINTS = 36;
const MAX_PIXELS_PER_POINT = 2;

const sizePixels = new Vector2();

/**
 * Darkens the recesses of the models in its scene while the view is at rest, and
 * draws nothing while it moves. It dispatches `'change'` when it needs a frame.
 */
export class AmbientOcclusion extends Object3D {
  constructor() {
    super();
    this.depthTarget = new WebGLRenderTarget(1, 1, {
      format: RedFormat,
      stencilBuffer: true,
      depthTexture: Object.assign(new DepthTexture(1, 1, UnsignedInt248Type), {
        format: DepthStencilFormat,
      }),
    });
    this.visibilityTarget = new WebGLRenderTarget(1, 1, {
      format: RedFormat,
      depthBuffer: false,
    });
    this.visibilityPass = new ScreenPass({
      fragmentShader: visibilityShader,
      uniforms: {
        depthImage: {value: this.depthTarget.depthTexture},
        clipToViewMatrix: {value: null},
        radiusPixels: {value: 0},
      },
    });
    this.compositePass = createCompositePass(this.visibilityTarget.texture);
    this.compositePass.mesh.onBeforeRender = (renderer, scene, camera) =>
      this.updateImage(renderer, scene, camera);
    this.add(this.compositePass.mesh);
    this.matrixAutoUpdate = false;
    this.visible = false;
    this.viewKey = null;
    this.imageRenderer = null;
    this.restTimer = null;
    this.hasRecentFrame = false;
    this.isAtRest = false;
  }

  /** Whether it will request a frame, if no other is drawn first. */
  get isPending() {
    return this.restTimer !== null;
  }

  /** Call it before each frame. It is off while `models` is empty. */
  updateView(camera, models) {
    if (this.visible || this.isAtRest) {
      const viewKey = getViewKey(camera, models);
      this.visible =
        models.length > 0 && (this.isAtRest || viewKey === this.viewKey);
      this.viewKey = viewKey;
      this.isAtRest = false;
    }
    if (this.visible) {
      return;
    }
    this.imageRenderer = null;
    this.hasRecentFrame = this.isPending;
    if (models.length === 0) {
      this.cancelRestTimer();
    } else if (!this.isPending) {
      this.startRestTimer();
    }
  }

  // Unlike a debounce, this makes no native timer call in each frame.
  startRestTimer() {
    this.hasRecentFrame = false;
    this.restTimer = setTimeout(() => {
      if (this.hasRecentFrame) {
        this.startRestTimer();
        return;
      }
      this.restTimer = null;
      this.isAtRest = true;
      this.dispatchEvent({type: 'change'});
    }, REST_INTERVAL_MS);
  }

  cancelRestTimer() {
    if (this.isPending) {
      clearTimeout(this.restTimer);
      this.restTimer = null;
    }
  }

  /** Draws the visibility image, once for each rest and GL context. */
  updateImage(renderer, scene, camera) {
    if (renderer === this.imageRenderer) {
      return;
    }
    this.imageRenderer = renderer;
    const {depthTarget, visibilityTarget, visibilityPass} = this;
    const pixelsPerPoint = Math.min(
      renderer.getPixelRatio(),
      MAX_PIXELS_PER_POINT,
    );
    renderer.getSize(sizePixels).multiplyScalar(pixelsPerPoint).ceil();
    depthTarget.setSize(sizePixels.x, sizePixels.y);
    visibilityTarget.setSize(sizePixels.x, sizePixels.y);
    visibilityPass.uniforms.clipToViewMatrix.value = camera.projectionMatrix
      .clone()
      .invert();
    visibilityPass.uniforms.radiusPixels.value = RADIUS_POINTS * pixelsPerPoint;

    const frameTarget = renderer.getRenderTarget();
    const occluderCamera = camera.clone();
    occluderCamera.layers.set(OCCLUDER_LAYER);
    renderer.setRenderTarget(depthTarget);
    renderer.render(scene, occluderCamera);
    renderer.setRenderTarget(visibilityTarget);
    visibilityPass.drawPass(renderer);
    renderer.setRenderTarget(frameTarget);
  }

  dispose() {
    this.cancelRestTimer();
    this.depthTarget.dispose();
    this.visibilityTarget.dispose();
    this.visibilityPass.dispose();
    this.compositePass.dispose();
    super.dispose();
  }
}

/** Multiplies the colour of the frame by `visibilityImage`, and keeps its alpha. */
function createCompositePass(visibilityImage) {
  const pass = new ScreenPass({
    fragmentShader: compositeShader,
    uniforms: {visibilityImage: {value: visibilityImage}},
  });
  pass.mesh.renderOrder = OCCLUSION_RENDER_ORDER;
  pass.mesh.matrixAutoUpdate = false;
  pass.mesh.material.setValues({
    transparent: true,
    blending: CustomBlending,
    blendSrc: ZeroFactor,
    blendDst: SrcColorFactor,
    blendSrcAlpha: ZeroFactor,
    blendDstAlpha: OneFactor,
  });
  return pass;
}

/** A string that changes whenever the depth image would. */
function getViewKey(camera, models) {
  return [
    camera.matrixWorld.elements,
    camera.projectionMatrix.elements,
    models.map(model => [
      model.id,
      model.shapeChangeCount,
      model.matrixWorld.elements,
    ]),
  ].join();
}
