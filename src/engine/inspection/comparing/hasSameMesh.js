import {processInChunks} from '../../model';

const SIZE_TOLERANCE_METERS = 2e-6;
const VERTICES_PER_STEP = 5000;

/** The sides of a PartGeometry's box in metres, which are the same at every detail level. */
export function getPartSize({boundsMin, boundsMax}) {
  return boundsMax.map((max, axis) => max - boundsMin[axis]);
}

/** Whether the boxes of two PartGeometries have equal sides. */
export function hasSameSize(first, second) {
  const secondSize = getPartSize(second);
  return getPartSize(first).every(
    (side, axis) => Math.abs(side - secondSize[axis]) <= SIZE_TOLERANCE_METERS,
  );
}

/**
 * A generator that compares two geometries without shape signatures, up to a
 * translation. It detects no rotation, and can miss a change at reduced detail.
 */
export function* hasSameMesh(first, second) {
  if (
    first.sourceTriangleCount !== second.sourceTriangleCount ||
    !hasSameSize(first, second)
  ) {
    return false;
  }
  // Two detail levels of one shape have different vertices.
  return (
    first.triangleCount !== second.triangleCount ||
    (yield* hashPositions(first)) === (yield* hashPositions(second)) ||
    (yield* differsOnlyByRounding(first, second))
  );
}

/** A move within a Part Studio rounds some coordinates to the next grid step. */
function* differsOnlyByRounding(first, second) {
  if (first.vertexCount !== second.vertexCount) {
    return false;
  }
  for (let vertexIndex = 0; vertexIndex < first.vertexCount; vertexIndex++) {
    for (let i = vertexIndex * 4; i < vertexIndex * 4 + 3; i++) {
      if (Math.abs(first.vertices[i] - second.vertices[i]) > 1) {
        return false;
      }
    }
    if (vertexIndex % VERTICES_PER_STEP === 0) {
      yield;
    }
  }
  return true;
}

/** A hash of the quantized positions that ignores their order. */
function* hashPositions(geometry) {
  const {vertices, vertexCount} = geometry;
  let hash = 0;
  yield* processInChunks(vertexCount, VERTICES_PER_STEP, (start, end) => {
    for (let i = start * 4; i < end * 4; i += 4) {
      const xy = Math.imul((vertices[i] << 16) | vertices[i + 1], 0x9e3779b1);
      const xyz = Math.imul(xy ^ (xy >>> 15) ^ vertices[i + 2], 0x85ebca6b);
      hash = (hash + (xyz ^ (xyz >>> 13))) | 0;
    }
  });
  return hash;
}
