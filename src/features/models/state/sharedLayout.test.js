import {
  changeActiveModel,
  createElementRef,
  createModelsStore,
  placeActiveModel,
} from '../__fixtures__/testStore';
import {VERSION_1_ENTRY} from '../__fixtures__/version1Layouts';
import {originChanged} from './layoutsSlice';
import {modelStatusChanged} from './loadStatusSlice';
import {
  selectActiveModel,
  selectOrigin,
  selectSavedSpaces,
  selectSharedLayout,
} from './selectors';
import {
  addElement,
  applySharedLayout,
  leaveSharedLayout,
  openElement,
} from './spaceThunks';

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
  const viewState = {
    isXray: true,
    explode: 0.5,
    hiddenPartIds: ['a'],
    partTransforms: {'b/+': {translation: [1, 2, 3], rotation: [0, 0, 0, 1]}},
    section: {axis: 'x', position: 0.5, isFlipped: false},
  };
  changeActiveModel(host, {scale: 0.25, ...viewState});
  sendLayout();
  expect(getModel(guest)).toMatchObject({
    placement: {scale: 0.25, offset: {x: 1}},
    viewState,
  });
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
  expect(getModel(guest)).toMatchObject({
    state: 'ready',
    placement: {offset: {x: 2}},
  });
});

test("ignores a guest's layout change", () => {
  sendLayout();
  placeActiveModel(guest, 5);
  expect(getModel(guest).placement.offset.x).toBe(1);
});

test('refuses to let a guest add a model', () => {
  sendLayout();
  expect(() => guest.dispatch(addElement(createElementRef('Lamp')))).toThrow(
    expect.objectContaining({code: 'session/not-host'}),
  );
});

test('returns the guest to their own space on leaving', () => {
  sendLayout();
  guest.dispatch(leaveSharedLayout());
  expect(getModel(guest).placement.offset.x).toBe(7);
});

test('rejects a malformed layout and keeps the open models', () => {
  expect(() => guest.dispatch(applySharedLayout({models: [{id: 1}]}))).toThrow(
    expect.objectContaining({code: 'request/invalid'}),
  );
  expect(getModel(guest).placement.offset.x).toBe(7);
});

test('does not report load progress as a layout change', () => {
  const layout = selectSharedLayout(host.getState());
  host.dispatch(
    modelStatusChanged({modelId: getModel(host).id, missingPartCount: 5}),
  );
  expect(selectSharedLayout(host.getState())).toBe(layout);
});

test("keeps a host's origin when their session ends", () => {
  const origin = {position: [1, 0, 0], headingDegrees: 0, source: 'tap'};
  host.dispatch(originChanged(origin));
  host.dispatch(leaveSharedLayout());
  expect(selectOrigin(host.getState())).toEqual(origin);
});

test('opens a version 1 layout with its section', () => {
  const section = {axis: 'z', position: 0.5, isFlipped: false};
  guest.dispatch(
    applySharedLayout({models: [{...VERSION_1_ENTRY, id: 'random', section}]}),
  );
  expect(getModel(guest)).toMatchObject({
    id: getModel(host).id,
    placement: {scale: 0.25, offset: {x: 4}, rotationY: 90},
    viewState: {explode: 0.5, hiddenPartIds: ['lid'], section},
  });
});
