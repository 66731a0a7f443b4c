import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSelector} from 'react-redux';

import {List} from '../../../components';
import {selectFocusedCommentId, selectSubmittingId} from '../commentsSlice';
import {useThreadActions} from '../hooks/useThreadActions';
import {ThreadRow} from './ThreadRow';

// Follows new comments only while the reader is near the end of the list.
const SCROLL_BEHAVIOR = {autoscrollToBottomThreshold: 0.2};
// A thread that only passes by during a scroll costs no CAD call.
const VIEWABILITY_CONFIG = {
  minimumViewTime: 150,
  itemVisiblePercentThreshold: 1,
};

/** Opens at the thread whose marker was tapped, or else at the newest. */
export function ThreadList({
  elementRef,
  threads,
  canCompose,
  inputRef,
  refreshControl,
  onShowView,
}) {
  const listRef = useRef(null);
  const actions = useThreadActions(elementRef, inputRef);
  const submittingId = useSelector(selectSubmittingId);
  const focusedId = useSelector(selectFocusedCommentId);
  const focusedIndex = threads.findIndex(({id}) => id === focusedId);
  const [initialIndex] = useState(
    focusedIndex >= 0 ? focusedIndex : threads.length - 1,
  );
  // FlashList reports no change when another thread moves to a visible index.
  const [visibleIndices, setVisibleIndices] = useState([]);
  const handleViewableItemsChanged = useCallback(
    ({viewableItems}) =>
      setVisibleIndices(viewableItems.map(({index}) => index)),
    [],
  );

  useEffect(() => {
    if (focusedIndex >= 0) {
      listRef.current?.scrollToIndex({index: focusedIndex, animated: true});
    }
  }, [focusedIndex]);

  const scrollToComment = useEffectEvent(commentId => {
    const index = threads.findIndex(thread =>
      [thread, ...thread.replyEntries].some(({id}) => id === commentId),
    );
    if (index >= 0) {
      listRef.current?.scrollToIndex({index, viewPosition: 1, animated: true});
    }
  });

  useEffect(() => {
    if (submittingId) {
      scrollToComment(submittingId);
    }
  }, [submittingId]);

  return (
    <List
      ref={listRef}
      data={threads}
      keyExtractor={thread => thread.id}
      initialScrollIndex={initialIndex}
      maintainVisibleContentPosition={SCROLL_BEHAVIOR}
      refreshControl={refreshControl}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      renderItem={({item: thread, index}) => (
        <ThreadRow
          documentId={elementRef.documentId}
          thread={thread}
          isFocused={thread.id === focusedId}
          isVisible={visibleIndices.includes(index)}
          canCompose={canCompose}
          actions={actions}
          onShowView={onShowView}
        />
      )}
    />
  );
}
