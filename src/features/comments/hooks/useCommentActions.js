import {useMemo} from 'react';
import {useDispatch} from 'react-redux';

import {useConfirm, useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {
  commentDequeued,
  commentMovedToDraft,
  commentRetried,
} from '../commentsSlice';
import {revealAttachedPart} from '../revealAttachedPart';

const MISSING_PART_TEXTS = {
  partNotFound: 'is no longer in this model.',
  elementNotLoaded: 'is in a tab that isn’t open in this space.',
};

const DISCARD_CONFIRMATION = {
  title: 'Discard this comment?',
  message: 'Dryfit stops sending it to Onshape, and its text is deleted.',
  confirmTitle: 'Discard comment',
  isDestructive: true,
};

/** Returns what a row can do with its comment. The object keeps its identity. */
export function useCommentActions() {
  const dispatch = useDispatch();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const {sharing} = useServices();

  return useMemo(
    () => ({
      showPart(comment) {
        const outcome = dispatch(revealAttachedPart(comment, {isFramed: true}));
        if (outcome !== 'selected') {
          const message = `${comment.partName} ${MISSING_PART_TEXTS[outcome]}`;
          showToast({message});
        }
      },

      retryComment: comment => dispatch(commentRetried(comment.id)),

      async copyComment(comment) {
        try {
          await sharing.copyText(comment.text);
          showToast({tone: 'positive', message: 'Comment copied.'});
        } catch (error) {
          showToast({tone: 'error', message: getErrorMessage(error)});
        }
      },

      editComment(comment) {
        dispatch(commentMovedToDraft(comment.id));
        // The composer attaches the selected part.
        if (comment.partId !== null) {
          dispatch(revealAttachedPart(comment, {isFramed: false}));
        }
      },

      async discardComment(comment) {
        if (await requestConfirmation(DISCARD_CONFIRMATION)) {
          dispatch(commentDequeued(comment.id));
        }
      },
    }),
    [dispatch, requestConfirmation, sharing, showToast],
  );
}
