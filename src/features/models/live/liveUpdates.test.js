import {selectionChanged} from '../state/selectionSlice';
import {selectHighlightEffects, selectSelection} from '../state/selectors';
import {addElement} from '../state/spaceThunks';
import {
  changeActiveModel,
  createCadId,
  createElementRef,
  placeActiveModel,
} from '../__fixtures__/testStore';
import {
  GEAR_DRIVE,
  advanceSeconds,
  createTestApp,
} from './__fixtures__/testApp';

const MOVE = {translation: [0.1, 0, 0], rotation: [0, 0, 0, 1]};
const MAX_CACHE_BYTES = 30_000;

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = createTestApp({maxSizeBytes: MAX_CACHE_BYTES});
  await app.openSpace();
  app.cad.calls.length = 0;
});

afterEach(() => {
  app.closeSpace();
  jest.restoreAllMocks();
});

const countChecks = () => app.cad.listCalls('getMicroversion').length;
const getSelectedPartId = () => selectSelection(app.store.getState())?.partId;

async function applyEdit(changesByName) {
  app.cad.applyEdit(changesByName);
  await advanceSeconds(5);
}

function selectPart(partId) {
  app.store.dispatch(selectionChanged({modelId: app.getModel().id, partId}));
}

/** Returns an array that collects each new value of `getValue`. */
function recordChanges(getValue, source = app.store) {
  const values = [getValue()];
  source.subscribe(() => {
    if (app.getAssets() && getValue() !== values.at(-1)) {
      values.push(getValue());
    }
  });
  return values;
}

describe('the check', () => {
  test('runs every 5 s, once per workspace', async () => {
    const studio = createElementRef('Gears', {documentName: 'Gear drive'});
    app.store.dispatch(addElement(studio));
    app.store.dispatch(addElement(createElementRef('Bench')));
    await advanceSeconds(60);
    expect(countChecks()).toBe(2 * 12);
  });

  test('pauses in the background and resumes at once', async () => {
    app.foreground.setValue(false);
    await advanceSeconds(61);
    expect(countChecks()).toBe(0);
    app.foreground.setValue(true);
    expect(countChecks()).toBe(1);
  });

  test('never runs for a version', async () => {
    await app.openSpace({...GEAR_DRIVE, versionId: createCadId('V1')});
    await advanceSeconds(60);
    expect([countChecks(), app.getLiveState()]).toEqual([0, 'live']);
  });
});

describe('an edit', () => {
  test('shows Updating, then Live', async () => {
    const liveStates = recordChanges(app.getLiveState);
    await applyEdit({base: {widthMeters: 0.3}});
    expect(liveStates).toEqual(['live', 'updating', 'live']);
  });

  test('is on screen within 10 s, with its placement unchanged @acceptance-04', async () => {
    placeActiveModel(app.store, 1);
    const {placement} = app.getModel();
    const liveStates = recordChanges(app.getLiveState);
    // The edit just misses a check, and every call takes its time.
    app.cad.applyEdit({base: {widthMeters: 0.3}});
    app.cad.delaysMs = {
      getMicroversion: [1000],
      getModelManifest: [1000],
      getGeometry: [2500],
    };
    await advanceSeconds(10);
    expect(app.getWidthMeters()).toBeCloseTo(0.3);
    expect(liveStates).toEqual(['live', 'updating', 'live']);
    expect(app.getModel().placement).toEqual(placement);
  });

  test('shows Updating once reading it has taken a second', async () => {
    app.cad.delaysMs.getModelManifest = [20_000];
    await applyEdit({base: {widthMeters: 0.3}});
    const liveStates = recordChanges(app.getLiveState);
    await advanceSeconds(1);
    expect(liveStates).toEqual(['live', 'updating']);
    await advanceSeconds(18);
    expect(liveStates).toEqual(['live', 'updating']);
  });

  test('leaves the old model on screen until the new one is ready', async () => {
    app.cad.delaysMs.getGeometry = [2000];
    await applyEdit({base: {widthMeters: 0.3}});
    expect(app.getWidthMeters()).toBeCloseTo(0.2);
    await advanceSeconds(2);
    expect(app.getWidthMeters()).toBeCloseTo(0.3);
  });

  test('keeps the placement and the per-part state', async () => {
    const layout = {
      scale: 0.25,
      explode: 0.5,
      offset: {x: 1, y: 0, z: 2},
      pivotPoint: {x: 0, y: 0, z: -0.05},
      hiddenPartIds: ['rib'],
      partTransforms: {base: MOVE},
    };
    changeActiveModel(app.store, layout);
    selectPart('base');
    await applyEdit({base: {widthMeters: 3, cadPartId: 'KF/B'}});
    const {placement, viewState} = app.getModel();
    expect({...placement, ...viewState}).toMatchObject(layout);
    expect(app.getWidthMeters()).toBeCloseTo(3);
    expect(getSelectedPartId()).toBe('base');
  });

  test("carries a renamed Part Studio part's state to its new id", async () => {
    await app.openSpace({...GEAR_DRIVE, kind: 'partStudio'});
    const partTransforms = {rib: MOVE};
    changeActiveModel(app.store, {hiddenPartIds: ['rib'], partTransforms});
    selectPart('rib');
    await applyEdit({rib: {name: 'brace'}});
    expect(app.getModel().viewState.hiddenPartIds).toEqual(['brace']);
    expect(app.getModel().viewState.partTransforms).toEqual({brace: MOVE});
    expect(getSelectedPartId()).toBe('brace');
  });

  test('keeps the decals of other studios on screen throughout', async () => {
    app.cad.delaysMs.getDecals = [3000];
    await applyEdit({base: {widthMeters: 0.3}});
    expect(app.getWidthMeters()).toBeCloseTo(0.3);
    expect(app.getAssets().decals).toHaveLength(1);
  });

  test('deselects a part that it deletes', async () => {
    selectPart('rib');
    await applyEdit({rib: {isDeleted: true}});
    expect(selectSelection(app.store.getState())).toBeNull();
  });

  test.each([
    ['deleted', {isDeleted: true}, ['base']],
    ['renamed', {name: 'brace'}, ['base', 'brace']],
  ])(
    'keeps a selection of several parts when one is %s',
    async (_description, change, expectedIds) => {
      await app.openSpace({...GEAR_DRIVE, kind: 'partStudio'});
      app.store.dispatch(
        selectionChanged({
          modelId: app.getModel().id,
          partIds: ['base', 'rib'],
        }),
      );
      await applyEdit({rib: change});
      expect(selectSelection(app.store.getState()).partIds).toEqual(
        expectedIds,
      );
    },
  );

  test("follows CAD visibility without undoing the user's", async () => {
    await applyEdit({rib: {isHidden: true}});
    changeActiveModel(app.store, {hiddenPartIds: ['rib', 'base']});
    await applyEdit({rib: {isHidden: false}, gear: {isHidden: true}});
    expect(app.getModel().viewState.hiddenPartIds).toEqual(['base', 'gear']);
  });

  function listHighlightedPartIds() {
    return Object.values(selectHighlightEffects(app.store.getState()))
      .flatMap(({tints}) => tints[0].partIndices)
      .map(app.getAssets().partTree.getPartId);
  }

  test('briefly highlights reshaped, moved and added parts', async () => {
    await applyEdit({
      base: {widthMeters: 0.3},
      gear: {position: [0, 0.01, 0]},
      lid: {studio: 'frame', widthMeters: 0.1},
    });
    expect(listHighlightedPartIds()).toEqual(['base', 'gear', 'lid']);
    await advanceSeconds(2);
    expect(listHighlightedPartIds()).toEqual([]);
  });

  test('highlights a part that only changed colour', async () => {
    await applyEdit({rib: {color: [1, 0, 0, 1]}});
    expect(listHighlightedPartIds()).toEqual(['rib']);
  });
});

describe('downloads', () => {
  const listRequestedPartIds = () =>
    app.cad.listCalls('getGeometry').map(call => call.partIds);

  test('cover only the edited Part Studio', async () => {
    await applyEdit({gear: {widthMeters: 0.08}});
    expect(listRequestedPartIds()).toEqual([['gear']]);
  });

  test('include no geometry for a moved mate', async () => {
    await applyEdit({gear: {position: [0.475, 0, 0]}});
    expect(app.getWidthMeters()).toBeCloseTo(0.6);
    expect(listRequestedPartIds()).toEqual([]);
  });

  test('change nothing on screen for an unrelated tab', async () => {
    const assets = app.getAssets();
    const models = recordChanges(app.getModel);
    await applyEdit();
    await advanceSeconds(30);
    expect(app.getAssets()).toBe(assets);
    expect(models).toHaveLength(1);
    expect(app.cad.listCalls('getModelManifest')).toHaveLength(1);
  });
});

test('ten rapid edits with responses out of order end on the last', async () => {
  const widths = recordChanges(app.getWidthMeters, app.services.modelRegistry);
  app.cad.delaysMs = {
    getMicroversion: [14, 0, 11, 0, 8, 0, 5, 0, 2, 0].map(
      seconds => seconds * 1000,
    ),
    getModelManifest: [3000, 100, 2000],
    getGeometry: [100, 4000, 100],
  };
  for (let editNumber = 1; editNumber <= 10; editNumber++) {
    app.cad.applyEdit({base: {widthMeters: editNumber}});
    // Each return to the foreground starts a check beside those in flight.
    app.foreground.setValue(true);
    await advanceSeconds(1);
  }
  await advanceSeconds(10);
  expect(widths.at(-1)).toBeCloseTo(10);
  expect(widths).toEqual([...widths].sort((first, second) => first - second));
  expect(app.getLiveState()).toBe('live');
});

test('200 updates leave resources level and the cache within its cap', async () => {
  const {modelRegistry, files} = app.services;
  const liveModels = new Set();
  modelRegistry.subscribe(() => {
    const batchedModel = app.getAssets()?.batchedModel;
    liveModels.add(batchedModel);
    batchedModel?.addEventListener('dispose', () =>
      liveModels.delete(batchedModel),
    );
  });
  const countResources = () => ({
    modelCount: liveModels.size,
    textureCount: app.liveTextures.size,
    listenerCount: app.online.listeners.size + app.foreground.listeners.size,
    timerCount: jest.getTimerCount(),
  });

  await applyEdit({gear: {widthMeters: 1}});
  const expectedCounts = countResources();
  for (let editNumber = 1; editNumber <= 200; editNumber++) {
    await applyEdit({gear: {widthMeters: 1 + editNumber / 100}});
  }
  expect(app.getWidthMeters()).toBeCloseTo(3);
  expect(countResources()).toEqual(expectedCounts);
  const listing = await files.listFiles('modelFiles');
  const cacheBytes = listing.reduce((sum, file) => sum + file.sizeBytes, 0);
  expect(cacheBytes).toBeLessThanOrEqual(MAX_CACHE_BYTES);
});

test('closing the space releases every timer, listener and texture', async () => {
  await applyEdit({gear: {widthMeters: 1}});
  app.closeSpace();
  expect([
    jest.getTimerCount(),
    app.online.listeners.size,
    app.foreground.listeners.size,
    app.liveTextures.size,
  ]).toEqual([0, 0, 0, 0]);
});
