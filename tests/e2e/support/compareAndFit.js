import {cadControl, getButton, openElement} from './fixtures.js';
import {getReadout, openTool} from './inspection.js';
import {convertPartToRoom, moveCamera} from './modelView.js';
import {
  addModel,
  aimAtSurface,
  getRoomScreenPoint,
  placeModel,
  waitForIdleScene,
  waitForSheet,
} from './space.js';
import {openStructure} from './structure.js';
import {dragFinger, tapAt} from './touch.js';

const BENCH_DEPTH_METERS = 0.75;

/** Places the waiting model square to the room, from a camera at `cameraOffset`. */
export async function placeSquarely(page, surfaceName, target, cameraOffset) {
  await aimAtSurface(page, surfaceName);
  await moveCamera(page, {
    position: target.map((value, axis) => value + cameraOffset[axis]),
    target,
  });
  await page.getByText('Tap to place').waitFor();
  await tapAt(page, await getRoomScreenPoint(page, target));
  await getButton(page, 'Tools').waitFor();
  await waitForIdleScene(page);
}

/** Opens Fit check on a full-size bench whose back is `gapMeters` from the wall. */
export async function startWithBench(startApp, gapMeters, centerX = 0.8) {
  const {page} = await startApp({samples: ['workbench']});
  await openElement(page, 'Workbench');
  await placeSquarely(
    page,
    'floor',
    [centerX, 0, gapMeters + BENCH_DEPTH_METERS / 2],
    [0, 1.5, 2],
  );
  await openTool(page, 'Fit check');
  await moveCamera(page, {position: [3.9, 1.9, 2.6], target: [1, 0.5, 0.3]});
  return page;
}

/** Opens Fit check on a 40 mm cube and a 10 mm cube with centres `offsetMm` apart. */
export async function startWithTwoBlocks(startApp, offsetMm) {
  const {page} = await startApp({samples: ['testShapes']});
  const cameraOffset = [0, 0.14, 0.2];
  await openElement(page, 'Test shapes', 'Block');
  await placeSquarely(page, 'desk', [-2, 0.74, 0.5], cameraOffset);
  // A tap on the first cube would mount the second, so an overlap takes a drag.
  const tappedOffsetMm = Math.max(offsetMm, 30);
  const target = await convertPartToRoom(page, [tappedOffsetMm, 0, 0]);
  const dragPoints = await Promise.all(
    [tappedOffsetMm, offsetMm].map(x => convertPartToRoom(page, [x, 0, 10])),
  );
  await addModel(page, 'Test shapes', 'Small block');
  await placeSquarely(page, 'desk', target, cameraOffset);
  if (offsetMm < tappedOffsetMm) {
    await dragFinger(
      page,
      await getRoomScreenPoint(page, dragPoints[0]),
      await getRoomScreenPoint(page, dragPoints[1]),
    );
  }
  await openTool(page, 'Fit check');
  return page;
}

/** Adds version V1 of the placed gear drive from Compare, which overlays it. */
async function compareWithFirstVersion(page) {
  await openTool(page, 'Compare');
  await getButton(page, 'Add a version').tap();
  await waitForSheet(page);
  await page.getByRole('radio', {name: 'V1'}).tap();
  await getButton(page, 'Add Gear drive to space').tap();
  await page.getByRole('group', {name: 'Changed parts'}).waitFor();
}

/** Opens Compare on versions V1 and V2 of the gear drive. */
export async function startWithTwoVersions(startApp) {
  const {page} = await startApp({samples: ['gearDrive']});
  await getButton(page, 'Open Gear drive').tap();
  await getButton(page, 'Workspace or version: Main').tap();
  await page.getByRole('radio', {name: 'V2'}).tap();
  await getButton(page, 'Open Gear drive').tap();
  await placeModel(page, 'desk');
  await compareWithFirstVersion(page);
  await getReadout(page).getByText('4 parts changed').waitFor();
  return page;
}

/** Opens Compare on the gear drive's V1 and workspace, while Brackets cannot be exported. */
export async function startWithFailingBrackets(startApp) {
  const {page, cadAccount} = await startApp({samples: ['gearDrive']});
  const {elements} = cadAccount.documents.gearDrive;
  const {elementId} = elements.find(({name}) => name === 'Brackets');
  await cadControl.injectFault(cadAccount.id, {
    pathPattern: `${elementId}/gltf$`,
    status: 404,
  });
  await openElement(page, 'Gear drive');
  await placeModel(page, 'desk');
  await compareWithFirstVersion(page);
  return page;
}

/** Isolates one drawer of the bench, and opens Fit check again. */
export async function isolateDrawer(page) {
  await getButton(page, 'Close tools').tap();
  const sheet = await openStructure(page, 'Drawer front');
  await sheet.getByText('Drawer front <1>').tap();
  await getButton(sheet, 'Isolate Drawer front <1>').tap();
  await sheet.getByRole('button', {name: /^Close/}).tap();
  await openTool(page, 'Fit check');
}
