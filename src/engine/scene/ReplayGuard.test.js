import {createTestModel} from '../model/__fixtures__/testModels';
import {createTestScene, STACKED_CUBES} from './__fixtures__/testScene';

/** Adds a second model at `offset`, then moves the camera to `position`. */
async function isMoveReplayed(offset, position) {
  const {scene, drawUntilIdle, getModel, moveCamera} = await createTestScene();
  const model = getModel();
  const secondModel = {
    ...model,
    layout: {...model.layout, id: 'second', offset},
    batchedModel: await createTestModel(STACKED_CUBES),
  };
  scene.setModels([model, secondModel]);
  drawUntilIdle();
  scene.prepareDraw(scene.getCamera());
  const {contentVersion} = scene;

  moveCamera(position, [0, 0, 0]);
  drawUntilIdle();
  scene.prepareDraw(scene.getCamera());
  return scene.contentVersion === contentVersion;
}

test.each([
  ['keeps the depth order of two models', [0.2, 0.6, 1], true],
  ['reverses the depth order of two models', [0, 0.6, -1.5], false],
])(
  'a camera move that %s, to %j, is replayed: %s',
  async (_title, position, expected) => {
    expect(await isMoveReplayed({x: 0, y: 0, z: -0.5}, position)).toBe(
      expected,
    );
  },
);

test.each([-0.2, 0.2])(
  'a camera move to x = %d, which ends a tie in depth, is not replayed',
  async x => {
    expect(await isMoveReplayed({x: 0.5, y: 0, z: 0}, [x, 0.6, 1])).toBe(false);
  },
);
