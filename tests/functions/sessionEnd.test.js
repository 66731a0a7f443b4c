import {firestore} from '../../functions/admin.js';
import {createGuest, createTestSession} from './support/index.js';

test('an open session has no end time', async () => {
  const {host, sessionId} = await createTestSession();
  expect(await host.callFunction('getSessionEnd', {sessionId})).toEqual({
    endedAt: null,
  });
});

test('the first end time outlasts a repeated end and the session’s record', async () => {
  const session = await createTestSession();
  const guest = await createGuest(session);
  const request = {sessionId: session.sessionId};
  const earliestMs = Date.now();
  await session.host.callFunction('endSession', request);
  const latestMs = Date.now();
  await session.host.callFunction('endSession', request);
  await firestore.doc(`sessions/${session.sessionId}`).delete();

  const {endedAt} = await guest.callFunction('getSessionEnd', request);

  expect(endedAt).toBeGreaterThanOrEqual(earliestMs);
  expect(endedAt).toBeLessThanOrEqual(latestMs);
});
