import {AppError} from 'dryfit-functions/shared/AppError';

import {createElementRef} from '../../models/__fixtures__/testStore';
import {entryRetried} from '../commentsSlice';
import {startTestOutbox} from './__fixtures__/testOutbox';

const GEAR_DRIVE = createElementRef('Gear drive');
const QUERY_KEY = ['comments', GEAR_DRIVE.documentId, 'threads'];
const UNREACHABLE = new AppError('network/unreachable', 'No route');
const LEASE_MS = 300_000;
const LAST_ATTEMPT_TIME_MS = 155_000;

/** Writes a comment whose sends fail up to `attemptNumber`, which keeps its lease. */
async function writeCrashingComment({attemptNumber, leaseMs = LEASE_MS}) {
  let sendCount = 0;
  let leaseStartMs;
  const app = await startTestOutbox(async () => {
    sendCount += 1;
    if (sendCount <= attemptNumber) {
      leaseStartMs = Date.now();
      throw UNREACHABLE;
    }
    const elapsedMs = Date.now() - leaseStartMs;
    if (elapsedMs < leaseMs) {
      const retryAfterMs = LEASE_MS - elapsedMs;
      throw new AppError('comment/lease-held', '', {retryAfterMs});
    }
    return {cadCommentId: 'cad-1'};
  });
  app.queryClient.setQueryData(QUERY_KEY, []);
  await app.writeComment('A', GEAR_DRIVE);
  return app;
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [1, 0],
  [2, 5_000],
  [3, 35_000],
])(
  'after a crash in attempt %i, delivers when the lease expires',
  async (attemptNumber, crashTimeMs) => {
    const app = await writeCrashingComment({attemptNumber});
    await jest.advanceTimersByTimeAsync(crashTimeMs + LEASE_MS - 1);
    expect(app.getOutbox()).toMatchObject([{syncState: 'pending'}]);
    await jest.advanceTimersByTimeAsync(1);
    expect(app.getOutbox()).toEqual([]);
  },
);

test('delivers within 30 s of a lease that is released early', async () => {
  const app = await writeCrashingComment({attemptNumber: 1, leaseMs: 40_000});
  await jest.advanceTimersByTimeAsync(70_000);
  expect(app.getOutbox()).toEqual([]);
});

describe('after a crash in the last attempt', () => {
  test('invalidates the listing, which may contain the comment', async () => {
    const {queryClient} = await writeCrashingComment({attemptNumber: 4});
    await jest.advanceTimersByTimeAsync(LAST_ATTEMPT_TIME_MS);
    expect(queryClient.getQueryState(QUERY_KEY).isInvalidated).toBe(true);
  });

  test('one Retry delivers when the lease expires', async () => {
    const app = await writeCrashingComment({attemptNumber: 4});
    await jest.advanceTimersByTimeAsync(LAST_ATTEMPT_TIME_MS);
    app.store.dispatch(entryRetried(app.getOutbox()[0].id));
    await jest.advanceTimersByTimeAsync(LEASE_MS);
    expect(app.getOutbox()).toEqual([]);
  });
});
