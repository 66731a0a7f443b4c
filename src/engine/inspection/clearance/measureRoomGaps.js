import {sortBy, uniqBy} from 'es-toolkit/array';
import {listObstacles} from '../../room';
import {getPartsBounds, listCheckedParts} from './listCheckedParts';
import {measureObstacleGaps, sortObstacleGaps} from './measureObstacleGaps';
import {measureWallGaps} from './measureWallGaps';

function* measureGroupBounds(members, options) {
  const partLists = [];
  for (const {batchedModel: model} of members) {
    partLists.push(
      yield* listCheckedParts(model, model.matrixWorld.clone(), options),
    );
  }
  return getPartsBounds(partLists.flat());
}

/**
 * A generator for runInSlices that measures `members`, each `{modelId, batchedModel}`,
 * against a `room` of `{planes, boxes}`. `options` are those of measureObstacleGaps. Returns:
 * - `wallGaps` and `obstacleGaps`: the worst gap to each, with its member's `modelId`
 * - `reducedParts`: `{modelId, partIndices}` of the simplified parts that leave any
 *   member's gap uncertain
 */
export function* measureRoomGaps(members, room, options) {
  const obstacles = listObstacles(room);
  // By its own bounds, a member that is wholly behind a wall would be in the next room.
  const groupBounds =
    members.length > 1 ? yield* measureGroupBounds(members, options) : null;
  const wallOptions = {...options, groupBounds};
  const wallGaps = [];
  const obstacleGaps = [];
  for (const {modelId, batchedModel: model} of members) {
    const addModelId = gaps => gaps.map(gap => ({...gap, modelId}));
    wallGaps.push(
      ...addModelId(yield* measureWallGaps(model, room.planes, wallOptions)),
    );
    obstacleGaps.push(
      ...addModelId(yield* measureObstacleGaps(model, obstacles, options)),
    );
  }
  return {
    wallGaps: uniqBy(sortBy(wallGaps, ['gapMeters']), gap => gap.wallId),
    obstacleGaps: uniqBy(sortObstacleGaps(obstacleGaps), gap => gap.obstacle),
    reducedParts: [...wallGaps, ...obstacleGaps]
      .filter(gap => gap.reducedIndices.length > 0)
      .map(gap => ({modelId: gap.modelId, partIndices: gap.reducedIndices})),
  };
}
