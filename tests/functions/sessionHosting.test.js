import {firestore} from '../../functions/admin.js';
import {
  callFunction,
  createGuest,
  createTestSession,
  createTestUser,
} from './support/index.js';

async function listOpenCodes(host) {
  const {docs} = await firestore
    .collection('sessions')
    .where('hostId', '==', host.id)
    .where('state', '==', 'open')
    .get();
  return docs.map(document => document.get('code'));
}

describe('createSession', () => {
  test('returns one session for two concurrent calls', async () => {
    const host = await createTestUser({samples: ['wallBracket']});
    const request = {documentIds: [host.documents.wallBracket.documentId]};

    const [first, second] = await Promise.all([
      host.callWithToken('createSession', request),
      host.callWithToken('createSession', request),
    ]);

    expect(second.code).toBe(first.code);
    expect(await listOpenCodes(host)).toEqual([first.code]);
  });

  test('ends the session that the caller hosted before', async () => {
    const {host} = await createTestSession();

    const {code} = await host.callWithToken('createSession', {
      documentIds: [host.documents.workbench.documentId],
    });

    expect(await listOpenCodes(host)).toEqual([code]);
  });
});

describe('takeOverSession', () => {
  test('keeps the code and increments hostEpoch', async () => {
    const {code, host, sessionId} = await createTestSession();

    expect(
      await host.callFunction('takeOverSession', {sessionId}),
    ).toMatchObject({code, hostEpoch: 1});
  });

  test('refuses a guest', async () => {
    const session = await createTestSession();
    const guest = await createGuest(session);

    await expect(
      guest.callFunction('takeOverSession', {sessionId: session.sessionId}),
    ).rejects.toMatchObject({code: 'session/not-host'});
  });
});

describe('endSessionByToken', () => {
  test('ends the session without a sign-in', async () => {
    const {endToken, host, sessionId} = await createTestSession();

    await callFunction('endSessionByToken', {sessionId, endToken});

    expect(await listOpenCodes(host)).toEqual([]);
  });

  test('ignores the hash that participants can read', async () => {
    const {code, host, sessionId} = await createTestSession();
    const snapshot = await firestore.doc(`sessions/${sessionId}`).get();

    await callFunction('endSessionByToken', {
      sessionId,
      endToken: snapshot.get('endTokenHash'),
    });

    expect(await listOpenCodes(host)).toEqual([code]);
  });

  test('ignores the token of a phone that no longer hosts', async () => {
    const {code, endToken, host, sessionId} = await createTestSession();
    await host.callFunction('takeOverSession', {sessionId});

    await callFunction('endSessionByToken', {sessionId, endToken});

    expect(await listOpenCodes(host)).toEqual([code]);
  });
});
