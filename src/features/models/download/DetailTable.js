import {AppError} from 'dryfit-functions/shared/AppError';
import {getGeometryByteLength} from 'dryfit-functions/shared/geometryPackage';
import {
  MAX_DETAIL_LEVEL,
  MAX_MODEL_GEOMETRY_BYTES,
  TRIANGLE_BUDGET,
} from 'dryfit-functions/shared/limits';
import {sum, sumBy} from 'es-toolkit';

const BOX_TRIANGLE_COUNT = 12;
// With this fraction the shares stay within the budget even for 50,000 boxes.
const SHARED_BUDGET_FRACTION = 0.75;

/** Returns the entry that a part draws when the model is at `detailLevel`. */
export function findEntryAtLevel(entries, detailLevel) {
  return (
    entries.filter(entry => entry.detailLevel <= detailLevel).pop() ??
    entries[0]
  );
}

export function countTrianglesAtLevel(entries, detailLevel) {
  return (
    findEntryAtLevel(entries ?? [], detailLevel)?.geometry?.triangleCount ?? 0
  );
}

/**
 * Picking keeps the downloaded arrays, and the engine draws from a copy with
 * 16 bytes a vertex and 4 an index.
 */
export function estimateMemoryBytes(geometry) {
  const {vertexCount, indices, edgeIndices} = geometry;
  const copyBytes =
    vertexCount * 16 + (indices.length + edgeIndices.length) * 4;
  return getGeometryByteLength(geometry) + copyBytes;
}

/**
 * The detail levels that the phone holds of each distinct part, and their
 * totals. Triangle counts include every instance.
 */
export class DetailTable {
  constructor({sourceCount, geometryIndices}) {
    this.geometryIndices = geometryIndices;
    this.partCount = geometryIndices.length;
    this.instanceCounts = new Uint32Array(sourceCount);
    for (let partIndex = 0; partIndex < this.partCount; partIndex++) {
      this.instanceCounts[geometryIndices[partIndex]]++;
    }
    /**
     * For each geometry index, its `{detailLevel, geometry}` entries, finest
     * first. Null while it is missing; empty if its export has no geometry.
     */
    this.entryLists = Array(sourceCount).fill(null);
    this.loadedPartCount = 0;
    this.sourceTriangleCount = 0;
    /** How many triangles each level adds to the model at the level before. */
    this.triangleDeltas = Array(MAX_DETAIL_LEVEL + 1).fill(0);
    this.finestMemoryBytes = 0;
    this.coarsestMemoryBytes = 0;
  }

  /** Adds an entry, or replaces the one at its level. */
  addEntry(geometryIndex, entry) {
    const previousEntries = this.entryLists[geometryIndex];
    let entries = entry.geometry ? [entry] : [];
    if (previousEntries) {
      this.addToTotals(geometryIndex, -1);
      entries = previousEntries
        .filter(({detailLevel}) => detailLevel !== entries[0]?.detailLevel)
        .concat(entries)
        .sort((a, b) => a.detailLevel - b.detailLevel);
    }
    this.entryLists[geometryIndex] = entries;
    this.addToTotals(geometryIndex, 1);
  }

  addToTotals(geometryIndex, sign) {
    const entries = this.entryLists[geometryIndex];
    const weight = sign * this.instanceCounts[geometryIndex];
    this.loadedPartCount += weight;
    if (entries.length === 0) {
      return;
    }
    let {geometry} = entries[0];
    this.sourceTriangleCount += weight * geometry.sourceTriangleCount;
    this.triangleDeltas[0] += weight * geometry.triangleCount;
    const finestBytes = estimateMemoryBytes(geometry);
    this.finestMemoryBytes += sign * finestBytes;
    for (let index = 1; index < entries.length; index++) {
      const entry = entries[index];
      this.triangleDeltas[entry.detailLevel] +=
        weight * (entry.geometry.triangleCount - geometry.triangleCount);
      geometry = entry.geometry;
    }
    this.coarsestMemoryBytes +=
      sign * (entries.length > 1 ? estimateMemoryBytes(geometry) : finestBytes);
  }

  getFinestGeometry(geometryIndex) {
    return this.entryLists[geometryIndex]?.[0]?.geometry ?? null;
  }

  /** Lists the geometry indices for which `isListed(entries)` holds. */
  listIndices(isListed) {
    const indices = [];
    this.entryLists.forEach((entries, geometryIndex) => {
      if (isListed(entries)) {
        indices.push(geometryIndex);
      }
    });
    return indices;
  }

  listMissingIndices() {
    return this.listIndices(entries => !entries);
  }

  assertMemoryLimit() {
    if (this.coarsestMemoryBytes > MAX_MODEL_GEOMETRY_BYTES) {
      throw new AppError(
        'model/too-large',
        `The geometry needs at least ${this.coarsestMemoryBytes} bytes; the limit is ${MAX_MODEL_GEOMETRY_BYTES}.`,
      );
    }
  }

  /**
   * The triangles that a part may draw whatever the others need. Half of the
   * shared budget is divided by instance and half by distinct part.
   */
  getTriangleShare(geometryIndex) {
    const halfBudget = (TRIANGLE_BUDGET * SHARED_BUDGET_FRACTION) / 2;
    const instanceShare = Math.max(
      halfBudget / this.partCount,
      BOX_TRIANGLE_COUNT,
    );
    return Math.floor(
      instanceShare * this.instanceCounts[geometryIndex] +
        halfBudget / this.entryLists.length,
    );
  }

  countDrawnTriangles(geometryIndex, detailLevel) {
    return (
      countTrianglesAtLevel(this.entryLists[geometryIndex], detailLevel) *
      this.instanceCounts[geometryIndex]
    );
  }

  /**
   * Returns the budget of a request for `geometryIndices`: their
   * `triangleShare`, and in `triangleAllowances` what the other loaded parts
   * leave them at each level, but at least that share.
   */
  getBudget(geometryIndices) {
    const triangleShare = sumBy(geometryIndices, index =>
      this.getTriangleShare(index),
    );
    const loadedIndices = geometryIndices.filter(
      index => this.entryLists[index],
    );
    let totalCount = 0;
    const triangleAllowances = this.triangleDeltas.map((delta, level) => {
      totalCount += delta;
      const ownCount = sumBy(loadedIndices, index =>
        this.countDrawnTriangles(index, level),
      );
      return Math.max(TRIANGLE_BUDGET - totalCount + ownCount, triangleShare);
    });
    return {triangleShare, triangleAllowances};
  }

  /** Lists the reduced parts of a model that an edit has brought within budget. */
  listIndicesToRefine() {
    return this.sourceTriangleCount <= TRIANGLE_BUDGET
      ? this.listIndices(entries => entries?.[0]?.detailLevel > 0)
      : [];
  }

  /**
   * Lists the fewest parts that need coarser levels for the model to meet its
   * budget, as after an edit that multiplies a cached part.
   */
  listIndicesToCoarsen() {
    let excessCount = sum(this.triangleDeltas) - TRIANGLE_BUDGET;
    if (excessCount <= 0) {
      return [];
    }
    const savings = this.entryLists.map(
      (entries, index) =>
        this.countDrawnTriangles(index, MAX_DETAIL_LEVEL) -
        this.getTriangleShare(index),
    );
    const candidates = [...savings.keys()]
      .filter(index => savings[index] > 0)
      .sort((a, b) => savings[a] - savings[b]);
    const indices = [];
    while (excessCount > 0 && candidates.length > 0) {
      indices.push(candidates.pop());
      excessCount -= savings[indices.at(-1)];
    }
    return indices;
  }
}
