import {z} from 'zod';
import {AppError} from '../../shared/AppError.js';
import {cadIdSchema} from '../../shared/cadSchemas.js';
import {encodePath} from '../encodePath.js';
import {documentRefSchema} from '../onshape/documentRefSchema.js';
import {parseResponse} from '../onshape/parseResponse.js';

export const parametersSchema = z.object({documentId: cadIdSchema});

const accessSchema = z.object({
  permissionSet: z.array(z.string()),
  trash: z.boolean().nullish(),
});

/**
 * Returns a DocumentRef with `canComment`. A deleted, trashed or unshared
 * document throws `cad/no-access`.
 */
export async function getDocument({onshape, parameters: {documentId}}) {
  const body = await onshape.getJson(encodePath`/documents/${documentId}`);
  const {permissionSet, trash} = parseResponse(accessSchema, body);
  if (trash) {
    throw new AppError('cad/no-access', `Document ${documentId} is trashed.`);
  }
  return {
    ...parseResponse(documentRefSchema, body),
    canComment: permissionSet.includes('COMMENT'),
  };
}
