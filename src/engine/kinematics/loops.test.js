import {
  createFourBar,
  createGearPair,
  createMate,
  createMechanism,
  createPivot,
  listParts,
} from '../../../functions/cad/manifest/__fixtures__/testMechanisms';
import {loadTestPose} from './__fixtures__/testPoses';
import {interpolatePoses} from './MechanismPose';

const {PI, acos, atan2, cos, hypot, sin} = Math;

/** The angle between the sides `a` and `b` of a triangle. */
const getCornerAngle = (a, b, opposite) =>
  acos((a * a + b * b - opposite * opposite) / (2 * a * b));

/** The rocker's turn from rest, by the law of cosines. */
function computeRockerAngle(crankAngle, rockerMeters = 0.06) {
  const couplerMeters = hypot(0.1, rockerMeters - 0.02);
  const x = 0.1 + 0.02 * sin(crankAngle);
  const y = 0.02 * cos(crankAngle);
  return (
    PI / 2 -
    atan2(y, x) -
    getCornerAngle(hypot(x, y), rockerMeters, couplerMeters)
  );
}

/** A crank of 20 mm and a rod of 80 mm along X, at top dead centre. */
const SLIDER_CRANK = createMechanism(
  listParts('Block', 'Crank', 'Rod', 'Piston'),
  [
    createPivot('Crank', ['Crank', 'Block']),
    createPivot('Big end', ['Rod', 'Crank'], [0.02, 0]),
    createPivot('Small end', ['Piston', 'Rod'], [0.1, 0]),
    createMate('Piston', 'SLIDER', ['Piston', 'Block'], {
      origin: [0.1, 0, 0],
      zAxis: [1, 0, 0],
    }),
  ],
  {fixedIds: ['Block']},
);

describe('a closed loop', () => {
  test.each([0.3, 2, PI, 5, -8])('follows its crank to %d rad', angle => {
    const moved = loadTestPose(createFourBar()).moveJoint('Crank', angle);

    expect(moved.getValue('Rocker')).toBeCloseTo(computeRockerAngle(angle), 4);
  });

  test('follows a drag of its crank', () => {
    const dragged = loadTestPose(createFourBar()).dragPart(
      'Crank',
      [0, 0.01, 0],
      [-0.02, 0, 0],
    );

    expect(dragged.getValue('Rocker')).toBeCloseTo(
      computeRockerAngle(PI / 2),
      3,
    );
  });

  test('gives its crank endless travel', () => {
    const {pose, findJoint} = loadTestPose(createFourBar());

    expect(pose.findTravel(findJoint('Crank'))).toEqual({
      min: -Infinity,
      max: Infinity,
    });
  });

  test('ends the travel of its rocker where crank and coupler are in line', () => {
    const {pose, findJoint} = loadTestPose(createFourBar());
    const [min, max] = [0.02, -0.02].map(crankMeters =>
      expect.closeTo(
        PI / 2 - getCornerAngle(0.1, 0.06, hypot(0.1, 0.04) + crankMeters),
        3,
      ),
    );

    expect(pose.findTravel(findJoint('Rocker'))).toEqual({min, max});
  });

  test('returns from the end of its travel', () => {
    const atEnd = loadTestPose(createFourBar()).moveJoint('Rocker', 2);

    expect(atEnd.moveJoint('Rocker', 0.1).getValue('Rocker')).toBeCloseTo(
      0.1,
      6,
    );
  });

  test('stays a parallelogram through its flat position', () => {
    const moved = loadTestPose(createFourBar(0.02)).moveJoint('Crank', 2.5);

    expect(moved.getValue('Rocker')).toBeCloseTo(2.5, 3);
  });

  test('moves a piston that rests at dead centre', () => {
    const moved = loadTestPose(SLIDER_CRANK).moveJoint('Crank', PI);

    expect(moved.getPointMm('Piston')).toEqual([-40, 0, 0]);
  });

  test('is driven by a piston that rests at dead centre', () => {
    const moved = loadTestPose(SLIDER_CRANK).moveJoint('Piston', -0.02);

    expect(Math.abs(moved.getValue('Crank'))).toBeCloseTo(
      getCornerAngle(0.02, 0.08, 0.08),
      3,
    );
  });

  test('stays closed while it eases back to rest', () => {
    const moved = loadTestPose(createFourBar()).moveJoint('Crank', 3);

    const eased = moved.replacePose(interpolatePoses(moved.pose, null, 0.5));

    expect(eased.getValue('Crank')).toBeCloseTo(1.5, 0);
    expect(eased.getValue('Rocker')).toBeCloseTo(
      computeRockerAngle(eased.getValue('Crank')),
      4,
    );
  });

  test('counts a freedom in which its first coordinate hardly changes', () => {
    const definition = createMechanism(listParts('Foot', 'Pin', 'Pad'), [
      createMate('Sole', 'PLANAR', ['Pad', 'Foot'], {origin: [0.05, 0.001, 0]}),
      createPivot('Upper', ['Pin', 'Pad']),
      createPivot('Lower', ['Pin', 'Foot']),
    ]);

    const {mechanism} = loadTestPose(definition).pose;

    expect(mechanism.listInputs(mechanism.clusters[0])).toHaveLength(2);
  });

  test('is held rigid above 150 variables', () => {
    const ids = Array.from({length: 151}, (_, index) => `Link ${index}`);
    const mates = ids.map((id, index) =>
      createPivot(id, [id, ids.at(index - 1)], [cos(index), sin(index)]),
    );

    const {mechanism} = loadTestPose(
      createMechanism(listParts(...ids), mates),
    ).pose;

    expect(mechanism).toMatchObject({joints: [], heldMateNames: ids});
  });
});

describe('stored values', () => {
  const storeMove = (definition, mateId, value) =>
    JSON.parse(
      JSON.stringify(
        loadTestPose(definition).moveJoint(mateId, value).getViewState(),
      ),
    );

  test('are empty at rest', () => {
    expect(storeMove(createFourBar(), 'Crank', 0)).toEqual({
      mateValues: {},
      fixedPartIds: [],
    });
  });

  test('restore a closed loop', () => {
    const reloaded = loadTestPose(
      createFourBar(),
      storeMove(createFourBar(), 'Crank', 4),
    );

    expect(reloaded.getValue('Rocker')).toBeCloseTo(computeRockerAngle(4), 4);
  });

  test('restore the whole turns of a gear', () => {
    const reloaded = loadTestPose(
      createGearPair(),
      storeMove(createGearPair(), 'Wheel', 2 * PI),
    );

    // -2.25 turns about x = 0.1.
    expect(reloaded.getPointMm('Pinion', [0.11, 0, 0])).toEqual([100, -10, 0]);
  });

  test('keep the crank angle after a link changes length', () => {
    const updated = loadTestPose(
      createFourBar(0.09),
      storeMove(createFourBar(), 'Crank', 2),
    );

    expect(updated.getValue('Crank')).toBeCloseTo(2, 6);
    expect(updated.getValue('Rocker')).toBeCloseTo(
      computeRockerAngle(2, 0.09),
      4,
    );
  });

  test('keep the first gear after the ratio changes', () => {
    const updated = loadTestPose(
      createGearPair({relationRatio: 3}),
      storeMove(createGearPair(), 'Wheel', 1),
    );

    expect(updated.getValue('Pinion')).toBeCloseTo(-3);
  });

  test('are clamped to a new limit', () => {
    const limits = {limitAxialZMin: -0.45, limitAxialZMax: 0};

    const updated = loadTestPose(
      createGearPair({limits}),
      storeMove(createGearPair(), 'Wheel', 1),
    );

    expect(updated.getValue('Wheel')).toBeCloseTo(0.2);
  });

  test('are ignored for a mate that changed type or was removed', () => {
    const edited = createMechanism(listParts('Base', 'Wheel'), [
      createMate('Wheel', 'SLIDER', ['Wheel', 'Base']),
    ]);

    const updated = loadTestPose(
      edited,
      storeMove(createGearPair(), 'Wheel', 1),
    );

    expect(updated.pose.isAtRest).toBe(true);
  });
});
