import {
  getHeading,
  getTextField,
  navigateBack,
  waitForThumbnail,
} from './support/account.js';
import {getDocumentCards} from './support/documents.js';
import {
  cadControl,
  expect,
  getButton,
  restartApp,
  setOffline,
  test,
} from './support/fixtures.js';
import {findDevicePaths} from './support/storedData.js';
import {dragFinger} from './support/touch.js';

test('scrolling loads documents past the first pages of 20', async ({
  startApp,
}) => {
  const {page} = await startApp({fillerDocumentCount: 42});

  await expect(async () => {
    await dragFinger(page, {x: 195, y: 800}, {x: 195, y: 200});
    expect(await getButton(page, 'Open Fixture 0042').count()).toBe(1);
  }).toPass({intervals: [0]});
});

test('a thumbnail is downloaded once, also across a restart', async ({
  startApp,
}) => {
  const {page, cadAccount} = await startApp({samples: ['wallBracket']});
  await waitForThumbnail(page, 'Wall bracket');

  await restartApp(page);
  await getButton(page, 'Refresh').waitFor();
  await waitForThumbnail(page, 'Wall bracket');

  const calls = await cadControl.listCalls(cadAccount.id);
  expect(calls.filter(({path}) => path.startsWith('/thumbnails'))).toHaveLength(
    1,
  );
});

test('the saved list is searched after a cold start without network', async ({
  startApp,
}) => {
  const {page} = await startApp({samples: ['wallBracket', 'workbench']});
  await waitForThumbnail(page, 'Workbench');
  await setOffline(page, true);
  await restartApp(page);

  await getTextField(page, 'Search documents').fill(' BENCH');

  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await expect(getDocumentCards(page)).toHaveText([/^Workbench/]);
});

test('a deleted document is purged from the phone once it is opened', async ({
  startApp,
}) => {
  const {page, cadAccount} = await startApp({
    samples: ['wallBracket', 'workbench'],
  });
  const {documentId} = cadAccount.documents.workbench;
  await waitForThumbnail(page, 'Workbench');
  await cadControl.deleteDocument(documentId);

  await getButton(page, 'Open Workbench').tap();
  await getHeading(page, 'No longer available').waitFor();
  await navigateBack(page);

  await expect(getDocumentCards(page)).toHaveText([/^Wall bracket/]);
  await expect.poll(() => findDevicePaths(page, documentId)).toEqual([]);
});

test('two configurations give two sizes and two cache entries @inspection', async ({
  startApp,
}) => {
  const {page} = await startApp({samples: ['wallBracket']});
  const modelBar = page.getByRole('button', {name: /^Models: /});
  await getButton(page, 'Open Wall bracket').tap();
  await getButton(page, 'Configurations').tap();

  await getButton(page, 'Open this configuration').tap();
  await expect(modelBar).toContainText('80 × 90 × 120 mm');
  await navigateBack(page);
  await getButton(page, 'Large').tap();
  await getButton(page, 'Open this configuration').tap();
  await expect(modelBar).toContainText('100 × 130 × 180 mm');

  await navigateBack(page, 2);
  await getButton(page, 'Settings').tap();
  await page.getByRole('button', {name: 'Downloaded models'}).tap();
  await expect(getButton(page, 'Remove Wall bracket')).toBeVisible();
  await expect(getButton(page, 'Remove Wall bracket · Large')).toBeVisible();
});
