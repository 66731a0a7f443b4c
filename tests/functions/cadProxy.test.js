import {
  cadControl,
  callFunction,
  countCadCalls,
  createTestUser,
  postJson,
  urls,
} from './support/index.js';

test('requires a signed-in user', async () => {
  const {tokens} = await createTestUser();

  await expect(
    callFunction('cadProxy', {
      operation: 'listDocuments',
      parameters: {},
      ...tokens,
    }),
  ).rejects.toMatchObject({code: 'auth/required'});
});

test('rejects an operation that is not listed', async () => {
  const user = await createTestUser();

  await expect(user.callOperation('../link/linkCad')).rejects.toMatchObject({
    code: 'request/invalid',
  });
});

test('rejects a malformed id without a CAD call', async () => {
  const user = await createTestUser();

  const callCount = await countCadCalls(user, () =>
    expect(
      user.callOperation('getDocument', {documentId: '../users'}),
    ).rejects.toMatchObject({
      code: 'request/invalid',
      message: expect.stringContaining('documentId'),
    }),
  );

  expect(callCount).toBe(0);
});

test('reports an expired access token', async () => {
  const user = await createTestUser();
  await cadControl.expireAccessTokens(user.cadAccount.id);

  await expect(user.callOperation('listDocuments')).rejects.toMatchObject({
    code: 'cad/token-expired',
  });
});

test('passes a long Retry-After to the caller instead of waiting', async () => {
  const user = await createTestUser();
  await cadControl.injectFault(user.cadAccount.id, {
    status: 429,
    retryAfterSeconds: 5623,
  });

  await expect(user.callOperation('listDocuments')).rejects.toMatchObject({
    code: 'cad/rate-limited',
    details: {retryAfterMs: 5_623_000},
  });
});

test('compresses its response', async () => {
  const {idToken, tokens} = await createTestUser({fillerDocumentCount: 20});

  const response = await postJson(
    `${urls.functions}/cadProxy`,
    {data: {operation: 'listDocuments', parameters: {}, ...tokens}},
    {Authorization: `Bearer ${idToken}`, 'Accept-Encoding': 'gzip'},
  );

  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect((await response.json()).result.documents).toHaveLength(20);
});
