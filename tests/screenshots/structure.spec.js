import {getButton, test} from '../e2e/support/fixtures.js';
import {startWithPlacedModel} from '../e2e/support/space.js';
import {openStructure} from '../e2e/support/structure.js';
import {captureScreen} from './captureScreen.js';

test('Structure', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);
  const sheet = await openStructure(page);
  await sheet.getByText('could not be loaded').waitFor();
  await captureScreen(page, 'structure', {hasLandscape: true});

  await sheet.getByLabel('Search parts').fill('brack');
  await getButton(sheet, 'Select Bracket L').tap();
  await captureScreen(page, 'structure-search');

  await getButton(sheet, 'Clear search').tap();
  await getButton(sheet, 'Select Output stage').tap();
  await getButton(sheet, 'Isolate Output stage').tap();
  await captureScreen(page, 'structure-isolated');

  await getButton(sheet, 'Show all').tap();
  await sheet.getByLabel('Search parts').fill('flywheel');
  await captureScreen(page, 'structure-no-results');
});
