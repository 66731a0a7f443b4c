import {
  isolateDrawer,
  startWithBench,
  startWithTwoBlocks,
} from './support/compareAndFit.js';
import {expect, getButton, test} from './support/fixtures.js';
import {getReadout} from './support/inspection.js';
import {captureScreenPixels} from './support/modelView.js';
import {getRoomScreenPoint} from './support/space.js';

const isRed = ([red, green, blue]) => red > 1.8 * green && red > 1.8 * blue;

test.describe('Fit check', {tag: '@inspection'}, () => {
  test('a bench 10 cm from the wall reads 10 cm', async ({startApp}) => {
    const page = await startWithBench(startApp, 0.1);

    await expect(getReadout(page)).toHaveText(
      /^Fits, with 10 cm to spare.*estimate/,
    );
  });

  test('a bench 5 cm into the wall is tinted only there', async ({
    startApp,
  }) => {
    const page = await startWithBench(startApp, -0.05);
    await expect(getReadout(page)).toContainText('5 cm into the wall');

    // On the end face of the worktop, behind and in front of the wall's plane.
    const points = await Promise.all(
      [-0.03, 0.1].map(z => getRoomScreenPoint(page, [1.8, 0.88, z])),
    );
    await expect
      .poll(async () => points.map(await captureScreenPixels(page)).map(isRed))
      .toEqual([true, false]);
  });

  test('a bench stays 5 cm into the wall once a drawer is isolated', async ({
    startApp,
  }) => {
    const page = await startWithBench(startApp, -0.05);

    await isolateDrawer(page);

    await expect(getButton(page, 'Whole model')).toBeVisible();
    await expect(getReadout(page)).toContainText('5 cm into the wall');
  });

  test('blocks 5 mm apart report 5.0 mm', async ({startApp}) => {
    const page = await startWithTwoBlocks(startApp, 20 + 5 + 5);

    await expect(getReadout(page)).toContainText('5.0 mm clear');
  });

  test('a block wholly inside another reports a collision', async ({
    startApp,
  }) => {
    const page = await startWithTwoBlocks(startApp, 3);

    await expect(getReadout(page)).toContainText('Collision');
  });
});
