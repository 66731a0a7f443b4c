import {mapValues, minBy} from 'es-toolkit';
import {Vector3} from 'three';

import {getAxisVector} from '../placement';
import {STANDARD_VIEWS} from './standardViews';

// A narrower face would take taps that are meant for its neighbour.
const MIN_TAPPABLE_FACING = 0.2;

/**
 * The parallel projection of one face of a unit cube. Screen y points down, and
 * angles are clockwise. To draw it, rotate a unit square by `spinRadians`, scale x
 * by `facing`, rotate by `tiltRadians`, and move it to `x` and `y`. Unlike a skew,
 * Android's views support each of those steps.
 *
 * @typedef {object} CubeFace
 * @property {number} x Of its centre, from the cube's.
 * @property {number} y
 * @property {number} facing 1 when seen head-on, and negative on the far side.
 * @property {number} spinRadians
 * @property {number} tiltRadians
 */

/** Returns a CubeFace for each key of STANDARD_VIEWS. */
export function projectCubeFaces(modelToViewQuaternion) {
  const getViewVector = axisName =>
    getAxisVector(axisName).applyQuaternion(modelToViewQuaternion);
  return mapValues(STANDARD_VIEWS, axes => {
    const normal = getViewVector(axes.normalAxis);
    const up = getViewVector(axes.upAxis);
    const right = up.clone().cross(normal);
    const tiltRadians = Math.atan2(-normal.y, normal.x);
    // The direction within the face that is not foreshortened.
    const tiltAxis = new Vector3(
      -Math.sin(tiltRadians),
      -Math.cos(tiltRadians),
      0,
    );
    return {
      x: normal.x / 2,
      y: -normal.y / 2,
      facing: normal.z,
      spinRadians: Math.atan2(tiltAxis.dot(right), -tiltAxis.dot(up)),
      tiltRadians,
    };
  });
}

/** Returns the name of the visible face nearest to a point, which can lie beside the cube. */
export function findNearestFaceName(faces, {x, y}) {
  return minBy(
    Object.keys(faces).filter(
      name => faces[name].facing >= MIN_TAPPABLE_FACING,
    ),
    name => Math.hypot(faces[name].x - x, faces[name].y - y),
  );
}
