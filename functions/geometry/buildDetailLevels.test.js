import {MAX_PART_COUNT, TRIANGLE_BUDGET} from '../shared/limits.js';
import {buildDetailLevels} from './buildDetailLevels.js';
import {createBudget, createSphereMesh} from './__fixtures__/testGeometry.js';

const SPHERE = createSphereMesh({segmentCount: 50});

/** Returns the triangles that each level of each sphere draws. */
function listDrawnCounts(instanceCounts, budget) {
  const parts = instanceCounts.map(instanceCount => ({
    mesh: {...SPHERE},
    instanceCount,
  }));
  return buildDetailLevels(parts, createBudget(budget)).map((levels, index) =>
    levels.map(({mesh}) => mesh.triangleCount * instanceCounts[index]),
  );
}

test('builds only full detail for parts exactly at their share', () => {
  const {triangleCount} = SPHERE;
  expect(listDrawnCounts([1, 2], {triangleShare: triangleCount * 3})).toEqual([
    [triangleCount],
    [triangleCount * 2],
  ]);
});

test('builds from full detail down to the share for a part that may fit', () => {
  const [counts] = listDrawnCounts([1], {triangleShare: 100});
  expect(counts[0]).toBe(SPHERE.triangleCount);
  expect(counts.at(-1)).toBeLessThanOrEqual(100);
});

test.each([900, MAX_PART_COUNT])(
  'builds no level above the allowance for %i instances',
  instanceCount => {
    const [counts] = listDrawnCounts([instanceCount]);
    expect(counts[0]).toBeLessThanOrEqual(TRIANGLE_BUDGET);
  },
);

test('reduces a repeated part before a single one', () => {
  const levelLists = listDrawnCounts([1, 100], {
    triangleShare: SPHERE.triangleCount * 60,
  });
  expect(levelLists.map(levels => levels.length)).toEqual([1, 2]);
});

test('simplifies level 0 of a part that exceeds the byte limit', () => {
  const mesh = {...SPHERE, edgeIndices: new Uint16Array(10_000_000)};
  const [[level]] = buildDetailLevels(
    [{mesh, instanceCount: 1}],
    createBudget(),
  );
  expect(level.detailLevel).toBe(0);
  expect(level.mesh.triangleCount).toBeLessThan(SPHERE.triangleCount);
});
