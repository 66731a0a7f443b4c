import {useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {List} from '../../../components';
import {useCadLink} from '../../cadLink';
import {
  commentFocused,
  selectFocusedCommentId,
  selectSubmittingId,
} from '../commentsSlice';
import {useCommentActions} from '../hooks/useCommentActions';
import {CommentRow} from './CommentRow';

// Follows new comments only while the reader is near the end of the list.
const SCROLL_BEHAVIOR = {autoscrollToBottomThreshold: 0.2};

/** Opens at the comment whose marker was tapped, or else at the newest. */
export function CommentList({comments, canComment}) {
  const dispatch = useDispatch();
  const listRef = useRef(null);
  const actions = useCommentActions();
  const ownName = useCadLink()?.accountName;
  const submittingId = useSelector(selectSubmittingId);
  const focusedId = useSelector(selectFocusedCommentId);
  const focusedIndex = comments.findIndex(({id}) => id === focusedId);
  const [initialIndex] = useState(
    focusedIndex >= 0 ? focusedIndex : comments.length - 1,
  );

  useEffect(() => {
    if (focusedIndex >= 0) {
      listRef.current?.scrollToIndex({
        index: focusedIndex,
        viewPosition: 0.5,
        animated: true,
      });
    }
  }, [focusedIndex]);

  useEffect(() => {
    if (submittingId) {
      listRef.current?.scrollToEnd({animated: true});
    }
  }, [submittingId]);

  useEffect(() => () => dispatch(commentFocused(null)), [dispatch]);

  return (
    <List
      ref={listRef}
      data={comments}
      keyExtractor={comment => comment.id}
      initialScrollIndex={initialIndex}
      maintainVisibleContentPosition={SCROLL_BEHAVIOR}
      renderItem={({item: comment}) => (
        <CommentRow
          comment={comment}
          isOwn={comment.authorName === ownName}
          isFocused={comment.id === focusedId}
          canEdit={canComment}
          actions={actions}
        />
      )}
    />
  );
}
