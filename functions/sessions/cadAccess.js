import {connectOnshape} from '../cad/onshape/connectOnshape.js';
import {getDocument} from '../cad/operations/getDocument.js';
import {AppError} from '../shared/AppError.js';

async function canReadDocument(onshape, documentId) {
  try {
    await getDocument({onshape, parameters: {documentId}});
    return true;
  } catch (error) {
    if (error.code === 'cad/no-access') {
      return false;
    }
    throw error;
  }
}

/** Returns those of `documentIds` that the token can read. */
export async function listReadableDocumentIds(credentials, documentIds) {
  const onshape = connectOnshape(credentials);
  const results = await Promise.all(
    documentIds.map(documentId => canReadDocument(onshape, documentId)),
  );
  return documentIds.filter((_documentId, index) => results[index]);
}

/** Throws `session/no-cad-access` unless the token can read every document. */
export async function assertCadAccess(credentials, documentIds) {
  const readableIds = await listReadableDocumentIds(credentials, documentIds);
  if (readableIds.length < documentIds.length) {
    // The message must not disclose a document id.
    throw new AppError(
      'session/no-cad-access',
      `accessToken cannot read one of the session's ${documentIds.length} documentIds.`,
    );
  }
}
