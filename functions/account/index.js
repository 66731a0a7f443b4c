import {createLazyHandler} from '../createLazyHandler.js';
import {defineCallable} from '../defineCallable.js';

export const deleteAccount = defineCallable(
  {timeoutSeconds: 300},
  createLazyHandler(() => import('./deleteAccount.js'), 'deleteAccount'),
);
