import {DEFAULT_PLACEMENT} from 'dryfit-functions/shared/layoutSchema';
import {Box3, Vector3} from 'three';

import {transformPlacement} from '../../../engine/pins';
import {expectVectorCloseTo} from '../../../engine/scene/__fixtures__/testScene';
import {createOriginTracker} from './createOriginTracker';

// 0.2 m wide and deep, and 0.4 m tall.
const REST_BOUNDS = new Box3(
  new Vector3(-0.1, -0.1, 0),
  new Vector3(0.1, 0.1, 0.4),
);
const ORIGIN = {position: [2, 0.7, 1], headingDegrees: 0, source: 'tap'};
const ON_DESK = {
  ...DEFAULT_PLACEMENT,
  scale: 1,
  offset: {x: 0, y: 0, z: 0},
  pivotPoint: {x: 0, y: 0, z: 0},
};
const ON_FLOOR = {...ON_DESK, offset: {x: 4.9, y: -0.74, z: 1}, rotationY: 40};
const ON_WALL = {
  ...ON_DESK,
  upAxis: '-y',
  surfaceNormal: {x: 0, y: 0, z: 1},
  pivotPoint: {x: 0, y: 0.1, z: 0.2},
};
const ON_FAR_WALL = {
  ...ON_WALL,
  offset: {x: 3, y: 1, z: -2},
  surfaceNormal: {x: 1, y: 0, z: 0},
};

/** A guest who has placed the models of `initialPlacements`, by id, at ORIGIN. */
function createGuest(initialPlacements) {
  const getNextOrigin = createOriginTracker(modelId =>
    modelId in initialPlacements ? REST_BOUNDS : undefined,
  );
  let origin = null;
  let entries = [];

  function receiveLayout(placements, relocationCount) {
    const previousEntries = entries;
    entries = Object.entries(placements).map(([id, placement]) => ({
      id,
      placement,
    }));
    origin = getNextOrigin({
      origin,
      previousEntries,
      entries,
      getRelocationKey: () => relocationCount,
    });
  }

  receiveLayout(initialPlacements, 0);
  origin = ORIGIN;
  return {
    receiveLayout,
    getOrigin: () => origin,
    getWorldPlacement: (index = 0) =>
      transformPlacement(entries[index].placement, origin),
  };
}

test('follows a slide', () => {
  const guest = createGuest({gear: ON_DESK});

  guest.receiveLayout({gear: {...ON_DESK, offset: {x: 0.3, y: 0, z: 0}}}, 0);

  expect(guest.getOrigin()).toBe(ORIGIN);
});

test('keeps a model that the host places again where it is', () => {
  const guest = createGuest({gear: ON_DESK});

  guest.receiveLayout({gear: ON_FLOOR}, 1);

  expectVectorCloseTo(guest.getWorldPlacement().offset, [2, 0.7, 1]);
  expect(guest.getWorldPlacement().rotationY).toBeCloseTo(0);
});

test('rests a model that the host moves to a wall on the guest’s desk', () => {
  const guest = createGuest({gear: ON_DESK});

  guest.receiveLayout({gear: ON_FAR_WALL}, 1);

  expectVectorCloseTo(guest.getWorldPlacement().offset, [2, 0.9, 1]);
});

test('returns a model from the host’s wall to the guest’s desk', () => {
  const guest = createGuest({gear: ON_DESK});
  guest.receiveLayout({gear: ON_FAR_WALL}, 1);

  guest.receiveLayout({gear: ON_FLOOR}, 2);

  expectVectorCloseTo(guest.getWorldPlacement().offset, [2, 0.7, 1]);
});

test('keeps a model that the host moves to the floor in front of the guest’s wall', () => {
  const guest = createGuest({gear: ON_WALL});

  guest.receiveLayout({gear: ON_FLOOR}, 1);

  expectVectorCloseTo(guest.getWorldPlacement().offset, [2, 0.7, 1.1]);
});

test('puts a model that replaces the shared one in its position', () => {
  const guest = createGuest({gear: ON_DESK});
  guest.receiveLayout({}, 1);
  guest.receiveLayout({lamp: DEFAULT_PLACEMENT}, 1);

  guest.receiveLayout({lamp: ON_FLOOR}, 2);

  expectVectorCloseTo(guest.getWorldPlacement().offset, [2, 0.7, 1]);
});

test('clears the origin for an unloaded model on another kind of surface', () => {
  const guest = createGuest({gear: ON_DESK});

  guest.receiveLayout({lamp: ON_FAR_WALL}, 1);

  expect(guest.getOrigin()).toBeNull();
});

test('keeps one model still when the host places the other again', () => {
  const lamp = {...ON_DESK, offset: {x: 0.5, y: 0, z: 0}};
  const guest = createGuest({gear: ON_DESK, lamp});

  guest.receiveLayout({gear: ON_FLOOR, lamp}, 1);

  expect(guest.getOrigin()).toBe(ORIGIN);
});

describe('two models that the host takes to another table, one by one', () => {
  const createPlacement = x => ({...ON_DESK, offset: {x, y: 0, z: 0}});
  const start = {gear: createPlacement(0), lamp: createPlacement(0.5)};
  const end = {gear: createPlacement(4.9), lamp: createPlacement(5.4)};

  test.each(['gear', 'lamp'])(
    'end on the guest’s desk, with the %s first',
    firstId => {
      const guest = createGuest(start);
      guest.receiveLayout({...start, [firstId]: end[firstId]}, 1);

      guest.receiveLayout(end, 2);

      expectVectorCloseTo(guest.getWorldPlacement(0).offset, [2, 0.7, 1]);
      expectVectorCloseTo(guest.getWorldPlacement(1).offset, [2.5, 0.7, 1]);
    },
  );
});

test('keeps the last model on the guest’s desk when the host puts it on the floor', () => {
  const lamp = {...ON_DESK, offset: {x: 0.5, y: -0.74, z: 0}};
  const guest = createGuest({gear: ON_DESK, lamp});

  guest.receiveLayout(
    {gear: {...lamp, offset: {...lamp.offset, x: 0}}, lamp},
    1,
  );

  expectVectorCloseTo(guest.getWorldPlacement().offset, [2, 0.7, 1]);
});

test('keeps a model still when the host mounts the other on it', () => {
  const lamp = {...ON_DESK, offset: {x: 0.5, y: 0, z: 0}};
  const guest = createGuest({gear: ON_DESK, lamp});
  const gear = {...lamp, offset: {x: 0.5, y: 0.4, z: 0}, parentModelId: 'lamp'};

  guest.receiveLayout({gear, lamp}, 1);

  expect(guest.getOrigin()).toBe(ORIGIN);
});

test('follows a raise', () => {
  const guest = createGuest({gear: ON_DESK});
  const raised = {
    ...ON_DESK,
    offset: {x: 0, y: 0.5, z: 0},
    elevationMeters: 0.5,
  };

  guest.receiveLayout({gear: raised}, 0);

  expectVectorCloseTo(guest.getWorldPlacement().offset, [2, 1.2, 1]);
});

test('rests a model that the host hangs from a ceiling on the guest’s desk', () => {
  const guest = createGuest({gear: ON_DESK});
  const hung = {
    ...ON_DESK,
    offset: {x: 1, y: 2, z: 0},
    upAxis: '-z',
    surfaceNormal: {x: 0, y: -1, z: 0},
    pivotPoint: {x: 0, y: 0, z: 0.4},
  };

  guest.receiveLayout({gear: hung}, 1);

  expectVectorCloseTo(guest.getWorldPlacement().offset, [2, 1.1, 1]);
});

test('keeps a mounted model on a parent that the host places again', () => {
  const mountOn = ({offset, ...placement}) => ({
    ...placement,
    offset: {...offset, y: offset.y + 0.4},
    parentModelId: 'gear',
  });
  const guest = createGuest({lamp: mountOn(ON_DESK), gear: ON_DESK});

  guest.receiveLayout({lamp: mountOn(ON_FLOOR), gear: ON_FLOOR}, 1);

  expectVectorCloseTo(guest.getWorldPlacement().offset, [2, 1.1, 1]);
});
