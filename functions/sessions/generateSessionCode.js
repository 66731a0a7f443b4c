import {randomInt} from 'node:crypto';
import {
  SESSION_CODE_ALPHABET,
  SESSION_CODE_LENGTH,
} from '../shared/sessionSchemas.js';

/** Returns a random session code for which `isCodeInUse` resolves to false. */
export async function generateSessionCode(isCodeInUse) {
  const code = Array.from(
    {length: SESSION_CODE_LENGTH},
    () => SESSION_CODE_ALPHABET[randomInt(SESSION_CODE_ALPHABET.length)],
  ).join('');
  return (await isCodeInUse(code)) ? generateSessionCode(isCodeInUse) : code;
}
