import {startWithBench} from './support/compareAndFit.js';
import {expect, getButton, test} from './support/fixtures.js';
import {
  getDetailRow,
  getReadout,
  openTool,
  selectTool,
} from './support/inspection.js';
import {moveCamera} from './support/modelView.js';
import {
  BLANK_WALL_VIEWPOINT,
  getViewpoint,
  pinSpace,
  reopenAfterRestart,
} from './support/pins.js';
import {typeFieldValue} from './support/position.js';
import {
  addReticlePoints,
  markBox,
  SITE_VIEWPOINT,
  tapRoomPoint,
  typeOpening,
} from './support/room.js';
import {
  controlRoom,
  getPartScreenPoint,
  placeModel,
  startWithPlacedModel,
} from './support/space.js';
import {tapAt} from './support/touch.js';

// The bench spans x from -0.2 to 1.8 unless a test moves it, and the desk ends at x = -1.2.
const WALL_GAP_METERS = 0.1;

async function startMeasuringRoom(page) {
  await selectTool(page, 'Measure');
  await getButton(page, 'Measure the room').tap();
}

/** Marks a box, a wall and a distance around the bench, and pins the space to the floor. */
async function startWithPinnedMarks(startApp) {
  const page = await startWithBench(startApp, WALL_GAP_METERS);
  await markBox(page, [2.1, 0.3], [2.6, 0.8]);
  await getButton(page, 'Obstacle').tap();
  await getButton(page, 'Add obstacle').tap();
  await getButton(page, 'Wall').tap();
  await moveCamera(page, {position: [2.5, 1.6, 3.5], target: [3, 0, 1.5]});
  await tapRoomPoint(page, [3, 0, 0.4]);
  await tapRoomPoint(page, [3, 0, 1.2]);
  await startMeasuringRoom(page);
  await addReticlePoints(
    page,
    [1, 1.5, 4],
    [
      [0, 0, 2],
      [1.5, 0, 2],
    ],
  );
  await getButton(page, 'Close tools').tap();
  await moveCamera(page, await getViewpoint(page, 'floor'));
  await pinSpace(page);
  return page;
}

test.describe('The room', {tag: '@site'}, () => {
  test('a bench beside the desk reads its gaps to the desk and the ceiling', async ({
    startApp,
  }) => {
    const page = await startWithBench(startApp, WALL_GAP_METERS);

    await controlRoom(page, 'lookAt', 'ceiling');

    await expect(getReadout(page)).toContainText(
      'Checked: 1 wall, 1 table, 1 ceiling · estimate',
    );
    await expect(getDetailRow(page, 'Ceiling')).toContainText('≈ 130 cm');
    // From the worktop's lower edge at y = 0.86 to the desk's edge: hypot(1, 0.12).
    await expect(getDetailRow(page, 'Table on the left')).toContainText(
      '≈ 101 cm',
    );
  });

  test('a bench 0.8 m into the desk hits the table', async ({startApp}) => {
    const page = await startWithBench(startApp, 0.24, -1);

    await expect(getReadout(page)).toContainText('Hits the table');
  });

  test('a bench in a marked box hits it, under the name that the user gave', async ({
    startApp,
  }) => {
    const page = await startWithBench(startApp, WALL_GAP_METERS);
    await markBox(page, [1.5, 0.5], [2.1, 1.1]);

    await getButton(page, 'Obstacle').tap();
    await getButton(page, 'Rename Obstacle 1').tap();
    await page.getByRole('textbox', {name: 'Name'}).fill('Compressor');
    await getButton(page, 'Save name').tap();
    await expect(page.getByText('Box, ≈ 60 × 60 × 60 cm')).toBeVisible();
    await getButton(page, 'Back to Fit check').tap();

    await expect(getReadout(page)).toContainText('Hits Compressor');
  });

  test('the bench passes an 810 × 2030 mm door end first, and fails a 700 mm one', async ({
    startApp,
  }) => {
    const page = await startWithBench(startApp, WALL_GAP_METERS);

    await typeOpening(page, '810', '203 cm');
    await expect(getReadout(page)).toHaveText(
      'Passes end first60 mm to spare in width, 530 mm in height',
    );

    await typeFieldValue(page, 'Width', '700');
    await getButton(page, 'Save opening').tap();
    await expect(getReadout(page)).toContainText(
      'Does not passDoor, 700 × 2030 mm · 50 mm too large',
    );
  });

  test('a door is measured by its two sides and its top', async ({
    startApp,
  }) => {
    const page = await startWithBench(startApp, WALL_GAP_METERS);
    await getButton(page, 'Opening').tap();

    await getButton(page, 'Measure the opening').tap();
    await addReticlePoints(
      page,
      [3, 1.5, 4.5],
      [
        [2.5, 0, 2],
        [3.4, 0, 2],
        [3, 2.1, 2],
      ],
    );

    await expect(getButton(page, 'Width: 900 mm')).toBeVisible();
    await expect(getReadout(page)).toContainText(
      '≈ 15 cm to spare in width, ≈ 60 cm in height',
    );
  });

  test('the reticle measures from the floor to an undetected wall', async ({
    startApp,
  }) => {
    const page = await startWithBench(startApp, WALL_GAP_METERS);
    await startMeasuringRoom(page);

    await addReticlePoints(
      page,
      [2, 1.5, 4],
      [
        [2.8, 0, 2],
        [4, 0.9, 2],
      ],
    );

    await expect(getReadout(page)).toContainText('≈ 150 cm');
    await expect(getDetailRow(page, 'Vertical')).toContainText('≈ 90 cm');
  });

  test('a point on the worktop is measured to the wall', async ({startApp}) => {
    const page = await startWithBench(startApp, WALL_GAP_METERS);
    await startMeasuringRoom(page);
    const position = [2.4, 1.5, 1.6];

    await moveCamera(page, {position, target: [1.6, 0.9, 0.6]});
    await tapRoomPoint(page, [1.6, 0.9, 0.6]);
    await addReticlePoints(page, position, [[2.4, 0.9, 0]]);

    // hypot(0.8, 0.6)
    await expect(getReadout(page)).toContainText(
      '≈ 100 cmFrom the model to the room',
    );
  });

  test('a model that is not at 1:1 is not measured to the room', async ({
    startApp,
  }) => {
    const {page} = await startWithPlacedModel(startApp, {sample: 'workbench'});
    await getButton(page, 'Tools').tap();
    await startMeasuringRoom(page);

    await tapAt(page, await getPartScreenPoint(page, 'Worktop'));

    await expect(getButton(page, 'Show at 1:1')).toBeVisible();
    await expect(getReadout(page)).toContainText('Measure the room');
  });

  test('a wall, a box and a distance return with the pin', async ({
    startApp,
  }) => {
    const page = await startWithPinnedMarks(startApp);

    await reopenAfterRestart(
      page,
      'Workbench',
      await getViewpoint(page, 'floor'),
    );
    await openTool(page, 'Fit check');

    await expect(getDetailRow(page, 'Marked wall 1')).toContainText('≈ 120 cm');
    const boxCenter = await page.evaluate(() =>
      window.preview.room.convertWorldToRoom(
        window.preview.getScene().getRoom().boxes[0].center,
      ),
    );
    expect(
      Math.hypot(boxCenter[0] - 2.35, boxCenter[1] - 0.3, boxCenter[2] - 0.55),
    ).toBeLessThan(0.02);
    await startMeasuringRoom(page);
    await expect(getReadout(page)).toContainText('≈ 150 cm');
  });

  test('marks are not judged after manual placement without the pin', async ({
    startApp,
  }) => {
    const page = await startWithPinnedMarks(startApp);

    await reopenAfterRestart(page, 'Workbench', BLANK_WALL_VIEWPOINT);
    await getButton(page, 'Place manually').tap();
    await placeModel(page, 'floor');
    await moveCamera(page, SITE_VIEWPOINT);
    await openTool(page, 'Fit check');

    await expect(getReadout(page)).toContainText(
      'Checked: 1 wall, 1 table · estimate',
    );
  });
});
