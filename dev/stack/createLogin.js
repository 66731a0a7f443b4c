import {FIREBASE_OPTIONS, getUrls} from './addresses.js';
import {TEST_PASSWORD} from './credentials.js';

/** Creates a user on the Auth emulator. */
export async function createLogin({email, displayName}, host) {
  const login = {email, displayName, password: TEST_PASSWORD};
  const response = await fetch(
    `${getUrls(host).auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${FIREBASE_OPTIONS.apiKey}`,
    {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(login),
    },
  );
  if (!response.ok) {
    throw new Error(`Cannot create ${email}: ${await response.text()}`);
  }
  return {...login, id: (await response.json()).localId};
}
