import {originChanged, spaceRenamed} from '../state/layoutsSlice';
import {resetModel} from '../state/partThunks';
import {selectModels, selectOrigin} from '../state/selectors';
import {
  addElement,
  deleteSavedSpace,
  openElement,
  removeModel,
  undoEdit,
} from '../state/spaceThunks';
import {createSpaceServer} from '../__fixtures__/testSpaceServer';
import {loadActiveModel, placeActiveModel} from '../__fixtures__/testStore';
import {
  BENCH,
  GEAR,
  listOffsets,
  startPhone,
  startTwoPhones,
  waitForSync,
} from './__fixtures__/testSync';
import {uploadUnsentSpaces} from './syncThunks';

const THREE_HOURS_MS = 3 * 3_600_000;
const TRANSFORM = {translation: [1, 0, 0], rotation: [0, 0, 0, 1]};

let first;
let second;

beforeEach(async () => {
  jest.useFakeTimers();
  ({first, second} = await startTwoPhones());
});

afterEach(() => jest.useRealTimers());

const createOffset = x => ({offset: {x, y: 0, z: 0}});
const listOpenModels = phone => selectModels(phone.store.getState());
const listMovedPartIds = phone =>
  Object.keys(listOpenModels(phone)[0].viewState.partTransforms).sort();
const listPairs = phone =>
  phone.listSpaces().filter(space => space.models.length === 2);

describe('a running phone', () => {
  test("opens a model in the other phone's layout", async () => {
    const viewState = {
      explode: 0.5,
      hiddenPartIds: ['lid'],
      partTransforms: {base: TRANSFORM},
    };
    first.store.dispatch(openElement(GEAR));
    await first.changeModel(GEAR, viewState);
    second.store.dispatch(openElement(GEAR));
    expect(listOpenModels(second)).toMatchObject([{viewState}]);
  });

  test('uploads nothing when it opens and loads a model', async () => {
    second.store.dispatch(openElement(GEAR));
    loadActiveModel(second.store, {cadHiddenPartIds: ['motor']});
    await waitForSync();
    expect(second.updateSpace).not.toHaveBeenCalled();
  });

  test('keeps the parts hidden that its loaded CAD revision hides', async () => {
    loadActiveModel(second.store, {cadHiddenPartIds: ['motor']});
    await first.changeModel(BENCH, {hiddenPartIds: ['lid']});
    expect(listOpenModels(second)[1].viewState.hiddenPartIds).toEqual([
      'lid',
      'motor',
    ]);
  });

  test('keeps its first model at the same spot when the other phone moves it', async () => {
    second.store.dispatch(
      originChanged({position: [10, 0, 0], headingDegrees: 0, source: 'tap'}),
    );
    await first.changeModel(GEAR, createOffset(4));
    expect(selectOrigin(second.store.getState()).position).toEqual([7, 0, 0]);
  });

  test('keeps the single model first after the upload of the pair that it left', async () => {
    placeActiveModel(first.store, 3);
    first.store.dispatch(removeModel(listOpenModels(first)[1].id));
    await waitForSync();
    expect(first.listSpaces().map(listOffsets)).toEqual([[1], [1, 3]]);
  });
});

describe("Undo after the other phone's edit", () => {
  test('keeps a field that the reset did not change', async () => {
    await first.changeModel(GEAR, {explode: 0.5});
    first.store.dispatch(resetModel(listOpenModels(first)[0].id));
    await waitForSync();
    await second.changeModel(GEAR, {isXray: true});
    first.store.dispatch(undoEdit());
    expect(listOpenModels(first)[0].viewState).toMatchObject({
      explode: 0.5,
      isXray: true,
    });
  });

  test('restores a removed model at its offset from the remaining one', async () => {
    first.store.dispatch(removeModel(listOpenModels(first)[1].id));
    await second.placeModels(5);
    first.store.dispatch(undoEdit());
    expect(listOffsets({models: listOpenModels(first)})).toEqual([5, 6]);
  });
});

describe('concurrent edits', () => {
  beforeEach(() => first.online.setValue(false));

  test('an offline edit wins over an earlier one from a clock 3 h ahead', async () => {
    jest.setSystemTime(Date.now() + THREE_HOURS_MS);
    await second.changeModel(BENCH, createOffset(7));
    jest.setSystemTime(Date.now() - THREE_HOURS_MS);
    await first.changeModel(BENCH, createOffset(8));
    await first.reconnectNetwork();
    expect(listOffsets(first.getSpace())).toEqual([1, 8]);
    expect(listOffsets(second.getSpace())).toEqual([1, 8]);
  });

  test('of different models both survive a restart', async () => {
    await first.changeModel(GEAR, createOffset(5));
    await second.changeModel(BENCH, createOffset(6));
    const restarted = first.restartApp();
    await waitForSync();
    expect(listOffsets(restarted.getSpace())).toEqual([5, 6]);
    expect(listOffsets(second.getSpace())).toEqual([5, 6]);
  });

  test('of different fields both survive an upload that precedes the download', async () => {
    await first.changeModel(GEAR, {explode: 0.5});
    await second.changeModel(GEAR, {scale: 0.25, hiddenPartIds: ['lid']});
    first.online.listeners.clear();
    first.online.setValue(true);
    await first.store.dispatch(uploadUnsentSpaces());
    expect(listOpenModels(second)[0]).toMatchObject({
      placement: {scale: 0.25},
      viewState: {explode: 0.5, hiddenPartIds: ['lid']},
    });
  });

  test('of different parts both survive', async () => {
    await first.changeModel(GEAR, {partTransforms: {lid: TRANSFORM}});
    await second.changeModel(GEAR, {partTransforms: {base: TRANSFORM}});
    await first.reconnectNetwork();
    expect(listMovedPartIds(first)).toEqual(['base', 'lid']);
    expect(listMovedPartIds(second)).toEqual(['base', 'lid']);
  });

  test('that reset one part and move another both survive', async () => {
    await first.changeModel(GEAR, {partTransforms: {lid: TRANSFORM}});
    await first.reconnectNetwork();
    first.online.setValue(false);
    await first.changeModel(GEAR, {partTransforms: {}});
    await second.changeModel(GEAR, {
      partTransforms: {lid: TRANSFORM, base: TRANSFORM},
    });
    await first.reconnectNetwork();
    expect(listMovedPartIds(second)).toEqual(['base']);
  });

  test('that first arrange one set give one space with one whole arrangement', async () => {
    const server = createSpaceServer();
    const phones = [1, 2].map(() => startPhone(server, {isOnline: false}));
    await phones[0].placeModels(1, 2);
    await phones[0].changeModel(GEAR, {rotationY: 45});
    await phones[1].placeModels(10, 13);
    await phones[0].reconnectNetwork();
    await phones[1].reconnectNetwork();
    for (const phone of phones) {
      expect(listPairs(phone).map(listOffsets)).toEqual([[10, 13]]);
      expect(listOpenModels(phone)[0].placement.rotationY).toBe(0);
    }
    expect(server.listDocuments().map(listOffsets).sort()).toEqual([
      [10],
      [10, 13],
    ]);
  });
});

test("an offline rename reaches the other phone and keeps that phone's edit", async () => {
  first.online.setValue(false);
  first.store.dispatch(
    spaceRenamed({spaceId: first.getSpace().id, name: 'Bay'}),
  );
  await second.changeModel(BENCH, createOffset(6));
  await first.reconnectNetwork();
  expect(second.getSpace().name).toBe('Bay');
  expect(listOffsets(second.getSpace())).toEqual([1, 6]);
});

describe('a deleted space', () => {
  async function deletePair() {
    first.store.dispatch(deleteSavedSpace(listPairs(first)[0].id));
    await waitForSync();
  }

  test('leaves the list of the other phone after reconnecting', async () => {
    first.online.setValue(false);
    await deletePair();
    await first.reconnectNetwork();
    expect(listPairs(second)).toEqual([]);
  });

  test('does not reveal the single model that it was built from', async () => {
    await deletePair();
    expect([...first.listSpaces(), ...second.listSpaces()]).toEqual([]);
  });

  test('keeps a single model listed that the other phone used later', async () => {
    second.store.dispatch(openElement(GEAR));
    await deletePair();
    expect(second.listSpaces().map(listOffsets)).toEqual([[1]]);
  });

  test('keeps a reopened model listed while the other is added but unplaced', async () => {
    await deletePair();
    first.store.dispatch(openElement(GEAR));
    first.store.dispatch(addElement(BENCH));
    expect(first.listSpaces().map(listOffsets)).toEqual([[1]]);
  });

  test('stays on the screen of the other phone, unlisted after a live update', async () => {
    await deletePair();
    loadActiveModel(second.store);
    expect(listOffsets({models: listOpenModels(second)})).toEqual([1, 2]);
    expect(listPairs(second)).toEqual([]);
  });

  test("is not listed again by the other phone's offline edit", async () => {
    second.online.setValue(false);
    await deletePair();
    await second.changeModel(BENCH, createOffset(6));
    await second.reconnectNetwork();
    expect([first, second].flatMap(listPairs)).toEqual([]);
  });

  test('is listed on both phones when its set is arranged anew', async () => {
    await deletePair();
    await first.placeModels(3, 4);
    expect(listPairs(second).map(listOffsets)).toEqual([[3, 4]]);
  });
});
