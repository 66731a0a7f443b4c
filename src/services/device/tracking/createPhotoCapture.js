import {TimeoutError, withTimeout} from 'es-toolkit';
import {Directory, File, Paths} from 'expo-file-system';
import {GLView} from 'expo-gl';
import {drawRectifiedPatch} from '../../../engine/pins';

const SCREENSHOT_TIMEOUT_MS = 5000;
const JPEG_QUALITY = 0.95;
const PHOTO_DIRECTORY_NAME = 'cameraPhotos';
// Where GLView.takeSnapshotAsync writes, on both platforms.
const GL_SNAPSHOT_DIRECTORY_NAME = 'GLView';

async function takeScreenshot(navigator) {
  const saveToCameraRoll = false;
  try {
    return await withTimeout(
      () => navigator.takeScreenshot(`camera-${Date.now()}`, saveToCameraRoll),
      SCREENSHOT_TIMEOUT_MS,
    );
  } catch (error) {
    const message = `takeScreenshot did not settle in ${SCREENSHOT_TIMEOUT_MS} ms`;
    throw error instanceof TimeoutError ? new Error(message) : error;
  }
}

/** Viro's own directory differs by platform, and Android never clears it. */
async function moveToPhotoDirectory(path) {
  const directory = new Directory(Paths.cache, PHOTO_DIRECTORY_NAME);
  directory.create({idempotent: true});
  const outputFile = new File(directory, path.split('/').at(-1));
  await new File(`file://${encodeURI(path)}`).move(outputFile);
  return outputFile.uri;
}

/** Deletes every temporary photo, including those of an earlier process. */
export function deletePhotos() {
  for (const name of [PHOTO_DIRECTORY_NAME, GL_SNAPSHOT_DIRECTORY_NAME]) {
    try {
      new Directory(Paths.cache, name).delete();
    } catch {
      // Usually the directory does not exist. Otherwise the next call retries.
    }
  }
}

/** Takes and rectifies camera photos. Their files last until `deletePhotos`. */
export function createPhotoCapture(session) {
  /** `pose` and `projection` are those at the time of the request. */
  async function capturePhoto() {
    const navigator = session.getNavigator();
    if (!navigator) {
      throw new Error('capturePhoto needs a mounted CameraView');
    }
    const pose = session.reader.getPose();
    const projection = session.reader.getProjection();
    const {success, url, errorCode} = await takeScreenshot(navigator);
    if (!success) {
      throw new Error(`takeScreenshot failed with errorCode ${errorCode}`);
    }
    return {uri: await moveToPhotoDirectory(url), pose, projection};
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
      return {uri: snapshot.uri, pixels};
    } finally {
      await GLView.destroyContextAsync(gl);
    }
  }

  return {capturePhoto, rectifyPhoto};
}
