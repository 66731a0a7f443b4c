import {Plane, Vector3} from 'three';
import {findOutermostVertex, getVertexPoint} from '../model';
import {getMinPlaneDistance} from './distanceBounds';
import {listVisibleParts} from './listVisibleParts';

// Tracking detects only a patch of a wall, so a wall counts this far beyond it.
const WALL_EXTENSION_METERS = 1.5;
const SAME_WALL_COSINE = Math.cos((10 * Math.PI) / 180);
const SAME_WALL_DISTANCE_METERS = 0.08;

/**
 * A generator for runInSlices that measures from `model`, as drawn, to each wall
 * beside it among the tracked `planes`. Returns, nearest first, `[{wallId, plane,
 * gapMeters, worldPoint}]`: `worldPoint` is the model's point nearest the wall,
 * and `gapMeters` is negative where that point is behind it.
 */
export function* measureWallGaps(model, planes) {
  const parts = yield* listVisibleParts(model, model.matrixWorld.clone());
  const worldBounds = model.getDrawnBounds().applyMatrix4(model.matrixWorld);
  const gaps = [];
  for (const {id, orientation, center, normal, outline} of planes) {
    const plane = new Plane().setFromNormalAndCoplanarPoint(
      new Vector3().fromArray(normal),
      new Vector3().fromArray(center),
    );
    if (
      orientation === 'vertical' &&
      parts.length > 0 &&
      facesBox(plane, outline, worldBounds)
    ) {
      gaps.push({
        wallId: id,
        plane,
        ...(yield* findNearestPoint(parts, plane)),
      });
    }
  }
  return gaps
    .sort((a, b) => a.gapMeters - b.gapMeters)
    .filter(
      (gap, index) =>
        !gaps.slice(0, index).some(other => isSameWall(gap, other)),
    );
}

/** Whether `box` reaches in front of the wall, and is not past either of its ends. */
function facesBox(plane, outline, box) {
  const isPastEnd = sign => {
    const direction = new Vector3(
      -plane.normal.z,
      0,
      plane.normal.x,
    ).multiplyScalar(sign);
    const end = Math.max(
      ...outline.map(point => direction.dot(new Vector3().fromArray(point))),
    );
    return (
      getMinPlaneDistance(new Plane(direction, -end), box) >
      WALL_EXTENSION_METERS
    );
  };
  return (
    getMinPlaneDistance(plane.clone().negate(), box) < 0 &&
    ![-1, 1].some(isPastEnd)
  );
}

function* findNearestPoint(parts, plane) {
  const candidates = parts
    .map(part => ({part, minDistance: getMinPlaneDistance(plane, part.box)}))
    .sort((a, b) => a.minDistance - b.minDistance);
  let nearest = {gapMeters: Infinity, worldPoint: null};
  for (const {part, minDistance} of candidates) {
    if (minDistance >= nearest.gapMeters) {
      break;
    }
    yield;
    const matrix = part.getMatrices().fromPart;
    const [x, y, z, origin] = [0, 1, 2, 3].map(column =>
      new Vector3().setFromMatrixColumn(matrix, column),
    );
    const {normal} = plane;
    const towardsWall = new Vector3(
      x.dot(normal),
      y.dot(normal),
      z.dot(normal),
    ).negate();
    const minExtent = plane.distanceToPoint(origin) - nearest.gapMeters;
    const vertex = findOutermostVertex(part.geometry, towardsWall, minExtent);
    if (vertex) {
      const worldPoint = getVertexPoint(
        part.geometry,
        vertex.vertexIndex,
      ).applyMatrix4(matrix);
      nearest = {gapMeters: plane.distanceToPoint(worldPoint), worldPoint};
    }
  }
  return nearest;
}

function isSameWall(first, second) {
  return (
    first.plane.normal.dot(second.plane.normal) > SAME_WALL_COSINE &&
    Math.abs(first.gapMeters - second.gapMeters) < SAME_WALL_DISTANCE_METERS
  );
}
