import {range} from 'es-toolkit';
import {Euler, MathUtils, Matrix3, Matrix4, Vector3} from 'three';
import {OBB} from 'three/examples/jsm/math/OBB.js';
import {createMate} from '../../../../functions/cad/manifest/__fixtures__/testMechanisms';
import {ARM, checkTestTravel} from './__fixtures__/testTravel';

const STEP_RADIANS = 0.0005;
const CONTACT_GAP_METERS = 4e-5;
const LIMIT_RADIANS = 3;

const createRandomVector = () =>
  new Vector3(...range(3).map(() => 2 * MathUtils.seededRandom() - 1));

/** A tilted plate of 0.5 mm near where the arm's tip passes at `angle`. */
function createPlate(axis, angle) {
  const center = new Vector3(0.1, 0, 0)
    .applyAxisAngle(axis, angle)
    .addScaledVector(createRandomVector(), 0.015);
  const tilt = new Euler().setFromVector3(
    createRandomVector().multiplyScalar(3),
  );
  const matrix = new Matrix4().makeRotationFromEuler(tilt).setPosition(center);
  return {id: `Plate at ${angle}`, size: [0.02, 0.01, 0.0005], matrix};
}

function createOrientedBox(size, matrix) {
  return new OBB(
    new Vector3().setFromMatrixPosition(matrix),
    new Vector3(...size).divideScalar(2),
    new Matrix3().setFromMatrix4(matrix),
  );
}

/** The first angle in each direction at which three.js finds the arm, grown by `marginMeters`, in a plate. */
function sampleContactAngles(axis, plates, marginMeters) {
  const armSize = ARM.size.map(side => side + 2 * marginMeters);
  const boxes = plates.map(({size, matrix}) => createOrientedBox(size, matrix));
  const offset = new Matrix4().setPosition(...ARM.position);
  const isInContact = angle => {
    const matrix = new Matrix4().makeRotationAxis(axis, angle).multiply(offset);
    const armBox = createOrientedBox(armSize, matrix);
    return boxes.some(box => box.intersectsOBB(armBox));
  };
  return [-1, 1].flatMap(
    sign =>
      range(LIMIT_RADIANS / STEP_RADIANS)
        .map(index => sign * index * STEP_RADIANS)
        .find(isInContact) ?? [],
  );
}

test.each(range(1, 21))(
  'a skew hinge among thin plates agrees with dense sampling, seed %d',
  async seed => {
    MathUtils.seededRandom(seed);
    const axis = createRandomVector().multiplyScalar(0.5).setZ(1).normalize();
    const plates = [-2, -1, 1, 2].map(angle => createPlate(axis, angle));
    const hinge = createMate('Joint', 'REVOLUTE', ['Arm', 'Base'], {
      zAxis: axis.toArray(),
      limits: {limitAxialZMin: -LIMIT_RADIANS, limitAxialZMax: LIMIT_RADIANS},
    });

    const {contacts} = await checkTestTravel([ARM, ...plates], [hinge]);

    const angles = contacts.map(({value}) => value).sort((a, b) => a - b);
    const earliestAngles = sampleContactAngles(
      axis,
      plates,
      CONTACT_GAP_METERS,
    );
    const latestAngles = sampleContactAngles(axis, plates, 0);
    expect(angles.map(Math.sign)).toEqual(latestAngles.map(Math.sign));
    angles.map(Math.abs).forEach((angle, index) => {
      expect(angle).toBeGreaterThan(
        Math.abs(earliestAngles[index]) - STEP_RADIANS,
      );
      expect(angle).toBeLessThanOrEqual(Math.abs(latestAngles[index]));
    });
  },
);
