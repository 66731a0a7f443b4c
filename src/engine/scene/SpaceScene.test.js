import * as fc from 'fast-check';
import {Vector3} from 'three';

import {getEdgeArrow} from './projection';
import {
  createTestScene,
  expectVectorCloseTo,
  FRAME_DURATION_MS,
  STACKED_CUBES,
} from './testScene';

fc.configureGlobal({seed: 20270109});

const createNumbers = (min, max) => fc.double({min, max, noNaN: true});

describe('frames', () => {
  test('a layout that did not change requests none', async () => {
    const {scene, changeLayout} = await createTestScene();
    changeLayout({progress: 1});
    expect(scene.isFrameRequested).toBe(false);
  });

  test('a scale change eases over 200 to 300 ms', async () => {
    const {changeLayout, drawUntilIdle} = await createTestScene();
    changeLayout({scale: 0.1});
    expect(drawUntilIdle() * FRAME_DURATION_MS).toBeCloseTo(250, -2);
  });

  test('reduced motion shows a change in one frame', async () => {
    const {scene, changeLayout, drawUntilIdle} = await createTestScene();
    scene.setReducedMotion(true);
    changeLayout({scale: 0.1});
    expect(drawUntilIdle()).toBe(1);
  });
});

describe('explode', () => {
  test('never sinks a part into the surface', async () => {
    const {changeLayout, drawFrame, getWorldBounds} = await createTestScene();
    fc.assert(
      fc.property(createNumbers(0, 1), explode => {
        changeLayout({explode});
        drawFrame();
        expect(getWorldBounds().min.y).toBeCloseTo(0, 5);
      }),
    );
  });

  test('0 restores positions exactly', async () => {
    const {changeLayout, drawUntilIdle, getPartWorldPoint} =
      await createTestScene();
    const restPoint = getPartWorldPoint('part2');
    for (const explode of [0.7, 0]) {
      changeLayout({explode});
      drawUntilIdle();
    }
    expect(getPartWorldPoint('part2')).toEqual(restPoint);
  });
});

describe('a geometry swap', () => {
  const WIDER_PARTS = [
    ...STACKED_CUBES,
    {size: [1, 1, 1], position: [2, 0, 0]},
  ];

  test('moves no unchanged part when the bounding box grows', async () => {
    const {swapParts, drawUntilIdle, getPartWorldPoint} =
      await createTestScene();
    await swapParts(WIDER_PARTS);
    drawUntilIdle();
    expectVectorCloseTo(getPartWorldPoint('part2'), [0, 0.25, 0]);
  });

  test('keeps a moved part where it was', async () => {
    const transform = {translation: [0.3, 0, 0], rotation: [0, 0, 0, 1]};
    const {swapParts, getPartWorldPoint} = await createTestScene({
      layout: {partTransforms: {part2: transform}},
    });
    await swapParts(WIDER_PARTS);
    expectVectorCloseTo(getPartWorldPoint('part2'), [0.3, 0.25, 0]);
  });

  test('keeps a hidden part hidden', async () => {
    const {scene, swapParts} = await createTestScene({
      layout: {hiddenPartIds: ['part1']},
    });
    await swapParts(WIDER_PARTS);
    expect(scene.getBatchedModel('model').isPartHidden(1)).toBe(true);
  });
});

describe('the camera', () => {
  test('projects the ray through a point back onto that point', async () => {
    const {scene} = await createTestScene();
    fc.assert(
      fc.property(createNumbers(1, 399), createNumbers(1, 799), (x, y) => {
        expect(
          scene.projectPoint(scene.getRay(x, y).at(2, new Vector3())),
        ).toEqual({
          x: expect.closeTo(x, 6),
          y: expect.closeTo(y, 6),
          isVisible: true,
        });
      }),
    );
  });

  test('fits near and far closely around the model at any distance', async () => {
    const {scene, moveCamera, drawFrame} = await createTestScene();
    fc.assert(
      fc.property(createNumbers(0.5, 50), distance => {
        moveCamera([0, 0.15, distance], [0, 0.15, 0]);
        drawFrame();
        const {near, far} = scene.camera;
        expect(near).toBeLessThan(distance - 0.05);
        expect(far).toBeGreaterThan(distance + 0.05);
        expect(far / near).toBeLessThan(2);
      }),
    );
  });
});

describe('the 3D view', () => {
  test('shows the whole model at any scale and explode value', async () => {
    const {scene, changeLayout, drawUntilIdle, getWorldBounds} =
      await createTestScene();
    scene.setViewMode('3d');
    fc.assert(
      fc.property(
        createNumbers(0.01, 1),
        createNumbers(0, 1),
        (scale, explode) => {
          changeLayout({scale, explode});
          drawUntilIdle();
          const {min, max} = getWorldBounds();
          expect(
            [min, max].map(corner => scene.projectPoint(corner).isVisible),
          ).toEqual([true, true]);
        },
      ),
    );
  });

  test('centres a framed part', async () => {
    const {scene, drawUntilIdle, getPartWorldPoint} = await createTestScene();
    scene.setViewMode('3d');
    scene.setSelection({modelId: 'model', partId: 'part2', isFramed: true});
    drawUntilIdle();
    expect(scene.projectPoint(getPartWorldPoint('part2'))).toMatchObject({
      x: expect.closeTo(200),
      y: expect.closeTo(400),
    });
  });

  test('reads a followed viewpoint in the space frame', async () => {
    const {scene, drawUntilIdle} = await createTestScene({
      origin: {position: [1, 0, 0], headingDegrees: 90},
    });
    scene.setViewMode('3d');
    scene.setViewpoint({position: [0, 1, 2], quaternion: [0, 0, 0, 1]});
    drawUntilIdle();
    expectVectorCloseTo(scene.camera.position, [3, 1, 0]);
  });
});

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

describe('getEdgeArrow', () => {
  const AREA = {left: 0, top: 0, right: 400, bottom: 800};

  test('is null for a point on screen', () => {
    expect(getEdgeArrow({x: 390, y: 10, isVisible: true}, AREA)).toBeNull();
  });

  test('points right at a point behind the right shoulder', async () => {
    const {scene, moveCamera, drawFrame} = await createTestScene();
    moveCamera([0, 1, 0], [0, 1, -1]);
    drawFrame();
    expect(
      getEdgeArrow(scene.projectPoint(new Vector3(1, 1, 3)), AREA),
    ).toEqual({
      x: expect.closeTo(400),
      y: expect.closeTo(400),
      angleRadians: expect.closeTo(0),
    });
  });
});
