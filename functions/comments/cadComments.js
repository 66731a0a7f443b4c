import {z} from 'zod';
import {encodePath} from '../cad/encodePath.js';
import {parseResponse, timestampSchema} from '../cad/onshape/parseResponse.js';
import {getDocument} from '../cad/operations/getDocument.js';
import {AppError} from '../shared/AppError.js';
import {attachmentSchema} from '../shared/commentSchemas.js';

const PAGE_SIZE = 200;
const REPLIES_FILTER = 1;
const RESOLVED_STATE = 1;

const userSchema = z.object({id: z.string(), name: z.string().nullish()});

/** The uploader chooses `fileName`, which therefore may have no extension. */
function findPictureExtension({fileName, mimeType}) {
  return [fileName?.split('.').at(-1), mimeType?.split('/').at(-1)]
    .map(extension => extension?.toLowerCase())
    .find(extension =>
      attachmentSchema.shape.extension.options.includes(extension),
    );
}

// An attachment that is absent or is not a picture becomes null.
const cadAttachmentSchema = z
  .object({
    id: z.string(),
    fileName: z.string().nullish(),
    mimeType: z.string().nullish(),
  })
  .transform(({id, ...file}) => ({id, extension: findPictureExtension(file)}))
  .pipe(attachmentSchema)
  .catch(null);

export const cadCommentSchema = z
  .object({
    id: z.string(),
    documentId: z.string().nullish(),
    message: z
      .string()
      .nullish()
      .transform(message => message ?? ''),
    createdAt: timestampSchema,
    user: userSchema.nullish(),
    replyCount: z.number().nullish(),
    attachment: cadAttachmentSchema.default(null),
    state: z.number().nullish(),
    canResolveOrReopen: z.boolean().nullish(),
    resolvedAt: timestampSchema.nullish(),
    resolvedBy: userSchema.nullish(),
    reopenedAt: timestampSchema.nullish(),
  })
  // `resolvedAt` stays set after a reopening.
  .transform(({state, ...comment}) => ({
    ...comment,
    isResolved: state === RESOLVED_STATE,
  }));

const pageSchema = z.object({
  items: z.array(cadCommentSchema),
  next: z.string().nullish(),
});

/**
 * Returns the replies in `cadThreadId` or, if that is null, the first comment of
 * each of the document's threads. Both are oldest first.
 */
export async function fetchCadComments({onshape, documentId}, cadThreadId) {
  const comments = [];
  let page;
  do {
    const body = await onshape.getJson('/comments', {
      did: documentId,
      ...(cadThreadId && {pid: cadThreadId, filter: REPLIES_FILTER}),
      offset: comments.length,
      limit: PAGE_SIZE,
    });
    page = parseResponse(pageSchema, body);
    comments.push(...page.items);
  } while (page.next && page.items.length > 0);
  return comments;
}

/** Returns one comment of `documentId`, or throws `comment/deleted`. */
export async function fetchCadComment({onshape, documentId}, cadCommentId) {
  const body = await onshape
    .getJson(encodePath`/comments/${cadCommentId}`)
    .catch(async error => {
      if (error.code !== 'cad/no-access') {
        throw error;
      }
      // Throws `cad/no-access` if the refusal concerns the whole document.
      await getDocument({onshape, parameters: {documentId}});
      throw new AppError('comment/deleted', error.message);
    });
  const comment = parseResponse(cadCommentSchema, body);
  if (comment.documentId && comment.documentId !== documentId) {
    throw new AppError(
      'request/invalid',
      `Comment ${cadCommentId} is not in document ${documentId}.`,
    );
  }
  return comment;
}

/** Returns the Onshape user id of the client's token. */
export async function fetchCadUserId(onshape) {
  const body = await onshape.getJson('/users/sessioninfo');
  return parseResponse(z.object({id: z.string()}), body).id;
}
