import {AppError} from 'dryfit-functions/shared/AppError';

import {selectUploadErrorCodes} from '../state/selectors';
import {deleteSavedSpace, openElement} from '../state/spaceThunks';
import {createSpaceServer} from '../__fixtures__/testSpaceServer';
import {createModelsStore, placeActiveModel} from '../__fixtures__/testStore';
import {VERSION_1_ENTRY} from '../__fixtures__/version1Layouts';
import {
  GEAR,
  listOffsets,
  startPhone,
  waitForSync,
} from './__fixtures__/testSync';
import {startSpaceSync} from './startSpaceSync';

let server;
let phone;

beforeEach(() => {
  jest.useFakeTimers();
  server = createSpaceServer();
  phone = startPhone(server);
});

afterEach(() => jest.useRealTimers());

const listRemoteOffsets = () => server.listDocuments().flatMap(listOffsets);
const listErrorCodes = () =>
  Object.values(selectUploadErrorCodes(phone.store.getState()));

test('sends a run of changes as one write', async () => {
  phone.store.dispatch(openElement(GEAR));
  [1, 2, 3].forEach(x => placeActiveModel(phone.store, x));
  await waitForSync();
  expect(server.getWriteCount()).toBe(1);
  expect(listRemoteOffsets()).toEqual([3]);
});

test('sends a layout changed offline on reconnecting', async () => {
  phone.online.setValue(false);
  await phone.placeModels(1);
  expect(phone.updateSpace).not.toHaveBeenCalled();
  await phone.reconnectNetwork();
  expect(listRemoteOffsets()).toEqual([1]);
});

test('sends an unacknowledged layout after a restart', async () => {
  phone.updateSpace.mockReturnValue(new Promise(() => {}));
  await phone.placeModels(1);
  phone.restartApp();
  await waitForSync();
  expect(listRemoteOffsets()).toEqual([1]);
});

test('holds later changes until the write in flight settles', async () => {
  const {updateSpace} = server.connectPhone().services.spaceRepository;
  phone.updateSpace.mockImplementationOnce(async (...parameters) => {
    await new Promise(resolve => setTimeout(resolve, 35_000));
    return updateSpace(...parameters);
  });
  for (const x of [1, 2, 3]) {
    await phone.placeModels(x);
  }
  await jest.advanceTimersByTimeAsync(40_000);
  expect(server.getWriteCount()).toBe(2);
  expect(listRemoteOffsets()).toEqual([3]);
});

test("converges when another phone's write arrives before the acknowledgement", async () => {
  await phone.placeModels(1);
  const {updateSpace} = server.connectPhone().services.spaceRepository;
  phone.updateSpace.mockImplementationOnce(async (...parameters) => {
    const document = await updateSpace(...parameters);
    await new Promise(resolve => setTimeout(resolve, 10_000));
    return document;
  });
  await phone.placeModels(2);
  await startPhone(server).placeModels(3);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(listRemoteOffsets()).toEqual(listOffsets(phone.getSpace()));
});

test('repeats a refused write', async () => {
  phone.updateSpace.mockRejectedValueOnce({code: 'permission-denied'});
  await phone.placeModels(1);
  expect(listErrorCodes()).toEqual(['permission-denied']);
  await jest.advanceTimersByTimeAsync(5000);
  expect(listRemoteOffsets()).toEqual([1]);
});

describe('a layout that is too large', () => {
  beforeEach(async () => {
    phone.updateSpace.mockRejectedValueOnce(
      new AppError('space/too-large', 'The document exceeds 1 MiB.'),
    );
    await phone.placeModels(1);
    await jest.advanceTimersByTimeAsync(600_000);
  });

  test('is reported and not retried', () => {
    expect(listErrorCodes()).toEqual(['space/too-large']);
    expect(phone.updateSpace).toHaveBeenCalledTimes(1);
  });

  test('is sent again after the next edit', async () => {
    await phone.changeModel(GEAR, {explode: 0.5});
    expect(listErrorCodes()).toEqual([]);
    expect(listRemoteOffsets()).toEqual([1]);
  });
});

test('gives a second phone the saved spaces', async () => {
  await phone.placeModels(1);
  expect(startPhone(server).listSpaces().map(listOffsets)).toEqual([[1]]);
});

test.each([1, 2])(
  'skips a malformed version %d document and keeps the others',
  async schemaVersion => {
    await phone.placeModels(1);
    server.writeDocument('damaged', {schemaVersion, models: 'none'});
    expect(startPhone(server).listSpaces().map(listOffsets)).toEqual([[1]]);
  },
);

test('keeps an offline edit made after the clock was set back', async () => {
  await phone.placeModels(1);
  phone.online.setValue(false);
  jest.setSystemTime(Date.now() - 3 * 3_600_000);
  await phone.placeModels(2);
  phone.restartApp();
  await waitForSync();
  expect(listRemoteOffsets()).toEqual([2]);
});

test('subscribes again a minute after the listener fails', () => {
  const app = createModelsStore(server.connectPhone());
  const watchSpaces = jest.spyOn(app.services.spaceRepository, 'watchSpaces');
  startSpaceSync(app);
  const [, reportError] = watchSpaces.mock.lastCall;
  reportError({code: 'permission-denied'});
  jest.advanceTimersByTime(60_000);
  expect(watchSpaces).toHaveBeenCalledTimes(2);
});

describe('version 1 documents', () => {
  function writeVersion1Document(id, updatedAt, x) {
    server.writeDocument(id, {
      id,
      schemaVersion: 1,
      documentKey: GEAR.documentId,
      anchorId: null,
      pinned: false,
      isListed: true,
      updatedAt,
      models: [{...VERSION_1_ENTRY, offset: {x, y: 0, z: 0}}],
    });
  }

  beforeEach(async () => {
    phone.online.setValue(false);
    writeVersion1Document('newer', 2000, 4);
    writeVersion1Document('older', 1000, 9);
    await phone.reconnectNetwork();
  });

  test('open with the newer layout and date of a set', () => {
    expect(phone.listSpaces().map(listOffsets)).toEqual([[4]]);
    expect(phone.getSpace().updatedAt).toBe(2000);
  });

  test('are replaced by one version 2 document', () => {
    expect(server.listDocuments()).toMatchObject([{schemaVersion: 2}]);
  });

  test('do not list a deleted space again', async () => {
    phone.store.dispatch(deleteSavedSpace(phone.getSpace().id));
    await waitForSync();
    writeVersion1Document('late', 3000, 5);
    await waitForSync();
    expect(phone.listSpaces()).toEqual([]);
  });
});
