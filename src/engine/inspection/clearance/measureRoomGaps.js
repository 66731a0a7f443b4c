import {sortBy, uniqBy} from 'es-toolkit/array';
import {getAxisVector} from '../../placement';
import {listObstacles} from '../../room';
import {getPartsBounds, listCheckedParts} from './listCheckedParts';
import {
  measureObstacleGaps,
  sortObstacleGaps,
  SUPPORT_TOLERANCE_METERS,
} from './measureObstacleGaps';
import {measureWallGaps, SAME_WALL_COSINE} from './measureWallGaps';

function* listPartsByMember(members, options) {
  const partLists = [];
  for (const {batchedModel: model} of members) {
    partLists.push(
      yield* listCheckedParts(model, model.matrixWorld.clone(), options),
    );
  }
  return partLists;
}

function isSupportingWall({plane, gapMeters}, {batchedModel, wallAxis}) {
  if (!wallAxis || Math.abs(gapMeters) >= SUPPORT_TOLERANCE_METERS) {
    return false;
  }
  const direction = getAxisVector(wallAxis).transformDirection(
    batchedModel.matrixWorld,
  );
  return plane.normal.dot(direction) > SAME_WALL_COSINE;
}

/**
 * A generator for runInSlices that measures `members`, each `{modelId, batchedModel}`,
 * against a `room` of `{planes, boxes}`. If the first hangs on a wall, its `wallAxis` is the
 * CAD axis that points away from it. `options` are those of measureObstacleGaps. Returns:
 * - `wallGaps` and `obstacleGaps`: the worst gap to each, with its member's `modelId`.
 *   A wall gap `isSupporting` if it is only the contact with that wall.
 * - `reducedParts`: `{modelId, partIndices}` of the simplified parts that leave any
 *   member's gap uncertain
 */
export function* measureRoomGaps(members, room, options) {
  const obstacles = listObstacles(room);
  const partLists =
    members.length > 1 ? yield* listPartsByMember(members, options) : null;
  // By its own bounds, a member that is wholly behind a wall would be in the next room.
  const groupBounds = partLists && getPartsBounds(partLists.flat());
  const wallOptions = {...options, groupBounds};
  const obstacleOptions = {...options, rootParts: partLists?.[0]};
  const wallGaps = [];
  const obstacleGaps = [];
  for (const {modelId, batchedModel: model} of members) {
    const addModelId = gaps => gaps.map(gap => ({...gap, modelId}));
    wallGaps.push(
      ...addModelId(yield* measureWallGaps(model, room.planes, wallOptions)),
    );
    obstacleGaps.push(
      ...addModelId(
        yield* measureObstacleGaps(model, obstacles, obstacleOptions),
      ),
    );
  }
  return {
    wallGaps: uniqBy(sortBy(wallGaps, ['gapMeters']), gap => gap.wallId).map(
      gap => ({...gap, isSupporting: isSupportingWall(gap, members[0])}),
    ),
    obstacleGaps: uniqBy(sortObstacleGaps(obstacleGaps), gap => gap.obstacle),
    reducedParts: [...wallGaps, ...obstacleGaps]
      .filter(gap => gap.reducedIndices.length > 0)
      .map(gap => ({modelId: gap.modelId, partIndices: gap.reducedIndices})),
  };
}
