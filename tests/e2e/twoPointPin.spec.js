import {startWithBench} from './support/compareAndFit.js';
import {expect, getButton, test} from './support/fixtures.js';
import {getDetailRow} from './support/inspection.js';
import {
  DESK_CORNERS,
  getCornerPanel,
  markCorners,
  photographCorners,
  reopenAfterRestart,
  startCornerPin,
  WHOLE_DESK_VIEWPOINT,
} from './support/pins.js';
import {markBox} from './support/room.js';
import {
  controlRoom,
  getModelRoomBounds,
  matchNumbers,
  startWithPlacedModel,
} from './support/space.js';

const TOLERANCE_METERS = 0.01;
const WALL_CORNERS = [
  [-0.4, 1.4, 0],
  [0.4, 1.4, 0],
];
const WALL_VIEWPOINT = {position: [0, 1.5, 2.2], target: [0, 1.4, 0]};
const RETURN_POSITION = [-0.9, 1.7, 2.6];

const getDistance = (first, second) =>
  Math.hypot(...first.map((value, axis) => value - second[axis]));

/** Pins to `corners`, and reopens in another world frame. Returns the model's pinned bounds. */
async function pinAndRestart(page, {documentName, corners, viewpoint}) {
  const getWorldOrigin = () =>
    controlRoom(page, 'convertWorldToRoom', [0, 0, 0]);
  const pinnedBounds = await getModelRoomBounds(page);
  const firstWorldOrigin = await getWorldOrigin();
  await startCornerPin(page);
  await markCorners(page, viewpoint.position, corners);
  await photographCorners(page, viewpoint);

  await reopenAfterRestart(page, documentName, viewpoint);
  await page.getByRole('img', {name: 'Photo of the pinned corners'}).waitFor();
  expect(await getWorldOrigin()).not.toEqual(firstWorldOrigin);
  return pinnedBounds;
}

async function restartWithWallPin(startApp) {
  const {page, cadAccount} = await startWithPlacedModel(startApp, {
    sample: 'wallBracket',
    surfaceName: 'wall',
  });
  const pinnedBounds = await pinAndRestart(page, {
    documentName: cadAccount.documents.wallBracket.name,
    corners: WALL_CORNERS,
    viewpoint: WALL_VIEWPOINT,
  });
  return {page, pinnedBounds};
}

async function expectRestoredModel(page, pinnedBounds) {
  await getButton(page, 'Looks right').tap();
  await getCornerPanel(page).waitFor({state: 'hidden'});
  const {min, max, axes} = await getModelRoomBounds(page);
  expect(getDistance(min, pinnedBounds.min)).toBeLessThan(TOLERANCE_METERS);
  expect(getDistance(max, pinnedBounds.max)).toBeLessThan(TOLERANCE_METERS);
  expect(axes.flat()).toEqual(matchNumbers(pinnedBounds.axes.flat(), 2));
}

test.describe('A two-point pin', {tag: '@site'}, () => {
  test('on a blank wall restores within 1 cm, from points that are 5 mm off', async ({
    startApp,
  }) => {
    const {page, pinnedBounds} = await restartWithWallPin(startApp);

    await markCorners(page, RETURN_POSITION, [
      [-0.396, 1.403, 0],
      [0.403, 1.396, 0],
    ]);

    await expectRestoredModel(page, pinnedBounds);
  });

  test('refuses two wrong points, until they are corrected', async ({
    startApp,
  }) => {
    const {page, pinnedBounds} = await restartWithWallPin(startApp);

    await markCorners(page, RETURN_POSITION, [
      [-0.3, 1.2, 0],
      [0.45, 1.2, 0],
    ]);

    await expect(getCornerPanel(page)).toContainText(
      'These are 75 cm apart, but yours were 80 cm.',
    );
    await expect(getButton(page, 'Tools')).toBeHidden();
    await getButton(page, 'Undo last corner').tap();
    await markCorners(page, RETURN_POSITION, WALL_CORNERS);
    await expectRestoredModel(page, pinnedBounds);
  });

  test('marked in the opposite order returns the bench and a marked box', async ({
    startApp,
  }) => {
    const page = await startWithBench(startApp, 0.1);
    await markBox(page, [2.1, 0.3], [2.6, 0.8]);
    // The rows of the result move the panel's Close button.
    await getDetailRow(page, 'Obstacle 1').waitFor();
    await getButton(page, 'Close tools').tap();
    const pinnedBounds = await pinAndRestart(page, {
      documentName: 'Workbench',
      corners: DESK_CORNERS,
      viewpoint: WHOLE_DESK_VIEWPOINT,
    });

    await markCorners(page, RETURN_POSITION, DESK_CORNERS.toReversed());
    await getButton(page, 'Corner 2').tap();

    await expectRestoredModel(page, pinnedBounds);
    const boxCenter = await page.evaluate(
      () => window.preview.getScene().getRoom().boxes[0].center,
    );
    expect(
      getDistance(
        await controlRoom(page, 'convertWorldToRoom', boxCenter),
        [2.35, 0.3, 0.55],
      ),
    ).toBeLessThan(TOLERANCE_METERS);
  });
});
