import {
  CustomBlending,
  DoubleSide,
  GLSL3,
  InvertStencilOp,
  LessDepth,
  MathUtils,
  Matrix3,
  Matrix4,
  MaxEquation,
  NotEqualStencilFunc,
  Quaternion,
  RawShaderMaterial,
  Vector2,
  Vector3,
  Vector4,
} from 'three';
import {ShaderPass} from './shaders/declarations';
import {getShaderSources} from './shaders/getShaderSources';
import {MAX_SOLID_COUNT, VALUES_PER_SOLID} from './shaders/roomFunctions';
import {DEPTH_PER_RANK} from './shaders/sectionFunctions';
import {ViewUniforms} from './ViewUniforms';
import {writeRoomSolids} from './writeRoomSolids';

const EDGE_WIDTH_POINTS = 0.6;
const MAX_WALL_COUNT = 4;
const Z_AXIS = new Vector3(0, 0, 1);

// A pass that is not listed blends, and writes no depth.
const PASS_PARAMETERS = {
  [ShaderPass.OPAQUE]: {transparent: false, depthWrite: true},
  [ShaderPass.NEAREST_LAYER]: {depthWrite: true},
  [ShaderPass.HEIGHTS]: {blending: CustomBlending, blendEquation: MaxEquation},
  // See createCapIndex.
  [ShaderPass.CAPS]: {
    depthFunc: LessDepth,
    stencilWrite: true,
    stencilFunc: NotEqualStencilFunc,
    stencilFail: InvertStencilOp,
    stencilZFail: InvertStencilOp,
    stencilZPass: InvertStencilOp,
  },
};

const matrix = new Matrix4();
const clipPlane = new Vector4();
const viewport = new Vector4();

/** The more parts overlap in X-ray, the fainter each: 1 up to 40, 0.35 at 1,300. */
function getXrayDensity(partCount) {
  return MathUtils.clamp((40 / partCount) ** 0.3, 0.35, 1);
}

/** The materials of one model and the uniforms that they share. */
export class PartMaterials {
  constructor({texture, geometries, partCount}) {
    this.hasSingleSidedParts = geometries.some(
      geometry => geometry?.isSingleSided,
    );
    this.partCount = partCount;
    this.materials = new Set();
    this.hasSection = false;
    this.view = new ViewUniforms();
    this.heightMapView = new ViewUniforms();
    this.uniforms = {
      ...this.view.uniforms,
      partRecords: {value: texture},
      appearance: {
        value: new Float32Array([0, 1, 0, getXrayDensity(partCount)]),
      },
      roomSolids: {value: new Float32Array(MAX_SOLID_COUNT * VALUES_PER_SOLID)},
      // three uploads every Matrix4 or Matrix3 from one array, which a replay would share.
      wallPlanes: {value: new Float32Array(16)},
      sectionAxes: {value: new Float32Array(9)},
      sectionPlane: {value: new Vector4()},
      viewportPixels: {value: new Vector2()},
      pixelsPerPoint: {value: 1},
    };
    // Only lit passes get these: three visits each uniform of each material.
    this.lightingUniforms = {
      heightMap: {value: null},
      heightMapMatrices: {value: new Float32Array(new Matrix4().elements)},
    };
  }

  createMaterial(pass, extraUniforms) {
    const material = new RawShaderMaterial({
      glslVersion: GLSL3,
      uniforms: {
        ...this.uniforms,
        ...(pass <= ShaderPass.DECALS && this.lightingUniforms),
        ...(pass === ShaderPass.HEIGHTS && {
          ...this.heightMapView.uniforms,
          // GL forbids drawing into a texture that the program can sample.
          heightMap: {value: null},
        }),
        ...extraUniforms,
        pass: {value: pass},
      },
      // Sheets and mirrored parts share a draw call with ordinary solids.
      side: DoubleSide,
      forceSinglePass: true,
      transparent: true,
      premultipliedAlpha: true,
      depthWrite: false,
      polygonOffsetFactor: 1,
      polygonOffsetUnits: 2,
      ...PASS_PARAMETERS[pass],
    });
    material.onBeforeRender = (renderer, scene, camera, geometry, object) => {
      if (object.isLine) {
        // three scales `linewidth` by the pixel ratio only outside a render target.
        material.linewidth =
          EDGE_WIDTH_POINTS *
          (renderer.getRenderTarget() ? renderer.getPixelRatio() : 1);
      }
      if (this.hasSection) {
        const {width, height} = renderer.getCurrentViewport(viewport);
        this.uniforms.viewportPixels.value.set(width, height);
        this.uniforms.pixelsPerPoint.value = renderer.getPixelRatio();
      }
    };
    material.addEventListener('dispose', () => this.materials.delete(material));
    this.materials.add(material);
    this.selectVariant(material);
    return material;
  }

  selectVariant(material) {
    const pass = material.uniforms.pass.value;
    material.defines = {
      SECTION: this.hasSection,
      SINGLE_SIDED: this.hasSingleSidedParts,
      DECAL: pass === ShaderPass.DECALS,
    };
    Object.assign(material, getShaderSources(material.defines));
    material.polygonOffset =
      !this.hasSection &&
      pass !== ShaderPass.DECALS &&
      pass < ShaderPass.HEIGHTS;
    material.needsUpdate = true;
  }

  setCamera(camera, modelToWorldMatrix) {
    this.view.setCamera(camera, modelToWorldMatrix);
    if (this.hasSection) {
      this.updateSectionDepth(camera);
    }
  }

  setExplode(explode) {
    this.uniforms.appearance.value[0] = explode;
  }

  setOpacity(opacity) {
    this.uniforms.appearance.value[1] = opacity;
  }

  setXrayMode(xrayMode) {
    this.uniforms.appearance.value[2] = xrayMode;
  }

  setHeightMap(texture, modelToHeightMapMatrix) {
    this.lightingUniforms.heightMap.value = texture;
    modelToHeightMapMatrix.toArray(
      this.lightingUniforms.heightMapMatrices.value,
    );
  }

  setSectionPlane(plane) {
    if (plane) {
      const {normal, constant} = plane;
      const rotation = new Quaternion().setFromUnitVectors(Z_AXIS, normal);
      this.uniforms.sectionPlane.value.set(...normal, constant);
      new Matrix3()
        .setFromMatrix4(matrix.makeRotationFromQuaternion(rotation))
        .toArray(this.uniforms.sectionAxes.value);
    } else {
      // Trail lines have no variant without a section. This plane removes nothing.
      this.uniforms.sectionPlane.value.set(0, 0, 0, 1);
    }
    if (this.hasSection !== Boolean(plane)) {
      this.hasSection = Boolean(plane);
      this.materials.forEach(material => this.selectVariant(material));
    }
  }

  /**
   * All caps take their depth from one function of the pixel, because the depths
   * that separate quads interpolate differ by more than a rank.
   */
  updateSectionDepth(camera) {
    matrix.multiplyMatrices(camera.projectionMatrix, this.view.modelViewMatrix);
    clipPlane
      .copy(this.uniforms.sectionPlane.value)
      .applyMatrix4(matrix.invert().transpose());
    const {x, y, w} = clipPlane.divideScalar(-clipPlane.z || Number.EPSILON);
    this.view.setSectionDepth(
      x,
      y,
      (1 + w - x - y) / 2 - (this.partCount + 1) * DEPTH_PER_RANK,
    );
  }

  /** Each plane is one column of the uniform; a column of zeros tints nothing. */
  setWallPlanes(worldPlanes) {
    const elements = this.uniforms.wallPlanes.value;
    elements.fill(0);
    worldPlanes.slice(0, MAX_WALL_COUNT).forEach((plane, column) => {
      plane.normal.toArray(elements, column * 4);
      elements[column * 4 + 3] = plane.constant;
    });
  }

  /** As with ViewUniforms, a replayed frame reads the new values. */
  setRoomSolids(solids) {
    writeRoomSolids(solids, this.uniforms.roomSolids.value);
  }
}
