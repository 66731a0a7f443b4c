import {decodeTextColumn} from './textColumn.js';

export const ROOT_NODE_ID = 'root';

// Onshape's instance ids are base64, so they contain "/" and "+" but no ".".
const PATH_SEPARATOR = '.';
const NODES_PER_STEP = 1000;

/** Converts between a manifest's node indices and occurrence paths, lazily. */
export class NodeIdIndex {
  constructor(manifest) {
    this.manifest = manifest;
    this.nodeCount = manifest.nodeParentIndices.length;
    this.instanceIds = null;
    this.nodeIds = [ROOT_NODE_ID];
    this.indicesById = new Map([[ROOT_NODE_ID, 0]]);
  }

  getNodeId(nodeIndex) {
    this.extendTo(nodeIndex + 1);
    return this.nodeIds[nodeIndex];
  }

  /** Returns undefined for an unknown id. */
  getNodeIndex(nodeId) {
    this.extendTo(this.nodeCount);
    return this.indicesById.get(nodeId);
  }

  /** Builds the whole index in short steps, ahead of the first look-up. */
  *buildInSteps() {
    while (this.nodeIds.length < this.nodeCount) {
      yield;
      const endIndex = this.nodeIds.length + NODES_PER_STEP;
      this.extendTo(Math.min(endIndex, this.nodeCount));
    }
  }

  extendTo(endIndex) {
    const {manifest, nodeIds, indicesById} = this;
    for (let index = nodeIds.length; index < endIndex; index++) {
      this.instanceIds ??= decodeTextColumn(manifest.nodeInstanceIds);
      const parentIndex = manifest.nodeParentIndices[index];
      const prefix =
        parentIndex > 0 ? nodeIds[parentIndex] + PATH_SEPARATOR : '';
      nodeIds.push(prefix + this.instanceIds[index]);
      indicesById.set(nodeIds[index], index);
    }
  }
}
