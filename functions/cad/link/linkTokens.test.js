import {jest} from '@jest/globals';
import {decryptLinkToken, encryptLinkToken} from './linkTokens.js';

const CLAIMS = {userId: 'user-1'};

beforeEach(() => {
  process.env.LINK_STATE_SECRET = 'first secret';
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('a state is valid after 14 minutes', async () => {
  const token = await encryptLinkToken('state', CLAIMS);
  jest.advanceTimersByTime(14 * 60_000);

  expect(await decryptLinkToken('state', token)).toMatchObject(CLAIMS);
});

test('a state has expired after 16 minutes', async () => {
  const token = await encryptLinkToken('state', CLAIMS);
  jest.advanceTimersByTime(16 * 60_000);

  expect(await decryptLinkToken('state', token)).toBeNull();
});

test('a state is not valid as a grant', async () => {
  const token = await encryptLinkToken('state', CLAIMS);

  expect(await decryptLinkToken('grant', token)).toBeNull();
});

test('a token is not valid under another secret', async () => {
  const token = await encryptLinkToken('state', CLAIMS);
  process.env.LINK_STATE_SECRET = 'second secret';

  expect(await decryptLinkToken('state', token)).toBeNull();
});
