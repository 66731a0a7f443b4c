import {getModelKey} from '../elementRefs';
import {
  changeActiveModel,
  createElementRef,
  createModelsStore,
  loadActiveModel,
  placeActiveModel,
} from '../__fixtures__/testStore';
import {
  documentAccessLost,
  placementChanged,
  viewStateApplied,
} from './layoutsSlice';
import {resetModel} from './partThunks';
import {
  selectActiveModel,
  selectModels,
  selectRecentSpaces,
  selectSavedSpaces,
} from './selectors';
import {addElement, openElement} from './spaceThunks';

const [GEAR, BENCH] = ['Gear', 'Bench'].map(name => createElementRef(name));
const modelId = getModelKey(GEAR);

let store;

const getSpaces = () => selectSavedSpaces(store.getState());

function restartWithGear() {
  ({store} = createModelsStore({
    spaces: JSON.parse(JSON.stringify(getSpaces())),
  }));
  store.dispatch(openElement(GEAR));
  return selectActiveModel(store.getState());
}

beforeEach(() => {
  ({store} = createModelsStore());
  store.dispatch(openElement(GEAR));
  placeActiveModel(store, 1);
});

test.each([
  ['opening the space again', () => store.dispatch(openElement(GEAR))],
  ['opening another element', () => store.dispatch(openElement(BENCH))],
  [
    'adding a model that is not placed',
    () => store.dispatch(addElement(BENCH)),
  ],
  ['loading the model', () => loadActiveModel(store)],
  ['an equal placement', () => placeActiveModel(store, 1)],
  ['resetting an unchanged model', () => store.dispatch(resetModel(modelId))],
])('%s leaves the saved spaces unchanged', (_title, performAction) => {
  const spaces = getSpaces();
  performAction();
  expect(getSpaces()).toBe(spaces);
});

test('a model keeps its id across a restart', () => {
  const {id} = selectActiveModel(store.getState());
  expect(restartWithGear().id).toBe(id);
});

test('a section and X-ray persist across a restart', () => {
  const viewState = {
    section: {axis: 'y', position: 0.2, isFlipped: false},
    isXray: true,
  };
  changeActiveModel(store, viewState);
  expect(restartWithGear().viewState).toMatchObject(viewState);
});

test('a part renamed in CAD stays hidden in a space that was not open', () => {
  changeActiveModel(store, {hiddenPartIds: ['base']});
  store.dispatch(openElement(BENCH));
  store.dispatch(addElement(GEAR));
  loadActiveModel(store, {newPartIds: {base: 'plate'}});
  expect(restartWithGear().viewState.hiddenPartIds).toEqual(['plate']);
});

test.each([
  [{scale: 2}, /scale/],
  [{offset: {x: NaN, y: 0, z: 0}}, /offset/],
  [{offset: undefined}, /must not be undefined/],
  [{explode: 0.5}, /explode/],
])('placementChanged rejects %p', (placement, expectedMessage) => {
  expect(() => placementChanged({modelId, placement})).toThrow(expectedMessage);
});

test('viewStateApplied rejects an explode above 1', () => {
  expect(() => viewStateApplied({modelId, viewState: {explode: 1.5}})).toThrow(
    /explode/,
  );
});

describe('losing access to one document of the open set', () => {
  beforeEach(() => {
    store.dispatch(addElement(BENCH));
    placeActiveModel(store, 2);
    store.dispatch(documentAccessLost(GEAR.documentId));
  });

  test("redacts only that document's names", () => {
    expect(
      selectModels(store.getState()).map(model => model.elementRef.name),
    ).toEqual(['Model', 'Bench']);
  });

  test('keeps the set unlisted after another edit', () => {
    placeActiveModel(store, 3);
    expect(selectRecentSpaces(store.getState())).toEqual([]);
  });
});
