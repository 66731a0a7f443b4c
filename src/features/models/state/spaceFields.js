import {union} from 'es-toolkit/array';
import {mapValues, omitBy, pickBy} from 'es-toolkit/object';
import {isEqual} from 'es-toolkit/predicate';

import {mergeMounts} from './mergeMounts';
import {createEntry, findEntry} from './savedSpaces';

// A field key names the unit in which edits of a space are merged: `name`,
// `anchorId`, a field of one model, or the transform of one part.

// These fields have a meaning only together with another, so they share its key.
const PRIMARY_FIELD_NAMES = {
  elevationMeters: 'offset',
  mountPoint: 'offset',
  parentModelId: 'offset',
  pivotPoint: 'offset',
  surfaceNormal: 'offset',
  upAxis: 'offset',
  cadHiddenPartIds: 'hiddenPartIds',
  fixedPartIds: ['mateValues'],
};

function getFieldKey(modelId, fieldName) {
  return `${PRIMARY_FIELD_NAMES[fieldName] ?? fieldName}/${modelId}`;
}

function getPartKey(modelId, partId) {
  return `${getFieldKey(modelId, 'partTransforms')}/${partId}`;
}

const getLayoutFields = entry => ({...entry.placement, ...entry.viewState});

/** The keys of every placement and view state field of `entries`. */
export function listLayoutKeys(entries) {
  return entries.flatMap(entry =>
    Object.keys(getLayoutFields(entry)).map(name =>
      getFieldKey(entry.id, name),
    ),
  );
}

export function listPlacementKeys(entries) {
  return entries.flatMap(({id, placement}) =>
    Object.keys(placement).map(name => getFieldKey(id, name)),
  );
}

export function listElementRefKeys(entries) {
  return entries.map(entry => getFieldKey(entry.id, 'elementRef'));
}

/** The names of the properties at which two objects differ by value. */
export function listChangedNames(previous, next) {
  return union(Object.keys(previous), Object.keys(next)).filter(
    name => !isEqual(previous[name], next[name]),
  );
}

/** The layout keys at which `space` differs from `previousSpace`, or from the defaults without one. */
export function listChangedKeys(previousSpace, space) {
  return space.models.flatMap(entry => {
    const previousFields = getLayoutFields(
      findEntry(previousSpace, entry.id) ?? createEntry(entry.elementRef),
    );
    const fields = getLayoutFields(entry);
    return listChangedNames(previousFields, fields).flatMap(name =>
      name === 'partTransforms'
        ? listChangedNames(previousFields[name], fields[name]).map(partId =>
            getPartKey(entry.id, partId),
          )
        : getFieldKey(entry.id, name),
    );
  });
}

export function hasUnsentEdits(space) {
  return Object.keys(space.unsentEdits).length > 0;
}

export function hasUnsentNames({models, unsentEdits}) {
  return listElementRefKeys(models).some(fieldKey => fieldKey in unsentEdits);
}

/** Returns `localSpace` with the value of `remoteSpace` in each field that has no unsent edit. */
export function mergeSpaces(localSpace, remoteSpace) {
  const isUnsent = fieldKey => fieldKey in localSpace.unsentEdits;
  const getSource = fieldKey => (isUnsent(fieldKey) ? localSpace : remoteSpace);
  const getSourceEntry = (modelId, fieldName) =>
    findEntry(getSource(getFieldKey(modelId, fieldName)), modelId);

  const getPlacementsSource = entries =>
    listPlacementKeys(entries).some(isUnsent) ? localSpace : remoteSpace;
  const arrangement = getPlacementsSource(localSpace.models);
  const isSameFrame = localSpace.arrangementId === remoteSpace.arrangementId;
  // Offsets from two arrangements are in different frames, so they do not mix.
  const getPlacementSource = entry =>
    isSameFrame ? getPlacementsSource([entry]) : arrangement;

  function mergePartTransforms({id, viewState}) {
    const isPartUnsent = (_transform, partId) =>
      isUnsent(getPartKey(id, partId));
    const {partTransforms} = getSourceEntry(id, 'partTransforms').viewState;
    return {
      ...omitBy(partTransforms, isPartUnsent),
      ...pickBy(viewState.partTransforms, isPartUnsent),
    };
  }

  function mergeEntry(entry) {
    const mergeFields = group =>
      mapValues(
        entry[group],
        (_value, name) => getSourceEntry(entry.id, name)[group][name],
      );
    // A mounted model's fields all depend on one placement of its parent.
    const isMounted = [entry, findEntry(remoteSpace, entry.id)].some(
      ({placement}) => placement.parentModelId,
    );
    const placement =
      isSameFrame && !isMounted
        ? mergeFields('placement')
        : findEntry(getPlacementSource(entry), entry.id).placement;
    return {
      id: entry.id,
      elementRef: getSourceEntry(entry.id, 'elementRef').elementRef,
      // A phone that has not loaded the model has no scale for it.
      placement: {
        ...placement,
        scale: placement.scale ?? entry.placement.scale,
      },
      viewState: {
        ...mergeFields('viewState'),
        partTransforms: mergePartTransforms(entry),
      },
    };
  }

  return {
    ...localSpace,
    name: getSource('name').name,
    anchorId: getSource('anchorId').anchorId,
    arrangementId: arrangement.arrangementId,
    writeCount: remoteSpace.writeCount,
    isAwaitingNames: localSpace.isAwaitingNames && hasUnsentNames(localSpace),
    updatedAt: remoteSpace.updatedAt,
    models: mergeMounts(localSpace.models.map(mergeEntry), {
      getSource: getPlacementSource,
      localSpace,
    }),
  };
}
