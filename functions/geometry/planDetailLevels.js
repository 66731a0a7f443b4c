import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {countTriangles} from './simplifyPart.js';

// The rest of the budget lets a later edit add triangles to one Part Studio
// without changing the detail of the others.
const PLANNED_BUDGET_FRACTION = 0.9;

/**
 * Returns a detail level for each of `parts` (`{mesh, instanceCount}`) at which
 * they draw at most `triangleBudget` triangles, or null if that needs a level
 * above `maxDetailLevel`. All parts lose one level before any loses another,
 * heaviest first, so the geometric error is even across the model.
 */
export async function planDetailLevels(
  parts,
  {triangleBudget, maxDetailLevel},
) {
  const plans = parts.map(({mesh, instanceCount}) => ({
    mesh,
    instanceCount,
    detailLevel: 0,
    drawnCount: (mesh?.triangleCount ?? 0) * instanceCount,
  }));
  let totalCount = plans.reduce((total, plan) => total + plan.drawnCount, 0);
  const targetCount =
    totalCount <= triangleBudget
      ? totalCount
      : triangleBudget * PLANNED_BUDGET_FRACTION;

  const drawnPlans = plans.filter(plan => plan.drawnCount > 0);
  for (
    let level = 1;
    level <= maxDetailLevel && totalCount > targetCount;
    level++
  ) {
    drawnPlans.sort((a, b) => b.drawnCount - a.drawnCount);
    for (const plan of drawnPlans) {
      if (totalCount <= targetCount) {
        break;
      }
      const drawnCount = countTriangles(plan.mesh, level) * plan.instanceCount;
      totalCount += drawnCount - plan.drawnCount;
      Object.assign(plan, {detailLevel: level, drawnCount});
      // The instance serves other calls meanwhile.
      await yieldToEventLoop();
    }
  }
  return totalCount <= triangleBudget
    ? plans.map(plan => plan.detailLevel)
    : null;
}
