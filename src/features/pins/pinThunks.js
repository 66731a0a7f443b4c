import {AppError} from 'dryfit-functions/shared/AppError';
import {groupBy} from 'es-toolkit/array';

import {
  anchorFound,
  convertToAnchorFrame,
  pinsReplaced,
  pinsSaved,
  pinWriteConfirmed,
  saveDisplayedLayout,
  selectCurrentSpaceId,
  selectFoundAnchor,
  selectModels,
  selectOrigin,
  spacePinChanged,
} from '../models';
import {listPhotoPaths, parseAnchorData, PHOTO_DIRECTORY} from './anchorData';
import {captureAnchor, captureCornerAnchor} from './captureAnchor';
import {
  selectAnchoredDocuments,
  selectPendingWrites,
  selectPinnedDocumentIds,
  selectPinsByDocumentId,
} from './pinSelectors';

function removeUnusedPhotos() {
  return async (_dispatch, getState, {files}) => {
    const photos = await files.listFiles(PHOTO_DIRECTORY);
    const usedPaths = Object.values(selectPinsByDocumentId(getState())).flatMap(
      pin => listPhotoPaths(parseAnchorData(pin.anchorData)),
    );
    await Promise.all(
      photos
        .filter(({path}) => !usedPaths.includes(path))
        .map(({path}) => files.removePath(path)),
    );
  };
}

/**
 * Swaps the pins of `documentIds` for `pins`, which are on `foundAnchor`. No
 * model moves. If the change cannot be saved, the old pins stay.
 */
function replacePins({documentIds, pins = [], foundAnchor}) {
  return async (dispatch, getState, {crashLog, flushState}) => {
    const oldFoundAnchor = selectFoundAnchor(getState());
    const oldPins = documentIds
      .map(documentId => selectPinsByDocumentId(getState())[documentId])
      .filter(Boolean);
    dispatch(saveDisplayedLayout());
    dispatch(pinsReplaced({documentIds, pins}));
    dispatch(anchorFound(foundAnchor ?? oldFoundAnchor));
    try {
      await flushState();
    } catch (error) {
      dispatch(pinsReplaced({documentIds, pins: oldPins}));
      // The space can have closed during the write.
      dispatch(anchorFound(selectFoundAnchor(getState()) && oldFoundAnchor));
      throw error;
    } finally {
      dispatch(pinsSaved(Object.values(selectPinsByDocumentId(getState()))));
      // A photo that cannot be removed now is removed at the next change.
      await dispatch(removeUnusedPhotos()).catch(crashLog.recordError);
    }

    const remainingPins = Object.values(selectPinsByDocumentId(getState()));
    for (const {spaceId} of oldPins) {
      if (!remainingPins.some(pin => pin.spaceId === spaceId)) {
        dispatch(spacePinChanged({spaceId, anchorId: null}));
      }
    }
  };
}

const mapByModelId = (models, getValue) =>
  Object.fromEntries(
    models.map(({id, placement}) => [id, getValue(placement)]),
  );

/** Pins to the anchor of `capturePhotos(services)`, and resolves to its result. A failure leaves no photo. */
function createPins(capturePhotos) {
  return async (dispatch, getState, services) => {
    const spaceId = selectCurrentSpaceId(getState());
    try {
      const capture = await capturePhotos(services);
      if (
        !selectOrigin(getState()) ||
        selectCurrentSpaceId(getState()) !== spaceId
      ) {
        throw new AppError(
          'pin/camera-moved',
          `Space ${spaceId} closed or lost its origin during the photo`,
        );
      }
      await dispatch(pinToAnchor(capture));
      return capture;
    } catch (error) {
      await dispatch(removeUnusedPhotos()).catch(services.crashLog.recordError);
      throw error;
    }
  };
}

/** Pins every placed model's document to `anchor`, whose world LevelPose is `pose`. */
function pinToAnchor({anchor, pose}) {
  return async (dispatch, getState, services) => {
    const spaceId = selectCurrentSpaceId(getState());
    const origin = selectOrigin(getState());
    const anchorData = JSON.stringify(anchor);
    const models = selectModels(getState()).filter(
      model => model.placement.offset,
    );
    const modelsByDocumentId = groupBy(
      models,
      model => model.elementRef.documentId,
    );
    const documentIds = Object.keys(modelsByDocumentId);
    const pins = documentIds.map(documentId => ({
      id: services.createUuid(),
      ownerId: services.user.id,
      documentId,
      anchorData,
      spaceId,
      createdAt: Date.now(),
      placementsByModelId: mapByModelId(
        modelsByDocumentId[documentId],
        placement => convertToAnchorFrame(placement, origin, pose),
      ),
    }));
    const foundAnchor = {
      anchorData,
      pose,
      substituteModelId: null,
      pivotsByModelId: mapByModelId(models, placement => placement.pivotPoint),
    };
    await dispatch(replacePins({documentIds, pins, foundAnchor}));
    dispatch(spacePinChanged({spaceId, anchorId: anchor.id}));
  };
}

/**
 * Pins the space to the surface in view, one of `planes`. Resolves to the photo's
 * detail rating: `good`, `plain` or `repetitive`.
 */
export function pinSpace(planes) {
  return async dispatch => {
    const {detailRating} = await dispatch(
      createPins(services => captureAnchor(services, planes)),
    );
    return detailRating;
  };
}

/** Pins the space to two physical corners, which must both be in view, among the tracked `planes`. */
export function pinSpaceToCorners(worldPoints, planes = []) {
  return createPins(services =>
    captureCornerAnchor(services, {worldPoints, planes}),
  );
}

/** Unpins the documents of `selectAnchoredDocuments`. Every other pin stays. */
export function unpinSpace() {
  return (dispatch, getState) => {
    const documentIds = selectAnchoredDocuments(getState()).map(
      elementRef => elementRef.documentId,
    );
    return dispatch(replacePins({documentIds}));
  };
}

/** Removes every pin and its photos. Saved layouts stay. */
export function clearPins() {
  return (dispatch, getState) =>
    dispatch(replacePins({documentIds: selectPinnedDocumentIds(getState())}));
}

export function sendPendingWrite(write) {
  return async (dispatch, getState, {pinRepository}) => {
    const {pinId, metadata} = write;
    await (metadata
      ? pinRepository.savePin(pinId, metadata)
      : pinRepository.deletePin(pinId));
    const isLatestWrite = selectPendingWrites(getState())[pinId] === write;
    if (isLatestWrite) {
      dispatch(pinWriteConfirmed(pinId));
    }
  };
}
