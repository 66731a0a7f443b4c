import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useServices} from '../../../services';
import {getCommentsQueryKey} from '../commentQueries';
import {commentsListed, selectOutbox} from '../commentsSlice';
import {mergeComments} from '../mergeComments';

/** Returns a document's saved and unsent `comments`, and the listing's `query`. */
export function useComments(documentId, {staleTimeMs}) {
  const {cad} = useServices();
  const dispatch = useDispatch();
  const outbox = useSelector(selectOutbox);
  const query = useQuery({
    queryKey: getCommentsQueryKey(documentId),
    async queryFn() {
      const {comments} = await cad.callOperation('listComments', {documentId});
      dispatch(commentsListed(comments.map(comment => comment.id)));
      return comments;
    },
    staleTime: staleTimeMs,
    meta: {isPersisted: true},
  });
  const comments = useMemo(
    () => mergeComments({documentId, savedComments: query.data ?? [], outbox}),
    [documentId, query.data, outbox],
  );
  return {comments, query};
}
