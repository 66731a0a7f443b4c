import {
  getHeading,
  getTextField,
  navigateBack,
  waitForThumbnail,
} from '../e2e/support/account.js';
import {
  cadControl,
  getButton,
  openElement,
  restartApp,
  setOffline,
  test,
} from '../e2e/support/fixtures.js';
import {openModelList, placeModel, waitForSheet} from '../e2e/support/space.js';
import {captureScreen} from './captureScreen.js';

const SAMPLES = ['gearDrive', 'workbench', 'wallBracket', 'conveyor'];

test('Documents', async ({startApp}) => {
  const {page} = await startApp({samples: SAMPLES, fillerDocumentCount: 4});
  await waitForThumbnail(page, 'Gear drive');
  await captureScreen(page, 'documents');

  await getTextField(page, 'Search documents').fill('turbine');
  await getHeading(page, 'No results').waitFor();
  await captureScreen(page, 'documents-no-results');
});

test('Element picker while thumbnails load', async ({startApp}) => {
  const {page} = await startApp({samples: SAMPLES});
  await page.route(/cadProxy/, route => {
    if (!route.request().postData()?.includes('getThumbnails')) {
      return route.continue();
    }
  });
  await getButton(page, 'Open Gear drive').tap();
  await getButton(page, 'Open Brackets').waitFor();
  await captureScreen(page, 'elements-loading-thumbnails');
});

test('Documents without documents', async ({startApp}) => {
  const {page, cadAccount} = await startApp();
  await getButton(page, 'Refresh').waitFor();
  await captureScreen(page, 'documents-empty');

  await cadControl.injectFault(cadAccount.id, {status: 402});
  await getButton(page, 'Refresh').tap();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'documents-error');

  await page.route(/cadProxy/, () => {});
  await restartApp(page);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'documents-loading');
});

test('Element picker', async ({startApp}) => {
  const {page} = await startApp({samples: SAMPLES});
  await getButton(page, 'Open Gear drive').tap();
  await waitForThumbnail(page, 'Brackets');
  await captureScreen(page, 'elements');

  await getButton(page, 'Workspace or version: Main').tap();
  await page.getByRole('radio', {name: 'V1'}).waitFor();
  await captureScreen(page, 'elements-versions');

  await getButton(page, 'Configurations').tap();
  await getHeading(page, 'No configurations').waitFor();
  await captureScreen(page, 'elements-no-configurations');

  await navigateBack(page);
  await getButton(page, 'Open Wall bracket').tap();
  await getButton(page, 'Configurations').tap();
  await getButton(page, 'Large').tap();
  await captureScreen(page, 'elements-configuration');
});

test('Element picker without elements', async ({startApp}) => {
  const {page, cadAccount} = await startApp({samples: ['gearDrive']});
  await waitForThumbnail(page, 'Gear drive');
  await cadControl.injectFault(cadAccount.id, {status: 503});
  await getButton(page, 'Open Gear drive').tap();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'elements-error');

  const heldRoute = new Promise(resolve =>
    page.route(/cadProxy/, resolve, {times: 1}),
  );
  await cadControl.clearFaults(cadAccount.id);
  await cadControl.deleteDocument(cadAccount.documents.gearDrive.documentId);
  await getButton(page, 'Retry').tap();
  await captureScreen(page, 'elements-loading');

  await (await heldRoute).continue();
  await getHeading(page, 'No longer available').waitFor();
  await captureScreen(page, 'elements-no-access');
});

test('Browsing with an open space', async ({startApp}) => {
  const {page} = await startApp({samples: SAMPLES});
  await openElement(page, 'Gear drive');
  await placeModel(page);
  await openModelList(page);
  await getButton(page, 'Add a model').tap();
  await waitForThumbnail(page, 'Workbench');
  await captureScreen(page, 'model-picker-documents', {hasLandscape: true});
  await getTextField(page, 'Search documents').fill('bench');
  await getHeading(page, 'Results').waitFor();
  await getButton(page, 'Open Workbench').tap();
  await page.getByRole('region').locator('img').first().waitFor();
  await captureScreen(page, 'model-picker-elements', {hasLandscape: true});

  await getButton(page, 'Add Workbench to space').tap();
  await navigateBack(page);
  await captureScreen(page, 'elements-open-space');
  await navigateBack(page);
  await captureScreen(page, 'documents-recent-spaces');

  await setOffline(page, true);
  await captureScreen(page, 'documents-offline');
  await getButton(page, 'Open Gear drive').tap();
  await captureScreen(page, 'elements-offline');

  await getButton(page, '2 of 4 models in your space').tap();
  await openModelList(page);
  await getButton(page, 'Add a model').tap();
  await waitForSheet(page, 'Add a model sheet');
  await getButton(page, 'Open Gear drive').tap();
  await getButton(page, 'Open Output stage').tap();
  await captureScreen(page, 'model-picker-toast');
});
