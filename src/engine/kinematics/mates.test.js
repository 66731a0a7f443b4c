import {
  createGearPair,
  createGroup,
  createMate,
  createMechanism,
  createPivot,
  createRelation,
  listParts,
} from '../../../functions/cad/manifest/__fixtures__/testMechanisms';
import {serializeDefinition} from './__fixtures__/testAssets';
import {loadTestPose} from './__fixtures__/testPoses';

const {PI} = Math;
const TIP = [0.1, 0, 0];

function loadFeatures(features, options) {
  return loadTestPose(
    createMechanism(listParts('Base', 'Arm', 'Tool'), features, {
      fixedIds: ['Base'],
    }),
    options,
  );
}

const loadMate = (type, options) =>
  loadFeatures([createMate('Joint', type, ['Arm', 'Base'], options)]);

test.each([
  ['REVOLUTE', 'rotationZ', PI / 2, [0, 100, 0]],
  ['SLIDER', 'translationZ', 0.03, [100, 0, 30]],
  ['CYLINDRICAL', 'rotationZ', PI, [-100, 0, 0]],
  ['CYLINDRICAL', 'translationZ', -0.02, [100, 0, -20]],
  ['PLANAR', 'translationY', 0.04, [100, 40, 0]],
  ['PARALLEL', 'translationZ', 0.05, [100, 0, 50]],
  ['BALL', 'rotationY', PI / 2, [0, 0, -100]],
])(
  'a %s mate moves its first part in %s',
  (type, axisName, value, expected) => {
    const moved = loadMate(type).moveJoint('Joint', value, axisName);

    expect(moved.getPointMm('Arm', TIP)).toEqual(expected);
  },
);

test.each([
  ['a fastened mate', createMate('Bolt', 'FASTENED', ['Tool', 'Arm'])],
  ['a group', createGroup('Group', ['Tool', 'Arm'])],
  [
    'a mate of an unknown type',
    createMate('Slot', 'PIN_SLOT', ['Tool', 'Arm']),
  ],
])('%s moves two parts as one body', (_title, feature) => {
  const rest = loadFeatures([createPivot('Joint', ['Arm', 'Base']), feature]);

  expect(rest.moveJoint('Joint', PI / 2).getPointMm('Tool', TIP)).toEqual([
    0, 100, 0,
  ]);
});

test('two revolute mates on different axes leave no joint', () => {
  const rest = loadFeatures([
    createPivot('Screw 1', ['Arm', 'Base']),
    createPivot('Screw 2', ['Arm', 'Base'], [0.02, 0]),
  ]);

  expect(rest.jointMateIds).toEqual([]);
});

test('a planar and a cylindrical mate give one rotation', () => {
  const {pose} = loadFeatures([
    createMate('Face', 'PLANAR', ['Arm', 'Base'], {origin: [0.03, 0, 0]}),
    createMate('Pin', 'CYLINDRICAL', ['Arm', 'Base']),
  ]);

  expect(pose.mechanism.joints.map(({id}) => id)).toEqual([
    'Pin:CYLINDRICAL:rotationZ',
  ]);
});

test('lists unknown, incomplete and malformed mates as held', () => {
  const malformed = createPivot('Malformed', ['Tool', 'Base']);
  malformed.featureData.matedEntities[0].matedCS.zAxis = [0, 0, 0];

  const {pose} = loadFeatures([
    createMate('Unknown', 'TANGENT', ['Arm', 'Base']),
    createPivot('Incomplete', ['Arm']),
    malformed,
    {featureType: 'mate'},
  ]);

  expect(pose.mechanism.heldMateNames).toEqual([
    'Unknown',
    'Incomplete',
    'Malformed',
  ]);
});

describe('a mate with one entity', () => {
  test('holds that part rigid with its assembly', () => {
    const moved = loadFeatures([
      createPivot('Wrist', ['Tool', 'Arm']),
      createPivot('Incomplete', ['Tool']),
    ]).moveJoint('Wrist', PI / 2);

    expect(moved.getPointMm('Tool', TIP)).toEqual([100, 0, 0]);
    expect(moved.getPointMm('Arm', TIP)).toEqual([0, -100, 0]);
  });

  test('freezes no complete mate', () => {
    const rest = loadFeatures([
      createPivot('Shoulder', ['Arm', 'Base']),
      createPivot('Incomplete', ['Arm']),
    ]);

    expect(rest.jointMateIds).toEqual(['Shoulder']);
  });
});

test('ignores a suppressed mate', () => {
  const rest = loadFeatures([
    createPivot('Joint', ['Arm', 'Base']),
    {...createMate('Lock', 'FASTENED', ['Arm', 'Base']), suppressed: true},
  ]);

  expect(rest.jointMateIds).toEqual(['Joint']);
});

describe('limits', () => {
  test('a joint stops at its limit', () => {
    const rest = loadMate('SLIDER', {limits: {limitZMin: 0, limitZMax: 0.05}});

    expect(rest.moveJoint('Joint', 1).getPointMm('Arm')).toEqual([0, 0, 50]);
  });

  test('the rest angle is in the turn that its limits name', () => {
    const limits = {limitAxialZMin: 0, limitAxialZMax: 5};

    expect(
      loadMate('REVOLUTE', {angle: 4, limits}).getValue('Joint'),
    ).toBeCloseTo(4);
  });

  test('a dragged ball mate stays within its cone', () => {
    const rest = loadMate('BALL', {limits: {limitEulerConeAngleMax: PI / 6}});

    const dragged = rest.dragPart('Arm', [0, 0, 0.1], [0.3, 0, 0.1]);

    expect(dragged.getPointMm('Arm', [0, 0, 0.1])).toEqual([50, 0, 86.6]);
  });

  test('an edit of only a limit changes the content key', () => {
    const [first, second] = [1, 2].map(limitAxialZMax =>
      serializeDefinition(createGearPair({limits: {limitAxialZMax}})),
    );

    expect(first.contentKey).not.toBe(second.contentKey);
  });
});

describe('relations', () => {
  const loadRelation = (types, relation) =>
    loadFeatures([
      createMate('First', types[0], ['Arm', 'Base']),
      createMate('Second', types[1], ['Tool', 'Base']),
      relation,
    ]);
  const NAMES = ['First', 'Second'];

  test.each([
    ['GEAR', ['REVOLUTE', 'REVOLUTE'], {relationRatio: 3}, -6],
    [
      'GEAR',
      ['REVOLUTE', 'REVOLUTE'],
      {relationRatio: 3, reverseDirection: true},
      6,
    ],
    ['LINEAR', ['SLIDER', 'SLIDER'], {relationRatio: 0.5}, -1],
    [
      'RACK_AND_PINION',
      ['REVOLUTE', 'SLIDER'],
      {relationLength: PI / 10},
      -0.1,
    ],
    ['RACK_AND_PINION', ['SLIDER', 'REVOLUTE'], {relationLength: PI / 10}, -40],
  ])('%s couples %j with %j', (type, mateTypes, fields, expected) => {
    const rest = loadRelation(mateTypes, createRelation(type, NAMES, fields));

    expect(rest.moveJoint('First', 2).getValue('Second')).toBeCloseTo(expected);
  });

  test('an unknown relation holds its mates rigid', () => {
    const {pose} = loadRelation(
      ['REVOLUTE', 'SLIDER'],
      createRelation('SCREW', NAMES),
    );

    expect(pose.mechanism).toMatchObject({
      joints: [],
      heldMateNames: ['First to Second'],
    });
  });

  test('the limit of one gear stops the other', () => {
    const limits = {limitAxialZMin: -0.9, limitAxialZMax: 0};

    const moved = loadTestPose(createGearPair({limits})).moveJoint('Wheel', 3);

    expect(moved.getValue('Wheel')).toBeCloseTo(0.4);
  });
});

describe('the still body', () => {
  const LID = createMechanism(listParts('Lid', 'Handle', 'Box'), [
    createPivot('Hinge', ['Lid', 'Box']),
    createMate('Screw', 'FASTENED', ['Handle', 'Lid']),
  ]);
  const SIZES = [
    [0.2, 0.2, 0.01],
    [0.05, 0.01, 0.01],
    [0.2, 0.2, 0.1],
  ];

  test('is the largest where CAD fixes none', () => {
    const moved = loadTestPose(LID, {sizes: SIZES}).moveJoint('Hinge', PI / 2);

    expect(moved.getPointMm('Box', TIP)).toEqual([100, 0, 0]);
  });

  test('is the same on a phone that lacks the geometry', () => {
    const moved = loadTestPose(LID, {sizes: SIZES}).moveJoint('Hinge', PI / 2);

    const reloaded = loadTestPose(LID, moved.getViewState());

    expect(reloaded.getPointMm('Lid', TIP)).toEqual([0, 100, 0]);
  });

  describe('of two unconnected mechanisms', () => {
    const TWO_LIDS = createMechanism(
      listParts('Lid', 'Box', 'Small lid', 'Small box'),
      [
        createPivot('Hinge', ['Lid', 'Box']),
        createPivot('Small hinge', ['Small lid', 'Small box']),
      ],
    );
    const sizes = [SIZES[0], SIZES[2], [0.1, 0.1, 0.01], [0.1, 0.1, 0.1]];
    const openLids = fixedPartIds =>
      loadTestPose(TWO_LIDS, {sizes, fixedPartIds})
        .moveJoint('Hinge', PI / 2)
        .moveJoint('Small hinge', PI / 2);

    test('is the same in each on a phone that lacks the geometry', () => {
      const reloaded = loadTestPose(TWO_LIDS, openLids([]).getViewState());

      expect(reloaded.getPointMm('Lid', TIP)).toEqual([0, 100, 0]);
      expect(reloaded.getPointMm('Small lid', TIP)).toEqual([0, 100, 0]);
    });

    test('is the last one chosen in each', () => {
      const moved = openLids(['Box', 'Small lid', 'Lid']);

      expect(moved.getViewState().fixedPartIds).toEqual(['Lid', 'Small lid']);
    });
  });

  test('is that of fixedPartIds, even where CAD fixes another', () => {
    const rest = loadFeatures([createPivot('Joint', ['Arm', 'Base'])], {
      fixedPartIds: ['Arm'],
    });

    expect(rest.moveJoint('Joint', PI / 2).getPointMm('Base', TIP)).toEqual([
      0, -100, 0,
    ]);
  });
});

describe('a drag', () => {
  const loadArm = () =>
    loadFeatures([
      createPivot('Shoulder', ['Arm', 'Base']),
      createPivot('Elbow', ['Tool', 'Arm'], [0.1, 0]),
    ]);
  const HAND = [0.1, 0.1, 0];

  test('moves the dragged point of a chain to its target', () => {
    const dragged = loadArm().dragPart('Tool', HAND, [-0.05, 0.12, 0]);

    expect(dragged.getPointMm('Tool', HAND)).toEqual([-50, 120, 0]);
  });

  test('stretches a chain towards a finger that is out of reach', () => {
    const dragged = loadArm().dragPart('Tool', HAND, [0.3, 0.4, 0]);

    expect(dragged.getPointMm('Tool', HAND)).toEqual(
      [120, 160, 0].map(mm => expect.closeTo(mm, -0.3)),
    );
  });
});
