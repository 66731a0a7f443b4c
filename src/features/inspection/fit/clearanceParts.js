import {groupBy, uniq} from 'es-toolkit';

/**
 * One `{modelId, partIndices}` for each model of `clearances`, with its distinct parts in
 * their field `fieldName`, such as 'collidingIndices'.
 */
export function listClearanceParts(clearances, fieldName) {
  const sides = clearances.flatMap(clearance =>
    clearance.modelIds.map((modelId, side) => ({
      modelId,
      partIndices: clearance[fieldName][side],
    })),
  );
  return Object.entries(groupBy(sides, side => side.modelId)).map(
    ([modelId, modelSides]) => ({
      modelId,
      partIndices: uniq(modelSides.flatMap(side => side.partIndices)),
    }),
  );
}
