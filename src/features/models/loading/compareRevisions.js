import {MATRIX_LENGTH} from 'dryfit-functions/shared/manifestFormat';

// Onshape's mate solver repeats a position only to about this precision.
const MATRIX_TOLERANCE = 1e-6;

function areArraysEqual(first, second) {
  return (
    first.length === second.length &&
    first.every((value, index) => value === second[index])
  );
}

function areGeometriesEqual(first, second) {
  if (!first || !second) {
    return first === second;
  }
  return ['boundsMin', 'boundsMax', 'colorRuns', 'vertices'].every(field =>
    areArraysEqual(first[field], second[field]),
  );
}

function getSource({manifest}, partIndex) {
  const {studioIndex, partId} =
    manifest.sources[manifest.geometryIndices[partIndex]];
  return {studioKey: manifest.studios[studioIndex].studioKey, partId};
}

function hasMoved(previous, previousIndex, next, nextIndex) {
  const previousMatrices = previous.manifest.partToModelMatrices;
  const nextMatrices = next.manifest.partToModelMatrices;
  for (let offset = 0; offset < MATRIX_LENGTH; offset++) {
    const difference =
      previousMatrices[previousIndex * MATRIX_LENGTH + offset] -
      nextMatrices[nextIndex * MATRIX_LENGTH + offset];
    if (Math.abs(difference) > MATRIX_TOLERANCE) {
      return true;
    }
  }
  return false;
}

// An edit gives every part of its studio a new key, so a different key alone
// does not mean a different shape.
function isReshaped(previous, previousIndex, next, nextIndex) {
  const previousSource = getSource(previous, previousIndex);
  const nextSource = getSource(next, nextIndex);
  const isSameSource =
    previousSource.studioKey === nextSource.studioKey &&
    previousSource.partId === nextSource.partId;
  return (
    !isSameSource &&
    !areGeometriesEqual(
      previous.batchedModel.getPartGeometry(previousIndex),
      next.batchedModel.getPartGeometry(nextIndex),
    )
  );
}

/**
 * A generator for `runInSlices`. Returns the indices of the parts of `next`
 * that were added, moved or reshaped since `previous`; both are model assets.
 */
export function* findChangedParts(previous, next) {
  const changedIndices = [];
  const isReshapedByGeometry = [];

  function hasChanged(index) {
    const partId = next.partTree.getPartId(index);
    const previousIndex = previous.partTree.getPartIndex(partId);
    if (
      previousIndex === -1 ||
      hasMoved(previous, previousIndex, next, index)
    ) {
      return true;
    }
    const geometryIndex = next.manifest.geometryIndices[index];
    isReshapedByGeometry[geometryIndex] ??= isReshaped(
      previous,
      previousIndex,
      next,
      index,
    );
    return isReshapedByGeometry[geometryIndex];
  }

  for (let index = 0; index < next.partTree.partCount; index++) {
    if (hasChanged(index)) {
      changedIndices.push(index);
    }
    yield;
  }
  return changedIndices;
}

function listPartsMissingFrom(assets, otherAssets) {
  const {partTree} = assets;
  return Array.from({length: partTree.partCount}, (_, index) => ({
    id: partTree.getPartId(index),
    cadPartId: getSource(assets, index).partId,
  })).filter(({id}) => otherAssets.partTree.getPartIndex(id) === -1);
}

/**
 * Maps old to new ids for the renamed parts of a Part Studio. Such a part's id
 * can derive from its name, while a rename keeps its CAD part id.
 */
export function findRenamedParts(previous, next) {
  const addedIdsByCadPartId = new Map(
    listPartsMissingFrom(next, previous).map(part => [part.cadPartId, part.id]),
  );
  return Object.fromEntries(
    listPartsMissingFrom(previous, next)
      .filter(part => addedIdsByCadPartId.has(part.cadPartId))
      .map(part => [part.id, addedIdsByCadPartId.get(part.cadPartId)]),
  );
}
