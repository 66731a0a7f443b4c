import {checkRequested} from '../state/loadStatusSlice';
import {selectRecentSpaces, selectSharedLayout} from '../state/selectors';
import {applySharedLayout} from '../state/spaceThunks';
import {placeActiveModel} from '../__fixtures__/testStore';
import {
  GEAR_DRIVE,
  advanceSeconds,
  createTestApp,
} from './__fixtures__/testApp';

const NO_ACCESS = {code: 'cad/no-access'};

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = createTestApp();
  await app.openSpace();
  app.cad.calls.length = 0;
});

afterEach(() => app.closeSpace());

/** Returns the live state after each of the next `checkCount` checks. */
async function runChecks(checkCount) {
  const liveStates = [];
  while (liveStates.length < checkCount) {
    await advanceSeconds(5);
    liveStates.push(app.getLiveState());
  }
  return liveStates;
}

const countCalls = operation => app.cad.listCalls(operation).length;

describe('failed checks', () => {
  const failures = {getMicroversion: {code: 'cad/unavailable'}};

  test('give Stale at the third in a row, and one success gives Live', async () => {
    app.cad.failures = failures;
    expect(await runChecks(3)).toEqual(['live', 'live', 'stale']);
    app.cad.failures = {};
    expect(await runChecks(1)).toEqual(['live']);
  });

  test('end in Updating if an edit was missed meanwhile', async () => {
    app.cad.failures = failures;
    await runChecks(3);
    app.cad.applyEdit({base: {widthMeters: 0.3}});
    app.cad.failures = {};
    app.cad.delaysMs.getModelManifest = [1000];
    expect(await runChecks(2)).toEqual(['updating', 'live']);
  });

  test('do not add up across a success', async () => {
    app.cad.failures = failures;
    await runChecks(2);
    app.cad.failures = {};
    await runChecks(1);
    app.cad.failures = failures;
    expect(await runChecks(2)).toEqual(['live', 'live']);
  });

  test('give Stale at once when the quota is spent', async () => {
    app.cad.failures.getMicroversion = {code: 'cad/quota-exceeded'};
    expect(await runChecks(1)).toEqual(['stale']);
    expect(app.getModel().errorCode).toBe('cad/quota-exceeded');
  });
});

describe('failed updates', () => {
  beforeEach(() => {
    app.cad.applyEdit({base: {widthMeters: 0.3}});
    app.cad.failures.getGeometry = {code: 'model/corrupt-export'};
  });

  test('give Stale at the third, with the old model on screen', async () => {
    expect(await runChecks(3)).toEqual(['updating', 'updating', 'stale']);
    expect(app.getWidthMeters()).toBeCloseTo(0.2);
  });

  test('back off to at most 20 attempts in an hour', async () => {
    await advanceSeconds(3600);
    expect(countCalls('getGeometry')).toBeLessThanOrEqual(20);
  });

  test.each([
    ['the next edit', () => app.cad.applyEdit({base: {widthMeters: 0.4}})],
    ['"Check now"', () => app.store.dispatch(checkRequested())],
  ])('skip the backoff on %s', async (_cause, triggerRetry) => {
    await advanceSeconds(200);
    app.cad.failures = {};
    triggerRetry();
    expect(await runChecks(1)).toEqual(['live']);
  });

  test('wait for a long Retry-After, and report its end', async () => {
    const retryAfterMs = 450_000;
    app.cad.failures.getGeometry = {code: 'cad/rate-limited', retryAfterMs};
    await runChecks(1);
    const retryAt = Date.now() + retryAfterMs;
    app.cad.failures = {};
    app.cad.applyEdit({base: {widthMeters: 0.4}});
    await advanceSeconds(445);
    expect(app.getModel()).toMatchObject({state: 'stale', retryAt});
    expect(await runChecks(1)).toEqual(['live']);
  });
});

test('a withdrawn Export permission leaves the model on screen, with its cause', async () => {
  const code = 'cad/export-not-permitted';
  app.cad.failures = {getGeometry: {code}};
  app.cad.applyEdit({base: {widthMeters: 0.3}});
  expect(await runChecks(1)).toEqual(['stale']);
  expect(app.getModel().errorCode).toBe(code);
  expect(app.getWidthMeters()).toBeCloseTo(0.2);
});

describe('an unshared document', () => {
  beforeEach(() => {
    app.cad.failures = {getMicroversion: NO_ACCESS, getDocument: NO_ACCESS};
  });

  test('leaves the screen, with its cause', async () => {
    await runChecks(2);
    expect(app.getAssets()).toBeNull();
    expect(app.getModel()).toMatchObject({
      state: 'failed',
      errorCode: 'cad/no-access',
    });
  });

  test('is purged from the phone', async () => {
    const {queryClient, files} = app.services;
    const queryKey = ['elements', {documentId: GEAR_DRIVE.documentId}];
    queryClient.setQueryData(queryKey, ['Gears']);
    await runChecks(1);
    expect(files.buffersByPath.size).toBe(0);
    expect(queryClient.getQueryData(queryKey)).toBeUndefined();
    expect(selectRecentSpaces(app.store.getState())).toEqual([]);
  });

  test('invalidates a listing that names it', async () => {
    const {queryClient} = app.services;
    queryClient.setQueryData(['documents'], [GEAR_DRIVE]);
    await runChecks(1);
    expect(queryClient.getQueryState(['documents']).isInvalidated).toBe(true);
  });

  test('stays off the recent spaces when the layout changes', async () => {
    await runChecks(1);
    placeActiveModel(app.store, 1);
    expect(selectRecentSpaces(app.store.getState())).toEqual([]);
  });

  test('is not restored by a download in flight', async () => {
    const {failures} = app.cad;
    app.cad.failures = {};
    app.cad.delaysMs.getGeometry = [7000];
    app.cad.applyEdit({base: {widthMeters: 0.3}});
    await runChecks(1);
    app.cad.failures = failures;
    await runChecks(2);
    expect(app.getAssets()).toBeNull();
    expect(app.getModel().errorCode).toBe('cad/no-access');
  });

  test('returns when it is shared again', async () => {
    await runChecks(1);
    app.cad.failures = {};
    expect(await runChecks(1)).toEqual(['live']);
    expect(app.getWidthMeters()).toBeCloseTo(0.2);
  });

  test("gives a guest the session's wording", async () => {
    const {store} = app;
    store.dispatch(applySharedLayout(selectSharedLayout(store.getState())));
    await runChecks(1);
    expect(app.getModel().errorCode).toBe('session/no-cad-access');
  });
});

test('a deleted workspace keeps its model, and requests the document once', async () => {
  app.cad.failures.getMicroversion = NO_ACCESS;
  expect(await runChecks(3)).toEqual(['stale', 'stale', 'stale']);
  expect(app.getWidthMeters()).toBeCloseTo(0.2);
  expect(countCalls('getDocument')).toBe(1);
});

describe('Firestore', () => {
  /** Makes each read take `durationMs`, and advances to the start of the next. */
  async function delayReads(durationMs) {
    app.services.spaceRepository.probeConnection.mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, durationMs)),
    );
    await advanceSeconds(15);
  }

  test('shows Updating while it is slow', async () => {
    await delayReads(8000);
    expect(await runChecks(2)).toEqual(['updating', 'live']);
  });

  test('shows Stale and pauses checks while it is unreachable', async () => {
    await delayReads(3_600_000);
    await advanceSeconds(15);
    const checkCount = countCalls('getMicroversion');
    expect(new Set(await runChecks(12))).toEqual(new Set(['stale']));
    expect(countCalls('getMicroversion')).toBe(checkCount);
  });

  test('resumes live updates when it is reachable again', async () => {
    const {probeConnection} = app.services.spaceRepository;
    probeConnection.mockRejectedValue(new Error('unavailable'));
    await advanceSeconds(15);
    expect(app.getLiveState()).toBe('stale');
    app.cad.applyEdit({base: {widthMeters: 0.3}});
    probeConnection.mockResolvedValue();
    expect(await runChecks(1)).toEqual(['live']);
    expect(app.getWidthMeters()).toBeCloseTo(0.3);
  });
});
