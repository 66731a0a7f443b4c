import {useEffect, useState} from 'react';

import {useToast} from '../components';
import {getErrorMessage} from '../errors';
import {useServices} from '../services';
import {createAccountDeletion} from './createAccountDeletion';

const TOASTS_BY_OUTCOME = {
  deleted: {
    message: `${getErrorMessage({code: 'auth/account-deleted'})} Its data has been removed from this phone.`,
  },
  notDeleted: {
    tone: 'warning',
    message: 'Your account wasn’t deleted. You can try again in Settings.',
  },
};

/** Returns the app's `createAccountDeletion`, and shows its outcomes while mounted. */
export function useAccountDeletion() {
  const services = useServices();
  const showToast = useToast();
  const [accountDeletion] = useState(() => createAccountDeletion(services));
  useEffect(
    () =>
      accountDeletion.watchAccounts(outcome =>
        showToast(TOASTS_BY_OUTCOME[outcome]),
      ),
    [accountDeletion, showToast],
  );
  return accountDeletion;
}
