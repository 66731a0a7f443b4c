import {z} from 'zod';
import {createBoundedArraySchema} from './boundedSchemas.js';
import {cadIdSchema} from './cadSchemas.js';

export const SESSION_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const SESSION_CODE_LENGTH = 6;

/**
 * Upper-cases a typed code and removes its spaces and dashes. No code has a 0
 * or a 1, so they stand for the letters that look like them.
 */
function normalizeSessionCode(text) {
  return text
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015]/g, '')
    .replace(/0/g, 'O')
    .replace(/1/g, 'I');
}

// The join form shows this message beside its field.
export const sessionCodeSchema = z
  .string()
  .overwrite(normalizeSessionCode)
  .regex(
    new RegExp(`^[${SESSION_CODE_ALPHABET}]{${SESSION_CODE_LENGTH}}$`),
    `Enter the ${SESSION_CODE_LENGTH} letters and digits of the code.`,
  );

export const sessionIdSchema = z.string().regex(/^[A-Za-z0-9]{20}$/);

export const sessionDocumentIdsSchema = createBoundedArraySchema(cadIdSchema, {
  minLength: 1,
  maxLength: 4,
});

export const SESSION_LIFETIME_MS = 8 * 60 * 60_000;
