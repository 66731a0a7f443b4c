import {getButton, setOffline, test} from '../e2e/support/fixtures.js';
import {selectPart, startWithPlacedModel} from '../e2e/support/space.js';
import {
  getGroupRow,
  openPartList,
  openStructure,
} from '../e2e/support/structure.js';
import {startIn3dView} from '../e2e/support/studioView.js';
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

test('Parts list', async ({startApp}) => {
  const page = await startIn3dView(startApp, {sample: 'gearDrive'});
  await setOffline(page, true);
  const sheet = await openPartList(page);
  await captureScreen(page, 'parts-offline');

  await setOffline(page, false);
  await sheet.getByText(/^At least/).waitFor();
  await getGroupRow(sheet, 'Hex bolt M10').tap();
  await captureScreen(page, 'parts', {hasLandscape: true});

  await getButton(sheet, 'Hide Bearing').tap();
  await sheet.getByLabel('Search parts').fill('gd-1');
  await captureScreen(page, 'parts-search');
});

test('Selection cards', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);
  await selectPart(page, 'Controller');
  await captureScreen(page, 'parts-card');

  await getButton(page, 'Add more parts').tap();
  await captureScreen(page, 'parts-adding');
});
