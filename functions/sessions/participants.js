import {Timestamp} from 'firebase-admin/firestore';
import {auth} from '../admin.js';
import {AppError} from '../shared/AppError.js';
import {PARTICIPANT_COLORS} from '../shared/participantColors.js';

const MAX_DISPLAY_NAME_LENGTH = 100;

/** Returns the name under which others see `userId`. */
export async function fetchDisplayName(userId) {
  const {displayName} = await auth.getUser(userId);
  return displayName?.slice(0, MAX_DISPLAY_NAME_LENGTH) || 'Colleague';
}

/** Returns a participant record with the first colour not in `usedColors`. */
export function createParticipant({usedColors, ...identity}) {
  const color = PARTICIPANT_COLORS.find(entry => !usedColors.includes(entry));
  if (!color) {
    throw new AppError(
      'session/full',
      `A session has at most ${PARTICIPANT_COLORS.length} participants.`,
    );
  }
  const now = Timestamp.now();
  return {...identity, color, joinedAt: now, lastSeen: now};
}
