import {
  getButton,
  openElement,
  setOffline,
  test,
} from '../e2e/support/fixtures.js';
import {getBadge} from '../e2e/support/live.js';
import {
  aimWhileLoading,
  failStudio,
  holdStudio,
  placeWhileLoading,
  startWithManyStudios,
} from '../e2e/support/progressive.js';
import {openStructure} from '../e2e/support/structure.js';
import {captureScreen} from './captureScreen.js';

test('arriving and missing parts', async ({startApp}) => {
  const app = await startApp({samples: ['gearDrive']});
  const {page, cadAccount} = app;
  const releaseGears = await holdStudio(app, 'Gears');
  await openElement(page, 'Gear drive');
  await aimWhileLoading(page);
  await page.getByText('15 of 17 parts').waitFor();
  await captureScreen(page, 'parts-arriving-preview');
  await placeWhileLoading(page);
  await captureScreen(page, 'parts-arriving', {hasLandscape: true});

  await failStudio(cadAccount, 'Gears', 404);
  releaseGears();
  await getButton(page, '2 parts missing. Retry').waitFor();
  await captureScreen(page, 'parts-missing', {hasLandscape: true});
  await getBadge(page, 'Stale').tap();
  await captureScreen(page, 'parts-missing-detail');
  await getButton(page, 'Close').tap();
  await openStructure(page);
  await captureScreen(page, 'parts-missing-structure');
  await getButton(page, 'Close Structure').tap();

  await setOffline(page, true);
  await page.getByText('15 of 17 parts · Offline').waitFor();
  await captureScreen(page, 'parts-missing-offline');
});

test('the decal check of a large model', async ({startApp}) => {
  const {page} = await startWithManyStudios(startApp);
  const sheet = await openStructure(page);
  await getButton(sheet, 'Check for decals').waitFor();
  await captureScreen(page, 'decals-unchecked');
  await getButton(sheet, 'Check for decals').tap();
  await sheet.getByText('Every Part Studio is checked').waitFor();
  await captureScreen(page, 'decals-checked');
});
