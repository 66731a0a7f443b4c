import {firestore} from '../../functions/admin.js';
import {deleteExpiredSessions} from '../../functions/sessions/deleteExpiredSessions.js';
import {notifyCommentPosted} from '../../functions/sessions/notifyCommentPosted.js';
import {
  cadControl,
  createGuest,
  createInvitedUser,
  createTestSession,
  createTestUser,
} from './support/index.js';
import {scanFirestore} from './support/scanFirestore.js';

const UNKNOWN_CODE = 'AAAAAA';

const getSessionPath = ({sessionId}) => `sessions/${sessionId}`;

async function readSession(session) {
  return (await firestore.doc(getSessionPath(session)).get()).data();
}

async function readParticipants(session) {
  const {docs} = await firestore
    .collection(`${getSessionPath(session)}/participants`)
    .orderBy('joinedAt')
    .get();
  return docs.map(document => document.data());
}

function expireSession(session) {
  return firestore
    .doc(getSessionPath(session))
    .update({expiresAt: new Date(Date.now() - 1000)});
}

function joinSession(user, code) {
  return user.callWithToken('joinSession', {code});
}

/** Returns a session with a guest, that guest's poses and annotations, and a layout. */
async function createSessionWithContent() {
  const session = await createTestSession();
  const guest = await createGuest(session);
  for (const channelPath of ['', '/documents/added']) {
    for (const name of ['annotations', 'poses']) {
      await firestore
        .doc(`${getSessionPath(session)}${channelPath}/${name}/${guest.id}`)
        .set({});
    }
  }
  await firestore.doc(`${getSessionPath(session)}/layout/current`).set({});
  return {...session, guest, request: {sessionId: session.sessionId}};
}

describe('createSession', () => {
  test('expires 8 hours after its creation', async () => {
    const {createdAt, expiresAt} = await readSession(await createTestSession());

    expect(expiresAt.toMillis() - createdAt.toMillis()).toBe(28_800_000);
  });

  test('refuses a document that the host cannot read', async () => {
    const {documentId} = await createTestSession();
    const stranger = await createTestUser();

    await expect(
      stranger.callWithToken('createSession', {documentIds: [documentId]}),
    ).rejects.toMatchObject({code: 'session/no-cad-access'});
  });
});

describe('joinSession', () => {
  test('adds a guest after the host', async () => {
    const session = await createTestSession();

    await createGuest(session, 'Supplier');

    expect(await readParticipants(session)).toMatchObject([
      {displayName: 'Designer', role: 'host'},
      {displayName: 'Supplier', role: 'guest'},
    ]);
  });

  test('accepts lower case, spaces and dashes', async () => {
    const session = await createTestSession();
    const code = session.code.toLowerCase();

    const {sessionId} = await joinSession(
      await createInvitedUser(session),
      ` ${code.slice(0, 3)} - ${code.slice(3)} `,
    );

    expect(sessionId).toBe(session.sessionId);
  });

  test('leaves the role of a participant who joins again', async () => {
    const session = await createTestSession();

    await joinSession(session.host, session.code);

    expect(await readParticipants(session)).toMatchObject([{role: 'host'}]);
  });

  test('does not find a wrong code', async () => {
    await expect(
      joinSession(await createTestUser(), UNKNOWN_CODE),
    ).rejects.toMatchObject({code: 'session/not-found'});
  });

  test('does not find an ended session', async () => {
    const {host, guest, code, request} = await createSessionWithContent();
    await host.callFunction('endSession', request);

    await expect(joinSession(guest, code)).rejects.toMatchObject({
      code: 'session/not-found',
    });
  });

  test('does not find an expired session', async () => {
    const session = await createTestSession();
    await expireSession(session);

    await expect(createGuest(session)).rejects.toMatchObject({
      code: 'session/not-found',
    });
  });

  test('does not admit a user without CAD access', async () => {
    const session = await createTestSession();

    await expect(
      joinSession(await createTestUser(), session.code),
    ).rejects.toMatchObject({
      code: 'session/no-cad-access',
      message: expect.not.stringContaining(session.documentId),
    });
    expect((await readSession(session)).participantIds).toEqual([
      session.host.id,
    ]);
  });

  test('refuses even the right code after ten attempts', async () => {
    const session = await createTestSession();
    const user = await createInvitedUser(session);
    for (let index = 0; index < 10; index++) {
      await expect(joinSession(user, UNKNOWN_CODE)).rejects.toMatchObject({
        code: 'session/not-found',
      });
    }

    await expect(joinSession(user, session.code)).rejects.toMatchObject({
      code: 'session/too-many-attempts',
    });
  });

  test('admits a user again once the attempt window has passed', async () => {
    const session = await createTestSession();
    const user = await createInvitedUser(session);
    await firestore
      .doc(`joinAttempts/${user.id}`)
      .set({attemptCount: 10, expiresAt: new Date(Date.now() - 1000)});

    expect(await joinSession(user, session.code)).toMatchObject({
      role: 'guest',
    });
  });

  test('is full once twelve participants have distinct colours', async () => {
    const session = await createTestSession();
    for (let index = 1; index < 12; index++) {
      await createGuest(session);
    }
    const colors = (await readParticipants(session)).map(({color}) => color);

    expect(new Set(colors).size).toBe(12);
    await expect(createGuest(session)).rejects.toMatchObject({
      code: 'session/full',
    });
  });
});

describe('leaveSession', () => {
  test('removes every record of the guest from the session', async () => {
    const {guest, request} = await createSessionWithContent();

    await guest.callFunction('leaveSession', request);

    expect(await scanFirestore(guest.id)).toEqual([`joinAttempts/${guest.id}`]);
  });

  test('deletes the content of a session that has expired', async () => {
    const session = await createSessionWithContent();
    await expireSession(session);

    await session.guest.callFunction('leaveSession', session.request);

    expect(await scanFirestore(session.sessionId)).toEqual([
      getSessionPath(session),
    ]);
  });
});

describe('endSession', () => {
  test('deletes the participants, poses and layout', async () => {
    const session = await createSessionWithContent();

    await session.host.callFunction('endSession', session.request);

    expect(await scanFirestore(session.sessionId)).toEqual([
      getSessionPath(session),
    ]);
  });

  test('can be repeated', async () => {
    const session = await createSessionWithContent();
    await session.host.callFunction('endSession', session.request);

    await session.host.callFunction('endSession', session.request);

    expect((await readSession(session)).state).toBe('ended');
  });

  test('refuses a guest', async () => {
    const {guest, request} = await createSessionWithContent();

    await expect(
      guest.callFunction('endSession', request),
    ).rejects.toMatchObject({code: 'session/not-host'});
  });
});

describe('setSessionDocuments', () => {
  test('makes a later guest need access to the added document', async () => {
    const session = await createTestSession();
    const {host, sessionId, documentId} = session;

    await host.callWithToken('setSessionDocuments', {
      sessionId,
      documentIds: [documentId, host.documents.workbench.documentId],
    });

    await expect(createGuest(session)).rejects.toMatchObject({
      code: 'session/no-cad-access',
    });
  });

  test('refuses a guest', async () => {
    const {guest, sessionId, documentId} = await createSessionWithContent();

    await expect(
      guest.callWithToken('setSessionDocuments', {
        sessionId,
        documentIds: [documentId],
      }),
    ).rejects.toMatchObject({code: 'session/not-host'});
  });
});

test('deleteExpiredSessions deletes only expired sessions', async () => {
  const expiredSession = await createSessionWithContent();
  const openSession = await createTestSession();
  await expireSession(expiredSession);

  await deleteExpiredSessions();

  expect(await scanFirestore(expiredSession.sessionId)).toEqual([]);
  expect((await readSession(openSession)).state).toBe('open');
});

test('notifyCommentPosted reaches only sessions that show the document', async () => {
  const session = await createTestSession();
  const otherSession = await createTestSession();

  await notifyCommentPosted(session.documentId);

  expect((await readSession(session)).commentEventCount).toBe(1);
  expect((await readSession(otherSession)).commentEventCount).toBe(0);
});

test('a comment written in the CAD system notifies the session', async () => {
  const session = await createTestSession();
  await session.host.callOperation(
    'getMicroversion',
    session.host.documents.wallBracket,
  );

  await cadControl.addComment(session.documentId, {
    message: 'Thicker, please.',
  });

  expect((await readSession(session)).commentEventCount).toBe(1);
});
