import {newCommentSchema} from 'dryfit-functions/shared/commentSchemas';

import {
  selectDraft,
  selectSubmittingId,
  submitFailed,
  submitStarted,
  submitSucceeded,
} from '../commentsSlice';
import {getThreadId} from '../threadIds';
import {createEntryFields} from './createEntryFields';

const NO_PART = {partId: null, partName: null, partPoint: null};

/**
 * Moves a document's draft into the outbox: as a reply in `thread`, or else as a new
 * thread with `attachedPart` and `encodedView`, if any. The draft clears only once the
 * outbox is on disk; if the write fails, the thunk rejects and the draft stays.
 */
export function submitDraft({elementRef, attachedPart, thread, encodedView}) {
  return async (dispatch, getState, services) => {
    if (selectSubmittingId(getState())) {
      return;
    }
    const {documentId} = elementRef;
    const {text, picturePath} = selectDraft(getState(), documentId);
    const entryFields = createEntryFields(services, elementRef);
    const comment = newCommentSchema.parse({
      ...elementRef,
      ...(attachedPart ?? NO_PART),
      id: entryFields.id,
      threadId: thread && getThreadId(thread),
      elementKind: elementRef.kind,
      text,
      encodedView,
    });
    dispatch(
      submitStarted({
        ...entryFields,
        ...comment,
        type: 'comment',
        picturePath,
        editDraftText: null,
        isEdited: false,
      }),
    );
    try {
      await services.flushState();
    } catch (error) {
      dispatch(submitFailed());
      throw error;
    }
    dispatch(submitSucceeded({documentId, draftText: text}));
  };
}
