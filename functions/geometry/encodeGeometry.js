import {mapValues} from 'es-toolkit';
import {
  FIRST_LOW_DIGIT_CODE,
  listColumns,
  MAX_FINAL_DIGIT,
  RADIX,
  ZERO_CODE,
} from '../shared/geometryTransfer.js';

// Enough for the difference of two 32-bit integers.
const MAX_DIGIT_COUNT = 7;

function encodeColumn({values, offset, stride}) {
  // `values` has too many array types for V8 to inline an access, so each is made once.
  const valueCount = values.length;
  const codes = Buffer.allocUnsafe((valueCount / stride) * MAX_DIGIT_COUNT);
  let length = 0;
  let previous = 0;
  for (let index = offset; index < valueCount; index += stride) {
    const value = values[index];
    let difference = value - previous;
    previous = value;
    while (Math.abs(difference) > MAX_FINAL_DIGIT) {
      const quotient = Math.floor(difference / RADIX);
      codes[length++] = FIRST_LOW_DIGIT_CODE + difference - quotient * RADIX;
      difference = quotient;
    }
    codes[length++] = ZERO_CODE + difference;
  }
  return codes.toString('latin1', 0, length);
}

/** Converts a PartGeometry to the JSON value that `decodeGeometry` reads. */
export function encodeGeometry({
  vertices,
  indices,
  edgeIndices,
  faceVertexEnds,
  colorRuns,
  bvhNodes,
  shapeSignature,
  ...fields
}) {
  const {faceShapes = [], ...signatureFields} = shapeSignature ?? {};
  const arrays = {
    vertices,
    indices,
    edgeIndices,
    faceVertexEnds,
    colorRuns,
    bvhNodes,
    faceShapes,
  };
  return {
    ...fields,
    shapeSignature: shapeSignature && signatureFields,
    lengths: mapValues(arrays, array => array.length),
    text: listColumns(arrays).map(encodeColumn).join(''),
  };
}
