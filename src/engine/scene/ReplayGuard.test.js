import {createTestModel} from '../model/__fixtures__/testModels';
import {createTestScene, STACKED_CUBES} from './__fixtures__/testScene';

test.each([
  ['keeps the depth order of two models', [0.2, 0.6, 1], true],
  ['reverses the depth order of two models', [0, 0.6, -1.5], false],
])(
  'a camera move that %s, to %j, is replayed: %s',
  async (_title, position, expected) => {
    const {scene, drawUntilIdle, getModel, moveCamera} =
      await createTestScene();
    const model = getModel();
    const farModel = {
      ...model,
      layout: {...model.layout, id: 'far', offset: {x: 0, y: 0, z: -0.5}},
      batchedModel: await createTestModel(STACKED_CUBES),
    };
    scene.setModels([model, farModel]);
    drawUntilIdle();
    scene.prepareDraw(scene.getCamera());
    const {contentVersion} = scene;

    moveCamera(position, [0, 0, 0]);
    drawUntilIdle();
    scene.prepareDraw(scene.getCamera());

    expect(scene.contentVersion === contentVersion).toBe(expected);
  },
);
