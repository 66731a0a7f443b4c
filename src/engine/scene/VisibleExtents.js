import {getExtentBounds} from './sceneBounds';

// A fit uses ten directions, and the bounds six.
const MAX_CACHED_DIRECTION_COUNT = 32;
// Directions that differ only by rounding share a cache entry.
const KEY_RESOLUTION = 1e-9;

/**
 * A part's extent along `direction` is linear in the explode value. Returns the
 * `{extent, slope}` of those visible parts that can be outermost.
 */
function listOutermostLines(batchedModel, {x, y, z}) {
  const {partBoxes, partCount} = batchedModel;
  const offsets = batchedModel.partTable.explodeOffsets;
  // Offsets, within a box, of its outermost corner.
  const cornerX = x < 0 ? 0 : 3;
  const cornerY = y < 0 ? 1 : 4;
  const cornerZ = z < 0 ? 2 : 5;
  const lines = [];
  // Both belong to the part that is outermost at full explode.
  let leadExplodedExtent = -Infinity;
  let leadExtent = -Infinity;
  for (let partIndex = 0; partIndex < partCount; partIndex++) {
    const box = partIndex * 6;
    const offset = partIndex * 3;
    // An empty box gives -Infinity or NaN, which fails both comparisons.
    const extent =
      x * partBoxes[box + cornerX] +
      y * partBoxes[box + cornerY] +
      z * partBoxes[box + cornerZ];
    const slope =
      x * offsets[offset] + y * offsets[offset + 1] + z * offsets[offset + 2];
    const isLead = extent + slope > leadExplodedExtent;
    if (
      (isLead || extent > leadExtent) &&
      !batchedModel.isPartHidden(partIndex)
    ) {
      lines.push({extent, slope});
      if (isLead) {
        leadExplodedExtent = extent + slope;
        leadExtent = extent;
      }
    }
  }
  return lines.filter(line => line.extent >= leadExtent);
}

/**
 * Measures the boxes of a BatchedModel's visible parts as drawn. A change of the
 * model's explode value, position or scale visits only the outermost parts.
 */
export class VisibleExtents {
  constructor(batchedModel) {
    this.batchedModel = batchedModel;
    this.linesByDirection = new Map();
  }

  /** Call it after parts are hidden, shown or moved. */
  clearCache() {
    this.linesByDirection.clear();
  }

  /** The greatest dot product of `modelVector` with a visible point, or -Infinity. */
  getModelExtent(modelVector) {
    const {batchedModel, linesByDirection} = this;
    const direction = modelVector.clone().normalize();
    const key = direction
      .clone()
      .divideScalar(KEY_RESOLUTION)
      .round()
      .toArray()
      .join();
    if (!linesByDirection.has(key)) {
      if (linesByDirection.size === MAX_CACHED_DIRECTION_COUNT) {
        this.clearCache();
      }
      linesByDirection.set(key, listOutermostLines(batchedModel, direction));
    }
    const unitExtent = linesByDirection
      .get(key)
      .reduce(
        (maxExtent, {extent, slope}) =>
          Math.max(maxExtent, extent + slope * batchedModel.explode),
        -Infinity,
      );
    return unitExtent * modelVector.length();
  }

  /** The box around the visible parts in the model frame. It can be empty. */
  getModelBounds() {
    return getExtentBounds(vector => this.getModelExtent(vector));
  }
}
