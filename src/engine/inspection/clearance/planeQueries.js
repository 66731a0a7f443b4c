import {minBy} from 'es-toolkit/array';
import {Plane, Vector3} from 'three';
import {findOutermostVertex, getVertexPoint} from '../../model';
import {isSimplified} from '../accuracy';
import {getMinPlaneDistance} from '../proximity/distanceBounds';

/** The result of findNearestPoint for `part`, or `nearest` if that is nearer. */
function searchPart(part, plane, nearest) {
  const matrix = part.getFrame().fromPart;
  const [x, y, z, origin] = [0, 1, 2, 3].map(column =>
    new Vector3().setFromMatrixColumn(matrix, column),
  );
  const {normal} = plane;
  const towardsPlane = new Vector3(
    x.dot(normal),
    y.dot(normal),
    z.dot(normal),
  ).negate();
  const minExtent = plane.distanceToPoint(origin) - nearest.gapMeters;
  const vertex = findOutermostVertex(part.geometry, towardsPlane, minExtent);
  if (!vertex) {
    return nearest;
  }
  const point = getVertexPoint(part.geometry, vertex.vertexIndex).applyMatrix4(
    matrix,
  );
  return {part, point, gapMeters: plane.distanceToPoint(point)};
}

/**
 * A generator that finds the vertex of PlacedParts with the lowest signed distance
 * from `plane`. Returns `{part, point, gapMeters}`. `parts` must not be empty.
 */
export function* findNearestPoint(parts, plane) {
  const getMinDistance = part => getMinPlaneDistance(plane, part.box);
  let nearest = searchPart(minBy(parts, getMinDistance), plane, {
    gapMeters: Infinity,
  });
  const candidates = parts
    .filter(part => getMinDistance(part) < nearest.gapMeters)
    .sort((a, b) => getMinDistance(a) - getMinDistance(b));
  yield;
  for (const part of candidates) {
    if (getMinDistance(part) >= nearest.gapMeters) {
      break;
    }
    nearest = searchPart(part, plane, nearest);
    yield;
  }
  return nearest;
}

/** A generator that returns the vertex of PlacedParts farthest along a unit `direction`. */
export function* findOutermostPoint(parts, direction) {
  const plane = new Plane(direction.clone().negate(), 0);
  return (yield* findNearestPoint(parts, plane)).point;
}

/** The simplified parts that can reach behind `plane`. A part's box is the same at every detail level. */
export function listReducedIndices(parts, plane) {
  return parts
    .filter(
      ({geometry, box}) =>
        isSimplified(geometry) && getMinPlaneDistance(plane, box) < 0,
    )
    .map(part => part.partIndex);
}
