import {useDispatch, useSelector} from 'react-redux';

import {useConfirm, useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {addElement, openElement, openSavedSpace} from '../../models';
import {
  exitSession,
  selectIsSecondHostPhone,
  selectMembership,
  takeOverSession,
} from '../../session';

const CONFIRMATIONS_BY_ROLE = {
  guest: {
    title: 'Leave the session?',
    message: 'In a session, the host chooses the models.',
    confirmTitle: 'Leave and open',
  },
  host: {
    title: 'Show this to everyone?',
    message: 'It replaces the models in your session.',
    confirmTitle: 'Open for everyone',
  },
};

/** Actions that change the open models, then call `onSpaceChanged`. */
export function useSpaceActions(onSpaceChanged) {
  const dispatch = useDispatch();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const role = useSelector(selectMembership)?.role;
  const isSecondHostPhone = useSelector(selectIsSecondHostPhone);

  function showError(error) {
    showToast({tone: 'warning', message: getErrorMessage(error)});
  }

  function changeSpace(thunk) {
    try {
      dispatch(thunk);
    } catch (error) {
      showError(error);
      return;
    }
    onSpaceChanged();
  }

  async function replaceSpace(thunk) {
    if (role && !(await requestConfirmation(CONFIRMATIONS_BY_ROLE[role]))) {
      return;
    }
    if (isSecondHostPhone) {
      dispatch(takeOverSession(thunk)).then(onSpaceChanged, showError);
      return;
    }
    if (role === 'guest') {
      dispatch(exitSession());
    }
    changeSpace(thunk);
  }

  return {
    addToSpace: elementRef => changeSpace(addElement(elementRef)),
    openInSpace: elementRef => replaceSpace(openElement(elementRef)),
    reopenSpace: spaceId => replaceSpace(openSavedSpace(spaceId)),
  };
}
