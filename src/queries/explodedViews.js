import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useServices} from '../services';
import {createQueryOptions} from './createQueryOptions';

/**
 * Queries an assembly's exploded `{views, microversionId}`. They are read once for
 * each `microversionId`, and not while it is null. The last result is kept offline.
 */
export function useExplodedViewList(elementRef, microversionId) {
  const {cad} = useServices();
  const {documentId, workspaceId, versionId, elementId, configuration, kind} =
    elementRef;
  const options = createQueryOptions(cad, 'listExplodedViews', {
    documentId,
    workspaceId,
    versionId,
    elementId,
    configuration,
  });
  const isOutdated = data =>
    kind === 'assembly' &&
    microversionId !== null &&
    microversionId !== data?.microversionId;
  const query = useQuery({
    ...options,
    queryFn: async () => ({...(await options.queryFn()), microversionId}),
    enabled: ({state}) => isOutdated(state.data),
    staleTime: 0,
  });

  // `enabled` does not change for an edit during a request, or after a failed one.
  const {data, refetch} = query;
  const needsRefetch = isOutdated(data);
  useEffect(() => {
    if (needsRefetch) {
      refetch({cancelRefetch: false});
    }
  }, [data, microversionId, needsRefetch, refetch]);
  return query;
}
