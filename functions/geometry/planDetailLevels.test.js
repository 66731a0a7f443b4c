import {
  MAX_DETAIL_LEVEL,
  MAX_PART_COUNT,
  TRIANGLE_BUDGET,
} from '../shared/limits.js';
import {planDetailLevels} from './planDetailLevels.js';
import {simplifyPart} from './simplifyPart.js';
import {createSphereMesh} from './__fixtures__/testGeometry.js';

const FULL_BUDGET = {
  triangleBudget: TRIANGLE_BUDGET,
  maxDetailLevel: MAX_DETAIL_LEVEL,
};

function createParts(instanceCounts) {
  return instanceCounts.map(instanceCount => ({
    mesh: createSphereMesh(),
    instanceCount,
  }));
}

async function countPlannedTriangles(parts) {
  const levels = await planDetailLevels(parts, FULL_BUDGET);
  return parts.reduce(
    (total, {mesh, instanceCount}, index) =>
      total + simplifyPart(mesh, levels[index]).triangleCount * instanceCount,
    0,
  );
}

test('keeps full detail for a model exactly at the budget', async () => {
  const parts = createParts([1, 2]);
  const triangleBudget = parts[0].mesh.triangleCount * 3;
  expect(
    await planDetailLevels(parts, {...FULL_BUDGET, triangleBudget}),
  ).toEqual([0, 0]);
});

test('counts every instance against the budget', async () => {
  expect(
    await countPlannedTriangles(createParts([1, 500, 900])),
  ).toBeLessThanOrEqual(TRIANGLE_BUDGET);
});

test('fits the largest number of parts that a model may have', async () => {
  expect(
    await countPlannedTriangles(createParts([MAX_PART_COUNT])),
  ).toBeLessThanOrEqual(TRIANGLE_BUDGET);
});

test('gives a repeated part less detail than a single one', async () => {
  const [singleLevel, repeatedLevel] = await planDetailLevels(
    createParts([1, 400]),
    FULL_BUDGET,
  );
  expect(singleLevel).toBeLessThan(repeatedLevel);
});

test('returns null when maxDetailLevel is not enough', async () => {
  expect(
    await planDetailLevels(createParts([5000]), {
      ...FULL_BUDGET,
      maxDetailLevel: 2,
    }),
  ).toBeNull();
});

test('leaves a failed part at level 0', async () => {
  const parts = [{mesh: null, instanceCount: 9}, ...createParts([400])];
  expect((await planDetailLevels(parts, FULL_BUDGET))[0]).toBe(0);
});
