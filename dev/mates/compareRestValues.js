import {sumBy} from 'es-toolkit';
import {Matrix4, Quaternion} from 'three';
import {readMateData} from '../../functions/shared/mateFormat.js';
import {getMechanism} from '../../src/engine/kinematics/index.js';
import {wrapAngle} from './mateEquations.js';

function measureCoordinateErrors({coordinates}, recorded) {
  return coordinates.map(({name, isRotation, restValue, min}) => {
    const error = restValue - recorded[name];
    // Without limits, a definition does not reveal whole turns.
    return [name, isRotation && min === -Infinity ? wrapAngle(error) : error];
  });
}

/**
 * Onshape reports a ball mate as Euler angles about Z, Y and Z, which are not unique.
 * The middle one is the tilt, and the sum of the others is the twist.
 */
function measureBallErrors(frames, mateIndex, recorded) {
  const [first, second] = [0, 1].map(side =>
    new Matrix4().fromArray(frames, (mateIndex * 2 + side) * 16),
  );
  const {x, y, z, w} = new Quaternion().setFromRotationMatrix(
    second.invert().multiply(first),
  );
  const tilt = 2 * Math.atan2(Math.hypot(x, y), Math.hypot(z, w));
  const twistError = wrapAngle(
    2 * Math.atan2(z, w) - recorded.rotationZPrevious - recorded.rotationZ,
  );
  return [
    ['tilt', tilt - Math.abs(wrapAngle(recorded.rotationYPrevious))],
    // At a tilt of half a turn, the twist has no effect and no value.
    ['twist', twistError * Math.cos(tilt / 2)],
  ];
}

/**
 * Records in `verifier` how the rest values of `manifest` differ from Onshape's
 * `mateValues`. Returns the number of compared values.
 */
export function compareRestValues(manifest, mateValues, verifier) {
  const {mates} = getMechanism(manifest);
  const {frames} = readMateData(manifest);
  return sumBy(mateValues, recorded => {
    const id = [...recorded.ownerOccurrencePath, recorded.featureId].join('.');
    const subject = `rest value of "${recorded.mateName}"`;
    const mateIndex = mates.findIndex(mate => mate.id === id);
    if (mateIndex < 0) {
      if (verifier.matesById.get(id)?.freedoms.length > 0) {
        verifier.violations.set(
          subject,
          `${subject}: the engine lacks the mate`,
        );
      }
      return 0;
    }
    const errors =
      mates[mateIndex].type === 'BALL'
        ? measureBallErrors(frames, mateIndex, recorded)
        : measureCoordinateErrors(mates[mateIndex], recorded);
    errors.forEach(([name, error]) =>
      verifier.recordError(subject, name, error),
    );
    return errors.length;
  });
}
