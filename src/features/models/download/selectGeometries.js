import {LAST_SHAPE_PRESERVING_LEVEL} from 'dryfit-functions/shared/detailLevels';
import {
  MAX_DETAIL_LEVEL,
  MAX_MODEL_GEOMETRY_BYTES,
  TRIANGLE_BUDGET,
} from 'dryfit-functions/shared/limits';
import {processEach} from '../../../engine/model';
import {estimateMemoryBytes} from './DetailTable';
import {PARTS_PER_STEP} from './PackageFiles';

// The last resort, until a coarser level of the part has been downloaded.
const OMITTED_ENTRY = {detailLevel: MAX_DETAIL_LEVEL + 1, geometry: null};

/** A preferred part is reduced after the others, but before any loses its shape. */
function getRank(detailLevel, isPreferred) {
  return isPreferred || detailLevel > LAST_SHAPE_PRESERVING_LEVEL
    ? detailLevel + LAST_SHAPE_PRESERVING_LEVEL
    : detailLevel;
}

/** Returns lists of the steps from one entry to the next, in order of rank. */
function* listReductions({entryLists, instanceCounts}, preferredIndices) {
  const reductionsByRank = [];
  yield* processEach(entryLists.length, PARTS_PER_STEP, geometryIndex => {
    const entries = entryLists[geometryIndex] ?? [];
    entries.forEach((previous, index) => {
      const {detailLevel, geometry} = entries[index + 1] ?? OMITTED_ENTRY;
      const rank = getRank(detailLevel, preferredIndices.has(geometryIndex));
      reductionsByRank[rank] ??= [];
      reductionsByRank[rank].push({
        geometryIndex,
        geometry,
        savedTriangleCount:
          (previous.geometry.triangleCount - (geometry?.triangleCount ?? 0)) *
          instanceCounts[geometryIndex],
        savedBytes:
          estimateMemoryBytes(previous.geometry) -
          (geometry ? estimateMemoryBytes(geometry) : 0),
      });
    });
  });
  return reductionsByRank.filter(Boolean);
}

/**
 * A generator for runInSlices that picks from a DetailTable the geometry to draw
 * for each distinct part, within the triangle budget and the memory limit. All
 * parts lose one level before any loses another, largest saving first, so the
 * geometric error is even across the model.
 */
export function* selectGeometries(table, preferredIndices) {
  table.assertMemoryLimit();
  const geometries = table.entryLists.map((entries, index) =>
    table.getFinestGeometry(index),
  );
  // A studio can arrive between two steps, so the selection works on a copy.
  const snapshot = {...table, entryLists: table.entryLists.slice()};
  let triangleCount = table.triangleDeltas[0];
  let memoryBytes = table.finestMemoryBytes;
  const isOverBudget = () =>
    triangleCount > TRIANGLE_BUDGET || memoryBytes > MAX_MODEL_GEOMETRY_BYTES;

  const ranks = isOverBudget()
    ? yield* listReductions(snapshot, new Set(preferredIndices))
    : [];
  while (isOverBudget()) {
    const reductions = ranks
      .shift()
      .sort(
        (a, b) =>
          a.savedTriangleCount - b.savedTriangleCount ||
          b.geometryIndex - a.geometryIndex,
      );
    while (isOverBudget() && reductions.length > 0) {
      const reduction = reductions.pop();
      geometries[reduction.geometryIndex] = reduction.geometry;
      triangleCount -= reduction.savedTriangleCount;
      memoryBytes -= reduction.savedBytes;
    }
    yield;
  }
  return {
    geometries,
    isDetailReduced: triangleCount < snapshot.sourceTriangleCount,
  };
}
