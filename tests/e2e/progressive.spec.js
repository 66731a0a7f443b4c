import {
  cadControl,
  expect,
  getButton,
  openElement,
  restartApp,
  setOffline,
  test,
} from './support/fixtures.js';
import {getBadge} from './support/live.js';
import {
  failStudio,
  holdStudio,
  placeWhileLoading,
  startWithManyStudios,
} from './support/progressive.js';
import {
  findPartScreenPoint,
  getModelRoomBounds,
  matchNumbers,
  placeModel,
} from './support/space.js';
import {openStructure} from './support/structure.js';
import {moveFingers, sendTouch, tapAt} from './support/touch.js';

/** Opens the gear drive without its base. Resolves once every other part is shown. */
async function startWithoutBase(startApp) {
  const app = await startApp({samples: ['gearDrive']});
  const releaseBase = await holdStudio(app, 'Base');
  await openElement(app.page, 'Gear drive');
  const roomPoint = await placeWhileLoading(app.page);
  await app.page.getByText('15 of 17 parts').waitFor();
  return {page: app.page, releaseBase, roomPoint};
}

function getMotorScreenPoint(page) {
  return page.evaluate(() => {
    const scene = window.preview.getScene();
    const [modelId] = scene.getModelIds();
    const node = scene
      .getPartTree(modelId)
      .getNodes()
      .find(({name}) => name === 'Motor');
    return scene.projectPoint(
      scene.getPartWorldPoint({modelId, partId: node.id}),
    );
  });
}

async function startWithFailedGears(startApp, status) {
  const app = await startApp({samples: ['gearDrive']});
  await failStudio(app.cadAccount, 'Gears', status);
  await openElement(app.page, 'Gear drive');
  await placeModel(app.page);
  return app;
}

test('a model placed while it loads ends resting where it was tapped @progressive', async ({
  startApp,
}) => {
  const {page, releaseBase, roomPoint} = await startWithoutBase(startApp);
  await expect(getBadge(page, 'Updating')).toBeVisible();

  releaseBase();
  await expect(getBadge(page, 'Live')).toBeVisible();

  const {center, min, size} = await getModelRoomBounds(page);
  expect([center[0], center[2]]).toEqual(
    matchNumbers([roomPoint[0], roomPoint[2]], 2),
  );
  expect(min[1]).toBeCloseTo(roomPoint[1], 3);
  expect(size[0]).toBeCloseTo(0.26, 3);
});

test('a part drag survives the arrival of a studio @progressive', async ({
  startApp,
}) => {
  const {page, releaseBase} = await startWithoutBase(startApp);
  await page.waitForFunction(() => !window.preview.getScene().isFrameRequested);
  const start = await findPartScreenPoint(page, 'Motor');
  await tapAt(page, start);
  await getButton(page, 'Details of Motor').waitFor();
  const middle = {x: start.x, y: start.y - 40};
  await sendTouch(page, 'touchStart', [start]);
  await moveFingers(page, [start], [middle]);

  releaseBase();
  await expect(getBadge(page, 'Live')).toBeVisible();
  const pointAfterArrival = await getMotorScreenPoint(page);
  await moveFingers(page, [middle], [{x: middle.x, y: middle.y - 80}]);
  await sendTouch(page, 'touchEnd');

  await expect(getButton(page, 'Put back')).toBeVisible();
  await expect
    .poll(async () => pointAfterArrival.y - (await getMotorScreenPoint(page)).y)
    .toBeGreaterThan(65);
});

test('the parts of a failing studio are marked, and heal by themselves @progressive', async ({
  startApp,
}) => {
  const {page, cadAccount} = await startWithFailedGears(startApp, 500);
  await expect(getBadge(page, 'Stale')).toBeVisible();
  await expect(getButton(page, '2 parts missing. Retry')).toBeVisible();
  await expect(getButton(page, 'Missing part: Output gear')).toBeInViewport();

  await cadControl.clearFaults(cadAccount.id);

  await expect(getBadge(page, 'Live')).toBeVisible({timeout: 90_000});
  await expect(getButton(page, 'Missing part: Output gear')).toBeHidden();
});

test('a partly downloaded model opens offline with its part count @progressive', async ({
  startApp,
}) => {
  const {page} = await startWithFailedGears(startApp, 404);
  await setOffline(page, true);
  await restartApp(page);
  await openElement(page, 'Gear drive');
  await placeModel(page);
  await expect(page.getByText('15 of 17 parts · Offline')).toBeVisible();
});

test("a selection and Structure check a large model's decals @progressive", async ({
  startApp,
}) => {
  const {page} = await startWithManyStudios(startApp);
  const sheet = await openStructure(page);
  await expect(sheet.getByText('17 Part Studios not checked')).toBeVisible();
  await getButton(sheet, 'Select Part 1').tap();
  await expect(sheet.getByText('16 Part Studios not checked')).toBeVisible();
  await getButton(sheet, 'Check for decals').tap();
  await expect(sheet.getByText('Every Part Studio is checked')).toBeVisible();
});
