import {DataTexture, FloatType, RGBAFormat} from 'three';
import {getPartVolume, getWallThickness} from './partGeometry';

/*
 * Each part has one record of seven texels in a float texture:
 *   0-2  rows of the matrix from quantized coordinates to the model frame
 *   3    offset at full explode (xyz), PartFlag bits (w)
 *   4    size of the geometry in quantized units (xyz), tint as 0xRRGGBB (w)
 *   5    wall thickness in metres (x), rank by volume from 1 (y), number of
 *        edge segments (z), instance count of the batch that starts here (w)
 *   6    offset at half explode (xyz)
 * Records are ordered by geometry, so the instances of a draw call read
 * consecutive records.
 */
export const TEXELS_PER_RECORD = 7;
export const RECORDS_PER_ROW = 128;
export const PartFlag = {
  HIDDEN: 1,
  SELECTED: 2,
  TINTED: 4,
  CLOSED: 8,
  SINGLE_SIDED: 16,
};

const RECORD_STRIDE = TEXELS_PER_RECORD * 4;
const EXPLODE_OFFSET = 12;
const FLAGS_OFFSET = 15;
const SIZE_OFFSET = 16;
const TINT_OFFSET = 19;
const THICKNESS_OFFSET = 20;
const VOLUME_RANK_OFFSET = 21;
const EDGE_COUNT_OFFSET = 22;
const INSTANCE_COUNT_OFFSET = 23;
const HALFWAY_EXPLODE_OFFSET = 24;

/** Per-part data in flat arrays, and its copy for the vertex shader. */
export class PartTable {
  constructor({
    geometries,
    geometryIndices,
    partToModelMatrices,
    cadHiddenPartIndices = [],
  }) {
    const partCount = geometryIndices.length;
    this.partCount = partCount;
    this.geometries = geometries;
    this.geometryIndices = geometryIndices;
    this.restMatrices = partToModelMatrices;
    // Six numbers a part: minimum and maximum corner in the model frame.
    this.restBoxes = new Float64Array(partCount * 6);
    // 1 for each part that the model's rest and exploded bounds leave out.
    this.boundsExclusionFlags =
      this.createBoundsExclusionFlags(cadHiddenPartIndices);
    Object.assign(this, assignRecords(geometryIndices, geometries.length));

    const rowCount = Math.max(1, Math.ceil(partCount / RECORDS_PER_ROW));
    this.records = new Float32Array(rowCount * RECORDS_PER_ROW * RECORD_STRIDE);
    // Always uploaded whole: expo-gl ignores the unpack state of update ranges.
    this.texture = new DataTexture(
      this.records,
      RECORDS_PER_ROW * TEXELS_PER_RECORD,
      rowCount,
      RGBAFormat,
      FloatType,
    );
    this.texture.needsUpdate = true;
  }

  getGeometry(partIndex) {
    return this.geometries[this.geometryIndices[partIndex]];
  }

  /** Orders parts by the priority of their cut faces: the smaller one first. */
  compareVolumes(partIndex, otherPartIndex) {
    return (
      getPartVolume(this.getGeometry(partIndex)) -
        getPartVolume(this.getGeometry(otherPartIndex)) ||
      this.recordIndices[partIndex] - this.recordIndices[otherPartIndex]
    );
  }

  /** Excludes `partIndices`, unless the bounds would then be empty. */
  createBoundsExclusionFlags(partIndices) {
    const flags = new Uint8Array(this.partCount);
    partIndices.forEach(partIndex => {
      flags[partIndex] = 1;
    });
    const hasOtherGeometry = flags.some(
      (isExcluded, partIndex) => !isExcluded && this.getGeometry(partIndex),
    );
    return hasOtherGeometry ? flags : flags.fill(0);
  }

  /** Fills the records and rest boxes of the parts from `start` to `end`. */
  writeRestRecords(start, end) {
    const {records, restBoxes, restMatrices, recordIndices} = this;
    for (let partIndex = start; partIndex < end; partIndex++) {
      const geometry = this.getGeometry(partIndex);
      const box = partIndex * 6;
      if (!geometry?.vertexCount) {
        restBoxes
          .fill(Infinity, box, box + 3)
          .fill(-Infinity, box + 3, box + 6);
        continue;
      }
      const {boundsMin: min, boundsMax: max, quantizationStep: step} = geometry;
      const sizeX = max[0] - min[0];
      const sizeY = max[1] - min[1];
      const sizeZ = max[2] - min[2];
      const record = recordIndices[partIndex] * RECORD_STRIDE;
      for (let axis = 0; axis < 3; axis++) {
        const source = partIndex * 12 + axis * 4;
        const x = restMatrices[source];
        const y = restMatrices[source + 1];
        const z = restMatrices[source + 2];
        const corner =
          x * min[0] + y * min[1] + z * min[2] + restMatrices[source + 3];
        const target = record + axis * 4;
        records[target] = x * step;
        records[target + 1] = y * step;
        records[target + 2] = z * step;
        records[target + 3] = corner;
        restBoxes[box + axis] =
          corner +
          (x < 0 ? x * sizeX : 0) +
          (y < 0 ? y * sizeY : 0) +
          (z < 0 ? z * sizeZ : 0);
        restBoxes[box + axis + 3] =
          corner +
          (x > 0 ? x * sizeX : 0) +
          (y > 0 ? y * sizeY : 0) +
          (z > 0 ? z * sizeZ : 0);
      }
      records[record + FLAGS_OFFSET] =
        (geometry.isClosed ? PartFlag.CLOSED : 0) |
        (geometry.isSingleSided ? PartFlag.SINGLE_SIDED : 0);
      records[record + SIZE_OFFSET] = sizeX / step;
      records[record + SIZE_OFFSET + 1] = sizeY / step;
      records[record + SIZE_OFFSET + 2] = sizeZ / step;
      records[record + THICKNESS_OFFSET] = getWallThickness(geometry);
      records[record + EDGE_COUNT_OFFSET] = geometry.edgeIndices.length / 2;
    }
  }

  /** Copies the offsets of an ExplodePlan for the parts from `start` to `end`. */
  writeExplodeOffsets(
    {halfwayOffsets, fullOffsets},
    start = 0,
    end = this.partCount,
  ) {
    const {records, recordIndices} = this;
    for (let partIndex = start; partIndex < end; partIndex++) {
      const source = partIndex * 3;
      const full = recordIndices[partIndex] * RECORD_STRIDE + EXPLODE_OFFSET;
      const halfway = full - EXPLODE_OFFSET + HALFWAY_EXPLODE_OFFSET;
      for (let axis = 0; axis < 3; axis++) {
        records[full + axis] = fullOffsets[source + axis];
        records[halfway + axis] = halfwayOffsets[source + axis];
      }
    }
    this.texture.needsUpdate = true;
  }

  /** Ranks the parts in the order of compareVolumes. Only caps read the ranks. */
  writeVolumeRanks() {
    const {geometries, firstRecords, partCounts, records} = this;
    const volumes = geometries.map(geometry =>
      geometry ? getPartVolume(geometry) : 0,
    );
    let rank = 1;
    Array.from(volumes.keys())
      .sort((a, b) => volumes[a] - volumes[b] || a - b)
      .forEach(geometryIndex => {
        for (let i = 0; i < partCounts[geometryIndex]; i++) {
          const record = (firstRecords[geometryIndex] + i) * RECORD_STRIDE;
          records[record + VOLUME_RANK_OFFSET] = rank++;
        }
      });
    this.texture.needsUpdate = true;
  }

  setInstanceCount(firstRecord, instanceCount) {
    const offset = firstRecord * RECORD_STRIDE + INSTANCE_COUNT_OFFSET;
    this.records[offset] = instanceCount;
  }

  setMatrix(partIndex, quantizedToModelMatrix) {
    const rows = quantizedToModelMatrix.clone().transpose().elements;
    this.writeValues(partIndex, 0, rows.slice(0, 12));
  }

  setTint(partIndex, hexColor) {
    this.writeValues(partIndex, TINT_OFFSET, [parseInt(hexColor.slice(1), 16)]);
  }

  writeValues(partIndex, offset, values) {
    const record = this.recordIndices[partIndex] * RECORD_STRIDE;
    this.records.set(values, record + offset);
    this.texture.needsUpdate = true;
  }

  /** Sets `flag` on the parts in `partIndices` and clears it on all others. */
  setFlag(flag, partIndices) {
    const {records, recordIndices} = this;
    const end = this.partCount * RECORD_STRIDE;
    for (let offset = FLAGS_OFFSET; offset < end; offset += RECORD_STRIDE) {
      records[offset] &= ~flag;
    }
    partIndices.forEach(partIndex => {
      records[recordIndices[partIndex] * RECORD_STRIDE + FLAGS_OFFSET] |= flag;
    });
    this.texture.needsUpdate = true;
  }

  /** Whether any of `recordCount` records from `firstRecord` has `flag`. */
  hasFlag(flag, firstRecord, recordCount = 1) {
    for (let i = firstRecord; i < firstRecord + recordCount; i++) {
      if (this.records[i * RECORD_STRIDE + FLAGS_OFFSET] & flag) {
        return true;
      }
    }
    return false;
  }
}

/** Reads a part's box from an array with the layout of `restBoxes`. */
export function readBox(boxes, partIndex, target) {
  target.min.fromArray(boxes, partIndex * 6);
  target.max.fromArray(boxes, partIndex * 6 + 3);
  return target;
}

/** Counting sort of the parts by geometry. */
function assignRecords(geometryIndices, geometryCount) {
  const partCount = geometryIndices.length;
  const partCounts = new Uint32Array(geometryCount);
  const firstRecords = new Uint32Array(geometryCount);
  const recordIndices = new Uint32Array(partCount);
  for (let partIndex = 0; partIndex < partCount; partIndex++) {
    recordIndices[partIndex] = partCounts[geometryIndices[partIndex]]++;
  }
  for (let i = 1; i < geometryCount; i++) {
    firstRecords[i] = firstRecords[i - 1] + partCounts[i - 1];
  }
  for (let partIndex = 0; partIndex < partCount; partIndex++) {
    recordIndices[partIndex] += firstRecords[geometryIndices[partIndex]];
  }
  return {partCounts, firstRecords, recordIndices};
}
