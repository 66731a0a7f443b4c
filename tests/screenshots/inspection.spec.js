import {getButton, setOffline, test} from '../e2e/support/fixtures.js';
import {
  measureShafts,
  openTool,
  PLATE_VIEW,
  selectTool,
  startWithTestShape,
  tapFeature,
  tapPartPoint,
} from '../e2e/support/inspection.js';
import {aimCamera} from '../e2e/support/modelView.js';
import {selectPart, startWithPlacedModel} from '../e2e/support/space.js';
import {captureScreen} from './captureScreen.js';

function captureTool(page, name) {
  return captureScreen(page, `inspection-${name}`, {hasLandscape: true});
}

test('measure', async ({startApp}) => {
  const page = await startWithTestShape(startApp, 'Plate');
  await openTool(page, 'Measure');
  await aimCamera(page, PLATE_VIEW);
  await captureTool(page, 'measure-empty');
  await tapPartPoint(page, [-25, 15, 6]);
  await tapPartPoint(page, [25, 15, 6]);
  await tapPartPoint(page, [0, 0, 6]);
  await captureTool(page, 'measure');
  await getButton(page, '2 measurements').tap();
  await captureTool(page, 'measure-list');
});

test('shaft distance and a section through a hole', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);
  await openTool(page, 'Measure');
  await measureShafts(page);
  await selectTool(page, 'Section');
  await getButton(page, 'Through this hole').tap();
  await captureTool(page, 'section-prompt');
  await tapFeature(page, {
    partName: 'Bracket L',
    pointMm: [0, -34, 31.92],
    cameraOffsetMm: [90, -330, 50],
  });
  await getButton(page, 'Look at the cut').tap();
  await captureTool(page, 'section-hole');
  await getButton(page, 'Section off').tap();
  await selectTool(page, 'Measure');
  await page.evaluate(() => window.preview.getScene().resetOrbit());
  await captureTool(page, 'measure-shafts');
});

test('section, X-ray and part details', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);
  await openTool(page, 'Compare');
  await captureTool(page, 'compare-empty');
  await selectTool(page, 'Section');
  await getButton(page, 'Section on Z').tap();
  await captureTool(page, 'section');
  await getButton(page, 'Section off').tap();
  await getButton(page, 'Close tools').tap();
  await selectPart(page, 'Bracket L');
  await openTool(page, 'X-ray');
  await captureTool(page, 'xray');
  await selectTool(page, 'X-ray');
  await getButton(page, 'Close tools').tap();
  await setOffline(page, true);
  await getButton(page, 'Details of Bracket L').tap();
  await captureTool(page, 'part-details-offline');
  await setOffline(page, false);
  await page.getByRole('listitem', {name: /^Mass: \d/}).waitFor();
  await captureTool(page, 'part-details');
});
