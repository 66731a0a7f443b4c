import {getIndexArrayType} from './geometryPackage.js';

// docs/formats.md describes the encoding. JSON escapes none of its characters.
export const ZERO_CODE = 63;
export const MAX_FINAL_DIGIT = 28;
export const FIRST_LOW_DIGIT_CODE = 93;
export const RADIX = 32;

const VALUES_PER_STEP = 20_000;

function defineColumns(field, View, stride, offsets = [0]) {
  return offsets.map(offset => ({field, View, stride, offset}));
}

// A column is every `stride`th value of an array, read through `View`.
const COLUMNS = [
  ...defineColumns('vertices', Uint16Array, 4, [0, 1, 2]),
  ...defineColumns('vertices', Int8Array, 8, [6, 7]),
  ...defineColumns('indices', null, 1),
  ...defineColumns('edgeIndices', null, 1),
  ...defineColumns('faceVertexEnds', null, 1),
  ...defineColumns('colorRuns', null, 2, [0, 1]),
  ...defineColumns('bvhNodes', Float32Array, 8, [0, 1, 2, 3, 4, 5]),
  ...defineColumns('bvhNodes', null, 8, [6]),
  ...defineColumns('bvhNodes', Int16Array, 16, [14, 15]),
  ...defineColumns('faceShapes', null, 5, [0, 1, 2, 3, 4]),
];

/** Lists `{values, offset, stride}` over a part's `arrays`, in transfer order. */
export function listColumns(arrays) {
  return COLUMNS.map(({field, View, stride, offset}) => {
    const array = arrays[field];
    const values = View
      ? new View(
          array.buffer,
          array.byteOffset,
          array.byteLength / View.BYTES_PER_ELEMENT,
        )
      : array;
    return {values, offset, stride};
  });
}

/** Fills a column from `start` to `end`, and returns the next code offset. */
function decodeValues(codes, firstCodeOffset, {values, stride}, start, end) {
  // Hermes reads a local variable faster than a module's constant.
  const [firstLowDigitCode, zeroCode, radix] = [
    FIRST_LOW_DIGIT_CODE,
    ZERO_CODE,
    RADIX,
  ];
  let codeOffset = firstCodeOffset;
  let value = start < stride ? 0 : values[start - stride];
  for (let index = start; index < end; index += stride) {
    let code = codes[codeOffset++];
    let scale = 1;
    while (code >= firstLowDigitCode) {
      value += (code - firstLowDigitCode) * scale;
      scale *= radix;
      code = codes[codeOffset++];
    }
    value += (code - zeroCode) * scale;
    values[index] = value;
  }
  return codeOffset;
}

/** A generator of short steps that returns the PartGeometry of a response entry. */
export function* decodeGeometry({lengths, text, shapeSignature, ...fields}) {
  const IndexArray = getIndexArrayType(fields.vertexCount);
  const faceShapes = new Int32Array(lengths.faceShapes);
  const arrays = {
    vertices: new Uint16Array(lengths.vertices),
    indices: new IndexArray(lengths.indices),
    edgeIndices: new IndexArray(lengths.edgeIndices),
    faceVertexEnds: new Uint32Array(lengths.faceVertexEnds),
    colorRuns: new Uint32Array(lengths.colorRuns),
    bvhNodes: new Uint32Array(lengths.bvhNodes),
  };
  // TextEncoder is native on Hermes, where charCodeAt is 3 times slower.
  const codes = new TextEncoder().encode(text);
  let codeOffset = 0;
  let nextYieldOffset = 0;
  for (const column of listColumns({...arrays, faceShapes})) {
    const {length} = column.values;
    const stepLength = VALUES_PER_STEP * column.stride;
    for (let start = column.offset; start < length; start += stepLength) {
      const end = Math.min(start + stepLength, length);
      codeOffset = decodeValues(codes, codeOffset, column, start, end);
      if (codeOffset >= nextYieldOffset) {
        nextYieldOffset = codeOffset + VALUES_PER_STEP;
        yield;
      }
    }
  }
  return {
    ...fields,
    ...arrays,
    shapeSignature: shapeSignature && {...shapeSignature, faceShapes},
  };
}
