import {AppError} from 'dryfit-functions/shared/AppError';

import {createElementRef} from '../../models/__fixtures__/testStore';
import {
  commentsListed,
  draftChanged,
  editDraftChanged,
  entriesRemoved,
  entryRetried,
  selectOutbox,
  writeAccessGranted,
} from '../commentsSlice';
import {mergeThreads} from '../mergeThreads';
import {startTestOutbox} from './__fixtures__/testOutbox';

const GEAR_DRIVE = createElementRef('Gear drive');
const {documentId} = GEAR_DRIVE;
const SAVED_THREAD = {id: 'cad-0', cadCommentId: 'cad-0'};
const PICTURE_PATH = 'pictures/1.png';
const NO_SCOPE = 'cad/write-access-required';

const flushSends = () => jest.advanceTimersByTimeAsync(0);

/**
 * Starts an outbox whose server logs each request under a label: its text, `picture`,
 * `resolve` or `reopen`. It rejects the labels in `errorCodesByLabel`.
 */
async function startApp(errorCodesByLabel = {}) {
  const deliveredLabels = [];
  const app = await startTestOutbox(async parameters => {
    const {text, threadId, pictureBase64, isResolved} = parameters;
    const resolutionLabel = isResolved ? 'resolve' : 'reopen';
    const label = text ?? (pictureBase64 ? 'picture' : resolutionLabel);
    if (errorCodesByLabel[label]) {
      throw new AppError(errorCodesByLabel[label], label);
    }
    deliveredLabels.push(label);
    return {cadCommentId: `cad-${label}`, cadThreadId: threadId};
  });
  await app.files.writeText(PICTURE_PATH, 'PNG');

  return {
    ...app,
    deliveredLabels,
    async writeComment(text, options) {
      const entry = await app.writeComment(text, GEAR_DRIVE, options);
      await flushSends();
      return entry;
    },
    setResolved(thread, isResolved) {
      app.setResolved(GEAR_DRIVE, thread, isResolved);
      return flushSends();
    },
    dispatchAndSend(action) {
      app.store.dispatch(action);
      return flushSends();
    },
    reconnectAndSend() {
      app.setOnline(true);
      return flushSends();
    },
    clearErrors: () =>
      Object.keys(errorCodesByLabel).forEach(
        label => delete errorCodesByLabel[label],
      ),
  };
}

beforeEach(() => jest.useFakeTimers());

test('a thread written offline is delivered in order after a restart', async () => {
  const app = await startApp();
  app.setOnline(false);
  const thread = await app.writeComment('A', {picturePath: PICTURE_PATH});
  await app.writeComment('Re', {thread});
  await app.setResolved(thread, true);
  await app.setResolved(thread, false);
  await app.restartApp();
  await flushSends();
  expect(app.deliveredLabels).toEqual([
    'A',
    'picture',
    'Re',
    'resolve',
    'reopen',
  ]);
});

test('mergeThreads applies an unsent resolution to the listing', async () => {
  const app = await startTestOutbox(async () => ({comments: [SAVED_THREAD]}));
  app.stopOutbox();
  app.setResolved(GEAR_DRIVE, SAVED_THREAD, true);
  const outbox = selectOutbox(app.store.getState());
  expect(
    mergeThreads({documentId, savedThreads: [SAVED_THREAD], outbox}),
  ).toMatchObject([
    {resolution: {resolverName: 'Ada', resolvedAt: Date.now()}},
  ]);
});

describe('after a comment has failed', () => {
  async function startWithFailedThread() {
    const app = await startApp({A: 'comment/not-permitted'});
    const thread = await app.writeComment('A');
    await app.writeComment('Re', {thread});
    await app.setResolved(thread, true);
    app.clearErrors();
    return {app, thread};
  }

  test('only the entries of its thread are blocked', async () => {
    const {app} = await startWithFailedThread();
    await app.writeComment('B');
    expect(app.deliveredLabels).toEqual(['B']);
  });

  test('Retry delivers its thread', async () => {
    const {app, thread} = await startWithFailedThread();
    await app.dispatchAndSend(entryRetried(thread.id));
    expect(app.deliveredLabels).toEqual(['A', 'Re', 'resolve']);
  });

  test('an edit keeps its position and its thread', async () => {
    const {app, thread} = await startWithFailedThread();
    app.editComment(thread.id, ' A2 ');
    await flushSends();
    expect(app.deliveredLabels).toEqual(['A2', 'Re', 'resolve']);
  });

  test('a listing does not resend it during an edit', async () => {
    const {app, thread} = await startWithFailedThread();
    app.store.dispatch(editDraftChanged({id: thread.id, text: 'A2'}));
    await app.dispatchAndSend(commentsListed([thread]));
    expect(app.deliveredLabels).toEqual([]);
  });
});

describe('a resolution', () => {
  test('of a deleted thread is dropped without a failure', async () => {
    const app = await startApp({resolve: 'comment/deleted'});
    await app.setResolved(SAVED_THREAD, true);
    expect(app.getOutbox()).toEqual([]);
    expect(app.getFailureCount()).toBe(0);
  });

  test('that fails is dropped if a reopening follows', async () => {
    const app = await startApp({resolve: NO_SCOPE});
    app.setOnline(false);
    await app.setResolved(SAVED_THREAD, true);
    await app.setResolved(SAVED_THREAD, false);
    await app.reconnectAndSend();
    expect(app.getOutbox()).toEqual([]);
    expect(app.getFailureCount()).toBe(0);
  });

  test.each([
    [{resolvedAt: 1}, 0],
    [null, 1],
  ])(
    'that failed, when %j is listed, leaves %i entries',
    async (resolution, expectedCount) => {
      const app = await startApp({resolve: NO_SCOPE});
      await app.setResolved(SAVED_THREAD, true);
      await app.dispatchAndSend(
        commentsListed([{...SAVED_THREAD, resolution}]),
      );
      expect(app.getOutbox()).toHaveLength(expectedCount);
    },
  );
});

describe('without write access', () => {
  test('a picture delays neither its text nor later comments', async () => {
    const app = await startApp({picture: NO_SCOPE});
    await app.writeComment('A', {picturePath: PICTURE_PATH});
    await app.writeComment('B');
    expect(app.deliveredLabels).toEqual(['A', 'B']);
  });

  test('every refused entry is delivered in order after the grant', async () => {
    const app = await startApp({
      picture: NO_SCOPE,
      B: NO_SCOPE,
      resolve: NO_SCOPE,
    });
    await app.writeComment('A', {picturePath: PICTURE_PATH});
    await app.writeComment('B');
    await app.setResolved(SAVED_THREAD, true);
    app.clearErrors();
    await app.dispatchAndSend(writeAccessGranted());
    expect(app.deliveredLabels).toEqual(['A', 'picture', 'B', 'resolve']);
  });
});

describe('a picture’s file', () => {
  test('is deleted after its upload', async () => {
    const app = await startApp();
    await app.writeComment('A', {picturePath: PICTURE_PATH});
    expect(await app.files.hasFile(PICTURE_PATH)).toBe(false);
  });

  test('is deleted with its discarded entry', async () => {
    const app = await startApp({picture: NO_SCOPE});
    const {id} = await app.writeComment('A', {picturePath: PICTURE_PATH});
    expect(await app.files.hasFile(PICTURE_PATH)).toBe(true);
    await app.dispatchAndSend(entriesRemoved([id]));
    expect(await app.files.hasFile(PICTURE_PATH)).toBe(false);
  });

  test('is deleted when the draft gets another', async () => {
    const app = await startApp();
    for (const picturePath of [PICTURE_PATH, 'pictures/2.png']) {
      await app.dispatchAndSend(draftChanged({documentId, picturePath}));
    }
    expect(await app.files.hasFile(PICTURE_PATH)).toBe(false);
  });

  test('that is missing fails only the picture', async () => {
    const app = await startApp();
    await app.writeComment('A', {picturePath: 'pictures/missing.png'});
    expect(app.getOutbox()).toMatchObject([
      {type: 'picture', errorCode: 'comment/picture-unreadable'},
    ]);
  });
});
