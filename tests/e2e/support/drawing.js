import {getButton} from './fixtures.js';
import {waitForIdleScene, waitForSheet} from './space.js';
import {moveFingersThrough, sendTouch} from './touch.js';

export function getDrawingCanvas(page) {
  return page.getByRole('img', {name: 'The picture to draw on'});
}

/** Opens the editor from the Comments sheet. */
export async function startDrawing(page) {
  await waitForSheet(page);
  await waitForIdleScene(page);
  await getButton(page, 'Draw on a picture').tap();
  await getDrawingCanvas(page).waitFor();
  await getButton(page, 'Pen').tap();
}

/** Moves a finger through `points`, each `[x, y]` in fractions of the picture. */
export async function drawStroke(page, points) {
  const box = await getDrawingCanvas(page).boundingBox();
  const [firstPoint, ...laterPoints] = points.map(([x, y]) => ({
    x: box.x + x * box.width,
    y: box.y + y * box.height,
  }));
  await sendTouch(page, 'touchStart', [firstPoint]);
  await moveFingersThrough(
    page,
    laterPoints.map(point => [point]),
  );
  await sendTouch(page, 'touchEnd');
}

export async function attachDrawing(page) {
  await getButton(page, 'Add to comment').tap();
  await getButton(page, 'Remove picture').waitFor();
}
