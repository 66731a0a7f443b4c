import {useQueries, useQuery} from '@tanstack/react-query';

import {useServices} from '../services';

function createDetailsQuery(cad, documentId) {
  return {
    ...createDocumentOptions(cad, documentId),
    enabled: Boolean(documentId),
  };
}

export function createDocumentOptions(cad, documentId) {
  return {
    queryKey: ['documentDetails', documentId],
    queryFn: () => cad.callOperation('getDocument', {documentId}),
    meta: {isPersisted: true},
  };
}

/**
 * Returns the `name` and `canComment` of the document of `elementRef`, if any.
 * `canComment` defaults to true, so that commenting works offline.
 */
export function useDocumentDetails(elementRef) {
  const {cad} = useServices();
  const {documentId, documentName} = elementRef ?? {};
  const {data: document} = useQuery(createDetailsQuery(cad, documentId));
  return {
    name: document?.name ?? documentName,
    canComment: document?.canComment ?? true,
  };
}

/** Returns the name of each document, or undefined until it is known. */
export function useDocumentNames(documentIds) {
  const {cad} = useServices();
  return useQueries({
    queries: documentIds.map(documentId => createDetailsQuery(cad, documentId)),
  }).map(({data: document}) => document?.name);
}

/** A 403 or 404 can concern one tab or workspace, so this reads the document. */
export function confirmAccessLoss({cad}, documentId) {
  return cad.callOperation('getDocument', {documentId}).then(
    () => false,
    error => error.code === 'cad/no-access',
  );
}
