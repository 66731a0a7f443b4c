import {pauseClock} from './support/clock.js';
import {
  cadControl,
  expect,
  getButton,
  openElement,
  restartApp,
} from './support/fixtures.js';
import {getBadge, test, waitForDecals} from './support/live.js';
import {
  getModelRoomBounds,
  getPartRoomPoint,
  matchNumbers,
  placeModel,
} from './support/space.js';

/** Returns a function that lists each text that the badge has shown since. */
async function recordBadgeTexts(page) {
  const texts = await getBadge(page, 'Live').evaluateHandle(badge => {
    const shownTexts = [];
    new MutationObserver(() => shownTexts.push(badge.textContent)).observe(
      badge,
      {attributeFilter: ['aria-label']},
    );
    return shownTexts;
  });
  return () => texts.jsonValue();
}

/** Makes an edit, waits for the update, and returns the studios it exported. */
async function applyEdit({page, cadAccount, setParameter}, name, value) {
  const getBadgeTexts = await recordBadgeTexts(page);
  const earlierCalls = await cadControl.listCalls(cadAccount.id);
  const oldModel = await page.evaluateHandle(() => {
    const scene = window.preview.getScene();
    return scene.getBatchedModel(scene.getModelIds()[0]);
  });
  await setParameter(name, value);
  await page.waitForFunction(model => {
    const scene = window.preview.getScene();
    return scene.getBatchedModel(scene.getModelIds()[0]) !== model;
  }, oldModel);
  await waitForDecals(page);
  await expect(getBadge(page, 'Live')).toBeVisible();

  const exportedElementIds = (await cadControl.listCalls(cadAccount.id))
    .slice(earlierCalls.length)
    .flatMap(({path}) => path.match(/\/e\/(\w+).*\/gltf$/)?.[1] ?? []);
  return {exportedElementIds, badgeTexts: await getBadgeTexts()};
}

async function getLengthMeters(page) {
  return (await getModelRoomBounds(page)).size[0];
}

test('a changed dimension appears with the placement unchanged @acceptance-04', async ({
  gearDrive,
}) => {
  const {page} = gearDrive;
  const getFixedPoints = async () => [
    ...(await getPartRoomPoint(page, 'Bracket L')),
    ...(await getPartRoomPoint(page, 'Motor')),
  ];
  expect(await getLengthMeters(page)).toBeCloseTo(0.26, 3);
  const pointsBefore = await getFixedPoints();

  const {badgeTexts} = await applyEdit(gearDrive, 'baseLength', 340);

  expect(badgeTexts.slice(-2)).toEqual(['Updating', 'Live']);
  expect(await getLengthMeters(page)).toBeCloseTo(0.34, 3);
  expect(await getFixedPoints()).toEqual(matchNumbers(pointsBefore, 4));
});

test('a changed dimension is Live within 10 s on a fake clock @acceptance-04', async ({
  startApp,
}) => {
  const {page, cadAccount} = await startApp({samples: ['gearDrive']});
  await page.clock.install();
  await restartApp(page);
  await openElement(page, 'Gear drive');
  await placeModel(page);
  await waitForDecals(page);
  await expect(getBadge(page, 'Live')).toBeVisible();
  const advanceClockUntil = await pauseClock(page);

  const {documentId} = cadAccount.documents.gearDrive;
  await cadControl.setParameter(documentId, 'baseLength', 340);
  const isUpdated = async () =>
    (await page.getByLabel(/^Models: .*340 ×/).isVisible()) &&
    getBadge(page, 'Live').isVisible();
  await advanceClockUntil(isUpdated, {timeoutMs: 10_000});

  expect(await isUpdated()).toBe(true);
});

test('an edit downloads only its Part Studio', async ({gearDrive}) => {
  const {elements} = gearDrive.cadAccount.documents.gearDrive;
  const studio = elements.find(({name}) => name === 'Brackets');
  const edit = await applyEdit(gearDrive, 'bracketThickness', 20);
  expect(edit.exportedElementIds).toEqual([studio.elementId]);
});

test('a moved mate moves its part and downloads no geometry', async ({
  gearDrive,
}) => {
  const start = await getPartRoomPoint(gearDrive.page, 'Controller');
  const edit = await applyEdit(gearDrive, 'controllerOffset', 25);
  const end = await getPartRoomPoint(gearDrive.page, 'Controller');
  const displacement = end.map((coordinate, axis) => coordinate - start[axis]);
  expect(Math.hypot(...displacement)).toBeCloseTo(0.025, 4);
  expect(edit.exportedElementIds).toEqual([]);
});

test('a CAD outage shows Stale with its cause, then Live', async ({
  gearDrive: {page, injectFault, clearFaults, setParameter},
}) => {
  await injectFault({pathPattern: '/currentmicroversion$', status: 502});
  await setParameter('baseLength', 300);
  await getBadge(page, 'Stale').tap();
  await expect(page.getByText('Onshape isn’t responding.')).toBeVisible();
  await getButton(page, 'Close').tap();

  await clearFaults();
  await expect(getBadge(page, 'Live')).toBeVisible();
  expect(await getLengthMeters(page)).toBeCloseTo(0.3, 3);
});

test('a document that is no longer shared leaves the room', async ({
  gearDrive: {page, injectFault, setParameter},
}) => {
  await injectFault({pathPattern: '^/documents/', status: 403});
  // Its webhook makes the next check reach the CAD system.
  await setParameter('baseLength', 300);
  await expect(page.getByText('no longer shared with you')).toBeVisible();
  expect(
    await page.evaluate(() => window.preview.getScene().getModelIds()),
  ).toEqual([]);
});
