import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useSavedComments} from '../../../queries';
import {commentsListed, selectOutbox} from '../commentsSlice';
import {mergeComments} from '../mergeComments';

/** Returns a document's saved and unsent `comments`, and the listing's `query`. */
export function useComments(documentId, {staleTimeMs}) {
  const dispatch = useDispatch();
  const outbox = useSelector(selectOutbox);
  const query = useSavedComments(documentId, {
    staleTimeMs,
    onListed: listedComments =>
      dispatch(commentsListed(listedComments.map(({id}) => id))),
  });
  const comments = useMemo(
    () => mergeComments({documentId, savedComments: query.data ?? [], outbox}),
    [documentId, query.data, outbox],
  );
  return {comments, query};
}
