import AsyncStorage from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';

import {initializeFirebase} from './backend/initializeFirebase';
import {createServices} from './createServices';
import {appState} from './device/appState';
import {computeChecksum, createUuid} from './device/crypto';
import {createFileStore} from './device/fileStore';
import {graphics} from './device/graphics';
import {images} from './device/images';
import {links} from './device/links';
import {createNetwork} from './device/network';
import {createPlatformSignIn} from './device/platformSignIn';
import {printing} from './device/printing';
import * as systemServices from './device/systemServices';
import {createViroTracking} from './device/tracking';

export function initializePhoneFirebase(options) {
  const authPersistence = getReactNativePersistence(AsyncStorage);
  return initializeFirebase({options, authPersistence});
}

function recordUncaughtErrors(crashLog) {
  const handleError = ErrorUtils.getGlobalHandler();
  // The default handler ends the app on a fatal error, so the log comes first.
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await crashLog.recordError(error);
    handleError(error, isFatal);
  });
}

/** Creates App's `services` from the phone's native modules. */
export function createPhoneServices({firebase, googleWebClientId}) {
  const device = {
    ...systemServices,
    appState,
    computeChecksum,
    createFileStore,
    createUuid,
    graphics,
    images,
    keyValueStorage: AsyncStorage,
    links,
    network: createNetwork(),
    platformSignIn: createPlatformSignIn({
      firebaseAuth: firebase.firebaseAuth,
      googleWebClientId,
    }),
    printing,
    tracking: createViroTracking(),
  };
  const services = createServices({device, firebase});
  recordUncaughtErrors(services.crashLog);
  return services;
}
