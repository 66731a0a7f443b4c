import {Box3} from 'three';

import {PartDots} from './PartDots';
import {getWorldSphere} from './sceneBounds';

/** Highlights the selected parts and assemblies, and locates them when they are framed. */
export class SceneSelection {
  constructor() {
    this.selection = null;
    this.node = null;
    this.batchedModel = null;
    this.partIndices = [];
    this.dots = new PartDots();
  }

  get isFramed() {
    return this.partIndices.length > 0 && Boolean(this.selection.isFramed);
  }

  setSelection(selection, node) {
    const batchedModel = node?.batchedModel ?? null;
    if (selection === this.selection && batchedModel === this.batchedModel) {
      return;
    }
    this.batchedModel?.setSelectedParts([]);
    this.batchedModel?.setXray('framing', false);

    this.selection = selection;
    this.node = node;
    this.batchedModel = batchedModel;
    const {partId, partIds = [partId]} = selection ?? {};
    this.partIndices = node?.partTree.collectPartIndices(partIds) ?? [];
    // A lone node was tapped or is framed, so its position is already clear.
    const isLoneNode = partIds.length === 1 && partIds[0] === partId;
    this.dots.setParts(node, isLoneNode ? [] : this.partIndices);
    this.measuredKeyframe = null;
    batchedModel?.setSelectedParts(this.partIndices);
    batchedModel?.setXray('framing', this.isFramed);
  }

  /** Returns the world sphere around the framed parts, or null. */
  getFramedSphere() {
    if (!this.isFramed || !this.node.visible) {
      return null;
    }
    // An assembly has thousands of parts, so it is measured once per keyframe.
    if (this.measuredKeyframe !== this.node.appliedKeyframe) {
      this.measuredKeyframe = this.node.appliedKeyframe;
      this.bounds = new Box3();
      const partBounds = new Box3();
      for (const partIndex of this.partIndices) {
        this.batchedModel.getPartBounds(partIndex, partBounds);
        this.bounds.union(partBounds);
      }
    }
    // A part that failed to load has empty bounds.
    return this.bounds.isEmpty()
      ? null
      : getWorldSphere(this.node, this.bounds);
  }
}
