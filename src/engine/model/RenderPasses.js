import {GreaterDepth, LessEqualDepth, LineSegments, Mesh} from 'three';
import {createDrawObject, disposeDrawObject} from './drawObject';
import {PartFlag} from './PartTable';
import {ShaderPass} from './shaders/declarations';

/**
 * The draw calls of a model: at most five passes over each batch. A pass is
 * created when first needed and covers only the span of the batch that holds
 * its parts; the vertex shader skips the other parts within that span.
 */
export class RenderPasses {
  constructor({parent, batches, partTable, materials}) {
    Object.assign(this, {parent, batches, partTable, materials});
    this.passes = new Map();
  }

  updatePasses({isXray, hasSelection}) {
    this.batches.forEach(batch => {
      const {ranges, translucentRanges} = batch;
      const selectedRanges = hasSelection ? this.listSelectedRanges(batch) : [];
      this.setRanges(
        ShaderPass.OPAQUE,
        batch,
        isXray ? selectedRanges : ranges,
      );
      this.setRanges(ShaderPass.EDGES, batch, ranges);
      this.setRanges(
        ShaderPass.TRANSLUCENT,
        batch,
        isXray ? ranges : translucentRanges,
      );
      this.setRanges(ShaderPass.SELECTION, batch, selectedRanges);
      this.setRanges(ShaderPass.SELECTION_EDGES, batch, selectedRanges);
    });
    // The selection is drawn again where opaque parts cover it. In X-ray none
    // does, and it is drawn again over the translucent layers instead.
    [ShaderPass.SELECTION, ShaderPass.SELECTION_EDGES].forEach(pass =>
      this.passes.get(pass)?.material.setValues({
        depthFunc: isXray ? LessEqualDepth : GreaterDepth,
      }),
    );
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
      object = this.addObject(pass, batch);
    }
    if (object) {
      object.visible = end > start;
      object.geometry.setDrawRange(start, end - start);
    }
  }

  addObject(pass, batch) {
    if (!this.passes.has(pass)) {
      const material = this.materials.createMaterial(pass);
      this.passes.set(pass, {material, objects: new Map()});
    }
    const {material, objects} = this.passes.get(pass);
    const object = createDrawObject(isEdgePass(pass) ? LineSegments : Mesh, {
      material,
      attributes: batch.attributes,
      index: isEdgePass(pass) ? batch.edgeIndex : batch.triangleIndex,
      instanceCount: batch.instanceCount,
    });
    objects.set(batch, object);
    this.parent.add(object);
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
