import {createHash} from 'node:crypto';
import {firestore} from '../../admin.js';

export const CHANGE_EVENT = 'onshape.model.lifecycle.changed';
export const COMMENT_EVENT = 'onshape.comment.create';

export const subscriptions = firestore.collection('webhookSubscriptions');

// `hookState` is one of:
// - 'unconfirmed': no delivery has arrived yet; any delivery makes it trusted.
// - 'trusted': the absence of a delivery means the absence of a change.
// - 'unproven': a change went unannounced; only CHANGE_EVENT restores trust.
const INITIAL_RECORD = {
  hookState: 'unconfirmed',
  webhookId: null,
  secretHash: null,
  registeredAtMs: 0,
  changeCount: 0,
  checkedChangeCount: 0,
  checkedAtMs: 0,
  microversionId: null,
};

/** Returns the SHA-256 of `text` in hexadecimal. */
export function computeHash(text) {
  return createHash('sha256').update(text).digest('hex');
}

/** Returns the record of one user and workspace. Users never share one. */
export function getSubscriptionReference({userId, documentId, workspaceId}) {
  return subscriptions.doc(
    computeHash(`${documentId}/${workspaceId}/${userId}`),
  );
}

/** Returns the record at `reference`, with initial values for absent fields. */
export async function readSubscription(reference) {
  const snapshot = await reference.get();
  return {...INITIAL_RECORD, ...snapshot.data()};
}
