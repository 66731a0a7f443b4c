import {getButton, test} from '../e2e/support/fixtures.js';
import {
  BLANK_WALL_VIEWPOINT,
  DESK_CORNERS,
  getViewpoint,
  markCorners,
  photographCorners,
  pinSpace,
  reopenAfterRestart,
  startCornerPin,
  WHOLE_DESK_VIEWPOINT,
} from '../e2e/support/pins.js';
import {controlRoom, startWithPlacedModel} from '../e2e/support/space.js';
import {captureScreen} from './captureScreen.js';

test('pinning and searching', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);
  await pinSpace(page);
  await captureScreen(page, 'pin-saved');
  await getButton(page, 'Pin').tap();
  await captureScreen(page, 'pin-replace', {hasLandscape: true});

  await reopenAfterRestart(
    page,
    'Gear drive',
    await getViewpoint(page, 'floor'),
  );
  await page.getByRole('img', {name: 'Photo of the pinned spot'}).waitFor();
  await captureScreen(page, 'pin-search');
  await page.getByText('Still looking').waitFor();
  await captureScreen(page, 'pin-search-timeout', {hasLandscape: true});

  await controlRoom(page, 'lookAt', 'desk');
  await getButton(page, 'Pin').tap();
  await controlRoom(page, 'setCamera', BLANK_WALL_VIEWPOINT);
  await getButton(page, 'Replace pin').tap();
  await getButton(page, 'Keep this pin').waitFor();
  await captureScreen(page, 'pin-low-detail');
});

test('pinning to corners and marking them again', async ({startApp}) => {
  const {position} = WHOLE_DESK_VIEWPOINT;
  const [leftCorner, rightCorner] = DESK_CORNERS;
  const {page} = await startWithPlacedModel(startApp);
  await startCornerPin(page);
  await markCorners(page, position, DESK_CORNERS);
  await controlRoom(page, 'setCamera', WHOLE_DESK_VIEWPOINT);
  await captureScreen(page, 'pin-corners-photo', {hasLandscape: true});
  await photographCorners(page, WHOLE_DESK_VIEWPOINT);
  await getButton(page, 'Pin').tap();
  await captureScreen(page, 'pin-corners-replace');

  await reopenAfterRestart(page, 'Gear drive', WHOLE_DESK_VIEWPOINT);
  await getButton(page, 'Enlarge photo').tap();
  await captureScreen(page, 'pin-corners-hint');
  await getButton(page, 'Close photo').tap();
  await captureScreen(page, 'pin-corners-search', {hasLandscape: true});
  await markCorners(page, position, [rightCorner, [-1.9, 0.74, 0.8]]);
  await captureScreen(page, 'pin-corners-refused', {hasLandscape: true});
  await markCorners(page, position, [leftCorner]);
  await captureScreen(page, 'pin-corners-order', {hasLandscape: true});
  await getButton(page, 'Corner 1').tap();
  await controlRoom(page, 'setCamera', WHOLE_DESK_VIEWPOINT);
  await page.getByText('opposite edge').waitFor();
  await captureScreen(page, 'pin-corners-warning', {hasLandscape: true});
  await getButton(page, 'Mark again').tap();
  await markCorners(page, position, DESK_CORNERS);
  await controlRoom(page, 'setCamera', WHOLE_DESK_VIEWPOINT);
  await getButton(page, 'Looks right').waitFor();
  await captureScreen(page, 'pin-corners-confirm', {hasLandscape: true});
});
