import {MathUtils, Matrix4, Vector3} from 'three';
import {listIntersections} from './support/listIntersections.js';
import {AXES, isPartTurned, parts} from './support/robotArm.js';

const STEP_COUNT = 8;
// Lifts a joint off its seat, where the two faces touch.
const SEAT_CLEARANCE = new Vector3(0, 0, 0.0001);

test.each(AXES.map(({name}, axisIndex) => [name, axisIndex]))(
  'the arm clears itself between the limits of %s',
  (_axisName, axisIndex) => {
    const {connector, displacement, mateLimits} = AXES[axisIndex];
    const isMoving = index => isPartTurned(index, axisIndex);

    for (let step = 0; step <= STEP_COUNT; step++) {
      const angle = MathUtils.lerp(
        mateLimits.limitAxialZMin,
        mateLimits.limitAxialZMax,
        step / STEP_COUNT,
      );
      const motion = connector
        .clone()
        .multiply(
          new Matrix4().makeRotationZ(angle).setPosition(SEAT_CLEARANCE),
        )
        .multiply(connector.clone().multiply(displacement).invert());
      const posedParts = parts.map((part, index) =>
        isMoving(index)
          ? {
              ...part,
              partToModelMatrix: motion
                .clone()
                .multiply(part.partToModelMatrix),
            }
          : part,
      );

      expect(
        listIntersections(
          posedParts,
          (first, second) => isMoving(first) !== isMoving(second),
        ),
      ).toEqual([]);
    }
  },
);
