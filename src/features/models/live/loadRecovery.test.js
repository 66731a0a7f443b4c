import {retryRequested} from '../state/loadStatusSlice';
import {createCadId} from '../__fixtures__/testStore';
import {
  GEAR_DRIVE,
  advanceSeconds,
  createTestApp,
} from './__fixtures__/testApp';

const NOT_FOUND = {code: 'model/parts-unavailable'};

let app;

beforeEach(() => {
  jest.useFakeTimers();
  app = createTestApp();
});

afterEach(() => app.closeSpace());

const pressRetry = () => app.store.dispatch(retryRequested(app.getModel().id));

const countGearExports = () =>
  app.listExportedParts().filter(partId => partId === 'gear').length;

describe('a studio that fails while slow studios hold every connection', () => {
  beforeEach(async () => {
    app.cad.addStudios(12);
    app.cad.delaysMs.getGeometry = [0, ...Array(12).fill(150_000)];
    app.cad.studioFailures.gears = NOT_FOUND;
    await app.openSpace();
  });

  test('offers Retry', () => {
    expect(app.getModel()).toMatchObject({
      isStreaming: true,
      hasFailedRequests: true,
    });
  });

  test('is requested at once on Retry, once for a double tap', async () => {
    app.cad.studioFailures = {};
    app.cad.delaysMs.getGeometry.unshift(0);
    pressRetry();
    pressRetry();
    await advanceSeconds(1);
    expect(app.listShownParts()).toEqual(['base', 'rib', 'gear']);
    expect(countGearExports()).toBe(2);
  });

  test('is repeated with backoff', async () => {
    await advanceSeconds(140);
    // At 0, 5, 10, 25, 60 and 135 s.
    expect(countGearExports()).toBe(6);
  });

  test('delays Live until its repeated request has ended', async () => {
    await advanceSeconds(295);
    app.cad.studioFailures = {};
    app.cad.studioDelaysMs.gears = 20_000;
    pressRetry();
    await advanceSeconds(19);
    expect(app.getLiveState()).toBe('updating');
    await advanceSeconds(1);
    expect(app.getModel()).toMatchObject({state: 'ready', missingPartCount: 0});
  });
});

describe.each([
  ['workspace', GEAR_DRIVE],
  ['version', {...GEAR_DRIVE, versionId: createCadId('V1')}],
])('a %s whose studios all fail', (_kind, elementRef) => {
  async function openWithFailure(failure) {
    app.cad.failures.getGeometry = failure;
    await app.openSpace(elementRef);
    await advanceSeconds(3);
  }

  test.each([
    {code: 'cad/unavailable', status: 500},
    NOT_FOUND,
    {code: 'network/unreachable'},
  ])('recovers from $code without Retry', async failure => {
    await openWithFailure(failure);
    expect(app.getModel().state).toBe('failed');
    app.cad.failures = {};
    await advanceSeconds(2);
    expect(app.getModel().state).toBe('ready');
  });

  test('backs off to at most 20 attempts in an hour', async () => {
    await openWithFailure(NOT_FOUND);
    await advanceSeconds(3600);
    expect(countGearExports()).toBeLessThanOrEqual(20);
  });

  test('skips its backoff on returning to the foreground', async () => {
    await openWithFailure(NOT_FOUND);
    await advanceSeconds(200);
    app.cad.failures = {};
    app.foreground.setValue(true);
    await advanceSeconds(0);
    expect(app.getModel().state).toBe('ready');
  });

  test('shows Updating, without the old cause, once parts arrive', async () => {
    await openWithFailure(NOT_FOUND);
    app.cad.failures = {};
    app.cad.studioDelaysMs.frame = 60_000;
    await advanceSeconds(2);
    expect(app.getModel()).toMatchObject({state: 'updating', errorCode: null});
  });
});

test('a download that resumes after a 429 shows Updating once parts arrive', async () => {
  const rateLimit = {code: 'cad/rate-limited', retryAfterMs: 60_000};
  app.cad.addStudios(1);
  app.cad.studioFailures = {gears: rateLimit, s0: rateLimit};
  await app.openSpace();
  app.cad.studioFailures = {};
  app.cad.studioDelaysMs.s0 = 60_000;
  await advanceSeconds(61);
  expect(app.getModel()).toMatchObject({state: 'updating', retryAt: null});
});

describe('a studio whose export is always corrupt', () => {
  beforeEach(async () => {
    app.cad.studioFailures.gears = {code: 'model/corrupt-export'};
    await app.openSpace();
    await advanceSeconds(3600);
  });

  test('costs eight exports in an hour', () => {
    expect(countGearExports()).toBe(8);
  });

  test('is still requested on Retry', async () => {
    app.cad.studioFailures = {};
    pressRetry();
    await advanceSeconds(0);
    expect(app.getLiveState()).toBe('live');
  });
});
