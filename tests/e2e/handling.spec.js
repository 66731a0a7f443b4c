import {Vector3} from 'three';

import {expect, getButton, test} from './support/fixtures.js';
import {
  controlRoom,
  getModelRoomBounds,
  getPartRoomPoint,
  getPartScreenPoint,
  matchNumbers,
  openPanel,
  selectPart,
  startWithPlacedModel,
  waitForIdleScene,
} from './support/space.js';
import {
  dragFinger,
  dragSlider,
  holdFinger,
  pinchFingers,
} from './support/touch.js';

/** Two fingers about the screen's centre, at a clockwise angle from level. */
function getFingerPoints(spanPoints, angleDegrees = 0) {
  const angleRadians = (angleDegrees * Math.PI) / 180;
  return [-0.5, 0.5].map(side => ({
    x: 195 + side * spanPoints * Math.cos(angleRadians),
    y: 450 + side * spanPoints * Math.sin(angleRadians),
  }));
}

async function setExplode(page, fraction) {
  await dragSlider(page, 'Explode', fraction);
  await expect(page.getByRole('slider', {name: 'Explode'})).toHaveAttribute(
    'aria-valuetext',
    `${fraction * 100}%`,
  );
  return getPartOffsets(page);
}

/** Returns each part's centre relative to the assembly's, in the model frame. */
async function getPartOffsets(page) {
  await waitForIdleScene(page);
  return page.evaluate(() => {
    const scene = window.preview.getScene();
    const node = scene.getModelNode(scene.getModelIds()[0]);
    const {min, max} = node.restBounds;
    return Array.from({length: node.batchedModel.partCount}, (_value, index) =>
      node.getPartCenter(index).sub(min.clone().lerp(max, 0.5)).toArray(),
    );
  });
}

async function dragBracket(page) {
  const {x, y} = await selectPart(page, 'Bracket L');
  await dragFinger(page, {x, y}, {x, y: y - 160});
  await getButton(page, 'Put back').waitFor();
  return getPartRoomPoint(page, 'Bracket L');
}

async function getLengthMeters(page) {
  return (await getModelRoomBounds(page)).size[0];
}

/** Lifts the bracket, moves the camera, and returns the bracket's room point. */
async function carryBracket(page) {
  const liftFinger = await holdFinger(
    page,
    await selectPart(page, 'Bracket L'),
  );
  await page.getByText('Holding Bracket L').waitFor();
  await liftFinger();
  await controlRoom(page, 'setCamera', {
    position: [1, 1.5, 3],
    target: [1, 1.5, 0],
  });
  return getPartRoomPoint(page, 'Bracket L');
}

test(
  'Explode moves every part away from the centre',
  {tag: '@acceptance-12'},
  async ({startApp}) => {
    const {page} = await startWithPlacedModel(startApp);
    const restOffsets = await getPartOffsets(page);
    await getButton(page, 'Explode').tap();

    const explodedOffsets = await setExplode(page, 1);

    expect(explodedOffsets).toHaveLength(17);
    explodedOffsets.forEach((offset, index) => {
      const restOffset = new Vector3(...restOffsets[index]);
      const movement = new Vector3(...offset).sub(restOffset);
      expect(movement.length()).toBeGreaterThan(0.02);
      expect(movement.angleTo(restOffset)).toBeCloseTo(0, 2);
    });
  },
);

test(
  'Explode at 0 restores every part exactly',
  {tag: '@acceptance-12'},
  async ({startApp}) => {
    const {page} = await startWithPlacedModel(startApp);
    const restOffsets = await getPartOffsets(page);
    await getButton(page, 'Explode').tap();
    expect(await setExplode(page, 1)).not.toEqual(restOffsets);

    expect(await setExplode(page, 0)).toEqual(restOffsets);
  },
);

test('a drag moves the selected part', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);
  const restPoint = await getPartRoomPoint(page, 'Bracket L');

  const draggedPoint = await dragBracket(page);

  expect(draggedPoint[1]).toBeGreaterThan(restPoint[1] + 0.05);
});

test('Reset restores a dragged part exactly', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);
  const restPoint = await getPartRoomPoint(page, 'Bracket L');
  expect(await dragBracket(page)).not.toEqual(restPoint);

  await getButton(page, 'Reset').tap();

  await expect
    .poll(() => getPartRoomPoint(page, 'Bracket L'))
    .toEqual(restPoint);
});

test('a drag on an unselected part slides the model along the desk', async ({
  startApp,
}) => {
  const {page} = await startWithPlacedModel(startApp);
  const before = await getModelRoomBounds(page);
  const {x, y} = await getPartScreenPoint(page, 'Bracket L');

  await dragFinger(page, {x, y}, {x: x + 140, y: y + 40});

  await expect
    .poll(async () => (await getModelRoomBounds(page)).center[0])
    .toBeGreaterThan(before.center[0] + 0.05);
  expect((await getModelRoomBounds(page)).min[1]).toBeCloseTo(before.min[1], 6);
});

test('a pinch does not scale a model that is locked at 1:1', async ({
  startApp,
}) => {
  const {page} = await startWithPlacedModel(startApp);

  await pinchFingers(page, getFingerPoints(280), getFingerPoints(90));

  expect(await getLengthMeters(page)).toBeCloseTo(0.26, 4);
});

test('a pinch scales an unlocked model', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);
  await openPanel(page, 'Scale');
  await getButton(page, 'Unlock scale').tap();
  await getButton(page, 'Lock scale').waitFor();

  await pinchFingers(page, getFingerPoints(280), getFingerPoints(90));

  await expect.poll(() => getLengthMeters(page)).toBeLessThan(0.18);
});

test('a clockwise twist turns the model clockwise where it stands', async ({
  startApp,
}) => {
  const {page} = await startWithPlacedModel(startApp);
  const before = await getModelRoomBounds(page);

  await pinchFingers(page, getFingerPoints(200), getFingerPoints(200, 70));

  const after = await getModelRoomBounds(page);
  const rotationSine = new Vector3(...before.axes[0]).cross(
    new Vector3(...after.axes[0]),
  ).y;
  expect(rotationSine).toBeLessThan(-0.5);
  expect(after.center).toEqual(matchNumbers(before.center));
});

test('a held part follows the camera', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);

  const [x, y, z] = await carryBracket(page);

  expect([x, y]).toEqual(matchNumbers([1, 1.5]));
  expect(z).toBeGreaterThan(2.5);
  expect(z).toBeLessThan(2.9);
});

test('Put back restores a held part exactly', async ({startApp}) => {
  const {page} = await startWithPlacedModel(startApp);
  const restPoint = await getPartRoomPoint(page, 'Bracket L');
  expect(await carryBracket(page)).not.toEqual(restPoint);

  await getButton(page, 'Put back').tap();

  await expect
    .poll(() => getPartRoomPoint(page, 'Bracket L'))
    .toEqual(restPoint);
});
