import {
  selectCurrentSpaceId,
  selectModels,
  selectOrigin,
  spacePinChanged,
} from '../models';
import {parseAnchorData, PHOTO_DIRECTORY} from './anchorData';
import {captureAnchor} from './captureAnchor';
import {
  pinsReplaced,
  pinWriteConfirmed,
  selectPendingWrites,
  selectPinnedDocumentIds,
  selectPinsByDocumentId,
} from './pinsSlice';

function listOpenDocumentIds(state) {
  return [
    ...new Set(selectModels(state).map(model => model.elementRef.documentId)),
  ];
}

function removeUnusedPhotos() {
  return async (_dispatch, getState, {files}) => {
    const photos = await files.listFiles(PHOTO_DIRECTORY);
    const usedPaths = Object.values(selectPinsByDocumentId(getState())).map(
      pin => parseAnchorData(pin.anchorData).photoPath,
    );
    await Promise.all(
      photos
        .filter(({path}) => !usedPaths.includes(path))
        .map(({path}) => files.removePath(path)),
    );
  };
}

/** Swaps the pins of `documentIds` for `pins`. If that cannot be saved, the old pins stay. */
function replacePins(documentIds, pins) {
  return async (dispatch, getState, {crashLog, flushState}) => {
    const oldPins = documentIds
      .map(documentId => selectPinsByDocumentId(getState())[documentId])
      .filter(Boolean);
    dispatch(pinsReplaced({documentIds, pins}));
    try {
      await flushState();
    } catch (error) {
      dispatch(pinsReplaced({documentIds, pins: oldPins}));
      throw error;
    } finally {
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

/**
 * Pins every open document to the surface in view, one of `planes`. Resolves to
 * the photo's detail rating: `good`, `plain` or `repetitive`.
 */
export function pinSpace(planes) {
  return async (dispatch, getState, services) => {
    const state = getState();
    const spaceId = selectCurrentSpaceId(state);
    const documentIds = listOpenDocumentIds(state);
    const {anchor, detailRating} = await captureAnchor(services, {
      planes,
      origin: selectOrigin(state),
    });
    const pins = documentIds.map(documentId => ({
      id: services.createUuid(),
      ownerId: services.user.id,
      documentId,
      anchorData: JSON.stringify(anchor),
      spaceId,
      createdAt: Date.now(),
    }));
    await dispatch(replacePins(documentIds, pins));
    dispatch(spacePinChanged({spaceId, anchorId: anchor.id}));
    return detailRating;
  };
}

export function unpinSpace() {
  return (dispatch, getState) =>
    dispatch(replacePins(listOpenDocumentIds(getState()), []));
}

/** Removes every pin and its photo. Saved layouts stay. */
export function clearPins() {
  return (dispatch, getState) =>
    dispatch(replacePins(selectPinnedDocumentIds(getState()), []));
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
