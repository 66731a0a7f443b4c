import {disableNetwork} from 'firebase/firestore';

import {createAuthService} from './authService';
import {createCadClient} from './cadClient';
import {createFunctionCaller} from './callFunction';
import {createPinRepository} from './pinRepository';
import {reconnectFirestore} from './reconnectFirestore';
import {createSessionRepository} from './sessionRepository';
import {createSpaceRepository} from './spaceRepository';

export function createBackendServices({firebase, device}) {
  const {keyValueStorage, network, secureStorage} = device;
  const {firebaseAuth, firestore, functions} = firebase;
  const callFunction = createFunctionCaller(functions);

  network.subscribe(isOnline =>
    isOnline ? reconnectFirestore(firestore) : disableNetwork(firestore),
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
