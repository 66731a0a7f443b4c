import {getButton, test} from '../e2e/support/fixtures.js';
import {
  getReadout,
  openTool,
  startWithTestShape,
} from '../e2e/support/inspection.js';
import {openMotion} from '../e2e/support/motion.js';
import {startWithPlacedModel, waitForIdleScene} from '../e2e/support/space.js';
import {dragSlider} from '../e2e/support/touch.js';
import {captureScreen} from './captureScreen.js';

async function captureMotion(page, name) {
  await waitForIdleScene(page);
  await captureScreen(page, `motion-${name}`, {hasLandscape: true});
}

test('motion-gears', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);
  await openMotion(page);
  await dragSlider(page, 'Output', 0.375);
  await captureMotion(page, 'gears');
});

test('motion-drawers', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp, {sample: 'workbench'});
  await getButton(page, 'View in 3D').tap();
  await openMotion(page);
  await dragSlider(page, 'Middle drawer', 0.8);
  await captureMotion(page, 'drawers');
});

test('motion-arm', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp, {sample: 'robotArm'});
  await getButton(page, 'View in 3D').tap();
  await openMotion(page);
  await dragSlider(page, 'Shoulder', 0.4);
  await captureMotion(page, 'arm');
});

test('motion-part-studio', async ({startApp}) => {
  const page = await startWithTestShape(startApp, 'Decal cylinder');
  await openTool(page, 'Motion');
  await getReadout(page).getByText('Nothing to move').waitFor();
  await captureMotion(page, 'part-studio');
});
