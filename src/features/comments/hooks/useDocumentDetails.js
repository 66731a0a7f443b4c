import {useQuery} from '@tanstack/react-query';

import {useServices} from '../../../services';

/**
 * Returns the `name` and `canComment` of the document of `elementRef`, if any.
 * Commenting is allowed until Onshape says otherwise, so that it works offline.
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
