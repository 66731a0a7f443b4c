import {useState} from 'react';

import {useConfirm, useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';

/**
 * `requestAction()` shows `confirmation`, runs `performAction` if the user
 * agrees, and reports the outcome in a toast.
 */
export function useConfirmedAction({
  confirmation,
  performAction,
  successMessage,
  closesScreen = false,
}) {
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);

  async function requestAction() {
    if (!(await requestConfirmation({isDestructive: true, ...confirmation}))) {
      return;
    }
    setIsPending(true);
    try {
      await performAction();
      if (successMessage) {
        showToast({
          tone: 'positive',
          message: successMessage,
          outlivesScreen: closesScreen,
        });
      }
    } catch (error) {
      showToast({tone: 'error', message: getErrorMessage(error)});
    }
    setIsPending(false);
  }

  return {isPending, requestAction};
}
