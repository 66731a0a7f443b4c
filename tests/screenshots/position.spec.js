import {getButton, openElement, test} from '../e2e/support/fixtures.js';
import {getReadout, openTool} from '../e2e/support/inspection.js';
import {moveCamera} from '../e2e/support/modelView.js';
import {pinSpace} from '../e2e/support/pins.js';
import {
  aimAtWorktop,
  getFieldValue,
  placeAtRoomPoint,
  typeFieldValue,
} from '../e2e/support/position.js';
import {
  controlRoom,
  openModelList,
  placeModel,
  startWithPlacedModel,
} from '../e2e/support/space.js';
import {moveFingers, sendTouch} from '../e2e/support/touch.js';
import {captureScreen} from './captureScreen.js';

function capturePosition(page, name) {
  return captureScreen(page, `position-${name}`, {hasLandscape: true});
}

test('position on the floor', async ({startApp}) => {
  const {page} = await startApp({samples: ['workbench']});
  await openElement(page, 'Workbench');
  await placeModel(page, 'floor');
  await moveCamera(page, {
    position: [-0.4, 1.55, 4.4],
    target: [0.4, 0.4, 0.4],
  });
  const fingers = [
    {x: 120, y: 540},
    {x: 280, y: 540},
  ];
  await sendTouch(page, 'touchStart', fingers);
  await moveFingers(page, fingers, [
    {x: 125, y: 512},
    {x: 275, y: 568},
  ]);
  await capturePosition(page, 'twist');
  await sendTouch(page, 'touchEnd');

  await getButton(page, 'Position').tap();
  await getButton(page, 'Square to wall').tap();
  await getFieldValue(page, 'Gap to wall').tap();
  await page.getByRole('textbox').fill('5 cm');
  await capturePosition(page, 'typing');
  await getButton(page, 'Set').tap();
  await capturePosition(page, 'square');
  await getButton(page, 'Turn').tap();
  await capturePosition(page, 'turn');
});

test('position on another model', async ({startApp}) => {
  const {page} = await startApp({samples: ['workbench', 'gearDrive']});
  await openElement(page, 'Workbench');
  await placeModel(page, 'floor');
  const roomPoint = await aimAtWorktop(page);
  await capturePosition(page, 'mounting');
  await placeAtRoomPoint(page, roomPoint);
  await openTool(page, 'Fit check');
  await getReadout(page).getByText('to spare').waitFor();
  await capturePosition(page, 'mounted-fit');
  await getButton(page, 'Position').tap();
  await capturePosition(page, 'mounted');
  await typeFieldValue(page, 'Height', '1850');
  await getButton(page, 'Done').tap();
  await controlRoom(page, 'lookAt', 'ceiling');
  await getReadout(page).getByText('Gear drive collides').waitFor();
  await moveCamera(page, {position: [0.8, 1.6, 6], target: [0.8, 1.6, 0.9]});
  await capturePosition(page, 'mounted-collision');
});

test('position on a wall', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp, {
    sample: 'wallBracket',
    surfaceName: 'wall',
  });
  await getButton(page, 'Position').tap();
  await capturePosition(page, 'wall');
  await getButton(page, 'Done').tap();
  await getButton(page, 'View in 3D').tap();
  await openModelList(page);
  await getButton(page, 'Position').tap();
  await capturePosition(page, '3d');
});

test('position on the ceiling', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp, {surfaceName: 'ceiling'});
  await getButton(page, 'Position').tap();
  await capturePosition(page, 'ceiling');
});

test('position at a pin, and without a wall', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);
  await pinSpace(page);
  await getButton(page, 'Position').tap();
  await capturePosition(page, 'pinned');
  await page.evaluate(() => {
    const scene = window.preview.getScene();
    scene.setPlanes(scene.getPlanes().filter(({kind}) => kind !== 'wall'));
  });
  await getButton(page, 'Mark a wall').waitFor();
  await capturePosition(page, 'no-wall');
});
