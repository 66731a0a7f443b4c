import {z} from 'zod';
import {HttpError, parseInput} from '../HttpError.js';
import {addComment} from '../state/comments.js';
import {getPermittedDocument} from '../state/documents.js';
import {announceEvent, COMMENT_EVENT} from '../state/webhooks.js';
import {
  createPagingFields,
  formatPage,
  formatTimestamp,
  formatUser,
} from './formats.js';
import {getElement} from './resolveTarget.js';

// Keyed by Onshape's `filter`: top-level, replies to `pid`, and on element `eid`.
const COMMENT_FILTERS = {
  0: comment => comment.parentId === null,
  1: (comment, {pid}) => comment.parentId === pid,
  2: (comment, {eid}) => comment.elementId === eid,
};

const listQuerySchema = z.object({
  did: z.string(),
  filter: z.enum(Object.keys(COMMENT_FILTERS)).default('0'),
  sortColumn: z.literal('createdAt').optional(),
  sortOrder: z.enum(['asc', 'desc']).default('asc'),
  ...createPagingFields({defaultLimit: 20, maxLimit: 200}),
});

const commentBodySchema = z.object({
  documentId: z.string(),
  objectId: z.string(),
  message: z.string().min(1),
  workspaceId: z.string().optional(),
  versionId: z.string().optional(),
  elementId: z.string().optional(),
  parentId: z.string().optional(),
});

function formatComment(document, comment) {
  const {id, message, parentId, elementId, versionId} = comment;
  const replies = document.comments.filter(reply => reply.parentId === id);
  return {
    id,
    message,
    parentId,
    elementId,
    versionId,
    documentId: document.id,
    workspaceId: versionId ? null : document.workspaceId,
    user: formatUser({id: comment.authorId, name: comment.authorName}),
    createdAt: formatTimestamp(comment.createdAt),
    topLevel: parentId === null,
    replyCount: replies.length,
    state: 0,
    attachment: null,
  };
}

export function listComments({state, settings, account, query}) {
  const {did, filter, sortOrder, offset, limit} = parseInput(
    listQuerySchema,
    query,
  );
  const document = getPermittedDocument(state, account, did, 'READ');
  const comments = document.comments
    .filter(comment => COMMENT_FILTERS[filter](comment, query))
    .sort((first, second) => first.createdAt - second.createdAt);
  return formatPage({
    items: sortOrder === 'asc' ? comments : comments.reverse(),
    formatItem: comment => formatComment(document, comment),
    url: `${settings.apiUrl}/comments`,
    query,
    offset,
    limit,
  });
}

/** As in Onshape there is no idempotency key: each call adds a comment. */
export function createComment({state, account, body}) {
  const fields = parseInput(commentBodySchema, body);
  const {documentId, workspaceId, versionId, elementId} = fields;
  const document = getPermittedDocument(state, account, documentId, 'COMMENT');
  if (
    workspaceId !== document.workspaceId &&
    !document.versions.some(({id}) => id === versionId)
  ) {
    throw new HttpError(400, 'A valid workspaceId or versionId is required.');
  }
  if (elementId) {
    getElement(document, elementId);
  }
  const comment = addComment(document, account, fields);
  announceEvent(state, document, COMMENT_EVENT);
  return formatComment(document, comment);
}
