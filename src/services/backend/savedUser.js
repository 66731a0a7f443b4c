import {z} from 'zod';

const STORAGE_KEY = 'dryfit/signedInUser';
const SCHEMA_VERSION = 1;

const recordSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  user: z
    .object({
      id: z.string(),
      displayName: z.string(),
      email: z.string().nullable(),
    })
    .nullable(),
});

/** Resolves to the user who was last signed in, or null. */
export async function readSavedUser(keyValueStorage) {
  try {
    const json = await keyValueStorage.getItem(STORAGE_KEY);
    return recordSchema.parse(JSON.parse(json)).user;
  } catch {
    // Missing or damaged: Firebase still reports its own session.
    return null;
  }
}

export function writeSavedUser(keyValueStorage, user) {
  const json = JSON.stringify({schemaVersion: SCHEMA_VERSION, user});
  return keyValueStorage.setItem(STORAGE_KEY, json);
}
