import {
  DoubleSide,
  GLSL3,
  Matrix4,
  Quaternion,
  RawShaderMaterial,
  Vector3,
  Vector4,
} from 'three';
import {ShaderPass} from './shaders/declarations';
import {fragmentShader} from './shaders/fragmentShader';
import {vertexShader} from './shaders/vertexShader';

const EDGE_WIDTH_POINTS = 0.6;
const MAX_WALL_COUNT = 4;
// Of the camera's distance, so that stripes keep about one size on screen.
const HATCH_SPACING_RATIO = 0.014;
const Z_AXIS = new Vector3(0, 0, 1);

const viewToModelMatrix = new Matrix4();

/** The materials of one model and the uniforms that they share. */
export class PartMaterials {
  constructor({texture, geometries}, modelCenter) {
    this.hasSingleSidedParts = geometries.some(
      geometry => geometry?.isSingleSided,
    );
    this.modelCenter = modelCenter;
    this.materials = new Set();
    this.modelToHatchMatrix = null;
    this.hasWalls = false;
    this.uniforms = {
      partRecords: {value: texture},
      explode: {value: 0},
      opacity: {value: 1},
      xray: {value: 0},
      wallPlanes: {value: new Matrix4().multiplyScalar(0)},
      sectionPlane: {value: new Vector4()},
      modelCameraPoint: {value: new Vector3()},
      viewToHatchMatrix: {value: new Matrix4()},
    };
  }

  createMaterial(pass, extraUniforms) {
    const isOpaque = pass === ShaderPass.OPAQUE;
    const material = new RawShaderMaterial({
      glslVersion: GLSL3,
      vertexShader,
      fragmentShader,
      uniforms: {...this.uniforms, ...extraUniforms, pass: {value: pass}},
      // Sheets and mirrored parts share a draw call with ordinary solids.
      side: DoubleSide,
      forceSinglePass: true,
      transparent: !isOpaque,
      premultipliedAlpha: true,
      depthWrite: isOpaque,
      polygonOffsetFactor: 1,
      polygonOffsetUnits: 2,
      linewidth: EDGE_WIDTH_POINTS,
    });
    material.onBeforeRender = (renderer, scene, camera, geometry, object) => {
      // three scales `linewidth` by the pixel ratio only outside a render target.
      material.linewidth =
        EDGE_WIDTH_POINTS *
        (renderer.getRenderTarget() ? renderer.getPixelRatio() : 1);
      this.updateSectionView(object.modelViewMatrix);
    };
    material.addEventListener('dispose', () => this.materials.delete(material));
    this.materials.add(material);
    this.selectVariant(material);
    return material;
  }

  selectVariant(material) {
    const pass = material.uniforms.pass.value;
    const hasSection = this.modelToHatchMatrix !== null;
    material.defines = {
      SECTION: hasSection,
      WALLS: this.hasWalls,
      SINGLE_SIDED: this.hasSingleSidedParts,
      DECAL: pass === ShaderPass.DECALS,
    };
    material.polygonOffset = !hasSection && pass < ShaderPass.DECALS;
    material.needsUpdate = true;
  }

  setSectionPlane(plane) {
    const hadSection = this.modelToHatchMatrix !== null;
    this.modelToHatchMatrix = null;
    if (plane) {
      const {normal, constant} = plane;
      this.uniforms.sectionPlane.value.set(
        normal.x,
        normal.y,
        normal.z,
        constant,
      );
      this.modelToHatchMatrix = new Matrix4().makeRotationFromQuaternion(
        new Quaternion().setFromUnitVectors(normal, Z_AXIS),
      );
    }
    if (hadSection !== Boolean(plane)) {
      this.materials.forEach(material => this.selectVariant(material));
    }
  }

  updateSectionView(modelViewMatrix) {
    if (this.modelToHatchMatrix) {
      const {modelCameraPoint, viewToHatchMatrix} = this.uniforms;
      viewToModelMatrix.copy(modelViewMatrix).invert();
      modelCameraPoint.value.setFromMatrixPosition(viewToModelMatrix);
      const distanceMeters = modelCameraPoint.value.distanceTo(
        this.modelCenter,
      );
      // A power of two, or the stripes would crawl as the phone moves.
      const stripesPerMeter =
        2 ** -Math.round(Math.log2(distanceMeters * HATCH_SPACING_RATIO));
      viewToHatchMatrix.value
        .multiplyMatrices(this.modelToHatchMatrix, viewToModelMatrix)
        .multiplyScalar(stripesPerMeter);
    }
  }

  /** Each plane is one column of the uniform; a column of zeros tints nothing. */
  setWallPlanes(worldPlanes) {
    const {elements} = this.uniforms.wallPlanes.value;
    elements.fill(0);
    worldPlanes.slice(0, MAX_WALL_COUNT).forEach((plane, column) => {
      plane.normal.toArray(elements, column * 4);
      elements[column * 4 + 3] = plane.constant;
    });
    const hasWalls = worldPlanes.length > 0;
    if (hasWalls !== this.hasWalls) {
      this.hasWalls = hasWalls;
      this.materials.forEach(material => this.selectVariant(material));
    }
  }
}
