import {AppError} from '../shared/AppError.js';

// Cloud Functions drops an uncompressed response above 32 MB, and the client
// then receives only a network failure. The emulator has no such limit.
const MAX_CALLABLE_RESPONSE_BYTES = 32 * 1024 * 1024;

/** Throws `model/too-large` if a callable cannot return `result`. */
export function assertResponseSize(result) {
  const sizeBytes = Buffer.byteLength(JSON.stringify({result}));
  if (sizeBytes > MAX_CALLABLE_RESPONSE_BYTES) {
    throw new AppError(
      'model/too-large',
      `The response has ${sizeBytes} bytes; the limit is ${MAX_CALLABLE_RESPONSE_BYTES}.`,
    );
  }
}
