import {useDispatch} from 'react-redux';

import {useSavedReplies} from '../../../queries';
import {commentsListed} from '../commentsSlice';
import {mergeComments} from '../mergeThreads';

/**
 * Returns a thread's saved and unsent `replies`, the `missingCount` of those that are
 * not on the phone, and their `query`, which runs only while `isVisible`.
 */
export function useReplies(documentId, thread, {isVisible}) {
  const dispatch = useDispatch();
  const {cadCommentId, replyCount, replyEntries} = thread;
  const query = useSavedReplies(documentId, cadCommentId, {
    isEnabled: isVisible && replyCount > 0,
    onListed: comments => dispatch(commentsListed(comments)),
  });
  const savedReplies = (replyCount > 0 && query.data) || [];
  return {
    replies: mergeComments(savedReplies, replyEntries),
    missingCount: Math.max(0, replyCount - savedReplies.length),
    query,
  };
}
