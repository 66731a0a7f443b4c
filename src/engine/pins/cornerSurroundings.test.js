import {
  findSurroundingsConflict,
  measureCornerSurroundings,
} from './cornerSurroundings';

const createEdge = (y, z) => [
  [0, y, z],
  [1.6, y, z],
];
const createPlane = (kind, y, [minZ, maxZ]) => ({
  kind,
  outline: [...createEdge(y, minZ), ...createEdge(y, maxZ).reverse()],
});

const FLOOR = createPlane('floor', 0, [-3, 3]);
const TABLE = createPlane('table', 0.74, [0, 0.8]);
const FRONT_EDGE = createEdge(0.74, 0.8);

function findConflict(markedPoints, planes = [FLOOR, TABLE]) {
  return findSurroundingsConflict(
    measureCornerSurroundings(FRONT_EDGE, [FLOOR, TABLE]),
    measureCornerSurroundings(markedPoints, planes),
  );
}

test.each([
  ['the same corners', FRONT_EDGE, null],
  ['the opposite edge', createEdge(0.74, 0), 'side'],
  ['the reversed order', createEdge(0.74, 0.8).reverse(), 'side'],
  ['the feet of the table', createEdge(0, 0.8), 'height'],
])('compares the surroundings of %s', (_title, points, expectedConflict) => {
  expect(findConflict(points)).toBe(expectedConflict);
});

test.each([
  ['no floor', [TABLE]],
  ['no table', [FLOOR]],
  ['a part of the table', [FLOOR, createPlane('table', 0.74, [0.4, 0.7])]],
  ['another table only', [FLOOR, createPlane('table', 0.74, [1.5, 2.3])]],
])('the same corners have no conflict with %s detected', (_title, planes) => {
  expect(findConflict(FRONT_EDGE, planes)).toBeNull();
});
