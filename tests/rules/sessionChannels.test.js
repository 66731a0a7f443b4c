import {setUpRulesEnvironment} from './support/rulesEnvironment.js';
import {
  createPoseMessage,
  createSessionRecord,
  DOCUMENT_ID,
  LAYOUT,
  MODEL_ID,
  PARTICIPANT_IDS,
  SESSION_PATH,
  USER_IDS,
} from './support/sessionMessages.js';

const RESTRICTED_PATH = `${SESSION_PATH}/documents/${DOCUMENT_ID}`;
const ANNOTATIONS = {
  schemaVersion: 1,
  documentIds: [DOCUMENT_ID],
  selection: {modelId: MODEL_ID, partIds: Array(500).fill('part')},
  measurements: Array(8).fill('{}'),
};

const rules = setUpRulesEnvironment();

/** A former guest's leftover access must not count as membership. */
function seedSession({readerIds = PARTICIPANT_IDS, ...overrides} = {}) {
  const readableIdsByUserId = Object.fromEntries(
    [...readerIds, 'formerGuest'].map(userId => [userId, [DOCUMENT_ID]]),
  );
  return rules.seedDocuments({
    [SESSION_PATH]: createSessionRecord({
      readableIdsByUserId: {guest: [], ...readableIdsByUserId},
      ...overrides,
    }),
  });
}

function listAllowedUsers(channelPath, sendRequest) {
  return rules.listAllowedUsers(USER_IDS, (firestore, userId) =>
    sendRequest(firestore.doc(channelPath), userId),
  );
}

const getAnnotations = (channel, userId) =>
  channel.collection('annotations').doc(userId);
const getLayout = (channel, name) => channel.collection('layout').doc(name);

const REQUESTS = [
  [
    'listing annotations',
    PARTICIPANT_IDS,
    channel => channel.collection('annotations').get(),
  ],
  [
    'writing one’s own annotations',
    PARTICIPANT_IDS,
    (channel, id) => getAnnotations(channel, id).set(ANNOTATIONS),
  ],
  [
    'writing the guest’s annotations',
    ['guest'],
    channel => getAnnotations(channel, 'guest').set(ANNOTATIONS),
  ],
  [
    'writing the host’s annotations',
    ['host'],
    channel => getAnnotations(channel, 'host').set(ANNOTATIONS),
  ],
  [
    'deleting annotations',
    [],
    (channel, id) => getAnnotations(channel, id).delete(),
  ],
  [
    'listing poses',
    PARTICIPANT_IDS,
    channel => channel.collection('poses').get(),
  ],
  [
    'writing the guest’s pose',
    ['guest'],
    (channel, id) =>
      channel.collection('poses').doc('guest').set(createPoseMessage(id)),
  ],
  [
    'reading the layout',
    PARTICIPANT_IDS,
    channel => getLayout(channel, 'current').get(),
  ],
  [
    'writing the layout',
    ['host'],
    channel => getLayout(channel, 'current').set(LAYOUT),
  ],
  [
    'reading the drafts',
    PARTICIPANT_IDS,
    channel => getLayout(channel, 'drafts').get(),
  ],
  [
    'writing the drafts',
    ['host'],
    channel => getLayout(channel, 'drafts').set({json: '{}'}),
  ],
];

describe.each([
  ['the common', SESSION_PATH],
  ['a restricted', RESTRICTED_PATH],
])('in %s channel', (_name, channelPath) => {
  test.each(REQUESTS)(
    '%s is allowed for exactly %j',
    async (_title, expectedUserIds, sendRequest) => {
      await seedSession();

      expect(await listAllowedUsers(channelPath, sendRequest)).toEqual(
        expectedUserIds,
      );
    },
  );

  test.each([{state: 'ended'}, {expiresAt: new Date(0)}])(
    'a session with %j refuses every request',
    async overrides => {
      await seedSession(overrides);

      for (const [, , sendRequest] of REQUESTS) {
        expect(await listAllowedUsers(channelPath, sendRequest)).toEqual([]);
      }
    },
  );

  test.each([
    ['a further field', {role: 'host'}],
    [
      '5,001 parts',
      {selection: {modelId: MODEL_ID, partIds: Array(5001).fill('part')}},
    ],
    ['9 measurements', {measurements: Array(9).fill('{}')}],
    ['a document outside the session', {documentIds: ['b'.repeat(24)]}],
    [
      'a model outside the session',
      {selection: {modelId: 'other:model', partIds: []}},
    ],
  ])('annotations with %s are refused', async (_title, overrides) => {
    await seedSession();

    expect(
      await listAllowedUsers(channelPath, (channel, id) =>
        getAnnotations(channel, id).set({...ANNOTATIONS, ...overrides}),
      ),
    ).toEqual([]);
  });

  test('a layout from before a takeover is refused', async () => {
    await seedSession({hostEpoch: 1});

    expect(
      await listAllowedUsers(channelPath, channel =>
        getLayout(channel, 'current').set(LAYOUT),
      ),
    ).toEqual([]);
  });
});

describe('a guest without CAD access to a restricted channel', () => {
  beforeEach(() => seedSession({readerIds: ['host']}));

  test.each(REQUESTS)('is refused %s', async (_title, userIds, sendRequest) => {
    expect(await listAllowedUsers(RESTRICTED_PATH, sendRequest)).toEqual(
      userIds.filter(userId => userId !== 'guest'),
    );
  });

  test('cannot be granted access by any client', async () => {
    expect(
      await listAllowedUsers(SESSION_PATH, session =>
        session.update({'readableIdsByUserId.guest': [DOCUMENT_ID]}),
      ),
    ).toEqual([]);
  });
});
