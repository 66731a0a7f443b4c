import {NodeIdIndex} from './NodeIdIndex.js';
import {decodeTextColumn} from './textColumn.js';

export {ROOT_NODE_ID} from './NodeIdIndex.js';

function memoizeResult(computeResult) {
  let result;
  return () => (result ??= computeResult());
}

/**
 * The hierarchy of a manifest. A node's id is its occurrence path. Creating the
 * tree is free: ids, names and nodes are decoded when first needed.
 *
 * `decalCounts` maps a geometry index to the number of decals on it.
 */
export function createPartTree(manifest, decalCounts = new Map()) {
  const {nodeParentIndices, nodePartStarts, nodePartEnds, partNodeIndices} =
    manifest;

  const getNames = memoizeResult(() => decodeTextColumn(manifest.nodeNames));

  const idIndex = new NodeIdIndex(manifest);

  function isPartNode(nodeIndex) {
    return partNodeIndices[nodePartStarts[nodeIndex]] === nodeIndex;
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
      name: getNames()[index],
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

  /** The parts at or below the given nodes. Unknown ids are ignored. */
  function collectPartIndices(nodeIds) {
    const partIndices = [];
    for (const nodeId of nodeIds) {
      const nodeIndex = idIndex.getNodeIndex(nodeId);
      if (nodeIndex !== undefined) {
        const partEnd = nodePartEnds[nodeIndex];
        for (let index = nodePartStarts[nodeIndex]; index < partEnd; index++) {
          partIndices.push(index);
        }
      }
    }
    return partIndices;
  }

  return {
    partCount: partNodeIndices.length,
    collectPartIndices,
    getPartIndices: nodeId => collectPartIndices([nodeId]),
    getPartId: partIndex => idIndex.getNodeId(partNodeIndices[partIndex]),

    /** A generator for `runInSlices`, after which no look-up by id is slow. */
    prepareIds: () => idIndex.buildInSteps(),

    /** Every node in preorder, the root first. */
    getNodes: memoizeResult(() =>
      Array.from({length: idIndex.nodeCount}, (_, index) => createNode(index)),
    ),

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

    getCadHiddenNodeIds: () =>
      Array.from(manifest.hiddenNodeIndices, index => idIndex.getNodeId(index)),
  };
}
