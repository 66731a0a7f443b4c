import {z} from 'zod';

import {getUserKeyPrefix} from '../userKeys';

const SIGNED_IN_USER_KEY = 'dryfit/signedInUser';
const PENDING_SIGN_UP_KEY = 'dryfit/pendingSignUp';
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

const profileSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  unsentName: z.string().nullable(),
});

const signUpSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  email: z.string(),
  displayName: z.string(),
});

async function readRecord(keyValueStorage, key, schema) {
  try {
    return schema.parse(JSON.parse(await keyValueStorage.getItem(key)));
  } catch {
    // Missing or damaged: Firebase still reports its own session and name.
    return null;
  }
}

function writeRecord(keyValueStorage, key, fields) {
  const json = JSON.stringify({schemaVersion: SCHEMA_VERSION, ...fields});
  return keyValueStorage.setItem(key, json);
}

function getProfileKey(userId) {
  return `${getUserKeyPrefix(userId)}profile`;
}

/** Resolves to the user who was last signed in, or null. */
export async function readSavedUser(keyValueStorage) {
  const record = await readRecord(
    keyValueStorage,
    SIGNED_IN_USER_KEY,
    recordSchema,
  );
  return record?.user ?? null;
}

export function writeSavedUser(keyValueStorage, user) {
  return writeRecord(keyValueStorage, SIGNED_IN_USER_KEY, {user});
}

/** Resolves to the display name that Firebase has not confirmed, or null. */
export async function readUnsentName(keyValueStorage, userId) {
  const key = getProfileKey(userId);
  const record = await readRecord(keyValueStorage, key, profileSchema);
  return record?.unsentName ?? null;
}

/** Null is stored too, so that `listStoredUserIds` finds every user of this phone. */
export function writeUnsentName(keyValueStorage, userId, unsentName) {
  return writeRecord(keyValueStorage, getProfileKey(userId), {unsentName});
}

/** Stores the typed name before the account has an id, in case the reply is lost. */
export function writePendingSignUp(keyValueStorage, {email, displayName}) {
  return writeRecord(keyValueStorage, PENDING_SIGN_UP_KEY, {
    email,
    displayName,
  });
}

/** Resolves to the display name of the pending sign-up of `email`, or null. */
export async function readSignUpName(keyValueStorage, email) {
  const record = await readRecord(
    keyValueStorage,
    PENDING_SIGN_UP_KEY,
    signUpSchema,
  );
  return record && record.email === email ? record.displayName : null;
}

export function removePendingSignUp(keyValueStorage) {
  return keyValueStorage.removeItem(PENDING_SIGN_UP_KEY);
}
