import {Timestamp} from 'firebase-admin/firestore';
import {auth} from '../admin.js';
import {AppError} from '../shared/AppError.js';

const MAX_DISPLAY_NAME_LENGTH = 100;

// One for each participant, so their count is the size limit of a session.
// All are light enough to carry dark text.
const PARTICIPANT_COLORS = [
  '#FF8A3D',
  '#6FB1FF',
  '#5BD6A0',
  '#C9A2FF',
  '#F5D451',
  '#FF8FBE',
  '#5EDCE6',
  '#B5E061',
  '#FF9D94',
  '#A5B4FC',
  '#D9B38C',
  '#D5DBE7',
];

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
