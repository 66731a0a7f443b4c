import {convertToListedComment} from 'dryfit-functions/shared/convertToListedComment';
import {partition} from 'es-toolkit';

import {isInThread} from './threadIds';

/**
 * A comment or a reply, from Onshape's listing or from the outbox.
 *
 * @typedef {object} Comment
 * @property {string} id The author's UUID, or Onshape's id for a comment written there.
 * @property {?string} cadCommentId Null until its text is delivered.
 * @property {string} text
 * @property {?string} authorName
 * @property {number} createdAt Epoch milliseconds.
 * @property {?{id: string, extension: string}} attachment Its picture in Onshape.
 * @property {?string} picturePath Its picture on this phone, until that is delivered.
 * @property {'pending' | 'failed' | 'saved'} syncState
 * @property {?object} outboxEntry What is still unsent: its text or its picture.
 */

/**
 * A Comment that starts a thread, with these fields added. The `part` fields and
 * `markerNumber` are null without an attached part or subassembly.
 *
 * @typedef {object} Thread
 * @property {?string} elementId Null for a comment written in Onshape.
 * @property {?string} partId The occurrence path in that element.
 * @property {?string} partName
 * @property {?number[]} partPoint In the part's frame, in metres. Null is its centre.
 * @property {boolean} [hasView] Whether its author's view of the model was stored.
 * @property {?string} [encodedView] That view, unless the listing left it out.
 * @property {?number} markerNumber From 1. Resolving a thread renumbers none.
 * @property {number} replyCount Of the replies in Onshape.
 * @property {object[]} replyEntries The unsent replies.
 * @property {?{resolvedAt: ?number, resolverName: ?string}} resolution Null while open.
 *   A pending resolution or reopening is applied; a failed one is not.
 * @property {?object} resolutionEntry The latest unsent resolution or reopening.
 * @property {boolean} canResolve Whether Onshape lets this user resolve and reopen it.
 */

function applyEntry(comment, entry = null) {
  return {
    ...comment,
    text: entry?.text ?? comment.text,
    picturePath: entry?.picturePath ?? null,
    syncState: entry?.syncState ?? 'saved',
    outboxEntry: entry,
  };
}

/** Returns the saved Comments followed by the unsent ones. */
export function mergeComments(savedComments, entries) {
  const savedIds = new Set(savedComments.map(comment => comment.id));
  // Any other entry with a listed id has lost only its response.
  const incompleteEntries = entries.filter(
    entry => entry.isEdited || entry.picturePath,
  );
  return [
    ...savedComments.map(comment =>
      applyEntry(
        comment,
        incompleteEntries.find(entry => entry.id === comment.id),
      ),
    ),
    ...entries
      .filter(entry => !savedIds.has(entry.id))
      .map(entry => applyEntry(convertToListedComment(entry), entry)),
  ];
}

function getResolution(thread, entry) {
  if (entry?.syncState !== 'pending') {
    return thread.resolution;
  }
  return entry.isResolved
    ? {resolvedAt: entry.createdAt, resolverName: entry.authorName}
    : null;
}

/**
 * Returns a document's Threads, oldest first. An unsent reply whose thread is not
 * listed is returned as a Thread, so that it stays visible.
 */
export function mergeThreads({documentId, savedThreads, outbox}) {
  const [resolutionEntries, commentEntries] = partition(
    outbox.filter(entry => entry.documentId === documentId),
    entry => entry.type === 'resolution',
  );
  const knownThreads = [...savedThreads, ...commentEntries];
  const [replyEntries, threadEntries] = partition(commentEntries, entry =>
    knownThreads.some(thread => isInThread(entry, thread)),
  );
  let markerCount = 0;
  return mergeComments(savedThreads, threadEntries).map(thread => {
    const isOwnEntry = entry => isInThread(entry, thread);
    const resolutionEntry = resolutionEntries.findLast(isOwnEntry) ?? null;
    return {
      ...thread,
      markerNumber: thread.partId === null ? null : (markerCount += 1),
      replyEntries: replyEntries.filter(isOwnEntry),
      resolution: getResolution(thread, resolutionEntry),
      resolutionEntry,
    };
  });
}
