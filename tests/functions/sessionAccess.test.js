import {firestore} from '../../functions/admin.js';
import {
  cadControl,
  createGuest,
  createTestSession,
  createTestUser,
} from './support/index.js';

/** Returns a session to which the host has added a document after a guest joined. */
async function createExtendedSession() {
  const session = await createTestSession();
  const {documentId, host, sessionId} = session;
  const guest = await createGuest(session);
  const addedId = host.documents.workbench.documentId;
  await host.callWithToken('setSessionDocuments', {
    sessionId,
    documentIds: [documentId, addedId],
  });
  const reference = firestore.doc(`sessions/${sessionId}`);
  return {
    ...session,
    guest,
    addedId,
    reference,
    verifyAccess: (user, id) =>
      user.callWithToken('verifySessionAccess', {sessionId, documentIds: [id]}),
    readGuestAccess: async () =>
      (await reference.get()).get('readableIdsByUserId')[guest.id],
  };
}

describe('verifySessionAccess', () => {
  test('grants an added document that the guest can read', async () => {
    const {addedId, documentId, guest, readGuestAccess, verifyAccess} =
      await createExtendedSession();
    await cadControl.shareDocument(addedId, guest.cadAccount.id);

    await verifyAccess(guest, addedId);

    expect(await readGuestAccess()).toEqual([documentId, addedId]);
  });

  test('denies an added document that the guest cannot read', async () => {
    const {addedId, documentId, guest, readGuestAccess, verifyAccess} =
      await createExtendedSession();

    expect(await verifyAccess(guest, addedId)).toEqual({
      deniedDocumentIds: [addedId],
    });
    expect(await readGuestAccess()).toEqual([documentId]);
  });

  test('revokes a document that is no longer shared', async () => {
    const {documentId, guest, readGuestAccess, verifyAccess} =
      await createExtendedSession();
    await cadControl.unshareDocument(documentId, guest.cadAccount.id);

    await verifyAccess(guest, documentId);

    expect(await readGuestAccess()).toEqual([]);
  });

  test('refuses a user who is not a participant', async () => {
    const {addedId, verifyAccess} = await createExtendedSession();

    await expect(
      verifyAccess(await createTestUser(), addedId),
    ).rejects.toMatchObject({code: 'session/not-found'});
  });
});

test('removing a document deletes the poses and annotations about it', async () => {
  const {addedId, documentId, host, reference, sessionId} =
    await createExtendedSession();
  const [annotations, poses] = ['annotations', 'poses'].map(name =>
    reference.collection(name),
  );
  for (const [userId, id] of Object.entries({
    outdated: documentId,
    current: addedId,
  })) {
    await annotations.doc(userId).set({documentIds: [id]});
    await poses.doc(userId).set({modelId: `${id}:workspace:element:`});
  }

  await host.callWithToken('setSessionDocuments', {
    sessionId,
    documentIds: [addedId],
  });

  for (const collection of [annotations, poses]) {
    expect((await collection.get()).docs.map(({id}) => id)).toEqual([
      'current',
    ]);
  }
});

test('repeating setSessionDocuments completes an interrupted deletion', async () => {
  const {addedId, documentId, host, reference, sessionId} =
    await createExtendedSession();
  const annotations = reference.collection('annotations');
  await annotations.doc(host.id).set({documentIds: [documentId]});
  await reference.update({documentIds: [addedId]});

  await host.callWithToken('setSessionDocuments', {
    sessionId,
    documentIds: [addedId],
  });

  expect((await annotations.get()).size).toBe(0);
});

test('the right code without CAD access never counts as a failed attempt', async () => {
  const {code} = await createTestSession();
  const user = await createTestUser();

  for (let index = 0; index < 11; index++) {
    await expect(
      user.callWithToken('joinSession', {code}),
    ).rejects.toMatchObject({code: 'session/no-cad-access'});
  }
});
