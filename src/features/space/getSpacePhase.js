/**
 * Returns what the screen is busy with, which decides its controls:
 * `noModels`, `cameraDenied`, `failed`, `placing`, `loading` or `ready`.
 */
export function getSpacePhase({
  model,
  viewMode,
  cameraAccess,
  placementRequest,
}) {
  if (!model) {
    return 'noModels';
  }
  if (viewMode === 'ar' && cameraAccess === 'denied') {
    return 'cameraDenied';
  }
  if (model.state === 'failed') {
    return 'failed';
  }
  if (placementRequest) {
    return 'placing';
  }
  return model.state === 'loading' ? 'loading' : 'ready';
}
