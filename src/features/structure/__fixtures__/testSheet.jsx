import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {
  createModelRegistry,
  modelReducers,
  openElement,
  selectActiveModel,
} from '../../models';
import {createElementRef} from '../../models/__fixtures__/testStore';
import {StructureSheet} from '../components/StructureSheet';
import {createTestPartTree} from './testPartTree';

/** Renders Structure for a model of `children`. It needs fake timers. */
export async function renderSheet({
  children,
  cad,
  isLoaded = true,
  ...assets
} = {}) {
  const modelRegistry = createModelRegistry();
  const {store} = renderWithProviders(<StructureSheet onClose={jest.fn()} />, {
    reducers: modelReducers,
    services: {modelRegistry, cad},
  });
  act(() => store.dispatch(openElement(createElementRef('Gear drive'))));
  const modelId = selectActiveModel(store.getState()).id;
  const loadTree = treeChildren =>
    act(async () => {
      modelRegistry.setAssets(modelId, {
        partTree: createTestPartTree(treeChildren),
        notes: [],
        missingPartIndices: [],
        failedPartIndices: [],
        uncheckedStudioIndices: [],
        ...assets,
      });
      await jest.advanceTimersByTimeAsync(0);
    });
  if (isLoaded) {
    await loadTree(children);
  }
  return {store, modelId, loadTree};
}

export const queryButton = name => screen.queryByRole('button', {name});

export const pressButtons = (...names) =>
  names.forEach(name => fireEvent.press(screen.getByRole('button', {name})));

export const enterSearchText = text =>
  fireEvent.changeText(screen.getByLabelText('Search parts'), text);
