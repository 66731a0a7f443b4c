import {z} from 'zod';
import {createBoundedArraySchema} from './boundedSchemas.js';
import {cadIdSchema, revisionSchema} from './cadSchemas.js';

export const MAX_COMMENT_LENGTH = 2000;

/** Its messages are shown under the comment field. */
export const commentTextSchema = z
  .string()
  .trim()
  .min(1, 'Write a comment first.')
  .max(MAX_COMMENT_LENGTH, 'This is too long to send. Shorten it first.');

/** A comment as `postComment` takes it. The client's `id` makes it idempotent. */
export const newCommentSchema = revisionSchema.extend({
  id: z.uuid(),
  elementId: cadIdSchema,
  text: commentTextSchema,
  partId: z.string().min(1).max(4096).nullable(),
  partName: z.string().max(1024).nullable(),
  // In the part's frame, in metres. Null marks the part's centre.
  partPoint: createBoundedArraySchema(z.number(), {
    minLength: 3,
    maxLength: 3,
  }).nullable(),
});
