import {DoubleSide, Ray, Vector3} from 'three';
import {getDequantizationMatrix, getPartBvh, processEach} from '../model';
import {PartTriangle} from './PartTriangle';

const PARTS_PER_STEP = 100;
// Not parallel to any face that a designer would draw.
const PROBE_DIRECTION = new Vector3(0.4371, 0.5933, 0.6761).normalize();

/**
 * A generator that returns a PlacedPart for each visible part of `model` that has
 * faces, in the frame that `modelToTargetMatrix` leads to.
 */
export function* listVisibleParts(model, modelToTargetMatrix) {
  const parts = [];
  yield* processEach(model.partCount, PARTS_PER_STEP, partIndex => {
    if (
      model.getPartGeometry(partIndex)?.triangleCount &&
      !model.isPartHidden(partIndex)
    ) {
      parts.push(new PlacedPart(model, partIndex, modelToTargetMatrix));
    }
  });
  return parts;
}

/** A part as drawn. All but its box is computed when first needed. */
class PlacedPart {
  constructor(model, partIndex, modelToTargetMatrix) {
    this.model = model;
    this.partIndex = partIndex;
    this.modelToTargetMatrix = modelToTargetMatrix;
    this.geometry = model.getPartGeometry(partIndex);
    this.box = model.getPartBounds(partIndex).applyMatrix4(modelToTargetMatrix);
    this.matrices = null;
    this.rootGroup = null;
  }

  getMatrices() {
    if (!this.matrices) {
      const fromPart = this.model
        .getPartMatrix(this.partIndex)
        .premultiply(this.modelToTargetMatrix);
      const fromQuantized = getDequantizationMatrix(this.geometry).premultiply(
        fromPart,
      );
      this.matrices = {
        fromPart,
        fromQuantized,
        toQuantized: fromQuantized.clone().invert(),
        isMirrored: fromPart.determinant() < 0,
      };
    }
    return this.matrices;
  }

  /** Its front faces out of the part, also when the part is mirrored. */
  getTriangle(triangleIndex) {
    const {vertices, indices} = this.geometry;
    const {fromQuantized, isMirrored} = this.getMatrices();
    const getCorner = corner =>
      new Vector3()
        .fromArray(vertices, indices[triangleIndex * 3 + corner] * 4)
        .applyMatrix4(fromQuantized);
    return new PartTriangle(
      getCorner(0),
      getCorner(isMirrored ? 2 : 1),
      getCorner(isMirrored ? 1 : 2),
    );
  }

  /** The root of the part's BVH, as a group for listNearPairs. */
  getRootGroup() {
    return (this.rootGroup ??= this.createGroup(this.box, []));
  }

  /** `nodePath` lists the indices of the BVH nodes from below the root to this one. */
  createGroup(box, nodePath) {
    let childGroups = null;
    const listItems = () => {
      const items = childGroups ?? this.listNodeItems(nodePath);
      // Triangles are too large to keep for a whole search.
      childGroups = items[0].listItems ? items : null;
      return items;
    };
    return {box, listItems};
  }

  /** The groups of a BVH node's two children, or the triangles of a leaf. */
  listNodeItems(nodePath) {
    const {fromQuantized} = this.getMatrices();
    const items = [];
    getPartBvh(this.geometry).shapecast({
      intersectsBounds: (box, isLeaf, score, depth, nodeIndex) => {
        if (depth > nodePath.length) {
          items.push(
            this.createGroup(box.clone().applyMatrix4(fromQuantized), [
              ...nodePath,
              nodeIndex,
            ]),
          );
        }
        return nodeIndex === nodePath[depth - 1];
      },
      intersectsRange: (start, count) => {
        for (let index = start; index < start + count; index++) {
          items.push(this.getTriangle(index));
        }
        return true;
      },
    });
    return items;
  }

  /** Whether `point` is more than `depthMeters` inside the part's material. */
  containsPoint(point, depthMeters) {
    if (!this.geometry.isClosed || !this.box.containsPoint(point)) {
      return false;
    }
    const {toQuantized} = this.getMatrices();
    const origin = point.clone().applyMatrix4(toQuantized);
    const depth = depthMeters * toQuantized.getMaxScaleOnAxis();
    const bvh = getPartBvh(this.geometry);
    const hit = bvh.raycastFirst(new Ray(origin, PROBE_DIRECTION), DoubleSide);
    return (
      hit?.face.normal.dot(PROBE_DIRECTION) > 0 &&
      !(bvh.closestPointToPoint(origin, {}, depth, depth)?.distance < depth)
    );
  }
}
