import {
  Box3,
  BufferGeometry,
  Color,
  Float32BufferAttribute,
  GLSL3,
  NoColorSpace,
  Points,
  RawShaderMaterial,
  Sphere,
  Vector2,
} from 'three';

import {ViewUniforms, viewMatrixDeclarations} from '../model';

// More dots would cover the model, and so many parts show by their colour.
const MAX_DOT_COUNT = 500;
const SELECTION_COLOR = '#FF8A3D';
const ABOVE_MODELS_RENDER_ORDER = 9;

const vertexShader = /* glsl */ `
${viewMatrixDeclarations}
uniform vec2 viewportPoints;
uniform float pixelRatio;
in vec3 position;
in float radiusMeters;

const float DOT_DIAMETER_POINTS = 13.0;
const float MAX_PART_RADIUS_POINTS = 24.0;

void main() {
  vec4 clipPoint = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  float radiusPoints = radiusMeters * length(modelViewMatrix[0].xyz)
    * projectionMatrix[1][1] * 0.5 * viewportPoints.y / clipPoint.w;
  gl_Position = radiusPoints < MAX_PART_RADIUS_POINTS ? clipPoint : vec4(2.0, 2.0, 2.0, 1.0);
  gl_PointSize = DOT_DIAMETER_POINTS * pixelRatio;
}
`;

const fragmentShader = /* glsl */ `
precision highp float;
uniform vec3 dotColor;
out vec4 fragmentColor;

void main() {
  float radius = 2.0 * distance(gl_PointCoord, vec2(0.5));
  vec3 color = mix(dotColor, vec3(1.0), smoothstep(0.66, 0.76, radius));
  fragmentColor = vec4(color, 1.0) * (1.0 - smoothstep(0.9, 1.0, radius));
}
`;

/** The model-frame spheres of the parts that are loaded, shown and not cut away. */
function listShownSpheres(batchedModel, partIndices) {
  const {sectionPlane} = batchedModel;
  const bounds = new Box3();
  return partIndices
    .filter(partIndex => !batchedModel.isPartHidden(partIndex))
    .map(partIndex =>
      batchedModel
        .getPartBounds(partIndex, bounds)
        .getBoundingSphere(new Sphere()),
    )
    .filter(
      ({center, radius}) =>
        radius > 0 &&
        (!sectionPlane || sectionPlane.distanceToPoint(center) > -radius),
    );
}

/** A dot on each part that is small on screen, also behind other parts, in one draw call. */
export class PartDots extends Points {
  constructor(color = SELECTION_COLOR) {
    const view = new ViewUniforms();
    super(
      new BufferGeometry(),
      new RawShaderMaterial({
        glslVersion: GLSL3,
        vertexShader,
        fragmentShader,
        uniforms: {
          ...view.uniforms,
          viewportPoints: {value: new Vector2()},
          pixelRatio: {value: 1},
          // The shader writes sRGB values as they are.
          dotColor: {value: new Color().setStyle(color, NoColorSpace)},
        },
        transparent: true,
        premultipliedAlpha: true,
        depthTest: false,
      }),
    );
    this.view = view;
    this.visible = false;
    this.frustumCulled = false;
    this.renderOrder = ABOVE_MODELS_RENDER_ORDER;
    // three sorts by this sphere. Equal ones keep the order independent of the camera.
    this.geometry.boundingSphere = new Sphere();
    this.setParts(null, []);
  }

  setParts(node, partIndices) {
    this.node = node;
    this.partIndices = partIndices.length <= MAX_DOT_COUNT ? partIndices : [];
    this.placedInputs = [];
  }

  /** Moves the dots to their parts, if those have changed since the last frame. */
  prepareDraw() {
    const {node, partIndices} = this;
    this.visible =
      partIndices.length > 0 && node.visible && node.parent.visible;
    if (!this.visible) {
      return;
    }
    const {batchedModel, appliedKeyframe} = node;
    const {partChangeCount, explode, sectionPlane} = batchedModel;
    const inputs = [appliedKeyframe, partChangeCount, explode, sectionPlane];
    if (inputs.every((input, index) => input === this.placedInputs[index])) {
      return;
    }
    this.placedInputs = inputs;
    const spheres = listShownSpheres(batchedModel, partIndices);
    const positions = spheres.flatMap(({center}) => center.toArray());
    const radii = spheres.map(({radius}) => radius);
    // Frees the previous buffers; three cannot resize one.
    this.geometry.dispose();
    this.geometry
      .setAttribute('position', new Float32BufferAttribute(positions, 3))
      .setAttribute('radiusMeters', new Float32BufferAttribute(radii, 1));
    node.dispatchChange();
  }

  setCamera(camera) {
    this.view.setCamera(camera, this.node.batchedModel.matrixWorld);
  }

  onBeforeRender(renderer) {
    const {viewportPoints, pixelRatio} = this.material.uniforms;
    renderer.getSize(viewportPoints.value);
    pixelRatio.value = renderer.getPixelRatio();
  }

  dispose() {
    this.setParts(null, []);
    this.geometry.dispose();
    this.material.dispose();
  }
}
