import {CryptoDigestAlgorithm, digest} from 'expo-crypto';

export {randomUUID as createUuid} from 'expo-crypto';

/** Resolves to the SHA-256 of `bytes` in hexadecimal, computed natively. */
export async function computeChecksum(bytes) {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes);
  return Array.from(new Uint8Array(hash), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
