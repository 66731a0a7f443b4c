import {createTestUser} from './support/index.js';

const MAX_CALL_COUNT = 300;

async function callUntilRefused(user) {
  for (let index = 0; index < MAX_CALL_COUNT; index++) {
    await user.callFunction('startCadLink');
  }
}

test('a callable refuses only the user who exceeds its rate limit', async () => {
  const [user, otherUser] = await Promise.all([
    createTestUser(),
    createTestUser(),
  ]);

  await expect(callUntilRefused(user)).rejects.toMatchObject({
    code: 'request/rate-limited',
    details: {retryAfterMs: 5000},
  });
  expect(await otherUser.callFunction('startCadLink')).toHaveProperty(
    'authorizationUrl',
  );
});
