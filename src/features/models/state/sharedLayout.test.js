import {
  changeActiveModel,
  createElementRef,
  createModelsStore,
  placeActiveModel,
} from '../__fixtures__/testStore';
import {
  modelStatusChanged,
  originChanged,
  sharedLayoutLeft,
} from './modelsSlice';
import {
  selectActiveModel,
  selectOrigin,
  selectSavedSpaces,
  selectSharedLayout,
} from './selectors';
import {addElement, applySharedLayout, openElement} from './spaceThunks';

let host;
let guest;

function createPlacedStore(x) {
  const {store} = createModelsStore();
  store.dispatch(openElement(createElementRef('Gear')));
  placeActiveModel(store, x);
  return store;
}

function sendLayout() {
  const layout = selectSharedLayout(host.getState());
  guest.dispatch(applySharedLayout(JSON.parse(JSON.stringify(layout))));
}

const getModel = store => selectActiveModel(store.getState());

beforeEach(() => {
  host = createPlacedStore(1);
  guest = createPlacedStore(7);
});

test("shows the host's layout to a guest", () => {
  const changes = {
    scale: 0.25,
    explode: 0.5,
    hiddenPartIds: ['a'],
    partTransforms: {'b/+': {translation: [1, 2, 3], rotation: [0, 0, 0, 1]}},
    section: {axis: 'x', position: 0.5, isFlipped: false},
  };
  changeActiveModel(host, changes);
  sendLayout();
  expect(getModel(guest)).toMatchObject({...changes, offset: {x: 1}});
});

test("leaves the guest's saved spaces unchanged", () => {
  const savedSpaces = selectSavedSpaces(guest.getState());
  sendLayout();
  expect(selectSavedSpaces(guest.getState())).toBe(savedSpaces);
});

test("keeps the guest's origin and load state across layouts", () => {
  const origin = {position: [1, 0, 0], headingDegrees: 0, source: 'tap'};
  sendLayout();
  guest.dispatch(originChanged(origin));
  guest.dispatch(
    modelStatusChanged({modelId: getModel(guest).id, state: 'ready'}),
  );
  placeActiveModel(host, 2);
  sendLayout();
  expect(selectOrigin(guest.getState())).toEqual(origin);
  expect(getModel(guest)).toMatchObject({state: 'ready', offset: {x: 2}});
});

test("ignores a guest's layout change", () => {
  sendLayout();
  placeActiveModel(guest, 5);
  expect(getModel(guest).offset.x).toBe(1);
});

test('refuses to let a guest add a model', () => {
  sendLayout();
  expect(() => guest.dispatch(addElement(createElementRef('Lamp')))).toThrow(
    expect.objectContaining({code: 'session/not-host'}),
  );
});

test('returns the guest to their own space on leaving', () => {
  sendLayout();
  guest.dispatch(sharedLayoutLeft());
  expect(getModel(guest).offset.x).toBe(7);
});

test('rejects a malformed layout and keeps the open models', () => {
  expect(() => guest.dispatch(applySharedLayout({models: [{id: 1}]}))).toThrow(
    expect.objectContaining({code: 'request/invalid'}),
  );
  expect(getModel(guest).offset.x).toBe(7);
});

test('does not report load progress as a layout change', () => {
  const layout = selectSharedLayout(host.getState());
  host.dispatch(
    modelStatusChanged({modelId: getModel(host).id, progress: 0.5}),
  );
  expect(selectSharedLayout(host.getState())).toBe(layout);
});
