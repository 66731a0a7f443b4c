import {minBy} from 'es-toolkit';
import {Line3, MathUtils, Plane, Vector3} from 'three';

// Shares no code with the engine, and reads a feature only to identify it.

const ROUND_TYPES = ['cylinder', 'circle'];
const TYPES_BY_KIND = {
  arc: ROUND_TYPES,
  center: ['circle'],
  circle: ROUND_TYPES,
  corner: ['vertex'],
  edge: ['line'],
  face: ['plane'],
  hole: ['cylinder'],
  shaft: ['cylinder'],
  sphere: ['sphere'],
};

/** The point of an unbounded entity that is nearest to `point`. */
function findNearestPoint({type, origin, direction}, point) {
  switch (type) {
    case 'vertex':
    case 'sphere':
      return origin;
    case 'plane':
      return new Plane()
        .setFromNormalAndCoplanarPoint(direction, origin)
        .projectPoint(point, new Vector3());
    default:
      return new Line3(
        origin,
        origin.clone().add(direction),
      ).closestPointToPoint(point, false, new Vector3());
  }
}

export function getEntityDistance(entity, point) {
  return findNearestPoint(entity, point).distanceTo(point);
}

/** A shaft's fillet has one meridian as an edge. This turns each to `point`. */
function listMeridians({design, designToPartMatrix, entities}, point) {
  if (design.family !== 'shaft') {
    return [];
  }
  const partToDesignMatrix = designToPartMatrix.clone().invert();
  const {x, y} = point.clone().applyMatrix4(partToDesignMatrix);
  const matrix = designToPartMatrix
    .clone()
    .makeRotationZ(Math.atan2(y, x))
    .premultiply(designToPartMatrix)
    .multiply(partToDesignMatrix);
  return entities
    .filter(entity => entity.type === 'circle')
    .map(entity => transformEntity(entity, matrix));
}

function transformEntity(entity, matrix) {
  return {
    ...entity,
    origin: entity.origin.clone().applyMatrix4(matrix),
    direction: entity.direction?.clone().transformDirection(matrix),
  };
}

/**
 * The kernel's entity of `part` that a feature's `shape` stands for, in the model
 * frame. With `kind` 'center', the centre of the tapped rim as a vertex.
 */
export function findEntity(part, shape, kind = shape.kind) {
  const point = new Vector3(
    ...(kind === 'center' ? shape.point : shape.origin),
  );
  const direction = new Vector3(...(shape.direction ?? []));
  const getMismatch = entity =>
    ['edge', 'center', 'corner', 'sphere'].includes(kind)
      ? entity.origin.distanceTo(point)
      : getEntityDistance(entity, point) +
        Math.abs((entity.radius ?? 0) - (shape.radiusMeters ?? 0)) +
        direction.clone().cross(entity.direction).length() +
        Math.abs(
          (entity.area ?? 0) - (shape.areaSquareMeters ?? entity.area ?? 0),
        );
  const entity = minBy(
    [
      ...part.entities,
      ...(kind === 'arc' ? listMeridians(part, point) : []),
    ].filter(({type}) => TYPES_BY_KIND[kind].includes(type)),
    getMismatch,
  );
  // The kernel's plane has no outward side.
  const sign = Math.sign(entity.direction?.dot(direction)) || 1;
  return transformEntity(
    {
      ...entity,
      ...(kind === 'center' && {type: 'vertex', radius: 0}),
      direction: entity.direction?.clone().multiplyScalar(sign),
    },
    part.partToModelMatrix,
  );
}

function getRank({type}) {
  return {vertex: 0, sphere: 0, plane: 2}[type] ?? 1;
}

/** The shortest vector between two unbounded entities. */
function getSeparation(entities) {
  const [low, high] = entities.toSorted((a, b) => getRank(a) - getRank(b));
  const offset = low.origin.clone().sub(findNearestPoint(high, low.origin));
  if (getRank(low) === 0 || Math.sin(getAngle(entities)) < 1e-6) {
    return offset;
  }
  return getRank(high) === 1
    ? offset.projectOnVector(low.direction.clone().cross(high.direction))
    : new Vector3();
}

function getAngle([first, second]) {
  const radians = first.direction.angleTo(second.direction);
  const planeCount = [first, second].filter(
    ({type}) => type === 'plane',
  ).length;
  return [
    Math.min(radians, Math.PI - radians),
    Math.abs(Math.PI / 2 - radians),
    Math.PI - radians,
  ][planeCount];
}

/** The exact values of `quantity` for one or two entities: three for 'components', else one. */
export function computeExpectedValues(quantity, entities) {
  const [first] = entities;
  const [radius, otherRadius] = entities.map(entity => entity.radius ?? 0);
  const separation = entities.length === 2 ? getSeparation(entities) : null;
  const distance = separation?.length();
  switch (quantity) {
    case 'length':
      return [first.length];
    case 'area':
      return [first.area];
    case 'radius':
      return [radius];
    case 'diameter':
      return [2 * radius];
    case 'angle':
      return [MathUtils.radToDeg(getAngle(entities))];
    case 'components':
      return separation.toArray().map(Math.abs);
    case 'radialDistance':
      return [Math.abs(radius - otherRadius)];
    case 'farthestDistance':
      return [distance + radius + otherRadius];
    case 'nearestDistance':
      return [
        Math.max(
          distance - radius - otherRadius,
          Math.abs(radius - otherRadius) - distance,
        ),
      ];
    default:
      return [distance];
  }
}
