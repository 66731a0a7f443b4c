import {AppError} from 'dryfit-functions/shared/AppError';

import {purgeCadData} from '../models';
import {exitSession} from '../session';

const DELETE_TIMEOUT_MS = 120_000;

/** The user's data stays under their id, where no other user's app reads it. */
export function signOutUser() {
  return async (dispatch, _getState, {auth, crashLog}) => {
    await dispatch(exitSession());
    // The crash log is the one file that is not under a user's id.
    await crashLog.clearEntries();
    await auth.signOut();
  };
}

export function unlinkCadAccount() {
  return async (dispatch, _getState, {cad}) => {
    await dispatch(exitSession());
    await cad.removeLink();
    await dispatch(purgeCadData());
  };
}

/** Never rejects: a failed or cancelled revocation must not stop a deletion. */
async function revokePlatformSignIn({platformSignIn}) {
  await platformSignIn.revokeAuthorization?.().catch(() => {});
}

async function deleteServerAccount({
  callFunction,
  crashLog,
  setDeletionPending,
}) {
  // A full disk must not stop a deletion.
  await setDeletionPending(true).catch(crashLog.recordError);
  try {
    await callFunction('deleteAccount', {}, {timeoutMs: DELETE_TIMEOUT_MS});
  } catch (error) {
    await setDeletionPending(false);
    throw error;
  }
}

/**
 * Clears the phone once the server has deleted the account, or at the next
 * start if the app closes first. If the request fails, the phone keeps its data.
 */
export function deleteAccount() {
  return async (dispatch, _getState, services) => {
    const {auth, cad, crashLog, eraseUserData, network, setDeletionPending} =
      services;
    if (!network.isOnline()) {
      throw new AppError(
        'network/unreachable',
        'deleteAccount needs a connection',
      );
    }
    await dispatch(exitSession());
    await auth.flushPendingWrites();
    await revokePlatformSignIn(services);
    await deleteServerAccount(services);

    await cad.removeLink();
    await eraseUserData();
    await crashLog.clearEntries();
    await setDeletionPending(false);
    await auth.signOut();
  };
}
