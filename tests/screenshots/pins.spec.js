import {getButton, test} from '../e2e/support/fixtures.js';
import {
  BLANK_WALL_VIEWPOINT,
  getViewpoint,
  pinSpace,
  reopenAfterRestart,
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
  await getButton(page, 'Got it').waitFor();
  await captureScreen(page, 'pin-low-detail');
});
