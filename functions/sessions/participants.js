import {Timestamp} from 'firebase-admin/firestore';
import {auth} from '../admin.js';
import {AppError} from '../shared/AppError.js';
import {PARTICIPANT_COLORS} from '../shared/participantColors.js';

const MAX_DISPLAY_NAME_LENGTH = 100;

/**
 * A document of `sessions/{sessionId}/participants`, by user id.
 *
 * @typedef {object} Participant
 * @property {string} sessionId
 * @property {string} userId
 * @property {string} displayName As it was when the user joined.
 * @property {'host' | 'guest'} role
 * @property {string} color `#RRGGBB`, unique within the session.
 * @property {Timestamp} joinedAt
 * @property {Timestamp} lastSeen The only field that the participant's phone writes.
 */

/** Returns the `displayName` of `userId` for a Participant. */
export async function fetchDisplayName(userId) {
  const {displayName} = await auth.getUser(userId);
  return displayName?.slice(0, MAX_DISPLAY_NAME_LENGTH) || 'Colleague';
}

/** Returns a Participant with the first colour not in `usedColors`. */
export function createParticipant({usedColors, ...identity}) {
  const color = PARTICIPANT_COLORS.find(entry => !usedColors.includes(entry));
  if (!color) {
    throw new AppError(
      'session/full',
      `Session ${identity.sessionId} is at its limit of ${PARTICIPANT_COLORS.length} participants.`,
    );
  }
  const now = Timestamp.now();
  return {...identity, color, joinedAt: now, lastSeen: now};
}
