import {act, screen} from '@testing-library/react-native';
import {Vector3} from 'three';
import {AppError} from '../../../../errors';
import {removeModel, selectSelection} from '../../../models';
import {changePlacement} from '../../../space/layoutThunks';
import {selectComparison} from '../../inspectionSlice';
import {
  BLOCK,
  createCad,
  createVersion,
  getButton,
  openTool,
  pressButton,
  TWO_VERSIONS,
} from '../../__fixtures__/testInspection';

beforeEach(() => jest.useFakeTimers());

test('offers to add a version when there is only one', async () => {
  const {onAddVersion} = await openTool('Compare');

  pressButton('Add a version');

  expect(onAddVersion).toHaveBeenCalled();
});

test('frames a removed part in the older version', async () => {
  const {store, getModels} = await openTool('Compare', {
    models: TWO_VERSIONS,
  });

  pressButton('Removed: Pin');

  expect(selectSelection(store.getState())).toMatchObject({
    modelId: getModels()[1].id,
    partId: 'Pin',
    isFramed: true,
  });
});

test.each([
  [['V9', 'V10'], 'From V9 to V10'],
  [['V10', 'V9'], 'From V10 to V9'],
])('orders versions made as %j by date', async (versionNames, expectedText) => {
  await openTool('Compare', {
    models: TWO_VERSIONS,
    services: {cad: createCad(versionNames)},
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('takes a workspace as newer than a version', async () => {
  await openTool('Compare', {models: [TWO_VERSIONS[1], {parts: [BLOCK]}]});

  expect(screen.getByText('From V9 to Latest')).toBeOnTheScreen();
});

test('compares versions whose dates cannot be fetched', async () => {
  const callOperation = () =>
    Promise.reject(new AppError('cad/unavailable', 'HTTP 503'));

  await openTool('Compare', {
    models: TWO_VERSIONS,
    services: {cad: {callOperation}},
  });

  expect(screen.getByText('1 part changed')).toBeOnTheScreen();
});

test('swaps old and new', async () => {
  const {settleScene} = await openTool('Compare', {models: TWO_VERSIONS});

  pressButton('Swap old and new');
  await settleScene();

  expect(getButton('Added: Pin')).toBeOnTheScreen();
});

async function listDrawnOffsets({scene, settleScene}) {
  await settleScene();
  return scene
    .getModelIds()
    .map(
      modelId =>
        scene.getBatchedModel(modelId).getWorldPosition(new Vector3()).x,
    );
}

test('moves overlaid versions together', async () => {
  const inspection = await openTool('Compare', {models: TWO_VERSIONS});
  const {store, getModels} = inspection;
  pressButton('Overlay');

  act(() =>
    store.dispatch(
      changePlacement(getModels()[1].id, {offset: {x: 3, y: 0, z: 0}}),
    ),
  );

  expect(await listDrawnOffsets(inspection)).toEqual([
    expect.closeTo(3),
    expect.closeTo(3),
  ]);
});

test('cuts overlaid versions with one section', async () => {
  const {scene, settleScene} = await openTool('Compare', {
    models: TWO_VERSIONS,
  });
  pressButton('Overlay');
  pressButton('Section');

  pressButton('Section on X');
  await settleScene();

  const [first, second] = scene
    .getModelIds()
    .map(id => scene.getBatchedModel(id).sectionPlane);
  expect(Math.abs(first.normal.x)).toBe(1);
  expect(second).toEqual(first);
});

test('writes no overlay to the layout', async () => {
  const {store} = await openTool('Compare', {models: TWO_VERSIONS});
  const {layouts} = store.getState();

  pressButton('Overlay');

  expect(store.getState().layouts).toBe(layouts);
});

test('hides the unchanged parts of the overlaid older version', async () => {
  const {scene, getModels} = await openTool('Compare', {models: TWO_VERSIONS});

  pressButton('Overlay');

  const olderModel = scene.getBatchedModel(getModels()[1].id);
  expect([0, 1].map(index => olderModel.isPartHidden(index))).toEqual([
    true,
    false,
  ]);
});

test('separates overlaid versions when it is turned off', async () => {
  const inspection = await openTool('Compare', {models: TWO_VERSIONS});
  const offsets = await listDrawnOffsets(inspection);
  pressButton('Overlay');

  pressButton('Compare off');

  expect(await listDrawnOffsets(inspection)).toEqual(offsets);
});

test('puts versions side by side that coincide in the layout', async () => {
  const {getModels} = await openTool('Compare', {
    models: [TWO_VERSIONS[0], createVersion('V9', [BLOCK], 0)],
  });

  pressButton('Side by side');

  expect(getModels()[1].placement.offset.x).toBeGreaterThan(0.04);
});

test('turns off while the overlaid older version has no geometry', async () => {
  const {store, modelRegistry, getModels} = await openTool('Compare', {
    models: TWO_VERSIONS,
  });
  pressButton('Overlay');
  act(() => modelRegistry.setAssets(getModels()[1].id, null));

  pressButton('Compare off');

  expect(selectComparison(store.getState())).toBeNull();
});

test('ends when one of the versions is removed', async () => {
  const {store, modelId} = await openTool('Compare', {models: TWO_VERSIONS});

  act(() => store.dispatch(removeModel(modelId)));

  expect(selectComparison(store.getState())).toBeNull();
});
