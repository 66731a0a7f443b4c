import {createHash} from 'node:crypto';

const KEY_LENGTH = 24;

/** Returns a 96-bit hexadecimal digest of a JSON value. */
export function computeKey(value) {
  return createHash('sha256')
    .update(JSON.stringify(value))
    .digest('hex')
    .slice(0, KEY_LENGTH);
}
