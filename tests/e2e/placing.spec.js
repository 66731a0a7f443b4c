import {
  expect,
  getButton,
  openElement,
  restartApp,
  setPreviewSetting,
  test,
} from './support/fixtures.js';
import {
  aimAtSurface,
  chooseScale,
  controlRoom,
  getModelRoomBounds,
  getRoomScreenPoint,
  matchNumbers,
  openPanel,
  placeModel,
  selectPart,
  startWithPlacedModel,
} from './support/space.js';
import {dragSlider, tapAt} from './support/touch.js';

const DESK_HEIGHT_METERS = 0.74;

function getModelButton(page, text) {
  return page.getByRole('button', {name: `Models: ${text}`});
}

function waitForSavedLayout(page, text) {
  return page.waitForFunction(
    expectedText =>
      Object.values(localStorage).some(value => value.includes(expectedText)),
    text,
  );
}

test(
  'a tap and the Desk chip put the model on the surface at 1:10',
  {tag: '@acceptance-03'},
  async ({startApp}) => {
    const {page} = await startWithPlacedModel(startApp);

    await chooseScale(page, 'Desk 1:10');

    await expect(getModelButton(page, 'Gear drive, Desk 1:10')).toBeVisible();
    await expect(getButton(page, 'Sync status: Live')).toBeVisible();
    const {size, min} = await getModelRoomBounds(page);
    expect(size).toEqual(matchNumbers([0.026, 0.018, 0.0141], 4));
    expect(min[1]).toBeCloseTo(DESK_HEIGHT_METERS, 4);
  },
);

test('a 1 m cube far from its CAD origin stands on the floor at true scale', async ({
  startApp,
}) => {
  const {page} = await startWithPlacedModel(startApp, {
    sample: 'testShapes',
    elementName: 'Cube',
    surfaceName: 'floor',
  });

  for (const [chipTitle, sideMeters] of [
    ['1:1 Full', 1],
    ['Desk 1:10', 0.1],
  ]) {
    await chooseScale(page, chipTitle);
    await getModelButton(page, `Cube, ${chipTitle}`).waitFor();
    const {size, center, axes} = await getModelRoomBounds(page);
    expect(size).toEqual(matchNumbers(Array(3).fill(sideMeters), 4));
    expect(axes[2]).toEqual(matchNumbers([0, 1, 0]));
    expect(center[1]).toBeCloseTo(sideMeters / 2, 4);
    expect([center[0], center[2]]).toEqual(matchNumbers([0.8, 0.9], 1));
  }
});

test('the bracket sits flat on the wall, and reopens that way', async ({
  startApp,
}) => {
  const {page} = await startWithPlacedModel(startApp, {
    sample: 'wallBracket',
    surfaceName: 'wall',
  });
  const placed = await getModelRoomBounds(page);
  await waitForSavedLayout(page, '"upAxis":"-y"');

  await restartApp(page);
  await openElement(page, 'Wall bracket');
  await placeModel(page, 'wall');

  for (const {min, max, axes} of [placed, await getModelRoomBounds(page)]) {
    expect([min[2], max[2]]).toEqual(matchNumbers([0, 0.09]));
    expect(axes[2]).toEqual(matchNumbers([0, 1, 0]));
  }
});

test('two taps mark a wall that is not detected', async ({startApp}) => {
  const sideWallX = 4;
  const {page} = await startApp({samples: ['wallBracket']});
  await openElement(page, 'Wall bracket');
  await controlRoom(page, 'setCamera', {
    position: [1.5, 1.5, 3],
    target: [sideWallX, 0.5, 3],
  });

  await getButton(page, 'Mark a wall').tap();
  await tapAt(page, await getRoomScreenPoint(page, [sideWallX, 0, 2.6]));
  await page.getByText('Tap a second point').waitFor();
  await tapAt(page, await getRoomScreenPoint(page, [sideWallX, 0, 3.4]));
  await page.getByText('Tap to place').waitFor();
  await tapAt(page, await getRoomScreenPoint(page, [sideWallX, 0.6, 3]));
  await getButton(page, 'Tools').waitFor();

  const {min, max} = await getModelRoomBounds(page);
  expect([min[0], max[0]]).toEqual(
    matchNumbers([sideWallX - 0.09, sideWallX], 1),
  );
});

test('a model over 5 m reaches 1:1 only after a confirmation', async ({
  startApp,
}) => {
  const {page} = await startApp({samples: ['conveyor']});
  await openElement(page, 'Roller conveyor');
  await aimAtSurface(page, 'floor');

  await tapAt(page, await getRoomScreenPoint(page, [0.8, 0, 0.9]));
  await getButton(page, 'Keep it smaller').tap();
  expect((await getModelRoomBounds(page)).size[0]).toBeCloseTo(0.6, 3);

  await openPanel(page, 'Scale');
  await dragSlider(page, 'Scale', 1);
  await getButton(page, 'Keep it smaller').tap();
  expect((await getModelRoomBounds(page)).size[0]).toBeCloseTo(0.6, 3);

  await getButton(page, '1:1 Full').tap();
  await getButton(page, 'Place at full size').tap();
  await getModelButton(page, 'Roller conveyor, 1:1 Full').waitFor();
  expect((await getModelRoomBounds(page)).size[0]).toBeCloseTo(6, 3);
});

test(
  'a denied camera gives an explanation and opens the settings',
  {tag: '@acceptance-11'},
  async ({startApp}) => {
    const {page} = await startApp({samples: ['gearDrive']});
    await setPreviewSetting(page, 'cameraPermission', 'denied');

    await openElement(page, 'Gear drive');

    await expect(page.getByText('Dryfit needs the camera')).toBeVisible();
    await getButton(page, 'Open settings').tap();
    await expect
      .poll(() => page.evaluate(() => window.preview.events))
      .toContainEqual({type: 'openSettings'});
  },
);

test('a phone without AR opens the model in the 3D view', async ({
  startApp,
}) => {
  const {page} = await startApp({samples: ['gearDrive']});
  await controlRoom(page, 'setSupported', false);

  await openElement(page, 'Gear drive');
  await getButton(page, 'Tools').waitFor();
  await selectPart(page, 'Bracket L');

  await expect(page.getByText('doesn’t support AR')).toBeVisible();
  await expect(page.getByText('104 × 12 × 96 mm')).toBeVisible();
});
