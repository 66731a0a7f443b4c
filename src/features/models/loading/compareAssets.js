import {compareParts} from '../../../engine/inspection';
import {processEach} from '../../../engine/model';
import {findRenamedParts} from './findRenamedParts';

const PARTS_PER_STEP = 200;

/** `colorRuns` holds pairs of the run's end vertex and its colour. */
function hasSameColors(first, second) {
  // Two detail levels of one part have the same colours on different vertices.
  const hasSameVertices = first.vertexCount === second.vertexCount;
  const isCompared = index => hasSameVertices || index % 2 === 1;
  return (
    first.colorRuns.length === second.colorRuns.length &&
    first.colorRuns.every(
      (value, index) => !isCompared(index) || value === second.colorRuns[index],
    )
  );
}

function* compareGeometries(previous, next, newPartIds) {
  const missingIndices = new Set(next.missingPartIndices);
  const recoloredIndices = [];
  let hasLostParts = false;
  yield* processEach(previous.partTree.partCount, PARTS_PER_STEP, index => {
    const partId = previous.partTree.getPartId(index);
    const nextIndex = next.partTree.getPartIndex(newPartIds[partId] ?? partId);
    if (nextIndex === -1) {
      return;
    }
    const geometry = previous.batchedModel.getPartGeometry(index);
    const nextGeometry = next.batchedModel.getPartGeometry(nextIndex);
    if (geometry && nextGeometry && !hasSameColors(geometry, nextGeometry)) {
      recoloredIndices.push(nextIndex);
    }
    hasLostParts ||= Boolean(geometry) && missingIndices.has(nextIndex);
  });
  return {recoloredIndices, hasLostParts};
}

/**
 * A generator for `runInSlices` that compares the assets of two builds of an
 * element. Returns `newPartIds`, which maps old to new ids of renamed parts, and
 * the `changedIndices` of the added, moved, reshaped or recoloured parts of `next`.
 * `hasLostParts` is true if `next` has failed to download a part that `previous` shows.
 */
export function* compareAssets(previous, next, elementKind) {
  yield* previous.partTree.prepareIds();
  yield* next.partTree.prepareIds();
  const newPartIds =
    elementKind === 'partStudio' ? findRenamedParts(previous, next) : {};
  const changes = yield* compareParts(previous, next, newPartIds);
  const {recoloredIndices, hasLostParts} = yield* compareGeometries(
    previous,
    next,
    newPartIds,
  );
  const changedIndices = changes
    .filter(change => change.kind !== 'removed')
    .map(change => change.nextIndex)
    .concat(recoloredIndices);
  return {newPartIds, changedIndices, hasLostParts};
}
