import {AppError} from 'dryfit-functions/shared/AppError';

import {createCadClient} from './cadClient';

const STORAGE_KEY = 'cadLink.user-1';
const HOUR_MS = 3_600_000;

function createTokens(generation) {
  return {
    accessToken: `access-${generation}`,
    refreshToken: `refresh-${generation}`,
    expiresAt: Date.now() + HOUR_MS,
  };
}

/** A backend that accepts only the latest tokens, as Onshape does. */
function createBackend() {
  const backend = {generation: 1, isAccessTokenExpired: false};
  backend.linkCad = async () => ({...createTokens(1), accountName: 'Ada'});
  backend.cadProxy = jest.fn(async ({accessToken}) => {
    if (
      backend.isAccessTokenExpired ||
      accessToken !== `access-${backend.generation}`
    ) {
      throw new AppError('cad/token-expired', 'HTTP 401');
    }
    return 'result';
  });
  backend.refreshCad = jest.fn(async ({refreshToken}) => {
    if (refreshToken !== `refresh-${backend.generation}`) {
      throw new AppError('cad/link-expired', 'invalid_grant');
    }
    backend.isAccessTokenExpired = false;
    backend.generation += 1;
    return createTokens(backend.generation);
  });
  return backend;
}

async function createLinkedClient() {
  const backend = createBackend();
  const storedValues = new Map();
  const secureStorage = {
    getItem: async key => storedValues.get(key) ?? null,
    setItem: jest.fn(async (key, value) => storedValues.set(key, value)),
    removeItem: async key => storedValues.delete(key),
  };
  async function restoreClient(userId = 'user-1') {
    const callFunction = (name, data) => backend[name](data);
    const client = createCadClient({userId, callFunction, secureStorage});
    await client.restoreLink();
    return client;
  }
  const cad = await restoreClient();
  await cad.completeLink('grant');
  return {backend, cad, restoreClient, secureStorage, storedValues};
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) =>
    Object.assign(deferred, {resolve, reject}),
  );
  return deferred;
}

function expectErrorCode(promise, code) {
  return expect(promise).rejects.toMatchObject({code});
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('link', () => {
  test('is restored after a restart', async () => {
    const {restoreClient} = await createLinkedClient();
    expect((await restoreClient()).getLink()).toEqual({
      status: 'linked',
      accountName: 'Ada',
    });
  });

  test('is not visible to another user', async () => {
    const {restoreClient} = await createLinkedClient();
    expect((await restoreClient('user-2')).getLink()).toBeNull();
  });

  test.each(['{"accessTo', '{"schemaVersion":1}'])(
    'is absent when %s is stored',
    async json => {
      const {restoreClient, storedValues} = await createLinkedClient();
      storedValues.set(STORAGE_KEY, json);
      expect((await restoreClient()).getLink()).toBeNull();
    },
  );

  test('leaves no token once removed', async () => {
    const {cad, storedValues} = await createLinkedClient();
    await cad.removeLink();
    expect(storedValues.size).toBe(0);
  });

  test('discards a response that arrives after its removal', async () => {
    const {backend, cad} = await createLinkedClient();
    backend.cadProxy.mockImplementationOnce(() => cad.removeLink());
    await expectErrorCode(
      cad.callOperation('getThumbnails'),
      'cad/link-expired',
    );
  });
});

describe('refresh', () => {
  async function createExpiredClient() {
    const context = await createLinkedClient();
    context.backend.isAccessTokenExpired = true;
    return context;
  }

  test('runs once for ten simultaneous calls with an expired token', async () => {
    const {backend, cad} = await createExpiredClient();

    const results = await Promise.all(
      Array.from({length: 10}, () => cad.callOperation('listDocuments')),
    );

    expect(results).toEqual(Array(10).fill('result'));
    expect(backend.refreshCad).toHaveBeenCalledTimes(1);
  });

  test('is not repeated for a late 401 about a replaced token', async () => {
    const {backend, cad} = await createExpiredClient();
    const slowResponse = createDeferred();
    backend.cadProxy.mockReturnValueOnce(slowResponse.promise);
    const slowCall = cad.callOperation('getGeometry');
    await cad.callOperation('listDocuments');

    slowResponse.reject(new AppError('cad/token-expired', 'HTTP 401'));

    await expect(slowCall).resolves.toBe('result');
    expect(backend.refreshCad).toHaveBeenCalledTimes(1);
  });

  test('precedes the first call when the stored token is past its expiry', async () => {
    const {backend, restoreClient} = await createExpiredClient();
    jest.advanceTimersByTime(2 * HOUR_MS);

    await (await restoreClient()).callOperation('listDocuments');

    expect(backend.cadProxy).toHaveBeenCalledTimes(1);
  });

  test('is saved before its token is used', async () => {
    const {backend, cad, secureStorage} = await createExpiredClient();
    secureStorage.setItem.mockReturnValueOnce(createDeferred().promise);

    cad.callOperation('listDocuments');
    await jest.runAllTimersAsync();

    expect(secureStorage.setItem).toHaveBeenLastCalledWith(
      STORAGE_KEY,
      expect.stringContaining('refresh-2'),
    );
    expect(backend.cadProxy).toHaveBeenCalledTimes(1);
  });

  test('keeps rotated tokens until a failed save succeeds', async () => {
    const {cad, secureStorage, storedValues} = await createExpiredClient();
    secureStorage.setItem.mockRejectedValueOnce(
      new Error('Keychain is locked'),
    );
    await expect(cad.callOperation('listDocuments')).rejects.toThrow('locked');

    await cad.callOperation('listDocuments');

    expect(storedValues.get(STORAGE_KEY)).toContain('refresh-2');
  });

  test('expires the link when it is refused', async () => {
    const {backend, cad, restoreClient} = await createLinkedClient();
    backend.generation = 99;

    await expectErrorCode(
      cad.callOperation('listDocuments'),
      'cad/link-expired',
    );

    expect((await restoreClient()).getLink().status).toBe('expired');
  });

  test.each(['network/unreachable', 'cad/unavailable'])(
    'keeps the link after %s',
    async code => {
      const {backend, cad} = await createExpiredClient();
      backend.refreshCad.mockRejectedValueOnce(new AppError(code, 'Failed'));
      await expectErrorCode(cad.callOperation('listDocuments'), code);

      await expect(cad.callOperation('listDocuments')).resolves.toBe('result');
    },
  );

  test('does not loop when the new token is also rejected', async () => {
    const {backend, cad} = await createLinkedClient();
    backend.cadProxy.mockRejectedValue(
      new AppError('cad/token-expired', 'HTTP 401'),
    );

    await expectErrorCode(
      cad.callOperation('listDocuments'),
      'cad/token-expired',
    );

    expect(backend.refreshCad).toHaveBeenCalledTimes(1);
  });

  test('does not restore a link that was removed meanwhile', async () => {
    const {backend, cad, storedValues} = await createExpiredClient();
    backend.refreshCad.mockImplementationOnce(async () => {
      await cad.removeLink();
      return createTokens(2);
    });

    await expectErrorCode(
      cad.callOperation('listDocuments'),
      'cad/link-expired',
    );

    expect(storedValues.size).toBe(0);
  });
});

describe('Retry-After', () => {
  async function createRateLimitedClient() {
    const context = await createLinkedClient();
    context.backend.cadProxy.mockRejectedValueOnce(
      new AppError('cad/rate-limited', 'HTTP 429', {retryAfterMs: 450_000}),
    );
    await expectErrorCode(
      context.cad.callOperation('getGeometry'),
      'cad/rate-limited',
    );
    return context;
  }

  test('rejects a repeated call with the remaining delay', async () => {
    const {cad} = await createRateLimitedClient();
    jest.advanceTimersByTime(50_000);
    await expect(cad.callOperation('getGeometry')).rejects.toMatchObject({
      code: 'cad/rate-limited',
      details: {retryAfterMs: 400_000},
    });
  });

  test('allows the call once the delay has passed', async () => {
    const {cad} = await createRateLimitedClient();
    jest.advanceTimersByTime(450_000);
    await expect(cad.callOperation('getGeometry')).resolves.toBe('result');
  });

  test('does not delay other operations', async () => {
    const {cad} = await createRateLimitedClient();
    await expect(cad.callOperation('postComment')).resolves.toBe('result');
  });
});
