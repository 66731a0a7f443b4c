import {newCommentSchema} from 'dryfit-functions/shared/commentSchemas';

import {
  selectDraftText,
  selectSubmittingId,
  submitFailed,
  submitStarted,
  submitSucceeded,
} from '../commentsSlice';

const NO_ATTACHMENT = {partId: null, partName: null, partPoint: null};

/**
 * Moves a document's draft into the outbox. The draft clears only once the
 * outbox is on disk; if the write fails, the thunk rejects and the draft stays.
 */
export function submitDraft({elementRef, attachment}) {
  return async (dispatch, getState, services) => {
    const {auth, cad, createUuid, flushState, user} = services;
    if (selectSubmittingId(getState())) {
      return;
    }
    const {documentId} = elementRef;
    const draftText = selectDraftText(getState(), documentId);
    const comment = newCommentSchema.parse({
      ...elementRef,
      ...(attachment ?? NO_ATTACHMENT),
      id: createUuid(),
      text: draftText,
    });
    dispatch(
      submitStarted({
        ...comment,
        authorId: user.id,
        authorName:
          cad.getLink()?.accountName ?? auth.getState().user.displayName,
        createdAt: Date.now(),
      }),
    );
    try {
      await flushState();
    } catch (error) {
      dispatch(submitFailed());
      throw error;
    }
    dispatch(submitSucceeded({documentId, draftText}));
  };
}
