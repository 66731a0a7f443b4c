import {compareShapes} from './compareShapes';

/**
 * @typedef {object} PartChange
 * @property {?string} kind 'added', 'removed', 'moved' or 'reshaped'. With an
 *   `uncertainty` it is a guess, and null if no change shows.
 * @property {number} previousIndex -1 for an added part.
 * @property {number} nextIndex -1 for a removed part.
 * @property {string} [uncertainty] 'missing' if a side has no geometry, or 'unsigned'
 *   if the answer needs a shape signature that a side lacks.
 * @property {object} [amount] See measureMotion and measureReshaping.
 */

/**
 * A generator for runInSlices that lists the PartChanges between two models, each
 * `{batchedModel, partTree}`. Parts are matched by id.
 * - `renamedIds` maps ids of `previous` to ids of `next`.
 * - `fullGeometries` maps a drawn PartGeometry to a replacement with a signature.
 */
export function* compareModels(
  previous,
  next,
  {renamedIds = {}, fullGeometries} = {},
) {
  yield* previous.partTree.prepareIds();
  yield* next.partTree.prepareIds();
  const changes = [];
  const isMatched = new Uint8Array(next.batchedModel.partCount);
  const motionCache = new Map();

  function getPart({batchedModel}, partIndex) {
    const geometry = batchedModel.getPartGeometry(partIndex);
    return {
      batchedModel,
      partIndex,
      geometry: fullGeometries?.get(geometry) ?? geometry,
    };
  }

  for (
    let previousIndex = 0;
    previousIndex < previous.batchedModel.partCount;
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
    const change = yield* compareShapes(
      getPart(previous, previousIndex),
      getPart(next, nextIndex),
      motionCache,
    );
    if (change) {
      changes.push({...change, previousIndex, nextIndex});
    }
  }
  isMatched.forEach((hasMatch, nextIndex) => {
    if (!hasMatch) {
      changes.push({kind: 'added', previousIndex: -1, nextIndex});
    }
  });
  return changes;
}

/** As compareModels, with only the parts that have changed or appear to. */
export function* compareParts(previous, next, renamedIds) {
  const changes = yield* compareModels(previous, next, {renamedIds});
  return changes.filter(change => change.kind);
}
