import {createTestPhone} from './__fixtures__/testAccounts';

const UNREACHABLE = {code: 'network/unreachable'};
const ADA_DATA = ['dryfit/ada/pins/1', 'users/ada', 'cadLink.ada'];

let phone;
let server;

beforeEach(() => {
  jest.useFakeTimers();
  phone = createTestPhone();
  server = phone.server;
});

describe('deleteAccount', () => {
  let app;
  const deleteAccount = () => app.accountDeletion.deleteAccount('ada');

  beforeEach(async () => {
    app = await phone.startApp('ada');
  });

  test('erases the records, files and CAD link of that user only', async () => {
    await deleteAccount();
    expect(phone.listStoredData('ada')).toEqual([]);
    expect(phone.listStoredData('bob')).toHaveLength(3);
  });

  test('signs the user out', async () => {
    await deleteAccount();
    expect(app.user.getValue()).toBeNull();
  });

  test('clears the crash log', async () => {
    await deleteAccount();
    expect(app.crashLog.clearEntries).toHaveBeenCalled();
  });

  test('erases what the open scope writes while it closes', async () => {
    app.accountDeletion.registerScope({
      services: {user: {id: 'ada'}, cad: {removeLink: jest.fn()}},
      closeScope: () => phone.keyValueStorage.setItem('dryfit/ada/late', '{}'),
    });
    await deleteAccount();
    expect(await phone.keyValueStorage.getAllKeys()).toEqual([
      'dryfit/bob/pins/1',
    ]);
  });

  test('succeeds on a full disk', async () => {
    phone.keyValueStorage.setItem = () =>
      Promise.reject(new Error('SQLITE_FULL'));
    await deleteAccount();
    expect(phone.listStoredData('ada')).toEqual([]);
  });

  test('keeps everything when the request does not arrive', async () => {
    server.deleteAccount.mockRejectedValue(UNREACHABLE);
    await expect(deleteAccount()).rejects.toBe(UNREACHABLE);
    expect(phone.listStoredData('ada')).toEqual(ADA_DATA);
  });

  test('succeeds when only the reply is lost', async () => {
    server.deleteAccount.mockImplementation(async () => {
      server.deletedUserIds.add('ada');
      throw UNREACHABLE;
    });
    await deleteAccount();
    expect(phone.listStoredData('ada')).toEqual([]);
  });
});

describe('a restart during a deletion', () => {
  beforeEach(async () => {
    server.deleteAccount.mockReturnValue(new Promise(() => {}));
    (await phone.startApp('ada')).accountDeletion.deleteAccount('ada');
    await jest.runAllTimersAsync();
  });

  test.each(['ada', null])(
    'that arrived erases the phone and reports it, with user %s signed in',
    async signedInUserId => {
      server.deletedUserIds.add('ada');
      const {outcomes} = await phone.startApp(signedInUserId);
      expect(phone.listStoredData('ada')).toEqual([]);
      expect(outcomes).toEqual(['deleted']);
    },
  );

  test('that never arrived erases nothing', async () => {
    await phone.startApp('ada');
    expect(phone.listStoredData('ada')).toEqual(ADA_DATA);
  });

  test('that never arrived is reported once', async () => {
    const runs = [await phone.startApp('ada'), await phone.startApp('ada')];
    expect(runs.map(({outcomes}) => outcomes)).toEqual([['notDeleted'], []]);
  });

  test('erases nothing while the server is unreachable', async () => {
    server.getAccountStatus.mockRejectedValue(UNREACHABLE);
    await phone.startApp('ada');
    expect(phone.listStoredData('ada')).toEqual(
      expect.arrayContaining(ADA_DATA),
    );
  });
});

describe('a deletion on another phone', () => {
  test.each([
    ['a function refuses the user', app => app.refusals.setValue(null)],
    ['Firebase ends the session', app => app.user.setValue(null)],
    ['the app returns to the foreground', app => app.foreground.setValue(true)],
    ['the phone reconnects', app => app.connectivity.setValue(true)],
  ])(
    'signs this one out and erases it when %s',
    async (_title, triggerEvent) => {
      const app = await phone.startApp('ada');
      server.deletedUserIds.add('ada');
      triggerEvent(app);
      await jest.runAllTimersAsync();
      expect(app.user.getValue()).toBeNull();
      expect(phone.listStoredData('ada')).toEqual([]);
    },
  );

  test('is erased silently while another user is signed in', async () => {
    server.deletedUserIds.add('ada');
    const {outcomes, user} = await phone.startApp('bob');
    expect(phone.listStoredData('ada')).toEqual([]);
    expect([outcomes, user.getValue()]).toEqual([[], {id: 'bob'}]);
  });

  test('is not reported to another user who has just signed out', async () => {
    const {accountDeletion, outcomes, user} = await phone.startApp('bob');
    accountDeletion.registerScope({services: {user: {id: 'bob'}}});
    server.deletedUserIds.add('ada');
    user.setValue(null);
    await jest.runAllTimersAsync();
    expect(outcomes).toEqual([]);
  });

  test('repeats an erase that failed', async () => {
    server.deletedUserIds.add('ada');
    phone.removeDirectory.mockRejectedValueOnce(new Error('EIO'));
    await phone.startApp(null);
    expect(phone.listStoredData('ada')).toContain('users/ada');
    await phone.startApp(null);
    expect(phone.listStoredData('ada')).toEqual([]);
  });
});

test('a session that a password change ended erases nothing', async () => {
  const app = await phone.startApp('ada');
  app.user.setValue(null);
  await jest.runAllTimersAsync();
  expect(phone.listStoredData('ada')).toEqual(ADA_DATA);
});
