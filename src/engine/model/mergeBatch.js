import {BufferAttribute} from 'three';
import {CAP_VERTEX_COUNT} from './createCapIndex';
import {processEach} from './runInSlices';

const RANGES_PER_STEP = 32;
const INDICES_PER_STEP = 50_000;
// WebGL 2 reserves the index 65535 for primitive restart.
const MAX_UINT16_VERTEX_COUNT = 65_535;

/**
 * Concatenates the copies of one planned batch into shared buffers. Vertex data
 * is moved by native typed-array calls; only the indices need a loop, unless the
 * `plan` is that of a BatchPackage, which has them.
 * Translucent geometries come last, so that one draw range covers them. The
 * vertex buffers end with unused space, which createCapIndex fills.
 */
export function* mergeBatch(plan, partTable) {
  const {instanceCount, copies} = plan;
  const {ranges, translucentRanges} = yield* layOutRanges(copies, partTable);
  const {vertexEnd, indexEnd, edgeEnd} = ranges[ranges.length - 1];
  const vertexCount = vertexEnd + ranges.length * CAP_VERTEX_COUNT;
  const IndexArray =
    vertexCount > MAX_UINT16_VERTEX_COUNT ? Uint32Array : Uint16Array;
  const vertices = new Uint16Array(vertexCount * 4);
  const colors = new Uint32Array(vertexCount);
  const firstRecords = new Float32Array(vertexCount);
  yield;
  yield* processEach(ranges.length, RANGES_PER_STEP, i => {
    const {geometry, firstRecord, vertexStart} = ranges[i];
    vertices.set(geometry.vertices, vertexStart * 4);
    firstRecords.fill(firstRecord, vertexStart, ranges[i].vertexEnd);
    fillColors(colors, geometry.colorRuns, vertexStart);
    partTable.setInstanceCount(firstRecord, instanceCount);
  });
  const indices =
    plan.indices ??
    (yield* mergeIndices(ranges, 'indices', IndexArray, indexEnd));
  const edgeIndices =
    plan.edgeIndices ??
    (yield* mergeIndices(ranges, 'edgeIndices', IndexArray, edgeEnd));

  return {
    instanceCount,
    ranges,
    translucentRanges,
    attributes: {
      packedVertex: new BufferAttribute(vertices, 4),
      baseColor: new BufferAttribute(new Uint8Array(colors.buffer), 4, true),
      firstRecord: new BufferAttribute(firstRecords, 1),
    },
    triangleIndex: new BufferAttribute(indices, 1),
    edgeIndex: new BufferAttribute(edgeIndices, 1),
  };
}

/** The triangles that `batches` draw, with every instance. */
export function countTriangles(batches) {
  return batches.reduce(
    (sum, batch) => sum + (batch.triangleIndex.count / 3) * batch.instanceCount,
    0,
  );
}

function* layOutRanges(copies, {geometries, firstRecords}) {
  const ranges = [];
  let previous = {vertexEnd: 0, indexEnd: 0, edgeEnd: 0};
  function addRanges(isTranslucent) {
    return processEach(copies.length, RANGES_PER_STEP, copyIndex => {
      const {geometryIndex, firstInstance} = copies[copyIndex];
      const geometry = geometries[geometryIndex];
      if (Boolean(geometry.isTranslucent) === isTranslucent) {
        previous = {
          geometry,
          geometryIndex,
          firstInstance,
          firstRecord: firstRecords[geometryIndex] + firstInstance,
          vertexStart: previous.vertexEnd,
          vertexEnd: previous.vertexEnd + geometry.vertexCount,
          indexStart: previous.indexEnd,
          indexEnd: previous.indexEnd + geometry.indices.length,
          edgeStart: previous.edgeEnd,
          edgeEnd: previous.edgeEnd + geometry.edgeIndices.length,
        };
        ranges.push(previous);
      }
    });
  }
  yield* addRanges(false);
  const opaqueCount = ranges.length;
  yield* addRanges(true);
  return {ranges, translucentRanges: ranges.slice(opaqueCount)};
}

function fillColors(colors, colorRuns, vertexStart) {
  let runStart = vertexStart;
  for (let i = 0; i < colorRuns.length; i += 2) {
    const runEnd = vertexStart + colorRuns[i];
    colors.fill(colorRuns[i + 1], runStart, runEnd);
    runStart = runEnd;
  }
}

/** Returns the `field` arrays of `ranges` as one. A single array is not copied. */
function* mergeIndices(ranges, field, IndexArray, indexCount) {
  const firstSource = ranges[0].geometry[field];
  if (ranges.length === 1 && firstSource instanceof IndexArray) {
    return firstSource;
  }
  const target = new IndexArray(indexCount);
  target.set(firstSource);
  let targetStart = firstSource.length;
  let nextYieldOffset = 0;
  for (let i = 1; i < ranges.length; i++) {
    const source = ranges[i].geometry[field];
    const copyChunk =
      source instanceof Uint16Array ? copyIndexPairs : copyIndices;
    for (let start = 0; start < source.length; start += INDICES_PER_STEP) {
      const end = Math.min(start + INDICES_PER_STEP, source.length);
      copyChunk(source, target, targetStart, ranges[i].vertexStart, start, end);
      if (targetStart + end >= nextYieldOffset) {
        nextYieldOffset = targetStart + end + INDICES_PER_STEP;
        yield;
      }
    }
    targetStart += source.length;
  }
  return target;
}

/**
 * Writes `source[i] + vertexOffset` to `target[targetStart + i]`. It takes
 * offsets because `subarray` costs time in proportion to its length on Hermes.
 */
export function copyIndices(
  source,
  target,
  targetStart,
  vertexOffset,
  start = 0,
  end = source.length,
) {
  for (let i = start; i < end; i++) {
    target[targetStart + i] = source[i] + vertexOffset;
  }
}

/**
 * As copyIndices, for a Uint16Array that is 4-byte aligned at `start`. Element
 * accesses dominate the loop on Hermes, so it reads two indices with each.
 */
function copyIndexPairs(source, target, targetStart, vertexOffset, start, end) {
  const pairCount = Math.floor((end - start) / 2);
  const byteOffset = source.byteOffset + start * source.BYTES_PER_ELEMENT;
  const pairs = new Uint32Array(source.buffer, byteOffset, pairCount);
  let targetOffset = targetStart + start;
  for (let i = 0; i < pairCount; i++, targetOffset += 2) {
    const pair = pairs[i];
    target[targetOffset] = (pair & 0xffff) + vertexOffset;
    target[targetOffset + 1] = (pair >>> 16) + vertexOffset;
  }
  // The last of an odd number of indices is in no pair.
  target[targetStart + end - 1] = source[end - 1] + vertexOffset;
}
