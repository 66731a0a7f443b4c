import {startCadServer} from './server.js';
import {createTestClient} from './__fixtures__/testClient.js';

const server = await startCadServer();
afterAll(server.close);

function submitAuthorization(form, query) {
  const parameters = new URLSearchParams({
    response_type: 'code',
    client_id: server.clientId,
    state: 'a+b',
    ...query,
  });
  return fetch(`${server.oauthUrl}/authorize?${parameters}`, {
    method: 'POST',
    body: new URLSearchParams(form),
    redirect: 'manual',
  });
}

async function getRedirectQuery(form) {
  const {headers} = await submitAuthorization(form);
  return Object.fromEntries(new URL(headers.get('Location')).searchParams);
}

async function requestTokens(form) {
  const response = await fetch(`${server.oauthUrl}/token`, {
    method: 'POST',
    body: new URLSearchParams({
      client_id: server.clientId,
      client_secret: server.clientSecret,
      ...form,
    }),
  });
  return response.json();
}

async function createRefreshForm() {
  const {tokens} = await createTestClient(server);
  return {grant_type: 'refresh_token', refresh_token: tokens.refreshToken};
}

test('an authorization code works once', async () => {
  const {code} = await getRedirectQuery({accountId: 'designer'});
  const form = {grant_type: 'authorization_code', code};
  expect(await requestTokens(form)).toMatchObject({expires_in: 3600});
  expect(await requestTokens(form)).toMatchObject({error: 'invalid_grant'});
});

test('Deny redirects with access_denied and the state', async () => {
  expect(await getRedirectQuery({})).toEqual({
    error: 'access_denied',
    state: 'a+b',
  });
});

test('refuses an unregistered redirect_uri', async () => {
  const query = {redirect_uri: 'dryfit://cad-link'};
  expect((await submitAuthorization({}, query)).status).toBe(400);
});

test('a refresh token works once', async () => {
  const form = await createRefreshForm();
  expect(await requestTokens(form)).toHaveProperty('refresh_token');
  expect(await requestTokens(form)).toMatchObject({error: 'invalid_grant'});
});

test('refuses a wrong client secret', async () => {
  const form = {...(await createRefreshForm()), client_secret: 'wrong'};
  expect((await requestTokens(form)).error).toBe('invalid_client');
});

test('an expired access token gets 401', async () => {
  const {control, accountId, getStatus} = await createTestClient(server);
  await control.expireAccessTokens(accountId);
  expect(await getStatus('/documents')).toBe(401);
});
