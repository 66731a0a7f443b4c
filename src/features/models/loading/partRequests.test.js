import {range} from 'es-toolkit';

import {TEST_OPERATIONS} from '../download/__fixtures__/testOperations';
import {advanceSeconds, createTestApp} from '../live/__fixtures__/testApp';
import {isolateParts} from '../state/partThunks';
import {selectionChanged} from '../state/selectionSlice';
import {requestFullDetail, requestRemainingDecals} from './partRequests';

// TEST_OPERATIONS exports parts of 100 triangles, so 11 of them exceed this budget.
jest.mock('dryfit-functions/shared/limits', () => ({
  ...jest.requireActual('dryfit-functions/shared/limits'),
  TRIANGLE_BUDGET: 1000,
}));

let app;

beforeEach(() => {
  jest.useFakeTimers();
  app = createTestApp();
});

afterEach(() => app.closeSpace());

/** Dispatches the action that `createAction` makes for the model and `fields`. */
async function dispatchForModel(createAction, fields) {
  app.store.dispatch(createAction({modelId: app.getModel().id, ...fields}));
  await advanceSeconds(0);
}

describe('decals of a model with 17 studios', () => {
  const listCheckedParts = () =>
    app.cad.listCalls('getDecals').flatMap(call => call.partIds);
  const selectPart = partId => dispatchForModel(selectionChanged, {partId});

  beforeEach(async () => {
    app.cad.addStudios(15);
    await app.openSpace();
  });

  test('are not checked by default', () => {
    expect(listCheckedParts()).toEqual([]);
    expect(app.getAssets().uncheckedStudioIndices).toHaveLength(17);
  });

  test("are checked once for a selected part's studio", async () => {
    await selectPart('base');
    await selectPart('rib');
    expect(listCheckedParts()).toEqual(['base', 'rib']);
  });

  test('are checked for the remaining studios on request', async () => {
    await selectPart('base');
    await dispatchForModel(({modelId}) => requestRemainingDecals(modelId));
    expect(app.cad.listCalls('getDecals')).toHaveLength(17);
    expect(app.getAssets()).toMatchObject({
      uncheckedStudioIndices: [],
      decals: [{geometryIndex: 2}],
    });
  });

  test('stay checked after a restart', async () => {
    await selectPart('gear');
    await app.openSpace();
    await selectPart('gear');
    expect([listCheckedParts(), app.getAssets().decals.length]).toEqual([
      [],
      1,
    ]);
  });

  test('are checked again after an edit of a studio that had some', async () => {
    await selectPart('gear');
    await app.openSpace();
    app.cad.applyEdit({gear: {widthMeters: 0.06}, base: {widthMeters: 0.3}});
    await advanceSeconds(5);
    expect([listCheckedParts(), app.getAssets().decals.length]).toEqual([
      ['gear'],
      1,
    ]);
  });
});

describe('a reduced part', () => {
  function countTriangles(partId) {
    const {batchedModel, partTree} = app.getAssets();
    return batchedModel.getPartGeometry(partTree.getPartIndex(partId))
      .triangleCount;
  }

  beforeEach(async () => {
    const bolt = {studio: 'bolts', cadPartId: 'bolt', widthMeters: 0.01};
    app.cad.applyEdit(
      Object.fromEntries(range(30).map(index => [`bolt${index}`, bolt])),
    );
    app.cad.operations.getGeometry = TEST_OPERATIONS.getGeometry;
    await app.openSpace();
    app.cad.calls.length = 0;
  });

  test.each([
    ['isolated', isolateParts, {partIds: ['bolt1']}],
    ['framed', selectionChanged, {partId: 'bolt1', isFramed: true}],
    ['requested', requestFullDetail, {partIds: ['bolt1']}],
  ])(
    'gets its full detail when it is %s',
    async (_cause, createAction, fields) => {
      await dispatchForModel(createAction, fields);
      expect(countTriangles('bolt1')).toBe(100);
    },
  );

  test('stays reduced when it is only selected', async () => {
    await dispatchForModel(selectionChanged, {partId: 'bolt1'});
    expect(countTriangles('bolt1')).toBeLessThan(100);
  });

  test('leaves its other instances reduced, within the budget', async () => {
    await dispatchForModel(requestFullDetail, {partIds: ['bolt1']});
    expect(countTriangles('bolt2')).toBeLessThan(100);
    expect(app.getAssets().batchedModel.triangleCount).toBeLessThanOrEqual(
      1000,
    );
  });

  test('is exported once for all its instances', async () => {
    await dispatchForModel(requestFullDetail, {partIds: ['bolt1']});
    await dispatchForModel(requestFullDetail, {partIds: ['bolt1', 'bolt2']});
    expect(app.cad.listCalls('getGeometry')).toHaveLength(1);
  });

  test('that was requested offline gets its detail on reconnecting', async () => {
    app.online.setValue(false);
    await dispatchForModel(requestFullDetail, {partIds: ['bolt1']});
    app.online.setValue(true);
    await advanceSeconds(0);
    expect(countTriangles('bolt1')).toBe(100);
  });
});
