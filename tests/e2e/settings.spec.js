import {readFile} from 'node:fs/promises';

import {getUrls} from '../../dev/stack/addresses.js';
import {
  confirmAction,
  createUniqueName,
  getHeading,
  linkCadAccount,
  navigateBack,
  signInWithForm,
} from './support/account.js';
import {openComments, sendComment} from './support/comments.js';
import {
  cadControl,
  createUser,
  expect,
  getButton,
  openElement,
  restartApp,
  test,
} from './support/fixtures.js';
import {pinSpace} from './support/pins.js';
import {
  closeSessionSheet,
  openSessionSheet,
  startSession,
} from './support/session.js';
import {placeModel, waitForSheet} from './support/space.js';
import {
  findDevicePaths,
  findFirestoreCollections,
  findFirestorePaths,
  readCadTokens,
} from './support/storedData.js';

const FUNCTIONS_LOG_PATH = new URL('../../firebase-debug.log', import.meta.url);
const PINNED_USER_COLLECTIONS = ['pins', 'spaces', 'users'];

async function pinWallBracket(page) {
  await openElement(page, 'Wall bracket');
  await placeModel(page);
  await pinSpace(page);
}

/** Returns a user on Settings who has a download, a space and a pin. */
async function startPinnedUser(startApp) {
  const app = await startApp({samples: ['wallBracket']});
  await pinWallBracket(app.page);
  await navigateBack(app.page, 2);
  await app.page.getByRole('img', {name: 'Wall bracket is pinned'}).waitFor();
  await getButton(app.page, 'Settings').tap();
  return app;
}

/** Pins a model, comments on it and hosts a session, then returns to Documents. */
async function runReview(page, cadAccount) {
  const {documentId} = cadAccount.documents.wallBracket;
  await pinWallBracket(page);
  await openComments(page);
  await sendComment(page, 'Can this be 10 mm plate?');
  await expect.poll(() => cadControl.listComments(documentId)).toHaveLength(1);
  await getButton(page, 'Close Comments').tap();
  await openSessionSheet(page);
  await waitForSheet(page, 'Session sheet');
  await startSession(page);
  await closeSessionSheet(page);
  await navigateBack(page, 2);
}

/** Returns a user on Documents whose review has reached Firestore. */
async function startReviewer(startApp) {
  const {page, user, cadAccount} = await startApp({samples: ['wallBracket']});
  await runReview(page, cadAccount);
  await waitForCollections(user, [
    ...PINNED_USER_COLLECTIONS,
    'comments',
    'participants',
    'sessions',
  ]);
  return {page, user, documentId: cadAccount.documents.wallBracket.documentId};
}

function waitForCollections(user, collectionIds) {
  return expect
    .poll(() => findFirestoreCollections(user.id))
    .toEqual(expect.arrayContaining(collectionIds));
}

async function deleteAccount(page) {
  await getButton(page, 'Settings').tap();
  await confirmAction(page, 'Delete account');
  await page.getByText('Your account was deleted.').waitFor();
}

async function unlinkCadAccount(page) {
  await confirmAction(page, 'Unlink');
  await expect(getHeading(page, 'Link your Onshape account')).toBeVisible();
}

/** Records requests and console output from sign-in to a review with a token refresh. */
async function recordJourney(launchApp) {
  const user = await createUser();
  const cadAccount = await cadControl.createAccount({
    name: createUniqueName(),
    samples: ['wallBracket'],
  });
  const page = await launchApp();
  const requestUrls = [];
  const consoleLines = [];
  page.context().on('request', request => requestUrls.push(request.url()));
  page.on('console', message => consoleLines.push(message.text()));
  await restartApp(page);

  await signInWithForm(page, user);
  await linkCadAccount(page, cadAccount);
  const firstTokens = await readCadTokens(page, user);
  await cadControl.expireAccessTokens(cadAccount.id);
  await runReview(page, cadAccount);
  return {page, user, firstTokens, requestUrls, consoleLines};
}

test.describe('Settings', {tag: '@settings'}, () => {
  test('deleting an account leaves only its deletedUsers record', async ({
    startApp,
  }) => {
    const {page, user, documentId} = await startReviewer(startApp);

    await deleteAccount(page);

    const texts = [user.id, user.email, documentId];
    const firestorePaths = await Promise.all(texts.map(findFirestorePaths));
    expect(firestorePaths.flat()).toEqual([`deletedUsers/${user.id}`]);
    for (const text of texts) {
      expect(await findDevicePaths(page, text)).toEqual([]);
    }
  });

  test('deleting an account keeps the documents of another user', async ({
    startApp,
  }) => {
    const other = await startPinnedUser(startApp);
    await waitForCollections(other.user, PINNED_USER_COLLECTIONS);
    await other.page.close();
    const otherPaths = await findFirestorePaths(other.user.id);
    const {page} = await startReviewer(startApp);

    await deleteAccount(page);

    expect(await findFirestorePaths(other.user.id)).toEqual(
      expect.arrayContaining(otherPaths),
    );
  });

  test('deleting an account keeps its comments in CAD', async ({startApp}) => {
    const {page, documentId} = await startReviewer(startApp);

    await deleteAccount(page);

    expect(await cadControl.listComments(documentId)).toHaveLength(1);
  });

  test('a deletion whose reply was lost still clears the phone', async ({
    startApp,
  }) => {
    const {page, user} = await startApp();
    await page.route(
      /deleteAccount/,
      route => route.fetch().then(() => route.abort()),
      {times: 1},
    );

    await deleteAccount(page);

    expect(await findDevicePaths(page, user.id)).toEqual([]);
  });

  test('a second user on the same phone sees nothing of the first', async ({
    startApp,
  }) => {
    const {page} = await startPinnedUser(startApp);
    await confirmAction(page, 'Sign out');

    await signInWithForm(page, await createUser('Machinist'));
    await linkCadAccount(
      page,
      await cadControl.createAccount({name: createUniqueName()}),
    );
    await page.getByText('No documents in your CAD account yet.').waitFor();
    await getButton(page, 'Settings').tap();
    await expect(page.getByText('No pins')).toBeVisible();
    await getButton(page, 'Downloaded models').tap();

    await expect(getHeading(page, 'No downloaded models')).toBeVisible();
    await expect(page.getByText('Wall bracket')).toHaveCount(0);
  });

  test('unlinking removes the tokens from the phone', async ({startApp}) => {
    const {page, user} = await startApp();
    const tokens = await readCadTokens(page, user);
    await getButton(page, 'Settings').tap();

    await unlinkCadAccount(page);

    for (const token of tokens) {
      await expect.poll(() => findDevicePaths(page, token)).toEqual([]);
    }
  });

  test('unlinking removes the CAD data from the phone', async ({startApp}) => {
    const {page} = await startPinnedUser(startApp);

    await unlinkCadAccount(page);

    for (const text of ['Wall bracket', 'thumbnails/']) {
      await expect.poll(() => findDevicePaths(page, text)).toEqual([]);
    }
  });

  test('Clear pins removes the pinned icon from Documents', async ({
    startApp,
  }) => {
    const {page} = await startPinnedUser(startApp);

    await confirmAction(page, 'Clear pins');
    await navigateBack(page);

    await getButton(page, 'Open Wall bracket').waitFor();
    await expect(page.getByRole('img', {name: /is pinned$/})).toHaveCount(0);
  });

  test('inches apply to model sizes after a restart', async ({startApp}) => {
    const {page} = await startApp({samples: ['wallBracket']});
    await getButton(page, 'Settings').tap();
    await page.getByRole('button', {name: 'Units'}).tap();
    await page.getByRole('radio', {name: 'Inches'}).tap();
    await navigateBack(page);

    await restartApp(page);
    await openElement(page, 'Wall bracket');

    await expect(page.getByRole('button', {name: /^Models: /})).toContainText(
      /3\.1\d? × 3\.5\d? × 4\.7\d? in/,
    );
  });

  test('a full journey contacts no other host', async ({launchApp}) => {
    const {requestUrls} = await recordJourney(launchApp);

    const {auth, cad, firestore, functions, preview} = getUrls();
    const allowedPrefixes = [
      auth,
      firestore,
      functions,
      preview,
      `blob:${preview}`,
      `${cad}/oauth/authorize`,
    ];
    expect(
      requestUrls.filter(
        url => !allowedPrefixes.some(prefix => url.startsWith(prefix)),
      ),
    ).toEqual([]);
  });

  test('a full journey leaks no token', async ({launchApp}) => {
    const {page, user, firstTokens, requestUrls, consoleLines} =
      await recordJourney(launchApp);

    const currentTokens = await readCadTokens(page, user);
    const functionsLog = await readFile(FUNCTIONS_LOG_PATH, 'utf8');
    const logLines = [
      ...consoleLines,
      ...functionsLog.split('\n'),
      ...requestUrls.map(decodeURIComponent),
    ];
    for (const token of [...firstTokens, ...currentTokens]) {
      expect(await findFirestorePaths(token)).toEqual([]);
      expect(logLines.filter(line => line.includes(token))).toEqual([]);
      expect(await findDevicePaths(page, token)).toEqual(
        firstTokens.includes(token) ? [] : [`keychain/cadLink.${user.id}`],
      );
    }
  });
});
