// The fixtures are what released apps wrote. Never edit one: add a migration.
import version1Records from './__fixtures__/version1/records.json';
import version2Records from './__fixtures__/version2/records.json';
import {persistedCollections, rootReducer} from './slices';
import {createStatePersistence, getStorageName} from './statePersistence';
import {createTestStorage} from './__fixtures__/testStorage';

const RECORDS = [version1Records, version2Records].flatMap(Object.entries);
const SPACE_KEY = 'models/spaces/c7f4e384-8f56-46aa-b492-e4ea2f6115a6';
const VERSION_1_SPACE = version1Records[SPACE_KEY];

const getKeyPrefix = key => key.slice(0, key.lastIndexOf('/'));

/** Resolves to the value that the store holds after reading `record`. */
async function restoreRecord(key, record) {
  const persistence = createStatePersistence({
    keyValueStorage: createTestStorage({[key]: JSON.stringify(record)}),
    keyPrefix: '',
    collections: persistedCollections,
  });
  const state = await persistence.restoreState(
    rootReducer(undefined, {type: 'store/opened'}),
  );
  const {sliceName, field} = persistedCollections.find(
    collection => getStorageName(collection) === getKeyPrefix(key),
  );
  return state[sliceName][field][key.split('/').at(-1)];
}

test.each(RECORDS.filter(([, record]) => record !== VERSION_1_SPACE))(
  'opens the record %s whole',
  async (key, record) => {
    expect(await restoreRecord(key, record)).toEqual(record.value);
  },
);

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
      ...value,
      editCount: 1,
      syncedEditCount: 0,
      models: [
        {
          id: '283bb7fa1115d2df231a0f77:811aaa16d419556e00056879:bcd54329e3213186a1a5e29f:',
          elementRef,
          placement,
          viewState: {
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

    expect(await restoreRecord(SPACE_KEY, record)).toMatchObject({
      editCount: 0,
      syncedEditCount: 0,
    });
  });
});

test('every persisted collection has a fixture', () => {
  expect(new Set(RECORDS.map(([key]) => getKeyPrefix(key)))).toEqual(
    new Set(persistedCollections.map(getStorageName)),
  );
});
