import {
  createGroup,
  createHingeAssembly,
  createMate,
  createMechanism,
  createPivot,
} from '../../../functions/cad/manifest/__fixtures__/testMechanisms';
import {loadTestPose} from './__fixtures__/testPoses';
import {createLockTest} from './createLockTest';

const QUARTER_TURN = Math.PI / 2;
const TIP = [0.1, 0, 0];
const COPY_POSITION = [1, 0, 0];

const fastenParts = (...ids) => createMate(ids.join(), 'FASTENED', ids);

function loadOnBase(instances, features, patterns) {
  return loadTestPose(
    createMechanism([{id: 'Base'}, ...instances], features, {
      fixedIds: ['Base'],
      patterns,
    }),
  );
}

const HINGES = [
  createHingeAssembly('Left'),
  createHingeAssembly('Right', COPY_POSITION),
];
const loadHinges = () =>
  loadOnBase(HINGES, [
    fastenParts('Left.Hub', 'Base'),
    fastenParts('Right.Hub', 'Base'),
  ]);

test('each occurrence of a subassembly moves on its own', () => {
  const moved = loadHinges().moveJoint('Right.Hinge', QUARTER_TURN);

  expect(moved.getPointMm('Left.Arm', TIP)).toEqual([100, 0, 0]);
  expect(moved.getPointMm('Right.Arm', TIP)).toEqual([1000, 100, 0]);
});

test('an unmated part travels with its subassembly', () => {
  const rest = loadOnBase(
    [HINGES[0]],
    [createPivot('Turret', ['Left.Hub', 'Base'])],
  );

  expect(
    rest.moveJoint('Turret', QUARTER_TURN).getPointMm('Left.Cap', TIP),
  ).toEqual([0, 100, 0]);
});

test.each([
  ['a group', createGroup('Boom', ['Module', 'Tube'])],
  ['a mate to its origin', fastenParts('Module', 'Tube')],
])('%s joins the parts of a subassembly to a chain', (_title, feature) => {
  const rest = loadOnBase(
    [{id: 'Module', children: [{id: 'Seal'}]}, {id: 'Tube'}],
    [createPivot('Shoulder', ['Module.Seal', 'Base']), feature],
  );

  expect(
    rest.moveJoint('Shoulder', QUARTER_TURN).getPointMm('Tube', TIP),
  ).toEqual([0, 100, 0]);
});

test('a group holds the joints of a member subassembly', () => {
  const rest = loadOnBase(
    [HINGES[0]],
    [createGroup('Group', ['Left', 'Base'])],
  );

  expect(rest.jointMateIds).toEqual([]);
});

test('a mate to a sketch connects the parts on both sides of it', () => {
  const rest = loadOnBase(
    [{id: 'Layout', type: 'Feature'}, {id: 'Arm'}],
    [createPivot('Joint', ['Layout', 'Base']), fastenParts('Arm', 'Layout')],
  );

  expect(rest.moveJoint('Joint', QUARTER_TURN).getPointMm('Arm', TIP)).toEqual([
    0, 100, 0,
  ]);
});

test.each([
  [['Left'], [1100, 0, 0]],
  [
    ['Left', 'Right'],
    [1000, 100, 0],
  ],
  [[], [1000, 100, 0]],
])(
  'a drag on "Right" when CAD reports mate values for %j',
  (ownerIds, expected) => {
    const rest = loadHinges();
    const locked = rest.replacePose(
      rest.pose.lockMates(createLockTest(ownerIds)),
    );

    expect(
      locked
        .dragPart('Right.Arm', TIP, [1, 0.1, 0])
        .getPointMm('Right.Arm', TIP),
    ).toEqual(expected);
  },
);

describe('a pattern copy', () => {
  const ROLLERS = [{id: 'Roller'}, {id: 'Copy', position: COPY_POSITION}];

  test('of a subassembly repeats the motion inside its seed', () => {
    const rest = loadOnBase(
      HINGES,
      [fastenParts('Left.Hub', 'Base')],
      [{Left: ['Right']}],
    );

    expect(rest.jointMateIds).toEqual(['Left.Hinge']);
    expect(
      rest.moveJoint('Left.Hinge', QUARTER_TURN).getPointMm('Right.Arm', TIP),
    ).toEqual([1000, 100, 0]);
  });

  test('of a fastened part travels with what carries its seed', () => {
    const rest = loadOnBase(
      [{id: 'Wheel'}, ...ROLLERS],
      [createPivot('Axle', ['Wheel', 'Base']), fastenParts('Roller', 'Wheel')],
      [{Roller: ['Copy']}],
    );

    expect(rest.moveJoint('Axle', QUARTER_TURN).getPointMm('Copy')).toEqual([
      0, 1000, 0,
    ]);
  });

  test('of a jointed part turns about its own axis, whatever the seed carries', () => {
    const rest = loadOnBase(
      [...ROLLERS, {id: 'Pulley'}],
      [
        fastenParts('Pulley', 'Roller'),
        createPivot('Axle', ['Roller', 'Base']),
      ],
      [{Roller: ['Copy']}],
    );

    expect(
      rest.moveJoint('Axle', QUARTER_TURN).getPointMm('Copy', TIP),
    ).toEqual([1000, 100, 0]);
  });

  test('of another copy follows the first seed', () => {
    const rest = loadOnBase(
      [...ROLLERS, {id: 'Second copy', position: [1, 1, 0]}],
      [createPivot('Axle', ['Roller', 'Base'])],
      [{Copy: ['Second copy']}, {Roller: ['Copy']}],
    );

    expect(
      rest.moveJoint('Axle', QUARTER_TURN).getPointMm('Second copy', TIP),
    ).toEqual([1000, 1100, 0]);
  });
});
