import {useQuery} from '@tanstack/react-query';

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
  return useQuery({
    ...options,
    queryFn: async () => ({...(await options.queryFn()), microversionId}),
    enabled: ({state}) =>
      kind === 'assembly' &&
      microversionId !== null &&
      microversionId !== state.data?.microversionId,
    staleTime: 0,
  });
}
