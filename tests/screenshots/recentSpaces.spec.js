import {getTextField, navigateBack} from '../e2e/support/account.js';
import {getButton, openElement, test} from '../e2e/support/fixtures.js';
import {pinSpace} from '../e2e/support/pins.js';
import {addModel, placeModel} from '../e2e/support/space.js';
import {captureScreen} from './captureScreen.js';

test('Recent spaces', async ({startApp}) => {
  const {page} = await startApp({samples: ['gearDrive', 'wallBracket']});
  await openElement(page, 'Gear drive');
  await placeModel(page, 'desk', [-2.08, 0.74, 0.35]);
  await addModel(page, 'Wall bracket');
  await placeModel(page, 'desk', [-1.9, 0.74, 0.59]);
  await pinSpace(page);
  await navigateBack(page);
  await getButton(page, 'Open Brackets').tap();
  await getButton(page, 'Pin').waitFor();
  await navigateBack(page, 2);
  await captureScreen(page, 'recent-spaces');

  await getButton(page, 'Options for Gear drive + Wall bracket').tap();
  await captureScreen(page, 'recent-space-menu');

  await getButton(page, 'Rename').tap();
  await getTextField(page, 'Name').fill('Assembly bay '.repeat(5));
  await getButton(page, 'Save').tap();
  await captureScreen(page, 'recent-space-long-name');
  await getTextField(page, 'Name').fill('Assembly bay');
  await captureScreen(page, 'recent-space-rename', {hasLandscape: true});

  await page.route(/documents:commit/, route => route.abort());
  await getButton(page, 'Save').tap();
  await page.getByText('Not synced yet').waitFor();
  await captureScreen(page, 'recent-space-not-synced');

  await getButton(page, 'Options for Assembly bay').tap();
  await getButton(page, 'Delete').tap();
  await captureScreen(page, 'recent-space-delete');
});
