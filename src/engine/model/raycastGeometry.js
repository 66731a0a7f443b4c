import {Triangle, Vector3} from 'three';
import {getPartBvh} from './partGeometry';

// In quantization steps. A ray along a side of a node's box must not miss it by rounding.
const BOX_MARGIN = 1e-3;
const triangle = new Triangle();

/**
 * The nearest triangle of `geometry`, of either side, that `quantizedRay` meets from
 * `near` to `far`, as `{triangleIndex, distance, normal}`, or null. three-mesh-bvh's own
 * raycast builds three vectors for each triangle of a leaf, which dominates on Hermes.
 */
export function raycastGeometry(geometry, quantizedRay, near, far) {
  const hit = {triangleIndex: -1, distance: far, normal: null};
  const getEntryDistance = createBoxTest(quantizedRay, near);
  const projection = createProjection(quantizedRay);
  getPartBvh(geometry).shapecast({
    boundsTraverseOrder: getEntryDistance,
    intersectsBounds: (box, isLeaf, distance) =>
      distance < Infinity && distance <= hit.distance,
    intersectsRange: (start, count) => {
      intersectTriangles(geometry, projection, {start, count, near}, hit);
      return false;
    },
  });
  if (hit.triangleIndex < 0) {
    return null;
  }
  hit.normal = getTriangleNormal(geometry, hit.triangleIndex);
  return hit;
}

/** Returns a function from a Box3 to the distance at which the ray enters it, or Infinity. */
function createBoxTest({origin: {x, y, z}, direction}, near) {
  const inverseX = 1 / (direction.x || Number.EPSILON);
  const inverseY = 1 / (direction.y || Number.EPSILON);
  const inverseZ = 1 / (direction.z || Number.EPSILON);
  const marginX = BOX_MARGIN * Math.abs(inverseX);
  const marginY = BOX_MARGIN * Math.abs(inverseY);
  const marginZ = BOX_MARGIN * Math.abs(inverseZ);
  return ({min, max}) => {
    const entry = Math.max(
      ((inverseX > 0 ? min.x : max.x) - x) * inverseX - marginX,
      ((inverseY > 0 ? min.y : max.y) - y) * inverseY - marginY,
      ((inverseZ > 0 ? min.z : max.z) - z) * inverseZ - marginZ,
      near,
    );
    const isHit =
      entry <= ((inverseX > 0 ? max.x : min.x) - x) * inverseX + marginX &&
      entry <= ((inverseY > 0 ? max.y : min.y) - y) * inverseY + marginY &&
      entry <= ((inverseZ > 0 ? max.z : min.z) - z) * inverseZ + marginZ;
    return isHit ? entry : Infinity;
  };
}

/**
 * The shear that maps the ray to the point u = v = 0. The axis w is the one most
 * nearly along the ray.
 */
function createProjection(ray) {
  const origin = ray.origin.toArray();
  const direction = ray.direction.toArray();
  const lengths = direction.map(Math.abs);
  const axisW = lengths.indexOf(Math.max(lengths[0], lengths[1], lengths[2]));
  const axisU = (axisW + 1) % 3;
  const axisV = (axisW + 2) % 3;
  const slopeU = direction[axisU] / direction[axisW];
  const slopeV = direction[axisV] / direction[axisW];
  return {
    axisU,
    axisV,
    axisW,
    slopeU,
    slopeV,
    offsetU: origin[axisU] - slopeU * origin[axisW],
    offsetV: origin[axisV] - slopeV * origin[axisW],
    originW: origin[axisW],
    directionW: direction[axisW],
  };
}

/**
 * Writes to `hit` the nearest of `count` triangles from `start`, if it is nearer. Two
 * triangles compute equal weights for their shared edge, so no ray passes between them.
 */
function intersectTriangles({vertices, indices}, projection, range, hit) {
  const {axisU, axisV, axisW, slopeU, slopeV, offsetU, offsetV} = projection;
  const end = (range.start + range.count) * 3;
  for (let corner = range.start * 3; corner < end; corner += 3) {
    const a = indices[corner] * 4;
    const b = indices[corner + 1] * 4;
    const c = indices[corner + 2] * 4;
    const aW = vertices[a + axisW];
    const bW = vertices[b + axisW];
    const cW = vertices[c + axisW];
    const aU = vertices[a + axisU] - slopeU * aW - offsetU;
    const bU = vertices[b + axisU] - slopeU * bW - offsetU;
    const cU = vertices[c + axisU] - slopeU * cW - offsetU;
    if (aU * bU > 0 && aU * cU > 0) {
      continue;
    }
    const aV = vertices[a + axisV] - slopeV * aW - offsetV;
    const bV = vertices[b + axisV] - slopeV * bW - offsetV;
    const cV = vertices[c + axisV] - slopeV * cW - offsetV;
    const aWeight = bU * cV - bV * cU;
    const bWeight = cU * aV - cV * aU;
    const cWeight = aU * bV - aV * bU;
    if (
      aWeight * bWeight < 0 ||
      bWeight * cWeight < 0 ||
      cWeight * aWeight < 0
    ) {
      continue;
    }
    // NaN for a triangle that is parallel to the ray.
    const w =
      (aWeight * aW + bWeight * bW + cWeight * cW) /
      (aWeight + bWeight + cWeight);
    const distance = (w - projection.originW) / projection.directionW;
    if (distance >= range.near && distance <= hit.distance) {
      hit.distance = distance;
      hit.triangleIndex = corner / 3;
    }
  }
}

function getTriangleNormal({vertices, indices}, triangleIndex) {
  const corner = triangleIndex * 3;
  triangle.a.fromArray(vertices, indices[corner] * 4);
  triangle.b.fromArray(vertices, indices[corner + 1] * 4);
  triangle.c.fromArray(vertices, indices[corner + 2] * 4);
  return triangle.getNormal(new Vector3());
}
