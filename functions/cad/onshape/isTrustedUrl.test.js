import {isTrustedUrl} from './isTrustedUrl.js';

const TRUSTED_ORIGINS = ['https://*.cad.example', 'http://127.0.0.1:4601'];

test.each([
  ['https://eu.cad.example/export', true],
  ['http://127.0.0.1:4601/export', true],
  ['http://eu.cad.example/export', false],
  ['https://eu.cad.example:8443/export', false],
  ['https://othercad.example/export', false],
  ['https://eu.cad.example.other.example/export', false],
  ['https://eu.cad.example@other.example/export', false],
  ['http://127.0.0.1:4602/export', false],
])('%s gives %s', (url, expected) => {
  expect(isTrustedUrl(new URL(url), TRUSTED_ORIGINS)).toBe(expected);
});
