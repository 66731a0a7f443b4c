import {createTextColumnReader} from './textColumn.js';

export const ROOT_NODE_ID = 'root';

// Onshape's instance ids are base64, so they contain "/" and "+" but no ".".
export const PATH_SEPARATOR = '.';

/** Converts between a manifest's node indices and occurrence paths, lazily. */
export class NodeIdIndex {
  constructor(manifest) {
    this.manifest = manifest;
    this.nodeCount = manifest.nodeParentIndices.length;
    this.getInstanceId = createTextColumnReader(manifest.nodeInstanceIds);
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

  /** Indexes the nodes before `endIndex`. */
  extendTo(endIndex) {
    const {manifest, nodeIds, indicesById} = this;
    for (let index = nodeIds.length; index < endIndex; index++) {
      const parentIndex = manifest.nodeParentIndices[index];
      const prefix =
        parentIndex > 0 ? nodeIds[parentIndex] + PATH_SEPARATOR : '';
      nodeIds.push(prefix + this.getInstanceId(index));
      indicesById.set(nodeIds[index], index);
    }
  }
}
