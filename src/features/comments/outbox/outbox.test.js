import {AppError} from 'dryfit-functions/shared/AppError';

import {createElementRef} from '../../models/__fixtures__/testStore';
import {
  commentsListed,
  draftChanged,
  entryRetried,
  selectDraft,
} from '../commentsSlice';
import {startTestOutbox} from './__fixtures__/testOutbox';

const GEAR_DRIVE = createElementRef('Gear drive');
const WORKBENCH = createElementRef('Workbench');
const {documentId} = GEAR_DRIVE;
const UNREACHABLE = new AppError('network/unreachable', 'No route');
const ALL_RETRIES_MS = 155_000;

/** Starts an outbox whose server rejects the texts in `errorsByText`. */
async function startApp(errorsByText = {}) {
  const deliveredTexts = [];
  const postComment = jest.fn(async ({text}) => {
    if (errorsByText[text]) {
      throw errorsByText[text];
    }
    return {cadCommentId: `cad-${deliveredTexts.push(text)}`};
  });
  const app = await startTestOutbox(postComment);
  async function writeComment(text, elementRef = GEAR_DRIVE) {
    await app.writeComment(text, elementRef);
    await advanceTime(0);
  }
  return {...app, writeComment, postComment, deliveredTexts};
}

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);
const getDraftText = app => selectDraft(app.store.getState(), documentId).text;

beforeEach(() => jest.useFakeTimers());

describe('submitting', () => {
  test('delivers the trimmed text and empties the outbox', async () => {
    const app = await startApp();
    await app.writeComment('  Too thin \n');
    expect(app.deliveredTexts).toEqual(['Too thin']);
    expect(app.getOutbox()).toEqual([]);
  });

  test('keeps the draft and sends nothing when the disk is full', async () => {
    const app = await startApp();
    app.storage.setItem = () => Promise.reject(new Error('SQLITE_FULL'));
    await expect(app.writeComment('Too thin')).rejects.toMatchObject({
      code: 'storage/full',
    });
    await advanceTime(ALL_RETRIES_MS);
    expect(getDraftText(app)).toBe('Too thin');
    expect(app.postComment).not.toHaveBeenCalled();
  });

  test('a double tap sends one comment', async () => {
    const app = await startApp();
    await Promise.all([app.writeComment('Yes'), app.writeComment('Yes')]);
    expect(app.deliveredTexts).toEqual(['Yes']);
  });

  test('text typed during the write stays in the draft', async () => {
    const app = await startApp();
    const writing = app.writeComment('Yes');
    app.store.dispatch(draftChanged({documentId, text: 'YesAlso'}));
    await writing;
    expect(getDraftText(app)).toBe('Also');
  });

  test('a delivered comment joins the cached listing, which stays stale', async () => {
    const app = await startApp();
    await app.writeComment('Yes');
    expect(
      app.queryClient.getQueryState(['comments', documentId, 'threads']),
    ).toMatchObject({
      data: [{text: 'Yes', authorName: 'Ada', cadCommentId: 'cad-1'}],
      dataUpdatedAt: 0,
    });
  });
});

describe('retrying', () => {
  test('retries after 5 s, 30 s and 2 min', async () => {
    const app = await startApp();
    const startMs = Date.now();
    const attemptTimesMs = [];
    app.postComment.mockImplementation(async () => {
      attemptTimesMs.push(Date.now() - startMs);
      throw UNREACHABLE;
    });
    await app.writeComment('A');
    await advanceTime(3_600_000);
    expect(attemptTimesMs).toEqual([0, 5_000, 35_000, 155_000]);
  });

  test('is pending until the last retry fails', async () => {
    const app = await startApp({A: UNREACHABLE});
    await app.writeComment('A');
    await advanceTime(ALL_RETRIES_MS - 1);
    expect(app.getOutbox()).toMatchObject([{syncState: 'pending'}]);
    await advanceTime(1);
    expect(app.getOutbox()).toMatchObject([{syncState: 'failed'}]);
  });

  test('reports a failure once, not for each attempt', async () => {
    const app = await startApp({A: UNREACHABLE});
    await app.writeComment('A');
    await advanceTime(ALL_RETRIES_MS);
    expect(app.getFailureCount()).toBe(1);
  });

  test('fails at once without comment permission', async () => {
    const app = await startApp({A: new AppError('comment/not-permitted', '')});
    await app.writeComment('A');
    expect(app.getOutbox()).toMatchObject([
      {syncState: 'failed', errorCode: 'comment/not-permitted'},
    ]);
  });

  test('waits for a Retry-After that exceeds the backoff', async () => {
    const error = new AppError('cad/rate-limited', '', {retryAfterMs: 450_000});
    const app = await startApp({A: error});
    await app.writeComment('A');
    await advanceTime(449_999);
    expect(app.postComment).toHaveBeenCalledTimes(1);
    await advanceTime(1);
    expect(app.postComment).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['Retry', id => entryRetried(id)],
    ['finding it in Onshape', id => commentsListed([{id}])],
  ])(
    '%s resends a failed comment under its id',
    async (_title, createAction) => {
      const app = await startApp({A: UNREACHABLE});
      await app.writeComment('A');
      await advanceTime(ALL_RETRIES_MS);
      const [{id}] = app.getOutbox();
      app.postComment.mockClear();
      app.store.dispatch(createAction(id));
      expect(app.postComment.mock.calls).toMatchObject([[{id}, 'postComment']]);
    },
  );
});

describe('order', () => {
  test('a pending comment blocks later ones of its document only', async () => {
    const app = await startApp({A: UNREACHABLE});
    await app.writeComment('A');
    await app.writeComment('B');
    await app.writeComment('C', WORKBENCH);
    expect(app.deliveredTexts).toEqual(['C']);
  });

  test('a failed comment does not block later ones', async () => {
    const app = await startApp({A: UNREACHABLE});
    await app.writeComment('A');
    await app.writeComment('B');
    await advanceTime(ALL_RETRIES_MS);
    expect(app.deliveredTexts).toEqual(['B']);
  });

  test('survives a restart and a clock that is set back', async () => {
    const app = await startApp();
    app.setOnline(false);
    await app.writeComment('A');
    jest.setSystemTime(Date.now() - 60_000);
    await app.writeComment('B');
    await app.restartApp();
    await advanceTime(0);
    expect(app.deliveredTexts).toEqual(['A', 'B']);
  });
});

describe('connection', () => {
  test('time offline uses no attempt', async () => {
    const app = await startApp();
    app.setOnline(false);
    await app.writeComment('A');
    await advanceTime(3_600_000);
    expect(app.getOutbox()).toMatchObject([
      {syncState: 'pending', attemptCount: 0},
    ]);
  });

  test('going offline during a send uses no attempt', async () => {
    const app = await startApp();
    app.postComment.mockImplementationOnce(async () => {
      app.setOnline(false);
      throw UNREACHABLE;
    });
    await app.writeComment('A');
    expect(app.getOutbox()).toMatchObject([{attemptCount: 0}]);
  });

  test('reconnecting sends without waiting for the backoff', async () => {
    const app = await startApp();
    app.postComment.mockRejectedValueOnce(UNREACHABLE);
    await app.writeComment('A');
    app.setOnline(false);
    app.setOnline(true);
    expect(app.deliveredTexts).toEqual(['A']);
  });

  test('an expired CAD link holds comments until it is renewed', async () => {
    const app = await startApp();
    app.setLink({status: 'expired'});
    await app.writeComment('A');
    expect(app.deliveredTexts).toEqual([]);
    app.setLink({status: 'linked'});
    expect(app.deliveredTexts).toEqual(['A']);
  });

  test('a stopped outbox does not retry', async () => {
    const app = await startApp({A: UNREACHABLE});
    await app.writeComment('A');
    app.stopOutbox();
    await advanceTime(ALL_RETRIES_MS);
    expect(app.postComment).toHaveBeenCalledTimes(1);
  });
});

test('a draft survives a restart', async () => {
  const app = await startApp();
  app.store.dispatch(draftChanged({documentId, text: 'Half a thou'}));
  await advanceTime(0);
  expect(getDraftText(await app.restartApp())).toBe('Half a thou');
});
