import {
  expect,
  getButton,
  openElement,
  restartApp,
  test,
} from './support/fixtures.js';
import {getReadout, openTool} from './support/inspection.js';
import {getViewpoint, pinSpace, reopenAfterRestart} from './support/pins.js';
import {
  aimAtWorktop,
  getFieldValue,
  placeAtRoomPoint,
  typeFieldValue,
  WORKTOP_HEIGHT_METERS,
} from './support/position.js';
import {
  computeRelativePose,
  getModelRoomBounds,
  getRoomScreenPoint,
  matchNumbers,
  placeModel,
  startWithPlacedModel,
} from './support/space.js';
import {waitForStoredRecord} from './support/storedData.js';
import {dragFinger} from './support/touch.js';

const BENCH_ON_FLOOR = {sample: 'workbench', surfaceName: 'floor'};

// The wall is z = 0 in the room frame, and the floor y = 0.
async function expectSquareAt50Millimeters(page) {
  const {axes, min} = await getModelRoomBounds(page);
  const angleDegrees = (Math.atan2(axes[0][2], axes[0][0]) * 180) / Math.PI;
  expect(Math.abs(angleDegrees)).toBeLessThan(0.1);
  expect(Math.abs(min[2] - 0.05)).toBeLessThan(0.001);
  expect(Math.abs(min[1])).toBeLessThan(0.001);
}

async function startWithMountedModel(startApp) {
  const {page} = await startApp({samples: ['workbench', 'gearDrive']});
  await openElement(page, 'Workbench');
  await placeModel(page, 'floor');
  const roomPoint = await aimAtWorktop(page);
  await placeAtRoomPoint(page, roomPoint);
  return {page, roomPoint};
}

test.describe('Position', {tag: '@site'}, () => {
  test('a bench set square at 50 mm is there, also after a restart', async ({
    startApp,
  }) => {
    const {page} = await startWithPlacedModel(startApp, BENCH_ON_FLOOR);
    await openTool(page, 'Fit check');
    await getButton(page, 'Position').tap();
    await expect(getFieldValue(page, 'Angle')).toHaveText('28.6°');

    await typeFieldValue(page, 'Gap to wall', '5 cm');
    await getButton(page, 'Square to wall').tap();
    await expectSquareAt50Millimeters(page);
    await getButton(page, 'Done').tap();
    await expect(getReadout(page)).toContainText('Fits, with 5 cm to spare');

    await getButton(page, 'Close tools').tap();
    await pinSpace(page);
    await reopenAfterRestart(
      page,
      'Workbench',
      await getViewpoint(page, 'floor'),
    );
    await getButton(page, 'Tools').waitFor();
    await expectSquareAt50Millimeters(page);
  });

  test('a model hung 300 mm below the ceiling returns at that drop', async ({
    startApp,
  }) => {
    const {page} = await startWithPlacedModel(startApp, {
      surfaceName: 'ceiling',
    });
    await getButton(page, 'Position').tap();
    await typeFieldValue(page, 'Drop', '300');
    await waitForStoredRecord(page, /"elevationMeters":0\.3/);

    await restartApp(page);
    await openElement(page, 'Gear drive');
    await placeModel(page, 'ceiling');

    const {axes, max} = await getModelRoomBounds(page);
    expect([max[1], ...axes[2]]).toEqual(matchNumbers([2.8 - 0.3, 0, 1, 0]));
  });

  test('Gear drive mounted on the bench stays on it when the bench moves', async ({
    startApp,
  }) => {
    const {page, roomPoint} = await startWithMountedModel(startApp);
    const [x, y, z] = roomPoint;
    const getBounds = () =>
      Promise.all([0, 1].map(index => getModelRoomBounds(page, index)));
    const [bench, gearDrive] = await getBounds();

    const start = await getRoomScreenPoint(page, [x, y, z + 0.3]);
    await dragFinger(page, start, {x: start.x + 120, y: start.y});
    await getButton(page, 'Position').tap();
    await getButton(page, 'Square to wall').tap();

    const [movedBench, movedGearDrive] = await getBounds();
    expect(movedBench.center[0] - bench.center[0]).toBeGreaterThan(0.1);
    expect(movedBench.axes[0]).toEqual(matchNumbers([1, 0, 0]));
    expect(movedGearDrive.min[1]).toBeCloseTo(WORKTOP_HEIGHT_METERS, 3);
    expect(computeRelativePose(movedBench, movedGearDrive)).toEqual(
      matchNumbers(computeRelativePose(bench, gearDrive)),
    );
  });

  test('the contact of a mount does not hide the gap to the wall', async ({
    startApp,
  }) => {
    const {page} = await startWithMountedModel(startApp);

    await openTool(page, 'Fit check');

    await expect(getReadout(page)).toHaveText(/^Fits, with .*2 mounted models/);
  });
});
