import {z} from 'zod';
import {encodePath} from '../../cad/encodePath.js';
import {parseResponse} from '../../cad/onshape/parseResponse.js';
import {MAX_DECAL_IMAGE_BYTES} from '../../shared/limits.js';
import {createDecalImage} from './createDecalImage.js';

const IMAGE_SOURCE_PATTERN =
  /\/d\/(?<documentId>\w{24})\/[wvm]\/\w+\/e\/(?<elementId>\w{24})/;
const documentSchema = z.object({defaultWorkspace: z.object({id: z.string()})});

const MISSING_IMAGE_ERROR_CODES = [
  'cad/no-access',
  'cad/bad-request',
  'model/too-large',
];

// Onshape serves blobs only from a workspace, which `imageSourceId` omits.
async function findWorkspaceId(onshape, revision, documentId) {
  if (documentId === revision.documentId) {
    return revision.workspaceId;
  }
  const body = await onshape.getJson(encodePath`/documents/${documentId}`);
  return parseResponse(documentSchema, body).defaultWorkspace.id;
}

/**
 * Returns a decal's image, or null if it is deleted, forbidden or unusable.
 * `revision` is the document and workspace that the user opened.
 */
export async function fetchDecalImage({onshape, revision}, imageSourceId) {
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
    if (MISSING_IMAGE_ERROR_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}
