import {DEFAULT_PLACEMENT} from 'dryfit-functions/shared/layoutSchema';
import * as fc from 'fast-check';
import {Vector3} from 'three';

import {transformPlacement} from '../pins';
import {getModelToSpaceMatrix, getSpaceToWorldMatrix} from './layoutMatrix';
import {
  findParentEntry,
  getMountedScale,
  listSupportedEntries,
  moveWithParent,
  planMountedEntries,
} from './mounting';

fc.configureGlobal({seed: 20270109});

const coordinates = fc.integer({min: -2, max: 2});
const vectors = fc.record(
  {x: coordinates, y: coordinates, z: coordinates},
  {noNullPrototype: true},
);
const placements = fc.record({
  scale: fc.constantFrom(0.1, 0.2, 0.25),
  offset: vectors,
  pivotPoint: vectors,
  rotationY: fc.oneof(
    fc.constantFrom(0, 90, 180),
    fc.integer({min: -180, max: 180}),
  ),
  upAxis: fc.constantFrom('+x', '-x', '+y', '-y', '+z', '-z'),
  surfaceNormal: fc
    .constantFrom(
      [0, 1, 0],
      [0, -1, 0],
      [0, 0, 1],
      [3, 0, -1],
      [1, 2, 1],
      [1, -4, 0],
    )
    .map(components => ({...new Vector3(...components).normalize()})),
  elevationMeters: fc.constant(0),
});

const matchMatrix = ({elements}) =>
  elements.map(value => expect.closeTo(value, 6));

function createEntry(id, parentModelId, y = 0) {
  const placement = {
    ...DEFAULT_PLACEMENT,
    scale: 1,
    offset: {x: 0, y, z: 0},
    pivotPoint: {x: 0, y: 0, z: 0},
    parentModelId,
  };
  return {id, placement};
}

test('moveWithParent keeps the pose in the model frame of the parent', () => {
  const getRelativeMatrix = (child, parent) =>
    getModelToSpaceMatrix(parent)
      .invert()
      .multiply(getModelToSpaceMatrix(child));
  fc.assert(
    fc.property(placements, placements, placements, (child, previous, next) => {
      const moved = moveWithParent(child, previous, next);
      expect(getRelativeMatrix(moved, next).elements).toEqual(
        matchMatrix(getRelativeMatrix(child, previous)),
      );
    }),
    {numRuns: 500},
  );
});

test('transformPlacement is rigid on a surface of any slope', () => {
  const pose = {position: [1, 2, 3], headingDegrees: 40};
  fc.assert(
    fc.property(placements, placement => {
      const expected = getSpaceToWorldMatrix(pose).multiply(
        getModelToSpaceMatrix(placement),
      );
      expect(
        getModelToSpaceMatrix(transformPlacement(placement, pose)).elements,
      ).toEqual(matchMatrix(expected));
    }),
  );
});

test.each([
  [0.137, 0.137, 1, 1],
  [1, 0.1, 1, 1],
  [0.1, 1, 0.01, 0.01],
])(
  'a mounted scale of %d, under a parent from %d to %d, becomes %d',
  (scale, previous, next, expected) => {
    expect(getMountedScale(scale, previous, next)).toBe(expected);
  },
);

test('planMountedEntries moves a whole chain, and no other model', () => {
  const entries = [
    createEntry('top', 'middle', 2),
    createEntry('base', null),
    createEntry('middle', 'base', 1),
    createEntry('other', null),
  ];
  const placement = {...entries[1].placement, offset: {x: 5, y: 0, z: 0}};
  const offsets = planMountedEntries(entries, 'base', placement).map(
    ({id, placement: {offset}}) => [id, offset.x, offset.y],
  );
  expect(offsets).toEqual([
    ['middle', expect.closeTo(5), expect.closeTo(1)],
    ['top', expect.closeTo(5), expect.closeTo(2)],
  ]);
});

test.each([
  ['absent', [createEntry('a', 'b')]],
  ['itself', [createEntry('a', 'a')]],
  [
    'in a cycle',
    [createEntry('a', 'b'), createEntry('b', 'c'), createEntry('c', 'a')],
  ],
])('findParentEntry ignores a parent that is %s', (_title, entries) => {
  expect(findParentEntry(entries, entries[0])).toBeNull();
});

test('listSupportedEntries omits mounted models and those whose parent was removed', () => {
  const entries = [
    createEntry('orphan', 'removed'),
    createEntry('child', 'base'),
    createEntry('base', null),
  ];
  expect(listSupportedEntries(entries)).toEqual([entries[2]]);
});
