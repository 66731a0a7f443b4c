import {expect, test as baseTest} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {createCadControl} from '../../../dev/onshape/controlClient.js';
import {getUrls, PORTS} from '../../../dev/stack/addresses.js';
import {createLogin} from '../../../dev/stack/createLogin.js';
import {
  getDevToolsSession,
  restrictLongPresses,
  retainTapTargets,
} from './touch.js';

export {expect};

export const cadControl = createCadControl(getUrls().cad);

const PHONE_SAFE_AREA_INSETS = {top: 47, bottom: 34};
const BACKEND_URL_PATTERN = new RegExp(
  `:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`,
);

/** Loads the app anew, keeping its storage, as after a quit. */
export async function restartApp(page, path = '/') {
  await page.goto(path, {timeout: 120_000});
  await page.waitForFunction(() => window.preview);
}

/** Changes a setting of dev/preview/previewSettings.js. */
export function setPreviewSetting(page, name, value) {
  return page.evaluate(
    args => window.preview.setSetting(...args),
    [name, value],
  );
}

/** Airplane mode. It survives restartApp. */
export async function setOffline(page, isOffline) {
  if (isOffline) {
    await page.route(BACKEND_URL_PATTERN, route => route.abort());
  } else {
    await page.unroute(BACKEND_URL_PATTERN);
  }
  await setPreviewSetting(page, 'isOffline', isOffline);
}

export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

/** Goes from Documents to Space. */
export async function openElement(
  page,
  documentName,
  elementName = documentName,
) {
  await getButton(page, `Open ${documentName}`).tap();
  await getButton(page, 'Back').waitFor();
  await getButton(page, `Open ${elementName}`).tap();
}

export function createUser(displayName = 'Designer') {
  return createLogin({
    displayName,
    email: `${randomUUID().slice(0, 8)}@example.com`,
  });
}

export function signIn(page, user) {
  return page.evaluate(
    login => window.preview.services.auth.signInWithEmail(login),
    user,
  );
}

export async function storeCadLink(page, user, cadAccount, scopes) {
  const link = {
    ...(await cadControl.issueTokens(cadAccount.id, scopes)),
    schemaVersion: 1,
    status: 'linked',
    accountName: cadAccount.name,
  };
  await page.evaluate(
    args => window.preview.services.secureStorage.setItem(...args),
    [`cadLink.${user.id}`, JSON.stringify(link)],
  );
}

/** Signs the user of `startApp` in on another phone, and returns its page. */
export async function startSecondPhone(launchApp, {user, cadAccount}) {
  const page = await launchApp();
  await storeCadLink(page, user, cadAccount);
  await signIn(page, user);
  return page;
}

export const test = baseTest.extend({
  /** `launchApp()` opens a new phone on Sign-in. An uncaught error fails the test. */
  async launchApp({browser}, provideFixture) {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async path => {
      const context = await browser.newContext();
      contexts.push(context);
      // Metro must not reload the page when a source file is saved.
      await context.routeWebSocket(/\/(hot|message)/, () => {});
      const page = await context.newPage();
      page.on('pageerror', error =>
        pageErrors.push(error.stack || error.message),
      );
      const session = await getDevToolsSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: PHONE_SAFE_AREA_INSETS,
      });
      await restrictLongPresses(page);
      await retainTapTargets(page);
      await restartApp(page, path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** `startApp()` also signs a new user in, with a CAD account of their own. */
  async startApp({launchApp}, provideFixture) {
    await provideFixture(
      async ({
        name = 'Designer',
        samples = [],
        isLinked = true,
        scopes,
        ...options
      } = {}) => {
        const [page, user, cadAccount] = await Promise.all([
          launchApp(),
          createUser(name),
          cadControl.createAccount({name, samples, ...options}),
        ]);
        if (isLinked) {
          await storeCadLink(page, user, cadAccount, scopes);
        }
        await signIn(page, user);
        const title = isLinked ? 'Documents' : 'Link your Onshape account';
        await page.getByRole('heading', {name: title, exact: true}).waitFor();
        return {page, user, cadAccount};
      },
    );
  },
});
