import {z} from 'zod';
import {AppError} from '../../shared/AppError.js';
import {encodePath} from '../encodePath.js';
import {parseResponse} from './parseResponse.js';

const permissionSetSchema = z.array(z.string());

/**
 * Throws `cad/export-not-permitted` if the user can read the document but not
 * export it. An export returns 403 both for that and for a loss of access.
 */
export async function assertExportPermission(onshape, documentId) {
  const permissions = parseResponse(
    permissionSetSchema,
    await onshape.getJson(encodePath`/documents/${documentId}/permissionset`),
  );
  if (permissions.includes('READ') && !permissions.includes('EXPORT')) {
    throw new AppError(
      'cad/export-not-permitted',
      `The permission set of document ${documentId} lacks EXPORT.`,
    );
  }
}
