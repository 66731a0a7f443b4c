import {connectAuthEmulator, OAuthProvider} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';

import {getUrls, PORTS} from './stack/addresses';

export function connectEmulators(firebase, host) {
  const {firebaseAuth, firestore, functions} = firebase;
  connectAuthEmulator(firebaseAuth, `http://${host}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, host, PORTS.firestore);
  connectFunctionsEmulator(functions, host, PORTS.functions);
  firebase.functionsUrl = getUrls(host).functions;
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
