import {
  cadControl,
  getButton,
  openElement,
  setPreviewSetting,
  test,
} from '../e2e/support/fixtures.js';
import {
  addModel,
  aimAtSurface,
  controlRoom,
  openModelList,
  openPanel,
  placeModel,
  selectPart,
  waitForIdleScene,
  waitForSheet,
} from '../e2e/support/space.js';
import {
  dragSlider,
  holdFinger,
  moveFingers,
  sendTouch,
  tapAt,
} from '../e2e/support/touch.js';
import {captureScreen} from './captureScreen.js';

function captureSpaceNow(page, name) {
  return captureScreen(page, `space-${name}`, {hasLandscape: true});
}

async function captureSpace(page, name) {
  await waitForIdleScene(page);
  await captureSpaceNow(page, name);
}

async function framePart(page, name) {
  await getButton(page, 'Structure').tap();
  await waitForSheet(page);
  await getButton(page, `Select ${name}`).tap();
}

test('placing and handling', async ({startApp}) => {
  const {page} = await startApp({samples: ['gearDrive']});
  await openElement(page, 'Gear drive');
  await aimAtSurface(page, 'desk');
  await captureSpace(page, 'preview');
  await placeModel(page, 'desk');
  await captureSpace(page, 'placed');

  await getButton(page, 'Explode').tap();
  await dragSlider(page, 'Explode', 0.3);
  const point = await selectPart(page, 'Bracket L');
  await captureSpace(page, 'exploded');

  const liftFinger = await holdFinger(page, point);
  await getButton(page, 'Put back').waitFor();
  await liftFinger();
  await captureSpace(page, 'holding');
  await getButton(page, 'Put back').tap();

  await controlRoom(page, 'setStatus', 'tooFast');
  await captureSpace(page, 'tracking-lost');
  await getButton(page, 'View in 3D').tap();
  await captureSpace(page, '3d-view');
});

test('coaching', async ({startApp}) => {
  const {page, cadAccount} = await startApp({samples: ['wallBracket']});
  let releaseDownload;
  const downloadGate = new Promise(resolve => (releaseDownload = resolve));
  await page.route('**/cadProxy', async route => {
    if (route.request().postData()?.includes('getGeometry')) {
      await downloadGate;
    }
    await route.continue();
  });
  await controlRoom(page, 'setStatus', 'initializing');
  await openElement(page, cadAccount.documents.wallBracket.name);
  await captureSpaceNow(page, 'scanning');
  await controlRoom(page, 'setStatus', 'tooDark');
  await captureSpaceNow(page, 'too-dark');
  await getButton(page, 'View in 3D').tap();
  await captureSpaceNow(page, '3d-loading');
  releaseDownload();
  await getButton(page, 'View in the room').tap();

  await controlRoom(page, 'setStatus', null);
  await aimAtSurface(page, 'wall');
  await captureSpace(page, 'wall-preview');
  await controlRoom(page, 'setCamera', {
    position: [1.5, 1.5, 3],
    target: [4, 0.4, 3],
  });
  await getButton(page, 'Mark a wall').waitFor();
  await captureSpace(page, 'no-surface');
  await getButton(page, 'Mark a wall').tap();
  await tapAt(
    page,
    await controlRoom(page, 'convertRoomToScreen', [4, 0, 2.6]),
  );
  await captureSpace(page, 'marking-wall');
});

test('several models', async ({startApp}) => {
  const {page} = await startApp({samples: ['workbench', 'conveyor']});
  await openElement(page, 'Workbench');
  await aimAtSurface(page, 'floor');
  await captureSpace(page, 'floor-preview');
  await placeModel(page, 'floor');
  await openPanel(page, 'Scale');
  await captureSpace(page, 'full-scale');
  await addModel(page, 'Roller conveyor');
  await getButton(page, 'Keep it smaller').waitFor();
  await captureSpace(page, 'oversize-question');
  await getButton(page, 'Keep it smaller').tap();
  await placeModel(page, 'floor', [1.4, 0, 2]);
  await openModelList(page);
  await captureSpace(page, 'model-list');
});

test('framing and pinching', async ({startApp}) => {
  const {page} = await startApp({samples: ['gearDrive']});
  await openElement(page, 'Gear drive');
  await placeModel(page, 'desk');
  await framePart(page, 'Output stage');
  await captureSpace(page, 'framed');
  await getButton(page, 'Close Structure').tap();
  await controlRoom(page, 'lookAt', 'floor');
  await captureSpace(page, 'edge-arrow');

  await controlRoom(page, 'lookAt', 'desk');
  await tapAt(page, {x: 40, y: 150});
  await openPanel(page, 'Scale');
  await getButton(page, 'Unlock scale').tap();
  const [startPoints, endPoints] = [140, 80].map(halfSpan =>
    [-1, 1].map(side => ({x: 195 + side * halfSpan, y: 450})),
  );
  await sendTouch(page, 'touchStart', startPoints);
  await moveFingers(page, startPoints, endPoints);
  await captureSpace(page, 'pinching');
});

test('chips, toasts and markers', async ({startApp}) => {
  const {page} = await startApp({samples: ['gearDrive']});
  await openElement(page, 'Gear drive');
  await placeModel(page, 'desk');
  await selectPart(page, 'Controller');
  await getButton(page, 'Isolate').tap();
  await controlRoom(page, 'setCamera', {
    position: [2.6, 1.55, 4.2],
    target: [-2, 0.74, 0.48],
  });
  await page.getByRole('img', {name: 'too small to see'}).waitFor();
  await captureSpace(page, 'tiny-part');

  await controlRoom(page, 'lookAt', 'desk');
  await openPanel(page, 'Scale');
  await captureSpace(page, 'short-rail');
  await getButton(page, 'Reset').tap();
  await captureSpace(page, 'toast');

  await openPanel(page, 'Explode');
  await dragSlider(page, 'Explode', 1);
  await controlRoom(page, 'setCamera', {
    position: [-1.9, 0.95, 0.8],
    target: [-2, 0.7, 0.48],
  });
  await captureSpace(page, 'parts-above');
});

test('no camera', async ({startApp}) => {
  const {page} = await startApp({samples: ['gearDrive']});
  await setPreviewSetting(page, 'cameraPermission', 'denied');
  await openElement(page, 'Gear drive');
  await getButton(page, 'Sync status: Live').waitFor();
  await captureSpace(page, 'camera-denied');

  await getButton(page, 'Back').tap();
  await setPreviewSetting(page, 'cameraPermission', 'granted');
  await controlRoom(page, 'setStatus', 'unavailable');
  await getButton(page, 'Open Gear drive').tap();
  await page.getByText('AR couldn’t start').waitFor();
  await captureSpace(page, 'ar-unavailable');

  await getButton(page, 'Back').tap();
  await controlRoom(page, 'setSupported', false);
  await getButton(page, 'Open Gear drive').tap();
  await getButton(page, 'Tools').waitFor();
  await captureSpace(page, 'no-ar');
  await framePart(page, 'Controller');
  await captureSpace(page, '3d-framed');
});

test('nothing to show', async ({startApp}) => {
  const {page, cadAccount} = await startApp({samples: ['testShapes']});
  await openElement(page, 'Test shapes', 'Empty assembly');
  await getButton(page, 'Remove').waitFor();
  await captureSpace(page, 'empty-element');
  await getButton(page, 'Remove').tap();
  await captureSpace(page, 'no-models');

  await cadControl.injectFault(cadAccount.id, {
    pathPattern: '/gltf$',
    corruption: 'truncated',
  });
  await getButton(page, 'Back').tap();
  await getButton(page, 'Open Odd names').tap();
  await getButton(page, 'Retry').waitFor();
  await captureSpace(page, 'failed');
});
