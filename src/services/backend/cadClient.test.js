import {AppError} from 'dryfit-functions/shared/AppError';

import {
  createLinkedClient,
  createTokens,
  HOUR_MS,
  STORAGE_KEY,
} from './__fixtures__/testCadClient';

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

  test('is absent when the secure store cannot decrypt it', async () => {
    const {restoreClient, secureStorage} = await createLinkedClient();
    secureStorage.getItem = () => Promise.reject(new Error('Decrypt failed'));
    expect((await restoreClient()).getLink()).toBeNull();
  });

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

  test('saves no token while the link is being removed', async () => {
    const {backend, cad, secureStorage, storedValues} =
      await createExpiredClient();
    secureStorage.removeItem = async key => {
      storedValues.delete(key);
      await new Promise(resolve => setTimeout(resolve, 10));
    };
    backend.refreshCad.mockImplementationOnce(async () => {
      cad.removeLink();
      return createTokens(2);
    });

    await Promise.allSettled([
      cad.callOperation('listDocuments'),
      jest.runAllTimersAsync(),
    ]);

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

  test('allows the call after the clock is set back a year', async () => {
    const {cad} = await createRateLimitedClient();
    jest.setSystemTime(Date.now() - 365 * 24 * HOUR_MS);
    await expect(cad.callOperation('getGeometry')).resolves.toBe('result');
  });

  test('does not delay other operations', async () => {
    const {cad} = await createRateLimitedClient();
    await expect(cad.callOperation('postComment')).resolves.toBe('result');
  });
});

test('sends no request until the server’s own rate limit has passed', async () => {
  const {backend, cad} = await createLinkedClient();
  const code = 'request/rate-limited';
  backend.cadProxy.mockRejectedValueOnce(
    new AppError(code, 'Limit exceeded', {retryAfterMs: 5000}),
  );
  await expectErrorCode(cad.callOperation('listDocuments', {}), code);

  await expectErrorCode(cad.callOperation('listDocuments', {}), code);
  jest.advanceTimersByTime(5000);

  expect(await cad.callOperation('listDocuments', {})).toBe('result');
  expect(backend.cadProxy).toHaveBeenCalledTimes(2);
});
