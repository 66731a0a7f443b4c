import {createSelector} from '@reduxjs/toolkit';
import {difference} from 'es-toolkit';

import {selectMembership, selectSessionRecord} from '../state/sessionSlice';

/**
 * A set of Firestore documents for the layout, drafts, poses and annotations of some
 * models. Everyone reads the common channel. A CAD document to which a participant
 * has no verified access has a restricted channel, which the rules withhold from them.
 *
 * @typedef {object} Channel
 * @property {string} sessionId
 * @property {?string} restrictedDocumentId Null for the common channel.
 * @property {string[]} documentIds The CAD documents whose models it carries.
 */

const NO_IDS = [];

/** The ids of the session's documents that this user is verified to read. */
export const selectReadableDocumentIds = state =>
  selectSessionRecord(state)?.readableDocumentIds ?? NO_IDS;

/** This user's Channels, the common one last. Empty until the session record arrives. */
export const selectChannels = createSelector(
  [
    state => selectMembership(state)?.sessionId,
    state => selectSessionRecord(state)?.commonDocumentIds,
    selectReadableDocumentIds,
  ],
  (sessionId, commonIds, readableIds) =>
    commonIds
      ? [
          ...difference(readableIds, commonIds).map(documentId => ({
            sessionId,
            restrictedDocumentId: documentId,
            documentIds: [documentId],
          })),
          {sessionId, restrictedDocumentId: null, documentIds: commonIds},
        ]
      : [],
);
