import {union} from 'es-toolkit';
import pLimit from 'p-limit';
import {z} from 'zod';

import {
  listStoredUserIds,
  PENDING_DELETIONS_KEY_PREFIX,
} from '../services/userKeys';
import {createRecordStorage} from './recordStorage';
import {eraseUserData} from './userData';

const DELETE_TIMEOUT_MS = 120_000;
const STATUS_TIMEOUT_MS = 15_000;

/**
 * Deletes accounts, and erases deleted ones from this phone. Only the server's
 * confirmation erases anything: neither a sent request nor an ended Firebase
 * session proves a deletion.
 */
export function createAccountDeletion(services) {
  const {appState, auth, callFunction, crashLog, keyValueStorage, network} =
    services;
  // The deletions whose outcome the user has not seen, by user id.
  const pendingDeletions = createRecordStorage(
    keyValueStorage,
    PENDING_DELETIONS_KEY_PREFIX,
  );
  const enqueueTask = pLimit(1);
  let latestScope = null;

  const getSignedInUserId = () => auth.getState().user?.id ?? null;

  /** Resolves to `deleted`, `active` or, without a response, `unknown`. */
  function fetchAccountStatus(userId) {
    return callFunction(
      'getAccountStatus',
      {userId},
      {timeoutMs: STATUS_TIMEOUT_MS},
    ).then(
      ({isDeleted}) => (isDeleted ? 'deleted' : 'active'),
      () => 'unknown',
    );
  }

  async function eraseAccount(userId) {
    if (getSignedInUserId() === userId) {
      await auth.signOut();
    }
    const scope = latestScope?.services.user.id === userId ? latestScope : null;
    // The scope's own client also discards the downloads that are in flight.
    const {cad} = scope?.services ?? services.createUserBackend(userId);
    await cad.removeLink();
    await scope?.closeScope();
    if (getSignedInUserId() === null) {
      await crashLog.clearEntries();
    }
    await eraseUserData(services, userId);
    await pendingDeletions.removeRecord(userId);
  }

  async function deleteAccount(userId) {
    // A full disk must not stop a deletion.
    await pendingDeletions
      .writeRecord(userId, true)
      .catch(crashLog.recordError);
    try {
      await callFunction('deleteAccount', {}, {timeoutMs: DELETE_TIMEOUT_MS});
    } catch (error) {
      // The request may have arrived although its reply did not.
      const status = await fetchAccountStatus(userId);
      if (status === 'active') {
        await pendingDeletions.removeRecord(userId);
      }
      if (status !== 'deleted') {
        throw error;
      }
    }
    await eraseAccount(userId);
  }

  async function checkStoredAccounts(onOutcome) {
    const pendingUserIds = Object.keys(
      await pendingDeletions.readRecords(z.literal(true)),
    );
    const storedUserIds = await listStoredUserIds(keyValueStorage);
    for (const userId of union(pendingUserIds, storedUserIds)) {
      const status = await fetchAccountStatus(userId);
      const isAwaitingOutcome =
        userId === getSignedInUserId() && pendingUserIds.includes(userId);
      if (status === 'deleted') {
        await eraseAccount(userId);
        // The outcome must not be shown to another user of this phone.
        const latestUserId =
          getSignedInUserId() ?? latestScope?.services.user.id ?? userId;
        if (latestUserId === userId) {
          onOutcome('deleted');
        }
      } else if (status === 'active' && isAwaitingOutcome) {
        await pendingDeletions.removeRecord(userId);
        onOutcome('notDeleted');
      }
    }
  }

  return {
    /** Deletes the signed-in user's account. A rejection erases nothing. */
    deleteAccount: userId => enqueueTask(deleteAccount, userId),

    /** Takes each opened user scope, which must close before it is erased. */
    registerScope(scope) {
      latestScope = scope;
    },

    /**
     * Checks every account that has data on this phone, until the returned
     * function is called. `onOutcome` receives `deleted`, or `notDeleted` for an
     * interrupted deletion that never reached the server.
     */
    watchAccounts(onOutcome) {
      function requestCheck() {
        const canCheck =
          !auth.getState().isRestoring &&
          appState.isForeground() &&
          network.isOnline();
        if (canCheck && enqueueTask.pendingCount === 0) {
          enqueueTask(checkStoredAccounts, onOutcome).catch(
            crashLog.recordError,
          );
        }
      }

      const unsubscribers = [
        auth.subscribe(requestCheck),
        appState.subscribe(requestCheck),
        network.subscribe(requestCheck),
        services.subscribeToAccountRefusals(requestCheck),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
