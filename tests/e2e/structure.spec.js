import {expect, getButton, test} from './support/fixtures.js';
import {getPartScreenPoint, startWithPlacedModel} from './support/space.js';
import {openStructure} from './support/structure.js';
import {tapAt} from './support/touch.js';

const ODD_NAMES = {sample: 'testShapes', elementName: 'Odd names'};

function getRows(sheet) {
  return sheet.getByRole('button', {name: /^Select /});
}

/** The parts that the scene does not draw, as `name <instance number>`. */
function listHiddenParts(page) {
  return page.evaluate(() => {
    const scene = window.preview.getScene();
    const [modelId] = scene.getModelIds();
    return scene
      .getPartTree(modelId)
      .getNodes()
      .filter(
        node =>
          node.kind === 'part' &&
          scene.getBatchedModel(modelId).isPartHidden(node.partStart),
      )
      .map(node => `${node.name} <${node.instanceNumber}>`);
  });
}

test(
  'typing "brack" shows both brackets under their expanded parents',
  {tag: '@acceptance-08'},
  async ({startApp}) => {
    const {page} = await startWithPlacedModel(startApp);
    const sheet = await openStructure(page);
    await expect(getButton(sheet, 'Expand Output stage')).toBeVisible();

    await sheet.getByLabel('Search parts').tap();
    await page.keyboard.type('brack');

    await expect(getRows(sheet)).toHaveCount(4);
    for (const name of [
      'Collapse Gear drive',
      'Collapse Output stage',
      'Select Bracket L',
      'Select Bracket R',
    ]) {
      await expect(getButton(sheet, name)).toBeInViewport();
    }
    await expect(
      getButton(sheet, 'Select Bracket L').getByText('Brack', {exact: true}),
    ).toHaveCSS('font-weight', '700');
  },
);

test('a part tapped in the scene is revealed in the tree', async ({
  startApp,
}) => {
  const {page} = await startWithPlacedModel(startApp);
  const sheet = await openStructure(page);
  await getButton(sheet, 'Expand Output stage').tap();

  await tapAt(page, await getPartScreenPoint(page, 'Motor'));

  await expect(getButton(sheet, 'Isolate Motor')).toBeInViewport();
});

test('a missing decal is noted', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);
  const sheet = await openStructure(page);

  await expect(
    sheet.getByText('1 decal on Motor could not be loaded.'),
  ).toBeVisible();
});

for (const {searchText, label, matchCount, instanceName} of [
  {
    searchText: '1/4-20 x 0.75',
    label: '1/4-20 x 0.75 SHCS',
    matchCount: 1,
    instanceName: '1/4-20 x 0.75 SHCS <1>',
  },
  {
    searchText: 'кронш',
    label: 'Кронштейн',
    matchCount: 1,
    instanceName: 'Кронштейн <1>',
  },
  {
    searchText: 'spacer',
    label: 'Spacer <3>',
    matchCount: 40,
    instanceName: 'Spacer <3>',
  },
]) {
  test(`"${label}" can be found, selected and hidden`, async ({startApp}) => {
    const {page} = await startWithPlacedModel(startApp, ODD_NAMES);
    const sheet = await openStructure(page, searchText);
    await expect(sheet.getByText(`${matchCount} of 42 parts`)).toBeVisible();

    await getButton(sheet, `Select ${label}`).tap();
    await expect(
      getRows(sheet).and(page.locator('[aria-selected=true]')),
    ).toContainText(label);

    await getButton(sheet, `Hide ${label}`).tap();
    await expect.poll(() => listHiddenParts(page)).toEqual([instanceName]);
  });
}

test('the tree opens scrolled to the selected part', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp, ODD_NAMES);
  const sheet = await openStructure(page, '<38>');
  await getButton(sheet, 'Select Spacer <38>').tap();
  await getButton(sheet, 'Close Structure').tap();

  await openStructure(page);

  await expect(getButton(sheet, 'Select Spacer <38>')).toBeInViewport();
});
