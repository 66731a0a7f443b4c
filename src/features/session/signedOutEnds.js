import {getBackoffDelayMs, startOutbox} from '../../outbox';

// Outside every user's keys, because nobody is signed in when they are sent.
const KEY_PREFIX = 'sessionEnds/';

/** Keeps the end of a hosted session for delivery after its host has signed out. */
export function saveSignedOutEnd(keyValueStorage, {sessionId, endToken}) {
  return keyValueStorage.setItem(`${KEY_PREFIX}${sessionId}`, endToken);
}

/** Delivers the ends that are saved now. Resolves to the function that stops it. */
export async function startSignedOutEnds({
  callFunction,
  keyValueStorage,
  network,
}) {
  const keys = (await keyValueStorage.getAllKeys()).filter(key =>
    key.startsWith(KEY_PREFIX),
  );
  return startOutbox({
    store: {getState: () => keys, subscribe: () => () => {}},
    connection: network,
    selectEntries: state => ({...state}),
    async sendEntry(key) {
      const endToken = await keyValueStorage.getItem(key);
      if (endToken) {
        const sessionId = key.slice(KEY_PREFIX.length);
        await callFunction('endSessionByToken', {sessionId, endToken});
        await keyValueStorage.removeItem(key);
      }
    },
    getRetryDelayMs: getBackoffDelayMs,
  });
}
