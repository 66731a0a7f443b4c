import {partition} from 'es-toolkit';
import {useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Banner, Sheet, useRefreshControl} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {refreshComments, useDocumentDetails} from '../../../queries';
import {useServices} from '../../../services';
import {spacing} from '../../../theme';
import {selectActiveModel} from '../../models';
import {
  commentFocused,
  commentsClosed,
  selectEntryInEdit,
  selectFocusedCommentId,
} from '../commentsSlice';
import {useThreads} from '../hooks/useThreads';
import {useCommentView} from '../view/useCommentView';
import {CommentComposer} from './CommentComposer';
import {EmptyCommentList} from './CommentListStates';
import {EditComposer} from './EditComposer';
import {ListHeader} from './ListHeader';
import {ThreadList} from './ThreadList';

// On a phone of 844 points, this fits a thread with a picture and one reply.
export const COMMENTS_HEIGHT_FRACTION = 0.57;

/** The threads of the active model's document. `captureSnapshot` takes `restrictedModelIds`. */
export function CommentsSheet({
  scene,
  restrictedModelIds,
  setViewMode,
  onClose,
}) {
  const dispatch = useDispatch();
  const elementRef = useSelector(state => selectActiveModel(state)?.elementRef);
  const {name, canComment} = useDocumentDetails(elementRef);

  useEffect(() => () => dispatch(commentsClosed()), [dispatch]);

  return (
    <Sheet
      title="Comments"
      detail={name}
      heightFraction={COMMENTS_HEIGHT_FRACTION}
      onClose={onClose}>
      {elementRef && (
        <DocumentComments
          key={elementRef.documentId}
          elementRef={elementRef}
          canComment={canComment}
          scene={scene}
          restrictedModelIds={restrictedModelIds}
          setViewMode={setViewMode}
        />
      )}
    </Sheet>
  );
}

/** Returns `[listName, showList]`. A tap on a marker switches to the open threads. */
function useListName(openThreads) {
  const dispatch = useDispatch();
  const focusedId = useSelector(selectFocusedCommentId);
  const [listName, setListName] = useState('open');
  if (listName !== 'open' && openThreads.some(({id}) => id === focusedId)) {
    setListName('open');
  }

  function showList(name) {
    dispatch(commentFocused(null));
    setListName(name);
  }
  return [listName, showList];
}

function DocumentComments({
  elementRef,
  canComment,
  scene,
  restrictedModelIds,
  setViewMode,
}) {
  const {queryClient} = useServices();
  const {documentId} = elementRef;
  const inputRef = useRef(null);
  const {threads, query} = useThreads(documentId, {staleTimeMs: 0});
  const threadsByList = useMemo(() => {
    const [open, resolved] = partition(threads, thread => !thread.resolution);
    return {open, resolved};
  }, [threads]);
  const [listName, showList] = useListName(threadsByList.open);
  const showView = useCommentView({documentId, scene, setViewMode});
  const entryInEdit = useSelector(state =>
    selectEntryInEdit(state, documentId),
  );
  const refreshControl = useRefreshControl(() =>
    refreshComments(queryClient, documentId),
  );

  return (
    <>
      {threads.length > 0 && (
        <ListHeader
          threadsByList={threadsByList}
          listName={listName}
          query={query}
          onSelect={showList}
        />
      )}
      {threadsByList[listName].length > 0 ? (
        <ThreadList
          key={listName}
          elementRef={elementRef}
          threads={threadsByList[listName]}
          canCompose={canComment && !entryInEdit}
          inputRef={inputRef}
          refreshControl={refreshControl}
          onShowView={showView}
        />
      ) : (
        <EmptyCommentList
          query={query}
          emptyListName={threads.length > 0 ? listName : null}
          refreshControl={refreshControl}
        />
      )}
      {entryInEdit && <EditComposer entry={entryInEdit} />}
      {!entryInEdit && canComment && (
        <CommentComposer
          scene={scene}
          restrictedModelIds={restrictedModelIds}
          elementRef={elementRef}
          threads={threads}
          inputRef={inputRef}
          onThreadStart={() => showList('open')}
        />
      )}
      {!canComment && (
        <Banner
          icon="lock-outline"
          message={getErrorMessage({code: 'comment/not-permitted'})}
          style={styles.permissionBanner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  permissionBanner: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
});
