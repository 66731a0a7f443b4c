import {processEach} from './runInSlices';

// A batch takes up to five draw calls (see RenderPasses) of a model's 24.
export const MAX_BATCH_COUNT = 4;
// One more batch costs two draw calls in every frame. It must save copying at
// least this many indices, about 4 ms on Hermes, when the model opens.
const MIN_SAVED_INDEX_COUNT = 120_000;
const GEOMETRIES_PER_STEP = 500;
const MAX_CANDIDATE_COUNT = 16;
const COMMON_INSTANCE_COUNTS = [2, 4, 8, 16, 64];

/**
 * A generator that distributes the parts over a few batches. A batch holds
 * copies of geometries and is drawn `instanceCount` times, so each copy stands
 * for that many parts: with batches of 4 and 1 instances, nine screws are two
 * copies in the first and one in the second.
 *
 * `partCounts[geometryIndex]` is the number of parts with that geometry.
 * Returns `[{instanceCount, copies: [{geometryIndex, firstInstance}]}]`.
 */
export function* planBatches(geometries, partCounts) {
  const groups = yield* groupByPartCount(geometries, partCounts);
  const batches = chooseInstanceCounts(groups).map(instanceCount => ({
    instanceCount,
    copies: [],
  }));
  yield;
  function addCopies(geometryIndex) {
    const partCount = geometries[geometryIndex] ? partCounts[geometryIndex] : 0;
    let firstInstance = 0;
    batches.forEach(({instanceCount, copies}) => {
      while (firstInstance + instanceCount <= partCount) {
        copies.push({geometryIndex, firstInstance});
        firstInstance += instanceCount;
      }
    });
  }
  yield* processEach(geometries.length, GEOMETRIES_PER_STEP, addCopies);
  return batches.filter(batch => batch.copies.length > 0);
}

/** Greedily adds the instance count that saves the most copying. Descending. */
function chooseInstanceCounts(groups) {
  const candidates = groups
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(group => group.partCount)
    .concat(COMMON_INSTANCE_COUNTS);
  let plan = evaluatePlan(groups, [1]);
  while (plan.instanceCounts.length < MAX_BATCH_COUNT) {
    const {instanceCounts, copiedIndexCount} = plan;
    const [bestPlan] = candidates
      .map(candidate => evaluatePlan(groups, instanceCounts.concat(candidate)))
      .sort((a, b) => a.copiedIndexCount - b.copiedIndexCount);
    if (copiedIndexCount - bestPlan.copiedIndexCount < MIN_SAVED_INDEX_COUNT) {
      break;
    }
    plan = bestPlan;
  }
  return plan.instanceCounts;
}

/** Sums the indices of geometries with equal part counts, heaviest first. */
function* groupByPartCount(geometries, partCounts) {
  const groups = new Map();
  yield* processEach(geometries.length, GEOMETRIES_PER_STEP, geometryIndex => {
    const geometry = geometries[geometryIndex];
    if (geometry) {
      const partCount = partCounts[geometryIndex];
      const group = groups.get(partCount) ?? {partCount, indexCount: 0};
      group.indexCount += geometry.indices.length + geometry.edgeIndices.length;
      groups.set(partCount, group);
    }
  });
  return Array.from(groups.values()).sort(
    (a, b) => b.indexCount * b.partCount - a.indexCount * a.partCount,
  );
}

function evaluatePlan(groups, instanceCounts) {
  instanceCounts.sort((a, b) => b - a);
  let copiedIndexCount = 0;
  groups.forEach(({partCount, indexCount}) => {
    let remainder = partCount;
    for (let i = 0; i < instanceCounts.length; i++) {
      copiedIndexCount +=
        Math.floor(remainder / instanceCounts[i]) * indexCount;
      remainder %= instanceCounts[i];
    }
  });
  return {instanceCounts, copiedIndexCount};
}
