import {getButton, test} from '../e2e/support/fixtures.js';
import {moveCamera} from '../e2e/support/modelView.js';
import {getPoseChip, openMotion} from '../e2e/support/motion.js';
import {startWithPlacedModel, waitForIdleScene} from '../e2e/support/space.js';
import {
  checkWholeTravel,
  startWithBlockedDrawer,
} from '../e2e/support/travel.js';
import {captureScreen} from './captureScreen.js';

async function captureFinding(page, name, findingText) {
  await checkWholeTravel(page);
  await page.getByRole('button', {name: findingText}).first().tap();
  await waitForIdleScene(page);
  await captureScreen(page, `travel-${name}`, {hasLandscape: true});
}

test('travel-contact', async ({startApp}) => {
  const page = await startWithBlockedDrawer(startApp);
  await moveCamera(page, {position: [3.8, 1.6, 1.1], target: [1.3, 0, 0.9]});
  await captureFinding(page, 'contact', / meets /);

  await getButton(page, 'Check again').tap();
  await getPoseChip(page).tap();
  await page.getByText('Out of date').waitFor();
  await captureScreen(page, 'travel-outdated');
});

test('travel-clear', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);
  await openMotion(page);
  await captureFinding(page, 'clear', / clears /);
});
