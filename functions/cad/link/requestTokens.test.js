import {jest} from '@jest/globals';
import {requestTokens} from './requestTokens.js';

const REFRESH_GRANT = {grant_type: 'refresh_token', refresh_token: 'token'};

beforeAll(() => {
  process.env.CAD_OAUTH_URL = 'http://127.0.0.1/oauth';
  process.env.CAD_CLIENT_SECRET = 'secret';
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['cad/unavailable', 'unauthorized_client'],
  ['cad/link-expired', 'invalid_grant'],
])(
  'unauthorized_client is %s when an invalid code gets %s',
  async (code, invalidCodeError) => {
    const errorsByGrantType = {
      refresh_token: 'unauthorized_client',
      authorization_code: invalidCodeError,
    };
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async (_url, {body}) =>
        Response.json(
          {error: errorsByGrantType[body.get('grant_type')]},
          {status: 401},
        ),
      );

    await expect(
      requestTokens(REFRESH_GRANT, 'cad/link-expired'),
    ).rejects.toMatchObject({code});
  },
);
