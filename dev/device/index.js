import '../../src/polyfills';

import {registerRootComponent} from 'expo';
import Constants from 'expo-constants';
import {createElement} from 'react';

import {App} from '../../App';
import {
  createPhoneServices,
  initializePhoneFirebase,
} from '../../src/services/createPhoneServices';
import {connectEmulators, createEmulatorSignIn} from '../emulatorClient';
import {FIREBASE_OPTIONS} from '../stack/addresses';

const [host] = Constants.expoConfig.hostUri.split(':');
const firebase = initializePhoneFirebase(FIREBASE_OPTIONS);
connectEmulators(firebase, host);

const phoneServices = createPhoneServices({firebase});
const services = {
  ...phoneServices,
  platformSignIn: createEmulatorSignIn(phoneServices.platformSignIn.provider),
};

registerRootComponent(() => createElement(App, {services}));
