import {AppError} from '../errors';
import {createQueryOptions} from './createQueryOptions';
import {createDocumentOptions} from './documentDetails';
import {findIndexedDocument} from './documents';

/**
 * Returns the CAD reads that resolve a link. A link can name a tab or a version
 * made a moment ago, so each read is fresh, and saved data is only the fallback.
 */
export function createLinkReads({cad, network, queryClient}) {
  async function fetchOrRestore(options, fallbackData) {
    try {
      if (!network.isOnline()) {
        throw new AppError('network/unreachable', 'The phone is offline.');
      }
      return await queryClient.fetchQuery({
        staleTime: 0,
        networkMode: 'always',
        ...options,
      });
    } catch (error) {
      const savedData =
        queryClient.getQueryData(options.queryKey) ?? fallbackData;
      if (!savedData || error.code === 'cad/no-access') {
        throw error;
      }
      return savedData;
    }
  }

  return {
    fetchDocument: documentId =>
      fetchOrRestore(
        createDocumentOptions(cad, documentId),
        findIndexedDocument(queryClient, documentId),
      ),
    fetchOperation: (operation, parameters, options) =>
      fetchOrRestore({
        ...createQueryOptions(cad, operation, parameters),
        ...options,
      }),
  };
}
