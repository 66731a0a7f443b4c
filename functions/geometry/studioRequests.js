import {TimeoutError, withTimeout} from 'es-toolkit';
import {z} from 'zod';
import {AppError} from '../shared/AppError.js';
import {createBoundedArraySchema} from '../shared/boundedSchemas.js';
import {cadPartIdSchema, studioSchema} from '../shared/cadSchemas.js';
import {MAX_REQUEST_PART_COUNT, STUDIO_DEADLINE_MS} from '../shared/limits.js';

/** The schema of a list with one `itemSchema` value for each requested part. */
export function createPartListSchema(itemSchema) {
  return createBoundedArraySchema(itemSchema, {
    minLength: 1,
    maxLength: MAX_REQUEST_PART_COUNT,
  });
}

export const partIdsSchema = createPartListSchema(cadPartIdSchema);

export const manifestStudioSchema = studioSchema.extend({
  studioKey: z.string().regex(/^[0-9a-f]{1,64}$/),
});

/**
 * Returns `runCall(signal)`. At the deadline it aborts `signal` and rejects
 * with `cad/unavailable` and `details.isTimeout`.
 */
export async function runWithDeadline(runCall) {
  const controller = new AbortController();
  try {
    return await withTimeout(
      () => runCall(controller.signal),
      STUDIO_DEADLINE_MS,
    );
  } catch (error) {
    if (!(error instanceof TimeoutError)) {
      throw error;
    }
    controller.abort();
    const message = `The studio was not ready in ${STUDIO_DEADLINE_MS} ms.`;
    throw new AppError('cad/unavailable', message, {isTimeout: true});
  }
}

/**
 * Converts a refusal that concerns only `studio` to `model/parts-unavailable`.
 * Only a 403 in the opened document remains `cad/no-access`.
 */
export function convertStudioError(error, studio) {
  const isLocalRefusal =
    error.code === 'cad/bad-request' ||
    (error.code === 'cad/no-access' &&
      (error.details.status === 404 || studio.linkDocumentId !== null));
  return isLocalRefusal
    ? new AppError('model/parts-unavailable', error.message, error.details)
    : error;
}
