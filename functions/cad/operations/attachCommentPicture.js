import {z} from 'zod';
import {fetchCadComment} from '../../comments/cadComments.js';
import {uploadCadPicture} from '../../comments/cadCommentWrites.js';
import {
  finishAttempt,
  startUploadAttempt,
} from '../../comments/deliveryRecords.js';
import {readPictureFormat} from '../../comments/readPictureFormat.js';
import {notifyCommentPosted} from '../../sessions/notifyCommentPosted.js';
import {cadIdSchema} from '../../shared/cadSchemas.js';
import {MAX_PICTURE_BYTES} from '../../shared/commentSchemas.js';

export const parametersSchema = z.object({
  id: z.uuid(),
  documentId: cadIdSchema,
  pictureBase64: z.string().max((MAX_PICTURE_BYTES / 3) * 4),
});

async function deliverPicture(context, commentId, picture) {
  const cadCommentId = await startUploadAttempt(context, commentId);
  try {
    const cadComment = await fetchCadComment(context, cadCommentId);
    return cadComment.attachment
      ? cadComment
      : await uploadCadPicture(context, cadCommentId, picture);
  } finally {
    await finishAttempt(commentId);
  }
}

/**
 * Attaches a picture to the comment that the caller posted under `id`, and returns
 * `{attachment}`. A comment that already has a picture keeps it.
 */
export async function attachCommentPicture({onshape, userId, parameters}) {
  const {id, documentId, pictureBase64} = parameters;
  const context = {onshape, userId, documentId, recordId: id};
  const bytes = Buffer.from(pictureBase64, 'base64');
  const picture = {bytes, format: readPictureFormat(bytes)};
  const {attachment} = await deliverPicture(context, id, picture);
  await notifyCommentPosted(documentId);
  return {attachment};
}
