import {createAction, createSlice, isAnyOf} from '@reduxjs/toolkit';

import {
  cadDataPurged,
  modelRemoved,
  originChanged,
  placedAtPin,
  sharedLayoutEntered,
  spaceOpened,
} from './layoutsSlice';
import {modelLoaded, spaceClosed} from './loadStatusSlice';
import {getFoundPin} from './pinnedLayout';
import {renameMountPart} from './renameMountPart';

/**
 * @typedef {object} Pin
 * @property {string} id
 * @property {string} ownerId
 * @property {string} documentId
 * @property {string} anchorData Equal for documents that were pinned together.
 * @property {string} spaceId The space in which the pin was made.
 * @property {number} createdAt Epoch milliseconds.
 * @property {Object<string, Placement>} placementsByModelId The document's pinned
 *   models, in the anchor frame. The first marks the pinned spot.
 */

/**
 * The anchor that the camera has found, or just photographed, for the open space.
 *
 * @typedef {object} FoundAnchor
 * @property {string} anchorData
 * @property {LevelPose} pose The anchor frame in the world frame.
 * @property {number[][]} [unconfirmedCorners] The two marked world points that give
 *   `pose`, until the user confirms the result.
 * @property {Object<string, Pin>} [draftPinsById] The pins as edited meanwhile. Wrong
 *   corners give wrong placements, so only the confirmation stores them.
 * @property {?string} substituteModelId Another element of a pinned document,
 *   which takes the pinned spot while no pinned model is open.
 * @property {boolean} [isSubstituteReduced] Whether that element is shown at 1:10,
 *   because it exceeds 5 m and the user has not confirmed the pinned 1:1.
 * @property {Object<string, {x, y, z}>} pivotsByModelId The pivots that rest the
 *   loaded geometry on the surface. They replace those of the pin.
 */

const initialState = {
  pinsByDocumentId: {},
  // By pin id: changes that Firestore has not confirmed. Null `metadata` deletes.
  pendingWrites: {},
  // Never stored.
  foundAnchor: null,
};

function removePin(state, documentId) {
  const pin = state.pinsByDocumentId[documentId];
  if (pin) {
    state.pendingWrites[pin.id] = {pinId: pin.id, metadata: null};
    delete state.pinsByDocumentId[documentId];
  }
}

function updatePin(state, {modelId, documentId, placement}) {
  const {foundAnchor, pinsByDocumentId} = state;
  const pin = getFoundPin(state, {elementRef: {documentId}});
  const updatedPin = {
    ...pin,
    placementsByModelId: {...pin.placementsByModelId, [modelId]: placement},
  };
  if (foundAnchor.unconfirmedCorners) {
    foundAnchor.draftPinsById ??= {};
    foundAnchor.draftPinsById[pin.id] = updatedPin;
  } else {
    pinsByDocumentId[documentId] = updatedPin;
  }
}

function storeDraftPins(state) {
  const {draftPinsById, ...foundAnchor} = state.foundAnchor;
  state.foundAnchor = foundAnchor;
  for (const pin of Object.values(state.pinsByDocumentId)) {
    state.pinsByDocumentId[pin.documentId] = draftPinsById[pin.id] ?? pin;
  }
}

const isOriginReset = isAnyOf(
  cadDataPurged,
  sharedLayoutEntered,
  spaceClosed,
  spaceOpened,
  action => originChanged.match(action) && action.payload?.source !== 'pin',
);

const pinsSlice = createSlice({
  name: 'pins',
  initialState,
  reducers: {
    pinsReplaced(state, {payload: {documentIds, pins}}) {
      documentIds.forEach(documentId => removePin(state, documentId));
      for (const pin of pins) {
        const {id, documentId, spaceId, createdAt} = pin;
        state.pinsByDocumentId[documentId] = pin;
        state.pendingWrites[id] = {
          pinId: id,
          metadata: {documentId, spaceId, createdAt},
        };
      }
    },

    pinWriteConfirmed(state, {payload: pinId}) {
      delete state.pendingWrites[pinId];
    },

    anchorFound(state, {payload: foundAnchor}) {
      state.foundAnchor = foundAnchor;
      if (foundAnchor?.draftPinsById && !foundAnchor.unconfirmedCorners) {
        storeDraftPins(state);
      }
    },

    pinnedPivotChosen({foundAnchor}, {payload: {modelId, pivotPoint}}) {
      foundAnchor.pivotsByModelId[modelId] = pivotPoint;
    },

    substituteReduced({foundAnchor}) {
      foundAnchor.isSubstituteReduced = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(placedAtPin, (state, {payload}) => {
        for (const update of payload.pinUpdates) {
          const {modelId, placement} = update;
          updatePin(state, update);
          if (modelId === payload.modelId) {
            state.foundAnchor.pivotsByModelId[modelId] = placement.pivotPoint;
          }
        }
      })
      .addCase(modelLoaded, ({pinsByDocumentId, foundAnchor}, {payload}) => {
        Object.values({...pinsByDocumentId, ...foundAnchor?.draftPinsById})
          .flatMap(pin => Object.values(pin.placementsByModelId))
          .forEach(placement => renameMountPart(placement, payload));
      })
      // A removal moves none of the remaining models.
      .addCase(modelRemoved, ({foundAnchor}) => {
        if (foundAnchor) {
          foundAnchor.substituteModelId = null;
        }
      })
      .addMatcher(isOriginReset, state => {
        state.foundAnchor = null;
      }),
});

/** Follows each change of the pins, once it cannot be rolled back. Its payload lists every Pin. */
export const pinsSaved = createAction('pins/pinsSaved');

export const pinsReducer = pinsSlice.reducer;

export const {
  anchorFound,
  pinnedPivotChosen,
  pinsReplaced,
  pinWriteConfirmed,
  substituteReduced,
} = pinsSlice.actions;
