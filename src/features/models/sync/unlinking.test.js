import {cadDataPurged} from '../state/layoutsSlice';
import {selectSavedSpaces} from '../state/selectors';
import {openElement} from '../state/spaceThunks';
import {
  createCadId,
  createElementRef,
  loadActiveModel,
  placeActiveModel,
} from '../__fixtures__/testStore';
import {
  BENCH,
  GEAR,
  listOffsets,
  startTwoPhones,
  waitForSync,
} from './__fixtures__/testSync';
import {uploadUnsentSpaces} from './syncThunks';

let first;
let second;

beforeEach(async () => {
  jest.useFakeTimers();
  ({first, second} = await startTwoPhones());
});

afterEach(() => jest.useRealTimers());

async function unlinkFirstPhone() {
  await first.store.dispatch(uploadUnsentSpaces());
  first.link.setValue(null);
  first.store.dispatch(cadDataPurged());
  await waitForSync();
}

describe('unlinking', () => {
  test('leaves the other phone unchanged', async () => {
    const spaces = selectSavedSpaces(second.store.getState());
    await unlinkFirstPhone();
    expect(selectSavedSpaces(second.store.getState())).toBe(spaces);
  });

  test("stores no CAD name from the other phone's later edit", async () => {
    await unlinkFirstPhone();
    await second.changeModel(GEAR, {explode: 0.5});
    expect(JSON.stringify(first.store.getState())).not.toMatch(/Gear|Bench/);
  });

  test('and relinking returns the recent spaces', async () => {
    const spaces = first.listSpaces();
    await unlinkFirstPhone();
    first.link.setValue({status: 'linked'});
    expect(first.listSpaces()).toEqual(spaces);
  });

  test('and relinking makes no CAD call for spaces in Firestore', async () => {
    await unlinkFirstPhone();
    first.link.setValue({status: 'linked'});
    await waitForSync();
    expect(first.callOperation).not.toHaveBeenCalled();
  });

  test('offline keeps an unsent edit, and uploads it with its names', async () => {
    first.online.setValue(false);
    await first.changeModel(BENCH, {offset: {x: 9, y: 0, z: 0}});
    await unlinkFirstPhone();
    first.link.setValue({status: 'linked'});
    await first.reconnectNetwork();
    expect(second.listSpaces().map(listOffsets)).toEqual([[1, 9]]);
  });
});

describe('relinking with a space that never reached Firestore', () => {
  const BRACKET = createElementRef('Bracket', {
    versionId: createCadId('V1'),
    versionName: 'V1',
  });

  const listElementRefs = phone =>
    phone
      .listSpaces()
      .flatMap(({models}) => models.map(entry => entry.elementRef));

  async function relinkFirstPhone() {
    await unlinkFirstPhone();
    first.link.setValue({status: 'linked'});
    await first.reconnectNetwork();
  }

  beforeEach(() => {
    first.online.setValue(false);
    first.store.dispatch(openElement(BRACKET));
    loadActiveModel(first.store);
  });

  test('lists it again with its names', async () => {
    await relinkFirstPhone();
    expect(listElementRefs(first)).toEqual([BRACKET, GEAR, BENCH]);
  });

  test('does not upload it if it was only opened', async () => {
    await relinkFirstPhone();
    expect(listElementRefs(second)).toEqual([GEAR, BENCH]);
  });

  test('uploads it with its names if it was arranged', async () => {
    placeActiveModel(first.store, 4);
    await relinkFirstPhone();
    expect(listElementRefs(second)).toEqual([BRACKET, GEAR, BENCH]);
  });

  test('repeats a failed CAD call', async () => {
    first.callOperation.mockRejectedValueOnce({code: 'cad/unavailable'});
    await relinkFirstPhone();
    await jest.advanceTimersByTimeAsync(5000);
    expect(listElementRefs(first)).toContainEqual(BRACKET);
  });

  describe('and an account without access to it', () => {
    beforeEach(async () => {
      first.callOperation.mockRejectedValue({code: 'cad/no-access'});
      await relinkFirstPhone();
    });

    test('leaves it unlisted', () => {
      expect(listElementRefs(first)).toEqual([GEAR, BENCH]);
    });

    test('repeats no CAD call', async () => {
      first.callOperation.mockClear();
      await jest.advanceTimersByTimeAsync(600_000);
      expect(first.callOperation).not.toHaveBeenCalled();
    });
  });
});
