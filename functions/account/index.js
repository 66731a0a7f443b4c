import {onSchedule} from 'firebase-functions/scheduler';
import {createLazyHandler} from '../createLazyHandler.js';
import {defineCallable, definePublicCallable} from '../defineCallable.js';

export const deleteAccount = defineCallable(
  {timeoutSeconds: 300, allowsDeletedUser: true},
  createLazyHandler(() => import('./deleteAccount.js'), 'deleteAccount'),
);

export const finishAccountDeletions = onSchedule(
  {schedule: 'every 60 minutes', timeoutSeconds: 540},
  createLazyHandler(
    () => import('./deleteAccount.js'),
    'finishAccountDeletions',
  ),
);

export const getAccountStatus = definePublicCallable(
  {},
  createLazyHandler(() => import('./getAccountStatus.js'), 'getAccountStatus'),
);
