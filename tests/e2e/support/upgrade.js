import {readdirSync, readFileSync, statSync} from 'node:fs';

import {getUrls, PROJECT_ID} from '../../../dev/stack/addresses.js';
import {TEST_PASSWORD} from '../../../dev/stack/credentials.js';
import {getHeading} from './account.js';
import {
  cadControl,
  restartApp,
  setOffline,
  signIn,
  storeCadLink,
  test as appTest,
} from './fixtures.js';
import {findFirestorePaths} from './storedData.js';

const FIXTURE_URL = new URL('../__fixtures__/version1/', import.meta.url);
const ACCOUNTS_URL = `${getUrls().auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;
const DOCUMENTS_PATH = `projects/${PROJECT_ID}/databases/(default)/documents`;
const SESSION_REMAINING_MS = 3_600_000;

export const SESSION_CODE = '42YXIJ';
const SESSION_ID = 'C60egGeiwTOjaNxLkl6b';
const USER = {
  id: 'RcCnraKE5FQzQAxXGjTSd4zQsAEH',
  displayName: 'Robin Vale',
  email: 'robin@example.com',
  password: TEST_PASSWORD,
};

export function readFixtureJson(fileName) {
  return JSON.parse(readFileSync(new URL(fileName, FIXTURE_URL)));
}

/** Posts with the emulators' own credential, which skips the rules. */
async function postAsOwner(url, body) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      authorization: 'Bearer owner',
      'content-type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} failed: ${await response.text()}`);
  }
}

async function restoreLogin() {
  const {id: localId, ...login} = USER;
  await postAsOwner(`${ACCOUNTS_URL}:batchDelete`, {
    localIds: [localId],
    force: true,
  });
  await postAsOwner(ACCOUNTS_URL, {localId, ...login});
}

/** Replaces whatever an earlier test left of the user with the recorded documents. */
async function restoreFirestore() {
  const fieldsByPath = readFixtureJson('firestore.json');
  fieldsByPath[`sessions/${SESSION_ID}`].expiresAt = {
    timestampValue: new Date(Date.now() + SESSION_REMAINING_MS),
  };
  const existingPaths = new Set([
    ...(await findFirestorePaths(USER.id)),
    ...(await findFirestorePaths(SESSION_ID)),
  ]);
  const deletions = [...existingPaths]
    .filter(path => !(path in fieldsByPath))
    .map(path => ({delete: `${DOCUMENTS_PATH}/${path}`}));
  const updates = Object.entries(fieldsByPath).map(([path, fields]) => ({
    update: {name: `${DOCUMENTS_PATH}/${path}`, fields},
  }));
  await postAsOwner(`${getUrls().firestore}/v1/${DOCUMENTS_PATH}:commit`, {
    writes: [...deletions, ...updates],
  });
}

function readRecords({isInSession}) {
  const membershipKey = `dryfit/${USER.id}/session/memberships/${SESSION_ID}`;
  const {[membershipKey]: membershipJson, ...records} =
    readFixtureJson('records.json');
  if (isInSession) {
    const membership = JSON.parse(membershipJson);
    membership.value.expiresAt = Date.now() + SESSION_REMAINING_MS;
    records[membershipKey] = JSON.stringify(membership);
  }
  return records;
}

/** Returns `[path, base64]` for each file, with `cadTokens` in the CAD link. */
function readFiles(cadTokens) {
  const filesUrl = new URL('files/', FIXTURE_URL);
  const buffersByPath = new Map(
    readdirSync(filesUrl, {recursive: true})
      .filter(path => statSync(new URL(path, filesUrl)).isFile())
      .map(path => [path, readFileSync(new URL(path, filesUrl))]),
  );
  const linkPath = `keychain/cadLink.${USER.id}`;
  const link = {...JSON.parse(buffersByPath.get(linkPath)), ...cadTokens};
  buffersByPath.set(linkPath, Buffer.from(JSON.stringify(link)));
  return [...buffersByPath].map(([path, buffer]) => [
    path,
    buffer.toString('base64'),
  ]);
}

// Runs in the page. Firebase's own sign-in, in IndexedDB, stays.
async function replaceStorage({records, files}) {
  localStorage.clear();
  Object.assign(localStorage, records);
  await caches.delete('dryfit-files');
  const cache = await caches.open('dryfit-files');
  for (const [path, base64] of files) {
    const bytes = Uint8Array.fromBase64(base64);
    const headers = {'size-bytes': bytes.length};
    await cache.put(`/${path}`, new Response(bytes, {headers}));
  }
}

export const test = appTest.extend({
  /** Restores the recorded user on every server, and provides their CAD account. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  async cadAccount({}, provideFixture) {
    await Promise.all([restoreLogin(), restoreFirestore()]);
    // Document ids derive from the account id, so they equal the recorded ones.
    await provideFixture(
      await cadControl.createAccount({
        id: 'version1',
        name: USER.displayName,
        samples: ['gearDrive', 'wallBracket'],
      }),
    );
  },

  /** `startUpgradedPhone()` starts the app for the first time on the recorded storage. */
  async startUpgradedPhone({cadAccount, launchApp}, provideFixture) {
    await provideFixture(
      async ({isOffline = false, isInSession = false} = {}) => {
        const page = await launchApp();
        await signIn(page, USER);
        await getHeading(page, 'Link your Onshape account').waitFor();
        await setOffline(page, isOffline);
        // This page has the app's origin, and runs none of its code.
        await page.goto('/status');
        // The sign-in can have migrated the user's documents.
        await restoreFirestore();
        await page.evaluate(replaceStorage, {
          records: readRecords({isInSession}),
          files: readFiles(await cadControl.issueTokens(cadAccount.id)),
        });
        await restartApp(page);
        return page;
      },
    );
  },

  /** `startEmptyPhone()` signs the recorded user in on a phone that has no data. */
  async startEmptyPhone({cadAccount, launchApp}, provideFixture) {
    await provideFixture(async () => {
      const page = await launchApp();
      await storeCadLink(page, USER, cadAccount);
      await signIn(page, USER);
      return page;
    });
  },
});
