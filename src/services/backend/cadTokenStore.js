import {AppError} from 'dryfit-functions/shared/AppError';
import {PUBLIC_ONSHAPE_ORIGIN} from 'dryfit-functions/shared/onshapeUrls';
import {EventEmitter} from 'eventemitter3';
import pLimit from 'p-limit';
import {z} from 'zod';

const SCHEMA_VERSION = 1;

/**
 * A user's link to Onshape. `getLink()` exposes only `status` and `accountName`.
 *
 * @typedef {object} CadLink
 * @property {string} accessToken
 * @property {string} refreshToken Valid for one refresh.
 * @property {number} expiresAt Of `accessToken`, in epoch milliseconds on the server's clock.
 * @property {'linked' | 'expired' | 'revoked'} status A refused refresh sets `expired`.
 * @property {?string} accountName
 * @property {?string} cadOrigin The account's API origin. While null, each refresh requests it.
 */
const linkRecordSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresAt: z.number(),
  status: z.enum(['linked', 'expired', 'revoked']),
  accountName: z.string().nullable(),
  cadOrigin: z.string().nullish(),
});

/**
 * Keeps the CAD tokens in the secure store. Refresh tokens rotate, so one
 * refresh runs at a time and its result is saved before anything uses it.
 */
export function createCadTokenStore({
  storageKey,
  secureStorage,
  requestRefresh,
}) {
  const events = new EventEmitter();
  // Writes run in order, so a refresh cannot undo a removal in progress.
  const enqueueWrite = pLimit(1);
  let record = null;
  let link = null;
  let isAccessTokenExpired = false;
  let pendingRefresh = null;
  // After a failed write this is the only valid token pair.
  let unsavedChanges = null;

  function setRecord(nextRecord) {
    record = nextRecord;
    link = record && {status: record.status, accountName: record.accountName};
    isAccessTokenExpired = false;
    unsavedChanges = null;
    events.emit('change', link);
  }

  async function removeRecord() {
    await secureStorage.removeItem(storageKey);
    setRecord(null);
  }

  async function saveRecord(nextRecord) {
    await secureStorage.setItem(storageKey, JSON.stringify(nextRecord));
    setRecord(nextRecord);
  }

  async function readRecord() {
    try {
      const json = await secureStorage.getItem(storageKey);
      return linkRecordSchema.parse(JSON.parse(json));
    } catch {
      // Missing, damaged or undecryptable: linking again replaces it.
      return null;
    }
  }

  async function fetchRecordChanges({refreshToken, cadOrigin}) {
    try {
      return await requestRefresh({refreshToken, cadOrigin});
    } catch (error) {
      if (error.code === 'cad/link-expired') {
        return {status: 'expired', accessToken: '', refreshToken: ''};
      }
      throw error;
    }
  }

  async function refreshRecord() {
    const previousRecord = record;
    const changes = unsavedChanges ?? (await fetchRecordChanges(record));
    await enqueueWrite(async () => {
      // The user may have unlinked, or linked again, during the request.
      if (record === previousRecord) {
        unsavedChanges = changes;
        await saveRecord({...record, ...changes});
      }
    });
  }

  return {
    getLink: () => link,

    /** The account's origin: its enterprise's, or the public service's. */
    getOrigin: () => record?.cadOrigin ?? PUBLIC_ONSHAPE_ORIGIN,

    subscribe(listener) {
      events.on('change', listener);
      return () => events.off('change', listener);
    },

    async restoreLink() {
      setRecord(await readRecord());
      // Compared only here: on a phone whose clock is ahead, comparing at each
      // call would refresh at each call. Later expiry is detected by a 401.
      isAccessTokenExpired =
        record?.status === 'linked' && record.expiresAt <= Date.now();
    },

    saveLink: tokens =>
      enqueueWrite(() =>
        saveRecord({
          schemaVersion: SCHEMA_VERSION,
          ...tokens,
          status: 'linked',
        }),
      ),

    removeLink: () => enqueueWrite(removeRecord),

    /** Does nothing if `accessToken` has already been replaced. */
    invalidateAccessToken(accessToken) {
      if (accessToken === record?.accessToken) {
        isAccessTokenExpired = true;
      }
    },

    async getCredentials() {
      if (isAccessTokenExpired) {
        pendingRefresh ??= refreshRecord().finally(() => {
          pendingRefresh = null;
        });
        await pendingRefresh;
      }
      if (record?.status !== 'linked') {
        throw new AppError(
          'cad/link-expired',
          `CAD link status is ${record?.status ?? 'unlinked'}, expected linked`,
        );
      }
      return {accessToken: record.accessToken, cadOrigin: record.cadOrigin};
    },
  };
}
