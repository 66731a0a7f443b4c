import {z} from 'zod';
import {AppError} from '../../shared/AppError.js';

/** Parses a CAD response body. An empty body gives null. */
export function parseJsonBody(bytes) {
  try {
    return bytes.length === 0 ? null : JSON.parse(bytes.toString());
  } catch {
    throw new AppError(
      'cad/unavailable',
      `The CAD response of ${bytes.length} bytes is not JSON.`,
    );
  }
}

/** Returns a CAD response parsed by `schema`, or throws `cad/unavailable`. */
export function parseResponse(schema, body) {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new AppError(
      'cad/unavailable',
      `Unexpected CAD response: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

/** Converts one of Onshape's ISO 8601 timestamps to epoch milliseconds. */
export const timestampSchema = z
  .string()
  .transform(text => Date.parse(text))
  .pipe(z.number());
