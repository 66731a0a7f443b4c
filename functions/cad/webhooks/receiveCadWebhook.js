import {FieldValue} from 'firebase-admin/firestore';
import {notifyCommentPosted} from '../../sessions/notifyCommentPosted.js';
import {cadIdSchema} from '../../shared/cadSchemas.js';
import {
  CHANGE_EVENT,
  COMMENT_EVENT,
  computeHash,
  readSubscription,
  subscriptions,
} from './subscriptions.js';

const REGISTER_EVENT = 'webhook.register';
const DATA_PATTERN = /^(?<recordId>[0-9a-f]{64})\.(?<secret>[0-9a-f]{64})$/;

async function applyEvent(event, reference, {hookState, documentId}) {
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
}

/** Finds the record by `webhookId`, which only Onshape and the hook's owner have. */
async function applyDeliveryWithoutData({event, webhookId}) {
  if (!cadIdSchema.safeParse(webhookId).success) {
    return;
  }
  const {docs} = await subscriptions
    .where('webhookId', '==', webhookId)
    .limit(1)
    .get();
  for (const snapshot of docs) {
    await applyEvent(event, snapshot.ref, snapshot.data());
  }
}

/** Applies a delivery to its record and returns the HTTP status to send. */
async function applyDelivery({event, data, webhookId}) {
  // An error status makes Onshape cancel the hook. An unknown `webhookId` is no
  // reason for that, because `webhook.register` can arrive before it is saved.
  if (!data) {
    await applyDeliveryWithoutData({event, webhookId});
    return 200;
  }
  const match = typeof data === 'string' && DATA_PATTERN.exec(data);
  if (!match) {
    return 400;
  }
  const reference = subscriptions.doc(match.groups.recordId);
  const record = await readSubscription(reference);
  if (record.secretHash !== computeHash(match.groups.secret)) {
    // The hook was replaced, or its record has expired.
    return 410;
  }
  await applyEvent(event, reference, record);
  return 200;
}

/** Handles a webhook delivery, which only makes the next check read Onshape. */
export async function receiveCadWebhook(request, response) {
  response.sendStatus(await applyDelivery(request.body ?? {}));
}
