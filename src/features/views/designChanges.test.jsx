import {act} from '@testing-library/react-native';

import {
  createCabinet,
  createHinge,
  PARTS,
} from '../inspection/__fixtures__/testMotion';
import {changeActiveModel} from '../models/__fixtures__/testStore';
import {renderViews} from './__fixtures__/testViews';
import {listDesignChanges} from './designChanges';

beforeEach(() => jest.useFakeTimers());

test('reports a removed mate that had moved', async () => {
  const {loadParts, modelId, store, takeSnapshot} = await renderViews({
    models: [{parts: PARTS, definition: createCabinet()}],
  });
  act(() => changeActiveModel(store, {mateValues: {'Slide:SLIDER': [0.05]}}));
  const view = await takeSnapshot();

  await loadParts(modelId, PARTS, null, createCabinet([createHinge()]));

  expect(store.dispatch(listDesignChanges(view))).toEqual([
    'The pose differs, because 1 mate was removed or changed in Onshape.',
  ]);
});
