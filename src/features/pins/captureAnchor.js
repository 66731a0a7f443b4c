import {AppError} from 'dryfit-functions/shared/AppError';
import {
  estimateAnchorPose,
  findSurfacePatch,
  hasCameraMoved,
  scoreDetail,
} from '../../engine/pins';
import {PHOTO_DIRECTORY} from './anchorData';

// A multiple of 6: expo-gl on iOS truncates a snapshot to whole points.
const PHOTO_SIZE_PIXELS = 576;
// The tap on Pin often shakes the phone during the first photo.
const PHOTO_ATTEMPT_COUNT = 3;

async function captureSteadyPhoto(tracking) {
  for (let attempt = 0; attempt < PHOTO_ATTEMPT_COUNT; attempt++) {
    if (tracking.getStatus() !== 'normal' || !tracking.getProjection()) {
      throw new AppError(
        'pin/no-surface',
        `Tracking is not ready: status ${tracking.getStatus()}`,
      );
    }
    const photo = await tracking.capturePhoto();
    if (
      tracking.getStatus() === 'normal' &&
      !hasCameraMoved(photo.pose, tracking.getPose())
    ) {
      return photo;
    }
  }
  throw new AppError(
    'pin/camera-moved',
    `The camera moved during each of ${PHOTO_ATTEMPT_COUNT} photos`,
  );
}

/** Photographs the surface in view, saves it head-on, and resolves to `{anchor, pose, detailRating}`. */
export async function captureAnchor({tracking, files, createUuid}, planes) {
  const {uri, pose, projection} = await captureSteadyPhoto(tracking);
  const patch = findSurfacePatch({pose, projection, planes});
  if (!patch) {
    throw new AppError(
      'pin/no-surface',
      `None of ${planes.length} planes has a usable patch in view`,
    );
  }

  const rectifiedPhoto = await tracking.rectifyPhoto({
    uri,
    patchToPhotoMatrix: patch.patchToPhotoMatrix,
    sizePixels: PHOTO_SIZE_PIXELS,
  });
  const id = createUuid();
  const photoPath = `${PHOTO_DIRECTORY}/${id}.jpg`;
  await files.importFile(rectifiedPhoto.uri, photoPath);
  return {
    anchor: {id, photoPath, widthMeters: patch.widthMeters},
    pose: estimateAnchorPose([patch.pose]),
    detailRating: scoreDetail(rectifiedPhoto.pixels, PHOTO_SIZE_PIXELS).rating,
  };
}
