import {
  newCommentSchema,
  resolutionChangeSchema,
  threadIdSchema,
} from 'dryfit-functions/shared/commentSchemas';
import {z} from 'zod';

const deliveryFields = {
  documentName: z.string().nullable(),
  authorId: z.string(),
  authorName: z.string().nullable(),
  createdAt: z.number(),
  // Orders the outbox even if the phone's clock changes.
  sequenceNumber: z.number(),
  syncState: z.enum(['pending', 'failed']),
  attemptCount: z.number(),
  errorCode: z.string().nullable(),
};

// A path in the user's file store.
const picturePathSchema = z.string().nullable();

const commentEntrySchema = newCommentSchema.extend({
  ...deliveryFields,
  type: z.literal('comment'),
  picturePath: picturePathSchema,
  // The composer's text, while it edits this failed entry.
  editDraftText: z.string().nullable(),
  // Onshape may have the comment with an earlier text.
  isEdited: z.boolean(),
});

// A comment entry becomes one once its text is delivered.
const pictureEntrySchema = commentEntrySchema.extend({
  type: z.literal('picture'),
  cadCommentId: z.string(),
});

const resolutionEntrySchema = resolutionChangeSchema.extend({
  ...deliveryFields,
  type: z.literal('resolution'),
});

export const EMPTY_DRAFT = {
  text: '',
  threadId: null,
  picturePath: null,
  encodedView: null,
};

export const commentsCollections = [
  {
    field: 'outbox',
    schemaVersion: 2,
    schema: z.discriminatedUnion('type', [
      commentEntrySchema,
      pictureEntrySchema,
      resolutionEntrySchema,
    ]),
    migrateRecord: entry => ({
      ...entry,
      type: 'comment',
      documentName: null,
      picturePath: null,
      editDraftText: null,
      isEdited: false,
    }),
  },
  {
    field: 'drafts',
    schemaVersion: 2,
    schema: z.object({
      text: z.string(),
      // The thread that the draft replies to.
      threadId: threadIdSchema.nullable(),
      picturePath: picturePathSchema,
      // The view in which the picture was taken.
      encodedView: newCommentSchema.shape.encodedView,
    }),
    migrateRecord: draft => ({...EMPTY_DRAFT, ...draft}),
  },
];
