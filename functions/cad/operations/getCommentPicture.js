import sharp from 'sharp';
import {z} from 'zod';
import {readPictureFormat} from '../../comments/readPictureFormat.js';
import {AppError} from '../../shared/AppError.js';
import {attachmentSchema, opaqueIdSchema} from '../../shared/commentSchemas.js';
import {encodePath} from '../encodePath.js';

const MAX_SOURCE_BYTES = 30_000_000;
const MAX_SOURCE_PIXEL_COUNT = 64_000_000;
const MAX_SIDE_PIXELS = 2048;

export const parametersSchema = z.object({
  cadCommentId: opaqueIdSchema,
  attachment: attachmentSchema,
});

async function convertToJpeg(bytes) {
  try {
    // Keeps every other format, such as SVG, from the decoder.
    readPictureFormat(bytes);
    return await sharp(bytes, {limitInputPixels: MAX_SOURCE_PIXEL_COUNT})
      .autoOrient()
      .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({background: 'white'})
      .jpeg({quality: 85})
      .toBuffer();
  } catch (error) {
    throw new AppError('comment/picture-unreadable', error.message);
  }
}

/** Returns `{pictureBase64}`: a comment's attachment, as a JPEG sized for a phone. */
export async function getCommentPicture({onshape, parameters}) {
  const {cadCommentId, attachment} = parameters;
  const bytes = await onshape.getBytes(
    encodePath`/comments/${cadCommentId}/attachment/${attachment.id}.${attachment.extension}`,
    {},
    {maxBytes: MAX_SOURCE_BYTES},
  );
  return {pictureBase64: (await convertToJpeg(bytes)).toString('base64')};
}
