import {useQuery} from '@tanstack/react-query';

import {useServices} from '../../../services';

/** True until Onshape says otherwise, so that comments can be written offline. */
export function useCanComment(documentId) {
  const {cad} = useServices();
  const {data: canComment = true} = useQuery({
    queryKey: ['canComment', documentId],
    async queryFn() {
      const document = await cad.callOperation('getDocument', {documentId});
      return document.canComment;
    },
    meta: {isPersisted: true},
  });
  return canComment;
}
