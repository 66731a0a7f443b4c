import {
  MAX_DETAIL_LEVEL,
  MAX_MODEL_GEOMETRY_BYTES,
  TRIANGLE_BUDGET,
} from 'dryfit-functions/shared/limits';
import {sum} from 'es-toolkit';
import {processEach} from '../../../engine/model';
import {estimateMemoryBytes} from './DetailTable';
import {PARTS_PER_STEP} from './PackageFiles';

// A part that exceeds the budget is omitted until a coarser level is downloaded.
const OMITTED_ENTRY = {detailLevel: MAX_DETAIL_LEVEL + 1, geometry: null};

function isWithinBudget(triangleCount, memoryBytes) {
  return (
    triangleCount <= TRIANGLE_BUDGET && memoryBytes <= MAX_MODEL_GEOMETRY_BYTES
  );
}

/**
 * Returns a Map of geometry index to those of `partIndices`, taken in order, whose
 * finest level fits the budget beside the coarsest level of all other parts.
 */
function chooseDetailParts(table, partIndices) {
  const partIndexLists = new Map();
  let triangleCount = sum(table.triangleDeltas);
  let memoryBytes = table.coarsestMemoryBytes;
  for (const partIndex of partIndices) {
    const index = table.geometryIndices[partIndex];
    const entries = table.entryLists[index] ?? [];
    if (entries.length < 2) {
      continue;
    }
    const chosenIndices = partIndexLists.get(index) ?? [];
    const {geometry} = entries[0];
    const addedCount =
      geometry.triangleCount - entries.at(-1).geometry.triangleCount;
    const addedBytes =
      chosenIndices.length > 0 ? 0 : estimateMemoryBytes(geometry);
    if (isWithinBudget(triangleCount + addedCount, memoryBytes + addedBytes)) {
      triangleCount += addedCount;
      memoryBytes += addedBytes;
      chosenIndices.push(partIndex);
      partIndexLists.set(index, chosenIndices);
    }
  }
  return partIndexLists;
}

/** Returns lists of the steps from one entry to the next, in order of level. */
function* listReductions({entryLists, instanceCounts}, detailParts) {
  const reductionsByLevel = [];
  yield* processEach(entryLists.length, PARTS_PER_STEP, geometryIndex => {
    const detailCount = detailParts.get(geometryIndex)?.length ?? 0;
    const reducibleCount = instanceCounts[geometryIndex] - detailCount;
    const entries = (reducibleCount > 0 && entryLists[geometryIndex]) || [];
    entries.forEach((previous, index) => {
      const {detailLevel, geometry} = entries[index + 1] ?? OMITTED_ENTRY;
      const isPreviousRetained = index === 0 && detailCount > 0;
      reductionsByLevel[detailLevel] ??= [];
      reductionsByLevel[detailLevel].push({
        geometryIndex,
        geometry,
        savedTriangleCount:
          (previous.geometry.triangleCount - (geometry?.triangleCount ?? 0)) *
          reducibleCount,
        savedBytes:
          (isPreviousRetained ? 0 : estimateMemoryBytes(previous.geometry)) -
          (geometry ? estimateMemoryBytes(geometry) : 0),
      });
    });
  });
  return reductionsByLevel.filter(Boolean);
}

/** Gives the detail parts of each reduced geometry a copy of it at its finest level. */
function addDetailCopies(
  {entryLists, geometryIndices},
  geometries,
  detailParts,
) {
  const selection = {
    geometries,
    geometryIndices:
      detailParts.size > 0
        ? Uint32Array.from(geometryIndices)
        : geometryIndices,
    copyIndices: new Map(),
  };
  detailParts.forEach((partIndices, index) => {
    const [{geometry}] = entryLists[index];
    if (geometries[index] !== geometry) {
      const copyIndex = geometries.push(geometry) - 1;
      selection.copyIndices.set(index, copyIndex);
      partIndices.forEach(partIndex => {
        selection.geometryIndices[partIndex] = copyIndex;
      });
    }
  });
  return selection;
}

/**
 * A generator for runInSlices that picks from a DetailTable the geometry to draw
 * for each part, within the triangle budget and the memory limit. All parts but
 * `detailPartIndices` lose one level before any loses another, largest saving
 * first, so the geometric error is even across the model. It returns:
 * - `geometries`: one for each distinct part, or null, and then the finer copies
 * - `geometryIndices`: for each part, its index in `geometries`
 * - `copyIndices`: a Map of a distinct part's index to that of its copy
 * - `emptyIndices`: the distinct parts whose export has no geometry
 * - `isDetailReduced`
 */
export function* selectGeometries(table, detailPartIndices) {
  table.assertMemoryLimit();
  const geometries = table.entryLists.map((entries, index) =>
    table.getFinestGeometry(index),
  );
  const emptyIndices = table.listIndices(entries => entries?.length === 0);
  const detailParts = chooseDetailParts(table, detailPartIndices);
  // A studio can arrive between two steps, so the selection works on a copy.
  const snapshot = {...table, entryLists: table.entryLists.slice()};
  let triangleCount = table.triangleDeltas[0];
  let memoryBytes = table.finestMemoryBytes;
  const isOverBudget = () => !isWithinBudget(triangleCount, memoryBytes);

  const levels = isOverBudget()
    ? yield* listReductions(snapshot, detailParts)
    : [];
  while (isOverBudget()) {
    const reductions = levels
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
    ...addDetailCopies(snapshot, geometries, detailParts),
    emptyIndices,
    isDetailReduced: triangleCount < snapshot.sourceTriangleCount,
  };
}
