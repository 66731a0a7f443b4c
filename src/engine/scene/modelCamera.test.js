import {Vector3} from 'three';

import {
  createTest3dView,
  createTestScene,
  enter3dView,
  expectVectorCloseTo,
} from './__fixtures__/testScene';

const OTHER_PLACEMENT = {
  layout: {rotationY: 70, upAxis: '+x', scale: 0.1},
  origin: {position: [1, 0, 2], headingDegrees: 40},
};

function listScreenCoordinates({getPartScreenPoint}) {
  return ['part0', 'part2'].map(getPartScreenPoint).flatMap(({x, y}) => [x, y]);
}

function showCamera(view, camera) {
  view.scene.showModelCamera(camera);
  view.drawUntilIdle();
}

test.each([
  [
    'a zoomed and panned orbit',
    ({cameraRig: {orbit}}) => {
      orbit.rotateView(1.1, -0.7);
      orbit.setManualFocus(new Vector3(0.02, 0.2, 0), 0.5);
    },
  ],
  [
    'a rotated top view',
    ({cameraRig: {orbit}}) => {
      orbit.rotateView(0.9, Math.PI);
      orbit.setManualFocus(new Vector3(0, 0.1, 0), 0.8);
    },
  ],
  ['a fitted standard view', scene => scene.showStandardView('left')],
])(
  '%s gives the same picture at another placement',
  async (_name, navigate) => {
    const source = await createTest3dView();
    navigate(source.scene);
    source.scene.requestFrame();
    source.drawUntilIdle();
    const target = await createTest3dView(OTHER_PLACEMENT);

    showCamera(target, source.scene.getModelCamera('model'));

    expect(listScreenCoordinates(target)).toEqual(
      listScreenCoordinates(source).map(value => expect.closeTo(value, 1)),
    );
  },
);

test('a camera from the room opens the 3D view at the same eye point', async () => {
  const view = await createTestScene();
  view.moveCamera([0.7, 0.5, -0.4], [0, 0.15, 0]);
  view.drawUntilIdle();
  showCamera(view, view.scene.getModelCamera('model'));

  enter3dView(view);

  expectVectorCloseTo(view.scene.getCamera().position, [0.7, 0.5, -0.4]);
});

test('a room camera that faces away from the model has no focus', async () => {
  const {scene, moveCamera, drawUntilIdle} = await createTestScene();
  moveCamera([0, 0.6, 1], [0, 0.6, 5]);
  drawUntilIdle();

  expect(scene.getModelCamera('model').focus).toBeNull();
});

test('the camera of an absent model leaves the orbit unchanged', async () => {
  const view = await createTest3dView();
  const expected = listScreenCoordinates(view);

  showCamera(view, {
    modelId: 'absent',
    quaternion: [0, 0, 0, 1],
    upVector: [0, 0, 1],
    focus: null,
  });

  expect(listScreenCoordinates(view)).toEqual(expected);
});
