import {expect} from './support/fixtures.js';
import {getDetailRow, getReadout} from './support/inspection.js';
import {test} from './support/live.js';
import {getPartMotion, openMotion} from './support/motion.js';
import {controlRoom} from './support/space.js';
import {checkWholeTravel, startWithBlockedDrawer} from './support/travel.js';

test.describe('Check the whole travel', {tag: '@motion'}, () => {
  test('a drawer meets a marked box, and a tap on the result opens it that far', async ({
    startApp,
  }) => {
    const page = await startWithBlockedDrawer(startApp);

    await checkWholeTravel(page);
    await page
      .getByRole('button', {name: /^Drawer handle meets Obstacle 1 at/})
      .tap();

    // Taps placed the bench and the box, each to a few millimetres.
    await expect
      .poll(async () => (await getPartMotion(page, 'Drawer front')).millimeters)
      .toBeCloseTo(240, -1);
    await expect(getReadout(page)).toContainText(/Contact at ≈\s2[34]\d/);
    await expect(getDetailRow(page, 'Room')).toContainText('1 obstacle');
  });

  test('meshing gears turn clear, until a new surface outdates the result', async ({
    gearDrive: {page},
  }) => {
    await openMotion(page);
    await checkWholeTravel(page);
    await expect(getReadout(page)).toContainText('Clear all the way');

    await controlRoom(page, 'lookAt', 'ceiling');

    await expect(getReadout(page)).toContainText('Out of date');
  });
});
