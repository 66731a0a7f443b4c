import {act, screen} from '@testing-library/react-native';
import {
  addElement,
  applySharedLayout,
  cadDataPurged,
  deleteSavedSpace,
  documentAccessLost,
  leaveSharedLayout,
  removeModel,
  selectCurrentSpaceId,
  selectSharedLayout,
} from '../../models';
import {
  createCadId,
  createElementRef,
  placeActiveModel,
} from '../../models/__fixtures__/testStore';
import {
  BLOCK,
  listLabelTexts,
  LONG_EDGE,
  openTool,
  pressButton,
  SHORT_EDGE,
  tapPartPoint,
} from '../__fixtures__/testInspection';
import {measurementSchema} from './measurementSchema';

const LID = {name: 'Lid', size: [0.03, 0.03, 0.02], position: [0.06, 0, 0]};

/** Measures a 40 mm edge of the block and a 30 mm edge of the lid. */
async function measureBothParts() {
  const inspection = await openTool('Measure', {
    models: [{parts: [BLOCK, LID]}],
  });
  tapPartPoint(inspection, LONG_EDGE);
  pressButton('New measurement');
  tapPartPoint(inspection, LONG_EDGE, 'Lid');
  const {store} = inspection;
  return {
    ...inspection,
    dispatchAction: action => act(() => void store.dispatch(action)),
    listStored: () => Object.values(store.getState().annotations.measurements),
  };
}

beforeEach(() => jest.useFakeTimers());

test('a record loses nothing through JSON and its schema', async () => {
  const [record] = (await measureBothParts()).listStored();
  const storedRecord = JSON.parse(JSON.stringify(record));

  expect(measurementSchema.parse(storedRecord)).toEqual(storedRecord);
});

test('an unbounded error stays unbounded through JSON', async () => {
  const [record] = (await measureBothParts()).listStored();
  const [feature] = record.features;
  const shape = {...feature.shape, sizeErrorMeters: Infinity};
  const text = JSON.stringify({...record, features: [{...feature, shape}]});

  const {features} = measurementSchema.parse(JSON.parse(text));

  expect(features[0].shape.sizeErrorMeters).toBe(Infinity);
});

test('a CAD edit removes only the measurement on the changed part', async () => {
  const {loadParts, modelId, listStored} = await measureBothParts();

  await loadParts(modelId, [{...LID, size: [0.035, 0.03, 0.02]}, BLOCK]);

  expect(listLabelTexts()).toEqual(['40.0 mm']);
  expect(listStored()).toHaveLength(1);
  expect(screen.getByText(/^1 measurement was removed/)).toBeOnTheScreen();
});

test('a measurement returns when its missing part arrives', async () => {
  const {loadParts, modelId} = await measureBothParts();
  await loadParts(modelId, [BLOCK, {...LID, geometry: null}]);
  expect(listLabelTexts()).toEqual(['40.0 mm']);

  await loadParts(modelId, [BLOCK, LID]);

  expect(listLabelTexts()).toEqual(['30.0 mm', '40.0 mm']);
});

test('measurements persist while another model is added and removed', async () => {
  const {dispatchAction, getModels} = await measureBothParts();

  dispatchAction(addElement(createElementRef('Vise')));
  expect(listLabelTexts()).toHaveLength(2);
  dispatchAction(removeModel(getModels()[1].id));

  expect(listLabelTexts()).toHaveLength(2);
});

test('deleting the space deletes measurements from before a model was added', async () => {
  const {dispatchAction, listStored, store} = await measureBothParts();
  dispatchAction(addElement(createElementRef('Vise')));
  act(() => placeActiveModel(store, 1));

  dispatchAction(deleteSavedSpace(selectCurrentSpaceId(store.getState())));

  expect(listStored()).toEqual([]);
});

test('deleting a space keeps the measurements of a model in another recent one', async () => {
  const {dispatchAction, getModels, listStored, store} =
    await measureBothParts();
  dispatchAction(addElement(createElementRef('Vise')));
  act(() => placeActiveModel(store, 1));
  const pairId = selectCurrentSpaceId(store.getState());
  dispatchAction(removeModel(getModels()[1].id));

  dispatchAction(deleteSavedSpace(pairId));

  expect(listStored()).toHaveLength(2);
});

test.each([
  ['loss of access', documentAccessLost(createCadId('Jig')), 0],
  ['loss of another document', documentAccessLost(createCadId('Vise')), 2],
  ['unlinking', cadDataPurged(), 0],
])('%s leaves the expected records', async (_name, action, expectedCount) => {
  const {dispatchAction, listStored} = await measureBothParts();

  dispatchAction(action);

  expect(listStored()).toHaveLength(expectedCount);
});

test('a guest neither sees nor changes their own saved measurements', async () => {
  const inspection = await measureBothParts();
  const {dispatchAction, listStored, store} = inspection;
  const ownMeasurements = listStored();
  dispatchAction(applySharedLayout(selectSharedLayout(store.getState())));

  tapPartPoint(inspection, SHORT_EDGE);
  await inspection.loadParts(inspection.modelId, [BLOCK]);

  expect(listLabelTexts()).toEqual(['30.0 mm']);
  expect(listStored()).toEqual(ownMeasurements);
});

test('a guest’s measurements end with the session', async () => {
  const inspection = await measureBothParts();
  const {dispatchAction, store} = inspection;
  dispatchAction(applySharedLayout(selectSharedLayout(store.getState())));
  tapPartPoint(inspection, SHORT_EDGE);

  dispatchAction(leaveSharedLayout());

  expect(listLabelTexts()).toEqual(['30.0 mm', '40.0 mm']);
});
