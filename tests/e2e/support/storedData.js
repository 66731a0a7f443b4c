import {getUrls, PROJECT_ID} from '../../../dev/stack/addresses.js';

/** Scans every collection for documents whose path or fields contain `text`. */
export async function findFirestorePaths(text) {
  const response = await fetch(
    `${getUrls().firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      // The emulator's own credential, which skips the rules.
      headers: {authorization: 'Bearer owner'},
      body: JSON.stringify({structuredQuery: {from: [{allDescendants: true}]}}),
    },
  );
  return (await response.json())
    .filter(({document}) => document && JSON.stringify(document).includes(text))
    .map(({document}) => document.name.split('/documents/')[1]);
}

/** Returns the sorted ids of the collections that hold `text`. */
export async function findFirestoreCollections(text) {
  const paths = await findFirestorePaths(text);
  return [...new Set(paths.map(path => path.split('/').at(-2)))].sort();
}

// Runs in the page, where Cache Storage holds the files and the secure store.
async function readFileEntries() {
  const cache = await caches.open('dryfit-files');
  return Promise.all(
    (await cache.keys()).map(async request => [
      new URL(request.url).pathname.slice(1),
      await (await cache.match(request))?.text(),
    ]),
  );
}

/** Scans AsyncStorage, the saved sign-in, files and the secure store for `text`. */
export async function findDevicePaths(page, text) {
  const {origins} = await page.context().storageState({indexedDB: true});
  const storageEntries = origins.flatMap(({localStorage, indexedDB = []}) =>
    [...localStorage, ...indexedDB].map(item => [
      `storage/${item.name}`,
      JSON.stringify(item),
    ]),
  );
  return [...storageEntries, ...(await page.evaluate(readFileEntries))]
    .filter(entry => entry.join('\n').includes(text))
    .map(([path]) => path);
}

export async function readCadTokens(page, user) {
  const json = await page.evaluate(
    key => window.preview.services.secureStorage.getItem(key),
    `cadLink.${user.id}`,
  );
  const {accessToken, refreshToken} = JSON.parse(json);
  return [accessToken, refreshToken];
}

/** Waits until the phone's storage holds a record that matches `pattern`. */
export function waitForStoredRecord(page, pattern) {
  return page.waitForFunction(
    regExp => Object.values(localStorage).some(text => regExp.test(text)),
    pattern,
  );
}
