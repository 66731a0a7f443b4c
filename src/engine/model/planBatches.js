import {needsLayerOrder} from './needsLayerOrder';
import {processEach} from './runInSlices';

// Four batches keep a model within 24 draw calls; see RenderPasses.
export const MAX_BATCH_COUNT = 4;
// One more batch costs two draw calls in every frame. It must save offsetting at
// least this many indices, about 3 ms on Hermes, when the model opens.
const MIN_SAVED_INDEX_COUNT = 100_000;
const GEOMETRIES_PER_STEP = 500;
const MAX_CANDIDATE_COUNT = 16;
const COMMON_INSTANCE_COUNTS = [2, 4, 8, 16, 64];

/**
 * A generator that distributes the parts over a few batches. A batch holds
 * copies of geometries and is drawn `instanceCount` times, so each copy stands
 * for that many parts: with batches of 4 and 1 instances, nine screws are two
 * copies in the first and one in the second. Unused batches go to
 * the heaviest geometries, whose indices then need no offset. Translucent parts
 * that need a layer order all go into the batch of one instance.
 *
 * `partCounts[geometryIndex]` is the number of parts with that geometry.
 * Returns `[{instanceCount, copies: [{geometryIndex, firstInstance}]}]`.
 */
export function* planBatches(geometries, partCounts) {
  const entries = [];
  const layeredEntries = [];
  const hasLayerOrder = needsLayerOrder(geometries);
  yield* processEach(geometries.length, GEOMETRIES_PER_STEP, geometryIndex => {
    const geometry = geometries[geometryIndex];
    const partCount = partCounts[geometryIndex];
    if (geometry && partCount > 0) {
      const indexCount = geometry.indices.length + geometry.edgeIndices.length;
      const isLayered = hasLayerOrder && geometry.isTranslucent;
      (isLayered ? layeredEntries : entries).push({
        geometryIndex,
        partCount,
        indexCount,
      });
    }
  });
  const sharedBatches = chooseInstanceCounts(
    yield* groupByPartCount(entries),
  ).map(createBatch);
  const ownBatches = new Map(
    entries
      .filter(entry => entry.indexCount >= MIN_SAVED_INDEX_COUNT)
      .sort((a, b) => b.indexCount - a.indexCount)
      .slice(0, MAX_BATCH_COUNT - sharedBatches.length)
      .map(entry => [entry, createBatch(entry.partCount)]),
  );
  yield* processEach(entries.length, GEOMETRIES_PER_STEP, index => {
    const ownBatch = ownBatches.get(entries[index]);
    addCopies(entries[index], ownBatch ? [ownBatch] : sharedBatches);
  });
  const uninstancedBatches = sharedBatches.slice(-1);
  yield* processEach(layeredEntries.length, GEOMETRIES_PER_STEP, index =>
    addCopies(layeredEntries[index], uninstancedBatches),
  );
  return sharedBatches
    .concat(Array.from(ownBatches.values()))
    .filter(batch => batch.copies.length > 0);
}

function createBatch(instanceCount) {
  return {instanceCount, copies: []};
}

/** Keeps the heaviest copy of each batch first, where it needs no offset either. */
function addCopies({geometryIndex, partCount, indexCount}, batches) {
  let firstInstance = 0;
  batches.forEach(({instanceCount, copies}) => {
    while (firstInstance + instanceCount <= partCount) {
      const copy = {geometryIndex, firstInstance, indexCount};
      if (indexCount > copies[0]?.indexCount) {
        copies.push(copies[0]);
        copies[0] = copy;
      } else {
        copies.push(copy);
      }
      firstInstance += instanceCount;
    }
  });
}

/** Sums the indices of geometries with equal part counts, heaviest first. */
function* groupByPartCount(entries) {
  const groups = new Map();
  yield* processEach(entries.length, GEOMETRIES_PER_STEP, index => {
    const {partCount, indexCount} = entries[index];
    const group = groups.get(partCount) ?? {partCount, indexCount: 0};
    group.indexCount += indexCount;
    groups.set(partCount, group);
  });
  return Array.from(groups.values()).sort(
    (a, b) => b.indexCount * b.partCount - a.indexCount * a.partCount,
  );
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
