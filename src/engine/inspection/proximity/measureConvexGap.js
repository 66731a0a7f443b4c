import {minBy} from 'es-toolkit/array';
import {Vector3} from 'three';

const TOLERANCE_METERS = 1e-6;
const MAX_ITERATION_COUNT = 32;

function findSupportPoint(points, {x, y, z}) {
  let supportPoint = null;
  let maxExtent = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const extent = x * point.x + y * point.y + z * point.z;
    if (extent > maxExtent) {
      maxExtent = extent;
      supportPoint = point;
    }
  }
  return supportPoint;
}

/** The multiples of up to three `edges` whose sum is nearest to `target`. */
function projectOnEdges([a, b, c], target) {
  if (!a) {
    return [];
  }
  if (!b) {
    return [a.dot(target) / a.lengthSq()];
  }
  // Cramer's rule. For two edges, their normal completes the basis.
  const normal = a.clone().cross(b);
  const third = c ?? normal;
  return [b.clone().cross(third), third.clone().cross(a), normal]
    .slice(0, c ? 3 : 2)
    .map(cofactor => cofactor.dot(target) / normal.dot(third));
}

function sumWeighted(vertices, weights, field) {
  return vertices.reduce(
    (sum, vertex, index) => sum.addScaledVector(vertex[field], weights[index]),
    new Vector3(),
  );
}

/** The face of a simplex that is nearest the origin. It includes the first vertex. */
function findNearestFace(vertices) {
  const [newest, ...others] = vertices;
  const factors = projectOnEdges(
    others.map(({offset}) => offset.clone().sub(newest.offset)),
    newest.offset.clone().negate(),
  );
  const weights = [
    factors.reduce((rest, factor) => rest - factor, 1),
    ...factors,
  ];
  if (weights.every(weight => weight >= 0)) {
    return {
      vertices,
      weights,
      offset: sumWeighted(vertices, weights, 'offset'),
    };
  }
  return minBy(
    others.map(omitted =>
      findNearestFace(vertices.filter(vertex => vertex !== omitted)),
    ),
    face => face.offset.lengthSq(),
  );
}

/**
 * Measures between the convex hulls of two lists of points, with the GJK algorithm.
 * Returns `gapMeters`, 0 if they intersect, and the nearest `points` of each.
 */
export function measureConvexGap(firstPoints, secondPoints) {
  const createVertex = (first, second) => ({
    first,
    offset: first.clone().sub(second),
  });
  let face = findNearestFace([createVertex(firstPoints[0], secondPoints[0])]);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const {offset} = face;
    const distance = offset.length();
    const vertex = createVertex(
      findSupportPoint(firstPoints, offset.clone().negate()),
      findSupportPoint(secondPoints, offset),
    );
    if (
      distance < TOLERANCE_METERS ||
      distance - offset.dot(vertex.offset) / distance < TOLERANCE_METERS
    ) {
      break;
    }
    face = findNearestFace([vertex, ...face.vertices.slice(0, 3)]);
  }
  const distance = face.offset.length();
  const firstPoint = sumWeighted(face.vertices, face.weights, 'first');
  return {
    gapMeters: distance < TOLERANCE_METERS ? 0 : distance,
    points: [firstPoint, firstPoint.clone().sub(face.offset)],
  };
}
