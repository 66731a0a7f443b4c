import {identity} from 'es-toolkit/function';

/**
 * Versioned JSON records under one key prefix. Each record has its own key,
 * so a damaged one affects no other. `migrateRecord(value, storedVersion, context)`
 * converts a stored value of an earlier version to `schemaVersion`. `encodeRecord`
 * and `decodeRecord` convert a value to its stored form and back.
 */
export function createRecordStorage(
  keyValueStorage,
  keyPrefix,
  {
    schemaVersion = 1,
    migrateRecord,
    encodeRecord = identity,
    decodeRecord = identity,
  } = {},
) {
  const unsavedMigrationIds = new Set();

  async function listKeys() {
    const keys = await keyValueStorage.getAllKeys();
    return keys.filter(key => key.startsWith(keyPrefix));
  }

  function writeRecord(id, value) {
    return keyValueStorage.setItem(
      keyPrefix + id,
      JSON.stringify({schemaVersion, value: encodeRecord(value)}),
    );
  }

  async function readEntry(key, schema, context) {
    const {schemaVersion: storedVersion, value} = JSON.parse(
      await keyValueStorage.getItem(key),
    );
    if (storedVersion > schemaVersion) {
      throw new Error(
        `Record ${key} has schemaVersion ${storedVersion}, above ${schemaVersion}.`,
      );
    }
    const id = key.slice(keyPrefix.length);
    if (storedVersion === schemaVersion) {
      return [id, schema.parse(decodeRecord(value))];
    }
    const record = schema.parse(
      decodeRecord(migrateRecord(value, storedVersion, context)),
    );
    // `context` can differ at the next start. On a full disk the record still opens.
    await writeRecord(id, record).catch(() => unsavedMigrationIds.add(id));
    return [id, record];
  }

  return {
    /** Resolves to the readable records by id. Unreadable ones stay on disk. */
    async readRecords(schema, context) {
      const keys = await listKeys();
      const results = await Promise.allSettled(
        keys.map(key => readEntry(key, schema, context)),
      );
      return Object.fromEntries(
        results
          .filter(result => result.status === 'fulfilled')
          .map(result => result.value),
      );
    },

    /** Whether `readRecords` migrated the record but failed to write it back. */
    isMigrationUnsaved: id => unsavedMigrationIds.has(id),

    writeRecord,

    removeRecord: id => keyValueStorage.removeItem(keyPrefix + id),

    async removeAllRecords() {
      const keys = await listKeys();
      await Promise.all(keys.map(key => keyValueStorage.removeItem(key)));
    },
  };
}
