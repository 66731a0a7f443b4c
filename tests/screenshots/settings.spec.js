import {
  confirmAction,
  getHeading,
  getTextField,
  navigateBack,
} from '../e2e/support/account.js';
import {openComments, sendComment} from '../e2e/support/comments.js';
import {
  getButton,
  openElement,
  restartApp,
  setOffline,
  test,
} from '../e2e/support/fixtures.js';
import {aimAtSurface, startWithPlacedModel} from '../e2e/support/space.js';
import {captureScreen} from './captureScreen.js';

test('Settings and Downloaded models', async ({startApp}) => {
  const {page} = await startApp({samples: ['gearDrive', 'workbench']});
  for (const documentName of ['Gear drive', 'Workbench']) {
    await openElement(page, documentName);
    await aimAtSurface(page, 'desk');
    await navigateBack(page, 2);
  }
  await getButton(page, 'Settings').tap();
  await captureScreen(page, 'settings');

  await page.getByRole('button', {name: 'Units'}).tap();
  await captureScreen(page, 'settings-units');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Delete account').tap();
  await captureScreen(page, 'settings-delete-account');
  await getButton(page, 'Cancel').tap();

  await page.getByRole('button', {name: 'Downloaded models'}).tap();
  await captureScreen(page, 'downloads');
  await confirmAction(page, 'Remove all downloads', 'Remove all');
  await getHeading(page, 'No downloaded models').waitFor();
  await captureScreen(page, 'downloads-empty');
});

test('Your name', async ({startApp}) => {
  const {page} = await startApp({name: 'Ada Byron'});
  await getButton(page, 'Settings').tap();
  await page.getByRole('button', {name: /^Ada Byron/}).tap();
  await captureScreen(page, 'display-name');

  await setOffline(page, true);
  await getTextField(page, 'Name').fill('');
  await getButton(page, 'Save').tap();
  await captureScreen(page, 'display-name-invalid-offline');

  await getTextField(page, 'Name').fill('Ada King');
  await getButton(page, 'Save').tap();
  await page.getByRole('button', {name: /^Ada King/}).waitFor();
  await captureScreen(page, 'settings-name-saved');
});

test('Unsent comments', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp, {sample: 'gearDrive'});
  await setOffline(page, true);
  await openComments(page);
  await sendComment(page, 'Can this go to 10 mm plate? We stock it.');
  await restartApp(page);
  await getButton(page, 'Settings').tap();
  await page.getByRole('button', {name: 'Unsent comments'}).tap();
  await captureScreen(page, 'unsent-comments');
});

test('Privacy, crash logs and the error boundary', async ({startApp}) => {
  const {page} = await startApp();
  await page.evaluate(() =>
    window.preview.services.crashLog.recordError(
      new RangeError('partIndex 17 is outside 0 to 16'),
    ),
  );
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Privacy and crash logs').tap();
  await captureScreen(page, 'privacy');

  await page.getByRole('button', {name: /^Crash logs/}).tap();
  await page.getByRole('button', {name: 'RangeError'}).tap();
  await captureScreen(page, 'crash-logs');
  await confirmAction(page, 'Clear crash logs', 'Clear');
  await getHeading(page, 'No crash logs').waitFor();
  await captureScreen(page, 'crash-logs-empty');

  await navigateBack(page, 3);
  const documents = [{documentId: 'malformed', name: {}, modifiedAt: 0}];
  await page.route(/cadProxy/, route =>
    route.fulfill({json: {result: {documents, nextOffset: null}}}),
  );
  await getButton(page, 'Refresh').tap();
  await getHeading(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'error-boundary');
});
