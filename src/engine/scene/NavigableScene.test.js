import {Vector3} from 'three';

import {
  createTest3dView,
  expectVectorCloseTo,
  FRAME_DURATION_MS,
} from './__fixtures__/testScene';

/** The CAD direction of a vector in the camera frame. */
function getCadDirection(scene, viewVector, modelId = 'model') {
  const {matrixWorld} = scene.getBatchedModel(modelId);
  return new Vector3(...viewVector)
    .transformDirection(scene.camera.matrixWorld)
    .transformDirection(matrixWorld.clone().invert());
}

describe.each([
  ['upright', {}],
  ['turned and on its side', {rotationY: 70, upAxis: '+x', scale: 0.1}],
  ['on a wall', {rotationY: 20, surfaceNormal: {x: 1, y: 0, z: 0}}],
])('a model that is %s', (_name, layout) => {
  test.each([
    ['front', [0, 1, 0], [1, 0, 0]],
    ['back', [0, -1, 0], [-1, 0, 0]],
    ['right', [-1, 0, 0], [0, 1, 0]],
    ['left', [1, 0, 0], [0, -1, 0]],
    ['top', [0, 0, -1], [1, 0, 0]],
    ['bottom', [0, 0, 1], [1, 0, 0]],
  ])(
    'has its %s view along CAD %j, with %j to the right',
    async (viewName, forward, right) => {
      const {scene, drawUntilIdle} = await createTest3dView({
        layout,
        origin: {position: [1, 0, 2], headingDegrees: 40},
      });
      scene.showStandardView(viewName);
      drawUntilIdle();
      expectVectorCloseTo(getCadDirection(scene, [0, 0, -1]), forward, 9);
      expectVectorCloseTo(getCadDirection(scene, [1, 0, 0]), right, 9);
    },
  );
});

test('the standard views are those of the active model', async () => {
  const {scene, drawUntilIdle, getModel} = await createTest3dView();
  const other = await createTest3dView({layout: {id: 'other', rotationY: 90}});
  scene.setModels([getModel(), other.getModel()]);
  scene.setActiveModelId('other');
  scene.showStandardView('front');
  drawUntilIdle();
  expectVectorCloseTo(getCadDirection(scene, [0, 0, -1], 'other'), [0, 1, 0]);
});

test('lookAlong turns to an oblique direction', async () => {
  const {scene, drawUntilIdle} = await createTest3dView();
  scene.lookAlong(new Vector3(3, -4, 0));
  drawUntilIdle();
  expectVectorCloseTo(
    scene.camera.getWorldDirection(new Vector3()),
    [0.6, -0.8, 0],
  );
});

test('the home view restores the first camera pose', async () => {
  const {scene, drawUntilIdle} = await createTest3dView({
    layout: {upAxis: '+x'},
  });
  const position = scene.camera.position.toArray();
  scene.showStandardView('top');
  drawUntilIdle();
  scene.showHomeView();
  drawUntilIdle();
  expectVectorCloseTo(scene.camera.position, position);
});

test('a turn eases over 200 to 300 ms', async () => {
  const {scene, drawUntilIdle} = await createTest3dView();
  scene.showStandardView('back');
  expect(drawUntilIdle() * FRAME_DURATION_MS).toBeCloseTo(250, -2);
});

test('a turn completes in one frame with reduced motion', async () => {
  const {scene, drawFrame} = await createTest3dView();
  scene.setReducedMotion(true);
  scene.showStandardView('back');
  drawFrame();
  expect(scene.isFrameRequested).toBe(false);
});
