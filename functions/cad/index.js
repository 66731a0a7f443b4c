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

// `concurrency` fits a model's six geometry calls and its checks on one instance,
// so that none waits for a cold start. `memory` covers two mesh workers of up to
// 1 GiB each, and the exports of up to 96 MB that are queued for them.
export const cadProxy = defineCallable(
  {
    memory: '4GiB',
    cpu: CAD_PROXY_CPU_COUNT,
    maxInstances: 50,
    rateLimit: CAD_PROXY_RATE_LIMIT,
    concurrency: 8,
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
