import {File} from 'expo-file-system';
import {GLView} from 'expo-gl';
import {drawRectifiedPatch} from '../../../engine/pins';

const SCREENSHOT_TIMEOUT_MS = 5000;
const JPEG_QUALITY = 0.95;

function takeScreenshot(navigator) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(
            `takeScreenshot did not settle in ${SCREENSHOT_TIMEOUT_MS} ms`,
          ),
        ),
      SCREENSHOT_TIMEOUT_MS,
    );
    const saveToCameraRoll = false;
    navigator
      .takeScreenshot(`camera-${Date.now()}`, saveToCameraRoll)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Takes and rectifies camera photos. Their files last until `deletePhotos`. */
export function createPhotoCapture(session) {
  const temporaryUris = [];

  /** `pose` and `projection` are those at the time of the request. */
  async function capturePhoto() {
    const navigator = session.getNavigator();
    if (!navigator) throw new Error('capturePhoto needs a mounted CameraView');
    const pose = session.reader.getPose();
    const projection = session.reader.getProjection();
    const {success, url, errorCode} = await takeScreenshot(navigator);
    if (!success)
      throw new Error(`takeScreenshot failed with errorCode ${errorCode}`);
    const uri = `file://${encodeURI(url)}`;
    temporaryUris.push(uri);
    return {uri, pose, projection};
  }

  async function rectifyPhoto({uri, patchToPhotoMatrix, sizePixels}) {
    const gl = await GLView.createContextAsync();
    try {
      const {framebuffer, pixels} = drawRectifiedPatch(gl, {
        imageSource: {localUri: uri},
        patchToPhotoMatrix,
        sizePixels,
      });
      // Without `framebuffer`, iOS reads framebuffer 1 instead of the bound one.
      const snapshot = await GLView.takeSnapshotAsync(gl, {
        framebuffer,
        format: 'jpeg',
        compress: JPEG_QUALITY,
      });
      temporaryUris.push(snapshot.uri);
      return {uri: snapshot.uri, pixels};
    } finally {
      await GLView.destroyContextAsync(gl);
    }
  }

  function deletePhotos() {
    for (const uri of temporaryUris.splice(0)) {
      const file = new File(uri);
      if (file.exists) file.delete();
    }
  }

  return {capturePhoto, rectifyPhoto, deletePhotos};
}
