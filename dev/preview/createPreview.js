import AsyncStorage from '@react-native-async-storage/async-storage';
import {indexedDBLocalPersistence} from 'firebase/auth';
import {TextInput} from 'react-native';

import {initializeFirebase} from '../../src/services/backend/initializeFirebase';
import {createServices} from '../../src/services/createServices';
import {appState} from '../../src/services/device/appState';
import {computeChecksum, createUuid} from '../../src/services/device/crypto';
import {images} from '../../src/services/device/images';
import {connectEmulators, createEmulatorSignIn} from '../emulatorClient';
import {createSimulatedRoom} from '../simulatedRoom';
import {FIREBASE_OPTIONS, LOOPBACK_HOST} from '../stack/addresses';
import {installAndroidContext} from './androidContext';
import {createBrowserFileStore} from './browserFileStore';
import {browserGraphics} from './browserGraphics';
import {createBrowserLinks} from './browserLinks';
import {keepCoveredScreenLayout} from './keepCoveredScreenLayout';
import {observeSpaceScenes} from './observeSpaceScenes';
import {getSetting, setSetting} from './previewSettings';
import {restrictToExpoGl} from './restrictToExpoGl';
import {simulateFontScale} from './simulateFontScale';
import {createSystemStandIns} from './systemStandIns';

// The bottom sheet calls this when an input blurs, and react-native-web lacks it.
TextInput.State.currentlyFocusedInput = () => document.activeElement;

/** Creates App's services from browser stand-ins, and the controls for them. */
export function createPreview() {
  restrictToExpoGl();
  installAndroidContext();
  keepCoveredScreenLayout();
  simulateFontScale();
  const getScene = observeSpaceScenes();
  const room = createSimulatedRoom();
  const links = createBrowserLinks();
  const events = [];

  const firebase = initializeFirebase({
    options: FIREBASE_OPTIONS,
    authPersistence: indexedDBLocalPersistence,
  });
  connectEmulators(firebase, LOOPBACK_HOST);

  const device = {
    ...createSystemStandIns(events),
    appState,
    computeChecksum,
    createFileStore: createBrowserFileStore,
    createUuid,
    graphics: browserGraphics,
    images,
    keyValueStorage: AsyncStorage,
    links,
    platformSignIn: createEmulatorSignIn(getSetting('signInProvider')),
    tracking: room.tracking,
  };

  return {
    services: createServices({device, firebase}),
    room: room.controls,
    receiveLink: links.receiveLink,
    events,
    getScene,
    setSetting,
  };
}
