import {BufferAttribute} from 'three';

const INDICES_PER_STEP = 50_000;
// WebGL 2 reserves the index 65535 for primitive restart.
const MAX_UINT16_VERTEX_COUNT = 65_535;

/**
 * Concatenates the copies of one planned batch into shared buffers. Vertex data
 * is moved by native typed-array calls; only the indices need a loop.
 * Translucent geometries come last, so that one draw range covers them.
 */
export function* mergeBatch({instanceCount, copies}, partTable) {
  const ranges = layOutRanges(copies, partTable);
  const {vertexEnd, indexEnd, edgeEnd} = ranges[ranges.length - 1];
  const IndexArray =
    vertexEnd > MAX_UINT16_VERTEX_COUNT ? Uint32Array : Uint16Array;
  const vertices = new Uint16Array(vertexEnd * 4);
  const colors = new Uint32Array(vertexEnd);
  const firstRecords = new Float32Array(vertexEnd);
  yield;
  const indices = new IndexArray(indexEnd);
  yield;
  const edgeIndices = new IndexArray(edgeEnd);

  for (const range of ranges) {
    const {geometry, vertexStart} = range;
    vertices.set(geometry.vertices, vertexStart * 4);
    firstRecords.fill(range.firstRecord, vertexStart, range.vertexEnd);
    fillColors(colors, geometry.colorRuns, vertexStart);
    yield* appendIndices(
      geometry.indices,
      indices,
      range.indexStart,
      vertexStart,
    );
    yield* appendIndices(
      geometry.edgeIndices,
      edgeIndices,
      range.edgeStart,
      vertexStart,
    );
  }

  return {
    instanceCount,
    ranges,
    translucentRanges: ranges.filter(range => range.geometry.isTranslucent),
    attributes: {
      packedVertex: new BufferAttribute(vertices, 4),
      baseColor: new BufferAttribute(new Uint8Array(colors.buffer), 4, true),
      firstRecord: new BufferAttribute(firstRecords, 1),
    },
    triangleIndex: new BufferAttribute(indices, 1),
    edgeIndex: new BufferAttribute(edgeIndices, 1),
  };
}

function layOutRanges(copies, {geometries, firstRecords}) {
  const isTranslucent = copy => geometries[copy.geometryIndex].isTranslucent;
  let range = {vertexEnd: 0, indexEnd: 0, edgeEnd: 0};
  return copies
    .filter(copy => !isTranslucent(copy))
    .concat(copies.filter(isTranslucent))
    .map(({geometryIndex, firstInstance}) => {
      const geometry = geometries[geometryIndex];
      range = {
        geometry,
        firstRecord: firstRecords[geometryIndex] + firstInstance,
        vertexStart: range.vertexEnd,
        vertexEnd: range.vertexEnd + geometry.vertexCount,
        indexStart: range.indexEnd,
        indexEnd: range.indexEnd + geometry.indices.length,
        edgeStart: range.edgeEnd,
        edgeEnd: range.edgeEnd + geometry.edgeIndices.length,
      };
      return range;
    });
}

function fillColors(colors, colorRuns, vertexStart) {
  let runStart = vertexStart;
  for (let i = 0; i < colorRuns.length; i += 2) {
    const runEnd = vertexStart + colorRuns[i];
    colors.fill(colorRuns[i + 1], runStart, runEnd);
    runStart = runEnd;
  }
}

function* appendIndices(source, target, targetStart, vertexOffset) {
  for (let start = 0; start < source.length; start += INDICES_PER_STEP) {
    const chunk = source.subarray(start, start + INDICES_PER_STEP);
    copyIndices(chunk, target.subarray(targetStart + start), vertexOffset);
    yield;
  }
}

/** Writes `source[i] + vertexOffset` to `target[i]`. */
export function copyIndices(source, target, vertexOffset) {
  for (let i = 0, count = source.length; i < count; i++) {
    target[i] = source[i] + vertexOffset;
  }
}
