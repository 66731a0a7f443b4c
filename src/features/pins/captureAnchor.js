import {AppError} from 'dryfit-functions/shared/AppError';
import {
  createPhotoCamera,
  estimateAnchorPose,
  findSurfacePatch,
  getCornerPose,
  hasCameraMoved,
  measureCornerPair,
  measureCornerSurroundings,
  projectToPhoto,
  scoreDetail,
} from '../../engine/pins';
import {PHOTO_DIRECTORY} from './anchorData';

// A multiple of 6: expo-gl on iOS truncates a snapshot to whole points.
const PHOTO_SIZE_PIXELS = 576;
const HINT_LONG_SIDE_PIXELS = 1600;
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

/** Saves the whole of `photo`, and resolves to a hint that marks `worldPoints` in it. */
async function saveHint({files, images}, {anchorId, photo, worldPoints}) {
  const camera = createPhotoCamera(photo);
  const photoPoints = worldPoints.map(point => projectToPhoto(camera, point));
  if (photoPoints.includes(null)) {
    throw new AppError(
      'pin/out-of-view',
      `worldPoints[${photoPoints.indexOf(null)}] is outside the photo`,
    );
  }

  const {left, right, top, bottom} = photo.projection;
  const aspectRatio = (right - left) / (top - bottom);
  const heightPixels = HINT_LONG_SIDE_PIXELS / Math.max(1, aspectRatio);
  const uri = await images.saveJpeg(photo.uri, {
    width: Math.round(heightPixels * aspectRatio),
    height: Math.round(heightPixels),
  });
  const photoPath = `${PHOTO_DIRECTORY}/${anchorId}-hint.jpg`;
  await files.importFile(uri, photoPath);
  return {photoPath, aspectRatio, photoPoints};
}

/** Photographs two marked corners, and resolves to `{anchor, pose}`. */
export async function captureCornerAnchor(services, {worldPoints, planes}) {
  const photo = await captureSteadyPhoto(services.tracking);
  const id = services.createUuid();
  return {
    anchor: {
      id,
      cornerPair: measureCornerPair(worldPoints, photo.pose.position),
      surroundings: measureCornerSurroundings(worldPoints, planes),
      hint: await saveHint(services, {anchorId: id, photo, worldPoints}),
    },
    pose: getCornerPose(worldPoints),
  };
}

/** Photographs the surface in view, saves it head-on, and resolves to `{anchor, pose, detailRating}`. */
export async function captureAnchor(services, planes) {
  const {tracking, files, createUuid} = services;
  const photo = await captureSteadyPhoto(tracking);
  const {uri, pose, projection} = photo;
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
  const worldPoints = [patch.pose.position];
  const hint = await saveHint(services, {anchorId: id, photo, worldPoints});
  return {
    anchor: {id, photoPath, widthMeters: patch.widthMeters, hint},
    pose: estimateAnchorPose([patch.pose]),
    detailRating: scoreDetail(rectifiedPhoto.pixels, PHOTO_SIZE_PIXELS).rating,
  };
}
