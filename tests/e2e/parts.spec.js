import {cadControl, expect, getButton, setOffline} from './support/fixtures.js';
import {test} from './support/live.js';
import {captureScreenPixels} from './support/modelView.js';
import {startHostAndGuest} from './support/session.js';
import {
  getPartScreenPoint,
  getStageCorner,
  selectPart,
  startWithPlacedModel,
} from './support/space.js';
import {getGroupRow, openPartList, openStructure} from './support/structure.js';
import {tapAt} from './support/touch.js';

const BOLT_NAME = 'Hex bolt M10';
const DOT_COLOR = [255, 138, 61];

/** Returns `{id, name, isHidden}` for each part. */
function listParts(page) {
  return page.evaluate(() => {
    const scene = window.preview.getScene();
    const [modelId] = scene.getModelIds();
    return scene
      .getPartTree(modelId)
      .getNodes()
      .filter(node => node.kind === 'part')
      .map(({id, name, partStart}) => ({
        name,
        isHidden: scene.getBatchedModel(modelId).isPartHidden(partStart),
        id,
      }));
  });
}

async function listPartNames(page, {isHidden}) {
  return (await listParts(page))
    .filter(part => part.isHidden === isHidden)
    .map(({name}) => name);
}

async function countDottedBolts(page) {
  const getPixel = await captureScreenPixels(page);
  const corner = await getStageCorner(page);
  const bolts = (await listParts(page)).filter(({name}) => name === BOLT_NAME);
  const points = await page.evaluate(parts => {
    const scene = window.preview.getScene();
    const [modelId] = scene.getModelIds();
    return parts.map(({id}) =>
      scene.projectPoint(scene.getPartWorldPoint({modelId, partId: id})),
    );
  }, bolts);
  return points
    .map(({x, y}) => getPixel({x: corner.x + x, y: corner.y + y}))
    .filter(pixel =>
      pixel.every((value, channel) => Math.abs(value - DOT_COLOR[channel]) < 8),
    ).length;
}

async function countBomCalls(cadAccount) {
  const calls = await cadControl.listCalls(cadAccount.id);
  return calls.filter(({path}) => path.endsWith('/bom')).length;
}

test('a part number lights up its parts, which are isolated together @finding', async ({
  gearDrive: {page},
}) => {
  const sheet = await openStructure(page, '4017 iso');
  await expect(sheet.getByText('4 of 17 parts')).toBeVisible();
  await expect.poll(() => countDottedBolts(page)).toBe(4);

  await getButton(sheet, '4 found. Select all').tap();
  await getButton(sheet, 'Isolate').tap();

  await expect
    .poll(() => listPartNames(page, {isHidden: false}))
    .toEqual(Array(4).fill(BOLT_NAME));
});

test('Parts has quantities offline, and its properties cost one call @finding', async ({
  gearDrive: {page, cadAccount},
}) => {
  await setOffline(page, true);
  const sheet = await openPartList(page);
  await expect(getGroupRow(sheet, BOLT_NAME)).toContainText('× 4');
  await expect(getGroupRow(sheet, 'Bearing')).toContainText('× 2');
  expect(await countBomCalls(cadAccount)).toBe(0);

  await setOffline(page, false);

  await expect(getGroupRow(sheet, BOLT_NAME)).toContainText(
    'ISO 4017 M10x8 · Steel',
  );
  // The motor has no material.
  await expect(sheet.getByText(/kg/)).toHaveText(
    /^At least [\d.]+ kg\. No mass for 1 part\.$/,
  );
  expect(await countBomCalls(cadAccount)).toBe(1);
});

test('a selected group survives a live edit @finding', async ({
  gearDrive: {page, cadAccount, setParameter},
}) => {
  const sheet = await openPartList(page);
  await sheet.getByText(/^At least/).waitFor();
  await getGroupRow(sheet, BOLT_NAME).tap();

  // The riser precedes the bolts, so their indices change.
  await setParameter('riserCount', 0);
  await expect(sheet.getByText('16 parts', {exact: true})).toBeVisible();
  await getButton(sheet, 'Hide').tap();

  await expect
    .poll(() => listPartNames(page, {isHidden: true}))
    .toEqual(Array(4).fill(BOLT_NAME));
  await expect.poll(() => countBomCalls(cadAccount)).toBe(2);
});

test('taps add parts only until adding stops @finding', async ({
  gearDrive: {page},
}) => {
  await selectPart(page, 'Controller');
  await getButton(page, 'Add more parts').tap();
  await tapAt(page, await getPartScreenPoint(page, 'Bracket L'));
  await expect(page.getByText('2 selected')).toBeVisible();

  await getButton(page, 'Stop adding parts').tap();
  await tapAt(page, await getPartScreenPoint(page, 'Motor'));

  await expect(getButton(page, 'Details of Motor')).toBeVisible();
});

test('a Part Studio has a total mass @finding', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp, {
    elementName: 'Brackets',
  });
  const sheet = await openPartList(page);

  await expect(getGroupRow(sheet, 'Bracket L')).toContainText(
    'GD-110-L · Aluminum - 6061',
  );
  await expect(sheet.getByText(/^2 parts · [\d.]+ g$/)).toBeVisible();
});

test('the host sees the group that a guest selects @finding', async ({
  startApp,
}) => {
  const {host, guest} = await startHostAndGuest(startApp);
  const sheet = await openPartList(guest.page);

  await getGroupRow(sheet, BOLT_NAME).tap();

  await expect(
    host.page.getByLabel('Supplier selected 4 parts'),
  ).toBeAttached();
  await expect(getButton(sheet, 'Frame')).toBeVisible();
  await expect(getButton(sheet, 'Isolate')).toBeHidden();
});
