import {Camera, Matrix4, Vector2, Vector3, WebGLRenderTarget} from 'three';
import {ScreenPass} from '../output/ScreenPass';

const SIZE_TEXELS = 192;
const TAPS_PER_SIDE = 16;

const blurShader = /* glsl */ `
precision highp float;
uniform mediump sampler2D sourceImage;
uniform vec2 radiusUv;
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
    sum += weights * textureLod(sourceImage, screenUv + offset * radiusUv, 0.0);
    weightSum += weights;
  }
  fragmentColor = sum / weightSum;
}
`;

// Its matrices are the identity: `modelToMapMatrix` leads to clip space.
const camera = new Camera();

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
    this.blurPass = new ScreenPass({
      fragmentShader: blurShader,
      uniforms: {sourceImage: {value: null}, radiusUv: {value: new Vector2()}},
    });
  }

  get texture() {
    return this.target.texture;
  }

  /**
   * Draws what `model` has within `surfaceBounds`, and gives the map to the
   * model's lighting. Y is up in the surface frame; u and v follow X and Z.
   */
  drawModel(
    renderer,
    {model, modelToSurfaceMatrix, surfaceBounds, blurMeters},
  ) {
    const {min, max} = surfaceBounds;
    const size = surfaceBounds.getSize(new Vector3());
    this.modelToMapMatrix = new Matrix4()
      .makeOrthographic(min.x, max.x, max.z, min.z, min.y, max.y)
      .multiply(new Matrix4().makeRotationX(-Math.PI / 2))
      .multiply(modelToSurfaceMatrix);
    model.materials.heightMapView.setCamera(camera, this.modelToMapMatrix);
    this.applyToModel(model);

    const {target, blurTarget} = this;
    const frameTarget = renderer.getRenderTarget();
    renderer.setRenderTarget(target);
    renderer.render(model.renderPasses.getHeightCasters(), camera);
    this.blurImage(renderer, target, blurTarget, [blurMeters / size.x, 0]);
    this.blurImage(renderer, blurTarget, target, [0, blurMeters / size.z]);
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
    this.blurPass.uniforms.radiusUv.value.fromArray(radiusUv);
    renderer.setRenderTarget(outputTarget);
    this.blurPass.drawPass(renderer);
  }

  dispose() {
    this.target.dispose();
    this.blurTarget.dispose();
    this.blurPass.dispose();
  }
}
