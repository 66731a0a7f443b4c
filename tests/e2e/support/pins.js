import {getButton, openElement, restartApp} from './fixtures.js';
import {moveCamera} from './modelView.js';
import {controlRoom} from './space.js';

export async function pinSpace(page) {
  await getButton(page, 'Pin').tap();
  await getButton(page, 'Pin')
    .and(page.locator('[aria-selected=true][aria-busy=false]'))
    .waitFor();
}

/** Restarts into a new world frame, with the camera at `{position, target}` in the room. */
export async function reopenAfterRestart(page, documentName, viewpoint) {
  await restartApp(page);
  await controlRoom(page, 'setCamera', viewpoint);
  await openElement(page, documentName);
}

export function getViewpoint(page, surfaceName) {
  return page.evaluate(
    name => window.preview.room.viewpoints[name],
    surfaceName,
  );
}

export const BLANK_WALL_VIEWPOINT = {
  position: [0, 1.4, 1],
  target: [0, 1.4, 0],
};

// The desk's two front corners, 2 mm inside its edges.
export const DESK_CORNERS = [
  [-2.798, 0.74, 0.918],
  [-1.202, 0.74, 0.918],
];
export const WHOLE_DESK_VIEWPOINT = {
  position: [-1.2, 1.6, 4.6],
  target: [-2, 0.74, 0.9],
};

export function getCornerPanel(page) {
  return page.getByRole('group', {name: 'Pin corners'});
}

/** Aims the reticle at each of `roomPoints` from `position`, and marks it. */
export async function markCorners(page, position, roomPoints) {
  await page.waitForFunction(() => window.preview.room.isScanComplete());
  for (const target of roomPoints) {
    await moveCamera(page, {position, target});
    await getButton(page, 'Mark corner').tap();
  }
}

/** Pins to the blank wall, and accepts the offer of corners. */
export async function startCornerPin(page) {
  await moveCamera(page, BLANK_WALL_VIEWPOINT);
  await getButton(page, 'Pin').tap();
  await getButton(page, 'Use corners').tap();
}

export async function photographCorners(page, viewpoint) {
  await moveCamera(page, viewpoint);
  await getButton(page, 'Take photo').tap();
  await getCornerPanel(page).waitFor({state: 'hidden'});
}
