import {getButton, test} from '../e2e/support/fixtures.js';
import {selectPart, waitForIdleScene} from '../e2e/support/space.js';
import {
  chooseViewOption,
  openViewMenu,
  startIn3dView,
} from '../e2e/support/studioView.js';
import {dragSlider} from '../e2e/support/touch.js';
import {captureScreen} from './captureScreen.js';

async function captureView(page, name) {
  await waitForIdleScene(page);
  await captureScreen(page, `view3d-${name}`, {hasLandscape: true});
}

test('the view cube', async ({startApp}) => {
  const page = await startIn3dView(startApp, {sample: 'gearDrive'});
  await captureView(page, 'home');
  await selectPart(page, 'Bracket L');
  await captureView(page, 'selected');
  await openViewMenu(page);
  await captureView(page, 'menu');
  await getButton(page, 'Orthographic').tap();
  await chooseViewOption(page, 'Front view');
  await getButton(page, 'Explode').tap();
  await dragSlider(page, 'Explode', 0.3);
  await captureView(page, 'orthographic-exploded');
});
