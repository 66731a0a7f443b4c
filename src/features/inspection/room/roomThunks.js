import {union} from 'es-toolkit';
import {storeFeature} from '../../../engine/inspection';
import {selectCanEditLayout, selectModel, selectModels} from '../../models';
import {
  openingRemoved,
  openingSaved,
  roomMarkRemoved,
  roomMarkSaved,
} from '../annotationsSlice';
import {
  createWallPlane,
  selectOpenings,
  selectRoomMarks,
  selectWorldFrameNumber,
} from './roomSelectors';

const MARK_NOUNS = {
  wall: 'Marked wall',
  box: 'Obstacle',
  distance: 'Distance',
  modelDistance: 'Distance',
};

function findUnusedName(items, formatName) {
  const names = new Set(items.map(({name}) => name));
  let number = 1;
  while (names.has(formatName(number))) {
    number += 1;
  }
  return formatName(number);
}

/** Adds a RoomMark with these `fields` in the world frame, and a default name. */
export function addRoomMark(fields) {
  return (dispatch, getState, {createUuid}) => {
    const name = findUnusedName(
      selectRoomMarks(getState()),
      number => `${MARK_NOUNS[fields.kind]} ${number}`,
    );
    dispatch(roomMarkSaved({id: createUuid(), name, ...fields}));
  };
}

/** Marks the wall through two world points that faces `camera`. Returns false if they are too close. */
export function markWall(footPoints, camera) {
  return dispatch => {
    const points = [...footPoints, camera.position.toArray()];
    const isValid = createWallPlane({points}) !== null;
    if (isValid) {
      dispatch(addRoomMark({kind: 'wall', points}));
    }
    return isValid;
  };
}

/** Returns the function that restores `mark`, unless its world frame or model is gone. */
export function deleteRoomMark(mark) {
  return (dispatch, getState, {modelRegistry}) => {
    const frameNumber = selectWorldFrameNumber(getState());
    dispatch(roomMarkRemoved(mark.id));
    return () => {
      const hasModel =
        !mark.modelEnd || modelRegistry.getAssets(mark.modelEnd.modelId);
      if (hasModel && selectWorldFrameNumber(getState()) === frameNumber) {
        dispatch(roomMarkSaved(mark));
      }
    };
  };
}

/** Returns the `modelEnd` of a RoomMark for a `feature` of snapToFeature. */
export function createModelEnd(feature) {
  return (_dispatch, getState, {modelRegistry}) => {
    const {modelId} = feature;
    const {documentId, kind} = selectModel(getState(), modelId).elementRef;
    const stored = storeFeature(feature, modelRegistry.getAssets(modelId));
    return {modelId, documentId, elementKind: kind, features: [stored]};
  };
}

/** Saves an Opening for the open models. A new one needs only its size fields. */
export function saveOpening(fields) {
  return (dispatch, getState, {createUuid}) => {
    const state = getState();
    const openModelIds = selectModels(state).map(({id}) => id);
    dispatch(
      openingSaved({
        id: createUuid(),
        name: findUnusedName(selectOpenings(state), number =>
          number === 1 ? 'Door' : `Door ${number}`,
        ),
        isTemporary: !selectCanEditLayout(state),
        ...fields,
        modelIds: union(fields.modelIds ?? [], openModelIds),
      }),
    );
  };
}

/** Returns the function that restores `opening`. */
export function deleteOpening(opening) {
  return dispatch => {
    dispatch(openingRemoved(opening.id));
    return () => dispatch(openingSaved(opening));
  };
}
