import {processInChunks} from '../model';

// Onshape's mate solver repeats a position only to about this precision.
const TOLERANCE = 2e-6;
const VERTICES_PER_STEP = 5000;

const hashByGeometry = new WeakMap();

/**
 * A generator for runInSlices that lists what changed between two revisions,
 * each `{batchedModel, partTree}`. Parts are matched by id; `renamedIds` maps
 * ids of `previous` to ids of `next`. Returns `[{kind, previousIndex,
 * nextIndex}]`, where `kind` is 'added', 'removed', 'moved' or 'reshaped', and
 * the index on the side that lacks the part is -1.
 */
export function* compareParts(previous, next, renamedIds = {}) {
  const previousTable = previous.batchedModel.partTable;
  const nextTable = next.batchedModel.partTable;
  yield* previous.partTree.prepareIds();
  yield* next.partTree.prepareIds();
  const changes = [];
  const isMatched = new Uint8Array(nextTable.partCount);
  for (
    let previousIndex = 0;
    previousIndex < previousTable.partCount;
    previousIndex++
  ) {
    yield;
    const partId = previous.partTree.getPartId(previousIndex);
    const nextIndex = next.partTree.getPartIndex(renamedIds[partId] ?? partId);
    if (nextIndex < 0) {
      changes.push({kind: 'removed', previousIndex, nextIndex});
      continue;
    }
    isMatched[nextIndex] = 1;
    const previousGeometry = previousTable.getGeometry(previousIndex);
    const nextGeometry = nextTable.getGeometry(nextIndex);
    if (!previousGeometry || !nextGeometry) {
      continue;
    }
    if (!(yield* isSameShape(previousGeometry, nextGeometry))) {
      changes.push({kind: 'reshaped', previousIndex, nextIndex});
    } else if (hasMoved(previousTable, previousIndex, nextTable, nextIndex)) {
      changes.push({kind: 'moved', previousIndex, nextIndex});
    }
  }
  isMatched.forEach((hasMatch, nextIndex) => {
    if (!hasMatch) {
      changes.push({kind: 'added', previousIndex: -1, nextIndex});
    }
  });
  return changes;
}

// A part that moves within a Part Studio keeps its matrix and shifts its box.
function hasMoved(previousTable, previousIndex, nextTable, nextIndex) {
  function hasChanged(column, stride) {
    for (let i = 0; i < stride; i++) {
      const difference =
        previousTable[column][previousIndex * stride + i] -
        nextTable[column][nextIndex * stride + i];
      if (difference > TOLERANCE || difference < -TOLERANCE) {
        return true;
      }
    }
    return false;
  }
  return hasChanged('restMatrices', 12) || hasChanged('restBoxes', 6);
}

function* isSameShape(first, second) {
  const getSize = ({boundsMin, boundsMax}, axis) =>
    boundsMax[axis] - boundsMin[axis];
  if (
    first.sourceTriangleCount !== second.sourceTriangleCount ||
    [0, 1, 2].some(
      axis =>
        Math.abs(getSize(first, axis) - getSize(second, axis)) > TOLERANCE,
    )
  ) {
    return false;
  }
  // Two detail levels of one shape have different vertices.
  if (first === second || first.triangleCount !== second.triangleCount) {
    return true;
  }
  const firstHash = hashByGeometry.get(first) ?? (yield* hashPositions(first));
  const secondHash =
    hashByGeometry.get(second) ?? (yield* hashPositions(second));
  return (
    firstHash === secondHash || (yield* differsOnlyByRounding(first, second))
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
  hashByGeometry.set(geometry, hash);
  return hash;
}
