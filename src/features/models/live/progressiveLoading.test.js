import {range} from 'es-toolkit';

import * as slices from '../../../engine/model/runInSlices';
import {retryRequested} from '../state/loadStatusSlice';
import {selectionChanged} from '../state/selectionSlice';
import {selectSelection} from '../state/selectors';
import {createCadId} from '../__fixtures__/testStore';
import {
  GEAR_DRIVE,
  advanceSeconds,
  createTestApp,
} from './__fixtures__/testApp';

const VERSION = {...GEAR_DRIVE, versionId: createCadId('V1')};
const SERVER_ERROR = {code: 'cad/unavailable', status: 500};
// The server's code for a studio that answers 404.
const NOT_FOUND = {code: 'model/parts-unavailable'};
const REVISIONS = [
  ['workspace', GEAR_DRIVE],
  ['version', VERSION],
];

let app;

beforeEach(() => {
  jest.useFakeTimers();
  app = createTestApp();
});

afterEach(() => {
  app.closeSpace();
  expect(app.services.crashLog.recordError).not.toHaveBeenCalled();
});

/** Returns an array that collects `[elapsedMs, shownPartCount]` of each build. */
function recordBuilds() {
  const startMs = Date.now();
  const builds = [];
  let batchedModel;
  app.services.modelRegistry.subscribe(() => {
    if (app.getAssets() && app.getAssets().batchedModel !== batchedModel) {
      ({batchedModel} = app.getAssets());
      builds.push([Date.now() - startMs, app.listShownParts().length]);
    }
  });
  return builds;
}

describe('arriving studios', () => {
  test('are drawn at once, then throttled, and the last without delay', async () => {
    app.cad.addStudios(3);
    app.cad.studioDelaysMs = {
      gears: 1000,
      s0: 1100,
      s1: 1200,
      s2: 1550,
      frame: 1600,
    };
    const builds = recordBuilds();
    await app.openSpace();
    await advanceSeconds(3);
    expect(builds).toEqual([
      [1000, 1],
      [1500, 3],
      [1600, 6],
    ]);
  });

  test('show Updating, with the count of missing parts', async () => {
    app.cad.studioDelaysMs.frame = 3000;
    await app.openSpace();
    expect(app.getLiveState()).toBe('updating');
    expect(app.getModel()).toMatchObject({
      isStreaming: true,
      partCount: 3,
      missingPartCount: 2,
    });
  });

  test('get long slices only until the first is on screen', async () => {
    const setLongSlicesEnabled = jest.spyOn(slices, 'setLongSlicesEnabled');
    app.cad.studioDelaysMs = {gears: 1000, frame: 3000};
    await app.openSpace();
    expect(setLongSlicesEnabled).toHaveBeenLastCalledWith(true);
    await advanceSeconds(1);
    expect(setLongSlicesEnabled).toHaveBeenLastCalledWith(false);
  });

  test('keep the selection', async () => {
    app.cad.studioDelaysMs.frame = 3000;
    await app.openSpace();
    app.store.dispatch(
      selectionChanged({modelId: app.getModel().id, partId: 'gear'}),
    );
    await advanceSeconds(3);
    expect(selectSelection(app.store.getState()).partId).toBe('gear');
  });

  test('open a model of 480 slow studios with steady progress', async () => {
    app.cad.addStudios(478);
    app.cad.delaysMs.getGeometry = Array(480).fill(2000);
    await app.openSpace();
    const missingCounts = [];
    while (missingCounts.length < 8) {
      await advanceSeconds(missingCounts.length === 0 ? 21 : 20);
      missingCounts.push(app.getModel().missingPartCount);
    }
    // Six requests at once finish 60 studios in 20 s.
    expect(missingCounts).toEqual(range(420, -1, -60));
    expect(app.cad.listCalls('getGeometry')).toHaveLength(480);
  });
});

describe('a failing studio', () => {
  async function openWithFailure(failure, elementRef) {
    app.cad.studioFailures.gears = failure;
    await app.openSpace(elementRef);
    await advanceSeconds(2);
  }

  test('is attempted three times for a 5xx, and leaves the rest on screen', async () => {
    await openWithFailure(SERVER_ERROR);
    expect(app.listExportedParts().filter(id => id === 'gear')).toHaveLength(3);
    expect(app.listShownParts()).toEqual(['base', 'rib']);
  });

  test('has its parts marked, under Stale with its cause', async () => {
    await openWithFailure(SERVER_ERROR);
    expect(app.getAssets().failedPartIndices).toEqual([2]);
    expect(app.getModel()).toMatchObject({
      state: 'stale',
      errorCode: 'cad/unavailable',
    });
  });

  test('is marked while other studios still download', async () => {
    app.cad.addStudios(1);
    app.cad.studioDelaysMs.s0 = 60_000;
    await openWithFailure(NOT_FOUND);
    expect(app.getAssets()).toMatchObject({
      missingPartIndices: [2, 3],
      failedPartIndices: [2],
    });
  });

  test.each(REVISIONS)('of a %s heals by itself', async (_kind, elementRef) => {
    await openWithFailure(SERVER_ERROR, elementRef);
    app.cad.studioFailures = {};
    app.cad.calls.length = 0;
    await advanceSeconds(5);
    expect(app.listExportedParts()).toEqual(['gear']);
    expect(app.listShownParts()).toEqual(['base', 'rib', 'gear']);
    expect(app.getLiveState()).toBe('live');
  });

  test.each(REVISIONS)(
    'of a %s heals from a 404 after a restart',
    async (_kind, elementRef) => {
      await openWithFailure(NOT_FOUND, elementRef);
      app.cad.studioFailures = {};
      await app.openSpace(elementRef);
      expect(app.listExportedParts()).toEqual(['gear']);
      expect(app.getLiveState()).toBe('live');
    },
  );

  test('gets its decals once it heals', async () => {
    await openWithFailure(NOT_FOUND);
    app.cad.studioFailures = {};
    await advanceSeconds(5);
    expect(app.getAssets().decals).toHaveLength(1);
  });

  test.each(REVISIONS)(
    'of a %s backs off to at most 20 attempts in an hour',
    async (_kind, elementRef) => {
      await openWithFailure(NOT_FOUND, elementRef);
      await advanceSeconds(3600);
      expect(app.cad.listCalls('getGeometry').length).toBeLessThanOrEqual(20);
    },
  );

  test('skips its backoff on Retry, once for a double tap', async () => {
    await openWithFailure(NOT_FOUND);
    await advanceSeconds(600);
    app.cad.studioFailures = {};
    app.cad.calls.length = 0;
    range(2).forEach(() =>
      app.store.dispatch(retryRequested(app.getModel().id)),
    );
    await advanceSeconds(0);
    expect([app.listExportedParts(), app.getLiveState()]).toEqual([
      ['gear'],
      'live',
    ]);
  });

  test('does not block the update of other studios', async () => {
    await openWithFailure(NOT_FOUND);
    await advanceSeconds(600);
    app.cad.applyEdit({base: {widthMeters: 0.3}});
    await advanceSeconds(5);
    expect(app.getWidthMeters()).toBeCloseTo(0.3);
    expect(app.getModel()).toMatchObject({state: 'stale', missingPartCount: 1});
  });

  test('repeats no finished export after a 429, and waits for Retry-After', async () => {
    await openWithFailure({code: 'cad/rate-limited', retryAfterMs: 60_000});
    app.cad.studioFailures = {};
    app.cad.calls.length = 0;
    await advanceSeconds(57);
    expect(app.listExportedParts()).toEqual([]);
    await advanceSeconds(1);
    expect([app.listExportedParts(), app.getLiveState()]).toEqual([
      ['gear'],
      'live',
    ]);
  });
});

describe('a download that is killed', () => {
  beforeEach(async () => {
    app.cad.studioDelaysMs.frame = 3_600_000;
    await app.openSpace();
    app.cad.studioDelaysMs = {};
  });

  test('resumes without repeating an export', async () => {
    await app.openSpace();
    expect(app.listExportedParts()).toEqual(['base', 'rib']);
    expect(app.getLiveState()).toBe('live');
  });

  test('opens offline with the parts that it has', async () => {
    app.online.setValue(false);
    await app.openSpace();
    expect(app.listShownParts()).toEqual(['gear']);
    expect(app.getModel()).toMatchObject({state: 'stale', missingPartCount: 2});
  });

  test('resumes on reconnecting', async () => {
    app.online.setValue(false);
    await app.openSpace();
    app.online.setValue(true);
    await advanceSeconds(0);
    expect(app.listShownParts()).toEqual(['base', 'rib', 'gear']);
  });
});

describe('an update of two studios', () => {
  beforeEach(async () => {
    await app.openSpace();
    app.cad.applyEdit({base: {widthMeters: 0.3}, gear: {widthMeters: 0.06}});
  });

  test('swaps only when both have arrived', async () => {
    app.cad.studioDelaysMs.gears = 3000;
    const builds = recordBuilds();
    await advanceSeconds(10);
    expect(builds).toEqual([[8000, 3]]);
  });

  test('keeps the old model while one fails', async () => {
    app.cad.studioFailures.gears = NOT_FOUND;
    await advanceSeconds(15);
    expect(app.listShownParts()).toEqual(['base', 'rib', 'gear']);
    expect(app.getModel()).toMatchObject({
      state: 'stale',
      errorCode: NOT_FOUND.code,
    });
  });

  test('repeats no export after a kill and an offline open', async () => {
    app.cad.studioDelaysMs.gears = 36_000_000;
    await advanceSeconds(5);
    app.cad.studioDelaysMs = {};
    app.online.setValue(false);
    await advanceSeconds(3600);
    await app.openSpace();
    app.online.setValue(true);
    await advanceSeconds(0);
    expect(app.listExportedParts()).toEqual(['gear']);
  });
});
