import {AppError} from 'dryfit-functions/shared/AppError';

import {createCadClient} from '../cadClient';

export const STORAGE_KEY = 'cadLink.user-1';
export const HOUR_MS = 3_600_000;

export function createTokens(generation) {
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

export async function createLinkedClient() {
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
