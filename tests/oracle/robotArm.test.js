import {MathUtils, Matrix4, Vector3} from 'three';
import {loadSampleAssembly} from './support/loadSample.js';
import {listIntersections} from './support/listIntersections.js';

const STEP_COUNT = 8;
const LINK_NAMES = [
  'Turret',
  'Upper arm',
  'Forearm',
  'Inner wrist',
  'Outer wrist',
  'Gripper',
];
const AXIS_NAMES = [
  'Base',
  'Shoulder',
  'Elbow',
  'Wrist pitch',
  'Wrist yaw',
  'Tool roll',
];
// Lifts a joint off its seat, where the two faces touch.
const SEAT_CLEARANCE = new Vector3(0, 0, 0.0001);

const {parts, target} = await loadSampleAssembly('robotArm');
const features = target.element.defineFeatures(target.values);

test.each(AXIS_NAMES)(
  'the arm clears itself between the limits of %s',
  name => {
    const {connector, displacement, mateLimits} = features.find(
      feature => feature.name === name,
    );
    const movingNames = LINK_NAMES.slice(AXIS_NAMES.indexOf(name));
    const isMoving = index => movingNames.includes(parts[index].namePath[0]);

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
