import {createCadId} from '../__fixtures__/testStore';
import {
  GEAR_DRIVE,
  advanceSeconds,
  createTestApp,
} from './__fixtures__/testApp';

const VERSION = {...GEAR_DRIVE, versionId: createCadId('V1')};

let app;

beforeEach(() => {
  jest.useFakeTimers();
  app = createTestApp();
});

afterEach(() => app.closeSpace());

const getOperations = () => app.cad.calls.map(call => call.operation);

describe('a version', () => {
  test('loads after the Retry-After of its first open', async () => {
    const rateLimit = {code: 'cad/rate-limited', retryAfterMs: 60_000};
    app.cad.failures.getModelManifest = rateLimit;
    await app.openSpace(VERSION);
    app.cad.failures = {};
    await advanceSeconds(55);
    expect(app.getModel().state).toBe('failed');
    await advanceSeconds(5);
    expect(app.getModel().state).toBe('ready');
  });

  test('waits for Retry after a damaged export', async () => {
    app.cad.failures.getGeometry = {code: 'model/corrupt-export'};
    await app.openSpace(VERSION);
    await advanceSeconds(60);
    expect(app.cad.listCalls('getGeometry').map(call => call.partIds)).toEqual([
      ['gear'],
      ['base', 'rib'],
    ]);
  });

  test('repeats a failed decal download', async () => {
    app.cad.failures.getDecals = {code: 'cad/unavailable'};
    await app.openSpace(VERSION);
    app.cad.failures = {};
    await advanceSeconds(5);
    expect(app.liveTextures.size).toBe(1);
  });
});

describe('a downloaded version of an unshared document', () => {
  beforeEach(async () => {
    await app.openSpace(VERSION);
    app.cad.failures.getDocument = {code: 'cad/no-access'};
  });

  test('is removed from the phone when it is reopened online', async () => {
    await app.openSpace(VERSION);
    await advanceSeconds(10);
    expect(app.services.files.buffersByPath.size).toBe(0);
    expect(app.getAssets()).toBeNull();
    expect(app.getModel().errorCode).toBe('cad/no-access');
  });

  test('opens offline, and is removed on reconnecting', async () => {
    app.online.setValue(false);
    await app.openSpace(VERSION);
    expect(app.getWidthMeters()).toBeCloseTo(0.2);
    app.online.setValue(true);
    await advanceSeconds(0);
    expect(app.services.files.buffersByPath.size).toBe(0);
  });
});

test('a cached version costs one call however long it stays open', async () => {
  await app.openSpace(VERSION);
  await app.openSpace(VERSION);
  await advanceSeconds(600);
  expect(getOperations()).toEqual(['getDocument']);
});

describe('a version that was cached with a version 1 manifest', () => {
  const VERSION_BYTE_OFFSET = 4;

  beforeEach(async () => {
    const {operations} = app.cad;
    const {getModelManifest} = operations;
    operations.getModelManifest = request => {
      const response = getModelManifest(request);
      const bytes = Buffer.from(response.manifest, 'base64');
      bytes.writeUInt32LE(1, VERSION_BYTE_OFFSET);
      return {...response, manifest: bytes.toString('base64')};
    };
    await app.openSpace(VERSION);
    operations.getModelManifest = getModelManifest;
    // The mates change the content key, but no studio.
    app.cad.applyEdit({base: {hasMates: true}});
    app.online.setValue(false);
    await app.openSpace(VERSION);
    await advanceSeconds(30);
  });

  test('opens offline without mates', () => {
    expect(app.getModel().state).toBe('ready');
    expect(app.getAssets().manifest.areMatesKnown).toBe(false);
  });

  test('gets its mates with one call once online', async () => {
    app.cad.calls = [];
    app.online.setValue(true);
    await advanceSeconds(60);

    expect(app.getAssets().manifest.areMatesKnown).toBe(true);
    expect(app.cad.listCalls('getModelManifest')).toHaveLength(1);
    expect(app.cad.listCalls('getGeometry')).toEqual([]);
  });
});
