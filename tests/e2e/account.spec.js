import {randomUUID} from 'node:crypto';

import {getUrls, PROJECT_ID} from '../../dev/stack/addresses.js';
import {
  answerAuthorization,
  createUniqueName,
  getHeading,
  getTextField,
  linkCadAccount,
  signInWithForm,
} from './support/account.js';
import {
  cadControl,
  createUser,
  expect,
  getButton,
  restartApp,
  test,
} from './support/fixtures.js';
import {findFirestoreCollections} from './support/storedData.js';

const LINK_TITLE = 'Link your Onshape account';

test('a new user signs in, links CAD and sees their documents @acceptance-01', async ({
  launchApp,
}) => {
  const user = await createUser();
  const cadAccount = await cadControl.createAccount({
    name: createUniqueName(),
    samples: ['gearDrive', 'workbench'],
  });
  const page = await launchApp();

  await signInWithForm(page, user);
  await expect(getHeading(page, LINK_TITLE)).toBeVisible();
  await linkCadAccount(page, cadAccount);

  await expect(page.getByRole('button', {name: /^Open /})).toHaveText([
    /^Gear drive/,
    /^Workbench/,
  ]);
});

test('a linked account without documents shows the empty message @acceptance-02', async ({
  startApp,
}) => {
  const {page} = await startApp();
  await expect(
    page.getByText('No documents in your CAD account yet.'),
  ).toBeVisible();
});

test('a created account has a users document with its display name', async ({
  launchApp,
}) => {
  const page = await launchApp();
  const displayName = createUniqueName();

  await getButton(page, 'Create account').tap();
  await getTextField(page, 'Name').fill(displayName);
  await getTextField(page, 'Email').fill(`${randomUUID()}@example.com`);
  await getTextField(page, 'Password').fill(randomUUID());
  await getButton(page, 'Create account').tap();

  await expect(getHeading(page, LINK_TITLE)).toBeVisible();
  await expect
    .poll(() => findFirestoreCollections(displayName))
    .toEqual(['users']);
});

test('a platform credential signs in', async ({launchApp}) => {
  const page = await launchApp();
  await getButton(page, 'Sign in with Apple').tap();
  await expect(getHeading(page, LINK_TITLE)).toBeVisible();
});

test('Reset password has Firebase send a reset link', async ({launchApp}) => {
  const {email} = await createUser();
  const page = await launchApp();

  await getTextField(page, 'Email').fill(email);
  await getButton(page, 'Forgot password?').tap();
  await getButton(page, 'Send reset link').tap();
  await getHeading(page, 'Check your email').waitFor();

  const response = await fetch(
    `${getUrls().auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({email, requestType: 'PASSWORD_RESET'}),
  );
});

test('a denied authorization shows the provider’s message, and Retry links', async ({
  startApp,
}) => {
  const {page, cadAccount} = await startApp({
    name: createUniqueName(),
    isLinked: false,
  });

  await getButton(page, 'Continue to Onshape').tap();
  await answerAuthorization(page, 'Deny');
  await expect(page.getByRole('alert')).toContainText('access denied');
  await getButton(page, 'Retry').tap();
  await answerAuthorization(page, `Allow as ${cadAccount.name}`);

  await expect(getHeading(page, 'Documents')).toBeVisible();
});

test('an expired token is refreshed silently, again after a restart', async ({
  startApp,
}) => {
  const {page, cadAccount} = await startApp({samples: ['gearDrive']});
  await getButton(page, 'Open Gear drive').waitFor();
  await cadControl.expireAccessTokens(cadAccount.id);
  await getButton(page, 'Open Gear drive').tap();
  await getButton(page, 'Open Brackets').waitFor();

  await restartApp(page);
  await getButton(page, 'Open Gear drive').tap();
  await cadControl.expireAccessTokens(cadAccount.id);
  await getButton(page, 'Workspace or version: Main').tap();

  await expect(page.getByRole('radio', {name: 'V1'})).toBeVisible();
});

test('a refused refresh returns to Link CAD', async ({startApp}) => {
  const {page, cadAccount} = await startApp();
  await getButton(page, 'Refresh').waitFor();

  await cadControl.revokeGrant(cadAccount.id);
  await getButton(page, 'Refresh').tap();

  await expect(getHeading(page, LINK_TITLE)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('link has expired');
});
