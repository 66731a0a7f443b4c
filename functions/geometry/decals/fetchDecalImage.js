import {LRUCache} from 'lru-cache';
import {z} from 'zod';
import {encodePath} from '../../cad/encodePath.js';
import {parseResponse} from '../../cad/onshape/parseResponse.js';
import {MAX_DECAL_IMAGE_BYTES} from '../../shared/limits.js';
import {createDecalImage} from './createDecalImage.js';
import {isPermanentFailure} from './isPermanentFailure.js';

const IMAGE_SOURCE_PATTERN =
  /\/d\/(?<documentId>\w{24})\/[wvm]\/\w+\/e\/(?<elementId>\w{24})/;
const documentSchema = z.object({defaultWorkspace: z.object({id: z.string()})});

// An `imageSourceId` names a microversion, so its image never changes.
const imageCache = new LRUCache({
  ttl: 5 * 60_000,
  ttlAutopurge: true,
  maxSize: 50_000_000,
  sizeCalculation: ({image}) => image?.bytes.length ?? 1024,
  ignoreFetchAbort: true,
  fetchMethod: async (key, staleValue, {context}) => ({
    image: await fetchImage(context),
  }),
});

// Onshape serves blobs only from a workspace, which `imageSourceId` omits.
async function findWorkspaceId(onshape, revision, documentId) {
  if (documentId === revision.documentId) {
    return revision.workspaceId;
  }
  const body = await onshape.getJson(encodePath`/documents/${documentId}`);
  return parseResponse(documentSchema, body).defaultWorkspace.id;
}

async function fetchImage({onshape, revision, imageSourceId}) {
  const match = IMAGE_SOURCE_PATTERN.exec(imageSourceId);
  if (!match) {
    return null;
  }
  const {documentId, elementId} = match.groups;
  try {
    const workspaceId = await findWorkspaceId(onshape, revision, documentId);
    return createDecalImage(
      await onshape.getBytes(
        encodePath`/blobelements/d/${documentId}/w/${workspaceId}/e/${elementId}`,
        {},
        {maxBytes: MAX_DECAL_IMAGE_BYTES},
      ),
    );
  } catch (error) {
    if (isPermanentFailure(error)) {
      return null;
    }
    throw error;
  }
}

/**
 * Returns a decal's `{fileName, bytes}`, or null if it is deleted, forbidden or
 * unusable. `revision` is the document and workspace that the user opened.
 */
export async function fetchDecalImage(
  {onshape, userId, revision},
  imageSourceId,
) {
  const {image} = await imageCache.fetch(`${userId}/${imageSourceId}`, {
    context: {onshape, revision, imageSourceId},
  });
  return image;
}
