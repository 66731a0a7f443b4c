import {createExplodedExtentQuery} from '../model';
import {getExtentBounds} from './sceneBounds';

// A fit uses up to 18 directions, and the bounds six.
const MAX_CACHED_DIRECTION_COUNT = 32;
// Directions that differ only by rounding share a cache entry.
const KEY_RESOLUTION = 1e-9;

/**
 * Measures the boxes of a BatchedModel's visible parts as drawn. A change of the
 * model's explode value, position or scale visits only the outermost parts.
 */
export class VisibleExtents {
  constructor(batchedModel) {
    this.batchedModel = batchedModel;
    this.queriesByDirection = new Map();
  }

  /** Call it after parts are hidden, shown or moved, or the ExplodePlan changes. */
  clearCache() {
    this.queriesByDirection.clear();
  }

  /** The greatest dot product of `modelVector` with a visible point, or -Infinity. */
  getModelExtent(modelVector) {
    const {batchedModel, queriesByDirection} = this;
    const direction = modelVector.clone().normalize();
    const key = direction
      .clone()
      .divideScalar(KEY_RESOLUTION)
      .round()
      .toArray()
      .join();
    if (!queriesByDirection.has(key)) {
      if (queriesByDirection.size === MAX_CACHED_DIRECTION_COUNT) {
        this.clearCache();
      }
      const parts = {
        boxes: batchedModel.partBoxes,
        explodePlan: batchedModel.explodePlan,
        isExcluded: partIndex => batchedModel.isPartHidden(partIndex),
      };
      queriesByDirection.set(key, createExplodedExtentQuery(parts, direction));
    }
    const unitExtent = queriesByDirection.get(key)(batchedModel.explode);
    return unitExtent * modelVector.length();
  }

  /** The box around the visible parts in the model frame. It can be empty. */
  getModelBounds() {
    return getExtentBounds(vector => this.getModelExtent(vector));
  }
}
