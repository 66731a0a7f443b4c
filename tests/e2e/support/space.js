import {expect, getButton, openElement} from './fixtures.js';
import {tapAt} from './touch.js';

/** Calls one of the simulated room's controls. */
export function controlRoom(page, command, argument) {
  return page.evaluate(
    ([name, value]) => window.preview.room[name](value),
    [command, argument],
  );
}

/** Waits until no parts are arriving, the scene has drawn its last change and nothing eases. */
export async function waitForIdleScene(page) {
  const progress = page.getByLabel(/^(Downloading .+|[\d,]+ of [\d,]+ parts)$/);
  await expect(progress).toHaveCount(0, {timeout: 120_000});
  await page.waitForFunction(() => {
    const scene = window.preview.getScene();
    return (
      scene?.canvas &&
      !scene.isFrameRequested &&
      !scene.modelNodes.some(node => node.modelExplode.planning) &&
      !scene.ambientOcclusion.isPending
    );
  });
}

/** Aims the room's camera at `'desk'`, `'floor'` or `'wall'`, and waits for the preview there. */
export async function aimAtSurface(page, surfaceName) {
  await controlRoom(page, 'lookAt', surfaceName);
  await page.waitForFunction(() => window.preview.room.isScanComplete());
  await page.getByText('Tap to place').waitFor({timeout: 120_000});
  await waitForIdleScene(page);
}

/** Returns the screen point of `[x, y, z]` in the room frame, once the stage is at rest. */
export async function getRoomScreenPoint(page, roomPoint) {
  await getStageCorner(page);
  return controlRoom(page, 'convertRoomToScreen', roomPoint);
}

/** Places what awaits placement: at `roomPoint`, or else where the camera aims. */
export async function placeModel(page, surfaceName = 'desk', roomPoint = null) {
  await aimAtSurface(page, surfaceName);
  const viewpoint = await page.evaluate(
    name => window.preview.room.viewpoints[name],
    surfaceName,
  );
  const target = roomPoint ?? viewpoint.target;
  if (roomPoint) {
    const position = target.map(
      (value, axis) =>
        value + viewpoint.position[axis] - viewpoint.target[axis],
    );
    await controlRoom(page, 'setCamera', {position, target});
    await waitForIdleScene(page);
  }
  await tapAt(page, await getRoomScreenPoint(page, target));
  await getButton(page, 'Tools').waitFor();
  if (roomPoint) {
    await controlRoom(page, 'lookAt', surfaceName);
  }
  await waitForIdleScene(page);
}

/** Starts the app with one sample, and places an element of it. */
export async function startWithPlacedModel(
  startApp,
  {sample = 'gearDrive', elementName, surfaceName = 'desk'} = {},
) {
  const app = await startApp({samples: [sample]});
  await openElement(
    app.page,
    app.cadAccount.documents[sample].name,
    elementName,
  );
  await placeModel(app.page, surfaceName);
  return app;
}

/** Matches an array of numbers, each to `digitCount` decimals. */
export function matchNumbers(expected, digitCount = 3) {
  return expected.map(value => expect.closeTo(value, digitCount));
}

/** A tap in a sheet that is still sliding in makes Playwright scroll its container. */
export async function waitForSheet(page, name = /sheet$/) {
  await expect(page.getByRole('region', {name})).toBeInViewport({ratio: 0.99});
}

/** Opens the dock's `'Scale'` or `'Explode'` panel, unless it is open. */
export async function openPanel(page, title) {
  const tab = getButton(page, title);
  if ((await tab.getAttribute('aria-expanded')) !== 'true') {
    await tab.tap();
  }
  await page.getByRole('slider', {name: title}).waitFor();
}

/** Taps a scale chip of a placed model, and leaves the Scale panel open. */
export async function chooseScale(page, chipTitle) {
  await openPanel(page, 'Scale');
  await getButton(page, chipTitle).tap();
}

export async function openModelList(page) {
  await page.getByRole('button', {name: /^Models: /}).tap();
  await waitForSheet(page, 'Models sheet');
}

/** Adds a model from inside Space. It then awaits placement. */
export async function addModel(page, documentName, elementName = documentName) {
  await openModelList(page);
  await getButton(page, 'Add a model').tap();
  await getButton(page, 'Close Models').waitFor({state: 'hidden'});
  await waitForSheet(page);
  await getButton(page, `Open ${documentName}`).tap();
  await getButton(page, `Add ${elementName} to space`).tap();
}

// The stage slides aside for a sheet, so its corner is not always the screen's.
export async function getStageCorner(page) {
  const stage = page.getByRole('img', {name: /^(Room|3D) view$/});
  await (await stage.elementHandle()).waitForElementState('stable');
  return stage.boundingBox();
}

// Runs in the page. Returns the sampled point that lies deepest inside the part.
function findPartViewportPoint(partName) {
  const sampleCount = 24;
  const scene = window.preview.getScene();

  function findDeepestPoint(modelId, node) {
    const batchedModel = scene.getBatchedModel(modelId);
    const {min, max} = batchedModel.getPartBounds(node.partStart);
    const corners = [0, 1, 2, 3, 4, 5, 6, 7].map(bits =>
      scene.projectPoint(
        min
          .clone()
          .set(
            ...['x', 'y', 'z'].map(
              (axis, bit) => ((bits >> bit) & 1 ? max : min)[axis],
            ),
          )
          .applyMatrix4(batchedModel.matrixWorld),
      ),
    );
    const [xValues, yValues] = [
      ['x', scene.getViewport().width],
      ['y', scene.getViewport().height],
    ].map(([axis, limit]) => {
      const values = corners.map(corner => corner[axis]);
      const start = Math.max(0, Math.min(...values) - 2);
      const end = Math.min(limit, Math.max(...values) + 2);
      return Array.from({length: sampleCount + 1}, (_value, index) =>
        Math.round(start + ((end - start) * index) / sampleCount),
      );
    });
    const hits = [];
    const misses = [{x: 0, y: 0}];
    for (const x of xValues) {
      for (const y of yValues) {
        const hit = scene.pickPart(x, y);
        const isHit = hit?.modelId === modelId && hit.partId === node.id;
        (isHit ? hits : misses).push({x, y});
      }
    }
    return hits
      .map(({x, y}) => ({
        x,
        y,
        depth: Math.min(
          ...misses.map(miss => Math.hypot(miss.x - x, miss.y - y)),
        ),
      }))
      .sort((first, second) => second.depth - first.depth)[0];
  }

  for (const modelId of scene.getModelIds()) {
    for (const node of scene.getPartTree(modelId).getNodes()) {
      const isMatch = node.kind === 'part' && node.name === partName;
      const point = isMatch && findDeepestPoint(modelId, node);
      if (point) {
        return point;
      }
    }
  }
  throw new Error(`No part named "${partName}" is visible on screen.`);
}

/** Returns a screen point at which a tap hits a part named `partName`. */
export async function getPartScreenPoint(page, partName) {
  await waitForIdleScene(page);
  return findPartScreenPoint(page, partName);
}

/** As `getPartScreenPoint`, also while parts are arriving. */
export async function findPartScreenPoint(page, partName) {
  const corner = await getStageCorner(page);
  const {x, y} = await page.evaluate(findPartViewportPoint, partName);
  return {x: corner.x + x, y: corner.y + y};
}

export async function selectPart(page, partName) {
  const point = await getPartScreenPoint(page, partName);
  await tapAt(page, point);
  await getButton(page, `Details of ${partName}`).waitFor();
  return point;
}

/** Returns the centre of the first part named `partName`, as `[x, y, z]` in the room frame. */
export async function getPartRoomPoint(page, partName) {
  await waitForIdleScene(page);
  return page.evaluate(name => {
    const scene = window.preview.getScene();
    for (const modelId of scene.getModelIds()) {
      const node = scene
        .getPartTree(modelId)
        .getNodes()
        .find(each => each.kind === 'part' && each.name === name);
      const worldPoint =
        node && scene.getPartWorldPoint({modelId, partId: node.id});
      if (worldPoint) {
        return window.preview.room.convertWorldToRoom(worldPoint.toArray());
      }
    }
    throw new Error(`No placed model shows a part named "${name}".`);
  }, partName);
}

/**
 * Measures a placed, unexploded model as drawn, in metres in the room frame.
 * `min`, `max` and `center` describe the axis-aligned box around it. `size` and
 * `axes` are the lengths and unit directions of its own CAD X, Y and Z edges.
 */
export async function getModelRoomBounds(page, modelIndex = 0) {
  await waitForIdleScene(page);
  return page.evaluate(index => {
    const scene = window.preview.getScene();
    const {restBounds, matrixWorld} = scene.getBatchedModel(
      scene.getModelIds()[index],
    );
    const corners = [0, 1, 2, 3, 4, 5, 6, 7].map(bits => {
      const corner = restBounds.min.clone();
      [0, 1, 2]
        .filter(axis => (bits >> axis) & 1)
        .forEach(axis =>
          corner.setComponent(axis, restBounds.max.getComponent(axis)),
        );
      const worldPoint = corner.applyMatrix4(matrixWorld).toArray();
      return corner.fromArray(
        window.preview.room.convertWorldToRoom(worldPoint),
      );
    });
    const {min, max} = restBounds.clone().setFromPoints(corners);
    const edges = [1, 2, 4].map(bits => corners[bits].clone().sub(corners[0]));
    return {
      min: min.toArray(),
      max: max.toArray(),
      center: min.clone().lerp(max, 0.5).toArray(),
      size: edges.map(edge => edge.length()),
      axes: edges.map(edge => edge.clone().normalize().toArray()),
    };
  }, modelIndex);
}

/** Returns the centre and X axis of `second` in the axes of `first`, both from getModelRoomBounds. */
export function computeRelativePose(first, second) {
  const projectVector = vector =>
    first.axes.map(axis =>
      axis.reduce((sum, value, index) => sum + value * vector[index], 0),
    );
  const offset = second.center.map((value, axis) => value - first.center[axis]);
  return [...projectVector(offset), ...projectVector(second.axes[0])];
}
