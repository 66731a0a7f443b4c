import {NodeIdIndex} from './NodeIdIndex.js';
import {createTextColumnReader} from './textColumn.js';

export {ROOT_NODE_ID} from './NodeIdIndex.js';

const NODES_PER_STEP = 500;

/**
 * The hierarchy of a manifest. A node's id is its occurrence path. Creating the
 * tree is free: ids, names and nodes are decoded when first needed.
 *
 * `decalCounts` maps a geometry index to the number of decals on it.
 */
export function createPartTree(manifest, decalCounts = new Map()) {
  const {nodeParentIndices, nodePartStarts, nodePartEnds, partNodeIndices} =
    manifest;

  const getName = createTextColumnReader(manifest.nodeNames);
  const idIndex = new NodeIdIndex(manifest);
  const {nodeCount} = idIndex;
  const nodes = [];

  function isPartNode(nodeIndex) {
    return partNodeIndices[nodePartStarts[nodeIndex]] === nodeIndex;
  }

  function getSource(partIndex) {
    return manifest.getSource(manifest.geometryIndices[partIndex]);
  }

  function getDepth(nodeIndex) {
    return nodeIndex === 0 ? 0 : getDepth(nodeParentIndices[nodeIndex]) + 1;
  }

  function createNode(index) {
    const parentIndex = nodeParentIndices[index];
    const partStart = nodePartStarts[index];
    const isPart = isPartNode(index);
    return {
      id: idIndex.getNodeId(index),
      parentId: index === 0 ? null : idIndex.getNodeId(parentIndex),
      name: getName(index),
      instanceNumber: manifest.nodeInstanceNumbers[index] || null,
      kind: isPart ? 'part' : 'assembly',
      decalCount: isPart
        ? (decalCounts.get(manifest.geometryIndices[partStart]) ?? 0)
        : 0,
      depth: getDepth(index),
      index,
      parentIndex,
      partStart,
      partEnd: nodePartEnds[index],
    };
  }

  function extendNodes(endIndex) {
    while (nodes.length < endIndex) {
      nodes.push(createNode(nodes.length));
    }
  }

  function* extendInSteps(extendTo) {
    for (let start = 0; start < nodeCount; start += NODES_PER_STEP) {
      yield;
      extendTo(Math.min(start + NODES_PER_STEP, nodeCount));
    }
  }

  function expandToPartIndices(nodeIndices) {
    const partIndices = [];
    for (const nodeIndex of nodeIndices) {
      const partEnd = nodePartEnds[nodeIndex];
      for (let index = nodePartStarts[nodeIndex]; index < partEnd; index++) {
        partIndices.push(index);
      }
    }
    return partIndices;
  }

  /** The parts at or below the given nodes. Unknown ids are ignored. */
  function collectPartIndices(nodeIds) {
    const nodeIndices = Array.from(nodeIds, id => idIndex.getNodeIndex(id));
    return expandToPartIndices(
      nodeIndices.filter(index => index !== undefined),
    );
  }

  return {
    partCount: partNodeIndices.length,
    collectPartIndices,
    getPartIndices: nodeId => collectPartIndices([nodeId]),
    getPartId: partIndex => idIndex.getNodeId(partNodeIndices[partIndex]),
    getGeometryIndex: partIndex => manifest.geometryIndices[partIndex],
    getCadPartId: partIndex => getSource(partIndex).partId,
    getStudio: partIndex => manifest.studios[getSource(partIndex).studioIndex],

    /** A generator for `runInSlices`, after which no look-up by id is slow. */
    prepareIds: () => extendInSteps(endIndex => idIndex.extendTo(endIndex)),

    /** As `prepareIds`, and also for `getNodes`. */
    prepareNodes: () => extendInSteps(extendNodes),

    /** Every node in preorder, the root first. */
    getNodes() {
      extendNodes(nodeCount);
      return nodes;
    },

    getNode(nodeId) {
      const nodeIndex = idIndex.getNodeIndex(nodeId);
      return nodeIndex === undefined ? null : createNode(nodeIndex);
    },

    /** Returns -1 for an assembly and for a part that no longer exists. */
    getPartIndex(partId) {
      const nodeIndex = idIndex.getNodeIndex(partId);
      return nodeIndex !== undefined && isPartNode(nodeIndex)
        ? nodePartStarts[nodeIndex]
        : -1;
    },

    getCadHiddenPartIndices: () =>
      expandToPartIndices(manifest.hiddenNodeIndices),

    getCadHiddenNodeIds: () =>
      Array.from(manifest.hiddenNodeIndices, index => idIndex.getNodeId(index)),
  };
}
