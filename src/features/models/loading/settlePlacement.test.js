import {getPivotPoint} from '../../../engine/placement';
import {advanceSeconds, createTestApp} from '../live/__fixtures__/testApp';
import {placeBesideOthers} from '../state/placeBesideOthers';
import {pinsReplaced} from '../state/pinsSlice';
import {attachToAnchor} from '../state/placementThunks';
import {selectSharedLayout} from '../state/selectors';
import {addElement, applySharedLayout} from '../state/spaceThunks';
import {changeActiveModel, createElementRef} from '../__fixtures__/testStore';

// Boxes are 0.1 m high and centred, so the base reaches down to z = -0.25.
const BASE = {widthMeters: 2, position: [0.5, 0, -0.2]};
const SAVED_PLACEMENT = {
  scale: 1,
  offset: {x: 1, y: 0, z: 0},
  pivotPoint: {x: 0.3, y: 0, z: -0.25},
};

let app;

beforeEach(() => {
  jest.useFakeTimers();
  app = createTestApp();
});

afterEach(() => app.closeSpace());

const getPlacement = () => app.getModel().placement;
const matchPoint = (x, z) => ({
  x: expect.closeTo(x, 4),
  y: expect.closeTo(0, 4),
  z: expect.closeTo(z, 4),
});

/** Opens the model with only its gear. The base arrives after 3 s. */
async function openPartialModel(base = BASE) {
  app.cad.applyEdit({base});
  app.cad.studioDelaysMs.frame = 3000;
  await app.openSpace();
}

function placeModel() {
  changeActiveModel(app.store, {
    offset: {x: 0, y: 0, z: 0},
    pivotPoint: getPivotPoint(app.getAssets().batchedModel.restBounds, '+z'),
  });
}

describe('a model that is placed while partial', () => {
  beforeEach(async () => {
    await openPartialModel();
    placeModel();
  });

  test('ends centred on its surface, at the first scale of the whole', async () => {
    await advanceSeconds(3);
    expect(getPlacement()).toMatchObject({
      scale: 0.25,
      pivotPoint: matchPoint(0.5, -0.25),
    });
  });

  test('settles after it is reopened', async () => {
    await app.openSpace();
    await advanceSeconds(3);
    expect(getPlacement()).toMatchObject({
      scale: 0.25,
      pivotPoint: matchPoint(0.5, -0.25),
    });
  });

  test('keeps a chosen scale, even if it equals the automatic one', async () => {
    changeActiveModel(app.store, {scale: 1});
    await advanceSeconds(3);
    expect(getPlacement().scale).toBe(1);
  });

  test('only rises after it has been slid', async () => {
    changeActiveModel(app.store, {offset: {x: 1, y: 0, z: 0}});
    await advanceSeconds(3);
    expect(getPlacement().pivotPoint).toEqual(matchPoint(0, -0.25));
  });

  test('is not moved by a later edit', async () => {
    await advanceSeconds(3);
    const placement = getPlacement();
    app.cad.applyEdit({base: {widthMeters: 4, position: [0, 0, -1]}});
    await advanceSeconds(10);
    expect(app.getWidthMeters()).toBeCloseTo(4);
    expect(getPlacement()).toEqual(placement);
  });
});

test('a model that grows past 5 m leaves 1:1 until it is confirmed', async () => {
  await openPartialModel({widthMeters: 8});
  placeModel();
  changeActiveModel(app.store, {scale: 1});
  await advanceSeconds(3);
  expect(app.getModel()).toMatchObject({
    placement: {scale: 0.1},
    isFullScaleSuspended: true,
  });
});

test('a model that stands beside another grows away from it', async () => {
  await app.openSpace();
  placeModel();
  app.cad.studioDelaysMs.frame = 3000;
  const modelId = app.store.dispatch(addElement(createElementRef('Bench')));
  await advanceSeconds(0);
  app.store.dispatch(placeBesideOthers(modelId));
  await advanceSeconds(3);
  // Two half widths of 0.1 m, and a gap of a fifth of the width.
  expect(getPlacement().offset.x).toBeCloseTo(0.24);
});

test('a saved placement is unchanged while its model downloads again', async () => {
  app.cad.applyEdit({base: {...BASE, widthMeters: 8}});
  await app.openSpace();
  changeActiveModel(app.store, SAVED_PLACEMENT);
  app.services.files.buffersByPath.clear();
  await openPartialModel({});
  expect(app.getModel()).toMatchObject({
    missingPartCount: 2,
    placement: SAVED_PLACEMENT,
  });
  await advanceSeconds(3);
  expect(app.getModel()).toMatchObject({
    missingPartCount: 0,
    placement: SAVED_PLACEMENT,
  });
});

test('a pin that is found during the download keeps its scale', async () => {
  await openPartialModel();
  const {id, elementRef, placement} = app.getModel();
  const pin = {
    documentId: elementRef.documentId,
    anchorData: 'anchor',
    placementsByModelId: {[id]: {...placement, ...SAVED_PLACEMENT}},
  };
  app.store.dispatch(pinsReplaced({documentIds: [], pins: [pin]}));
  const pose = {position: [0, 0, 0], headingDegrees: 0};
  app.store.dispatch(attachToAnchor({anchorData: 'anchor', pose}));
  await advanceSeconds(3);
  expect(getPlacement().scale).toBe(1);
});

test("a guest keeps the host's placement", async () => {
  await openPartialModel();
  placeModel();
  const placement = getPlacement();
  app.store.dispatch(
    applySharedLayout(selectSharedLayout(app.store.getState())),
  );
  await advanceSeconds(3);
  expect(app.getModel()).toMatchObject({missingPartCount: 0, placement});
});
