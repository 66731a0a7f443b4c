import {minBy} from 'es-toolkit/array';
import {measurePassages} from './measurePassages';

/**
 * A Passage of models that are mounted together, with these further fields.
 *
 * @typedef {object} GroupPassage
 * @property {{modelId, partIndices}[]} reducedParts The non-empty `reducedIndices`.
 * @property {object} [separatePassage] If several models do not pass together: the
 *   GroupPassage of the one with the least margin by itself, and its `modelId`.
 */

function* measureTogether(members, openings, options) {
  const passages = yield* measurePassages(
    members.map(member => member.batchedModel),
    openings,
    {...options, up: members[0].up},
  );
  return passages.map(passage => ({
    ...passage,
    reducedParts: passage.reducedIndices
      .map((partIndices, index) => ({
        modelId: members[index].modelId,
        partIndices,
      }))
      .filter(({partIndices}) => partIndices.length > 0),
  }));
}

/**
 * A generator for runInSlices that returns the GroupPassage of `members`, each
 * `{modelId, batchedModel, up}`, through each of `openings`; see measurePassages.
 */
export function* measureGroupPassages(members, openings, options) {
  const passages = yield* measureTogether(members, openings, options);
  const blockedOpenings = passages
    .filter(passage => passage.marginMeters < 0)
    .map(passage => passage.opening);
  if (members.length === 1 || blockedOpenings.length === 0) {
    return passages;
  }
  const separatePassages = [];
  for (const member of members) {
    const results = yield* measureTogether([member], blockedOpenings, options);
    separatePassages.push(
      ...results.map(passage => ({...passage, modelId: member.modelId})),
    );
  }
  return passages.map(passage => ({
    ...passage,
    separatePassage: minBy(
      separatePassages.filter(({opening}) => opening === passage.opening),
      ({marginMeters}) => marginMeters,
    ),
  }));
}
