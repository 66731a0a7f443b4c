import {Matrix4} from 'three';

// Onshape's mate solver repeats a position only to about this precision.
const TOLERANCE = 1e-6;

const previousMatrix = new Matrix4();
const nextMatrix = new Matrix4();
const cornerMatrix = new Matrix4();
const hashByGeometry = new WeakMap();

/**
 * A generator for runInSlices that lists what changed between two revisions,
 * each `{batchedModel, partTree}`. Parts are matched by id; `renamedIds` maps
 * ids of `previous` to ids of `next`. Returns `[{kind, previousIndex,
 * nextIndex}]`, where `kind` is 'added', 'removed', 'moved' or 'reshaped', and
 * the index on the side that lacks the part is -1.
 */
export function* compareParts(previous, next, renamedIds = {}) {
  const changes = [];
  const isMatched = new Uint8Array(next.batchedModel.partCount);
  for (
    let previousIndex = 0;
    previousIndex < previous.batchedModel.partCount;
    previousIndex++
  ) {
    const partId = previous.partTree.getPartId(previousIndex);
    const nextIndex = next.partTree.getPartIndex(renamedIds[partId] ?? partId);
    let kind = 'removed';
    if (nextIndex >= 0) {
      isMatched[nextIndex] = 1;
      kind = classifyChange(
        previous.batchedModel,
        previousIndex,
        next.batchedModel,
        nextIndex,
      );
    }
    if (kind) {
      changes.push({kind, previousIndex, nextIndex});
    }
    yield;
  }
  isMatched.forEach((hasMatch, nextIndex) => {
    if (!hasMatch) {
      changes.push({kind: 'added', previousIndex: -1, nextIndex});
    }
  });
  return changes;
}

function classifyChange(previousModel, previousIndex, nextModel, nextIndex) {
  const previousGeometry = previousModel.getPartGeometry(previousIndex);
  const nextGeometry = nextModel.getPartGeometry(nextIndex);
  if (!previousGeometry || !nextGeometry) {
    return null;
  }
  if (!isSameShape(previousGeometry, nextGeometry)) {
    return 'reshaped';
  }
  const {elements} = getCornerPose(nextModel, nextIndex, nextMatrix);
  const hasMoved = getCornerPose(
    previousModel,
    previousIndex,
    previousMatrix,
  ).elements.some((value, i) => Math.abs(value - elements[i]) > TOLERANCE);
  return hasMoved ? 'moved' : null;
}

// A part that moves within a Part Studio keeps its matrix and shifts its box.
function getCornerPose(model, partIndex, target) {
  const [x, y, z] = model.getPartGeometry(partIndex).boundsMin;
  return model
    .getPartRestMatrix(partIndex, target)
    .multiply(cornerMatrix.makeTranslation(x, y, z));
}

function isSameShape(first, second) {
  const getSize = ({boundsMin, boundsMax}, axis) =>
    boundsMax[axis] - boundsMin[axis];
  // Two detail levels of one shape have different vertices.
  const isComparable = first.triangleCount === second.triangleCount;
  return (
    first === second ||
    (first.sourceTriangleCount === second.sourceTriangleCount &&
      [0, 1, 2].every(
        axis =>
          Math.abs(getSize(first, axis) - getSize(second, axis)) <= TOLERANCE,
      ) &&
      (!isComparable || hashPositions(first) === hashPositions(second)))
  );
}

/** A hash of the quantized positions that ignores their order. */
function hashPositions(geometry) {
  if (!hashByGeometry.has(geometry)) {
    const {vertices} = geometry;
    let hash = 0;
    for (let i = 0; i < vertices.length; i += 4) {
      const xy = Math.imul((vertices[i] << 16) | vertices[i + 1], 0x9e3779b1);
      const xyz = Math.imul(xy ^ (xy >>> 15) ^ vertices[i + 2], 0x85ebca6b);
      hash = (hash + (xyz ^ (xyz >>> 13))) | 0;
    }
    hashByGeometry.set(geometry, hash);
  }
  return hashByGeometry.get(geometry);
}
