import {VERSION_1_ENTRY} from '../__fixtures__/version1Layouts';
import {selectRecentSpaces, selectSavedSpaces} from '../state/selectors';
import {openElement} from '../state/spaceThunks';
import {
  createElementRef,
  createModelsStore,
  createObservableValue,
  placeActiveModel,
} from '../__fixtures__/testStore';
import {startSpaceSync} from './startSpaceSync';

let remoteSpaces;

beforeEach(() => {
  jest.useFakeTimers();
  remoteSpaces = new Map();
});

afterEach(() => jest.useRealTimers());

function startPhone({spaces, isOnline = true} = {}) {
  const online = createObservableValue(isOnline);
  const saveSpace = jest.fn(async space =>
    remoteSpaces.set(space.id, {...space, schemaVersion: 2}),
  );
  const app = createModelsStore({
    spaces,
    services: {
      network: {isOnline: online.getValue, subscribe: online.subscribe},
      spaceRepository: {
        saveSpace,
        listSpaces: async () => [...remoteSpaces.values()],
      },
    },
  });
  return {store: app.store, online, saveSpace, stopSync: startSpaceSync(app)};
}

async function placeGear({store}, x) {
  store.dispatch(openElement(createElementRef('Gear')));
  placeActiveModel(store, x);
  await waitForSync();
}

function restartPhone({store, stopSync}) {
  stopSync();
  return startPhone({spaces: selectSavedSpaces(store.getState())});
}

const waitForSync = () => jest.advanceTimersByTimeAsync(10_000);
const getOffsets = spaces =>
  Array.from(spaces, space => space.models[0].placement.offset.x);
const getLocalOffsets = ({store}) =>
  getOffsets(selectRecentSpaces(store.getState()));

test('sends a run of changes as one write', async () => {
  const phone = startPhone();
  phone.store.dispatch(openElement(createElementRef('Gear')));
  [1, 2, 3].forEach(x => placeActiveModel(phone.store, x));
  await waitForSync();
  expect(phone.saveSpace).toHaveBeenCalledTimes(1);
  expect(getOffsets(remoteSpaces.values())).toEqual([3]);
});

test('sends a layout changed offline on reconnecting', async () => {
  const phone = startPhone({isOnline: false});
  await placeGear(phone, 1);
  expect(phone.saveSpace).not.toHaveBeenCalled();
  phone.online.setValue(true);
  await waitForSync();
  expect(getOffsets(remoteSpaces.values())).toEqual([1]);
});

test('sends an unacknowledged layout after a restart', async () => {
  const phone = startPhone();
  phone.saveSpace.mockReturnValue(new Promise(() => {}));
  await placeGear(phone, 1);
  restartPhone(phone);
  await waitForSync();
  expect(getOffsets(remoteSpaces.values())).toEqual([1]);
});

test('holds later changes until the write in flight settles', async () => {
  const phone = startPhone();
  phone.saveSpace.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, 35_000)),
  );
  for (const x of [1, 2, 3]) {
    await placeGear(phone, x);
  }
  await waitForSync();
  expect(getOffsets(phone.saveSpace.mock.calls.flat())).toEqual([1, 3]);
});

test('repeats a refused write after a minute', async () => {
  const phone = startPhone();
  phone.saveSpace.mockRejectedValueOnce(new Error('permission-denied'));
  await placeGear(phone, 1);
  expect(remoteSpaces.size).toBe(0);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getOffsets(remoteSpaces.values())).toEqual([1]);
});

test('gives a second phone the saved spaces', async () => {
  await placeGear(startPhone(), 1);
  const secondPhone = startPhone();
  await waitForSync();
  expect(getLocalOffsets(secondPhone)).toEqual([1]);
});

describe("another phone's newer layout replaces an unsent older one", () => {
  let firstPhone;

  beforeEach(async () => {
    firstPhone = startPhone();
    await placeGear(firstPhone, 1);
    firstPhone.online.setValue(false);
    await placeGear(firstPhone, 2);
    const secondPhone = startPhone();
    await waitForSync();
    await placeGear(secondPhone, 3);
  });

  test('after a restart', async () => {
    const restartedPhone = restartPhone(firstPhone);
    await waitForSync();
    expect(getLocalOffsets(restartedPhone)).toEqual([3]);
    expect(getOffsets(remoteSpaces.values())).toEqual([3]);
  });

  test('on reconnecting', async () => {
    firstPhone.online.setValue(true);
    await waitForSync();
    expect(getLocalOffsets(firstPhone)).toEqual([3]);
    expect(getOffsets(remoteSpaces.values())).toEqual([3]);
  });
});

test('skips a malformed remote space and keeps the others', async () => {
  await placeGear(startPhone(), 1);
  remoteSpaces.set('damaged', {
    id: 'damaged',
    schemaVersion: 1,
    updatedAt: 1,
    models: 'none',
  });
  const secondPhone = startPhone();
  await waitForSync();
  expect(getLocalOffsets(secondPhone)).toEqual([1]);
});

test('sends nothing for a space that was only opened', async () => {
  await placeGear(startPhone(), 1);
  const secondPhone = startPhone();
  await waitForSync();
  secondPhone.store.dispatch(openElement(createElementRef('Gear')));
  await waitForSync();
  expect(secondPhone.saveSpace).not.toHaveBeenCalled();
});

test('keeps an offline edit made after the clock was set back', async () => {
  const phone = startPhone();
  await placeGear(phone, 1);
  phone.online.setValue(false);
  jest.setSystemTime(Date.now() - 3 * 3_600_000);
  await placeGear(phone, 2);
  restartPhone(phone);
  await waitForSync();
  expect(getOffsets(remoteSpaces.values())).toEqual([2]);
});

test('opens a version 1 document', async () => {
  remoteSpaces.set('space-1', {
    id: 'space-1',
    schemaVersion: 1,
    documentKey: VERSION_1_ENTRY.elementRef.documentId,
    anchorId: null,
    pinned: false,
    isListed: true,
    updatedAt: 1,
    models: [VERSION_1_ENTRY],
  });
  const phone = startPhone();
  await waitForSync();
  expect(getLocalOffsets(phone)).toEqual([4]);
});
