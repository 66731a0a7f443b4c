import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useSavedThreads} from '../../../queries';
import {commentsListed, selectOutbox} from '../commentsSlice';
import {mergeThreads} from '../mergeThreads';

/** Returns a document's saved and unsent `threads`, and the listing's `query`. */
export function useThreads(documentId, {staleTimeMs}) {
  const dispatch = useDispatch();
  const outbox = useSelector(selectOutbox);
  const query = useSavedThreads(documentId, {
    staleTimeMs,
    onListed: comments => dispatch(commentsListed(comments)),
  });
  const threads = useMemo(
    () => mergeThreads({documentId, savedThreads: query.data ?? [], outbox}),
    [documentId, query.data, outbox],
  );
  return {threads, query};
}
