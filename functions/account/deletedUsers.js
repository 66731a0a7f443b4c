import {createHash} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {firestore} from '../admin.js';
import {AppError} from '../shared/AppError.js';

// A deleted user's ID token stays valid for up to an hour.
const RECORD_LIFETIME_MS = 24 * 3_600_000;

const deletedUsers = firestore.collection('deletedUsers');

function getDeletionReceipt(userId) {
  const userIdHash = createHash('sha256').update(userId).digest('hex');
  return firestore.collection('deletionReceipts').doc(userIdHash);
}

/**
 * Writes the `deletedUsers` record, for which the rules and the functions refuse
 * `userId` until a TTL policy removes it, and a permanent receipt without the id.
 */
export function markUserDeleted(userId) {
  const expiresAt = Timestamp.fromMillis(Date.now() + RECORD_LIFETIME_MS);
  return firestore
    .batch()
    .set(deletedUsers.doc(userId), {expiresAt})
    .set(getDeletionReceipt(userId), {})
    .commit();
}

/** Resolves to whether `markUserDeleted(userId)` has ever run. */
export async function hasDeletionReceipt(userId) {
  return (await getDeletionReceipt(userId).get()).exists;
}

/** Resolves to the ids of the users whose deletion began within the last day. */
export async function listDeletedUserIds() {
  return (await deletedUsers.listDocuments()).map(({id}) => id);
}

/** Rejects with `auth/account-deleted` if `userId` has a `deletedUsers` record. */
export async function assertUserNotDeleted(userId) {
  if ((await deletedUsers.doc(userId).get()).exists) {
    throw new AppError('auth/account-deleted', `User ${userId} is deleted.`);
  }
}
