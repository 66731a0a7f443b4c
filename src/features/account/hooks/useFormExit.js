import {usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';

import {useConfirm} from '../../../components';

const DISCARD_CONFIRMATION = {
  title: 'Discard your change?',
  message: 'What you typed hasn’t been saved.',
  confirmTitle: 'Discard',
  cancelTitle: 'Keep editing',
  isDestructive: true,
};

/** Leaves a form's screen once it is saved. Leaving with changes needs a confirmation. */
export function useFormExit(navigation, {hasChanges, isSaved}) {
  const requestConfirmation = useConfirm();

  usePreventRemove(hasChanges && !isSaved, async ({data}) => {
    if (await requestConfirmation(DISCARD_CONFIRMATION)) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);
}
