import {
  CustomBlending,
  GLSL3,
  InstancedBufferAttribute,
  InstancedBufferGeometry,
  MaxEquation,
  Mesh,
  PlaneGeometry,
  RawShaderMaterial,
  Vector3,
} from 'three';

const MAX_CASTER_COUNT = 24;
// Of the model's size. A smaller part casts no shadow of its own.
const MIN_CASTER_SIZE_RATIO = 0.08;
// Of the model's size: the penumbra of a part that touches the surface.
const MIN_BLUR_RATIO = 0.05;
const BLUR_PER_HEIGHT = 0.3;
const CONTACT_OPACITY = 0.38;
const AMBIENT_OPACITY = 0.14;

const vertexShader = /* glsl */ `
uniform mat4 modelViewMatrix;
uniform mat4 projectionMatrix;
in vec3 position;
in vec4 rectangle; // centre, half size
in vec2 blurAndOpacity;
out vec4 pointAndHalfSize; // in units of blur
out float opacity;

void main() {
  vec2 offset = position.xz * (rectangle.zw + blurAndOpacity.x);
  vec2 corner = rectangle.xy + offset;
  pointAndHalfSize = vec4(offset, rectangle.zw) / blurAndOpacity.x;
  opacity = blurAndOpacity.y;
  gl_Position = projectionMatrix * modelViewMatrix * vec4(corner.x, 0.0, corner.y, 1.0);
  // The near and far planes hug the models and would clip the penumbra.
  gl_Position.z = 0.0;
}
`;

const fragmentShader = /* glsl */ `
precision highp float;
in vec4 pointAndHalfSize;
in float opacity;
out vec4 fragmentColor;

void main() {
  vec2 coverage = smoothstep(-1.0, 1.0, pointAndHalfSize.xy + pointAndHalfSize.zw)
    - smoothstep(-1.0, 1.0, pointAndHalfSize.xy - pointAndHalfSize.zw);
  fragmentColor = vec4(0.0, 0.0, 0.0, opacity * coverage.x * coverage.y);
}
`;

/**
 * A model's soft shadow on the local XZ plane, in one draw call: a blurred
 * rectangle under each large part, darker and sharper the lower the part is.
 * Blending keeps the larger value of each channel, so the rectangles do not add
 * up and they darken only what shows through the canvas, never a model.
 */
export class ContactShadow extends Mesh {
  constructor() {
    super(
      new InstancedBufferGeometry().copy(
        new PlaneGeometry(2, 2).rotateX(-Math.PI / 2),
      ),
      new RawShaderMaterial({
        glslVersion: GLSL3,
        vertexShader,
        fragmentShader,
        transparent: true,
        blending: CustomBlending,
        blendEquation: MaxEquation,
        depthTest: false,
      }),
    );
    const createAttribute = itemSize =>
      new InstancedBufferAttribute(
        new Float32Array((MAX_CASTER_COUNT + 1) * itemSize),
        itemSize,
      );
    this.geometry
      .setAttribute('rectangle', createAttribute(4))
      .setAttribute('blurAndOpacity', createAttribute(2));
    this.geometry.instanceCount = 0;
    this.frustumCulled = false;
    this.renderOrder = -1;
    this.source = null;
  }

  /** Free with unchanged arguments. The shadow then follows the model's parts. */
  setModel(model, modelToShadowMatrix) {
    if (
      model !== this.source?.model ||
      !modelToShadowMatrix.equals(this.source.matrix)
    ) {
      const casters = listCasters(model, modelToShadowMatrix);
      this.source = {
        model,
        matrix: modelToShadowMatrix.clone(),
        casters,
      };
    }
  }

  updateMatrixWorld(isForced) {
    super.updateMatrixWorld(isForced);
    const {model, poseRevision, isSolid} = this.source ?? {};
    if (
      model &&
      (poseRevision !== model.poseRevision || isSolid !== isDrawnSolid(model))
    ) {
      this.writeCasters();
    }
  }

  writeCasters() {
    const {model, casters} = this.source;
    const {rectangle, blurAndOpacity} = this.geometry.attributes;
    // Parts leave the surface early in the explode range.
    const contactFraction = isDrawnSolid(model)
      ? Math.max(0, 1 - 5 * model.explode)
      : 0;
    casters.forEach(({partIndex, center, size, blurMeters, opacity}, index) => {
      const fraction =
        partIndex === null
          ? 1
          : contactFraction * model.isPartInPlace(partIndex);
      rectangle.setXYZW(index, center.x, center.z, size.x / 2, size.z / 2);
      blurAndOpacity.setXY(index, blurMeters, opacity * fraction);
    });
    rectangle.needsUpdate = true;
    blurAndOpacity.needsUpdate = true;
    this.geometry.instanceCount = casters.length;
    this.source.poseRevision = model.poseRevision;
    this.source.isSolid = isDrawnSolid(model);
  }

  dispose() {
    this.geometry.dispose();
    this.material.dispose();
    super.dispose();
  }
}

function isDrawnSolid(model) {
  return !model.isXray && model.sectionPlane === null;
}

/** The whole model's faint rectangle, then those of its largest parts. */
function listCasters(model, modelToShadowMatrix) {
  const modelSizeMeters = model.restBounds.getSize(new Vector3()).length();
  const minBlurMeters = MIN_BLUR_RATIO * modelSizeMeters;

  function createCaster(partIndex, modelBox) {
    const box = modelBox.clone().applyMatrix4(modelToShadowMatrix);
    const blurMeters = minBlurMeters + BLUR_PER_HEIGHT * Math.max(0, box.min.y);
    return {
      partIndex,
      center: box.getCenter(new Vector3()),
      size: box.getSize(new Vector3()),
      blurMeters,
      opacity: CONTACT_OPACITY * Math.sqrt(minBlurMeters / blurMeters),
    };
  }

  return [
    {
      ...createCaster(null, model.restBounds),
      blurMeters: 3 * minBlurMeters,
      opacity: AMBIENT_OPACITY,
    },
    ...model.partTable
      .listPartsLargerThan(MIN_CASTER_SIZE_RATIO * modelSizeMeters)
      .slice(0, MAX_CASTER_COUNT)
      .map(partIndex =>
        createCaster(partIndex, model.getPartRestBounds(partIndex)),
      ),
  ];
}
