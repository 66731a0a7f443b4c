import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

/**
 * Runs the query of `options` once for each `microversionId`, and not while that is
 * null. The data gains that `microversionId`, and remains until the next result.
 */
export function useMicroversionQuery(options, microversionId) {
  const isOutdated = data =>
    microversionId !== null && microversionId !== data?.microversionId;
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
