import {isEqual, uniqWith} from 'es-toolkit';
import {z} from 'zod';
import {encodePath} from '../cad/encodePath.js';
import {parseResponse} from '../cad/onshape/parseResponse.js';
import {getDocument} from '../cad/operations/getDocument.js';
import {AppError} from '../shared/AppError.js';
import {cadCommentSchema} from './cadComments.js';
import {runWithWriteLease} from './runWithWriteLease.js';

const LOCATION_REJECTION_STATUSES = [400, 404];

/**
 * Runs `sendWrite` under its lease. Onshape sends status 403 both for a missing
 * permission and for a missing scope, so the document's permissions select the error.
 */
async function runWrite({onshape, documentId, recordId}, writeName, sendWrite) {
  try {
    return await runWithWriteLease(recordId, writeName, sendWrite);
  } catch (error) {
    if (error.details?.status !== 403) {
      throw error;
    }
    const {canComment} = await getDocument({onshape, parameters: {documentId}});
    throw new AppError(
      canComment ? 'cad/write-access-required' : 'comment/not-permitted',
      error.message,
    );
  }
}

/** Returns the fields that locate `comment` in Onshape, most precise first. */
function listLocations({elementId, elementKind, partId, partPoint}) {
  const [x, y, z] = partPoint ?? [];
  const anchors = {
    // Only in an assembly is `partId` an occurrence path.
    ...(partId && elementKind === 'assembly' && {elementOccurrence: partId}),
    ...(partPoint && {coordinates: {x, y, z}}),
  };
  return uniqWith([{elementId, ...anchors}, {elementId}, {}], isEqual);
}

async function postAtFirstAccepted(onshape, body, [location, ...fallbacks]) {
  try {
    return await onshape.postJson('/comments', {...body, ...location});
  } catch (error) {
    const status = error.details?.status;
    if (fallbacks.length > 0 && LOCATION_REJECTION_STATUSES.includes(status)) {
      return postAtFirstAccepted(onshape, body, fallbacks);
    }
    throw error;
  }
}

/**
 * Posts `message` and returns the CAD comment's id. If Onshape rejects the request,
 * it is repeated without the anchors, then without the element, which may be deleted.
 */
export async function createCadComment(
  context,
  {comment, cadThreadId, message},
) {
  const {documentId, workspaceId, versionId} = comment;
  const body = await runWrite(context, 'create', () =>
    postAtFirstAccepted(
      context.onshape,
      {
        documentId,
        objectId: documentId,
        ...(versionId ? {versionId} : {workspaceId}),
        message,
      },
      cadThreadId ? [{parentId: cadThreadId}] : listLocations(comment),
    ),
  );
  return parseResponse(z.object({id: z.string()}), body).id;
}

/** Replaces the message of `cadCommentId`. */
export async function updateCadMessage(context, cadCommentId, message) {
  const path = encodePath`/comments/${cadCommentId}`;
  const body = {id: cadCommentId, documentId: context.documentId, message};
  await runWrite(context, 'edit', () => context.onshape.postJson(path, body));
}

/** Resolves or reopens `cadThreadId`, and returns its first comment. */
export async function updateCadResolution(context, cadThreadId, isResolved) {
  const action = isResolved ? 'resolve' : 'reopen';
  const path = encodePath`/comments/${cadThreadId}/${action}`;
  const body = await runWrite(context, action, () =>
    context.onshape.postJson(path),
  );
  return parseResponse(cadCommentSchema, body);
}

/** Attaches a picture in `format` (jpeg, png or gif), and returns the comment. */
export async function uploadCadPicture(context, cadCommentId, {bytes, format}) {
  const form = new FormData();
  const file = new Blob([bytes], {type: `image/${format}`});
  form.set('file', file, `picture.${format}`);
  // Onshape's changelog requires this field, which its OpenAPI document lacks.
  form.set('isMarkup', 'false');
  const path = encodePath`/comments/${cadCommentId}/attachment`;
  const body = await runWrite(context, 'attach', () =>
    context.onshape.postForm(path, form),
  );
  return parseResponse(cadCommentSchema, body);
}
