import {getTextField, navigateBack} from './support/account.js';
import {
  getDocumentCards,
  scrollListTo,
  startCompanyMember,
} from './support/documents.js';
import {
  cadControl,
  expect,
  getButton,
  restartApp,
  setOffline,
  test,
} from './support/fixtures.js';

const LARGE_BRACKET_SIZE = '100 × 130 × 180 mm';

function getModelBar(page) {
  return page.getByRole('button', {name: /^Models: /});
}

test('each filter lists its own documents, newest first @finding', async ({
  launchApp,
}) => {
  const page = await startCompanyMember(launchApp);
  const expectedNamesByFilter = {
    All: [/^Gear drive/, /^Workbench/, /^Wall bracket/, /^Robot arm/],
    Recent: [/^Gear drive/, /^Workbench/],
    Shared: [/^Workbench/, /^Robot arm/],
    Acme: [/^Roller conveyor/],
    Tooling: [/^Workbench/],
  };

  for (const [filterName, expectedNames] of Object.entries(
    expectedNamesByFilter,
  )) {
    await getButton(page, `${filterName} documents`).tap();
    await expect(getDocumentCards(page)).toHaveText(expectedNames);
  }
});

test('a failed second page shows Retry instead of a count @finding', async ({
  startApp,
}) => {
  const {page, cadAccount} = await startApp({fillerDocumentCount: 30});
  await getButton(page, 'Open Fixture 0001').waitFor();
  await cadControl.injectFault(cadAccount.id, {
    pathPattern: '^/documents$',
    status: 503,
    count: 1,
  });

  await scrollListTo(page, getButton(page, 'Retry'));
  await expect(page.getByText('20 documents')).toBeHidden();
  await getButton(page, 'Retry').tap();

  await expect(page.getByText('30 documents')).toBeVisible();
});

test('a covered list of 330 documents keeps its cards and scroll position @finding', async ({
  startApp,
}) => {
  const {page} = await startApp({fillerDocumentCount: 330});
  const lastCard = getButton(page, 'Open Fixture 0330');
  await getButton(page, 'Open Fixture 0001').waitFor();
  await scrollListTo(page, page.getByText('330 documents'));

  await lastCard.tap();
  await getButton(page, 'Open Wall bracket').waitFor();
  const mountedCount = await page
    .locator('[aria-label^="Open Fixture"]')
    .count();
  await navigateBack(page);

  expect(mountedCount).toBeLessThan(40);
  await expect(lastCard).toBeInViewport();
});

test('a search of the tabs opens its match @finding', async ({startApp}) => {
  const {page} = await startApp({samples: ['gearDrive']});
  await getButton(page, 'Open Gear drive').tap();

  await getTextField(page, 'Search tabs').pressSequentially('stage outp');
  await expect(getDocumentCards(page)).toHaveText([/Output stage/]);
  await getButton(page, 'Open Output stage').tap();

  await expect(getModelBar(page)).toContainText('Output stage');
});

test('a row of Downloaded models opens its configuration offline @finding', async ({
  startApp,
}) => {
  const {page} = await startApp({samples: ['wallBracket']});
  await getButton(page, 'Open Wall bracket').tap();
  await getButton(page, 'Configure Wall bracket').tap();
  await getButton(page, 'Large').tap();
  await getButton(page, 'Open this configuration').tap();
  await expect(getModelBar(page)).toContainText(LARGE_BRACKET_SIZE);
  await navigateBack(page);
  await getButton(page, 'Configurations').tap();
  await getButton(page, 'Open Wall bracket · Large').waitFor();
  await setOffline(page, true);
  await restartApp(page);

  await getButton(page, 'Settings').tap();
  await page.getByRole('button', {name: 'Downloaded models'}).tap();
  await getButton(page, 'Open Wall bracket · Large').tap();

  await expect(getModelBar(page)).toContainText(LARGE_BRACKET_SIZE);
});
