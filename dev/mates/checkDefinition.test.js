import {
  createFourBar,
  createGearPair,
  createMate,
  createMechanism,
  listParts,
} from '../../functions/cad/manifest/__fixtures__/testMechanisms.js';
import {checkDefinition} from './checkDefinition.js';

const createPair = (mateType, options) =>
  createMechanism(listParts('Arm', 'Base'), [
    createMate('Joint', mateType, ['Arm', 'Base'], options),
  ]);

test.each([
  ['a four-bar', createFourBar(), 1],
  ['a gear pair', createGearPair({relationRatio: 40}), 1],
  ['a planar mate', createPair('PLANAR'), 3],
  ['a fastened mate', createPair('FASTENED'), 0],
])('passes %s and counts its freedoms', (_title, definition, freedomCount) => {
  expect(checkDefinition(definition)).toMatchObject({
    freedomCount,
    violations: [],
  });
});

test.each([
  [
    'a loose mate',
    createPair('REVOLUTE'),
    createPair('CYLINDRICAL'),
    /^mate "Joint": translationZ/,
  ],
  ['an open loop', createFourBar(), createFourBar(0.061), /^mate "Rocker pin"/],
  [
    'an exceeded limit',
    createPair('SLIDER', {limits: {limitZMin: 0, limitZMax: 0.01}}),
    createPair('SLIDER'),
    /^limit of "Joint"/,
  ],
  [
    'a wrong ratio',
    createGearPair(),
    createGearPair({relationRatio: 2.26}),
    /^relation "Wheel to Pinion"/,
  ],
  [
    'a frozen joint',
    createPair('REVOLUTE'),
    createPair('FASTENED'),
    /"Joint" never moved/,
  ],
  [
    'a frozen loop',
    createFourBar(),
    {rootAssembly: {...createFourBar().rootAssembly, features: []}},
    /none moved/,
  ],
  [
    'a part that loading moves',
    createMechanism([{id: 'Arm'}], []),
    createMechanism([{id: 'Arm', position: [1e-4, 0, 0]}], []),
    /after loading/,
  ],
])('reports %s', (_title, definition, solvedDefinition, expected) => {
  const {violations} = checkDefinition(definition, {solvedDefinition});

  expect(violations).toContainEqual(expect.stringMatching(expected));
});

function listRestViolations(definition, values) {
  const entry = {
    featureId: 'Joint',
    mateName: 'Joint',
    ownerOccurrencePath: [],
  };
  const mateValuesBody = {mateValues: [{...entry, ...values}]};
  return checkDefinition(definition, {mateValuesBody}).violations;
}

test('reports a rest value that differs from the recorded one', () => {
  const definition = createPair('REVOLUTE', {angle: 0.5});

  expect(listRestViolations(definition, {rotationZ: -0.5})).toEqual([
    'rest value of "Joint": rotationZ is off by 57.296°',
  ]);
});

test.each([
  [[1.5, 0, -1], []],
  [[1.5, 0, -2], ['rest value of "Joint": twist is off by 57.296°']],
  [[1.5, 1, -1], ['rest value of "Joint": tilt is off by 57.296°']],
])(
  'compares a ball mate at 0.5 rad with the Euler angles %j',
  ([rotationZPrevious, rotationYPrevious, rotationZ], expected) => {
    const violations = listRestViolations(createPair('BALL', {angle: 0.5}), {
      rotationZPrevious,
      rotationYPrevious,
      rotationZ,
    });

    expect(violations).toEqual(expected);
  },
);

test('reports a definition whose own transforms violate a mate', () => {
  const definition = createPair('REVOLUTE');
  definition.rootAssembly.occurrences[0].transform[3] += 0.002;

  expect(checkDefinition(definition).violations).toEqual([
    'mate "Joint": translationX is off by 2.000 mm',
  ]);
});

test('counts a fastened mate with an offset, and accepts it', () => {
  const definition = createPair('FASTENED');
  definition.rootAssembly.occurrences[0].transform[3] += 0.002;

  expect(checkDefinition(definition)).toMatchObject({
    offsetCount: 1,
    violations: [],
  });
});
