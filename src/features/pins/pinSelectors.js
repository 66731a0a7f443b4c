import {createSelector} from '@reduxjs/toolkit';
import {uniqBy} from 'es-toolkit/array';

import {selectCanEditLayout, selectFoundAnchor, selectModels} from '../models';
import {parseAnchorData} from './anchorData';

export const selectPinsByDocumentId = state => state.pins.pinsByDocumentId;
export const selectPendingWrites = state => state.pins.pendingWrites;

export const selectPinnedDocumentIds = createSelector(
  [selectPinsByDocumentId],
  pins => Object.keys(pins),
);
export const selectPinCount = state => selectPinnedDocumentIds(state).length;

/** The `anchorData` of the first opened model whose document is pinned. A guest's space has none. */
export function selectSpaceAnchorData(state) {
  const pins = selectPinsByDocumentId(state);
  const models = selectCanEditLayout(state) ? selectModels(state) : [];
  return models.map(model => pins[model.elementRef.documentId]).find(Boolean)
    ?.anchorData;
}

/** The anchor that gives the open space its origin, or null. */
export const selectSpaceAnchor = createSelector(
  [selectSpaceAnchorData],
  anchorData => (anchorData ? parseAnchorData(anchorData) : null),
);

/** That anchor's hint. Without one, its head-on photo serves, unmarked. */
export const selectSpaceHint = createSelector(
  [selectSpaceAnchor],
  anchor =>
    anchor &&
    (anchor.hint ?? {
      photoPath: anchor.photoPath,
      aspectRatio: 1,
      photoPoints: [],
    }),
);

/** The corners that position the space, until the user confirms them. Otherwise undefined. */
export const selectUnconfirmedCorners = state =>
  selectFoundAnchor(state)?.unconfirmedCorners;

/** One `elementRef` for each open document that is pinned to that anchor. */
export const selectAnchoredDocuments = createSelector(
  [selectModels, selectPinsByDocumentId, selectSpaceAnchorData],
  (models, pins, anchorData) =>
    uniqBy(
      models.map(model => model.elementRef),
      elementRef => elementRef.documentId,
    ).filter(
      ({documentId}) =>
        anchorData && pins[documentId]?.anchorData === anchorData,
    ),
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
