import {PROJECT_ID, getUrls} from '../../dev/stack/addresses.js';
import {
  cadControl,
  expect,
  getButton,
  openElement,
  restartApp,
  setOffline,
} from './support/fixtures.js';
import {getBadge, test, waitForDecals} from './support/live.js';
import {
  addModel,
  chooseScale,
  computeRelativePose,
  getModelRoomBounds,
  matchNumbers,
  placeModel,
} from './support/space.js';
import {waitForStoredRecord} from './support/storedData.js';

async function getRelativePose(page) {
  const first = await getModelRoomBounds(page, 0);
  const second = await getModelRoomBounds(page, 1);
  return computeRelativePose(first, second);
}

/** The scale of the first model in each of a user's spaces in Firestore. */
async function fetchStoredScales(user) {
  const value = {stringValue: user.id};
  const structuredQuery = {
    from: [{collectionId: 'spaces'}],
    where: {fieldFilter: {field: {fieldPath: 'ownerId'}, op: 'EQUAL', value}},
  };
  const response = await fetch(
    `${getUrls().firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: {Authorization: 'Bearer owner'},
      body: JSON.stringify({structuredQuery}),
    },
  );
  return (await response.json())
    .flatMap(({document}) => document?.fields.models.arrayValue.values[0] ?? [])
    .map(
      model =>
        model.mapValue.fields.placement.mapValue.fields.scale.doubleValue,
    );
}

test('two models reopen with their saved offsets @acceptance-05', async ({
  startApp,
}) => {
  const {page} = await startApp({samples: ['gearDrive', 'wallBracket']});
  await openElement(page, 'Gear drive');
  await placeModel(page, 'desk', [-2.08, 0.74, 0.35]);
  await addModel(page, 'Wall bracket');
  await placeModel(page, 'desk', [-1.9, 0.74, 0.59]);
  const poseBefore = await getRelativePose(page);
  expect(Math.hypot(poseBefore[0], poseBefore[1])).toBeCloseTo(0.3, 1);
  await waitForStoredRecord(page, /"offset":\{.*"offset":\{/);

  await restartApp(page);
  await getButton(page, 'Resume Gear drive + Wall bracket').tap();
  await placeModel(page, 'floor');

  expect(await getRelativePose(page)).toEqual(matchNumbers(poseBefore));
});

test('a fifth model is blocked with a message @acceptance-07', async ({
  startApp,
}) => {
  const {page} = await startApp({samples: ['testShapes']});
  async function addFromElementPicker(name) {
    await getButton(page, /^Sync status/).waitFor();
    await getButton(page, 'Back').tap();
    await getButton(page, `Add ${name} to space`).tap();
  }
  await openElement(page, 'Test shapes', 'Cube');
  for (const name of ['Plate', 'Tube', 'Block']) {
    await addFromElementPicker(name);
  }
  await getButton(page, 'View in 3D').tap();
  await page.waitForFunction(
    () => window.preview.getScene().getModelIds().length === 4,
  );

  await addFromElementPicker('Small block');

  await expect(page.getByText('Remove a model first.')).toBeVisible();
  await expect(page.getByText('4 of 4 models')).toBeVisible();
});

test('a cold start without network opens a downloaded model', async ({
  gearDrive: {page},
}) => {
  await setOffline(page, true);
  await restartApp(page);
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await getButton(page, 'Open Gear drive').tap();
  await expect(page.getByText('Not downloaded').first()).toBeVisible();
  await getButton(page, 'Open Gear drive').tap();
  await placeModel(page);

  await waitForDecals(page);
  expect((await getModelRoomBounds(page)).size[0]).toBeCloseTo(0.26, 3);
  await expect(getBadge(page, 'Stale')).toBeVisible();
  await setOffline(page, false);
  await expect(getBadge(page, 'Live')).toBeVisible();
});

test('a layout changed offline reaches Firestore after a restart', async ({
  gearDrive: {page, user},
}) => {
  await setOffline(page, true);
  await chooseScale(page, '1:4');
  await waitForStoredRecord(page, /"scale":0\.25/);
  await restartApp(page);
  expect(await fetchStoredScales(user)).not.toContain(0.25);

  await setOffline(page, false);
  await expect.poll(() => fetchStoredScales(user)).toEqual([0.25]);
});

test('a corrupt export gives a clear error, and Retry loads the model', async ({
  startApp,
}) => {
  const {page, cadAccount} = await startApp({samples: ['wallBracket']});
  await cadControl.injectFault(cadAccount.id, {
    pathPattern: '/gltf$',
    corruption: 'truncated',
  });
  await openElement(page, 'Wall bracket');
  await expect(page.getByText('Onshape sent a damaged copy')).toBeVisible();

  await cadControl.clearFaults(cadAccount.id);
  await getButton(page, 'Retry').tap();
  await placeModel(page);
  expect((await getModelRoomBounds(page)).size[2]).toBeCloseTo(0.12, 3);
});
