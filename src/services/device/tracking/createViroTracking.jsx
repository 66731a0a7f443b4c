import {isARSupportedOnDevice} from '@reactvision/react-viro';
import {delay} from 'es-toolkit';
import {createCameraLock} from './createCameraLock';
import {createCenterHitRegistry} from './createCenterHitRegistry';
import {createImageTargetRegistry} from './createImageTargetRegistry';
import {createPhotoCapture, deletePhotos} from './createPhotoCapture';
import {createViroSession} from './createViroSession';
import {ViroCameraView} from './ViroCameraView';

const SUPPORT_ATTEMPT_COUNT = 15;
const SUPPORT_RETRY_DELAY_MS = 200;

// Android rejects with ARCore's availability, which is TRANSIENT while it checks.
async function checkSupport() {
  for (let attempt = 0; attempt < SUPPORT_ATTEMPT_COUNT; attempt++) {
    try {
      return (await isARSupportedOnDevice()).isARSupported;
    } catch (error) {
      if (error.message !== 'TRANSIENT') {
        return false;
      }
    }
    await delay(SUPPORT_RETRY_DELAY_MS);
  }
  return false;
}

/** The phone's `tracking` service: ARKit or ARCore, through Viro. */
export function createViroTracking() {
  const session = createViroSession();
  const imageTargets = createImageTargetRegistry();
  const centerHits = createCenterHitRegistry(session.reader);
  const cameraLock = createCameraLock();
  const {capturePhoto, rectifyPhoto} = createPhotoCapture(session);
  // A process that was killed in AR never unmounted its camera view.
  deletePhotos();

  return {
    ...session.reader,
    checkSupport,
    CameraView: () => (
      <ViroCameraView
        session={session}
        imageTargets={imageTargets}
        centerHits={centerHits}
        cameraLock={cameraLock}
        onUnmount={deletePhotos}
      />
    ),
    capturePhoto,
    rectifyPhoto,
    watchCenterHits: centerHits.watchCenterHits,
    watchImageTarget: imageTargets.watchImageTarget,
  };
}
