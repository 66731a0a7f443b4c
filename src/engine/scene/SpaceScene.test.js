import * as fc from 'fast-check';
import {Vector3} from 'three';

import {getEdgeArrow} from './projection';
import {
  createTestScene,
  expectVectorCloseTo,
  FRAME_DURATION_MS,
  STACKED_CUBES,
} from './__fixtures__/testScene';

fc.configureGlobal({seed: 20270109});

const createNumbers = (min, max) => fc.double({min, max, noNaN: true});

describe('frames', () => {
  test('an unchanged layout requests no frame', async () => {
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
  test('keeps the lowest part on the surface', async () => {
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

  test('preserves the transform of a moved part', async () => {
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

  test('draws no model in AR while tracking has no projection', async () => {
    const {scene, drawFrame} = await createTestScene();
    scene.setTracking({trackedCamera: null, isTrackingLost: false});
    drawFrame();
    expect(scene.spaceRoot.visible).toBe(false);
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

  test('does not clip a framed 3 mm part of a 6 m model', async () => {
    const {scene, drawUntilIdle, getPartWorldPoint} = await createTestScene({
      parts: [
        {size: [6, 1, 1]},
        {size: [0.003, 0.003, 0.003], position: [3, -0.5, 0.5]},
      ],
    });
    scene.setViewMode('3d');
    scene.setSelection({modelId: 'model', partId: 'part1', isFramed: true});
    drawUntilIdle();
    const {near, position} = scene.camera;
    expect(near).toBeLessThan(
      position.distanceTo(getPartWorldPoint('part1')) - 0.003,
    );
  });

  test('stays on the model when the framed part failed to load', async () => {
    const {scene, drawUntilIdle} = await createTestScene({
      parts: [...STACKED_CUBES, {geometry: null}],
    });
    scene.setViewMode('3d');
    drawUntilIdle();
    const cameraPosition = scene.camera.position.toArray();
    scene.setSelection({modelId: 'model', partId: 'part3', isFramed: true});
    drawUntilIdle();
    expectVectorCloseTo(scene.camera.position, cameraPosition);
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

describe('getEdgeArrow', () => {
  const AREA = {left: 0, top: 0, right: 400, bottom: 800};

  test('is null for a point on screen', () => {
    expect(getEdgeArrow({x: 390, y: 10, isVisible: true}, AREA)).toBeNull();
  });

  test('points right at a point behind and to the right of the camera', async () => {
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
