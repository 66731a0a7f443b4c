import {chunk, range} from 'es-toolkit';

import {createTestGestures} from '../gestures/__fixtures__/testGestures';
import {createMarkedBox} from '../room';
import {
  CEILING,
  createTestScene,
  DESK,
  enter3dView,
  FLOOR,
  WALL,
} from './__fixtures__/testScene';

jest.useFakeTimers();

function movePlane(plane, offset) {
  const movePoint = point => point.map((value, axis) => value + offset[axis]);
  return {
    ...plane,
    center: movePoint(plane.center),
    outline: plane.outline.map(movePoint),
  };
}

/** Whether the shader's uniform has a solid that contains the world point. */
function isInsideSolid({scene}, [x, y, z]) {
  scene.prepareDraw(scene.getCamera());
  const {roomSolids} = scene.getBatchedModel('model').materials.uniforms;
  return chunk(chunk([...roomSolids.value], 4), 12).some(planes =>
    planes.every(([a, b, c, d]) => a * x + b * y + c * z + d < 0),
  );
}

/** The model is 0.1 m wide and deep and 0.3 m high, and stands at the origin. */
async function createRoom(planes, boxes = []) {
  const testScene = await createTestScene();
  testScene.scene.setPlanes(planes);
  testScene.scene.setRoomMarks({walls: [], boxes});
  return testScene;
}

test.each([
  ['in a tabletop', [0, 0.72, 0], true],
  ['5 mm into a tabletop', [0, 0.735, 0], false],
  ['under a table', [0, 0.6, 0], false],
  ['beside a tabletop', [1.01, 0.72, 0], false],
  ['under the floor', [0, -0.02, 0], false],
  ['5 cm into a wall', [0, 1, -2.05], true],
  ['2 cm into a wall', [0, 1, -2.02], false],
  ['in the ceiling', [0, CEILING.center[1] + 0.02, 0], true],
])('a point %s, at %j, is in a solid: %s', async (_name, point, expected) => {
  const testScene = await createRoom([FLOOR, DESK, WALL, CEILING]);

  expect(isInsideSolid(testScene, point)).toBe(expected);
});

test.each([
  ['in the other winding', [...DESK.outline].reverse()],
  ['with a repeated corner', [...DESK.outline, DESK.outline[0]]],
])('accepts an outline %s', async (_name, outline) => {
  const testScene = await createRoom([{...DESK, outline}]);

  expect(isInsideSolid(testScene, [-0.95, 0.72, -0.35])).toBe(true);
});

test.each([0, 1, 2])('skips an outline of %d corners', async cornerCount => {
  const outline = DESK.outline.slice(0, cornerCount);
  const testScene = await createRoom([{...DESK, outline}, WALL]);

  expect(isInsideSolid(testScene, [0, 0.72, 0])).toBe(false);
  expect(isInsideSolid(testScene, [0, 1, -2.05])).toBe(true);
});

test('keeps a round table within its outline, and covers 85% of its radius', async () => {
  const createCircle = radius =>
    range(32).map(index => {
      const angle = (index * Math.PI) / 16;
      return [radius * Math.cos(angle), 0.72, radius * Math.sin(angle)];
    });
  const outline = createCircle(1).map(([x, , z]) => [x, 0.74, z]);
  const testScene = await createRoom([{...DESK, outline}]);
  const countInside = radius =>
    createCircle(radius).filter(point => isInsideSolid(testScene, point))
      .length;

  expect([countInside(0.85), countInside(1)]).toEqual([32, 0]);
});

test('fills a rotated box from its base to its top', async () => {
  const box = createMarkedBox({
    points: [
      [1, 0, 0],
      [2, 0, 1],
      [1, 0, 2],
    ],
    heightMeters: 0.5,
  });
  const testScene = await createRoom([], [box]);

  expect(
    [
      [1, 0.01, 1],
      [1, 0.47, 1],
      [1, 0.51, 1],
      [0.2, 0.2, 0.2],
    ].map(point => isInsideSolid(testScene, point)),
  ).toEqual([true, true, false, false]);
});

test.each([
  ['passes through it', 2, true],
  ['is wholly behind it', 2.1, false],
])(
  'a wall is deep for a model that %s, %d m away: %s',
  async (_name, offsetZ, expected) => {
    const testScene = await createRoom([movePlane(WALL, [0, 0, offsetZ])]);

    expect(isInsideSolid(testScene, [0, 0.1, -0.3])).toBe(expected);
  },
);

test('deepens a wall once the model is moved into it', async () => {
  const testScene = await createRoom([WALL]);
  expect(isInsideSolid(testScene, [0, 0.1, -2.3])).toBe(false);

  testScene.changeLayout({offset: {x: 0, y: 0, z: -2}});
  testScene.drawUntilIdle();

  expect(isInsideSolid(testScene, [0, 0.1, -2.3])).toBe(true);
});

test.each([
  [0.04, false],
  [0.1, true],
])(
  'a table %d m above the base of the model contains it: %s',
  async (heightMeters, expected) => {
    const testScene = await createRoom([
      movePlane(DESK, [0, heightMeters - 0.74, 0]),
    ]);

    expect(isInsideSolid(testScene, [0, heightMeters - 0.02, 0])).toBe(
      expected,
    );
  },
);

test('keeps the nearest of 30 tables', async () => {
  const tables = range(30).map(index =>
    movePlane(DESK, [3 * (29 - index), 0, 0]),
  );

  expect(isInsideSolid(await createRoom(tables), [0, 0.72, 0])).toBe(true);
});

test('gives the solids to a rebuilt model', async () => {
  const testScene = await createRoom([DESK]);
  testScene.scene.prepareDraw(testScene.scene.getCamera());

  await testScene.swapParts([{}]);

  expect(isInsideSolid(testScene, [0, 0.72, 0])).toBe(true);
});

test('removes the solids in the 3D view', async () => {
  const testScene = await createRoom([DESK]);
  expect(isInsideSolid(testScene, [0, 0.72, 0])).toBe(true);

  enter3dView(testScene);

  expect(isInsideSolid(testScene, [0, 0.72, 0])).toBe(false);
});

test('computes no solids when only the camera moves', async () => {
  const {scene, moveCamera, drawFrame} = await createRoom([DESK]);
  scene.prepareDraw(scene.getCamera());
  const setRoomSolids = jest.spyOn(
    scene.getBatchedModel('model').materials,
    'setRoomSolids',
  );

  moveCamera([1, 1, 1], [0, 0, 0]);
  drawFrame();
  scene.prepareDraw(scene.getCamera());

  expect(setRoomSolids).not.toHaveBeenCalled();
});

test('has no solids while the model is attached to the camera', async () => {
  const gestures = await createTestGestures();
  const {controller, drawUntilIdle, getPartScreenPoint, scene} = gestures;
  scene.setPlanes([FLOOR, DESK]);

  controller.handleLongPress(getPartScreenPoint('part0'));
  drawUntilIdle();
  expect(isInsideSolid(gestures, [0, 0.72, 0])).toBe(false);

  controller.releaseAttachment();
  drawUntilIdle();
  expect(isInsideSolid(gestures, [0, 0.72, 0])).toBe(true);
});
