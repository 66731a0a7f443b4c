import {z} from 'zod';
import {createBoundedArraySchema} from './boundedSchemas.js';
import {cadIdSchema, elementRefSchema, revisionSchema} from './cadSchemas.js';

export const MAX_COMMENT_LENGTH = 2000;
export const MAX_PICTURE_BYTES = 6_000_000;
export const MAX_ENCODED_VIEW_LENGTH = 200_000;

/** Its messages are shown under the comment field. */
export const commentTextSchema = z
  .string()
  .trim()
  .min(1, 'Write a comment first.')
  .max(MAX_COMMENT_LENGTH, 'This is too long to send. Shorten it first.');

/** Onshape's id of a comment or an attachment, whose format is undocumented. */
export const opaqueIdSchema = z.string().regex(/^[\w-]{1,64}$/);

/** Onshape's id of a thread's first comment, or the UUID under which the caller posted it. */
export const threadIdSchema = opaqueIdSchema;

/** The picture of a comment in Onshape. */
export const attachmentSchema = z.object({
  id: opaqueIdSchema,
  extension: z.enum(['jpg', 'jpeg', 'png', 'gif']),
});

/** A comment as `postComment` takes it. The client's `id` makes it idempotent. */
export const newCommentSchema = revisionSchema.extend({
  id: z.uuid(),
  // Null starts a thread.
  threadId: threadIdSchema.nullable().default(null),
  elementId: cadIdSchema,
  elementKind: elementRefSchema.shape.kind.nullable().default(null),
  text: commentTextSchema,
  // A part or a subassembly.
  partId: z.string().min(1).max(4096).nullable(),
  partName: z.string().max(1024).nullable(),
  // In the part's frame, in metres. Null marks the part's centre.
  partPoint: createBoundedArraySchema(z.number(), {
    minLength: 3,
    maxLength: 3,
  }).nullable(),
  // The author's camera and view state. Only phones decode it.
  encodedView: z.string().max(MAX_ENCODED_VIEW_LENGTH).nullable().default(null),
});

/** Resolves or reopens a thread. The client's `id` makes it idempotent. */
export const resolutionChangeSchema = z.object({
  id: z.uuid(),
  documentId: cadIdSchema,
  threadId: threadIdSchema,
  isResolved: z.boolean(),
});
