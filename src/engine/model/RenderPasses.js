import {GreaterDepth, Group, LessEqualDepth, LineSegments, Mesh} from 'three';
import {createCapIndex} from './createCapIndex';
import {createDrawObject, disposeDrawObject} from './drawObject';
import {needsLayerOrder} from './needsLayerOrder';
import {PartFlag} from './PartTable';
import {runInSlices} from './runInSlices';
import {ShaderPass, XrayMode} from './shaders/declarations';

const BLENDED_PASSES = [
  ShaderPass.TRANSLUCENT,
  ShaderPass.ALL_LAYERS,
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
    this.capsPromise = null;
    this.state = null;
  }

  /** `state` is `{xrayMode, hasSelection, hasSection}`. */
  updatePasses(state) {
    this.state = state;
    const isXray = state.xrayMode !== XrayMode.OFF;
    const blendedPasses = this.listBlendedPasses();
    this.batches.forEach(batch => {
      const {ranges} = batch;
      const selectedRanges = state.hasSelection
        ? this.listSelectedRanges(batch)
        : [];
      const opaqueRanges = isXray ? selectedRanges : ranges;
      const blendedRanges = isXray ? ranges : batch.translucentRanges;
      this.setRanges(ShaderPass.OPAQUE, batch, opaqueRanges);
      this.setRanges(ShaderPass.EDGES, batch, ranges);
      BLENDED_PASSES.forEach(pass =>
        this.setRanges(
          pass,
          batch,
          blendedPasses.includes(pass) ? blendedRanges : [],
        ),
      );
      this.setRanges(ShaderPass.SELECTION, batch, selectedRanges);
      this.setRanges(ShaderPass.SELECTION_EDGES, batch, selectedRanges);
    });
    if (state.hasSection) {
      this.capsPromise ??= runInSlices(this.buildCaps());
    }
    this.updateCaps();
    this.updateDepthState();
  }

  /**
   * Layers draw all translucent faces faintly, then the nearest one of each pixel
   * over them. Unlike sorting, that costs no JavaScript as the camera moves, and
   * holds for nested and intersecting parts.
   */
  listBlendedPasses() {
    const {xrayMode} = this.state;
    if (xrayMode === XrayMode.NEAREST_FACES) {
      return [ShaderPass.NEAREST_LAYER];
    }
    return xrayMode === XrayMode.OFF && this.hasLayerOrder
      ? [ShaderPass.ALL_LAYERS, ShaderPass.NEAREST_LAYER]
      : [ShaderPass.TRANSLUCENT];
  }

  updateDepthState() {
    const {xrayMode} = this.state;
    this.passes.get(ShaderPass.EDGES)?.material.setValues({
      depthWrite: xrayMode === XrayMode.NEAREST_FACES,
    });
    // The selection is drawn again where other faces cover it. Where those write
    // no depth, it is drawn again over them instead.
    [ShaderPass.SELECTION, ShaderPass.SELECTION_EDGES].forEach(pass =>
      this.passes.get(pass)?.material.setValues({
        depthFunc:
          xrayMode === XrayMode.ALL_FACES ? LessEqualDepth : GreaterDepth,
      }),
    );
  }

  *buildCaps() {
    const capIndices = new Map();
    for (const batch of this.batches) {
      capIndices.set(batch, yield* createCapIndex(batch));
    }
    this.partTable.writeVolumeRanks();
    // `batches` is empty if the model was disposed of between two slices.
    this.batches.forEach(batch =>
      this.parent.add(
        this.createObject(ShaderPass.CAPS, batch, capIndices.get(batch)),
      ),
    );
    this.updateCaps();
    this.parent.dispatchStyleChange();
  }

  updateCaps() {
    const {hasSection, xrayMode} = this.state;
    const transparent = xrayMode === XrayMode.ALL_FACES;
    this.passes.get(ShaderPass.CAPS)?.objects.forEach(object => {
      object.visible = hasSection && object.geometry.index.count > 0;
      object.material.setValues({transparent, depthWrite: !transparent});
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
