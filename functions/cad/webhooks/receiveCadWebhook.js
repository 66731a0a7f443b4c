import {FieldValue} from 'firebase-admin/firestore';
import {notifyCommentPosted} from '../../sessions/notifyCommentPosted.js';
import {
  CHANGE_EVENT,
  COMMENT_EVENT,
  computeHash,
  readSubscription,
  subscriptions,
} from './subscriptions.js';

const REGISTER_EVENT = 'webhook.register';
const DATA_PATTERN = /^(?<recordId>[0-9a-f]{64})\.(?<secret>[0-9a-f]{64})$/;

/** Applies a delivery to its record and returns the HTTP status to send. */
async function applyDelivery({event, data}) {
  const match = typeof data === 'string' && DATA_PATTERN.exec(data);
  if (!match) {
    return 400;
  }
  const reference = subscriptions.doc(match.groups.recordId);
  const {secretHash, hookState, documentId} = await readSubscription(reference);
  if (secretHash !== computeHash(match.groups.secret)) {
    // An error status makes Onshape cancel a replaced or orphaned hook.
    return 410;
  }
  const isConfirmation =
    event === REGISTER_EVENT && hookState === 'unconfirmed';
  // A confirmation counts as a change, since an edit can precede the hook.
  if (event === CHANGE_EVENT || isConfirmation) {
    await reference.update({
      hookState: 'trusted',
      changeCount: FieldValue.increment(1),
    });
  } else if (event === COMMENT_EVENT) {
    await notifyCommentPosted(documentId);
  }
  return 200;
}

/** Handles a webhook delivery, which is only ever a cue to ask Onshape. */
export async function receiveCadWebhook(request, response) {
  response.sendStatus(await applyDelivery(request.body ?? {}));
}
