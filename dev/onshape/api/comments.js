import {omit} from 'es-toolkit';
import {z} from 'zod';
import {createAccessError, HttpError, parseInput} from '../HttpError.js';
import {
  addComment,
  getComment,
  setAttachment,
  setMessage,
  setResolution,
} from '../state/comments.js';
import {getPermittedDocument} from '../state/documents.js';
import {WRITE_SCOPE} from '../state/grants.js';
import {announceEvent, COMMENT_EVENT} from '../state/webhooks.js';
import {
  createPagingFields,
  formatPage,
  formatTimestamp,
  formatUser,
} from './formats.js';
import {createBytesReply} from './Reply.js';
import {getElement} from './resolveTarget.js';

const ATTACHMENT_TYPES = ['image/jpeg', 'image/png', 'image/gif'];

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
  elementOccurrence: z.string().optional(),
  coordinates: z
    .object({x: z.number(), y: z.number(), z: z.number()})
    .optional(),
  parentId: z.string().optional(),
});

/** A missing scope has the status and the body of a missing permission. */
function assertWriteScope(scopes) {
  if (!scopes.includes(WRITE_SCOPE)) {
    throw createAccessError();
  }
}

function isAuthor({comment}, account) {
  return comment.authorId === account.id;
}

function canResolve(target, account) {
  return isAuthor(target, account) || target.document.owner === account;
}

function getReadableComment({state, account, params}) {
  const target = getComment(state, params.cid);
  getPermittedDocument(state, account, target.document.id, 'READ');
  return target;
}

function getWritableComment(call, isPermitted) {
  assertWriteScope(call.scopes);
  const target = getReadableComment(call);
  getPermittedDocument(call.state, call.account, target.document.id, 'COMMENT');
  if (!isPermitted(target, call.account)) {
    throw createAccessError();
  }
  return target;
}

function formatComment({document, comment}, account) {
  const {id, message, parentId, elementId, versionId} = comment;
  const {elementOccurrence, coordinates, resolved, reopened, attachment} =
    comment;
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
    elementOccurrences: elementOccurrence ? [elementOccurrence] : [],
    coordinates,
    state: comment.state,
    canResolveOrReopen: canResolve({document, comment}, account),
    resolvedAt: resolved && formatTimestamp(resolved.time),
    resolvedBy: resolved && formatUser(resolved.user),
    reopenedAt: reopened && formatTimestamp(reopened.time),
    reopenedBy: reopened && formatUser(reopened.user),
    attachment: attachment && omit(attachment, ['base64']),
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
    formatItem: comment => formatComment({document, comment}, account),
    url: `${settings.apiUrl}/comments`,
    query,
    offset,
    limit,
  });
}

/** As in Onshape there is no idempotency key: each call adds a comment. */
export function createComment({state, account, scopes, body}) {
  if (account.needsWriteScopeToComment) {
    assertWriteScope(scopes);
  }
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
  return formatComment({document, comment}, account);
}

export function getCommentInfo(call) {
  return formatComment(getReadableComment(call), call.account);
}

export function updateComment(call) {
  const target = getWritableComment(call, isAuthor);
  const {message} = parseInput(
    commentBodySchema.pick({message: true}),
    call.body,
  );
  setMessage(target, message);
  return formatComment(target, call.account);
}

function changeResolution(call, isResolved) {
  const target = getWritableComment(call, canResolve);
  setResolution(target, call.account, isResolved);
  return formatComment(target, call.account);
}

export const resolveComment = call => changeResolution(call, true);
export const reopenComment = call => changeResolution(call, false);

export async function addAttachment(call) {
  const target = getWritableComment(call, isAuthor);
  const form = await new Response(call.body, {
    headers: call.headers,
  }).formData();
  const file = form.get('file');
  if (!ATTACHMENT_TYPES.includes(file?.type)) {
    throw new HttpError(400, 'The file must be a JPEG, PNG or GIF.');
  }
  setAttachment(target, {
    base64: Buffer.from(await file.arrayBuffer()).toString('base64'),
    fileName: file.name,
    mimeType: file.type,
  });
  return formatComment(target, call.account);
}

export function getAttachment(call) {
  const {attachment} = getReadableComment(call).comment;
  if (attachment?.id !== call.params.fdid) {
    throw new HttpError(404, `No attachment has the id "${call.params.fdid}".`);
  }
  return createBytesReply(
    Buffer.from(attachment.base64, 'base64'),
    attachment.mimeType,
  );
}
