import {createSpaceDocument} from './support/createSpaceDocument.js';
import {setUpRulesEnvironment, SIGNED_OUT} from './support/rulesEnvironment.js';

const USER_IDS = [SIGNED_OUT, 'stranger', 'owner'];

const PROFILE = {id: 'owner', displayName: 'Designer', createdAt: new Date()};

const SPACE = createSpaceDocument();

const PIN = {
  schemaVersion: 1,
  ownerId: 'owner',
  documentId: 'a'.repeat(24),
  spaceId: 'space-1',
  createdAt: new Date(),
};

const rules = setUpRulesEnvironment();
const listAllowedUsers = sendRequest =>
  rules.listAllowedUsers(USER_IDS, sendRequest);
const canOwnerWrite = (path, data) =>
  rules.isAllowed('owner', firestore => firestore.doc(path).set(data));

describe.each([
  ['users/owner', PROFILE],
  ['spaces/owner_1', SPACE],
  ['pins/pin-1', PIN],
])('%s', (path, data) => {
  test('is created only by its owner', async () => {
    expect(
      await listAllowedUsers(firestore => firestore.doc(path).set(data)),
    ).toEqual(['owner']);
  });

  test('is updated only by its owner', async () => {
    await rules.seedDocuments({[path]: data});

    expect(
      await listAllowedUsers(firestore => firestore.doc(path).update(data)),
    ).toEqual(['owner']);
  });

  test('is read only by its owner', async () => {
    await rules.seedDocuments({[path]: data});

    expect(
      await listAllowedUsers(firestore => firestore.doc(path).get()),
    ).toEqual(['owner']);
  });

  test.each([
    ['read', reference => reference.get()],
    ['updated', reference => reference.update(data)],
    ['deleted', reference => reference.delete()],
  ])('is not %s by a deleted owner', async (_title, sendRequest) => {
    await rules.seedDocuments({[path]: data, 'deletedUsers/owner': {}});

    expect(
      await listAllowedUsers(firestore => sendRequest(firestore.doc(path))),
    ).toEqual([]);
  });

  test('is not created by a deleted owner', async () => {
    await rules.seedDocuments({'deletedUsers/owner': {}});

    expect(await canOwnerWrite(path, data)).toBe(false);
  });

  test('is created although another user is deleted', async () => {
    await rules.seedDocuments({'deletedUsers/stranger': {}});

    expect(await canOwnerWrite(path, data)).toBe(true);
  });

  test('is in a collection that nobody can list whole', async () => {
    expect(
      await listAllowedUsers(firestore => firestore.doc(path).parent.get()),
    ).toEqual([]);
  });

  test.each([{role: 'admin'}, {plan: 'pro'}])(
    'refuses the field %j',
    async field => {
      expect(await canOwnerWrite(path, {...data, ...field})).toBe(false);
    },
  );

  test.each(Object.keys(data))(
    'refuses a %s of the wrong type',
    async field => {
      expect(await canOwnerWrite(path, {...data, [field]: {}})).toBe(false);
    },
  );
});

describe.each([
  ['spaces', SPACE],
  ['pins', PIN],
])('a document in %s', (collectionName, data) => {
  const path = `${collectionName}/owner_1`;
  beforeEach(() => rules.seedDocuments({[path]: data}));

  test('is found by its owner’s query only', async () => {
    expect(
      await listAllowedUsers(firestore =>
        firestore
          .collection(collectionName)
          .where('ownerId', '==', 'owner')
          .get(),
      ),
    ).toEqual(['owner']);
  });

  test('cannot change owner', async () => {
    expect(
      await listAllowedUsers(firestore =>
        firestore.doc(path).set({...data, ownerId: 'stranger'}),
      ),
    ).toEqual([]);
  });

  test('is deleted only by its owner', async () => {
    expect(
      await listAllowedUsers(firestore => firestore.doc(path).delete()),
    ).toEqual(['owner']);
  });
});

test('a profile refuses a name over 100 characters', async () => {
  expect(
    await canOwnerWrite('users/owner', {
      ...PROFILE,
      displayName: 'x'.repeat(101),
    }),
  ).toBe(false);
});

test('a pin refuses anchor data', async () => {
  expect(await canOwnerWrite('pins/pin-1', {...PIN, anchorData: 'photo'})).toBe(
    false,
  );
});

describe('server records', () => {
  const RECORD = {authorId: 'owner', userId: 'owner', ownerId: 'owner'};
  const PRIVATE_PATHS = [
    'webhookSubscriptions/owner',
    'joinAttempts/owner',
    'sessionEnds/hash',
    'undeclared/owner',
  ];

  test('a comment record is read only by its author', async () => {
    await rules.seedDocuments({'comments/owner': RECORD});

    expect(
      await listAllowedUsers(firestore =>
        firestore.doc('comments/owner').get(),
      ),
    ).toEqual(['owner']);
  });

  test.each(PRIVATE_PATHS)('nobody reads %s', async path => {
    await rules.seedDocuments({[path]: RECORD});

    expect(
      await listAllowedUsers(firestore => firestore.doc(path).get()),
    ).toEqual([]);
  });

  test.each([...PRIVATE_PATHS, 'comments/owner'])(
    'nobody writes %s',
    async path => {
      expect(
        await listAllowedUsers(firestore => firestore.doc(path).set(RECORD)),
      ).toEqual([]);
    },
  );
});

describe.each(['deletedUsers', 'deletionReceipts'])('%s', collectionName => {
  const path = `${collectionName}/owner`;

  test('is created by no client', async () => {
    expect(
      await listAllowedUsers(firestore => firestore.doc(path).set({})),
    ).toEqual([]);
  });

  test.each([
    ['read', reference => reference.get()],
    ['listed', reference => reference.parent.get()],
    ['updated', reference => reference.update({expiresAt: new Date()})],
    ['deleted', reference => reference.delete()],
  ])('is %s by no client', async (_title, sendRequest) => {
    await rules.seedDocuments({[path]: {}});

    expect(
      await listAllowedUsers(firestore => sendRequest(firestore.doc(path))),
    ).toEqual([]);
  });
});
