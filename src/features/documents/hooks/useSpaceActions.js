import {useDispatch, useSelector} from 'react-redux';

import {useConfirm, useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {
  addElement,
  openElement,
  openSavedSpace,
  selectCanEditLayout,
} from '../../models';
import {exitSession} from '../../session';

/** Actions that change the open models, then call `onSpaceChanged`. */
export function useSpaceActions(onSpaceChanged) {
  const dispatch = useDispatch();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const isGuest = !useSelector(selectCanEditLayout);

  function changeSpace(thunk) {
    try {
      dispatch(thunk);
    } catch (error) {
      showToast({tone: 'warning', message: getErrorMessage(error)});
      return;
    }
    onSpaceChanged();
  }

  async function replaceSpace(thunk) {
    if (isGuest) {
      const isConfirmed = await requestConfirmation({
        title: 'Leave the session?',
        message: 'In a session, the host chooses the models.',
        confirmTitle: 'Leave and open',
      });
      if (!isConfirmed) {
        return;
      }
      await dispatch(exitSession());
    }
    changeSpace(thunk);
  }

  return {
    addToSpace: elementRef => changeSpace(addElement(elementRef)),
    openInSpace: elementRef => replaceSpace(openElement(elementRef)),
    reopenSpace: spaceId => replaceSpace(openSavedSpace(spaceId)),
  };
}
