// These functions change the Immer draft of the models slice after a load.

/** Moves per-part state to new ids. `newPartIds` maps old id to new id. */
export function replacePartIds(state, model, newPartIds) {
  for (const [oldId, newId] of Object.entries(newPartIds)) {
    for (const partIds of [model.hiddenPartIds, model.cadHiddenPartIds]) {
      const index = partIds.indexOf(oldId);
      if (index !== -1) {
        partIds[index] = newId;
      }
    }
    if (model.partTransforms[oldId]) {
      model.partTransforms[newId] = model.partTransforms[oldId];
      delete model.partTransforms[oldId];
    }
    const {selection} = state;
    if (selection?.modelId === model.id && selection.partId === oldId) {
      selection.partId = newId;
    }
  }
}

/**
 * Applies what was hidden or shown in CAD since the last load, and keeps the
 * user's choice for every other part.
 */
export function applyCadVisibility(model, cadHiddenPartIds) {
  const previousIds = new Set(model.cadHiddenPartIds);
  const currentIds = new Set(cadHiddenPartIds);
  const newlyHiddenIds = cadHiddenPartIds.filter(id => !previousIds.has(id));
  if (newlyHiddenIds.length === 0 && previousIds.size === currentIds.size) {
    return;
  }
  const stillHiddenIds = model.hiddenPartIds.filter(
    id => currentIds.has(id) || !previousIds.has(id),
  );
  model.hiddenPartIds = [...new Set([...stillHiddenIds, ...newlyHiddenIds])];
  model.cadHiddenPartIds = cadHiddenPartIds;
}
