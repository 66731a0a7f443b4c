import {decodeTextColumn} from './textColumn.js';

export const ROOT_NODE_ID = 'root';

// Onshape's instance ids are base64, so they contain "/" and "+" but no ".".
const PATH_SEPARATOR = '.';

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

  const getNodeIds = memoizeResult(() => {
    const nodeIds = decodeTextColumn(manifest.nodeInstanceIds);
    nodeIds[0] = ROOT_NODE_ID;
    for (let index = 1; index < nodeIds.length; index++) {
      const parentIndex = nodeParentIndices[index];
      if (parentIndex > 0) {
        nodeIds[index] = nodeIds[parentIndex] + PATH_SEPARATOR + nodeIds[index];
      }
    }
    return nodeIds;
  });

  const getNodeIndicesById = memoizeResult(() => {
    const nodeIndicesById = new Map();
    getNodeIds().forEach((id, index) => nodeIndicesById.set(id, index));
    return nodeIndicesById;
  });

  function isPartNode(nodeIndex) {
    return partNodeIndices[nodePartStarts[nodeIndex]] === nodeIndex;
  }

  function getDepth(nodeIndex) {
    return nodeIndex === 0 ? 0 : getDepth(nodeParentIndices[nodeIndex]) + 1;
  }

  function createNode(index) {
    const nodeIds = getNodeIds();
    const parentIndex = nodeParentIndices[index];
    const partStart = nodePartStarts[index];
    const isPart = isPartNode(index);
    return {
      id: nodeIds[index],
      parentId: index === 0 ? null : nodeIds[parentIndex],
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
      const nodeIndex = getNodeIndicesById().get(nodeId);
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
    getPartId: partIndex => getNodeIds()[partNodeIndices[partIndex]],

    /** Every node in preorder, the root first. */
    getNodes: memoizeResult(() =>
      getNodeIds().map((_id, index) => createNode(index)),
    ),

    getNode(nodeId) {
      const nodeIndex = getNodeIndicesById().get(nodeId);
      return nodeIndex === undefined ? null : createNode(nodeIndex);
    },

    /** Returns -1 for an assembly and for a part that no longer exists. */
    getPartIndex(partId) {
      const nodeIndex = getNodeIndicesById().get(partId);
      return nodeIndex !== undefined && isPartNode(nodeIndex)
        ? nodePartStarts[nodeIndex]
        : -1;
    },

    getCadHiddenNodeIds: () =>
      Array.from(manifest.hiddenNodeIndices, index => getNodeIds()[index]),
  };
}
