import {Box3} from 'three';

import {getWorldSphere} from './sceneBounds';

/** Highlights the selected part or assembly, and locates it when it is framed. */
export class SceneSelection {
  constructor() {
    this.selection = null;
    this.node = null;
    this.batchedModel = null;
    this.partIndices = [];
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
    this.partIndices = node?.partTree.getPartIndices(selection.partId) ?? [];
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
