import {layoutSceneLabels} from './labels/layoutSceneLabels';

const SHARED_FILE_PATH = 'snapshots/dryfit-snapshot.png';
const PNG_BASE64_PREFIX = 'iVBORw0KGgo';

/**
 * Captures the layers of a snapshot as `{width, height, imageUris, labels}`, in
 * points, with the camera's image first. Viro's screenshot omits our canvas and
 * the canvas omits the labels, so SnapshotPreview composes them.
 */
export async function captureSnapshot({scene, annotations, services}) {
  const {files, tracking} = services;
  const labels = layoutSceneLabels(scene, annotations);
  const [photo, canvasUri] = await Promise.all([
    scene.getViewMode() === 'ar' ? tracking.capturePhoto() : null,
    scene.captureImage(),
  ]);
  const imageUris = await Promise.all(
    [photo?.uri, canvasUri]
      .filter(Boolean)
      .map((uri, index) =>
        convertToDataUri(files, uri, `snapshots/layer-${index}`),
      ),
  );
  const {width, height} = scene.getViewport();
  return {width, height, imageUris, labels};
}

/** Consumes the file at `uri`, so that only a shared snapshot stays on disk. */
async function convertToDataUri(files, uri, temporaryPath) {
  await files.importFile(uri, temporaryPath);
  try {
    const base64 = await files.readBase64(temporaryPath);
    const format = base64.startsWith(PNG_BASE64_PREFIX) ? 'png' : 'jpeg';
    return `data:image/${format};base64,${base64}`;
  } finally {
    await files.removePath(temporaryPath);
  }
}

/** Renders the mounted `svg` to a PNG file and opens the share sheet with it. */
export async function shareSnapshot(svg, {files, sharing}) {
  const base64 = await new Promise(resolve => svg.toDataURL(resolve));
  await files.writeBase64(SHARED_FILE_PATH, base64);
  await sharing.shareFile(await files.getUri(SHARED_FILE_PATH), 'image/png');
}
