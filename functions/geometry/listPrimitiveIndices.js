import {Primitive} from '@gltf-transform/core';

const {Mode} = Primitive;

// For each topology: the number of output indices for `count` input indices,
// and the input offset of output index `n`. A point is a zero-length line.
const TOPOLOGIES = {
  [Mode.POINTS]: {getLength: count => count * 2, getOffset: n => n >> 1},
  [Mode.LINES]: {getLength: count => count - (count % 2), getOffset: n => n},
  [Mode.LINE_STRIP]: {
    getLength: count => (count - 1) * 2,
    getOffset: n => (n + 1) >> 1,
  },
  [Mode.LINE_LOOP]: {
    getLength: count => count * 2,
    getOffset: (n, count) => ((n + 1) >> 1) % count,
  },
  [Mode.TRIANGLES]: {
    getLength: count => count - (count % 3),
    getOffset: n => n,
  },
  [Mode.TRIANGLE_STRIP]: {
    getLength: count => (count - 2) * 3,
    getOffset: getStripOffset,
  },
  [Mode.TRIANGLE_FAN]: {
    getLength: count => (count - 2) * 3,
    getOffset: n => (n % 3 === 0 ? 0 : Math.floor(n / 3) + (n % 3)),
  },
};

// Every second triangle of a strip is listed clockwise.
function getStripOffset(n) {
  const triangle = Math.floor(n / 3);
  return triangle + (triangle % 2 === 0 ? n % 3 : 2 - (n % 3));
}

export function isTriangleMode(mode) {
  return mode >= Mode.TRIANGLES;
}

/** Returns a glTF primitive's indices as a triangle list or a line list. */
export function listPrimitiveIndices(primitive, vertexCount) {
  const {getLength, getOffset} = TOPOLOGIES[primitive.getMode()];
  const sourceIndices = primitive.getIndices()?.getArray();
  const count = sourceIndices?.length ?? vertexCount;
  const indices = new Uint32Array(Math.max(getLength(count), 0));
  for (let n = 0; n < indices.length; n++) {
    const offset = getOffset(n, count);
    indices[n] = sourceIndices ? sourceIndices[offset] : offset;
    if (indices[n] >= vertexCount) {
      throw new RangeError(
        `Index ${indices[n]} exceeds vertexCount (${vertexCount})`,
      );
    }
  }
  return indices;
}
