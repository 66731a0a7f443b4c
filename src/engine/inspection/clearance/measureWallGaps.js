import {Plane, Vector3} from 'three';
import {isSimplified} from '../accuracy';
import {getMinPlaneDistance} from '../proximity/distanceBounds';
import {getPartsBounds, listCheckedParts} from './listCheckedParts';
import {findNearestPoint, listReducedIndices} from './planeQueries';

// Tracking detects only a patch of a wall, so a wall counts this far beyond it.
export const WALL_EXTENSION_METERS = 1.5;
export const SAME_WALL_COSINE = Math.cos((10 * Math.PI) / 180);
const SAME_WALL_DISTANCE_METERS = 0.08;

/**
 * A generator for runInSlices that measures from `model` to each wall beside it
 * among the tracked `planes`. `options` are those of listCheckedParts, and `groupBounds`:
 * a world box that selects the walls in place of the model's own. Returns, nearest first,
 * a list of:
 * - `wallId`, `plane`, `outline`, and the `name` of a marked wall
 * - `worldPoint`: the model's point nearest the wall
 * - `gapMeters`: negative where that point is behind the wall
 * - `reducedIndices`: the simplified parts on which the sign of the gap depends
 */
export function* measureWallGaps(model, planes, options) {
  const parts = yield* listCheckedParts(
    model,
    model.matrixWorld.clone(),
    options,
  );
  const worldBounds = options?.groupBounds ?? getPartsBounds(parts);
  const gaps = [];
  for (const {id, name, orientation, center, normal, outline} of planes) {
    const plane = new Plane().setFromNormalAndCoplanarPoint(
      new Vector3().fromArray(normal),
      new Vector3().fromArray(center),
    );
    if (
      orientation === 'vertical' &&
      parts.length > 0 &&
      facesBox(plane, outline, worldBounds)
    ) {
      const {part, point, gapMeters} = yield* findNearestPoint(parts, plane);
      const isThroughWall = gapMeters < 0 && !isSimplified(part.geometry);
      const reducedIndices = isThroughWall
        ? []
        : listReducedIndices(parts, plane);
      gaps.push({
        wallId: id,
        name,
        plane,
        outline,
        worldPoint: point,
        gapMeters,
        reducedIndices,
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

function isSameWall(first, second) {
  return (
    first.plane.normal.dot(second.plane.normal) > SAME_WALL_COSINE &&
    Math.abs(first.gapMeters - second.gapMeters) < SAME_WALL_DISTANCE_METERS
  );
}
