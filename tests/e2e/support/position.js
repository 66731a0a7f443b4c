import {getButton} from './fixtures.js';
import {moveCamera} from './modelView.js';
import {
  addModel,
  getModelRoomBounds,
  getRoomScreenPoint,
  waitForIdleScene,
} from './space.js';
import {tapAt} from './touch.js';

export const WORKTOP_HEIGHT_METERS = 0.9;

/** The value button of the stepped field `label`. */
export function getFieldValue(page, label) {
  return page.getByRole('button', {name: new RegExp(`^${label}: `)});
}

export async function typeFieldValue(page, label, text) {
  await getFieldValue(page, label).tap();
  await page.getByRole('textbox', {name: label}).fill(text);
  await getButton(page, 'Set').tap();
}

/** Adds Gear drive, and aims its preview at the placed bench's worktop. Returns that room point. */
export async function aimAtWorktop(page) {
  const [x, , z] = (await getModelRoomBounds(page)).center;
  const target = [x, WORKTOP_HEIGHT_METERS, z];
  await addModel(page, 'Gear drive');
  await moveCamera(page, {position: [x + 0.6, 1.6, z + 1.5], target});
  await page.getByText('Tap to place').waitFor();
  await waitForIdleScene(page);
  return target;
}

export async function placeAtRoomPoint(page, roomPoint) {
  await tapAt(page, await getRoomScreenPoint(page, roomPoint));
  await getButton(page, 'Tools').waitFor();
}
