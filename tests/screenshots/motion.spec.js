import {
  createMate,
  createMechanism,
  createPivot,
} from '../../functions/cad/manifest/__fixtures__/testMechanisms.js';
import {
  cadControl,
  getButton,
  openElement,
  restartApp,
  test,
} from '../e2e/support/fixtures.js';
import {
  getReadout,
  openTool,
  startWithTestShape,
} from '../e2e/support/inspection.js';
import {openMotion} from '../e2e/support/motion.js';
import {startWithPlacedModel, waitForIdleScene} from '../e2e/support/space.js';
import {dragSlider} from '../e2e/support/touch.js';
import {checkWholeTravel} from '../e2e/support/travel.js';
import {captureScreen} from './captureScreen.js';

// Its pin slot is unsupported, and its cover is the only part of Part Studio 2.
const LEG = createMechanism(
  [
    {id: 'Chassis side bracket'},
    {id: 'Thigh', position: [0.08, 0, 0]},
    {id: 'Shin', position: [0.16, 0, 0]},
    {id: 'Cover', position: [0.24, 0, 0], elementId: 'c'.repeat(24)},
  ],
  [
    createPivot('left_hip_pitch', ['Thigh', 'Chassis side bracket'], [0.04, 0]),
    createMate('left_knee_telescope', 'CYLINDRICAL', ['Shin', 'Thigh'], {
      origin: [0.12, 0, 0],
    }),
    createMate('Cover slot', 'PIN_SLOT', ['Cover', 'Shin'], {
      origin: [0.2, 0, 0],
    }),
  ],
  {fixedIds: ['Chassis side bracket']},
);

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

test('motion-warnings', async ({startApp}) => {
  const {page, cadAccount} = await startApp();
  const {elements} = await cadControl.importDefinition(
    cadAccount.id,
    'Leg',
    LEG,
  );
  const {elementId} = elements.find(({name}) => name === 'Part Studio 2');
  await cadControl.injectFault(cadAccount.id, {
    pathPattern: `${elementId}.*/gltf$`,
    status: 404,
  });
  await restartApp(page);
  await openElement(page, 'Leg');
  await getButton(page, 'View in 3D').tap();
  await openTool(page, 'Motion');
  await page.getByText('The mates still apply').waitFor();
  await captureScreen(page, 'motion-warnings', {hasLandscape: true});

  await checkWholeTravel(page);
  await captureScreen(page, 'travel-two-contacts');
});

test('motion-part-studio', async ({startApp}) => {
  const page = await startWithTestShape(startApp, 'Decal cylinder');
  await openTool(page, 'Motion');
  await getReadout(page).getByText('Nothing to move').waitFor();
  await captureMotion(page, 'part-studio');
});
