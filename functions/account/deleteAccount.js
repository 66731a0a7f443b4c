import {auth, firestore} from '../admin.js';
import {
  closeSession,
  removeGuest,
  sessions,
} from '../sessions/sessionRecords.js';
import {listDeletedUserIds, markUserDeleted} from './deletedUsers.js';

const BATCH_SIZE = 400;

const OWNER_FIELD_BY_COLLECTION = {
  comments: 'authorId',
  pins: 'ownerId',
  spaces: 'ownerId',
  webhookSubscriptions: 'userId',
};

const COLLECTIONS_KEYED_BY_USER = ['joinAttempts', 'users'];

async function deleteMatches(query) {
  const {docs} = await query.select().limit(BATCH_SIZE).get();
  if (docs.length > 0) {
    const batch = firestore.batch();
    docs.forEach(({ref}) => batch.delete(ref));
    await batch.commit();
    await deleteMatches(query);
  }
}

async function deleteSessionData(userId) {
  const hosted = await sessions.where('hostId', '==', userId).get();
  for (const {ref} of hosted.docs) {
    await closeSession(ref);
    await ref.delete();
  }
  const joined = await sessions
    .where('participantIds', 'array-contains', userId)
    .get();
  await Promise.all(joined.docs.map(({ref}) => removeGuest(ref, userId)));
}

async function deleteAuthUser(userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

async function deleteUserData(userId) {
  await deleteAuthUser(userId);
  await deleteSessionData(userId);
  for (const [name, field] of Object.entries(OWNER_FIELD_BY_COLLECTION)) {
    await deleteMatches(firestore.collection(name).where(field, '==', userId));
  }
  for (const name of COLLECTIONS_KEYED_BY_USER) {
    await firestore.collection(name).doc(userId).delete();
  }
}

/**
 * Deletes everything that the backend holds about the caller, and can be
 * repeated. Comments in the CAD project stay.
 */
export async function deleteAccount({userId}) {
  await markUserDeleted(userId);
  await deleteUserData(userId);
}

/**
 * Repeats the deletions of the last day. That completes one whose function
 * crashed, and removes what a call that was already running wrote afterwards.
 */
export async function finishAccountDeletions() {
  for (const userId of await listDeletedUserIds()) {
    await deleteUserData(userId);
  }
}
