import {Vector3} from 'three';

import {FLOOR, WALL} from '../scene/__fixtures__/testScene';
import {createTestGestures} from './__fixtures__/testGestures';

/** Starts a drag of a model whose back is `gapMeters` from WALL, which is at z = -2. */
async function startDrag(gapMeters, wall = WALL) {
  const z = -2 + gapMeters + 0.05;
  const gestures = await createTestGestures({
    layout: {offset: {x: 0, y: 0, z}},
  });
  const {controller, drawUntilIdle, moveCamera, scene} = gestures;
  scene.setPlanes([FLOOR, wall]);
  moveCamera([0, 1.5, -0.8], [0, 0, z]);
  drawUntilIdle();
  const getPoint = (deltaX, deltaZ) =>
    scene.projectPoint(new Vector3(deltaX, 0.3, z + deltaZ));
  controller.beginDrag(getPoint(0, 0), getPoint(0, 0));

  /** Returns the minimum corner of the model's world bounds. */
  function dragBy(deltaX, deltaZ) {
    controller.updateDrag(getPoint(deltaX, deltaZ));
    drawUntilIdle();
    return gestures.getWorldBounds().min;
  }
  return {...gestures, dragBy};
}

test.each([
  ['stops at the wall', 0.2, -0.3, -2],
  ['passes through after 0.4 m more', 0.2, -0.6, -2.4],
  ['is free if it starts inside the wall', -0.05, -0.1, -2.15],
])('a drag %s', async (_title, gapMeters, deltaZ, expectedZ) => {
  const {dragBy} = await startDrag(gapMeters);
  expect(dragBy(0, deltaZ).z).toBeCloseTo(expectedZ, 4);
});

test('a stopped model slides along the wall', async () => {
  const {dragBy} = await startDrag(0.2);
  expect(dragBy(0.15, -0.3).x).toBeCloseTo(0.1, 4);
});

test('each contact is reported once', async () => {
  const {delegate, dragBy} = await startDrag(0.2);
  [-0.1, -0.25, -0.3, -0.1, -0.25].forEach(deltaZ => dragBy(0, deltaZ));
  expect(delegate.onDetent).toHaveBeenCalledTimes(2);
});

test('a wall that ends 3 m to the side is ignored', async () => {
  const outline = WALL.outline.map(([x, y, z]) => [x + 8, y, z]);
  const {dragBy} = await startDrag(0.2, {...WALL, outline});
  expect(dragBy(0, -0.3).z).toBeCloseTo(-2.1, 4);
});
