import {z} from 'zod';
import {AppError} from './shared/AppError.js';

/** Returns `data` parsed by `schema`, or throws `request/invalid`. */
export function parseRequest(schema, data) {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new AppError('request/invalid', z.prettifyError(result.error));
  }
  return result.data;
}
