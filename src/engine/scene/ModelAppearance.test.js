import {createTestScene} from './__fixtures__/testScene';

async function createEffectScene(layout) {
  const {scene, getLayout} = await createTestScene({layout});
  const batchedModel = scene.getBatchedModel('model');
  const partTree = scene.getPartTree('model');
  const setModel = fields =>
    scene.setModels([{layout: getLayout(), batchedModel, partTree, ...fields}]);
  return {scene, batchedModel, setModel};
}

test('a later tint overrides an earlier one', async () => {
  const {batchedModel, setModel} = await createEffectScene();
  const setPartTints = jest.spyOn(batchedModel, 'setPartTints');
  setModel({
    effects: [
      {tints: [{color: '#111111', partIndices: null}]},
      {tints: [{color: '#ff0000', partIndices: [1]}]},
    ],
  });
  expect([...setPartTints.mock.lastCall.at(-1).values()]).toEqual([
    '#111111',
    '#ff0000',
    '#111111',
  ]);
});

test('removing an effect preserves the view state', async () => {
  const {batchedModel, setModel} = await createEffectScene({
    hiddenPartIds: ['part0'],
    isXray: true,
  });
  setModel({effects: [{isolatedPartIndices: [2], isXray: true}]});
  setModel({effects: []});
  expect([0, 1, 2].filter(index => batchedModel.isPartHidden(index))).toEqual([
    0,
  ]);
  expect(batchedModel.isXray).toBe(true);
});

test('decals are set once', async () => {
  const {batchedModel, setModel} = await createEffectScene();
  const setDecals = jest.spyOn(batchedModel, 'setDecals').mockReturnValue();
  const decals = [{geometryIndex: 0}];
  setModel({decals});
  setModel({decals});
  expect(setDecals.mock.calls).toEqual([[decals]]);
});

test('an unchanged appearance requests no frame', async () => {
  const {scene, setModel} = await createEffectScene();
  setModel({effects: []});
  expect(scene.isFrameRequested).toBe(false);
});
