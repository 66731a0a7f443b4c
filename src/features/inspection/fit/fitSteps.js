import {sumBy, uniq} from 'es-toolkit';
import {
  countCheckedParts,
  measureClearance,
  measureRoomGaps,
} from '../../../engine/inspection';
import {resolveMembers} from './fitGroup';

// Generators for useSceneComputation. Each returns null while a model cannot be measured.

/** A model stays lifted off its surface until it has eased back together. */
function isAssembling(batchedModel, {isAsShown}) {
  return !isAsShown && batchedModel.explode > 0;
}

/** Returns the result of measureRoomGaps for a FitGroup. */
export function* measureRoom(scene, {group, boxes}, options) {
  const members = resolveMembers(scene, group);
  if (
    !members ||
    members.some(member => isAssembling(member.batchedModel, options))
  ) {
    return null;
  }
  return yield* measureRoomGaps(
    members,
    {planes: scene.getPlanes(), boxes},
    {...options, isHanging: group.isHanging},
  );
}

function sumPartCounts(batchedModels, options) {
  const counts = batchedModels.map(model => countCheckedParts(model, options));
  const sumField = name => sumBy(counts, count => count[name]);
  return {
    checkedCount: sumField('checkedCount'),
    missingCount: sumField('missingCount'),
    hiddenCount: sumField('hiddenCount'),
  };
}

/**
 * Measures each pair of a FitGroup that is in view. Returns:
 * - `clearances`: a Clearance for each, with the pair's fields
 * - `partCounts`: the members' total of countCheckedParts
 * - `missingPartCount`: of the members and the other measured models
 */
export function* measureClearances(scene, {group, onProgress}, options) {
  const getModels = ids => ids.map(id => scene.getBatchedModel(id));
  const pairs = group.pairs.filter(({modelIds}) =>
    modelIds.every(id => scene.getModelIds().includes(id)),
  );
  const memberIds = group.members.map(member => member.modelId);
  const allModels = getModels(
    uniq([...memberIds, ...pairs.flatMap(pair => pair.modelIds)]),
  );
  if (allModels.some(model => !model || isAssembling(model, options))) {
    return null;
  }
  const counts = {
    partCounts: sumPartCounts(getModels(memberIds), options),
    missingPartCount: sumPartCounts(allModels, options).missingCount,
  };
  const modelPairs = pairs.map(pair => getModels(pair.modelIds));
  const clearances = [];
  for (const [index, pair] of pairs.entries()) {
    const clearance = yield* measureClearance(...modelPairs[index], {
      ...options,
      onProgress: getResult =>
        onProgress(() => ({
          ...counts,
          clearances: [
            ...clearances,
            {...getResult(), ...pair, isPartial: true},
          ],
        })),
    });
    if (clearance) {
      clearances.push({...clearance, ...pair});
    }
  }
  return {...counts, clearances};
}
