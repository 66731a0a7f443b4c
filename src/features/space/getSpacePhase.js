/**
 * Returns the screen's phase, which selects its controls:
 * `noModels`, `cameraDenied`, `arUnavailable`, `failed`, `placing`, `loading`,
 * `awaitingHost` or `ready`.
 */
export function getSpacePhase({
  model,
  viewMode,
  cameraAccess,
  isArUnavailable,
  placementRequest,
  canEditLayout,
}) {
  if (!model) {
    return 'noModels';
  }
  if (viewMode === 'ar' && cameraAccess === 'denied') {
    return 'cameraDenied';
  }
  if (viewMode === 'ar' && isArUnavailable) {
    return 'arUnavailable';
  }
  if (model.state === 'failed') {
    return 'failed';
  }
  if (placementRequest) {
    return 'placing';
  }
  if (model.state === 'loading') {
    return 'loading';
  }
  return canEditLayout || model.placement.offset ? 'ready' : 'awaitingHost';
}
