import {getUrls, LOOPBACK_HOST} from './addresses.js';
import {createLogin} from './createLogin.js';
import {TEST_LOGINS, TEST_PASSWORD} from './credentials.js';
import {startProcess, waitUntil} from './processes.js';
import {startEmulators} from './startEmulators.js';

export const PREVIEW_REDIRECT_URL = `${getUrls().preview}/cad-link.html`;

async function checkBackendReady(host) {
  const urls = getUrls(host);
  try {
    await Promise.all([fetch(urls.cad), fetch(urls.auth)]);
    // The emulator returns 404 until it has loaded the functions.
    return (await fetch(`${urls.functions}/cadProxy`, {method: 'OPTIONS'})).ok;
  } catch {
    return false;
  }
}

/** Starts the emulators and the stand-in CAD server, and seeds the test logins. */
export async function startBackend({host, appRedirectUrl}) {
  startProcess(process.execPath, ['dev/stack/runCadServer.js', host]);
  await startEmulators({host, appRedirectUrl});
  await waitUntil('backend start', () => checkBackendReady(host));
  await Promise.all(TEST_LOGINS.map(login => createLogin(login, host)));
}

/** Starts the preview's backend, unless another command already has. */
export async function ensureBackend() {
  if (!(await checkBackendReady(LOOPBACK_HOST))) {
    await startBackend({
      host: LOOPBACK_HOST,
      appRedirectUrl: PREVIEW_REDIRECT_URL,
    });
  }
}

export function printAddresses({host, appAddress}) {
  const urls = getUrls(host);
  console.log(`
  Dryfit        ${appAddress}
  CAD stand-in  ${urls.cad}  (change a dimension, read comments)
  Auth          ${urls.auth}
  Firestore     ${urls.firestore}
  Functions     ${urls.functions}

  Sign in as    ${TEST_LOGINS.map(login => login.email).join(', ')}
  Password      ${TEST_PASSWORD}

  Ctrl-C stops everything.
`);
}
