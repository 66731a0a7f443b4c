import {randomUUID} from 'node:crypto';

import {firestore} from '../../functions/admin.js';
import {createThread, expectRejection} from './support/comments.js';

describe('a write that Onshape applies after the reads of its retry', () => {
  test.each([
    ['comment', 'create', 1, ({postComment}, id) => postComment({id})],
    [
      'reply',
      'create',
      2,
      ({postComment, threadId}, id) => postComment({id, threadId}),
    ],
    ['edit', 'edit', 1, ({postComment, id}) => postComment({id, text: 'No'})],
    ['picture', 'attach', 1, ({attachPicture}) => attachPicture()],
    ['resolution', 'resolve', 1, ({resolveThread}, id) => resolveThread({id})],
  ])(
    'takes effect once: %s',
    async (_title, eventType, readCount, sendChange) => {
      const thread = await createThread();
      const id = randomUUID();
      await thread.injectPostFault({
        status: 504,
        applyAfterCallCount: readCount,
      });

      await expectRejection(sendChange(thread, id), 'cad/unavailable');
      await expectRejection(sendChange(thread, id), 'comment/lease-held');
      await sendChange(thread, id);

      expect(await thread.listEventTypes()).toEqual(['create', eventType]);
    },
  );
});

test('a timed-out post that never arrives is repeated once its lease has expired', async () => {
  const {postComment, injectPostFault, listEventTypes} = await createThread();
  const id = randomUUID();
  await injectPostFault({status: 504});
  await expectRejection(postComment({id}), 'cad/unavailable');
  await firestore
    .doc(`comments/${id}`)
    .update('writeStartTimes.create', new Date(Date.now() - 300_000));

  await postComment({id});

  expect(await listEventTypes()).toEqual(['create', 'create']);
});

test.each([
  [401, 'cad/token-expired'],
  [429, 'cad/rate-limited'],
  [500, 'cad/unavailable'],
])(
  'a post that ends with status %i is repeated at once',
  async (status, code) => {
    const {postComment, injectPostFault, listEventTypes} = await createThread();
    const id = randomUUID();
    await injectPostFault({status});
    await expectRejection(postComment({id}), code);

    await postComment({id});

    expect(await listEventTypes()).toEqual(['create', 'create']);
  },
);
