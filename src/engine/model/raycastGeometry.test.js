import * as fc from 'fast-check';
import {DoubleSide, Ray, Vector3} from 'three';
import {getPartBvh} from './partGeometry';
import {raycastGeometry} from './raycastGeometry';
import {
  createBoxGeometry,
  createTubeGeometry,
  roundValues,
} from './__fixtures__/testModels';

// Both span 4,000 quantization steps on every axis.
const BOX = createBoxGeometry([0.04, 0.04, 0.04]);
const TUBE = createTubeGeometry({
  outerDiameter: 0.04,
  innerDiameter: 0.02,
  length: 0.04,
});

function createRay(origin, target) {
  return new Ray(new Vector3(...origin)).lookAt(new Vector3(...target));
}

/** Points that lie off the grid, so that no ray meets an edge exactly. */
function createPoints(min, max, fractions) {
  const coordinate = fc.noBias(fc.integer({min, max}));
  return fc.tuple(
    ...fractions.map(fraction => coordinate.map(value => value + fraction)),
  );
}

test("finds the hit of three-mesh-bvh's raycast", () => {
  const property = fc.property(
    createPoints(-4000, 8000, [0.13, 0.29, 0.47]),
    createPoints(0, 4000, [0.61, 0.73, 0.89]),
    fc.constantFrom([0, Infinity], [4000, Infinity], [0, 4000]),
    (origin, target, [near, far]) => {
      const ray = createRay(origin, target);
      const expected = getPartBvh(TUBE).raycastFirst(
        ray,
        DoubleSide,
        near,
        far,
      );

      expect(raycastGeometry(TUBE, ray, near, far)).toEqual(
        expected && {
          triangleIndex: expected.faceIndex,
          distance: expect.closeTo(expected.distance, 5),
          normal: expected.face.normal,
        },
      );
    },
  );
  fc.assert(property, {seed: 1, numRuns: 1000});
});

test.each([
  ['the diagonal of a face', [2000, 2000]],
  ['an edge', [4000, 1000]],
  ['a corner', [0, 0]],
])('hits a box through %s', (_name, [x, y]) => {
  const ray = createRay([x, y, 5000], [x, y, 0]);

  const {distance, normal} = raycastGeometry(BOX, ray, 0, Infinity);

  expect(roundValues([distance, ...normal])).toEqual([1000, 0, 0, 1]);
});
