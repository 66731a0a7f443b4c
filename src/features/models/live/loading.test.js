import {AppError} from 'dryfit-functions/shared/AppError';

import {getModelKey} from '../elementRefs';
import {checkRequested, retryRequested} from '../state/loadStatusSlice';
import {selectRecentSpaces} from '../state/selectors';
import {removeModel} from '../state/spaceThunks';
import {
  createCadId,
  createElementRef,
  pinActiveModel,
} from '../__fixtures__/testStore';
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

describe('a first open', () => {
  test('ends ready, with its size and first scale', async () => {
    app.cad.applyEdit({base: {widthMeters: 2}});
    await app.openSpace();
    expect(app.getModel()).toMatchObject({
      state: 'ready',
      partCount: 3,
      placement: {scale: 0.25},
      sizeMeters: [2, 0.1, 0.1].map(size => expect.closeTo(size, 4)),
    });
  });

  test('leaves parts that are hidden in CAD out of the size', async () => {
    app.cad.applyEdit({base: {isHidden: true}});
    await app.openSpace();
    expect(app.getModel().sizeMeters[0]).toBeCloseTo(0.05, 4);
  });

  test('does not wait for decals', async () => {
    app.cad.delaysMs.getDecals = [3000];
    await app.openSpace();
    expect([app.getModel().state, app.liveTextures.size]).toEqual(['ready', 0]);
    await advanceSeconds(3);
    expect(app.getAssets().partTree.getNode('gear').decalCount).toBe(1);
  });

  test('hides what is hidden in CAD', async () => {
    app.cad.applyEdit({rib: {isHidden: true}});
    await app.openSpace();
    expect(app.getModel().viewState.hiddenPartIds).toEqual(['rib']);
  });

  test('turns a failed part into a note', async () => {
    app.cad.applyEdit({rib: {widthMeters: null}});
    await app.openSpace();
    expect(app.getModel().state).toBe('ready');
    expect(app.getAssets().notes).toMatchObject([
      {kind: 'failedPart', partName: 'rib'},
    ]);
  });

  test('turns an undecodable decal image into a note', async () => {
    app.services.graphics.loadTexture = () => Promise.reject(new Error('PNG'));
    await app.openSpace();
    expect(app.getAssets().notes).toMatchObject([
      {kind: 'missingDecal', partName: 'gear', count: 1},
    ]);
  });

  test('notes a failed decal download until a retry succeeds', async () => {
    app.cad.failures.getDecals = {code: 'cad/unavailable'};
    await app.openSpace();
    expect(app.getAssets().notes).toMatchObject([{kind: 'pendingDecals'}]);
    app.cad.failures = {};
    await advanceSeconds(5);
    expect([app.liveTextures.size, app.getAssets().notes]).toEqual([1, []]);
  });

  test('is discarded if the model is removed meanwhile', async () => {
    app.cad.delaysMs.getGeometry = [3000];
    await app.openSpace();
    const modelId = app.getModel().id;
    app.store.dispatch(removeModel(modelId));
    await advanceSeconds(3);
    expect(app.services.modelRegistry.getAssets(modelId)).toBeNull();
    expect(app.services.crashLog.recordError).not.toHaveBeenCalled();
  });
});

test("a saved space takes the element's name from the manifest", async () => {
  await app.openSpace();
  await app.openSpace({...GEAR_DRIVE, name: 'Old name'});
  const [space] = selectRecentSpaces(app.store.getState());
  expect(space.models[0].elementRef.name).toBe('Test model');
});

describe('a failed open', () => {
  test('waits for Retry, and then loads', async () => {
    app.cad.failures.getGeometry = {code: 'model/corrupt-export'};
    await app.openSpace();
    app.cad.failures = {};
    await advanceSeconds(60);
    expect(app.getModel()).toMatchObject({
      state: 'failed',
      errorCode: 'model/corrupt-export',
    });
    app.store.dispatch(retryRequested(app.getModel().id));
    await advanceSeconds(0);
    expect(app.getModel()).toMatchObject({state: 'ready', errorCode: null});
  });

  test('reports a full disk', async () => {
    app.services.files.writeBase64 = () =>
      Promise.reject(new AppError('storage/full', 'ENOSPC'));
    await app.openSpace();
    expect(app.getModel().errorCode).toBe('storage/full');
  });

  test('of an empty tab loads once the tab has a part', async () => {
    const deletion = {isDeleted: true};
    app.cad.applyEdit({base: deletion, rib: deletion, gear: deletion});
    await app.openSpace();
    expect(app.getModel().errorCode).toBe('model/empty');
    app.cad.applyEdit({base: {isDeleted: false}});
    await advanceSeconds(5);
    expect(app.getModel()).toMatchObject({state: 'ready', partCount: 1});
  });
});

describe('the cache', () => {
  test('opens an unchanged model with one check and no download', async () => {
    await app.openSpace();
    await app.openSpace();
    expect(getOperations()).toEqual(['getMicroversion']);
    expect(app.getLiveState()).toBe('live');
  });

  test('shows an outdated model at once, as Updating', async () => {
    await app.openSpace();
    app.cad.applyEdit({base: {widthMeters: 0.3}});
    app.cad.delaysMs.getMicroversion = [1000];
    await app.openSpace();
    expect(app.getWidthMeters()).toBeCloseTo(0.2);
    expect(app.getLiveState()).toBe('updating');
  });

  test.each([
    ['.manifest', 'getModelManifest'],
    ['.geometry', 'getGeometry'],
  ])('downloads a damaged %s file again', async (extension, operation) => {
    await app.openSpace();
    const [, buffer] = [...app.services.files.buffersByPath].find(([path]) =>
      path.endsWith(extension),
    );
    buffer.fill(7, 40);
    await app.openSpace();
    expect(app.cad.listCalls(operation)).toHaveLength(1);
    expect(app.getWidthMeters()).toBeCloseTo(0.2);
  });

  test('evicts neither a pinned nor an open model', async () => {
    app = createTestApp({maxSizeBytes: 1});
    const lamp = createElementRef('Lamp');
    await app.openSpace();
    pinActiveModel(app.store);
    await app.openSpace(createElementRef('Bench'));
    await app.openSpace(lamp);
    const records = await app.services.modelCache.listModels();
    expect(new Set(records.map(record => record.modelKey))).toEqual(
      new Set([GEAR_DRIVE, lamp].map(getModelKey)),
    );
  });
});

describe('a disk that is too full for the cache record', () => {
  /** Returns the spy whose `mockRestore` frees the disk. */
  function fillDisk() {
    return jest
      .spyOn(app.services.files, 'writeText')
      .mockRejectedValue(new AppError('storage/full', 'ENOSPC'));
  }

  test('is reported, with the edited model on screen', async () => {
    await app.openSpace();
    fillDisk();
    app.cad.applyEdit({base: {widthMeters: 0.3}});
    await advanceSeconds(5);
    expect(app.getWidthMeters()).toBeCloseTo(0.3);
    expect(app.getModel()).toMatchObject({
      state: 'stale',
      errorCode: 'storage/full',
    });
  });

  test('still shows the cached decals', async () => {
    await app.openSpace();
    fillDisk();
    await app.openSpace();
    expect(app.liveTextures.size).toBe(1);
  });

  test('is written on "Check now" once it has room', async () => {
    const writeText = fillDisk();
    await app.openSpace();
    await advanceSeconds(200);
    writeText.mockRestore();
    app.store.dispatch(checkRequested());
    await advanceSeconds(0);
    expect(await app.services.modelCache.listModels()).toHaveLength(1);
    expect(app.getLiveState()).toBe('live');
  });
});

describe('offline', () => {
  test('a downloaded model opens with its decals, as Stale', async () => {
    await app.openSpace();
    app.online.setValue(false);
    await app.openSpace();
    expect(app.getWidthMeters()).toBeCloseTo(0.2);
    expect(app.liveTextures.size).toBe(1);
    expect(app.getModel().state).toBe('stale');
    expect(getOperations()).toEqual([]);
  });

  test.each([
    ['workspace', GEAR_DRIVE],
    ['version', VERSION],
  ])('an uncached %s loads on reconnecting', async (_kind, elementRef) => {
    app.online.setValue(false);
    await app.openSpace(elementRef);
    expect(app.getModel().errorCode).toBe('model/not-downloaded');
    app.online.setValue(true);
    await advanceSeconds(0);
    expect(app.getModel().state).toBe('ready');
  });
});
