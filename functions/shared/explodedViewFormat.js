import {readContainer, writeContainer} from './binaryContainer.js';
import {createTextColumnReader, encodeTextColumn} from './textColumn.js';

/**
 * Where an exploded view from CAD puts each part.
 *
 * @typedef {object} ExplodedView
 * @property {string} microversionId The document state that it was read at.
 * @property {number} partCount
 * @property {(index: number) => {partId: string, matrixRows: Float32Array}} getPart
 *   `matrixRows` is the row-major 3x4 matrix from the part to the model, in metres.
 */

const FORMAT = {magic: 'DFEV', version: 1};
const MATRIX_LENGTH = 12;

/** Each of `parts` is `{partId, transform}`, with a row-major 4x4 `transform`. */
export function writeExplodedView({microversionId, parts}) {
  return writeContainer({
    ...FORMAT,
    header: {microversionId},
    arrays: {
      partIds: encodeTextColumn(parts.map(part => part.partId)),
      partToModelMatrices: new Float32Array(
        parts.flatMap(part => part.transform.slice(0, MATRIX_LENGTH)),
      ),
    },
  });
}

/** Opens the bytes of `writeExplodedView`. Ids are decoded on demand. */
export function readExplodedView(bytes) {
  const {header, arrays} = readContainer(bytes, FORMAT);
  const {partIds, partToModelMatrices} = arrays;
  const getPartId = createTextColumnReader(partIds);
  return {
    microversionId: header.microversionId,
    partCount: partToModelMatrices.length / MATRIX_LENGTH,
    getPart: index => ({
      partId: getPartId(index),
      matrixRows: partToModelMatrices.subarray(
        index * MATRIX_LENGTH,
        (index + 1) * MATRIX_LENGTH,
      ),
    }),
  };
}
