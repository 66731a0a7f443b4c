import {z} from 'zod';
import {exportParts} from '../../geometry/exportParts.js';
import {packGeometries} from '../../geometry/packGeometries.js';
import {planDetailLevels} from '../../geometry/planDetailLevels.js';
import {createStudioPartsSchema} from '../../geometry/studioPartsSchema.js';
import {
  MAX_DETAIL_LEVEL,
  MAX_PART_COUNT,
  TRIANGLE_BUDGET,
} from '../../shared/limits.js';

const detailLevelSchema = z.int().min(0).max(MAX_DETAIL_LEVEL);

// A download's first call gives a budget. Its later calls repeat the planned
// detail levels, so that any instance can answer them.
export const parametersSchema = z.union([
  z.object({
    budget: z.object({
      triangleBudget: z.int().min(0).max(TRIANGLE_BUDGET),
      maxDetailLevel: detailLevelSchema,
    }),
    studios: createStudioPartsSchema({
      instanceCounts: z.int().min(0).max(MAX_PART_COUNT),
    }),
  }),
  z.object({
    studios: createStudioPartsSchema({detailLevels: detailLevelSchema}),
    chunkIndex: z.int().min(0).optional(),
  }),
]);

/**
 * Returns a geometry package of the leading parts, with the keys and detail
 * levels of the others, or `{isOverBudget: true}` if no plan meets `budget`.
 */
export async function getGeometry({onshape, userId, parameters}) {
  const {studios, budget, chunkIndex} = parameters;
  const parts = await exportParts({onshape, userId, studios});

  const instanceCounts = studios.flatMap(studio => studio.instanceCounts);
  const detailLevels = budget
    ? await planDetailLevels(
        parts.map(({mesh}, index) => ({
          mesh,
          instanceCount: instanceCounts[index],
        })),
        budget,
      )
    : studios.flatMap(studio => studio.detailLevels);
  if (!detailLevels) {
    return {isOverBudget: true};
  }

  const {remainingParts, ...response} = packGeometries(
    parts.map((part, index) => ({...part, detailLevel: detailLevels[index]})),
    chunkIndex,
  );
  return {
    ...response,
    remainingKeys: remainingParts.map(part => part.key),
    remainingDetailLevels: remainingParts.map(part => part.detailLevel),
  };
}
