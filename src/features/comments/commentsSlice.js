import {createSelector, createSlice} from '@reduxjs/toolkit';
import {newCommentSchema} from 'dryfit-functions/shared/commentSchemas';
import {z} from 'zod';

const outboxEntrySchema = newCommentSchema.extend({
  authorId: z.string(),
  authorName: z.string().nullable(),
  createdAt: z.number(),
  // Orders the outbox even if the phone's clock changes.
  sequenceNumber: z.number(),
  syncState: z.enum(['pending', 'failed']),
  attemptCount: z.number(),
  errorCode: z.string().nullable(),
});

export const commentsCollections = [
  {field: 'outbox', schema: outboxEntrySchema},
  {field: 'drafts', schema: z.object({text: z.string()})},
];

const UNATTEMPTED = {syncState: 'pending', attemptCount: 0, errorCode: null};

const initialState = {
  // By comment id.
  outbox: {},
  // By document id.
  drafts: {},
  // The outbox entry that is being written to disk, and may not be sent yet.
  submittingId: null,
  focusedCommentId: null,
};

function getDraftText({drafts}, documentId) {
  return drafts[documentId]?.text ?? '';
}

function setDraftText({drafts}, documentId, text) {
  if (text === '') {
    delete drafts[documentId];
  } else {
    drafts[documentId] = {text};
  }
}

function retryIfFailed({outbox}, commentId) {
  if (outbox[commentId]?.syncState === 'failed') {
    Object.assign(outbox[commentId], UNATTEMPTED);
  }
}

const commentsSlice = createSlice({
  name: 'comments',
  initialState,
  reducers: {
    draftChanged(state, {payload: {documentId, text}}) {
      setDraftText(state, documentId, text);
    },

    submitStarted(state, {payload: comment}) {
      const usedNumbers = Object.values(state.outbox).map(
        entry => entry.sequenceNumber,
      );
      const sequenceNumber = Math.max(0, ...usedNumbers) + 1;
      state.outbox[comment.id] = {...comment, ...UNATTEMPTED, sequenceNumber};
      state.submittingId = comment.id;
    },

    submitSucceeded(state, {payload: {documentId, draftText}}) {
      // What was typed during the write stays in the draft.
      const text = getDraftText(state, documentId);
      if (text.startsWith(draftText)) {
        setDraftText(state, documentId, text.slice(draftText.length));
      }
      state.submittingId = null;
    },

    submitFailed(state) {
      delete state.outbox[state.submittingId];
      state.submittingId = null;
    },

    attemptFailed(state, {payload: {id, errorCode, isFinal}}) {
      const entry = state.outbox[id];
      if (entry) {
        entry.attemptCount += 1;
        entry.errorCode = errorCode;
        entry.syncState = isFinal ? 'failed' : 'pending';
      }
    },

    commentRetried(state, {payload: commentId}) {
      retryIfFailed(state, commentId);
    },

    /** A failed comment that Onshape lists did arrive; a retry confirms it. */
    commentsListed(state, {payload: commentIds}) {
      commentIds.forEach(commentId => retryIfFailed(state, commentId));
    },

    commentDequeued(state, {payload: commentId}) {
      delete state.outbox[commentId];
    },

    commentMovedToDraft(state, {payload: commentId}) {
      const entry = state.outbox[commentId];
      if (entry?.syncState === 'failed') {
        const texts = [entry.text, getDraftText(state, entry.documentId)];
        setDraftText(state, entry.documentId, texts.filter(Boolean).join('\n'));
        delete state.outbox[commentId];
      }
    },

    commentFocused(state, {payload: commentId}) {
      state.focusedCommentId = commentId;
    },
  },
});

export const commentsReducer = commentsSlice.reducer;

export const {
  attemptFailed,
  commentDequeued,
  commentFocused,
  commentMovedToDraft,
  commentRetried,
  commentsListed,
  draftChanged,
  submitFailed,
  submitStarted,
  submitSucceeded,
} = commentsSlice.actions;

/** Pending and failed comments of every document, in the order written. */
export const selectOutbox = createSelector(
  [state => state.comments.outbox],
  outbox =>
    Object.values(outbox).sort(
      (first, second) => first.sequenceNumber - second.sequenceNumber,
    ),
);

export const selectUnsentCommentCount = state => selectOutbox(state).length;
export const selectSubmittingId = state => state.comments.submittingId;
export const selectFocusedCommentId = state => state.comments.focusedCommentId;

export const selectDraftText = (state, documentId) =>
  getDraftText(state.comments, documentId);
