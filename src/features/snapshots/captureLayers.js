import {consumeAsBase64, createDataUri} from './snapshotFiles';

// The floating controls leave about this much visible beyond the uncovered area.
const CROP_MARGIN_POINTS = 32;

/**
 * The inputs of one picture. Lengths are viewport points.
 *
 * @typedef {object} SnapshotLayers
 * @property {{width, height}} viewport The size of each image.
 * @property {{left, top, width, height}} crop What no sheet or panel covered.
 * @property {string[]} imageUris Data URIs, with the camera's image first.
 */

function getCrop(scene) {
  const viewport = scene.getViewport();
  const area = scene.getUncoveredArea();
  const left = Math.max(0, area.left - CROP_MARGIN_POINTS);
  const top = Math.max(0, area.top - CROP_MARGIN_POINTS);
  return {
    left,
    top,
    width: Math.min(viewport.width, area.right + CROP_MARGIN_POINTS) - left,
    height: Math.min(viewport.height, area.bottom + CROP_MARGIN_POINTS) - top,
  };
}

/**
 * Resolves to the SnapshotLayers of `scene`. Viro's screenshot omits our canvas,
 * so PictureComposer combines the two.
 */
export async function captureLayers(
  scene,
  services,
  {omittedModelIds = []} = {},
) {
  const viewport = scene.getViewport();
  const crop = getCrop(scene);
  const [photo, canvasUri] = await Promise.all([
    scene.getViewMode() === 'ar' ? services.tracking.capturePhoto() : null,
    omittedModelIds.length > 0
      ? scene.captureImageWithout(omittedModelIds)
      : scene.captureImage(),
  ]);
  const images = await Promise.all(
    [photo?.uri, canvasUri]
      .filter(Boolean)
      .map(uri => consumeAsBase64(uri, services)),
  );
  return {viewport, crop, imageUris: images.map(createDataUri)};
}
