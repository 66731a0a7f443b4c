import {createObservableValue} from '../../features/models/__fixtures__/testStore';
import {createAccountDeletion} from '../createAccountDeletion';
import {createTestStorage} from './testStorage';

const USER_IDS = ['ada', 'bob'];

/** Returns a phone with a record, a file and CAD tokens of `ada` and of `bob`. */
export function createTestPhone() {
  const deletedUserIds = new Set();
  const server = {
    deletedUserIds,
    deleteAccount: jest.fn(async () => deletedUserIds.add('ada')),
    getAccountStatus: jest.fn(async ({userId}) => ({
      isDeleted: deletedUserIds.has(userId),
    })),
  };
  const keyValueStorage = createTestStorage(
    Object.fromEntries(USER_IDS.map(id => [`dryfit/${id}/pins/1`, '{}'])),
  );
  const paths = new Set(
    USER_IDS.flatMap(id => [`users/${id}`, `cadLink.${id}`]),
  );
  const removeDirectory = jest.fn(async path => paths.delete(path));

  async function startApp(signedInUserId) {
    const user = createObservableValue(null);
    const [connectivity, foreground, refusals] = [true, true, null].map(value =>
      createObservableValue(value),
    );
    const crashLog = {clearEntries: jest.fn(), recordError: jest.fn()};
    const accountDeletion = createAccountDeletion({
      appState: {
        isForeground: foreground.getValue,
        subscribe: foreground.subscribe,
      },
      auth: {
        getState: () => ({user: user.getValue(), isRestoring: false}),
        subscribe: user.subscribe,
        signOut: async () => user.setValue(null),
      },
      callFunction: (name, data) => server[name](data),
      crashLog,
      createFileStore: directory => ({
        removePath: () => removeDirectory(directory),
      }),
      createUserBackend: userId => ({
        cad: {removeLink: async () => paths.delete(`cadLink.${userId}`)},
      }),
      keyValueStorage,
      network: {
        isOnline: connectivity.getValue,
        subscribe: connectivity.subscribe,
      },
      subscribeToAccountRefusals: refusals.subscribe,
    });
    const outcomes = [];
    accountDeletion.watchAccounts(outcome => outcomes.push(outcome));
    user.setValue(signedInUserId && {id: signedInUserId});
    await jest.runAllTimersAsync();
    return {
      accountDeletion,
      connectivity,
      crashLog,
      foreground,
      outcomes,
      refusals,
      user,
    };
  }

  return {
    keyValueStorage,
    removeDirectory,
    server,
    startApp,
    listStoredData: userId =>
      [...keyValueStorage.entries.keys(), ...paths].filter(path =>
        path.includes(userId),
      ),
  };
}
