import {
  CustomBlending,
  DstAlphaFactor,
  GLSL3,
  Matrix4,
  Mesh,
  OneFactor,
  PlaneGeometry,
  RawShaderMaterial,
  Vector3,
} from 'three';
import {HeightMap} from './HeightMap';
import {roomFunctions} from './shaders/roomFunctions';
import {viewMatrixDeclarations, viewVectorDeclarations} from './ViewUniforms';

// Of the model's size: the widest penumbra, and the least height of the map.
const BLUR_RATIO = 0.18;
const MIN_HEIGHT_RATIO = 0.6;
// Keeps the lowest and highest faces inside the map's depth range.
const HEIGHT_MARGIN_RATIO = 0.005;
// In the room, a shadow is drawn after the underlays and before every model. On a model,
// it is drawn after the opaque faces and only over them, so that it ends at their outline.
const SETTINGS_BY_SURFACE_KIND = {
  room: {renderOrder: -1, blendSrc: OneFactor, depthTest: false},
  model: {renderOrder: 1.25, blendSrc: DstAlphaFactor, depthTest: true},
};
// The mean number of triangles that the map may add to each frame of an animation.
const TRIANGLES_PER_FRAME = 100_000;

const matrix = new Matrix4();

const vertexShader = /* glsl */ `
${viewMatrixDeclarations}
uniform mat4 shadowMatrices[1];
#define shadowToModelMatrix shadowMatrices[0]
uniform bool hasDepthTest;
in vec3 position;
out vec2 mapUv;
out vec3 worldPoint;

void main() {
  mapUv = position.xz + 0.5;
  worldPoint = (modelMatrix * shadowToModelMatrix * vec4(position, 1.0)).xyz;
  // A shadow in the plane of a face would fail the depth test in some pixels.
  float height = hasDepthTest ? ${HEIGHT_MARGIN_RATIO} : 0.0;
  gl_Position = projectionMatrix * modelViewMatrix * shadowToModelMatrix
    * vec4(position.x, height, position.z, 1.0);
  // The near and far planes enclose only the models and would clip the penumbra.
  gl_Position.z = hasDepthTest ? gl_Position.z : 0.0;
}
`;

const fragmentShader = /* glsl */ `
precision highp float;
${viewVectorDeclarations}
uniform mediump sampler2D heightMap;
in vec2 mapUv;
in vec3 worldPoint;
out vec4 fragmentColor;

const vec3 SHADOW_COLOR = vec3(0.02, 0.025, 0.06);
const vec3 OPACITIES = vec3(0.5, 0.34, 0.26); // contact, outline, ambient

${roomFunctions}

void main() {
  vec3 light = 1.0 - OPACITIES * texture(heightMap, mapUv).gba;
  fragmentColor = vec4(SHADOW_COLOR, 1.0) * (1.0 - light.x * light.y * light.z);
  // A shadow behind a table would appear to lie on top of it.
  fragmentColor *= 1.0 - getRoomEffects(worldPoint).x;
}
`;

/**
 * The soft shadow of a model's outline on the XZ plane of this mesh's parent,
 * darker and sharper the lower a face is. It costs one draw call, and the model
 * is drawn into its map only after a change of shape.
 */
export class ContactShadow extends Mesh {
  constructor() {
    const heightMap = new HeightMap();
    super(
      new PlaneGeometry()
        .deleteAttribute('normal')
        .deleteAttribute('uv')
        .rotateX(-Math.PI / 2),
      new RawShaderMaterial({
        glslVersion: GLSL3,
        vertexShader,
        fragmentShader,
        uniforms: {
          heightMap: {value: heightMap.texture},
          shadowMatrices: {value: new Float32Array(16)},
          hasDepthTest: {value: false},
        },
        // Blending without `transparent` keeps the mesh in the opaque pass.
        blending: CustomBlending,
        depthWrite: false,
        // Until there is a map, so a model's first frame does not link this program.
        visible: false,
      }),
    );
    this.heightMap = heightMap;
    this.frustumCulled = false;
    this.matrixAutoUpdate = false;
    this.model = null;
    this.mapRenderer = null;
    this.mapChangeCount = null;
    this.frameChangeCount = null;
    this.staleFrameCount = 0;
    this.isMapDue = false;
    this.setSurfaceKind('room');
  }

  /** Call it again when the model's pose relative to the surface has changed. */
  setModel(model) {
    this.model = model;
    const {roomSolids, viewMatrices, viewVectors} = model.materials.uniforms;
    Object.assign(this.material.uniforms, {
      roomSolids,
      viewMatrices,
      viewVectors,
    });
    // A rebuilt model would otherwise be unshaded for one frame.
    this.heightMap.applyToModel(model);
    this.mapChangeCount = null;
  }

  /**
   * `surfaceKind` is 'room', 'model' or null. With null, the mesh draws nothing but
   * still updates the map, which also shades the model.
   */
  setSurfaceKind(surfaceKind) {
    if (surfaceKind === this.surfaceKind) {
      return;
    }
    const {renderOrder, ...materialValues} =
      SETTINGS_BY_SURFACE_KIND[surfaceKind ?? 'room'];
    this.surfaceKind = surfaceKind;
    this.renderOrder = renderOrder;
    this.material.setValues(materialValues);
    this.material.uniforms.hasDepthTest.value = materialValues.depthTest;
    this.geometry.setDrawRange(0, surfaceKind ? Infinity : 0);
    this.model?.dispatchChange();
  }

  /** Names the GL calls that the shadow adds to the prepared frame. */
  get passKey() {
    if (this.isMapDue) {
      return 'map';
    }
    return this.material.visible ? 'shadow' : 'none';
  }

  /** Call it before each frame, and then `drawMapIfDue`. It makes no GL call. */
  prepareDraw(renderer) {
    const {model} = this;
    this.isMapDue = false;
    // A new renderer has a new GL context, in which the map is empty.
    if (
      model.shapeChangeCount === this.mapChangeCount &&
      renderer === this.mapRenderer
    ) {
      return;
    }
    this.scheduleMap(renderer);
    matrix
      .copy(model.matrixWorld)
      .invert()
      .multiply(this.matrixWorld)
      .toArray(this.material.uniforms.shadowMatrices.value);
  }

  /**
   * The map is drawn one frame after a change, so a model's first frame does not
   * wait for it. An animation draws it in every second frame, or less often for a
   * model of many triangles.
   */
  scheduleMap(renderer) {
    const {model} = this;
    const isAnimating = model.shapeChangeCount !== this.frameChangeCount;
    const isWithinBudget =
      model.triangleCount <= (this.staleFrameCount + 1) * TRIANGLES_PER_FRAME;
    this.frameChangeCount = model.shapeChangeCount;
    if (this.staleFrameCount > 0 && (isWithinBudget || !isAnimating)) {
      this.staleFrameCount = 0;
      this.prepareMap(renderer);
    } else {
      this.staleFrameCount++;
      model.dispatchChange({isReplayable: true});
    }
  }

  prepareMap(renderer) {
    const {model} = this;
    this.mapRenderer = renderer;
    this.mapChangeCount = model.shapeChangeCount;
    if (model.triangleCount === 0) {
      this.scale.setScalar(0);
    } else {
      const region = getShadowRegion(model, this.parent.matrixWorld);
      this.heightMap.setRegion(model, region);
      region.surfaceBounds.getCenter(this.position).setY(0);
      region.surfaceBounds.getSize(this.scale);
      this.isMapDue = true;
      this.material.visible = true;
    }
    this.updateMatrix();
    this.updateMatrixWorld();
  }

  drawMapIfDue(renderer) {
    if (this.isMapDue) {
      this.heightMap.drawModel(renderer, this.model);
    }
  }

  dispose() {
    this.geometry.dispose();
    this.material.dispose();
    this.heightMap.dispose();
    super.dispose();
  }
}

function getShadowRegion(model, surfaceToWorldMatrix) {
  // The longest side alone would blur the shadow of a beam away.
  const [, middleMeters, longestMeters] = model.restBounds
    .getSize(new Vector3())
    .toArray()
    .sort((a, b) => a - b);
  const sizeMeters = Math.sqrt(middleMeters * longestMeters);
  const blurMeters = BLUR_RATIO * sizeMeters;

  const modelToSurfaceMatrix = surfaceToWorldMatrix
    .clone()
    .invert()
    .multiply(model.matrixWorld);
  const surfaceBounds = model
    .getDrawnBounds()
    .applyMatrix4(modelToSurfaceMatrix);
  const {min, max} = surfaceBounds;
  min.y = Math.min(min.y, 0);
  max.y = Math.max(max.y, MIN_HEIGHT_RATIO * sizeMeters);
  surfaceBounds.expandByVector(
    new Vector3(blurMeters, HEIGHT_MARGIN_RATIO * max.y, blurMeters),
  );
  return {modelToSurfaceMatrix, surfaceBounds, blurMeters};
}
