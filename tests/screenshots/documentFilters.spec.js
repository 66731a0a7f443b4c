import {
  getHeading,
  getTextField,
  navigateBack,
  waitForThumbnail,
} from '../e2e/support/account.js';
import {scrollListTo, startCompanyMember} from '../e2e/support/documents.js';
import {cadControl, expect, getButton, test} from '../e2e/support/fixtures.js';
import {captureScreen} from './captureScreen.js';

test('Filters, tab search and configuration marks', async ({launchApp}) => {
  const page = await startCompanyMember(launchApp);
  await waitForThumbnail(page, 'Robot arm');
  await captureScreen(page, 'documents-filters');

  await getButton(page, 'Open Gear drive').tap();
  await waitForThumbnail(page, 'Brackets');
  await captureScreen(page, 'elements-tabs');
  await getTextField(page, 'Search tabs').fill('turbine');
  await getHeading(page, 'No results').waitFor();
  await captureScreen(page, 'elements-no-results');
  await navigateBack(page);

  await getButton(page, 'Open Wall bracket').tap();
  await getButton(page, 'Configure Wall bracket').tap();
  await getButton(page, 'Large').tap();
  await getButton(page, 'Open this configuration').tap();
  await expect(page.getByRole('button', {name: /^Models: /})).toContainText(
    'mm',
  );
  await navigateBack(page);
  await getButton(page, 'Configurations').tap();
  await getButton(page, 'Open Wall bracket · Large').waitFor();
  await captureScreen(page, 'elements-downloaded-configuration');
});

test('Documents after a failed page', async ({startApp}) => {
  const {page, cadAccount} = await startApp({fillerDocumentCount: 30});
  await getButton(page, 'Shared documents').tap();
  await getHeading(page, 'Nothing shared with you yet').waitFor();
  await captureScreen(page, 'documents-nothing-shared');

  await getButton(page, 'All documents').tap();
  await getButton(page, 'Open Fixture 0001').waitFor();
  await cadControl.injectFault(cadAccount.id, {
    pathPattern: '^/documents$',
    status: 503,
  });
  await scrollListTo(page, getButton(page, 'Retry'));
  await captureScreen(page, 'documents-failed-page');
});
