import {BufferAttribute} from 'three';
import {CAP_NORMAL} from './shaders/declarations';

// Two equal quads. x and y name the corner, and z is 1 on the visible quad.
const CAP_VERTICES = new Uint16Array(
  [1, 0].flatMap(z =>
    [0, 1].flatMap(y => [0, 1].flatMap(x => [x, y, z, CAP_NORMAL])),
  ),
);
const CAP_INDICES = [0, 1, 2, 2, 1, 3, 4, 5, 6, 6, 5, 7];
export const CAP_VERTEX_COUNT = CAP_VERTICES.length / 4;
// A smaller batch does not yield, so its first cut is never drawn without caps.
const RANGES_PER_STEP = 256;
const INDICES_PER_STEP = 1_000_000;

/**
 * A generator that returns the indices that fill the cuts of all solids in `batch`
 * in one draw call, and writes the vertices of the caps. Every fragment of that
 * call inverts the stencil, and GL draws primitives in order. For each solid:
 * 1. Its faces, invisible. A pixel that shows its cut has an odd number of them
 *    behind the plane, so the stencil is now set there.
 * 2. Its cap: a quad on the plane, visible where the stencil is set.
 * 3. The quad and the faces again, invisible, which clears the stencil.
 */
export function* createCapIndex({ranges, attributes, triangleIndex}) {
  const solidRanges = ranges.filter(range => range.geometry.isClosed);
  const indices = new triangleIndex.array.constructor(
    solidRanges.reduce(
      (sum, range) =>
        sum + 2 * range.geometry.indices.length + CAP_INDICES.length,
      0,
    ),
  );
  const {packedVertex, baseColor, firstRecord} = attributes;
  const colors = new Uint32Array(baseColor.array.buffer);
  let vertexStart = ranges[ranges.length - 1].vertexEnd;
  let offset = 0;
  let nextYieldOffset = INDICES_PER_STEP;
  for (let rangeIndex = 0; rangeIndex < solidRanges.length; rangeIndex++) {
    const range = solidRanges[rangeIndex];
    const faces = triangleIndex.array.subarray(
      range.indexStart,
      range.indexEnd,
    );
    indices.set(faces, offset);
    offset += faces.length;
    for (let i = 0; i < CAP_INDICES.length; i++) {
      indices[offset++] = vertexStart + CAP_INDICES[i];
    }
    indices.set(faces, offset);
    offset += faces.length;

    const vertexEnd = vertexStart + CAP_VERTEX_COUNT;
    packedVertex.array.set(CAP_VERTICES, vertexStart * 4);
    colors.fill(getMainColor(range.geometry), vertexStart, vertexEnd);
    firstRecord.array.fill(range.firstRecord, vertexStart, vertexEnd);
    vertexStart = vertexEnd;
    if (offset >= nextYieldOffset || (rangeIndex + 1) % RANGES_PER_STEP === 0) {
      nextYieldOffset = offset + INDICES_PER_STEP;
      yield;
    }
  }
  // Uploaded whole: expo-gl's bufferSubData ignores the range of its source.
  Object.values(attributes).forEach(attribute => {
    attribute.needsUpdate = true;
  });
  return new BufferAttribute(indices, 1);
}

/** The colour of the longest run of vertices. */
function getMainColor({colorRuns}) {
  let color = colorRuns[1];
  let maxLength = colorRuns[0];
  for (let i = 2; i < colorRuns.length; i += 2) {
    if (colorRuns[i] - colorRuns[i - 2] > maxLength) {
      maxLength = colorRuns[i] - colorRuns[i - 2];
      color = colorRuns[i + 1];
    }
  }
  return color;
}
