import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {
  confirmAccessLoss,
  removeListedDocument,
  useConfigurableElements,
  useElements,
} from '../../../queries';
import {useServices} from '../../../services';
import {purgeDocument} from '../../models';
import {sortElementRefs} from '../listItems';
import {createElementRef} from '../revisions';

/**
 * `elementRefs` is in display order, and undefined until the query has data.
 * A deleted or unshared document is purged from local storage.
 */
export function useElementRefs(document, revision, {isActive}) {
  const {documentId} = document;
  const dispatch = useDispatch();
  const services = useServices();
  const [isAccessLost, setIsAccessLost] = useState(false);
  const {data, error, refetch} = useElements(
    {documentId, ...revision},
    {isEnabled: isActive && !isAccessLost},
  );
  // Requested after the elements, so that it never delays opening a model.
  const configurableQuery = useConfigurableElements(
    {documentId, ...revision},
    {isEnabled: isActive && !isAccessLost && data?.elements.length > 0},
  );

  const isRefused = error?.code === 'cad/no-access';
  useEffect(() => {
    if (isRefused) {
      confirmAccessLoss(services, documentId).then(setIsAccessLost);
    }
  }, [documentId, isRefused, services]);

  // Runs after the query is disabled, which would otherwise fetch again.
  useEffect(() => {
    if (isAccessLost) {
      removeListedDocument(services.queryClient, documentId);
      dispatch(purgeDocument(documentId)).catch(services.crashLog.recordError);
    }
  }, [dispatch, documentId, isAccessLost, services]);

  function refetchElements() {
    if (configurableQuery.isEnabled) {
      configurableQuery.refetch();
    }
    return refetch();
  }

  const elementRefs = data?.elements.map(element =>
    createElementRef(document, revision, element),
  );
  return {
    elementRefs: elementRefs && sortElementRefs(elementRefs),
    configurableIds: configurableQuery.data?.elementIds ?? [],
    error,
    isAccessLost,
    refetch: refetchElements,
  };
}
