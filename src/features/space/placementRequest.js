import {isWallNormal} from '../../engine/placement';

function getSharedOrientation(models) {
  const wallCount = models.filter(model =>
    isWallNormal(model.placement.surfaceNormal),
  ).length;
  if (wallCount === 0) {
    return 'horizontal';
  }
  return wallCount === models.length ? 'vertical' : 'any';
}

/**
 * Returns the pending PlacementPreview request, with the `surfaceOrientation`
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
    const surfaceOrientation = canChangeSurface
      ? 'any'
      : getSharedOrientation(placedModels);
    return {kind: 'origin', canChangeSurface, surfaceOrientation};
  }
  const model =
    usableModels.find(({id}) => id === relocatedModelId) ??
    usableModels.find(({placement}) => !placement.offset);
  return canEditLayout && model
    ? {kind: 'model', modelId: model.id, surfaceOrientation: 'any'}
    : null;
}
