import {createTextColumnReader, encodeTextColumn} from './textColumn.js';

/** What each movable type of mate leaves free, in the order of its stored values. */
export const COORDINATE_NAMES_BY_MATE_TYPE = {
  REVOLUTE: ['rotationZ'],
  SLIDER: ['translationZ'],
  CYLINDRICAL: ['translationZ', 'rotationZ'],
  PLANAR: ['translationX', 'translationY', 'rotationZ'],
  PARALLEL: ['translationX', 'translationY', 'translationZ', 'rotationZ'],
  BALL: ['rotationX', 'rotationY', 'rotationZ'],
};

/**
 * The mates of an assembly, with those of each occurrence of a subassembly. An
 * occurrence's index is its node's, where 0 is the root's own frame. An occurrence
 * without a node, such as a sketch, has an index beyond the nodes.
 *
 * @typedef {object} MateData
 * @property {number[]} rigidPairs Two indices for each rigid connection.
 * @property {object[]} mates The movable ones: `{id, name, type, limits, ownerId,
 *   occurrenceIndices, seedMateId}`. `limits` has Onshape's keys, and the root's
 *   `ownerId` is empty. A pattern's copy
 *   follows the mate `seedMateId`.
 * @property {number[]} frames By mate: its two connectors in the model frame, as
 *   column-major 4x4 matrices.
 * @property {object[]} relations `{name, type, ratio, mateIds}`. `ratio` is the second
 *   mate's change for each unit of the first, or a rack's metres for each radian. A
 *   null `ratio` holds the mates rigid.
 * @property {number[]} fixedIndices The fixed occurrences inside subassemblies. A
 *   fixed top-level occurrence is a rigid pair with the root.
 * @property {string[]} heldNames The unknown or incomplete mates and relations.
 */
export const NO_MATES = {
  rigidPairs: [],
  mates: [],
  frames: [],
  relations: [],
  fixedIndices: [],
  heldNames: [],
};

/** Packs MateData into manifest columns, which opening a model does not decode. */
export function createMateColumns({rigidPairs, frames, ...records}) {
  return {
    mateRigidPairs: Uint32Array.from(rigidPairs),
    mateFrames: Float32Array.from(frames),
    mateRecords: encodeTextColumn([JSON.stringify(records)]),
  };
}

/** Decodes the MateData of a Manifest. */
export function readMateData({mateRigidPairs, mateFrames, mateRecords}) {
  return {
    ...JSON.parse(createTextColumnReader(mateRecords)(0)),
    rigidPairs: mateRigidPairs,
    frames: mateFrames,
  };
}
