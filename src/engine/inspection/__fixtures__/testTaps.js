import {Vector3} from 'three';
import {measureFeatures} from '../measuring/measureFeatures';
import {snapToFeature} from '../snapping/snapToFeature';
import {createTestScene} from './testScene';

const FROM_ABOVE = [0, 0.01, 10];

/** The feature at `partPoint`. It and `cameraOffset` are millimetres in the part frame. */
export function tapPart(
  model,
  [partPoint, cameraOffset = FROM_ABOVE, partIndex = 0],
) {
  const convertPoint = point =>
    point
      .clone()
      .divideScalar(1000)
      .applyMatrix4(model.getPartMatrix(partIndex));
  const point = new Vector3(...partPoint);
  const scene = createTestScene(model, {
    position: convertPoint(new Vector3(...cameraOffset).add(point)).toArray(),
    target: convertPoint(point).toArray(),
  });
  return snapToFeature(scene, scene.projectPoint(convertPoint(point)));
}

/** Measures the features at `taps`; see tapPart. */
export function measureTaps(model, ...taps) {
  return measureFeatures(taps.map(tap => tapPart(model, tap)));
}

export function matchExactLength(quantity, millimeters) {
  return expect.objectContaining({
    quantity,
    lengthMeters: expect.closeTo(millimeters / 1000, 4),
    isApproximate: false,
  });
}
