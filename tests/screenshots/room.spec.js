import {startWithBench} from '../e2e/support/compareAndFit.js';
import {getButton, test} from '../e2e/support/fixtures.js';
import {getReadout, selectTool} from '../e2e/support/inspection.js';
import {moveCamera} from '../e2e/support/modelView.js';
import {
  addReticlePoints,
  outlineBox,
  SITE_VIEWPOINT,
  typeOpening,
} from '../e2e/support/room.js';
import {captureScreen} from './captureScreen.js';

async function captureReadout(page, name, expectedText) {
  await getReadout(page).getByText(expectedText).waitFor();
  await captureScreen(page, `room-${name}`, {hasLandscape: true});
}

test('room-openings', async ({startApp}) => {
  const page = await startWithBench(startApp, 0.05, 0.16);
  await moveCamera(page, SITE_VIEWPOINT);
  await typeOpening(page, '810', '2030');
  await captureReadout(page, 'opening-editor', 'Passes end first');
  await getButton(page, 'Save opening').tap();
  await captureReadout(page, 'fit', 'to spare');
  await getButton(page, 'Opening').tap();
  await captureReadout(page, 'opening-list', '1 opening');
  await getButton(page, 'Add opening').tap();
  await getButton(page, 'Measure the opening').tap();
  const position = [2, 1.5, 6];
  await addReticlePoints(page, position, [
    [1.4, 0, 0.1],
    [2.2, 0, 0.1],
  ]);
  await moveCamera(page, {position, target: [1.8, 2, 0.1]});
  await captureReadout(page, 'opening-measuring', 'Aim at the top');
});

test('room-obstacles', async ({startApp}) => {
  const page = await startWithBench(startApp, 0.1);
  await outlineBox(page, [1.5, 0.5], [2.1, 1.1]);
  await captureReadout(page, 'obstacle-marking', 'Set its height');
  await getButton(page, 'Save obstacle').tap();
  await captureReadout(page, 'obstacle-collision', 'Hits Obstacle 1');
  await getButton(page, 'Obstacle').tap();
  await captureReadout(page, 'obstacle-list', 'Pin the space');
  await getButton(page, 'Rename Obstacle 1').tap();
  await captureScreen(page, 'room-obstacle-rename');
});

test('room-distances', async ({startApp}) => {
  const page = await startWithBench(startApp, 0.1);
  await selectTool(page, 'Measure');
  await captureReadout(page, 'measure-model', 'Tap to measure');
  await getButton(page, 'Measure the room').tap();
  await captureReadout(page, 'measure-start', 'Measure the room');
  await addReticlePoints(page, SITE_VIEWPOINT.position, [
    [-1.25, 0.74, 0.85],
    [-0.5, 0, 1],
  ]);
  await captureReadout(page, 'measure-result', 'Between two points');
  await getButton(page, '1 distance').tap();
  await captureReadout(page, 'measure-list', 'Pin the space');
});
