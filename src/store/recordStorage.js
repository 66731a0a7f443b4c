/**
 * Versioned JSON records under one key prefix. Each record has its own key,
 * so a damaged one affects no other. `migrateRecord(value, storedVersion)`
 * converts a value of an earlier version to `schemaVersion`.
 */
export function createRecordStorage(
  keyValueStorage,
  keyPrefix,
  {schemaVersion = 1, migrateRecord} = {},
) {
  async function listKeys() {
    const keys = await keyValueStorage.getAllKeys();
    return keys.filter(key => key.startsWith(keyPrefix));
  }

  async function readEntry(key, schema) {
    const {schemaVersion: storedVersion, value} = JSON.parse(
      await keyValueStorage.getItem(key),
    );
    if (storedVersion > schemaVersion) {
      throw new Error(
        `Record ${key} has schemaVersion ${storedVersion}, above ${schemaVersion}.`,
      );
    }
    const currentValue =
      storedVersion === schemaVersion
        ? value
        : migrateRecord(value, storedVersion);
    return [key.slice(keyPrefix.length), schema.parse(currentValue)];
  }

  return {
    /** Resolves to the readable records by id. Unreadable ones stay on disk. */
    async readRecords(schema) {
      const keys = await listKeys();
      const results = await Promise.allSettled(
        keys.map(key => readEntry(key, schema)),
      );
      return Object.fromEntries(
        results
          .filter(result => result.status === 'fulfilled')
          .map(result => result.value),
      );
    },

    writeRecord: (id, value) =>
      keyValueStorage.setItem(
        keyPrefix + id,
        JSON.stringify({schemaVersion, value}),
      ),

    removeRecord: id => keyValueStorage.removeItem(keyPrefix + id),

    async removeAllRecords() {
      const keys = await listKeys();
      await Promise.all(keys.map(key => keyValueStorage.removeItem(key)));
    },
  };
}
