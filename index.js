import './src/polyfills';

import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import {App} from './App';
import {readConfig} from './src/readConfig';
import {
  createPhoneServices,
  initializePhoneFirebase,
} from './src/services/createPhoneServices';

const {firebaseOptions, googleWebClientId} = readConfig();
const services = createPhoneServices({
  firebase: initializePhoneFirebase(firebaseOptions),
  googleWebClientId,
});

registerRootComponent(() => createElement(App, {services}));
