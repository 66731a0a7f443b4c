import {createHash, randomBytes} from 'node:crypto';

/** Participants read the session record, so it holds only this hash. */
export function hashEndToken(endToken) {
  return createHash('sha256').update(endToken).digest('hex');
}

/** Returns a secret with which the hosting phone can end its session after signing out. */
export function createEndToken() {
  return randomBytes(32).toString('hex');
}
