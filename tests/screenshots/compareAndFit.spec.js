import {
  startWithBench,
  startWithTwoBlocks,
  startWithTwoVersions,
} from '../e2e/support/compareAndFit.js';
import {getButton, test} from '../e2e/support/fixtures.js';
import {getReadout} from '../e2e/support/inspection.js';
import {captureScreen} from './captureScreen.js';

function captureTool(page, name) {
  return captureScreen(page, `inspection-${name}`, {hasLandscape: true});
}

test('compare', async ({startApp}) => {
  const page = await startWithTwoVersions(startApp);
  await captureTool(page, 'compare');
  await getButton(page, 'Overlay').tap();
  await captureTool(page, 'compare-overlay');
  await getButton(page, 'Added: Riser').tap();
  await captureTool(page, 'compare-framed');
});

for (const [name, startScenario, distance, text] of [
  ['fit-wall', startWithBench, 0.1, 'from the wall'],
  ['fit-through-wall', startWithBench, -0.05, 'into the wall'],
  ['fit-clearance', startWithTwoBlocks, 35, 'clear'],
  ['fit-collision', startWithTwoBlocks, 20, 'Collision'],
]) {
  test(name, async ({startApp}) => {
    const page = await startScenario(startApp, distance);
    await getReadout(page).getByText(text).waitFor();
    await captureTool(page, name);
  });
}
