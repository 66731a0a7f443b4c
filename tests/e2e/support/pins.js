import {getButton, openElement, restartApp} from './fixtures.js';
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
