import {HttpError} from '../HttpError.js';
import {createRandomId} from '../ids.js';

export const COMMENT_STATES = {open: 0, resolved: 1, reopened: 2};

function logEvent(document, type, {id, message, parentId}) {
  document.commentEvents.push({type, commentId: id, parentId, message});
}

/** Returns `{document, comment}`, or throws status 404. */
export function getComment(state, commentId) {
  for (const document of state.documents.values()) {
    const comment = document.comments.find(({id}) => id === commentId);
    if (comment) {
      return {document, comment};
    }
  }
  throw new HttpError(404, `No comment has the id "${commentId}".`);
}

/** Appends a comment, or a reply when `parentId` names a comment. */
export function addComment(
  document,
  author,
  {
    message,
    parentId = null,
    elementId = null,
    elementOccurrence = null,
    coordinates = null,
    versionId = null,
    createdAt = Date.now(),
  },
) {
  if (parentId && !document.comments.some(({id}) => id === parentId)) {
    throw new HttpError(400, `No comment has the parentId "${parentId}".`);
  }
  const comment = {
    id: createRandomId(),
    authorId: author.id,
    authorName: author.name,
    message,
    parentId,
    elementId,
    elementOccurrence,
    coordinates,
    versionId,
    createdAt,
    state: COMMENT_STATES.open,
    // Each is `{time, user}`, and stays set after the opposite change.
    resolved: null,
    reopened: null,
    attachment: null,
  };
  document.comments.push(comment);
  logEvent(document, 'create', comment);
  return comment;
}

export function setMessage({document, comment}, message) {
  comment.message = message;
  logEvent(document, 'edit', comment);
}

export function setResolution({document, comment}, {id, name}, isResolved) {
  const stateName = isResolved ? 'resolved' : 'reopened';
  comment.state = COMMENT_STATES[stateName];
  comment[stateName] = {time: Date.now(), user: {id, name}};
  logEvent(document, isResolved ? 'resolve' : 'reopen', comment);
}

export function setAttachment(
  {document, comment},
  {base64, fileName = 'picture.png', mimeType = 'image/png'},
) {
  comment.attachment = {id: createRandomId(), fileName, mimeType, base64};
  logEvent(document, 'attach', comment);
}

/** Removes a comment with its replies. */
export function deleteComment({document, comment}) {
  document.comments = document.comments.filter(
    ({id, parentId}) => id !== comment.id && parentId !== comment.id,
  );
}
