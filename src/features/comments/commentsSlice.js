import {createSelector, createSlice} from '@reduxjs/toolkit';
import {isEqual} from 'es-toolkit';

import {EMPTY_DRAFT} from './storedRecords';
import {isInThread} from './threadIds';

const UNATTEMPTED = {syncState: 'pending', attemptCount: 0, errorCode: null};

const initialState = {
  // Comments, pictures and resolutions, by id.
  outbox: {},
  // By document id.
  drafts: {},
  // The outbox entry that is being written to disk, and may not be sent yet.
  submittingId: null,
  focusedCommentId: null,
  // The CommentSnapshot that the user is drawing on.
  snapshot: null,
};

export function needsWriteAccess(entry) {
  return entry.errorCode === 'cad/write-access-required';
}

function getDraft({drafts}, documentId) {
  return drafts[documentId] ?? EMPTY_DRAFT;
}

function updateDraft(state, documentId, changes) {
  const draft = {...getDraft(state, documentId), ...changes};
  if (isEqual(draft, EMPTY_DRAFT)) {
    delete state.drafts[documentId];
  } else {
    state.drafts[documentId] = draft;
  }
}

function appendEntry({outbox}, entry) {
  const usedNumbers = Object.values(outbox).map(
    ({sequenceNumber}) => sequenceNumber,
  );
  const sequenceNumber = Math.max(0, ...usedNumbers) + 1;
  outbox[entry.id] = {...entry, ...UNATTEMPTED, sequenceNumber};
}

/** Leaves out an entry that the composer is editing, whose text is not final. */
function listFailedEntries({outbox}) {
  return Object.values(outbox).filter(
    ({syncState, editDraftText = null}) =>
      syncState === 'failed' && editDraftText === null,
  );
}

function listResolutionEntries({outbox}) {
  return Object.values(outbox).filter(({type}) => type === 'resolution');
}

/** A retry of a failed resolution would undo a later one of the same thread. */
function removeSupersededResolutions(state) {
  const entries = listResolutionEntries(state);
  for (const {id, threadId, sequenceNumber, syncState} of entries) {
    const isSuperseded = entries.some(
      other =>
        other.threadId === threadId && other.sequenceNumber > sequenceNumber,
    );
    if (syncState === 'failed' && isSuperseded) {
      delete state.outbox[id];
    }
  }
}

/** Later entries use Onshape's id, and all entries of a thread must use the same. */
function assignCadThreadId({outbox}, {id, cadCommentId}) {
  for (const entry of Object.values(outbox)) {
    if (entry.threadId === id) {
      entry.threadId = cadCommentId;
    }
  }
}

/** Whether `comment`, from a listing, shows that `entry` has taken effect. */
function isConfirmedBy(entry, comment) {
  switch (entry.type) {
    case 'resolution':
      return (
        isInThread(entry, comment) &&
        entry.isResolved === Boolean(comment.resolution)
      );
    case 'picture':
      return entry.id === comment.id && Boolean(comment.attachment);
    default:
      return entry.id === comment.id && !entry.isEdited;
  }
}

const commentsSlice = createSlice({
  name: 'comments',
  initialState,
  reducers: {
    /** Takes `documentId` and any of the fields of EMPTY_DRAFT. */
    draftChanged(state, {payload: {documentId, ...changes}}) {
      updateDraft(state, documentId, changes);
    },

    /** Cancels an empty reply, which "Comment on this part" would otherwise continue. */
    commentsClosed(state) {
      state.focusedCommentId = null;
      for (const [documentId, draft] of Object.entries(state.drafts)) {
        if (draft.text === '' && !draft.picturePath) {
          updateDraft(state, documentId, {threadId: null});
        }
      }
    },

    submitStarted(state, {payload: entry}) {
      appendEntry(state, entry);
      state.submittingId = entry.id;
    },

    submitSucceeded(state, {payload: {documentId, draftText}}) {
      // What was typed during the write stays in the draft.
      const {text} = getDraft(state, documentId);
      updateDraft(state, documentId, {
        ...EMPTY_DRAFT,
        text: text.startsWith(draftText) ? text.slice(draftText.length) : text,
      });
      state.submittingId = null;
    },

    submitFailed(state) {
      delete state.outbox[state.submittingId];
      state.submittingId = null;
    },

    resolutionQueued(state, {payload: entry}) {
      appendEntry(state, entry);
      removeSupersededResolutions(state);
    },

    attemptFailed(state, {payload: {id, errorCode, isFinal}}) {
      const entry = state.outbox[id];
      if (entry) {
        entry.attemptCount += 1;
        entry.errorCode = errorCode;
        entry.syncState = isFinal ? 'failed' : 'pending';
        removeSupersededResolutions(state);
      }
    },

    /** The server waits for an earlier attempt, which uses none of the entry's. */
    attemptDeferred(state, {payload: {id, errorCode}}) {
      if (state.outbox[id]) {
        state.outbox[id].errorCode = errorCode;
      }
    },

    /** The entry stays, in its position, if it has a picture to upload. */
    textDelivered(state, {payload: {id, cadCommentId, cadThreadId}}) {
      const entry = state.outbox[id];
      assignCadThreadId(state, {id, cadCommentId});
      if (entry?.picturePath) {
        const cadIds = {cadCommentId, threadId: cadThreadId};
        Object.assign(entry, UNATTEMPTED, cadIds, {type: 'picture'});
      } else {
        delete state.outbox[id];
      }
    },

    entriesRemoved(state, {payload: entryIds}) {
      entryIds.forEach(id => delete state.outbox[id]);
    },

    entryRetried(state, {payload: entryId}) {
      const entry = state.outbox[entryId];
      if (entry) {
        Object.assign(entry, UNATTEMPTED, {editDraftText: null});
      }
    },

    writeAccessGranted(state) {
      listFailedEntries(state)
        .filter(needsWriteAccess)
        .forEach(entry => Object.assign(entry, UNATTEMPTED));
    },

    /** A failed entry may have arrived, with only its response lost. */
    commentsListed(state, {payload: comments}) {
      for (const entry of listFailedEntries(state)) {
        if (!comments.some(comment => isConfirmedBy(entry, comment))) {
          continue;
        }
        if (entry.type === 'comment') {
          // The retry completes the server's delivery record.
          Object.assign(entry, UNATTEMPTED);
        } else {
          delete state.outbox[entry.id];
        }
      }
    },

    /** Starts or continues the edit of a failed comment. A null `text` cancels it. */
    editDraftChanged(state, {payload: {id, text}}) {
      if (state.outbox[id]?.syncState === 'failed') {
        state.outbox[id].editDraftText = text;
      }
    },

    /** Keeps the id, so that a comment which did arrive is edited, not repeated. */
    editSubmitted(state, {payload: entryId}) {
      const entry = state.outbox[entryId];
      if (entry?.editDraftText) {
        Object.assign(entry, UNATTEMPTED, {
          text: entry.editDraftText.trim(),
          editDraftText: null,
          isEdited: true,
        });
      }
    },

    /** Makes a reply whose thread is deleted the first comment of a new thread. */
    replyDetached(state, {payload: {id, newId}}) {
      const entry = state.outbox[id];
      if (entry) {
        appendEntry(state, {
          ...entry,
          id: newId,
          type: 'comment',
          threadId: null,
          cadCommentId: null,
        });
        delete state.outbox[id];
        state.submittingId = newId;
      }
    },

    detachFinished(state) {
      state.submittingId = null;
    },

    commentFocused(state, {payload: commentId}) {
      state.focusedCommentId = commentId;
    },

    snapshotChanged(state, {payload: snapshot}) {
      state.snapshot = snapshot;
    },
  },
});

export const commentsReducer = commentsSlice.reducer;

export const {
  attemptDeferred,
  attemptFailed,
  commentFocused,
  commentsClosed,
  commentsListed,
  detachFinished,
  draftChanged,
  editDraftChanged,
  editSubmitted,
  entriesRemoved,
  entryRetried,
  replyDetached,
  resolutionQueued,
  snapshotChanged,
  submitFailed,
  submitStarted,
  submitSucceeded,
  textDelivered,
  writeAccessGranted,
} = commentsSlice.actions;

/** Pending and failed entries of every document, in the order written. */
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
export const selectSnapshot = state => state.comments.snapshot;

export const selectDraft = (state, documentId) =>
  getDraft(state.comments, documentId);

/** The entry that the composer of `documentId` is editing, if any. */
export const selectEntryInEdit = (state, documentId) =>
  selectOutbox(state).find(
    entry =>
      entry.documentId === documentId &&
      entry.type === 'comment' &&
      entry.editDraftText !== null,
  );
