import {PNG} from 'pngjs';
import {controlRoom, getRoomScreenPoint, waitForIdleScene} from './space.js';

/** Converts a point of the first model's part `partName`, or its first, in that part's millimetres. */
export function convertPartToRoom(page, partPointMm, partName) {
  return page.evaluate(
    ([pointMm, name]) => {
      const scene = window.preview.getScene();
      const [modelId] = scene.getModelIds();
      const part = scene
        .getPartTree(modelId)
        .getNodes()
        .find(node => node.kind === 'part' && (!name || node.name === name));
      const worldPoint = scene.getPartWorldPoint({
        modelId,
        partId: part.id,
        partPoint: pointMm.map(value => value / 1000),
      });
      return window.preview.room.convertWorldToRoom(worldPoint.toArray());
    },
    [partPointMm, partName],
  );
}

/** Moves the room's camera, and waits until the scene has drawn from there. */
export async function moveCamera(page, {position, target}) {
  await controlRoom(page, 'setCamera', {position, target});
  await page.waitForFunction(expected => {
    const {getScene, room} = window.preview;
    const actual = room.convertWorldToRoom(
      getScene().camera.position.toArray(),
    );
    return actual.every(
      (value, axis) => Math.abs(value - expected[axis]) < 1e-6,
    );
  }, position);
  await waitForIdleScene(page);
}

/** As moveCamera, with points of convertPartToRoom. */
export async function aimCamera(page, {positionMm, targetMm}) {
  await waitForIdleScene(page);
  await moveCamera(page, {
    position: await convertPartToRoom(page, positionMm),
    target: await convertPartToRoom(page, targetMm),
  });
}

export async function convertPartToScreen(page, partPointMm) {
  return getRoomScreenPoint(page, await convertPartToRoom(page, partPointMm));
}

/** Returns `readPixel({x, y})`, which gives `[r, g, b]` from the bytes of a PNG. */
export function createPixelReader(pngBytes) {
  const {data, width} = PNG.sync.read(pngBytes);
  return ({x, y}) => {
    const offset = (Math.round(y) * width + Math.round(x)) * 4;
    return [...data.subarray(offset, offset + 3)];
  };
}

export async function captureScreenPixels(page) {
  await waitForIdleScene(page);
  return createPixelReader(await page.screenshot({scale: 'css'}));
}

/** Resolves to the decoded snapshot of the canvas, without the room. */
export async function captureCanvas(page) {
  const bytes = await page.evaluate(async () => {
    const uri = await window.preview.getScene().captureImage();
    return [...new Uint8Array(await (await fetch(uri)).arrayBuffer())];
  });
  return PNG.sync.read(Buffer.from(bytes));
}

export function getColorDistance(first, second) {
  return Math.hypot(...first.map((value, channel) => value - second[channel]));
}
