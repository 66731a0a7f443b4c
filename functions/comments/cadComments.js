import {LRUCache} from 'lru-cache';
import {z} from 'zod';
import {parseResponse, timestampSchema} from '../cad/onshape/parseResponse.js';
import {AppError} from '../shared/AppError.js';

const PAGE_SIZE = 200;
const REPLIES_FILTER = 1;
const ELEMENT_REJECTION_STATUSES = [400, 404];

const cadCommentSchema = z.object({
  id: z.string(),
  message: z
    .string()
    .nullish()
    .transform(message => message ?? ''),
  createdAt: timestampSchema,
  user: z.object({id: z.string(), name: z.string().nullish()}).nullish(),
  parentId: z.string().nullish(),
  replyCount: z.number().nullish(),
});

const pageSchema = z.object({
  items: z.array(cadCommentSchema),
  next: z.string().nullish(),
});

// Each thread costs a CAD call, and a session refetches after every comment.
const repliesCache = new LRUCache({max: 5000, ttl: 10 * 60_000});

async function fetchAllPages(onshape, query) {
  const comments = [];
  let page;
  do {
    const paging = {offset: comments.length, limit: PAGE_SIZE};
    const body = await onshape.getJson('/comments', {...query, ...paging});
    page = parseResponse(pageSchema, body);
    comments.push(...page.items);
  } while (page.next && page.items.length > 0);
  return comments;
}

/** Returns a document's comments without their replies, oldest first. */
export function fetchTopLevelComments(onshape, documentId) {
  return fetchAllPages(onshape, {did: documentId});
}

/** Returns the replies to `parent`, from a cache while their count is the same. */
export async function fetchReplies({onshape, userId, documentId}, parent) {
  if (!parent.replyCount) {
    return [];
  }
  const cacheKey = [userId, parent.id, parent.replyCount].join();
  let replies = repliesCache.get(cacheKey);
  if (!replies) {
    const query = {did: documentId, pid: parent.id, filter: REPLIES_FILTER};
    replies = await fetchAllPages(onshape, query);
    repliesCache.set(cacheKey, replies);
  }
  return replies;
}

/** Returns the Onshape user id of the client's token. */
export async function fetchCadUserId(onshape) {
  const body = await onshape.getJson('/users/sessioninfo');
  return parseResponse(z.object({id: z.string()}), body).id;
}

/**
 * Posts `message` on the element, or on the document if Onshape rejects the
 * element, as it may have been deleted. Returns the CAD comment's id.
 */
export async function createCadComment(onshape, target, message) {
  const {documentId, workspaceId, versionId, elementId} = target;
  try {
    const body = await onshape.postJson('/comments', {
      documentId,
      objectId: documentId,
      ...(versionId ? {versionId} : {workspaceId}),
      elementId,
      message,
    });
    return parseResponse(cadCommentSchema.pick({id: true}), body).id;
  } catch (error) {
    const status = error.details?.status;
    if (elementId && ELEMENT_REJECTION_STATUSES.includes(status)) {
      const documentTarget = {documentId, workspaceId, versionId};
      return createCadComment(onshape, documentTarget, message);
    }
    if (status === 403) {
      throw new AppError('comment/not-permitted', error.message);
    }
    throw error;
  }
}
