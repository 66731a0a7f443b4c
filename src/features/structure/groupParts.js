import {processEach} from '../../engine/model';
import {foldText} from '../../search';

/**
 * @typedef {object} PartGroup The occurrences of one part in one version and configuration.
 * @property {string} name
 * @property {string} foldedText What a search matches.
 * @property {number} geometryIndex
 * @property {string[]} partIds
 * @property {number[]} partIndices
 * @property {string} [nameConflict] What differs in the most similar group with
 *   the same name: the 'version', the 'configuration' or the 'part'.
 * @property {object} [properties] Its row in the bill of materials.
 */

const ITEMS_PER_STEP = 500;

/** Returns `[nameConflict, key]` pairs. Groups with an equal key have that conflict. */
function listConflictKeys(partTree, {name, partIndices: [partIndex]}) {
  const {documentId, elementId, configuration} = partTree.getStudio(partIndex);
  const cadPartId = partTree.getCadPartId(partIndex);
  const partKey = [name, documentId, elementId, cadPartId].join('\n');
  return [
    ['version', `${partKey}\n${configuration}`],
    ['configuration', partKey],
    ['part', name],
  ];
}

function* markNameConflicts(partTree, groups) {
  const conflictKeyLists = [];
  const countsByKey = new Map();
  yield* processEach(groups.length, ITEMS_PER_STEP, index => {
    conflictKeyLists.push(listConflictKeys(partTree, groups[index]));
    for (const [, key] of conflictKeyLists[index]) {
      countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
    }
  });
  yield* processEach(groups.length, ITEMS_PER_STEP, index => {
    groups[index].nameConflict = conflictKeyLists[index].find(
      ([, key]) => countsByKey.get(key) > 1,
    )?.[0];
  });
}

/** Returns the PartGroups, the largest first, and equal ones in the order of the tree. */
export function* groupParts(partTree) {
  const nodes = partTree.getNodes();
  const groupsByGeometryIndex = new Map();
  yield* processEach(nodes.length, ITEMS_PER_STEP, index => {
    const {id, kind, name, partStart} = nodes[index];
    if (kind !== 'part') {
      return;
    }
    const geometryIndex = partTree.getGeometryIndex(partStart);
    if (!groupsByGeometryIndex.has(geometryIndex)) {
      groupsByGeometryIndex.set(geometryIndex, {
        name,
        foldedText: foldText(name),
        geometryIndex,
        partIds: [],
        partIndices: [],
      });
    }
    const group = groupsByGeometryIndex.get(geometryIndex);
    group.partIds.push(id);
    group.partIndices.push(partStart);
  });
  const groups = [...groupsByGeometryIndex.values()];
  yield* markNameConflicts(partTree, groups);
  return groups.sort(
    (first, second) =>
      second.partIds.length - first.partIds.length ||
      first.partIndices[0] - second.partIndices[0],
  );
}
