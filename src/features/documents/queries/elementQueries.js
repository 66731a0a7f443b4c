import {useMutation, useQuery} from '@tanstack/react-query';

import {useServices} from '../../../services';

// A version never changes, so its reads are never repeated.
const VERSION_OPTIONS = {staleTime: Infinity};

function useDocumentQuery(operation, parameters, options) {
  const {cad} = useServices();
  return useQuery({
    queryKey: [operation, parameters.documentId, parameters],
    queryFn: () => cad.callOperation(operation, parameters),
    meta: {isPersisted: true},
    ...(parameters.versionId && VERSION_OPTIONS),
    ...options,
  });
}

export function useElements({documentId, workspaceId, versionId}, options) {
  return useDocumentQuery(
    'listElements',
    {documentId, workspaceId, versionId},
    options,
  );
}

export function useVersions(documentId) {
  return useDocumentQuery('listVersions', {documentId});
}

export function useConfigurationParameters(elementRef) {
  const {documentId, workspaceId, versionId, elementId} = elementRef;
  return useDocumentQuery('getConfiguration', {
    documentId,
    workspaceId,
    versionId,
    elementId,
  });
}

/** The mutation takes the non-default values and returns `{configuration}`. */
export function useConfigurationEncoding({documentId, versionId, elementId}) {
  const {cad, queryClient} = useServices();
  return useMutation({
    networkMode: 'always',
    async mutationFn(values) {
      if (Object.keys(values).length === 0) {
        return {configuration: ''};
      }
      // Saved, so that a downloaded configuration can be chosen offline.
      const parameters = {documentId, versionId, elementId, values};
      return queryClient.fetchQuery({
        queryKey: ['encodeConfiguration', documentId, parameters],
        queryFn: () => cad.callOperation('encodeConfiguration', parameters),
        meta: {isPersisted: true},
        networkMode: 'always',
        staleTime: Infinity,
      });
    },
  });
}
