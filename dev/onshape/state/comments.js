import {HttpError} from '../HttpError.js';
import {createRandomId} from '../ids.js';

/** Appends a comment, or a reply when `parentId` names a comment. */
export function addComment(
  document,
  author,
  {
    message,
    parentId = null,
    elementId = null,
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
    versionId,
    createdAt,
  };
  document.comments.push(comment);
  return comment;
}
