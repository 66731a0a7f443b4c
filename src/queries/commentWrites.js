import {AppError} from 'dryfit-functions/shared/AppError';
import {
  newCommentSchema,
  resolutionChangeSchema,
} from 'dryfit-functions/shared/commentSchemas';
import {convertToListedComment} from 'dryfit-functions/shared/convertToListedComment';

import {getAttachmentPath} from './commentPictures';
import {getRepliesQueryKey, getThreadsQueryKey} from './comments';

const UPLOAD_TIMEOUT_MS = 120_000;
const WRITE_OPERATIONS = [
  'attachCommentPicture',
  'postComment',
  'setThreadResolution',
];

function getListingKey(documentId, cadThreadId) {
  return cadThreadId
    ? getRepliesQueryKey(documentId, cadThreadId)
    : getThreadsQueryKey(documentId);
}

/** Applies a delivery to a cached listing, which costs no CAD call, and returns it. */
function updateListing(queryClient, queryKey, updateComments) {
  const queryState = queryClient.getQueryState(queryKey);
  const comments = updateComments(queryState?.data ?? []);
  queryClient.setQueryData(queryKey, comments, {
    updatedAt: queryState?.isInvalidated ? 0 : (queryState?.dataUpdatedAt ?? 0),
  });
  // A listing that started before the delivery would drop the change again,
  // and one that failed would now pass for complete.
  if (
    queryState?.fetchStatus === 'fetching' ||
    queryState?.status === 'error'
  ) {
    queryClient.invalidateQueries({queryKey});
  }
  return comments;
}

function updateListedComment(queryClient, queryKey, cadCommentId, getChanges) {
  updateListing(queryClient, queryKey, comments =>
    comments.map(comment =>
      comment.cadCommentId === cadCommentId
        ? {...comment, ...getChanges(comment)}
        : comment,
    ),
  );
}

/** Posts a comment entry. Resolves to `{cadCommentId, cadThreadId}`. */
export async function postComment({cad, queryClient}, entry) {
  const {id, documentId, text} = entry;
  const {cadCommentId, cadThreadId = null} = await cad.callOperation(
    'postComment',
    newCommentSchema.parse(entry),
  );
  const listing = updateListing(
    queryClient,
    getListingKey(documentId, cadThreadId),
    comments =>
      comments.some(comment => comment.id === id)
        ? comments.map(comment =>
            comment.id === id ? {...comment, text} : comment,
          )
        : [...comments, convertToListedComment({...entry, cadCommentId})],
  );
  if (cadThreadId) {
    const threadsKey = getThreadsQueryKey(documentId);
    updateListedComment(queryClient, threadsKey, cadThreadId, thread => ({
      replyCount: Math.max(thread.replyCount, listing.length),
    }));
  }
  return {cadCommentId, cadThreadId};
}

/** Uploads the file of a picture entry, and caches it as the comment's attachment. */
export async function attachCommentPicture(services, entry) {
  const {cad, crashLog, files, queryClient} = services;
  const {id, documentId, threadId, cadCommentId, picturePath} = entry;
  const pictureBase64 = await files.readBase64(picturePath).catch(error => {
    throw new AppError('comment/picture-unreadable', error.message);
  });
  const {attachment} = await cad.callOperation(
    'attachCommentPicture',
    {id, documentId, pictureBase64},
    {timeoutMs: UPLOAD_TIMEOUT_MS},
  );
  if (attachment) {
    // Without this copy the picture is downloaded when it is shown.
    await files
      .writeBase64(getAttachmentPath(documentId, attachment), pictureBase64)
      .catch(crashLog.recordError);
  }
  const listingKey = getListingKey(documentId, threadId);
  updateListedComment(queryClient, listingKey, cadCommentId, () => ({
    attachment,
  }));
}

/** Sends a resolution entry. */
export async function setThreadResolution({cad, queryClient}, entry) {
  const {cadThreadId, resolution} = await cad.callOperation(
    'setThreadResolution',
    resolutionChangeSchema.parse(entry),
  );
  const threadsKey = getThreadsQueryKey(entry.documentId);
  updateListedComment(queryClient, threadsKey, cadThreadId, () => ({
    resolution,
  }));
}

/** Lets the next write reach the server before its Retry-After has passed. */
export function clearCommentRateLimits({cad}) {
  WRITE_OPERATIONS.forEach(operation => cad.clearRateLimit(operation));
}
