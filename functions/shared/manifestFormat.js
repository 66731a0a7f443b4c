import {readContainer, writeContainer} from './binaryContainer.js';
import {NO_MATES, createMateColumns} from './mateFormat.js';
import {migrateManifest} from './migrateManifest.js';
import {createTextColumnReader, encodeTextColumn} from './textColumn.js';

export {createPartTree} from './partTree.js';

/**
 * The structure of one element at one microversion, without meshes. Nodes and
 * parts are numbered in preorder. A source is a distinct part, and its index is
 * the `geometryIndex` of each of its occurrences.
 *
 * @typedef {object} Manifest
 * @property {string} name
 * @property {string} microversionId
 * @property {string} contentKey Unchanged by an edit that does not affect the element.
 * @property {object[]} studios Each has the fields of `studioSchema` and a `studioKey`.
 * @property {string[]} deletedPartNames Instances whose part was deleted.
 * @property {string[]} unresolvedInstanceNames Instances without a usable reference.
 * @property {boolean} hasImageTab Whether the document holds an image.
 * @property {boolean} areMatesKnown False if it was stored without its mates.
 *   `readMateData` decodes them.
 * @property {number} sourceCount
 * @property {(geometryIndex: number) => {studioIndex: number, partId: string}} getSource
 * @property {Uint32Array} geometryIndices By part.
 * @property {Float32Array} partToModelMatrices By part: row-major 3x4, in metres.
 * @property {Uint32Array} partNodeIndices By part.
 * @property {Uint32Array} hiddenNodeIndices The nodes that are hidden in CAD.
 * @property {Int32Array} nodeParentIndices By node; -1 for the root.
 * @property {Uint32Array} nodePartStarts By node: the first part index at or below it.
 * @property {Uint32Array} nodePartEnds By node: the exclusive end of that range.
 * @property {Uint32Array} nodeInstanceNumbers By node: Onshape's `<n>`, or 0.
 * @property {Uint16Array} nodeInstanceIds A text column, by node.
 * @property {Uint16Array} nodeNames A text column, by node.
 */

const FORMAT = {magic: 'DFMF', version: 2, migrations: {1: migrateManifest}};

// For a header without these fields. An unknown document may hold decals.
const HEADER_DEFAULTS = {unresolvedInstanceNames: [], hasImageTab: true};

/** Values per part in `partToModelMatrices`: a row-major 3x4 matrix. */
const MATRIX_LENGTH = 12;

function packTransforms(parts) {
  const matrices = new Float32Array(parts.length * MATRIX_LENGTH);
  parts.forEach(({transform}, partIndex) =>
    matrices.set(transform.slice(0, MATRIX_LENGTH), partIndex * MATRIX_LENGTH),
  );
  return matrices;
}

/**
 * Flattens a tree in preorder. Parts are numbered in the same order, so the
 * parts below any node are one range of part indices.
 */
function createTreeColumns(rootNode) {
  const nodes = [];
  const parentIndices = [];
  const partStarts = [];
  const partEnds = [];
  const partNodeIndices = [];
  const hiddenNodeIndices = [];

  function visitNode(node, parentIndex) {
    const nodeIndex = nodes.push(node) - 1;
    parentIndices[nodeIndex] = parentIndex;
    partStarts[nodeIndex] = partNodeIndices.length;
    if (node.isHidden) {
      hiddenNodeIndices.push(nodeIndex);
    }
    if (node.children) {
      node.children.forEach(child => visitNode(child, nodeIndex));
    } else {
      partNodeIndices.push(nodeIndex);
    }
    partEnds[nodeIndex] = partNodeIndices.length;
  }
  visitNode(rootNode, -1);

  const parts = partNodeIndices.map(nodeIndex => nodes[nodeIndex]);
  return {
    geometryIndices: Uint32Array.from(parts, part => part.geometryIndex),
    partToModelMatrices: packTransforms(parts),
    partNodeIndices: Uint32Array.from(partNodeIndices),
    hiddenNodeIndices: Uint32Array.from(hiddenNodeIndices),
    nodeParentIndices: Int32Array.from(parentIndices),
    nodePartStarts: Uint32Array.from(partStarts),
    nodePartEnds: Uint32Array.from(partEnds),
    nodeInstanceNumbers: Uint32Array.from(
      nodes,
      node => node.instanceNumber ?? 0,
    ),
    nodeInstanceIds: encodeTextColumn(nodes.map(node => node.instanceId ?? '')),
    nodeNames: encodeTextColumn(nodes.map(node => node.name)),
  };
}

/**
 * Serializes a model's structure. Whatever grows with the part count is a
 * typed-array column, so the phone opens it without parsing.
 *
 * A node is `{instanceId, name, instanceNumber, isHidden}` plus `children` (an
 * assembly) or `geometryIndex` and a row-major `transform` (a part).
 */
export function writeManifest({
  microversionId,
  contentKey,
  studios,
  sources,
  rootNode,
  deletedPartNames,
  unresolvedInstanceNames,
  hasImageTab,
  mateData = NO_MATES,
}) {
  return writeContainer({
    ...FORMAT,
    header: {
      microversionId,
      contentKey,
      name: rootNode.name,
      studios,
      deletedPartNames,
      unresolvedInstanceNames,
      hasImageTab,
      areMatesKnown: true,
    },
    arrays: {
      ...createTreeColumns(rootNode),
      ...createMateColumns(mateData),
      sourceStudioIndices: Uint32Array.from(
        sources,
        source => source.studioIndex,
      ),
      sourcePartIds: encodeTextColumn(sources.map(source => source.partId)),
    },
  });
}

/**
 * Opens the bytes of `writeManifest`. The columns are views of `bytes`.
 * `getSource(geometryIndex)` decodes on demand, so a caller can work in steps.
 */
export function readManifest(bytes) {
  const {header, arrays} = readContainer(bytes, FORMAT);
  const {sourceStudioIndices, sourcePartIds, ...columns} = arrays;
  const getPartId = createTextColumnReader(sourcePartIds);
  const sourceCount = sourceStudioIndices.length;
  const getSource = index => ({
    studioIndex: sourceStudioIndices[index],
    partId: getPartId(index),
  });
  return {...HEADER_DEFAULTS, ...header, ...columns, sourceCount, getSource};
}

/** Returns every `{studioIndex, partId}` of a manifest, in one task. */
export function listSources({sourceCount, getSource}) {
  return Array.from({length: sourceCount}, (_, index) => getSource(index));
}
