import {createSelector} from '@reduxjs/toolkit';
import {sortBy} from 'es-toolkit';
import {shallowEqual} from 'react-redux';
import {Vector3} from 'three';
import {createMarkedWall} from '../../../engine/placement';
import {createMarkedBox} from '../../../engine/room';
import {selectModels} from '../../models';

export const selectRoomMarks = state => state.annotations.roomMarks;

export const selectWorldFrameNumber = state =>
  state.annotations.worldFrameNumber;

export const selectIsRoomPinned = state =>
  state.annotations.roomAnchor !== null;

/** Whether the end of the world frame would delete any RoomMark. */
export const selectHasUnpinnedMarks = state =>
  selectRoomMarks(state).length > 0 && !selectIsRoomPinned(state);

const createMarksSelector = kinds =>
  createSelector([selectRoomMarks], marks =>
    marks.filter(({kind}) => kinds.includes(kind)),
  );

export const selectObstacleMarks = createMarksSelector(['wall', 'box']);

export const selectDistanceMarks = createMarksSelector([
  'distance',
  'modelDistance',
]);

/** The plane of a RoomMark of kind 'wall', or null if its foot points are too close. */
export function createWallPlane({id, name, points}) {
  const [startPoint, endPoint, viewerPosition] = points.map(
    point => new Vector3(...point),
  );
  const wall = createMarkedWall({id, startPoint, endPoint, viewerPosition});
  return wall && {...wall, name};
}

/** The marked `{walls, boxes}`, as a scene's setRoomMarks takes them. */
export const selectMarkedRoom = createSelector([selectRoomMarks], marks => ({
  walls: marks
    .filter(({kind}) => kind === 'wall')
    .flatMap(mark => createWallPlane(mark) ?? []),
  boxes: marks.filter(({kind}) => kind === 'box').map(createMarkedBox),
}));

/** The Openings of the open models, by name. The list keeps its identity while a model moves. */
export const selectOpenings = createSelector(
  [state => state.annotations.openings, selectModels],
  (openings, models) =>
    sortBy(Object.values(openings), ['name', 'id']).filter(({modelIds}) =>
      models.some(({id}) => modelIds.includes(id)),
    ),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);
