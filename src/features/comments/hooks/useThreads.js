import {useCallback, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useSavedThreads} from '../../../queries';
import {commentsListed, selectOutbox} from '../commentsSlice';
import {mergeThreads} from '../mergeThreads';

/** Returns, for each of `documentIds`, its saved and unsent `threads` and the listing's `query`. */
export function useThreadListings(documentIds, {staleTimeMs}) {
  const dispatch = useDispatch();
  const outbox = useSelector(selectOutbox);
  const mergeListings = useCallback(
    queries =>
      queries.map((query, index) => ({
        // Reading each field subscribes to it, which a later read would not.
        query: {...query},
        threads: mergeThreads({
          documentId: documentIds[index],
          savedThreads: query.data ?? [],
          outbox,
        }),
      })),
    [documentIds, outbox],
  );
  return useSavedThreads(documentIds, {
    staleTimeMs,
    onListed: comments => dispatch(commentsListed(comments)),
    combine: mergeListings,
  });
}

/** As `useThreadListings`, for one document. */
export function useThreads(documentId, options) {
  const documentIds = useMemo(() => [documentId], [documentId]);
  return useThreadListings(documentIds, options)[0];
}
