import {partition} from 'es-toolkit';
import {
  findRootEntry,
  getSurfaceKind,
  isWallNormal,
  listMountedEntries,
} from '../../../engine/placement';
import {getModelLabel} from '../../models';

// A longer label would push the Checked line out of the panel's header.
const MAX_LABEL_LENGTH = 29;

/**
 * The models that Fit check judges as one: the active model, and all that it is mounted
 * together with. No field changes while a model only moves.
 *
 * @typedef {object} FitGroup
 * @property {{modelId, label, topAxis, wallAxis}[]} members Those that are loaded and at the
 *   active model's scale. Each follows the one that it is mounted on.
 * @property {?string} exclusionText Names one that is not, and says why.
 * @property {{modelIds, isMount}[]} pairs Each member with every other model at its scale.
 *   `isMount` is true if one of the two is mounted on the other.
 * @property {boolean} isHanging Whether the group hangs from a ceiling.
 */

/** Elides the middle of a long label, because its end names the version or configuration. */
function getTruncatedLabel(elementRef) {
  const label = getModelLabel(elementRef);
  const characters = [...label];
  if (characters.length <= MAX_LABEL_LENGTH) {
    return label;
  }
  const sideLength = Math.floor(MAX_LABEL_LENGTH / 2);
  const prefix = characters.slice(0, sideLength).join('');
  const suffix = characters.slice(-sideLength).join('');
  return `${prefix}…${suffix}`;
}

function createMember({id, elementRef, placement: {surfaceNormal, upAxis}}) {
  // On a wall, `upAxis` points into the room.
  const isOnWall = isWallNormal(surfaceNormal);
  return {
    modelId: id,
    label: getTruncatedLabel(elementRef),
    topAxis: isOnWall ? '+z' : upAxis,
    wallAxis: isOnWall ? upAxis : null,
  };
}

function describeExclusion({elementRef, sizeMeters}) {
  const reason = sizeMeters ? 'at another scale' : 'not loaded';
  return `${getTruncatedLabel(elementRef)} is ${reason}, so not checked`;
}

function listPairs(memberModels, otherModels) {
  return memberModels.flatMap((first, index) =>
    [...memberModels.slice(index + 1), ...otherModels].map(second => ({
      modelIds: [first.id, second.id],
      isMount: second.placement.parentModelId === first.id,
    })),
  );
}

/** The FitGroup of `activeModel` among the open `models`. */
export function getFitGroup(models, activeModel) {
  const isComparable = ({placement, sizeMeters}) =>
    Boolean(sizeMeters) && placement.scale === activeModel.placement.scale;
  const root = findRootEntry(models, activeModel);
  const mountedModels = [root, ...listMountedEntries(models, root.id)];
  const [memberModels, [excludedModel]] = partition(
    mountedModels,
    isComparable,
  );
  const otherModels = models.filter(
    model =>
      isComparable(model) && !mountedModels.some(({id}) => id === model.id),
  );
  return {
    members: memberModels.map(createMember),
    exclusionText: excludedModel ? describeExclusion(excludedModel) : null,
    pairs: listPairs(memberModels, otherModels),
    isHanging: getSurfaceKind(root.placement.surfaceNormal) === 'ceiling',
  };
}

/** The label of the member `modelId`, or null if it is the only one and so needs none. */
export function getMemberLabel({members}, modelId) {
  return members.length > 1
    ? members.find(member => member.modelId === modelId).label
    : null;
}

/** The members, each with its `batchedModel`. Null while `scene` lacks one. */
export function resolveMembers(scene, {members}) {
  const resolvedMembers = members.map(member => ({
    ...member,
    batchedModel: scene.getBatchedModel(member.modelId),
  }));
  return resolvedMembers.every(member => member.batchedModel)
    ? resolvedMembers
    : null;
}
