import {attempt} from 'es-toolkit';
import {z} from 'zod';

// Outside every user's keys, because nobody need be signed in.
const STORAGE_KEY = 'dryfit/pendingLink';
const STORED_LINK_LIFETIME_MS = 60 * 60_000;
// These name what to show. `cad-link` carries a secret, so it is never stored.
const DESTINATION_PATHS = ['open', 'join'];

const storedLinkSchema = z.object({
  path: z.enum(DESTINATION_PATHS),
  queryParams: z.record(z.string(), z.string()),
  expiresAt: z.number(),
});

/** Resolves to the stored link, or null if it is missing, expired or damaged. */
async function readStoredLink(keyValueStorage) {
  const json = await keyValueStorage.getItem(STORAGE_KEY);
  const [, link] = attempt(() => storedLinkSchema.parse(JSON.parse(json)));
  return link?.expiresAt > Date.now() ? link : null;
}

/**
 * Holds the latest incoming link of each path until it has a listener. The latest
 * destination is also stored, because the system can end the app while the
 * browser shows sign-in or the CAD authorization.
 */
export function createLinkQueue({links, keyValueStorage, onError}) {
  const pendingParamsByPath = new Map();
  let subscriptions = [];
  let hasReceivedDestination = false;

  function removeStoredLink() {
    keyValueStorage.removeItem(STORAGE_KEY).catch(onError);
  }

  function deliverLink(path) {
    const subscription = subscriptions.findLast(entry => entry.path === path);
    const queryParams = pendingParamsByPath.get(path);
    if (subscription && queryParams) {
      pendingParamsByPath.delete(path);
      if (DESTINATION_PATHS.includes(path)) {
        removeStoredLink();
      }
      subscription.listener(queryParams);
    }
  }

  function enqueueLink({path, queryParams}) {
    pendingParamsByPath.set(path, queryParams);
    deliverLink(path);
  }

  function replaceDestination(link) {
    hasReceivedDestination = true;
    DESTINATION_PATHS.forEach(path => pendingParamsByPath.delete(path));
    const expiresAt = Date.now() + STORED_LINK_LIFETIME_MS;
    keyValueStorage
      .setItem(STORAGE_KEY, JSON.stringify({...link, expiresAt}))
      .catch(onError);
  }

  function receiveUrl(url) {
    if (!url || !URL.canParse(url)) {
      return;
    }
    // In dryfit://join?code=… the first segment is the URL's host.
    const {host: path, searchParams} = new URL(url);
    const link = {path, queryParams: Object.fromEntries(searchParams)};
    if (DESTINATION_PATHS.includes(path)) {
      replaceDestination(link);
    }
    enqueueLink(link);
  }

  async function restoreDestination() {
    const link = await readStoredLink(keyValueStorage);
    if (hasReceivedDestination) {
      return;
    }
    if (link) {
      enqueueLink(link);
    } else {
      removeStoredLink();
    }
  }

  receiveUrl(links.takeLaunchUrl());
  links.subscribe(receiveUrl);
  restoreDestination().catch(onError);

  return {
    subscribe(path, listener) {
      const subscription = {path, listener};
      subscriptions.push(subscription);
      deliverLink(path);
      return () => {
        subscriptions = subscriptions.filter(entry => entry !== subscription);
      };
    },
  };
}
