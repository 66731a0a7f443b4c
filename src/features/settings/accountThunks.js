import {AppError} from 'dryfit-functions/shared/AppError';

import {purgeCadData, uploadUnsentSpaces} from '../models';
import {exitSession, exitSessionForSignOut} from '../session';

/**
 * The user's data stays under their id, where no other user's app reads it.
 * Resolves to the result of `exitSession`.
 */
export function signOutUser() {
  return async (dispatch, _getState, {auth, crashLog}) => {
    const exitResult = await dispatch(exitSessionForSignOut());
    // The crash log is the one file that is not under a user's id.
    await crashLog.clearEntries();
    await auth.signOut();
    return exitResult;
  };
}

export function unlinkCadAccount() {
  return async (dispatch, _getState, {cad}) => {
    await dispatch(exitSession());
    await dispatch(uploadUnsentSpaces());
    await cad.removeLink();
    await dispatch(purgeCadData());
  };
}

/** Never rejects: a failed or cancelled revocation must not stop a deletion. */
async function revokePlatformSignIn({platformSignIn}) {
  await platformSignIn.revokeAuthorization?.().catch(() => {});
}

/** Deletes the account, then clears the phone. After a failure it keeps its data. */
export function deleteAccount() {
  return async (dispatch, _getState, services) => {
    const {accountDeletion, network, user} = services;
    if (!network.isOnline()) {
      throw new AppError(
        'network/unreachable',
        'deleteAccount needs a connection',
      );
    }
    await dispatch(exitSession());
    await revokePlatformSignIn(services);
    await accountDeletion.deleteAccount(user.id);
  };
}
