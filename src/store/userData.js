import {z} from 'zod';

import {createRecordStorage} from './recordStorage';

export function getUserKeyPrefix(userId) {
  return `dryfit/${userId}/`;
}

export function createUserFileStore({createFileStore}, userId) {
  return createFileStore(`users/${userId}`);
}

/** Removes the user's records and files. Their scope must not be open. */
export async function eraseUserData(services, userId) {
  await createRecordStorage(
    services.keyValueStorage,
    getUserKeyPrefix(userId),
  ).removeAllRecords();
  await createUserFileStore(services, userId).removePath('');
}

// Outside the user's key prefix, so that a marker outlasts a partial erase.
function createDeletionMarkers({keyValueStorage}) {
  return createRecordStorage(keyValueStorage, 'dryfit/pendingDeletions/');
}

/** Records whether `finishPendingDeletions` must erase the user's data. */
export function setDeletionPending(services, userId, isPending) {
  const markers = createDeletionMarkers(services);
  return isPending
    ? markers.writeRecord(userId, true)
    : markers.removeRecord(userId);
}

/**
 * Erases the data of each user whose account deletion was running when the app
 * last closed. Firebase ends the session of a deleted account by itself.
 */
export async function finishPendingDeletions(services) {
  const markersByUserId = await createDeletionMarkers(services).readRecords(
    z.literal(true),
  );
  for (const userId of Object.keys(markersByUserId)) {
    await services.createUserBackend(userId).cad.removeLink();
    await eraseUserData(services, userId);
    await services.crashLog.clearEntries();
    await setDeletionPending(services, userId, false);
  }
}
