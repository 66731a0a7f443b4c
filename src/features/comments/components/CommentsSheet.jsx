import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {Banner, Sheet} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useDocumentDetails} from '../../../queries';
import {spacing} from '../../../theme';
import {selectActiveModel} from '../../models';
import {useComments} from '../hooks/useComments';
import {CommentComposer} from './CommentComposer';
import {CommentList} from './CommentList';
import {CommentListBanner, EmptyCommentList} from './CommentListStates';

/** The comments of the active model's document. */
export function CommentsSheet({onClose}) {
  const elementRef = useSelector(state => selectActiveModel(state)?.elementRef);
  const {name, canComment} = useDocumentDetails(elementRef);
  return (
    <Sheet title="Comments" detail={name} onClose={onClose}>
      {elementRef && (
        <DocumentComments
          key={elementRef.documentId}
          elementRef={elementRef}
          canComment={canComment}
        />
      )}
    </Sheet>
  );
}

function DocumentComments({elementRef, canComment}) {
  const {documentId} = elementRef;
  const {comments, query} = useComments(documentId, {staleTimeMs: 0});
  return (
    <>
      {comments.length > 0 ? (
        <>
          <CommentListBanner query={query} />
          <CommentList comments={comments} canComment={canComment} />
        </>
      ) : (
        <EmptyCommentList query={query} />
      )}
      {canComment ? (
        <CommentComposer elementRef={elementRef} />
      ) : (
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
