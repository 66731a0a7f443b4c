import {range} from 'es-toolkit';
import {MathUtils, Vector3} from 'three';
import {aimCamera} from './aimCamera.js';
import {engine} from './engine.js';
import {Random} from './random.js';

const VIEW_COUNT = 25;
const MAX_VIEW_ATTEMPT_COUNT = 200;
const UP = [0, 0, 1];

/** Taps `point` (millimetres) from a random direction that shows it, within `maxDegrees` of `side`. */
function tapTarget({model, partNames}, target, random) {
  const {partName, point, side = UP, maxDegrees = 65, distance = 150} = target;
  const sideDirection = new Vector3(...side).normalize();
  for (let attempt = 0; attempt < MAX_VIEW_ATTEMPT_COUNT; attempt++) {
    const {scene, tap, isVisible} = aimCamera(model, {
      partIndex: partName && partNames.indexOf(partName),
      partPoint: new Vector3(...point).divideScalar(1000),
      partOffset: sideDirection
        .clone()
        .applyAxisAngle(
          random.drawDirection().cross(sideDirection).normalize(),
          MathUtils.degToRad(random.drawFloat(0, maxDegrees)),
        )
        .setLength(distance / 1000),
    });
    if (isVisible) {
      return engine.snapToFeature(scene, tap);
    }
  }
  throw new Error(`No view shows the point ${point}.`);
}

/** Expects `expected` of the measurement of `targets`, from each of many camera angles. */
export function expectFromAnyAngle(sample, targets, expected) {
  const random = new Random(1);
  range(VIEW_COUNT).forEach(() => {
    const features = targets.map(target => tapTarget(sample, target, random));
    expect(engine.measureFeatures(features)).toMatchObject(expected);
  });
}

/** The expected fields of a length without ≈. */
export function createExactLength(quantity, millimeters) {
  const lengthMeters = expect.closeTo(millimeters / 1000, 4);
  return {quantity, lengthMeters, isApproximate: false};
}
