// The fixture is what a released app wrote. Never edit it: add a migration.
import version1Records from './__fixtures__/version1/records.json';
import {persistedCollections, rootReducer} from './slices';
import {createStatePersistence} from './statePersistence';
import {createTestStorage} from './__fixtures__/testStorage';

test.each(Object.entries(version1Records))(
  'opens the version 1 record %s whole',
  async (key, record) => {
    const [sliceName, field, id] = key.split('/');
    const persistence = createStatePersistence({
      keyValueStorage: createTestStorage({[key]: JSON.stringify(record)}),
      keyPrefix: '',
      collections: persistedCollections,
    });

    const state = await persistence.restoreState(
      rootReducer(undefined, {type: 'store/opened'}),
    );

    expect(state[sliceName][field][id]).toEqual(record.value);
  },
);

test('every persisted collection has a fixture', () => {
  const fixtureCollections = Object.keys(version1Records).map(key =>
    key.slice(0, key.lastIndexOf('/')),
  );
  const collections = persistedCollections.map(
    ({sliceName, field}) => `${sliceName}/${field}`,
  );
  expect(new Set(fixtureCollections)).toEqual(new Set(collections));
});
