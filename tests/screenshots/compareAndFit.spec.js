import {
  isolateDrawer,
  startWithBench,
  startWithFailingBrackets,
  startWithTwoBlocks,
  startWithTwoVersions,
} from '../e2e/support/compareAndFit.js';
import {getButton, test} from '../e2e/support/fixtures.js';
import {getReadout, selectTool} from '../e2e/support/inspection.js';
import {captureScreen} from './captureScreen.js';

function captureTool(page, name) {
  return captureScreen(page, `inspection-${name}`, {hasLandscape: true});
}

test('compare', async ({startApp}) => {
  const page = await startWithTwoVersions(startApp);
  await captureTool(page, 'compare-overlay');
  await getButton(page, 'Side by side').tap();
  await captureTool(page, 'compare');
  await getButton(page, 'Added: Riser').tap();
  await captureTool(page, 'compare-framed');
});

test('compare-incomplete', async ({startApp}) => {
  const page = await startWithFailingBrackets(startApp);
  await getReadout(page).getByText('4 changed, 2 not compared').waitFor();
  await getButton(
    page,
    'Not compared: Bracket R, not loaded',
  ).scrollIntoViewIfNeeded();
  await captureTool(page, 'compare-incomplete');
  await getButton(page, 'Side by side').tap();
  await selectTool(page, 'Fit check');
  await getReadout(page).getByText('Not sure it fits').waitFor();
  await captureTool(page, 'fit-incomplete');
});

test('fit-isolated', async ({startApp}) => {
  const page = await startWithBench(startApp, -0.05);
  await isolateDrawer(page);
  await getReadout(page).getByText('into the wall').waitFor();
  await captureTool(page, 'fit-through-wall');
  await getButton(page, 'As arranged').tap();
  await getReadout(page).getByText('to spare').waitFor();
  await captureTool(page, 'fit-as-arranged');
});

for (const [name, startScenario, distance, text] of [
  ['fit-wall', startWithBench, 0.1, 'to spare'],
  ['fit-clearance', startWithTwoBlocks, 35, 'clear'],
  ['fit-collision', startWithTwoBlocks, 20, 'Collision'],
]) {
  test(name, async ({startApp}) => {
    const page = await startScenario(startApp, distance);
    await getReadout(page).getByText(text).waitFor();
    await captureTool(page, name);
  });
}
