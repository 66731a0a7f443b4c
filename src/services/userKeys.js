const USER_KEY_PATTERN = /^dryfit\/([^/]+)\//;

/** Outside any user's prefix, so that its records outlast a partial erase. */
export const PENDING_DELETIONS_KEY_PREFIX = 'dryfit/pendingDeletions/';

/** Every AsyncStorage key that holds a user's data starts with this prefix. */
export function getUserKeyPrefix(userId) {
  return `dryfit/${userId}/`;
}

/** Resolves to the ids of the users who have data on this phone. */
export async function listStoredUserIds(keyValueStorage) {
  const userIds = (await keyValueStorage.getAllKeys())
    .filter(key => !key.startsWith(PENDING_DELETIONS_KEY_PREFIX))
    .flatMap(key => USER_KEY_PATTERN.exec(key)?.[1] ?? []);
  return [...new Set(userIds)];
}
