import {onRequest} from 'firebase-functions/https';
import {createLazyHandler} from '../createLazyHandler.js';

// The name is part of every shared link and of the registered Onshape extension.
export const pages = onRequest(
  createLazyHandler(() => import('./servePage.js'), 'servePage'),
);
