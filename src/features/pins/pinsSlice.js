import {createSelector, createSlice} from '@reduxjs/toolkit';
import {placementSchema} from 'dryfit-functions/shared/layoutSchema';
import {z} from 'zod';
import {selectCanEditLayout, selectModels} from '../models';
import {parseAnchorData} from './anchorData';

const metadataSchema = z.object({
  documentId: z.string(),
  spaceId: z.string(),
  createdAt: z.number(),
});
const savedPlacementSchema = placementSchema.omit({scale: true});
const pinSchema = metadataSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  anchorData: z.string().refine(parseAnchorData),
  // By model id: how a model stood at the pin before it was placed elsewhere.
  savedPlacements: z.record(z.string(), savedPlacementSchema).optional(),
});
// A change that Firestore has not confirmed. Null `metadata` is a deletion.
const pendingWriteSchema = z.object({
  pinId: z.string(),
  metadata: metadataSchema.nullable(),
});

function removePin(state, documentId) {
  const pin = state.pinsByDocumentId[documentId];
  if (pin) {
    state.pendingWrites[pin.id] = {pinId: pin.id, metadata: null};
    delete state.pinsByDocumentId[documentId];
  }
}

const pinsSlice = createSlice({
  name: 'pins',
  initialState: {pinsByDocumentId: {}, pendingWrites: {}},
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
    placementSaved(state, {payload: model}) {
      const pin = state.pinsByDocumentId[model.elementRef.documentId];
      pin.savedPlacements ??= {};
      pin.savedPlacements[model.id] ??= savedPlacementSchema.parse(
        model.placement,
      );
    },
    placementRestored(state, {payload: {id, elementRef}}) {
      const pin = state.pinsByDocumentId[elementRef.documentId];
      delete pin.savedPlacements[id];
    },
    pinWriteConfirmed(state, {payload: pinId}) {
      delete state.pendingWrites[pinId];
    },
  },
});

export const pinsReducer = pinsSlice.reducer;
export const {
  pinsReplaced,
  pinWriteConfirmed,
  placementRestored,
  placementSaved,
} = pinsSlice.actions;
export const pinsCollections = [
  {field: 'pinsByDocumentId', schema: pinSchema},
  {field: 'pendingWrites', schema: pendingWriteSchema},
];

export const selectPinsByDocumentId = state => state.pins.pinsByDocumentId;
export const selectPendingWrites = state => state.pins.pendingWrites;

export const selectPinnedDocumentIds = createSelector(
  [selectPinsByDocumentId],
  pins => Object.keys(pins),
);
export const selectPinCount = state => selectPinnedDocumentIds(state).length;

/** The first opened model whose document is pinned. A guest's space has none. */
export function selectPinnedModel(state) {
  const pins = selectPinsByDocumentId(state);
  const models = selectCanEditLayout(state) ? selectModels(state) : [];
  return models.find(model => model.elementRef.documentId in pins) ?? null;
}

export function selectSpacePin(state) {
  const documentId = selectPinnedModel(state)?.elementRef.documentId;
  return selectPinsByDocumentId(state)[documentId] ?? null;
}

/** The anchor that gives the open space its origin, or null. */
export const selectSpaceAnchor = createSelector(
  [state => selectSpacePin(state)?.anchorData],
  anchorData => (anchorData ? parseAnchorData(anchorData) : null),
);

/** Whether every open document shares one anchor. */
export function selectIsSpacePinned(state) {
  const pins = selectModels(state).map(
    model => selectPinsByDocumentId(state)[model.elementRef.documentId],
  );
  return (
    pins.length > 0 &&
    pins.every(pin => pin && pin.anchorData === pins[0].anchorData)
  );
}
