// The fixtures are what released apps wrote. Never edit one: add a migration.
import version1Records from './__fixtures__/version1/records.json';
import version2LayoutRecords from './__fixtures__/version2/layoutRecords.json';
import version2Records from './__fixtures__/version2/records.json';
import cornerPinRecord from './__fixtures__/version3/cornerPinRecord.json';
import version3ReviewRecords from './__fixtures__/version3/reviewRecords.json';
import version3RoomRecords from './__fixtures__/version3/roomRecords.json';
import version3ViewRecords from './__fixtures__/version3/viewRecords.json';
import {compressLayout} from '../engine/layouts';
import {persistedCollections, rootReducer} from './slices';
import {createStatePersistence, getStorageName} from './statePersistence';
import {createTestStorage} from './__fixtures__/testStorage';

const RECORDS = [
  version1Records,
  version2Records,
  version3ReviewRecords,
  version3RoomRecords,
  version3ViewRecords,
].flatMap(Object.entries);
const SPACE_KEY = 'models/spaces/c7f4e384-8f56-46aa-b492-e4ea2f6115a6';
const VERSION_1_SPACE = version1Records[SPACE_KEY];

const PIN_KEY = 'pins/pinsByDocumentId/283bb7fa1115d2df231a0f77';
const MEMBERSHIP_KEY = 'session/memberships/Q7tD6nqHKtBlvqzdnKeC';
const MODEL_ID =
  '283bb7fa1115d2df231a0f77:811aaa16d419556e00056879:bcd54329e3213186a1a5e29f:';

const VERSION_3_VIEW_FIELDS = {
  explodeStyle: 'radial',
  mateValues: {},
  fixedPartIds: [],
};

const ADDED_FIELDS_BY_PREFIX = {
  'comments/drafts': {threadId: null, picturePath: null, encodedView: null},
  'comments/outbox': {
    type: 'comment',
    threadId: null,
    elementKind: null,
    encodedView: null,
    documentName: null,
    picturePath: null,
    editDraftText: null,
    isEdited: false,
  },
};

const getKeyPrefix = key => key.slice(0, key.lastIndexOf('/'));

const INITIAL_STATE = rootReducer(undefined, {type: 'store/opened'});

function createPersistence(keyValueStorage) {
  return createStatePersistence({
    keyValueStorage,
    keyPrefix: '',
    collections: persistedCollections,
  });
}

const restoreState = keyValueStorage =>
  createPersistence(keyValueStorage).restoreState(INITIAL_STATE);

/** Resolves to the value that the store holds after reading `record`, beside the recorded space. */
async function restoreRecord(key, record) {
  const state = await restoreState(
    createTestStorage({
      [SPACE_KEY]: JSON.stringify(VERSION_1_SPACE),
      [key]: JSON.stringify(record),
    }),
  );
  const {sliceName, field} = persistedCollections.find(
    collection => getStorageName(collection) === getKeyPrefix(key),
  );
  return state[sliceName][field][key.split('/').at(-1)];
}

test.each(
  RECORDS.filter(
    ([key]) => ![SPACE_KEY, PIN_KEY, MEMBERSHIP_KEY].includes(key),
  ),
)('opens the record %s whole', async (key, record) => {
  const addedFields = ADDED_FIELDS_BY_PREFIX[getKeyPrefix(key)];
  expect(await restoreRecord(key, record)).toEqual(
    addedFields ? {...addedFields, ...record.value} : record.value,
  );
});

test('opens a version 1 membership whole', async () => {
  const record = version1Records[MEMBERSHIP_KEY];
  const {verifiedDocumentIds, ...fields} = record.value;

  expect(await restoreRecord(MEMBERSHIP_KEY, record)).toMatchObject({
    ...fields,
    hostEpoch: 0,
    reviewedDocumentIds: verifiedDocumentIds,
  });
});

describe('a version 1 space', () => {
  const {value} = VERSION_1_SPACE;

  test('opens whole, with its edit still unsent', async () => {
    const [
      {
        elementRef,
        explode,
        hiddenPartIds,
        cadHiddenPartIds,
        partTransforms,
        ...placement
      },
    ] = value.models;

    expect(await restoreRecord(SPACE_KEY, VERSION_1_SPACE)).toEqual({
      id: value.id,
      documentKey: value.documentKey,
      anchorId: value.anchorId,
      updatedAt: value.updatedAt,
      name: null,
      arrangementId: value.id,
      writeCount: 1,
      isAwaitingNames: false,
      unsentEdits: expect.objectContaining({[`hiddenPartIds/${MODEL_ID}`]: 1}),
      models: [
        {
          id: MODEL_ID,
          elementRef,
          placement: {
            ...placement,
            elevationMeters: 0,
            parentModelId: null,
            mountPoint: null,
          },
          viewState: {
            ...VERSION_3_VIEW_FIELDS,
            explode,
            hiddenPartIds,
            cadHiddenPartIds,
            partTransforms,
            section: null,
            isXray: false,
          },
        },
      ],
    });
  });

  test('has no unsent edit if it was synced', async () => {
    const record = {
      schemaVersion: 1,
      value: {...value, syncedAt: value.updatedAt},
    };

    expect((await restoreRecord(SPACE_KEY, record)).unsentEdits).toEqual({});
  });

  test('with 30,000 hidden parts is stored below the 2 MB limit of Android', async () => {
    const hiddenPartIds = Array.from(
      {length: 30_000},
      (_id, index) => `${'MqkIxMf+U5zsgDPLL.'.repeat(4)}${index}`,
    );
    const models = [{...value.models[0], hiddenPartIds}];
    const storage = createTestStorage({
      [SPACE_KEY]: JSON.stringify({
        schemaVersion: 1,
        value: {...value, models},
      }),
    });

    await restoreState(storage);

    expect(storage.entries.get(SPACE_KEY).length).toBeLessThan(2_000_000);
    const {layouts} = await restoreState(storage);
    expect(layouts.spaces[value.id].models[0].viewState.hiddenPartIds).toEqual(
      hiddenPartIds,
    );
  });
});

test('a version 1 pin opens with the placement from its space', async () => {
  const {value} = version1Records[PIN_KEY];
  const [{offset, scale, pivotPoint}] = VERSION_1_SPACE.value.models;

  expect(await restoreRecord(PIN_KEY, version1Records[PIN_KEY])).toMatchObject({
    ...value,
    anchorData: value.anchorData.replace(/,"relativeOrigin".*/, '}'),
    placementsByModelId: {[MODEL_ID]: {offset, scale, pivotPoint}},
  });
});

describe('a version 2 space', () => {
  const record = version2LayoutRecords[SPACE_KEY];
  const [entry] = record.value.models;

  test('opens whole', async () => {
    expect(await restoreRecord(SPACE_KEY, record)).toEqual({
      ...record.value,
      models: [
        {
          ...entry,
          placement: {
            ...entry.placement,
            elevationMeters: 0,
            parentModelId: null,
            mountPoint: null,
          },
          viewState: {...entry.viewState, ...VERSION_3_VIEW_FIELDS},
        },
      ],
    });
  });

  test('keeps a compressed list of hidden parts', async () => {
    const hiddenPartIds = Array.from(
      {length: 300},
      (_id, index) => `M${index}`,
    );
    const models = [{...entry, viewState: {...entry.viewState, hiddenPartIds}}];
    const value = compressLayout({...record.value, models});

    const space = await restoreRecord(SPACE_KEY, {...record, value});

    expect(space.models[0].viewState.hiddenPartIds).toEqual(hiddenPartIds);
  });
});

test('a version 2 pin opens whole', async () => {
  const record = version2LayoutRecords[PIN_KEY];
  const placement = record.value.placementsByModelId[MODEL_ID];

  expect(await restoreRecord(PIN_KEY, record)).toEqual({
    ...record.value,
    placementsByModelId: {
      [MODEL_ID]: {
        ...placement,
        elevationMeters: 0,
        parentModelId: null,
        mountPoint: null,
      },
    },
  });
});

test('a version 3 corner pin opens whole', async () => {
  expect(await restoreRecord(PIN_KEY, cornerPinRecord)).toEqual(
    cornerPinRecord.value,
  );
});

describe('an interrupted migration', () => {
  const VERSION_1_PIN_JSON = JSON.stringify(version1Records[PIN_KEY]);
  let storage;

  beforeEach(() => {
    storage = createTestStorage({
      [SPACE_KEY]: JSON.stringify(VERSION_1_SPACE),
      [PIN_KEY]: VERSION_1_PIN_JSON,
    });
  });

  test('gives the same pin after a restart that followed the space', async () => {
    const {pins} = await restoreState(storage);
    storage.entries.set(PIN_KEY, VERSION_1_PIN_JSON);

    expect((await restoreState(storage)).pins).toEqual(pins);
  });

  test('is saved by the first flush after a full disk', async () => {
    const setItem = jest
      .spyOn(storage, 'setItem')
      .mockRejectedValue(new Error('SQLITE_FULL'));
    const persistence = createPersistence(storage);
    const state = await persistence.restoreState(INITIAL_STATE);
    persistence.watchStore({getState: () => state, subscribe: jest.fn()});
    setItem.mockRestore();

    await persistence.flushState();

    expect(JSON.parse(storage.entries.get(PIN_KEY)).schemaVersion).toBe(3);
  });
});

test('every persisted collection has a fixture', () => {
  expect(new Set(RECORDS.map(([key]) => getKeyPrefix(key)))).toEqual(
    new Set(persistedCollections.map(getStorageName)),
  );
});
