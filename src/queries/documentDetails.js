import {useQuery} from '@tanstack/react-query';

import {useServices} from '../services';

/**
 * Returns the `name` and `canComment` of the document of `elementRef`, if any.
 * `canComment` defaults to true, so that commenting works offline.
 */
export function useDocumentDetails(elementRef) {
  const {cad} = useServices();
  const {documentId, documentName} = elementRef ?? {};
  const {data: document} = useQuery({
    queryKey: ['documentDetails', documentId],
    queryFn: () => cad.callOperation('getDocument', {documentId}),
    enabled: Boolean(documentId),
    meta: {isPersisted: true},
  });
  return {
    name: document?.name ?? documentName,
    canComment: document?.canComment ?? true,
  };
}

/** A 403 or 404 can concern one tab or workspace, so this reads the document. */
export function confirmAccessLoss({cad}, documentId) {
  return cad.callOperation('getDocument', {documentId}).then(
    () => false,
    error => error.code === 'cad/no-access',
  );
}
