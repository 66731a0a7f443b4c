import {GreaterDepth, Group, LessEqualDepth, LineSegments, Mesh} from 'three';
import {createCapIndex} from './createCapIndex';
import {createDrawObject, disposeDrawObject} from './drawObject';
import {needsLayerOrder} from './needsLayerOrder';
import {PartFlag} from './PartTable';
import {ShaderPass} from './shaders/declarations';

// All translucent faces are drawn faintly, then the nearest one of each pixel
// over them. Unlike sorting, that costs no JavaScript as the camera moves, and
// holds for instanced, nested and intersecting parts.
const LAYER_PASSES = [
  ShaderPass.ALL_LAYERS,
  ShaderPass.NEAREST_LAYER_DEPTH,
  ShaderPass.NEAREST_LAYER,
];

/**
 * The draw calls of a model: two passes over each batch of opaque parts, and up
 * to six with translucent parts, a selection and a section. A pass is created
 * when first needed and covers only the span of the batch that holds its parts;
 * the vertex shader skips the other parts within that span.
 */
export class RenderPasses {
  constructor({parent, batches, partTable, materials, modelCenter}) {
    Object.assign(this, {parent, batches, partTable, materials, modelCenter});
    this.passes = new Map();
    this.hasLayerOrder = needsLayerOrder(partTable.geometries);
    this.heightCasters = null;
  }

  updatePasses({isXray, hasSelection, hasSection}) {
    const isLayered = this.hasLayerOrder && !isXray;
    this.batches.forEach(batch => {
      const {ranges} = batch;
      const selectedRanges = hasSelection ? this.listSelectedRanges(batch) : [];
      const opaqueRanges = isXray ? selectedRanges : ranges;
      const blendedRanges = isXray ? ranges : batch.translucentRanges;
      this.setRanges(ShaderPass.OPAQUE, batch, opaqueRanges);
      this.setRanges(ShaderPass.EDGES, batch, ranges);
      this.setRanges(
        ShaderPass.TRANSLUCENT,
        batch,
        isLayered ? [] : blendedRanges,
      );
      LAYER_PASSES.forEach(pass =>
        this.setRanges(pass, batch, isLayered ? blendedRanges : []),
      );
      this.setRanges(ShaderPass.SELECTION, batch, selectedRanges);
      this.setRanges(ShaderPass.SELECTION_EDGES, batch, selectedRanges);
    });
    this.updateCaps({isXray, hasSection});
    // The selection is drawn again where opaque parts cover it. In X-ray none
    // does, and it is drawn again over the translucent layers instead.
    [ShaderPass.SELECTION, ShaderPass.SELECTION_EDGES].forEach(pass =>
      this.passes.get(pass)?.material.setValues({
        depthFunc: isXray ? LessEqualDepth : GreaterDepth,
      }),
    );
  }

  updateCaps({isXray, hasSection}) {
    if (hasSection && !this.passes.has(ShaderPass.CAPS)) {
      this.partTable.writeVolumeRanks();
      this.batches.forEach(batch =>
        this.parent.add(
          this.createObject(ShaderPass.CAPS, batch, createCapIndex(batch)),
        ),
      );
    }
    this.passes.get(ShaderPass.CAPS)?.objects.forEach(object => {
      object.visible = hasSection && object.geometry.index.count > 0;
      object.material.setValues({transparent: isXray, depthWrite: !isXray});
    });
  }

  /** A Group outside the scene that draws every face into a height map. */
  getHeightCasters() {
    if (!this.heightCasters) {
      this.heightCasters = new Group();
      this.heightCasters.matrixWorldAutoUpdate = false;
      this.batches.forEach(batch =>
        this.heightCasters.add(
          this.createObject(ShaderPass.HEIGHTS, batch, batch.triangleIndex),
        ),
      );
    }
    return this.heightCasters;
  }

  listSelectedRanges({ranges, instanceCount}) {
    return ranges.filter(range =>
      this.partTable.hasFlag(
        PartFlag.SELECTED,
        range.firstRecord,
        instanceCount,
      ),
    );
  }

  setRanges(pass, batch, ranges) {
    const {start, end} = getIndexSpan(pass, ranges);
    let object = this.passes.get(pass)?.objects.get(batch);
    if (!object && end > start) {
      const index = isEdgePass(pass) ? batch.edgeIndex : batch.triangleIndex;
      object = this.createObject(pass, batch, index);
      this.parent.add(object);
    }
    if (object) {
      object.visible = end > start;
      object.geometry.setDrawRange(start, end - start);
    }
  }

  createObject(pass, batch, index) {
    if (!this.passes.has(pass)) {
      const material = this.materials.createMaterial(pass);
      this.passes.set(pass, {material, objects: new Map()});
    }
    const {material, objects} = this.passes.get(pass);
    const object = createDrawObject(isEdgePass(pass) ? LineSegments : Mesh, {
      material,
      attributes: batch.attributes,
      index,
      instanceCount: batch.instanceCount,
      modelCenter: this.modelCenter,
    });
    objects.set(batch, object);
    return object;
  }

  dispose() {
    this.passes.forEach(({objects}) => objects.forEach(disposeDrawObject));
    this.passes.clear();
    this.batches = [];
  }
}

function isEdgePass(pass) {
  return pass >= ShaderPass.EDGES;
}

function getIndexSpan(pass, ranges) {
  if (ranges.length === 0) {
    return {start: 0, end: 0};
  }
  const first = ranges[0];
  const last = ranges[ranges.length - 1];
  return isEdgePass(pass)
    ? {start: first.edgeStart, end: last.edgeEnd}
    : {start: first.indexStart, end: last.indexEnd};
}
