import {getButton} from './fixtures.js';
import {moveCamera} from './modelView.js';
import {typeFieldValue} from './position.js';
import {getRoomScreenPoint} from './space.js';
import {tapAt} from './touch.js';

// Shows the desk, and a bench at the wall beside it.
export const SITE_VIEWPOINT = {
  position: [-0.1, 1.7, 4.2],
  target: [-0.6, 0.4, 0.4],
};

export async function tapRoomPoint(page, roomPoint) {
  await tapAt(page, await getRoomScreenPoint(page, roomPoint));
}

/** Aims the reticle at each of `targets` from `position`, and adds the point. */
export async function addReticlePoints(page, position, targets) {
  for (const target of targets) {
    await moveCamera(page, {position, target});
    await getButton(page, 'Add point').tap();
  }
}

/** From Fit check, taps the corners of a box on the floor, and then its top at 0.6 m. */
export async function outlineBox(page, [minX, minZ], [maxX, maxZ]) {
  const target = [maxX, 0, maxZ];
  await moveCamera(page, {position: [maxX + 0.6, 1.7, maxZ + 2.8], target});
  await getButton(page, 'Obstacle').tap();
  for (const corner of [
    [minX, 0, maxZ],
    [maxX, 0, maxZ],
    [maxX, 0, minZ],
    [maxX, 0.6, maxZ],
  ]) {
    await tapRoomPoint(page, corner);
  }
}

export async function markBox(page, minCorner, maxCorner) {
  await outlineBox(page, minCorner, maxCorner);
  await getButton(page, 'Save obstacle').tap();
}

export async function typeOpening(page, width, height) {
  await getButton(page, 'Opening').tap();
  await typeFieldValue(page, 'Width', width);
  await typeFieldValue(page, 'Height', height);
}
