import {
  BufferAttribute,
  DoubleSide,
  GLSL3,
  InstancedBufferAttribute,
  Mesh,
  RawShaderMaterial,
  Vector3,
} from 'three';
import {createDrawObject, disposeDrawObject} from './drawObject';
import {ShaderPass} from './shaders/declarations';
import {TRAIL_SHADERS} from './shaders/trailShaders';

const DASHES_PER_MODEL_DIAGONAL = 55;
const STRIP_CORNERS = [0, -1, 1, -1, 1, 1, 0, 1];

function createTrailMaterial({materials, restBounds}) {
  const diagonalMeters = restBounds.min.distanceTo(restBounds.max);
  return new RawShaderMaterial({
    glslVersion: GLSL3,
    ...TRAIL_SHADERS,
    uniforms: {
      ...materials.uniforms,
      pass: {value: ShaderPass.EDGES},
      maxDashMeters: {value: diagonalMeters / DASHES_PER_MODEL_DIAGONAL},
    },
    side: DoubleSide,
    forceSinglePass: true,
    transparent: true,
    premultipliedAlpha: true,
    depthWrite: false,
  });
}

/**
 * One draw call for the `trails` of an ExplodePlan. Its shader reads the parts'
 * records, so the lines follow the slider and hide with their parts.
 */
function createTrailMesh(
  {partTable, restBounds},
  material,
  {modelPoints, partIndices},
) {
  const endRecords = partIndices.map(index => partTable.recordIndices[index]);
  return createDrawObject(Mesh, {
    material,
    attributes: {
      corner: new BufferAttribute(new Float32Array(STRIP_CORNERS), 2),
      trailPoint: new InstancedBufferAttribute(
        new Float32Array(modelPoints),
        3,
      ),
      endRecords: new InstancedBufferAttribute(new Float32Array(endRecords), 2),
    },
    index: [0, 1, 2, 0, 2, 3],
    instanceCount: partIndices.length / 2,
    modelCenter: restBounds.getCenter(new Vector3()),
  });
}

/** Gives a BatchedModel the trail lines of its plan while it is exploded. */
export class ExplodeTrails {
  constructor(model) {
    this.model = model;
    this.trails = null;
    this.mesh = null;
  }

  updateMesh() {
    const {model} = this;
    const {trails} = model.explodePlan;
    if (trails && trails !== this.trails) {
      // three would relink the program if its only material were replaced.
      const material = this.mesh?.material ?? createTrailMaterial(model);
      this.mesh?.removeFromParent().geometry.dispose();
      this.trails = trails;
      this.mesh = createTrailMesh(model, material, trails);
      model.add(this.mesh);
    }
    const isVisible = trails !== null && model.explode > 0;
    if (this.mesh && this.mesh.visible !== isVisible) {
      this.mesh.visible = isVisible;
      model.dispatchChange();
    }
  }

  dispose() {
    if (this.mesh) {
      disposeDrawObject(this.mesh);
    }
  }
}
