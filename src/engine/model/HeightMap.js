import {Camera, Matrix4, WebGLRenderTarget} from 'three';
import {ScreenPass} from '../output/ScreenPass';

const SIZE_TEXELS = 192;
const TAPS_PER_SIDE = 16;

const blurShader = /* glsl */ `
precision highp float;
uniform mediump sampler2D sourceImage;
uniform vec2 radiusUv[1];
in vec2 screenUv;
out vec4 fragmentColor;

// For each channel, as a fraction of the radius.
const vec4 DEVIATIONS = vec4(0.3, 0.05, 0.12, 0.36);

void main() {
  vec4 sum = vec4(0.0);
  vec4 weightSum = vec4(0.0);
  for (int tap = -${TAPS_PER_SIDE}; tap <= ${TAPS_PER_SIDE}; tap++) {
    float offset = float(tap) / ${TAPS_PER_SIDE}.0;
    vec4 weights = exp(-0.5 * offset * offset / (DEVIATIONS * DEVIATIONS));
    sum += weights * textureLod(sourceImage, screenUv + offset * radiusUv[0], 0.0);
    weightSum += weights;
  }
  fragmentColor = sum / weightSum;
}
`;

// Its matrices are the identity: `modelToMapMatrix` leads to clip space.
const camera = new Camera();
const PLAN_VIEW_MATRIX = new Matrix4().makeRotationX(-Math.PI / 2);

function createTarget() {
  return new WebGLRenderTarget(SIZE_TEXELS, SIZE_TEXELS, {depthBuffer: false});
}

/**
 * A blurred plan view of a model. Red is the height of its highest opaque face.
 * Green, blue and alpha are ever softer shadows of ever higher faces.
 */
export class HeightMap {
  constructor() {
    this.target = createTarget();
    this.blurTarget = createTarget();
    this.modelToMapMatrix = null;
    // A replayed frame reads these arrays, as it does those of ViewUniforms.
    this.horizontalRadiusUv = new Float32Array(2);
    this.verticalRadiusUv = new Float32Array(2);
    this.blurPass = new ScreenPass({
      fragmentShader: blurShader,
      uniforms: {sourceImage: {value: null}, radiusUv: {value: null}},
    });
  }

  get texture() {
    return this.target.texture;
  }

  /**
   * Makes the map cover `surfaceBounds`, and gives it to the lighting of `model`. Y is
   * up in the surface frame; u and v follow X and Z.
   */
  setRegion(model, {modelToSurfaceMatrix, surfaceBounds, blurMeters}) {
    const {min, max} = surfaceBounds;
    this.modelToMapMatrix = new Matrix4()
      .makeOrthographic(min.x, max.x, max.z, min.z, min.y, max.y)
      .multiply(PLAN_VIEW_MATRIX)
      .multiply(modelToSurfaceMatrix);
    this.horizontalRadiusUv[0] = blurMeters / (max.x - min.x);
    this.verticalRadiusUv[1] = blurMeters / (max.z - min.z);
    model.materials.heightMapView.setCamera(camera, this.modelToMapMatrix);
    this.applyToModel(model);
  }

  drawModel(renderer, model) {
    const {target, blurTarget} = this;
    const frameTarget = renderer.getRenderTarget();
    renderer.setRenderTarget(target);
    renderer.render(model.renderPasses.getHeightCasters(), camera);
    this.blurImage(renderer, target, blurTarget, this.horizontalRadiusUv);
    this.blurImage(renderer, blurTarget, target, this.verticalRadiusUv);
    renderer.setRenderTarget(frameTarget);
  }

  /** Gives the map to the lighting of `model`, if one has been drawn. */
  applyToModel(model) {
    if (this.modelToMapMatrix) {
      model.materials.setHeightMap(this.texture, this.modelToMapMatrix);
    }
  }

  blurImage(renderer, sourceTarget, outputTarget, radiusUv) {
    this.blurPass.uniforms.sourceImage.value = sourceTarget.texture;
    this.blurPass.uniforms.radiusUv.value = radiusUv;
    renderer.setRenderTarget(outputTarget);
    this.blurPass.drawPass(renderer);
  }

  dispose() {
    this.target.dispose();
    this.blurTarget.dispose();
    this.blurPass.dispose();
  }
}
