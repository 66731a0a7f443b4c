import pLimit from 'p-limit';
import {z} from 'zod';
import {createBoundedArraySchema} from '../../shared/boundedSchemas.js';
import {cadIdSchema, revisionSchema} from '../../shared/cadSchemas.js';
import {encodePath, encodeRevisionPath} from '../encodePath.js';

const IMAGE_SIZE = '600x340';
const MAX_IMAGE_BYTES = 1024 * 1024;
const MAX_BATCH_SIZE = 20;
const CONCURRENCY = 5;

// These concern one image. Any other error concerns the whole batch.
const MISSING_IMAGE_CODES = [
  'cad/bad-request',
  'cad/no-access',
  'model/too-large',
];

export const parametersSchema = z.object({
  thumbnails: createBoundedArraySchema(
    revisionSchema.extend({elementId: cadIdSchema.nullable().default(null)}),
    {maxLength: MAX_BATCH_SIZE},
  ),
});

// Onshape has document thumbnails for workspaces only.
function encodeSubjectPath({elementId, ...revision}) {
  return elementId
    ? encodeRevisionPath(revision) + encodePath`/e/${elementId}`
    : encodeRevisionPath({...revision, versionId: null});
}

async function fetchImage(onshape, thumbnail) {
  try {
    const bytes = await onshape.getBytes(
      `/thumbnails${encodeSubjectPath(thumbnail)}/s/${IMAGE_SIZE}`,
      // Otherwise Onshape returns a generic image for a missing thumbnail.
      {skipDefaultImage: true},
      {accept: 'image/*', maxBytes: MAX_IMAGE_BYTES},
    );
    return bytes.length > 0 ? bytes.toString('base64') : null;
  } catch (error) {
    if (MISSING_IMAGE_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

/**
 * Returns a base64 PNG, or null where there is none, for each entry of
 * `thumbnails`. An entry without `elementId` stands for its document.
 */
export async function getThumbnails({onshape, parameters: {thumbnails}}) {
  const limitConcurrency = pLimit(CONCURRENCY);
  try {
    const images = await Promise.all(
      thumbnails.map(thumbnail =>
        limitConcurrency(fetchImage, onshape, thumbnail),
      ),
    );
    return {images};
  } finally {
    limitConcurrency.clearQueue();
  }
}
