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

/** The phone is cleared only once the server has deleted the account. */
export function deleteAccount() {
  return async (dispatch, _getState, services) => {
    const {auth, cad, callFunction, crashLog, eraseUserData, network} =
      services;
    if (!network.isOnline()) {
      throw new AppError(
        'network/unreachable',
        'deleteAccount needs a connection',
      );
    }
    await dispatch(exitSession());
    await auth.flushPendingWrites();
    await callFunction('deleteAccount', {}, {timeoutMs: DELETE_TIMEOUT_MS});

    await cad.removeLink();
    await eraseUserData();
    await crashLog.clearEntries();
    await auth.signOut();
  };
}
