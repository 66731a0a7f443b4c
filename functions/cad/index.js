import {onRequest} from 'firebase-functions/https';
import {createLazyHandler} from '../createLazyHandler.js';
import {defineCallable} from '../defineCallable.js';
import {cadClientSecret, linkStateSecret} from '../params.js';
import {CAD_PROXY_RATE_LIMIT} from '../rateLimit.js';
import {CAD_PROXY_CPU_COUNT} from './proxySettings.js';

export const startCadLink = defineCallable(
  {secrets: [linkStateSecret]},
  createLazyHandler(() => import('./link/startCadLink.js'), 'startCadLink'),
);

export const forwardCadRedirect = onRequest(
  {secrets: [linkStateSecret]},
  createLazyHandler(
    () => import('./link/forwardCadRedirect.js'),
    'forwardCadRedirect',
  ),
);

export const linkCad = defineCallable(
  {secrets: [cadClientSecret, linkStateSecret]},
  createLazyHandler(() => import('./link/linkCad.js'), 'linkCad'),
);

export const refreshCad = defineCallable(
  {secrets: [cadClientSecret]},
  createLazyHandler(() => import('./link/refreshCad.js'), 'refreshCad'),
);

// A geometry call takes up to 1 GiB, which sets the ratio of `memory` to
// `concurrency`.
export const cadProxy = defineCallable(
  {
    memory: '4GiB',
    cpu: CAD_PROXY_CPU_COUNT,
    maxInstances: 50,
    rateLimit: CAD_PROXY_RATE_LIMIT,
    concurrency: 4,
    timeoutSeconds: 300,
  },
  createLazyHandler(() => import('./runOperation.js'), 'runOperation'),
);

export const receiveCadWebhook = onRequest(
  createLazyHandler(
    () => import('./webhooks/receiveCadWebhook.js'),
    'receiveCadWebhook',
  ),
);
