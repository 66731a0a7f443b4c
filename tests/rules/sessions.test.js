import {serverTimestamp} from 'firebase/firestore';

import {createLayoutEntry} from './support/createLayoutEntry.js';
import {setUpRulesEnvironment} from './support/rulesEnvironment.js';
import {
  createPoseMessage,
  createSessionRecord,
  LAYOUT,
  PARTICIPANT_IDS,
  SESSION_PATH,
  USER_IDS,
} from './support/sessionMessages.js';

const rules = setUpRulesEnvironment();

function seedSession(overrides) {
  return rules.seedDocuments({
    [SESSION_PATH]: createSessionRecord(overrides),
    [`${SESSION_PATH}/participants/host`]: {role: 'host'},
    [`${SESSION_PATH}/participants/guest`]: {role: 'guest'},
    // A leftover record must not count as membership.
    [`${SESSION_PATH}/participants/formerGuest`]: {role: 'guest'},
    [`${SESSION_PATH}/poses/guest`]: createPoseMessage('guest'),
    [`${SESSION_PATH}/layout/current`]: LAYOUT,
  });
}

/** `sendRequest` receives the session's reference and the requesting user's id. */
function listAllowedUsers(sendRequest) {
  return rules.listAllowedUsers(USER_IDS, (firestore, userId) =>
    sendRequest(firestore.doc(SESSION_PATH), userId),
  );
}

const getParticipant = (session, id) =>
  session.collection('participants').doc(id);
const getPoseMessageDocument = (session, id) =>
  session.collection('poses').doc(id);
const getLayout = session => session.collection('layout').doc('current');

const ALLOWED_REQUESTS = [
  ['reading the session', PARTICIPANT_IDS, session => session.get()],
  [
    'listing participants',
    PARTICIPANT_IDS,
    session => session.collection('participants').get(),
  ],
  [
    'listing pose messages',
    PARTICIPANT_IDS,
    session => session.collection('poses').get(),
  ],
  ['reading the layout', PARTICIPANT_IDS, session => getLayout(session).get()],
  [
    'writing one’s own pose message',
    PARTICIPANT_IDS,
    (session, id) =>
      getPoseMessageDocument(session, id).set(createPoseMessage(id)),
  ],
  [
    'writing the guest’s pose message',
    ['guest'],
    session =>
      getPoseMessageDocument(session, 'guest').set(createPoseMessage('guest')),
  ],
  [
    'updating one’s own presence',
    PARTICIPANT_IDS,
    (session, id) =>
      getParticipant(session, id).update({lastSeen: serverTimestamp()}),
  ],
  [
    'updating the guest’s presence',
    ['guest'],
    session =>
      getParticipant(session, 'guest').update({lastSeen: serverTimestamp()}),
  ],
  [
    'writing the layout and section',
    ['host'],
    session => getLayout(session).set(LAYOUT),
  ],
];

describe('in an open session', () => {
  beforeEach(() => seedSession());

  test.each(ALLOWED_REQUESTS)(
    '%s is allowed for exactly %j',
    async (_title, expectedUserIds, sendRequest) => {
      expect(await listAllowedUsers(sendRequest)).toEqual(expectedUserIds);
    },
  );

  test.each([
    ['lists sessions', session => session.parent.get()],
    [
      'looks up a code',
      session =>
        session.parent
          .where('code', '==', 'K7M2QX')
          .where('state', '==', 'open')
          .get(),
    ],
    [
      'lists pose messages across sessions',
      session => session.firestore.collectionGroup('poses').get(),
    ],
    ['creates a session', (session, id) => session.parent.add({hostId: id})],
    ['sets the host', (session, id) => session.update({hostId: id})],
    [
      'sets the participants',
      (session, id) => session.update({participantIds: [id]}),
    ],
    [
      'extends the session',
      session => session.update({expiresAt: new Date('2100-01-01')}),
    ],
    ['deletes the session', session => session.delete()],
    [
      'creates a participant',
      session => getParticipant(session, 'stranger').set({role: 'guest'}),
    ],
    [
      'makes the guest a host',
      session =>
        getParticipant(session, 'guest').update({
          role: 'host',
          lastSeen: serverTimestamp(),
        }),
    ],
    [
      'deletes a participant',
      session => getParticipant(session, 'guest').delete(),
    ],
    [
      'deletes a pose message',
      session => getPoseMessageDocument(session, 'guest').delete(),
    ],
    [
      'adds a field to the layout',
      session => getLayout(session).set({...LAYOUT, plan: 'pro'}),
    ],
    [
      'shares a fifth model',
      session =>
        getLayout(session).set({
          ...LAYOUT,
          models: [...LAYOUT.models, createLayoutEntry()],
        }),
    ],
    [
      'writes a second layout',
      session => session.collection('layout').add(LAYOUT),
    ],
  ])('nobody %s', async (_title, sendRequest) => {
    expect(await listAllowedUsers(sendRequest)).toEqual([]);
  });

  test('a pose message can have no pointer and no viewpoint', async () => {
    const poseMessage = createPoseMessage('guest', {
      modelId: null,
      partId: null,
      pointer: null,
      viewpoint: null,
    });

    expect(
      await listAllowedUsers(session =>
        getPoseMessageDocument(session, 'guest').set(poseMessage),
      ),
    ).toEqual(['guest']);
  });

  test.each([
    {userId: 'host'},
    {role: 'host'},
    {pointer: {x: 'a', y: 'b', z: 'c'}},
    {viewpoint: {position: [0, 0], quaternion: [0, 0, 0, 1]}},
    {sentAt: 'now'},
    {savedAt: new Date('2100-01-01')},
    {modelId: 'other:workspace:element:'},
  ])('a pose message with %j is refused', async overrides => {
    const poseMessage = createPoseMessage('guest', overrides);

    expect(
      await listAllowedUsers(session =>
        getPoseMessageDocument(session, 'guest').set(poseMessage),
      ),
    ).toEqual([]);
  });
});

describe.each([
  ['an ended', {state: 'ended'}],
  ['an expired', {expiresAt: new Date(Date.now() - 1000)}],
])('in %s session', (_state, overrides) => {
  beforeEach(() => seedSession(overrides));

  test.each(ALLOWED_REQUESTS)(
    '%s is refused for everyone',
    async (_title, _userIds, sendRequest) => {
      expect(await listAllowedUsers(sendRequest)).toEqual([]);
    },
  );
});

describe.each([
  ['guest', 'host'],
  ['host', 'guest'],
])('a deleted %s', (deletedUserId, otherUserId) => {
  beforeEach(async () => {
    await seedSession();
    await rules.seedDocuments({[`deletedUsers/${deletedUserId}`]: {}});
  });

  test('cannot read the session', async () => {
    expect(await listAllowedUsers(session => session.get())).toEqual([
      otherUserId,
    ]);
  });

  test('cannot write a pose message', async () => {
    expect(
      await listAllowedUsers((session, userId) =>
        session.collection('poses').doc(userId).set(createPoseMessage(userId)),
      ),
    ).toEqual([otherUserId]);
  });
});
