import {Vector3} from 'three';

import {
  createTestScene,
  DESK,
  expectVectorCloseTo,
  FLOOR,
  WALL,
} from './__fixtures__/testScene';

describe('the placement preview', () => {
  async function createPreview(request, layout) {
    const testScene = await createTestScene({origin: null, layout});
    testScene.scene.setPlacementRequest(request);
    return testScene;
  }

  const createModelPreview = () =>
    createPreview(
      {kind: 'model', modelId: 'model'},
      {offset: null, pivotPoint: null},
    );

  test('is centred on the hit of the camera axis', async () => {
    const {moveCamera, drawUntilIdle, getWorldBounds} =
      await createModelPreview();
    moveCamera([2, 1, 3], [2, 0, 1]);
    drawUntilIdle();
    expectVectorCloseTo(
      getWorldBounds().getCenter(new Vector3()),
      [2, 0.15, 1],
    );
  });

  test('is accepted by a tap on it, although a wall is behind it', async () => {
    const {scene, moveCamera, drawUntilIdle} = await createModelPreview();
    moveCamera([0, 0.5, 0], [0, 0, -1.7]);
    drawUntilIdle();
    const {x, y} = scene.projectPoint(new Vector3(0, 0.25, -1.7));
    const {origin} = scene.placementPreview.planTap(x, y);
    expectVectorCloseTo(new Vector3(...origin.position), [0, 0, -1.7]);
  });

  test.each([
    ['a floor', [FLOOR], [1.4], [0, 0, 0], 1],
    ['a floor after crouching', [FLOOR], [1.4, 0.6], [0, 0, 0], 1],
    ['a wall', [FLOOR, WALL], [1.4], [0, 1.2, -2], 1],
    ['a desk above a floor', [FLOOR, DESK], [1.8], [0, 0.74, 0], 0.25],
    ['a desk that is the only plane', [DESK], [1.4], [0, 0.74, 0], 0.25],
  ])(
    'scales a new model for %s',
    async (_surface, planes, cameraHeights, target, expectedScale) => {
      const {scene, moveCamera, drawUntilIdle, getWorldBounds} =
        await createPreview(
          {kind: 'model', modelId: 'model', surfaceScaledModelId: 'model'},
          {scale: 0.25, offset: null, pivotPoint: null},
        );
      scene.setPlanes(planes);
      for (const heightMeters of cameraHeights) {
        moveCamera([0, heightMeters, 1], target);
        drawUntilIdle();
      }
      const {x: widthMeters} = getWorldBounds().getSize(new Vector3());
      expect(widthMeters).toBeCloseTo(0.1 * expectedScale, 4);
    },
  );

  test('cannot be picked', async () => {
    const {scene, drawUntilIdle} = await createModelPreview();
    drawUntilIdle();
    expect(scene.pickPart(200, 380)).toBeNull();
  });

  test('moves the origin, not the offsets, of a saved layout', async () => {
    const {scene, drawUntilIdle} = await createPreview(
      {kind: 'origin'},
      {offset: {x: 0.4, y: 0, z: 0}},
    );
    drawUntilIdle();
    const {origin, changes} = scene.placementPreview.planTap(200, 400);
    expect(changes).toBeNull();
    expectVectorCloseTo(new Vector3(...origin.position), [-0.4, 0, 0]);
  });

  test('returns no plan on a wall for a floor layout', async () => {
    const {scene, moveCamera, drawUntilIdle} = await createPreview({
      kind: 'origin',
    });
    moveCamera([0, 1, 0], [0, 1, -2]);
    drawUntilIdle();
    expect(scene.placementPreview.planTap(200, 400)).toBeNull();
  });
});
