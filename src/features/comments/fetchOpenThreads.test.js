import {AppError} from 'dryfit-functions/shared/AppError';

import {getRepliesQueryKey, getThreadsQueryKey} from '../../queries/comments';
import {createElementRef} from '../models/__fixtures__/testStore';
import {fetchOpenThreads} from './fetchOpenThreads';
import {startTestOutbox} from './outbox/__fixtures__/testOutbox';

const GEAR_DRIVE = createElementRef('Gear drive');
const {documentId} = GEAR_DRIVE;
const THREAD = {id: 'cad-0', cadCommentId: 'cad-0', replyCount: 2};
const REPLIES = [
  {id: 'cad-1', text: 'Yes'},
  {id: 'cad-2', text: 'Done'},
];

/** Starts an app whose requests fail with `errorCode`, if one is given. */
async function startApp(errorCode) {
  const app = await startTestOutbox(async (_parameters, operation) => {
    if (errorCode) {
      throw new AppError(errorCode, `${operation} failed.`);
    }
    return {comments: operation === 'listReplies' ? REPLIES : [THREAD]};
  });
  app.stopOutbox();
  const {dispatch} = app.store;
  const cacheFirstReply = () =>
    dispatch((_dispatch, _getState, {queryClient}) => {
      queryClient.setQueryData(getThreadsQueryKey(documentId), [THREAD], {
        updatedAt: 1000,
      });
      queryClient.setQueryData(getRepliesQueryKey(documentId, 'cad-0'), [
        REPLIES[0],
      ]);
    });
  return {
    ...app,
    cacheFirstReply,
    fetchThreads: () => dispatch(fetchOpenThreads(documentId)),
  };
}

beforeEach(() => jest.useFakeTimers());

test('lists replies that are newer than the cached ones', async () => {
  const app = await startApp();
  app.cacheFirstReply();
  expect(await app.fetchThreads()).toMatchObject({
    cachedAt: null,
    threads: [{replies: REPLIES, missingReplyCount: 0}],
  });
});

test('omits a thread with an unsent resolution', async () => {
  const app = await startApp();
  app.setResolved(GEAR_DRIVE, THREAD, true);
  expect((await app.fetchThreads()).threads).toEqual([]);
});

test('returns the cache offline, and counts the missing replies', async () => {
  const app = await startApp('network/unreachable');
  app.cacheFirstReply();
  expect(await app.fetchThreads()).toMatchObject({
    cachedAt: 1000,
    threads: [{replies: [REPLIES[0]], missingReplyCount: 1}],
  });
});

test('rejects offline without a cache', async () => {
  const app = await startApp('network/unreachable');
  await expect(app.fetchThreads()).rejects.toThrow('listComments failed.');
});

test('does not return the cache after a loss of access', async () => {
  const app = await startApp('cad/no-access');
  app.cacheFirstReply();
  await expect(app.fetchThreads()).rejects.toThrow('listComments failed.');
});
