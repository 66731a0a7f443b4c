// The fixture is what the server of release 2.0.0 wrote. Never edit it.
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {pick} from 'es-toolkit';

import {firestore} from '../../functions/admin.js';
import {BRACKET, createReview} from './support/comments.js';
import {createGuest, createTestSession} from './support/index.js';

const FIXTURE = JSON.parse(
  readFileSync(
    new URL('__fixtures__/version2/firestore.json', import.meta.url),
  ),
);

/** Replaces the document at `path` with `recordedData`, except for its `keptFieldNames`. */
async function replaceDocument(path, recordedData, keptFieldNames) {
  const reference = firestore.doc(path);
  const data = (await reference.get()).data();
  await reference.set({...recordedData, ...pick(data, keptFieldNames)});
  return reference;
}

describe.each([
  ['lost its response', {dropReply: true}],
  ['did not reach Onshape', {status: 503}],
])('a comment whose attempt under 2.0.0 %s', (_title, fault) => {
  test('is listed once, on its part, after a retry', async () => {
    const {injectPostFault, listComments, postComment} = await createReview();
    const comment = {id: randomUUID(), ...BRACKET};
    await injectPostFault(fault);
    await expect(postComment(comment)).rejects.toThrow();
    await replaceDocument(`comments/${comment.id}`, FIXTURE.deliveryRecord, [
      'authorId',
      'documentId',
      'createdAt',
      'attemptedAt',
    ]);

    await postComment(comment);

    expect(await listComments()).toMatchObject([comment]);
  });
});

describe('a session that was opened under 2.0.0', () => {
  let session;
  let guest;
  let reference;

  beforeEach(async () => {
    session = await createTestSession();
    guest = await createGuest(session);
    reference = await replaceDocument(
      `sessions/${session.sessionId}`,
      FIXTURE.session,
      [
        'code',
        'hostId',
        'participantIds',
        'documentIds',
        'createdAt',
        'expiresAt',
      ],
    );
  });

  test('records the CAD access of a guest who had joined', async () => {
    const {sessionId, documentId} = session;

    await guest.callWithToken('verifySessionAccess', {
      sessionId,
      documentIds: [documentId],
    });

    expect((await reference.get()).get('readableIdsByUserId')).toEqual({
      [guest.id]: [documentId],
    });
  });

  test('can be joined again', async () => {
    const {sessionId, code} = session;

    expect(await guest.callWithToken('joinSession', {code})).toMatchObject({
      sessionId,
      role: 'guest',
      hostEpoch: 0,
    });
  });

  test('can be taken over by the host’s second phone', async () => {
    const {host, sessionId} = session;

    expect(
      await host.callFunction('takeOverSession', {sessionId}),
    ).toMatchObject({hostEpoch: 1});
  });

  test('can be left', async () => {
    const {host, sessionId} = session;

    await guest.callFunction('leaveSession', {sessionId});

    expect((await reference.get()).get('participantIds')).toEqual([host.id]);
  });
});
