import {disableNetwork, enableNetwork} from 'firebase/firestore';

import {createAuthService} from './authService';
import {createCadClient} from './cadClient';
import {createFunctionCaller} from './callFunction';
import {createPinRepository} from './pinRepository';
import {createSessionRepository} from './sessionRepository';
import {createSpaceRepository} from './spaceRepository';

export function createBackendServices({firebase, device}) {
  const {keyValueStorage, network, secureStorage} = device;
  const {firebaseAuth, firestore, functions} = firebase;
  const callFunction = createFunctionCaller(functions);

  // Left alone, Firestore waits up to 60 s before it reconnects.
  network.subscribe(isOnline =>
    isOnline ? enableNetwork(firestore) : disableNetwork(firestore),
  );

  return {
    auth: createAuthService({firebaseAuth, firestore, keyValueStorage}),
    callFunction,
    createUserBackend: userId => ({
      cad: createCadClient({userId, callFunction, secureStorage}),
      pinRepository: createPinRepository({firestore, userId}),
      sessionRepository: createSessionRepository({firestore, userId}),
      spaceRepository: createSpaceRepository({firestore, userId}),
    }),
  };
}
