import {parseSessionInfo} from './fetchAccount.js';

const DEFAULT_ORIGIN = 'https://cad.example.test';
const ENTERPRISE_ORIGIN = 'https://acme.example.test';

process.env.CAD_API_URL = `${DEFAULT_ORIGIN}/api/v17`;
process.env.CAD_TRUSTED_ORIGINS = 'https://*.example.test';

test.each([
  [null, DEFAULT_ORIGIN],
  [{domainPrefix: 'cad', enterpriseBaseUrl: null}, DEFAULT_ORIGIN],
  [{domainPrefix: 'Acme'}, ENTERPRISE_ORIGIN],
  [{enterpriseBaseUrl: `${ENTERPRISE_ORIGIN}/`}, ENTERPRISE_ORIGIN],
  [{domainPrefix: 'other.test/'}, DEFAULT_ORIGIN],
  [{enterpriseBaseUrl: 'https://other.test'}, DEFAULT_ORIGIN],
  [
    {domainPrefix: 'acme', enterpriseBaseUrl: 'https://other.test'},
    ENTERPRISE_ORIGIN,
  ],
])('the company %j selects %s', (company, expectedOrigin) => {
  expect(parseSessionInfo({id: 'u1', company}).cadOrigin).toBe(expectedOrigin);
});
