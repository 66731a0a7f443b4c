import {savedSpaceSchema} from 'dryfit-functions/shared/layoutSchema';

import {getModelKey} from '../elementRefs';
import {createMemoryFiles} from '../__fixtures__/testFiles';
import {
  changeActiveModel,
  createCadId,
  createElementRef,
  createModelsStore,
  pinActiveModel,
  placeActiveModel,
} from '../__fixtures__/testStore';
import {originChanged, spaceRenamed} from './layoutsSlice';
import {purgeCadData} from './purgeThunks';
import {
  selectActiveModel,
  selectCurrentSpaceId,
  selectModels,
  selectOrigin,
  selectProtectedModelKeys,
  selectRecentSpaces,
  selectSavedSpaces,
} from './selectors';
import {
  addElement,
  deleteSavedSpace,
  openElement,
  openSavedSpace,
  removeModel,
} from './spaceThunks';

const [GEAR, BENCH, SHELF, LAMP, STOOL] = [
  'Gear',
  'Bench',
  'Shelf',
  'Lamp',
  'Stool',
].map(name => createElementRef(name));
const GEAR_BASE = createElementRef('Base', {documentName: 'Gear'});

let store;

beforeEach(() => {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => ++nowMs);
  const services = {
    files: createMemoryFiles(),
    modelCache: {clearCache: jest.fn()},
    clearQueries() {},
  };
  ({store} = createModelsStore({services}));
});

afterEach(() => jest.restoreAllMocks());

const selectValue = selector => selector(store.getState());

function openSet(...elementRefs) {
  store.dispatch(openElement(elementRefs[0]));
  elementRefs.slice(1).forEach(ref => store.dispatch(addElement(ref)));
}

/** Opens a set, placing each `[elementRef, x]` before adding the next. */
function arrangeSet(...placements) {
  placements.forEach(([elementRef, x], index) => {
    store.dispatch((index === 0 ? openElement : addElement)(elementRef));
    placeActiveModel(store, x);
  });
}

function getOffsets() {
  return Object.fromEntries(
    selectValue(selectModels).map(({elementRef, placement: {offset}}) => [
      elementRef.name,
      offset && offset.x,
    ]),
  );
}

function getRecentNames() {
  return selectValue(selectRecentSpaces).map(space =>
    space.models.map(model => model.elementRef.name).join(' + '),
  );
}

describe('adding and removing', () => {
  test('rejects a fifth model', () => {
    openSet(GEAR, BENCH, SHELF, LAMP);
    expect(() => store.dispatch(addElement(STOOL))).toThrow(
      expect.objectContaining({code: 'space/full'}),
    );
    expect(selectValue(selectModels)).toHaveLength(4);
  });

  test('activates an element that is already open', () => {
    openSet(GEAR, BENCH, GEAR);
    expect(selectValue(selectModels)).toHaveLength(2);
    expect(selectValue(selectActiveModel).elementRef).toEqual(GEAR);
  });

  test('carries the current layout over to the larger set', () => {
    arrangeSet([GEAR, 0.3]);
    store.dispatch(addElement(BENCH));
    expect(getOffsets()).toEqual({Gear: 0.3, Bench: null});
  });

  test('keeps the origin when a model is added', () => {
    const origin = {position: [1, 2, 3], headingDegrees: 40, source: 'tap'};
    openSet(GEAR);
    store.dispatch(originChanged(origin));
    store.dispatch(addElement(BENCH));
    expect(selectValue(selectOrigin)).toEqual(origin);
  });

  test("gives an added model the active model's scale", () => {
    openSet(GEAR);
    changeActiveModel(store, {scale: 0.25});
    store.dispatch(addElement(BENCH));
    expect(selectValue(selectActiveModel).placement.scale).toBe(0.25);
  });

  test('leaves the other models where they are when one is removed', () => {
    arrangeSet([BENCH, 9]);
    arrangeSet([GEAR, 1], [BENCH, 2]);
    store.dispatch(removeModel(selectValue(selectModels)[0].id));
    expect(getOffsets()).toEqual({Bench: 2});
  });

  test('keeps the saved layout of the set that a removal leaves', () => {
    arrangeSet([GEAR, 1], [BENCH, 2]);
    arrangeSet([LAMP, 5], [GEAR, 6], [BENCH, 7]);
    store.dispatch(removeModel(selectValue(selectModels)[0].id));
    openSet(GEAR, BENCH);
    expect(getOffsets()).toEqual({Gear: 1, Bench: 2});
  });
});

describe('saved layouts', () => {
  test('restores a set from its stored record', () => {
    arrangeSet([GEAR, 0.125], [BENCH, -1.5]);
    const [space] = selectValue(selectRecentSpaces);
    const record = savedSpaceSchema.parse(JSON.parse(JSON.stringify(space)));
    ({store} = createModelsStore({spaces: {[space.id]: record}}));
    store.dispatch(openSavedSpace(space.id));
    expect(getOffsets()).toEqual({Gear: 0.125, Bench: -1.5});
  });

  test('restores a set that is opened in another order', () => {
    arrangeSet([GEAR, 1], [BENCH, 2]);
    openSet(BENCH, GEAR);
    expect(getOffsets()).toEqual({Gear: 1, Bench: 2});
  });

  test.each([
    ['element', GEAR_BASE],
    ['version', {...GEAR, versionId: createCadId('V1')}],
    ['configuration', {...GEAR, configuration: 'size=large'}],
  ])('keeps a layout when another %s is placed', (_difference, otherRef) => {
    arrangeSet([GEAR, 1]);
    arrangeSet([otherRef, 2]);
    openSet(GEAR);
    expect(getOffsets()).toEqual({Gear: 1});
  });

  test('keeps a set when another from the same documents is arranged', () => {
    arrangeSet([GEAR, 1], [BENCH, 2]);
    arrangeSet([GEAR_BASE, 3], [BENCH, 4]);
    openSet(GEAR, BENCH);
    expect(getOffsets()).toEqual({Gear: 1, Bench: 2});
  });

  test('opens an element where it stood beside others of its document', () => {
    arrangeSet([GEAR, 1], [GEAR_BASE, 2]);
    openSet(GEAR_BASE);
    expect(getOffsets()).toEqual({Base: 2});
  });

  test('protects the downloads of pinned and open spaces only', () => {
    arrangeSet([GEAR, 0]);
    pinActiveModel(store);
    arrangeSet([BENCH, 0]);
    openSet(LAMP);
    expect(selectValue(selectProtectedModelKeys)).toEqual(
      [LAMP, GEAR].map(getModelKey),
    );
  });
});

describe('recent spaces', () => {
  test('lists the newest first, without the steps that built a set', () => {
    arrangeSet([GEAR, 1], [BENCH, 2], [SHELF, 3]);
    arrangeSet([LAMP, 1]);
    expect(getRecentNames()).toEqual(['Lamp', 'Gear + Bench + Shelf']);
  });

  test('omits a set whose last model was removed before it was placed', () => {
    arrangeSet([GEAR, 1]);
    store.dispatch(removeModel(store.dispatch(addElement(BENCH))));
    expect(getRecentNames()).toEqual(['Gear']);
  });

  test('lists the single model first after a second was placed and removed', () => {
    arrangeSet([GEAR, 1], [BENCH, 2]);
    store.dispatch(removeModel(getModelKey(BENCH)));
    ({store} = createModelsStore(store.getState().layouts));
    expect(getRecentNames()).toEqual(['Gear', 'Gear + Bench']);
  });

  test('lists a reopened space first', () => {
    arrangeSet([GEAR, 1]);
    arrangeSet([LAMP, 1]);
    openSet(GEAR);
    expect(getRecentNames()).toEqual(['Gear', 'Lamp']);
  });

  test('keeps the order of use when the clock is set back', () => {
    arrangeSet([GEAR, 1]);
    Date.now.mockReturnValue(0);
    arrangeSet([LAMP, 1]);
    expect(getRecentNames()).toEqual(['Lamp', 'Gear']);
  });

  test('lists a named space although a more recent one contains it', () => {
    arrangeSet([GEAR, 1]);
    const spaceId = selectValue(selectCurrentSpaceId);
    store.dispatch(spaceRenamed({spaceId, name: 'Bay'}));
    arrangeSet([GEAR, 1], [BENCH, 2]);
    expect(getRecentNames()).toEqual(['Gear + Bench', 'Gear']);
  });

  test('opens the model of a deleted space without a layout', () => {
    arrangeSet([GEAR, 1]);
    store.dispatch(deleteSavedSpace(selectValue(selectCurrentSpaceId)));
    openSet(GEAR);
    expect(getOffsets()).toEqual({Gear: null});
  });

  test('omits a model that never loaded', () => {
    openSet(GEAR);
    expect(getRecentNames()).toEqual([]);
  });
});

describe('purging CAD data', () => {
  beforeEach(async () => {
    arrangeSet([GEAR, 1], [BENCH, 2]);
    await store.dispatch(purgeCadData());
  });

  test('leaves no CAD name in the saved spaces', () => {
    expect(getRecentNames()).toEqual([]);
    expect(JSON.stringify(selectValue(selectSavedSpaces))).not.toMatch(
      /Gear|Bench/,
    );
  });

  test('keeps the layouts for when the account is linked again', () => {
    openSet(GEAR, BENCH);
    expect(getOffsets()).toEqual({Gear: 1, Bench: 2});
  });
});
