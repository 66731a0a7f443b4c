import * as fc from 'fast-check';
import {Vector3} from 'three';
import {fitCircle} from './fitCircle';

const STEP_METERS = 1e-5;
const COORDINATE_ERROR_METERS = STEP_METERS / 2;

test('recovers the radius of a quarter arc', () => {
  const points = [0, 15, 30, 60, 90].map(degrees =>
    new Vector3().setFromCylindricalCoords(0.005, (degrees * Math.PI) / 180, 1),
  );

  expect(fitCircle(points, COORDINATE_ERROR_METERS)).toMatchObject({
    radiusMeters: expect.closeTo(0.005, 6),
  });
});

test('does not take an ellipse for a circle', () => {
  const points = Array.from(
    {length: 25},
    (_, i) =>
      new Vector3(
        0.01 * Math.cos((i * Math.PI) / 12),
        0.009 * Math.sin((i * Math.PI) / 12),
        0,
      ),
  );

  expect(fitCircle(points, COORDINATE_ERROR_METERS)).toBeNull();
});

test('bounds the radius error of any quantized arc', () => {
  const arcs = fc.record({
    radiusMillimeters: fc.integer({min: 3, max: 300}),
    startDegrees: fc.integer({min: 0, max: 359}),
    pointCount: fc.integer({min: 6, max: 60}),
  });

  fc.assert(
    fc.property(arcs, ({radiusMillimeters, startDegrees, pointCount}) => {
      const radiusMeters = radiusMillimeters / 1000;
      const points = Array.from({length: pointCount}, (_, index) =>
        new Vector3()
          .setFromCylindricalCoords(
            radiusMeters / STEP_METERS,
            ((startDegrees + 6 * index) * Math.PI) / 180,
            0,
          )
          .round()
          .multiplyScalar(STEP_METERS),
      );

      const circle = fitCircle(points, COORDINATE_ERROR_METERS);

      expect(Math.abs(circle.radiusMeters - radiusMeters)).toBeLessThanOrEqual(
        circle.sizeErrorMeters,
      );
    }),
    {seed: 1, numRuns: 300},
  );
});
