import {cadDataPurged} from '../state/layoutsSlice';
import {selectSavedSpaces} from '../state/selectors';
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

  test('offline keeps an unsent edit, and uploads it with its names', async () => {
    first.online.setValue(false);
    await first.changeModel(BENCH, {offset: {x: 9, y: 0, z: 0}});
    await unlinkFirstPhone();
    first.link.setValue({status: 'linked'});
    await first.reconnectNetwork();
    expect(second.listSpaces().map(listOffsets)).toEqual([[1, 9]]);
  });
});
