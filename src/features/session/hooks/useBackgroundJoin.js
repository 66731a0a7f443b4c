import {sessionCodeSchema} from 'dryfit-functions/shared/sessionSchemas';
import {useStore} from 'react-redux';

import {useConfirm, useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {selectSessionRole} from '../state/sessionSlice';
import {joinSession} from '../state/sessionThunks';

export const EXIT_WARNINGS_BY_ROLE = {
  host: 'Joining ends the session that you are hosting.',
  guest: 'Joining takes you out of your current session.',
};

/**
 * Returns the function that joins with the code of a link while another screen is
 * open. That screen stays unless the session admits the user.
 */
export function useBackgroundJoin(onJoined) {
  const {dispatch, getState} = useStore();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  function confirmExit() {
    const role = selectSessionRole(getState());
    return (
      role === null ||
      requestConfirmation({
        title: 'Join another session?',
        message: EXIT_WARNINGS_BY_ROLE[role],
        confirmTitle: 'Join',
      })
    );
  }

  function reportError(error, code) {
    const canRetry = error.code !== 'session/not-found';
    showToast({
      tone: 'error',
      message: getErrorMessage(error),
      action: canRetry && {title: 'Retry', onPress: () => joinByCode(code)},
    });
  }

  async function joinByCode(code) {
    showToast({
      icon: 'account-multiple-outline',
      message: 'Joining the session…',
    });
    try {
      await dispatch(joinSession(code));
    } catch (error) {
      reportError(error, code);
      return;
    }
    showToast(null);
    onJoined();
  }

  return async function joinByLink(linkCode) {
    const {success, data: code} = sessionCodeSchema.safeParse(linkCode);
    if (!success) {
      reportError({code: 'session/not-found'});
    } else if (await confirmExit()) {
      await joinByCode(code);
    }
  };
}
