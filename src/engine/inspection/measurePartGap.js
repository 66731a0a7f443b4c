import {Box3, DoubleSide, Line3, Ray, Vector3} from 'three';
import {ExtendedTriangle} from 'three-mesh-bvh';
import {getDequantizationMatrix, getPartBvh} from '../model';

// Overlap up to this depth is contact: tessellated curved faces that touch in
// CAD overlap by about this much.
export const CONTACT_TOLERANCE_METERS = 1e-4;
// The search skips geometry that could shorten a gap by less than this.
const GAP_TOLERANCE_METERS = 1e-5;
// Not parallel to any face that a designer would draw.
const PROBE_DIRECTION = new Vector3(0.4371, 0.5933, 0.6761).normalize();

export function getBoxDistance(first, second) {
  const x = Math.max(0, first.min.x - second.max.x, second.min.x - first.max.x);
  const y = Math.max(0, first.min.y - second.max.y, second.min.y - first.max.y);
  const z = Math.max(0, first.min.z - second.max.z, second.min.z - first.max.z);
  return Math.sqrt(x * x + y * y + z * z);
}

/** The distance within which geometry can collide, or shorten `gapMeters`. */
export function getSearchRadius(gapMeters) {
  return Math.max(gapMeters - GAP_TOLERANCE_METERS, CONTACT_TOLERANCE_METERS);
}

/**
 * A generator over two parts of listVisibleParts. Returns `{isColliding: true}`,
 * or `{gapMeters, points}` with the nearest point of each part. `points` is null
 * when the gap is no smaller than `maxGapMeters`.
 */
export function* measurePartGap(first, second, maxGapMeters) {
  const result = yield* searchTriangles(first, second, maxGapMeters);
  // `second` can still be inside `first`, or be pushed into it face on.
  if (!result.isColliding && first.box.intersectsBox(second.box)) {
    const reverseResult = yield* searchTriangles(second, first, 0);
    return reverseResult.isColliding ? reverseResult : result;
  }
  return result;
}

/** Tests each triangle of `part` against the tree of `other`, in its quantized frame. */
function* searchTriangles(part, other, maxGapMeters) {
  const otherMatrix = other
    .getMatrix()
    .multiply(getDequantizationMatrix(other.geometry));
  const partToOtherMatrix = otherMatrix
    .clone()
    .invert()
    .multiply(part.getMatrix())
    .multiply(getDequantizationMatrix(part.geometry));
  const search = new TriangleSearch(other.geometry, otherMatrix, maxGapMeters);
  const {vertices, indices} = part.geometry;
  const triangle = new ExtendedTriangle();

  function readTriangle(triangleIndex) {
    [triangle.a, triangle.b, triangle.c].forEach((point, corner) =>
      point
        .fromArray(vertices, indices[triangleIndex * 3 + corner] * 4)
        .applyMatrix4(partToOtherMatrix),
    );
    triangle.needsUpdate = true;
    return triangle;
  }

  const inwardSign = part.geometry.isClosed
    ? -Math.sign(partToOtherMatrix.determinant())
    : 0;
  // A part wholly inside the other touches none of its triangles.
  if (search.containsTriangle(readTriangle(0), inwardSign)) {
    return {isColliding: true};
  }
  for (const {start, end, distance} of yield* listLeaves(
    part,
    partToOtherMatrix,
    search.bounds,
  )) {
    for (let index = start; index < end && distance < search.radius; index++) {
      const contact = search.testTriangle(readTriangle(index));
      if (
        contact === 'crossing' ||
        (contact === 'touching' &&
          search.containsTriangle(triangle, inwardSign))
      ) {
        return {isColliding: true};
      }
      yield;
    }
  }
  return {gapMeters: search.gapMeters, points: search.points};
}

/** The triangle ranges of the tree of `part`, nearest to `bounds` first. */
function* listLeaves(part, matrix, bounds) {
  const leaves = [];
  getPartBvh(part.geometry).shapecast({
    intersectsBounds: () => true,
    intersectsRange: (start, count, isContained, depth, nodeIndex, box) => {
      leaves.push({start, end: start + count, box: box.clone()});
      return false;
    },
  });
  for (const leaf of leaves) {
    leaf.distance = getBoxDistance(leaf.box.applyMatrix4(matrix), bounds);
    yield;
  }
  return leaves.sort((a, b) => a.distance - b.distance);
}

/** Queries against one geometry. Lengths without a unit are quantization steps. */
class TriangleSearch {
  constructor(geometry, quantizedToTargetMatrix, maxGapMeters) {
    this.bvh = getPartBvh(geometry);
    this.bounds = this.bvh.getBoundingBox(new Box3());
    this.isClosed = geometry.isClosed;
    this.matrix = quantizedToTargetMatrix;
    this.metersPerStep = quantizedToTargetMatrix.getMaxScaleOnAxis();
    this.tolerance = Math.max(CONTACT_TOLERANCE_METERS / this.metersPerStep, 1);
    this.setGap(maxGapMeters, null);
  }

  setGap(gapMeters, points) {
    this.gapMeters = gapMeters;
    this.points = points;
    this.radius = getSearchRadius(gapMeters) / this.metersPerStep;
  }

  /** Shortens the gap, and returns 'crossing', 'touching' or 'apart'. */
  testTriangle(triangle) {
    const box = new Box3().setFromPoints([triangle.a, triangle.b, triangle.c]);
    const otherBox = new Box3();
    const points = [new Vector3(), new Vector3()];
    let isTouching = false;
    const isCrossing = this.bvh.shapecast({
      boundsTraverseOrder: nodeBox => getBoxDistance(nodeBox, box),
      intersectsBounds: (nodeBox, isLeaf, distance) =>
        !(distance >= this.radius),
      intersectsTriangle: other => {
        otherBox.setFromPoints([other.a, other.b, other.c]);
        if (getBoxDistance(otherBox, box) >= this.radius) {
          return false;
        }
        const distance = triangle.distanceToTriangle(other, ...points);
        if (distance * this.metersPerStep < this.gapMeters) {
          this.setGap(
            distance * this.metersPerStep,
            points.map(point => point.clone().applyMatrix4(this.matrix)),
          );
        }
        isTouching ||= distance < this.tolerance;
        return distance === 0 && this.areCrossing(triangle, other);
      },
    });
    if (isCrossing) {
      return 'crossing';
    }
    return isTouching ? 'touching' : 'apart';
  }

  /** Whether two intersecting triangles each pass through the other's plane. */
  areCrossing(first, second) {
    const straddlesPlane = ({a, b, c}, {plane}) => {
      const distances = [a, b, c].map(point => plane.distanceToPoint(point));
      return (
        Math.min(...distances) < -this.tolerance &&
        Math.max(...distances) > this.tolerance
      );
    };
    const intersection = new Line3();
    return (
      straddlesPlane(first, second) &&
      straddlesPlane(second, first) &&
      first.intersectsTriangle(second, intersection) &&
      intersection.distance() > this.tolerance
    );
  }

  /** Whether the material just behind the centre of `triangle` is in the solid. */
  containsTriangle(triangle, inwardSign) {
    const point = triangle
      .getMidpoint(new Vector3())
      .addScaledVector(
        triangle.getNormal(new Vector3()),
        inwardSign * 1.5 * this.tolerance,
      );
    if (!this.isClosed || !this.bounds.containsPoint(point)) {
      return false;
    }
    const hit = this.bvh.raycastFirst(
      new Ray(point, PROBE_DIRECTION),
      DoubleSide,
    );
    return (
      hit?.face.normal.dot(PROBE_DIRECTION) > 0 &&
      this.bvh.closestPointToPoint(point).distance > this.tolerance
    );
  }
}
