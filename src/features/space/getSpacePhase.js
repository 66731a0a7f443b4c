/**
 * Returns the screen's phase, which selects its controls:
 * `noModels`, `cameraDenied`, `arUnavailable`, `failed`, `placing`, `loading` or
 * `ready`.
 */
export function getSpacePhase({
  model,
  viewMode,
  cameraAccess,
  isArUnavailable,
  placementRequest,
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
  return model.state === 'loading' ? 'loading' : 'ready';
}
