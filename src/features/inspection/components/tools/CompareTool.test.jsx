import {act, screen} from '@testing-library/react-native';
import {AppError} from '../../../../errors';
import {removeModel, selectSelection} from '../../../models';
import {changeActiveModel} from '../../../models/__fixtures__/testStore';
import {selectComparison} from '../../inspectionSlice';
import {
  BLOCK,
  createCad,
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

test('moves overlaid versions together', async () => {
  const {store, getModels} = await openTool('Compare', {
    models: TWO_VERSIONS,
  });
  pressButton('Overlay');

  act(() => changeActiveModel(store, {offset: {x: 3, y: 0, z: 0}}));

  expect(getModels().map(model => model.offset.x)).toEqual([3, 3]);
});

test('separates overlaid versions when it is turned off', async () => {
  const {getModels} = await openTool('Compare', {models: TWO_VERSIONS});
  pressButton('Overlay');

  pressButton('Compare off');

  expect(getModels()[1].offset.x).toBeGreaterThan(0.05);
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

test('warns that reduced detail can hide a change', async () => {
  const {store} = await openTool('Compare', {models: TWO_VERSIONS});

  act(() => changeActiveModel(store, {isDetailReduced: true}));

  expect(
    screen.getByText(/reduced detail can hide small changes/),
  ).toBeOnTheScreen();
});

test('ends when one of the versions is removed', async () => {
  const {store, modelId} = await openTool('Compare', {models: TWO_VERSIONS});

  act(() => store.dispatch(removeModel(modelId)));

  expect(selectComparison(store.getState())).toBeNull();
});
