import {expect, getButton, test} from './support/fixtures.js';
import {
  controlRoom,
  getStageCorner,
  openModelList,
  openPanel,
  startWithPlacedModel,
  waitForIdleScene,
} from './support/space.js';
import {getDevToolsSession} from './support/touch.js';

const SMALL_PORTRAIT = {width: 320, height: 568};
const LANDSCAPE = {width: 844, height: 390};
const LANDSCAPE_INSETS = {left: 47, right: 47, bottom: 21};

/** Returns the names of the buttons, sliders and alerts that overlap one of `boxes`. */
function listOverlappingControls(page, boxes) {
  return page
    .getByRole('button')
    .or(page.getByRole('slider'))
    .or(page.getByRole('alert'))
    .evaluateAll(
      (elements, screenBoxes) =>
        elements
          .filter(element => {
            const {left, top, right, bottom} = element.getBoundingClientRect();
            return screenBoxes.some(
              ({x, y, width, height}) =>
                left < x + width && right > x && top < y + height && bottom > y,
            );
          })
          .map(element => element.ariaLabel ?? element.textContent),
      boxes,
    );
}

/** Returns the screen rectangle around each part of the first model. */
async function listPartScreenBoxes(page) {
  const stageCorner = await getStageCorner(page);
  await waitForIdleScene(page);
  return page.evaluate(offset => {
    const scene = window.preview.getScene();
    const model = scene.getBatchedModel(scene.getModelIds()[0]);
    return Array.from({length: model.partCount}, (_value, partIndex) => {
      const {min, max} = model.getPartBounds(partIndex);
      const corners = [min.x, max.x]
        .flatMap(x =>
          [min.y, max.y].flatMap(y =>
            [min.z, max.z].map(z => min.clone().set(x, y, z)),
          ),
        )
        .map(corner =>
          scene.projectPoint(corner.applyMatrix4(model.matrixWorld)),
        );
      const [[x, width], [y, height]] = ['x', 'y'].map(axis => {
        const values = corners.map(corner => offset[axis] + corner[axis]);
        return [Math.min(...values), Math.max(...values) - Math.min(...values)];
      });
      return {x, y, width, height};
    });
  }, stageCorner);
}

async function expectUnobstructiveToast(page, message) {
  const toast = page.getByRole('alert').filter({hasText: message});
  await expect(toast).toBeInViewport({ratio: 1});
  await expect
    .poll(async () =>
      listOverlappingControls(page, [await toast.boundingBox()]),
    )
    .toEqual([expect.stringContaining(message), 'Undo']);
}

test('a toast covers no control or warning, and ends with Space', async ({
  startApp,
}) => {
  const {page} = await startWithPlacedModel(startApp);
  await controlRoom(page, 'setStatus', 'tooDark');

  for (const viewport of [LANDSCAPE, SMALL_PORTRAIT]) {
    await page.setViewportSize(viewport);
    await openPanel(page, 'Explode');
    await page.getByRole('slider', {name: 'Explode'}).tap();
    await getButton(page, 'Reset').tap();
    await expectUnobstructiveToast(page, 'All parts are back in place.');
    await expect(getButton(page, 'View in 3D')).toBeVisible();
    await expect(page.getByText('Tracking lost.')).toBeVisible();
  }

  await openModelList(page);
  await getButton(page, 'Remove Gear drive').tap();
  await expectUnobstructiveToast(page, 'Gear drive is removed.');
  await getButton(page, 'Back').tap();
  await expect(page.getByText('Gear drive is removed.')).toHaveCount(0, {
    timeout: 3000,
  });
});

test('in landscape no control covers the model', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);
  const expectUncoveredModel = () =>
    expect
      .poll(async () =>
        listOverlappingControls(page, await listPartScreenBoxes(page)),
      )
      .toEqual([]);

  const session = await getDevToolsSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: LANDSCAPE_INSETS,
  });
  await page.setViewportSize(LANDSCAPE);
  await page.waitForFunction(
    width => window.preview.getScene().getViewport().width === width,
    LANDSCAPE.width,
  );
  await expectUncoveredModel();

  for (const buttonName of ['Tools', 'View in 3D', 'Close tools']) {
    await getButton(page, buttonName).tap();
    await expectUncoveredModel();
  }
});
