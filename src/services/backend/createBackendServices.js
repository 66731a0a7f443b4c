import {EventEmitter} from 'eventemitter3';
import {disableNetwork} from 'firebase/firestore';

import {createAuthService} from './authService';
import {createCadClient} from './cadClient';
import {createFunctionCaller} from './callFunction';
import {createPinRepository} from './pinRepository';
import {reconnectFirestore} from './reconnectFirestore';
import {createSessionRepository} from './sessionRepository';
import {createSpaceRepository} from './spaceRepository';

export function createBackendServices({firebase, device}) {
  const {computeChecksum, keyValueStorage, network, secureStorage} = device;
  const {firebaseAuth, firestore, functions, functionsUrl} = firebase;
  const sendCall = createFunctionCaller(functions);
  const events = new EventEmitter();

  async function callFunction(name, data, options) {
    try {
      return await sendCall(name, data, options);
    } catch (error) {
      if (error.code === 'auth/account-deleted') {
        events.emit('accountRefusal');
      }
      throw error;
    }
  }

  network.subscribe(isOnline =>
    isOnline ? reconnectFirestore(firestore) : disableNetwork(firestore),
  );

  return {
    auth: createAuthService({
      firebaseAuth,
      firestore,
      keyValueStorage,
      network,
    }),
    callFunction,
    pagesUrl: `${functionsUrl}/pages`,
    subscribeToAccountRefusals(listener) {
      events.on('accountRefusal', listener);
      return () => events.off('accountRefusal', listener);
    },
    createUserBackend: userId => ({
      cad: createCadClient({userId, callFunction, secureStorage}),
      pinRepository: createPinRepository({firestore, userId}),
      sessionRepository: createSessionRepository({firestore, userId}),
      spaceRepository: createSpaceRepository({
        firestore,
        userId,
        computeChecksum,
      }),
    }),
  };
}
