import {
  confirmAction,
  createUniqueName,
  linkCadAccount,
  signInWithForm,
} from './support/account.js';
import {expect, getButton, restartApp, test} from './support/fixtures.js';
import {findDevicePaths, findFirestorePaths} from './support/storedData.js';

const ERASED_TEXT = 'Its data has been removed from this phone.';

test.describe('Account deletion', {tag: '@spaces'}, () => {
  test('a second phone signs out and clears itself on opening a model', async ({
    launchApp,
    startApp,
  }) => {
    const {page, user, cadAccount} = await startApp({
      name: createUniqueName(),
      samples: ['wallBracket'],
    });
    const secondPage = await launchApp();
    await signInWithForm(secondPage, user);
    await linkCadAccount(secondPage, cadAccount);
    await getButton(secondPage, 'Open Wall bracket').tap();
    await getButton(secondPage, 'Add Wall bracket to space').waitFor();
    await secondPage.locator('img:visible').first().waitFor();
    await getButton(page, 'Settings').tap();
    await confirmAction(page, 'Delete account');
    await page.getByText('Your account was deleted.').waitFor();

    await getButton(secondPage, 'Open Wall bracket').tap();

    await secondPage.getByText(ERASED_TEXT).waitFor();
    await expect(getButton(secondPage, 'Sign in')).toBeVisible();
    expect(await findDevicePaths(secondPage, user.id)).toEqual([]);
    expect(await findFirestorePaths(user.id)).toEqual([
      `deletedUsers/${user.id}`,
    ]);
  });

  test('a restart after a lost reply clears the phone', async ({startApp}) => {
    const {page, user} = await startApp({samples: ['wallBracket']});
    let hasArrived = false;
    await page.route(/deleteAccount/, async route => {
      await route.fetch();
      hasArrived = true;
    });
    await getButton(page, 'Settings').tap();
    await confirmAction(page, 'Delete account');
    await expect.poll(() => hasArrived).toBe(true);

    await restartApp(page);

    await page.getByText(ERASED_TEXT).waitFor();
    expect(await findDevicePaths(page, user.id)).toEqual([]);
  });
});
