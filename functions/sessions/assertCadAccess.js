import {connectOnshape} from '../cad/onshape/connectOnshape.js';
import {getDocument} from '../cad/operations/getDocument.js';
import {AppError} from '../shared/AppError.js';

/** Throws `session/no-cad-access` unless the token can read every document. */
export async function assertCadAccess(credentials, documentIds) {
  const onshape = connectOnshape(credentials);
  try {
    await Promise.all(
      documentIds.map(documentId =>
        getDocument({onshape, parameters: {documentId}}),
      ),
    );
  } catch (error) {
    if (error.code === 'cad/no-access') {
      // The original message would disclose the document id.
      throw new AppError(
        'session/no-cad-access',
        `accessToken cannot read one of the session's ${documentIds.length} documentIds.`,
      );
    }
    throw error;
  }
}
