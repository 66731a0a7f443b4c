import '../src/polyfills';

import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import {App} from '../App';
import {createPreview} from './preview/createPreview';

// The browser console and the end-to-end tests control the stand-ins here.
window.preview = createPreview();

registerRootComponent(() =>
  createElement(App, {services: window.preview.services}),
);
