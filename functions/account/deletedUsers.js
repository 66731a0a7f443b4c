import {Timestamp} from 'firebase-admin/firestore';
import {firestore} from '../admin.js';
import {AppError} from '../shared/AppError.js';

// A deleted user's ID token stays valid for up to an hour.
const RECORD_LIFETIME_MS = 24 * 3_600_000;

const deletedUsers = firestore.collection('deletedUsers');

/** Makes the rules and the functions refuse `userId`. A TTL policy ends it. */
export function markUserDeleted(userId) {
  const expiresAt = Timestamp.fromMillis(Date.now() + RECORD_LIFETIME_MS);
  return deletedUsers.doc(userId).set({expiresAt});
}

/** Resolves to whether the deletion of `userId` began within the last day. */
export async function isUserMarkedDeleted(userId) {
  return (await deletedUsers.doc(userId).get()).exists;
}

/** Resolves to the ids of the users who are marked as deleted. */
export async function listDeletedUserIds() {
  return (await deletedUsers.listDocuments()).map(({id}) => id);
}

/** Rejects with `auth/account-deleted` if `userId` is marked as deleted. */
export async function assertUserNotDeleted(userId) {
  if (await isUserMarkedDeleted(userId)) {
    throw new AppError('auth/account-deleted', `User ${userId} is deleted.`);
  }
}
