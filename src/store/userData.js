import {getUserKeyPrefix} from '../services/userKeys';
import {createRecordStorage} from './recordStorage';

export function createUserFileStore({createFileStore}, userId) {
  return createFileStore(`users/${userId}`);
}

/** Removes the user's files and records. Their scope must not be open. */
export async function eraseUserData(services, userId) {
  await createUserFileStore(services, userId).removePath('');
  // Last, because a remaining key is what makes a failed erase repeat.
  await createRecordStorage(
    services.keyValueStorage,
    getUserKeyPrefix(userId),
  ).removeAllRecords();
}
