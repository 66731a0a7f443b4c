import {getModelKey} from '../elementRefs';
import {
  changeActiveModel,
  createElementRef,
  createModelsStore,
  loadActiveModel,
  placeActiveModel,
} from '../__fixtures__/testStore';
import {resetModel} from './partThunks';
import {
  selectActiveModel,
  selectCurrentSpaceId,
  selectModels,
} from './selectors';
import {addElement, openElement, removeModel, undoEdit} from './spaceThunks';

const [GEAR, BENCH] = ['Gear', 'Bench'].map(name => createElementRef(name));
const GEAR_ID = getModelKey(GEAR);
const VIEW_STATE = {
  explode: 0.6,
  hiddenPartIds: ['base'],
  partTransforms: {base: {translation: [1, 0, 0], rotation: [0, 0, 0, 1]}},
  section: {axis: 'x', position: 0.3, isFlipped: true},
  isXray: true,
};

let store;

const getModel = () => selectActiveModel(store.getState());
const listOffsets = () =>
  selectModels(store.getState()).map(({elementRef, placement}) => [
    elementRef.name,
    placement.offset?.x,
  ]);

function addBench() {
  store.dispatch(addElement(BENCH));
  placeActiveModel(store, 5);
}

beforeEach(() => {
  ({store} = createModelsStore());
  store.dispatch(openElement(GEAR));
  loadActiveModel(store, {cadHiddenPartIds: ['motor']});
  placeActiveModel(store, 2);
  changeActiveModel(store, VIEW_STATE);
});

describe('reset', () => {
  beforeEach(() => {
    store.dispatch(resetModel(GEAR_ID));
  });

  test('restores the view state that the model has in CAD', () => {
    expect(getModel().viewState).toEqual({
      explode: 0,
      explodeStyle: 'radial',
      mateValues: {},
      fixedPartIds: [],
      hiddenPartIds: ['motor'],
      cadHiddenPartIds: ['motor'],
      partTransforms: {},
      section: null,
      isXray: false,
    });
  });

  test('keeps the placement', () => {
    expect(getModel().placement.offset).toEqual({x: 2, y: 0, z: 0});
  });

  test('is undone', () => {
    store.dispatch(undoEdit());
    expect(getModel().viewState).toMatchObject(VIEW_STATE);
  });

  test('is undone after a second reset', () => {
    store.dispatch(resetModel(GEAR_ID));
    store.dispatch(undoEdit());
    expect(getModel().viewState).toMatchObject(VIEW_STATE);
  });

  test('is undone with the new id of a part that CAD has renamed since', () => {
    loadActiveModel(store, {
      cadHiddenPartIds: ['motor'],
      newPartIds: {base: 'plate'},
    });
    store.dispatch(undoEdit());
    expect(getModel().viewState.hiddenPartIds).toEqual(['plate']);
  });

  test('is undone without showing a part that CAD has hidden since', () => {
    loadActiveModel(store, {cadHiddenPartIds: ['motor', 'lid']});
    store.dispatch(undoEdit());
    expect(getModel().viewState.hiddenPartIds).toEqual(['base', 'lid']);
  });
});

describe('undoing a removal', () => {
  test('reopens the same space', () => {
    addBench();
    const spaceId = selectCurrentSpaceId(store.getState());
    store.dispatch(removeModel(GEAR_ID));
    store.dispatch(undoEdit());
    expect(selectCurrentSpaceId(store.getState())).toBe(spaceId);
  });

  test('restores the model at its index and keeps a later edit', () => {
    addBench();
    store.dispatch(removeModel(GEAR_ID));
    placeActiveModel(store, 6);
    store.dispatch(undoEdit());
    expect(listOffsets()).toEqual([
      ['Gear', 2],
      ['Bench', 6],
    ]);
  });

  test('restores the only model after it was removed twice', () => {
    store.dispatch(removeModel(GEAR_ID));
    store.dispatch(removeModel(GEAR_ID));
    store.dispatch(undoEdit());
    expect(getModel().viewState).toMatchObject(VIEW_STATE);
  });

  test('twice restores the model once', () => {
    store.dispatch(removeModel(GEAR_ID));
    store.dispatch(undoEdit());
    store.dispatch(undoEdit());
    expect(listOffsets()).toEqual([['Gear', 2]]);
  });

  test('does nothing once another space is open', () => {
    store.dispatch(removeModel(GEAR_ID));
    store.dispatch(openElement(BENCH));
    const state = store.getState();
    store.dispatch(undoEdit());
    expect(store.getState()).toBe(state);
  });
});
