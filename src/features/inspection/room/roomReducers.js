import {difference} from 'es-toolkit';
import {invertPose, transformPoint} from '../../../engine/pins';

/** The room's fields of the annotations slice. */
export const INITIAL_ROOM_STATE = {
  // The RoomMarks in the present world frame, oldest first. Never stored.
  roomMarks: [],
  // Counts the world frames, so that a point from an earlier one can be refused.
  worldFrameNumber: 0,
  // The `{id, pose}` of the anchor last found in this world frame, or null.
  roomAnchor: null,
  // By anchor id: the stored copy of `roomMarks`.
  pinnedRooms: {},
  openings: {},
};

const getAnchorId = anchorData => JSON.parse(anchorData).id;

function transformMarks(marks, pose) {
  return marks.map(mark => ({
    ...mark,
    points: mark.points.map(point => transformPoint(point, pose)),
  }));
}

function storeMarks({roomMarks, roomAnchor, pinnedRooms}) {
  if (!roomAnchor) {
    return;
  }
  const {id, pose} = roomAnchor;
  if (roomMarks.length > 0) {
    pinnedRooms[id] = {id, marks: transformMarks(roomMarks, invertPose(pose))};
  } else {
    delete pinnedRooms[id];
  }
}

export const roomReducers = {
  roomMarkSaved(state, {payload: mark}) {
    const index = state.roomMarks.findIndex(({id}) => id === mark.id);
    state.roomMarks[index < 0 ? state.roomMarks.length : index] = mark;
    storeMarks(state);
  },
  roomMarkRemoved(state, {payload: markId}) {
    state.roomMarks = state.roomMarks.filter(({id}) => id !== markId);
    storeMarks(state);
  },
  worldFrameLost(state) {
    state.roomMarks = [];
    state.roomAnchor = null;
    state.worldFrameNumber += 1;
  },
  openingSaved(state, {payload: opening}) {
    state.openings[opening.id] = opening;
  },
  openingRemoved(state, {payload: openingId}) {
    delete state.openings[openingId];
  },
};

/** Restores the marks of a FoundAnchor, and stores the present ones with it. */
export function attachMarks(state, {payload: foundAnchor}) {
  if (!foundAnchor) {
    return;
  }
  const {anchorData, pose} = foundAnchor;
  const id = getAnchorId(anchorData);
  const storedMarks = transformMarks(state.pinnedRooms[id]?.marks ?? [], pose);
  const newMarks = state.roomMarks.filter(
    mark => !storedMarks.some(stored => stored.id === mark.id),
  );
  state.roomMarks = [...storedMarks, ...newMarks];
  state.roomAnchor = {id, pose};
  storeMarks(state);
}

/** Deletes the stored marks of every anchor that none of `pins` uses. */
export function removeUnpinnedRooms(state, {payload: pins}) {
  const anchorIds = pins.map(pin => getAnchorId(pin.anchorData));
  for (const id of difference(Object.keys(state.pinnedRooms), anchorIds)) {
    delete state.pinnedRooms[id];
  }
  if (!anchorIds.includes(state.roomAnchor?.id)) {
    state.roomAnchor = null;
  }
}

/** Deletes, in every room, the marks whose `modelEnd` satisfies `isRemoved`. */
export function removeModelDistances(state, isRemoved) {
  const isRetained = ({modelEnd}) => !modelEnd || !isRemoved(modelEnd);
  state.roomMarks = state.roomMarks.filter(isRetained);
  for (const room of Object.values(state.pinnedRooms)) {
    room.marks = room.marks.filter(isRetained);
  }
}

export function removeOpenings({openings}, isRemoved) {
  for (const {id} of Object.values(openings).filter(isRemoved)) {
    delete openings[id];
  }
}

/** Takes `modelIds` out of every Opening, and deletes those that then have no model. */
export function detachOpenings(state, modelIds) {
  for (const opening of Object.values(state.openings)) {
    opening.modelIds = difference(opening.modelIds, modelIds);
  }
  removeOpenings(state, opening => opening.modelIds.length === 0);
}
