import {z} from 'zod';
import {fetchCommentsWithRecords} from '../../comments/fetchCommentsWithRecords.js';
import {formatThread} from '../../comments/formatComments.js';
import {cadIdSchema} from '../../shared/cadSchemas.js';

// About 200 ordinary views. A phone caches a listing of up to 600,000 characters.
const MAX_LISTED_VIEWS_LENGTH = 100_000;

export const parametersSchema = z.object({documentId: cadIdSchema});

/** Keeps the newest views that fit the limit. `getCommentView` returns the others. */
function limitViews(threads) {
  let remainingLength = MAX_LISTED_VIEWS_LENGTH;
  return threads
    .toReversed()
    .map(thread => {
      const length = thread.encodedView?.length ?? 0;
      if (length > remainingLength) {
        return {...thread, encodedView: null};
      }
      remainingLength -= length;
      return thread;
    })
    .toReversed();
}

/**
 * Returns `{comments}`: the first comment of each thread, open or resolved, oldest
 * first. Replies cost a CAD call for each thread, so `listReplies` returns them.
 */
export async function listComments({onshape, userId, parameters}) {
  const context = {onshape, userId, documentId: parameters.documentId};
  const cadComments = await fetchCommentsWithRecords(context, null);
  return {comments: limitViews(cadComments.map(formatThread))};
}
