import {uniq} from 'es-toolkit';

import {getSurfaceKind, listSupportedEntries} from '../../engine/placement';

function getSharedSurfaceKind(models) {
  const kinds = uniq(
    listSupportedEntries(models).map(({placement}) =>
      getSurfaceKind(placement.surfaceNormal),
    ),
  );
  return kinds.length === 1 ? kinds[0] : 'any';
}

/**
 * Returns the pending PlacementPreview request, with the `surfaceKind`
 * that it needs, or null if everything is placed.
 */
export function getPlacementRequest({
  models,
  origin,
  canEditLayout,
  relocatedModelId,
}) {
  const usableModels = models.filter(model => model.state !== 'failed');
  const placedModels = usableModels.filter(model => model.placement.offset);
  if (!origin && placedModels.length > 0) {
    const canChangeSurface = canEditLayout && models.length === 1;
    const surfaceKind = canChangeSurface
      ? 'any'
      : getSharedSurfaceKind(placedModels);
    return {kind: 'origin', canChangeSurface, surfaceKind};
  }
  const model =
    usableModels.find(({id}) => id === relocatedModelId) ??
    usableModels.find(({placement}) => !placement.offset);
  return canEditLayout && model
    ? {kind: 'model', modelId: model.id, surfaceKind: 'any'}
    : null;
}
