import {useQueries, useQuery} from '@tanstack/react-query';

import {useServices} from '../services';
import {createQueryOptions} from './createQueryOptions';

function createVersionsOptions(cad, documentId) {
  return createQueryOptions(cad, 'listVersions', {documentId});
}

/** Queries a document's `{workspaces, versions}`. */
export function useVersions(documentId) {
  const {cad} = useServices();
  return useQuery(createVersionsOptions(cad, documentId));
}

/**
 * Returns the `versions` of all `documentIds` from listings of any age, since a
 * version's date never changes. `isLoading` holds during the first request.
 */
export function useVersionDates(documentIds) {
  const {cad} = useServices();
  const queries = useQueries({
    queries: documentIds.map(documentId => ({
      ...createVersionsOptions(cad, documentId),
      staleTime: Infinity,
    })),
  });
  return {
    versions: queries.flatMap(query => query.data?.versions ?? []),
    isLoading: queries.some(
      query => query.isLoading && query.failureCount === 0,
    ),
  };
}
