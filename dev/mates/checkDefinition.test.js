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

test('reports a rest value that differs from the recorded one', () => {
  const entry = {
    featureId: 'Joint',
    mateName: 'Joint',
    ownerOccurrencePath: [],
  };
  const mateValuesBody = {mateValues: [{...entry, rotationZ: -0.5}]};

  const {violations} = checkDefinition(createPair('REVOLUTE', {angle: 0.5}), {
    mateValuesBody,
  });

  expect(violations).toEqual([
    'rest value of "Joint": rotationZ is off by 57.296°',
  ]);
});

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
