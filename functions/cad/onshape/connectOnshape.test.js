import {connectOnshape} from './connectOnshape.js';

process.env.CAD_API_URL = 'https://cad.example.test/api/v17';
process.env.CAD_TRUSTED_ORIGINS = 'https://*.example.test';

test.each([
  '',
  'acme',
  'http://acme.example.test',
  'https://acme.example.test:8443',
  'https://acme.example.test/path',
  'https://acme.example.test.other.test',
  'https://acme.example.test@other.test',
  'https://other.test#.example.test',
  'https://otherexample.test',
])('rejects the cadOrigin "%s"', cadOrigin => {
  expect(() => connectOnshape({accessToken: 'token', cadOrigin})).toThrow(
    expect.objectContaining({code: 'request/invalid'}),
  );
});
