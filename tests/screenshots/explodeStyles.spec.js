import {getButton, setOffline, test} from '../e2e/support/fixtures.js';
import {
  openPanel,
  startWithPlacedModel,
  waitForIdleScene,
} from '../e2e/support/space.js';
import {startIn3dView} from '../e2e/support/studioView.js';
import {captureScreen} from './captureScreen.js';

async function captureStyle(page, name, options) {
  await waitForIdleScene(page);
  await captureScreen(page, `explode-${name}`, options);
}

test('explode styles of the robot arm', async ({startApp}) => {
  const page = await startIn3dView(startApp, {sample: 'robotArm'});
  await openPanel(page, 'Explode');
  await getButton(page, 'Elbow service').waitFor();
  await captureStyle(page, 'assembled');
  await getButton(page, 'By assembly').tap();
  await captureStyle(page, 'by-assembly', {hasLandscape: true});
  await getButton(page, 'Elbow service').tap();
  await page.getByText('Getting the exploded view').waitFor({state: 'hidden'});
  await captureStyle(page, 'cad-view');
  await setOffline(page, true);
  await getButton(page, 'Tool change').tap();
  await page.getByText('Exploded view needs a connection').waitFor();
  await captureStyle(page, 'cad-view-offline');
});

test('the gear drive by assembly in the room', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);
  await setOffline(page, true);
  await openPanel(page, 'Explode');
  await getButton(page, 'By assembly').tap();
  await captureStyle(page, 'room-offline');
});
