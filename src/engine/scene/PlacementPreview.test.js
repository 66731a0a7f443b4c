import {Vector3} from 'three';

import {createTestScene, expectVectorCloseTo} from './__fixtures__/testScene';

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

  test('stands where the camera aims', async () => {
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

  test('offers no wall to a layout that stands on a floor', async () => {
    const {scene, moveCamera, drawUntilIdle} = await createPreview({
      kind: 'origin',
    });
    moveCamera([0, 1, 0], [0, 1, -2]);
    drawUntilIdle();
    expect(scene.placementPreview.planTap(200, 400)).toBeNull();
  });
});
