import {Box3, Vector3} from 'three';
import {CHORD_ERROR_METERS} from '../accuracy';
import {
  getLeafRange,
  getLeftChild,
  getNodeBounds,
  getRightChild,
  isLeafNode,
} from './storedTree';

const TRIANGLES_PER_STEP = 4;

/** The triangles of a leaf, with the bounds that a PartTriangle has. */
class TriangleGroup {
  constructor(triangles) {
    this.triangles = triangles;
    this.box = triangles.reduce(
      (box, triangle) => box.union(triangle.box),
      new Box3(),
    );
    this.marginMeters = Math.max(
      ...triangles.map(triangle => triangle.marginMeters),
    );
    this.projection = null;
  }

  projectOnto(direction) {
    if (this.projection?.direction !== direction) {
      const projection = {direction, min: Infinity, max: -Infinity};
      this.triangles.forEach(triangle => {
        const {min, max} = triangle.projectOnto(direction);
        projection.min = Math.min(projection.min, min);
        projection.max = Math.max(projection.max, max);
      });
      this.projection = projection;
    }
    return this.projection;
  }
}

/**
 * A node of a PlacedPart's BVH, as an oriented box in the target frame. With
 * `isCurved`, its margin covers the CAD surface. It keeps its children and triangles,
 * so a root should live only for one search.
 */
export class MeshNode {
  constructor(part, isCurved, offset = 0) {
    const {geometry} = part;
    const bounds = getNodeBounds(geometry);
    const min = new Vector3().fromArray(bounds, offset);
    const halfSize = new Vector3()
      .fromArray(bounds, offset + 3)
      .sub(min)
      .multiplyScalar(0.5);
    const {fromGrid, axes} = part.getFrame();
    this.part = part;
    this.isCurved = isCurved;
    this.offset = offset;
    this.axes = axes;
    this.center = min.add(halfSize).applyMatrix4(fromGrid);
    this.halfSize = halfSize.multiplyScalar(geometry.quantizationStep);
    this.size = halfSize.lengthSq();
    this.marginMeters = isCurved ? CHORD_ERROR_METERS : 0;
    this.isLeaf = isLeafNode(geometry, offset);
    this.children = null;
    this.group = null;
    this.projection = null;
  }

  getChildren() {
    const {part, isCurved, offset} = this;
    return (this.children ??= [
      new MeshNode(part, isCurved, getLeftChild(offset)),
      new MeshNode(part, isCurved, getRightChild(part.geometry, offset)),
    ]);
  }

  /** A generator that sets and returns the TriangleGroup of a leaf. */
  *createGroup() {
    const {start, end} = getLeafRange(this.part.geometry, this.offset);
    const triangles = [];
    for (let index = start; index < end; index++) {
      const triangle = this.part.getTriangle(index);
      if (this.isCurved) {
        triangle.marginMeters = triangle.getMaxBulge();
      }
      if (triangles.push(triangle) % TRIANGLES_PER_STEP === 0) {
        yield;
      }
    }
    this.group = new TriangleGroup(triangles);
    return this.group;
  }

  /** Half the box's extent along a unit vector. */
  getRadiusAlong(direction) {
    const {axes, halfSize} = this;
    return (
      Math.abs(direction.dot(axes[0])) * halfSize.x +
      Math.abs(direction.dot(axes[1])) * halfSize.y +
      Math.abs(direction.dot(axes[2])) * halfSize.z
    );
  }

  /** The `{min, max}` of the box and its margin along a unit vector. The latest is cached. */
  projectOnto(direction) {
    if (this.projection?.direction !== direction) {
      const middle = direction.dot(this.center);
      const radius = this.getRadiusAlong(direction) + this.marginMeters;
      this.projection = {direction, min: middle - radius, max: middle + radius};
    }
    return this.projection;
  }
}

/** Returns a function that bounds from below the distance of a node to `other`, along `axes`. */
function createOneSidedMetric(axes, otherAxes) {
  const [xAxis, yAxis, zAxis] = axes;
  const [xCosines, yCosines, zCosines] = axes.map(axis =>
    new Vector3().fromArray(otherAxes.map(other => Math.abs(other.dot(axis)))),
  );
  const offset = new Vector3();
  return ({center, halfSize}, other) => {
    offset.subVectors(other.center, center);
    const x =
      Math.abs(offset.dot(xAxis)) - halfSize.x - xCosines.dot(other.halfSize);
    const y =
      Math.abs(offset.dot(yAxis)) - halfSize.y - yCosines.dot(other.halfSize);
    const z =
      Math.abs(offset.dot(zAxis)) - halfSize.z - zCosines.dot(other.halfSize);
    return Math.sqrt(
      (x > 0 ? x * x : 0) + (y > 0 ? y * y : 0) + (z > 0 ? z * z : 0),
    );
  };
}

/** Returns a function that bounds from below the distance between nodes under two roots. */
export function createNodeMetric(firstRoot, secondRoot) {
  const measureFromFirst = createOneSidedMetric(
    firstRoot.axes,
    secondRoot.axes,
  );
  const measureFromSecond = createOneSidedMetric(
    secondRoot.axes,
    firstRoot.axes,
  );
  return (first, second) =>
    Math.max(measureFromFirst(first, second), measureFromSecond(second, first));
}
