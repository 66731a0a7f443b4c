import {mapKeys} from 'es-toolkit/object';

/** Returns `viewState` with new part ids. `newPartIds` maps old id to new id. */
export function replacePartIds(viewState, newPartIds) {
  const getNewId = partId => newPartIds[partId] ?? partId;
  return {
    ...viewState,
    hiddenPartIds: viewState.hiddenPartIds.map(getNewId),
    cadHiddenPartIds: viewState.cadHiddenPartIds.map(getNewId),
    partTransforms: mapKeys(viewState.partTransforms, (_transform, partId) =>
      getNewId(partId),
    ),
  };
}

/**
 * Returns `viewState` with what CAD has hidden or shown since its own
 * `cadHiddenPartIds`. Every other part keeps the user's choice.
 */
export function applyCadVisibility(viewState, cadHiddenPartIds) {
  const previousIds = new Set(viewState.cadHiddenPartIds);
  const currentIds = new Set(cadHiddenPartIds);
  const hiddenIds = new Set([
    ...viewState.hiddenPartIds.filter(
      id => currentIds.has(id) || !previousIds.has(id),
    ),
    ...cadHiddenPartIds.filter(id => !previousIds.has(id)),
  ]);
  return {...viewState, hiddenPartIds: [...hiddenIds], cadHiddenPartIds};
}
