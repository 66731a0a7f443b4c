import {isEqual, round} from 'es-toolkit';
import {useEffect} from 'react';
import {useSelector, useStore} from 'react-redux';
import {Vector3} from 'three';
import {
  getAnchorWorldPoint,
  getFeatureOutline,
  subscribeToPartChanges,
} from '../../../engine/inspection';
import {FULL_SCALE} from '../../../engine/placement';
import {useServices} from '../../../services';
import {selectOrigin} from '../../models';
import {selectDisplayedModel} from '../displaySelectors';
import {roomReadingsComputed, selectRoomReadings} from '../inspectionSlice';
import {evaluateMeasurement} from '../measure/evaluateMeasurements';
import {createRoomAnchor} from './roomAnnotations';
import {selectDistanceMarks} from './roomSelectors';

/**
 * The present value of a distance in the room.
 *
 * @typedef {object} RoomReading
 * @property {RoomMark} mark
 * @property {'scaled'|'hidden'|'pending'|'outdated'} [problem] Why the fields below are absent.
 * @property {object[]} [anchors] Its two ends.
 * @property {number} [lengthMeters]
 * @property {number} [horizontalMeters]
 * @property {number} [verticalMeters]
 */

function createReading(mark, startAnchor, startPoint) {
  const endPoint = mark.points.at(-1);
  const {x, y, z} = new Vector3(...endPoint).sub(startPoint);
  // Rounded, so that the last frames of an easing dispatch nothing.
  return {
    mark,
    anchors: [startAnchor, createRoomAnchor(endPoint)],
    lengthMeters: round(Math.hypot(x, y, z), 4),
    horizontalMeters: round(Math.hypot(x, z), 4),
    verticalMeters: round(Math.abs(y), 4),
  };
}

function readModelDistance(mark, {scene, state, modelRegistry}) {
  const {modelId} = mark.modelEnd;
  const {status, features} = evaluateMeasurement(
    mark.modelEnd,
    modelRegistry.getAssets(modelId),
  );
  if (status !== 'current') {
    return {mark, problem: status};
  }
  if (selectDisplayedModel(state, modelId).placement.scale !== FULL_SCALE) {
    return {mark, problem: 'scaled'};
  }
  const anchor = getFeatureOutline(features[0]);
  // Without an origin, the 3D view draws the model at no position of the room.
  const point = selectOrigin(state) && getAnchorWorldPoint(scene, anchor);
  return point ? createReading(mark, anchor, point) : {mark, problem: 'hidden'};
}

function listReadings(marks, sources) {
  return marks.flatMap(mark => {
    const {modelEnd, points} = mark;
    if (!modelEnd) {
      const [start] = points;
      return createReading(
        mark,
        createRoomAnchor(start),
        new Vector3(...start),
      );
    }
    return selectDisplayedModel(sources.state, modelEnd.modelId)
      ? readModelDistance(mark, sources)
      : [];
  });
}

/** Keeps the store's RoomReadings in step with the marks and with the models of `scene`. */
export function useRoomReadings(scene) {
  const store = useStore();
  const {modelRegistry} = useServices();
  const marks = useSelector(selectDistanceMarks);

  useEffect(() => {
    function updateReadings() {
      const state = store.getState();
      const readings = listReadings(marks, {scene, state, modelRegistry});
      if (!isEqual(readings, selectRoomReadings(state))) {
        store.dispatch(roomReadingsComputed(readings));
      }
    }
    updateReadings();
    if (marks.some(mark => mark.modelEnd)) {
      return subscribeToPartChanges(scene, updateReadings);
    }
  }, [marks, modelRegistry, scene, store]);
}
