import {connectAuthEmulator, OAuthProvider} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';

import {PORTS} from './stack/addresses';

export function connectEmulators({firebaseAuth, firestore, functions}, host) {
  connectAuthEmulator(firebaseAuth, `http://${host}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, host, PORTS.firestore);
  connectFunctionsEmulator(functions, host, PORTS.functions);
}

/** Stands in for Apple or Google with an ID token that the Auth emulator accepts. */
export function createEmulatorSignIn(provider) {
  const idToken = JSON.stringify({
    sub: `${provider}-user`,
    email: `${provider}-user@example.com`,
  });
  return {
    provider,
    requestCredential: async () => ({
      credential: new OAuthProvider(`${provider}.com`).credential({idToken}),
      displayName: 'Sam Rivera',
    }),
  };
}
