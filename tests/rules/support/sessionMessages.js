import {serverTimestamp} from 'firebase/firestore';

import {
  LAYOUT_SCHEMA_VERSION,
  sharedLayoutSchema,
} from '../../../functions/shared/layoutSchema.js';
import {createLayoutEntry} from './createLayoutEntry.js';
import {SIGNED_OUT} from './rulesEnvironment.js';

export const USER_IDS = [
  SIGNED_OUT,
  'stranger',
  'formerGuest',
  'guest',
  'host',
];
export const PARTICIPANT_IDS = ['guest', 'host'];
export const SESSION_PATH = 'sessions/session-1';

export const LAYOUT = {
  ...sharedLayoutSchema.parse({
    schemaVersion: LAYOUT_SCHEMA_VERSION,
    models: Array(4).fill(createLayoutEntry()),
  }),
  hostEpoch: 0,
  relocationCount: 1,
  restrictedDocumentIds: [],
};

export const MODEL_ID = LAYOUT.models[0].id;
export const DOCUMENT_ID = LAYOUT.models[0].elementRef.documentId;

export function createSessionRecord(overrides) {
  return {
    code: 'K7M2QX',
    hostId: 'host',
    participantIds: PARTICIPANT_IDS,
    documentIds: [DOCUMENT_ID],
    state: 'open',
    expiresAt: new Date(Date.now() + 3_600_000),
    ...overrides,
  };
}

export function createPoseMessage(userId, overrides) {
  return {
    sessionId: 'session-1',
    userId,
    modelId: MODEL_ID,
    partId: 'M8NY/j+2.Mgl9',
    pointer: {x: 0.01, y: 0, z: 0.02},
    viewpoint: {position: [0, 0.4, 0.6], quaternion: [0, 0, 0, 1]},
    followedUserId: null,
    invitationId: null,
    sentAt: 1_800_000_000_000,
    savedAt: serverTimestamp(),
    ...overrides,
  };
}
