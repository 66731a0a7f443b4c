import {draw, makeBox, makeCylinder, makeSphere} from 'replicad';
import {
  drillHoles,
  extrudeDrawing,
} from '../../dev/onshape/samples/shapes/basicShapes.js';
import {engine} from './support/engine.js';
import {
  createExactLength,
  expectFromAnyAngle,
} from './support/expectFromAnyAngle.js';
import {loadSample} from './support/loadSample.js';
import {loadSolid} from './support/loadSolid.js';

// Lengths in this file are millimetres in the part frame.

const FRONT = [0, -1, 0];
const RIGHT = [1, 0, 0];

async function loadSectionedTube(section) {
  const sample = await loadSample('testShapes', 'Tube');
  const {model} = sample;
  model.setSectionPlane(engine.getSectionPlane(section, model.restBounds));
  return sample;
}

function createComponents(...millimeters) {
  return {
    deltaMeters: millimeters.map(value => expect.closeTo(value / 1000, 4)),
  };
}

test('the top holes of the Wall bracket are 52 mm apart', async () => {
  expectFromAnyAngle(
    await loadSample('wallBracket', 'Wall bracket'),
    [-26, 26].map(x => ({point: [x, -8, 46], side: FRONT, distance: 350})),
    {
      ...createExactLength('parallelDistance', 52),
      details: [
        createExactLength('nearestDistance', 42),
        createComponents(52, 0, 0),
      ],
    },
  );
});

describe('the Gear drive', () => {
  let gearDrive;

  beforeAll(async () => {
    gearDrive = await loadSample('gearDrive', 'Gear drive');
  });

  test.each([
    ['ends', {point: [0, 0, 104]}, {point: [0, 0, 34]}],
    [
      'sides',
      {point: [0, 6, 95], side: [0, 1, 0]},
      {point: [0, 5, 30], side: [0, 1, 0]},
    ],
  ])('has 78 mm between its shafts, tapped on their %s', (_, output, input) => {
    expectFromAnyAngle(
      gearDrive,
      [
        {partName: 'Output shaft', distance: 350, ...output},
        {partName: 'Input shaft', distance: 350, ...input},
      ],
      {
        ...createExactLength('parallelDistance', 78),
        details: [
          createExactLength('nearestDistance', 67),
          createComponents(74.2, 0, 24),
        ],
      },
    );
  });

  test('selects the Ø24 hole of Bracket L, not the gear behind it', () => {
    expectFromAnyAngle(
      gearDrive,
      [
        {
          partName: 'Bracket L',
          point: [0, -34, 31.92],
          side: FRONT,
          distance: 350,
        },
      ],
      {...createExactLength('diameter', 24), kinds: ['hole']},
    );
  });
});

test.each([
  [
    'top front edge',
    {point: [-12, -15, 6], side: [0, -1, 1], maxDegrees: 40},
    'skewDistance',
  ],
  [
    'front face',
    {point: [-12, -15, 3], side: FRONT, distance: 40},
    'parallelDistance',
  ],
])(
  'the hole of the Plate is 15 mm from its %s',
  async (_, target, quantity) => {
    expectFromAnyAngle(
      await loadSample('testShapes', 'Plate'),
      [{point: [0, 0, 6]}, target],
      {
        ...createExactLength(quantity, 15),
        details: expect.arrayContaining([
          expect.objectContaining(createExactLength('nearestDistance', 10)),
        ]),
      },
    );
  },
);

describe('the sectioned Tube', () => {
  test('has 8 mm between the cut edges of its wall', async () => {
    expectFromAnyAngle(
      await loadSectionedTube({axis: 'x', position: 0.5}),
      [
        {point: [0, 12, 25], side: RIGHT},
        {point: [0, 20, 35], side: RIGHT},
      ],
      {
        ...createExactLength('parallelDistance', 8),
        kinds: ['cutEdge', 'cutEdge'],
      },
    );
  });

  test('gives the oblique cut and the true wall 6 mm beside its axis', async () => {
    const [innerY, outerY] = [12, 20].map(radius =>
      Math.sqrt(radius ** 2 - 36),
    );

    expectFromAnyAngle(
      await loadSectionedTube({axis: 'x', position: 0.5 + 6 / 40.08}),
      [innerY, outerY].map(y => ({point: [6, y, 30], side: RIGHT})),
      {
        ...createExactLength('parallelDistance', outerY - innerY),
        details: [
          createExactLength('radialDistance', 8),
          createComponents(0, outerY - innerY, 0),
        ],
      },
    );
  });

  test('has an 8 mm cut edge across its end', async () => {
    expectFromAnyAngle(
      await loadSectionedTube({axis: 'x', position: 0.5}),
      [{point: [0, 16, 60], side: RIGHT, distance: 40}],
      createExactLength('length', 8),
    );
  });

  test('has 8 mm between the two circles of a cross-section', async () => {
    expectFromAnyAngle(
      await loadSectionedTube({axis: 'z', position: 0.5}),
      [{point: [7.2, 9.6, 30]}, {point: [-16, 12, 30]}],
      createExactLength('radialDistance', 8),
    );
  });
});

test('parallel holes whose rims are 30 mm apart in height are 50 mm apart', async () => {
  const sample = await loadSolid(() =>
    drillHoles(
      makeBox([0, 0, 0], [80, 60, 10]).fuse(makeBox([40, 0, 0], [80, 60, 40])),
      [
        [20, 15, 10],
        [60, 45, 10],
      ],
    ),
  );

  expectFromAnyAngle(
    sample,
    [{point: [20, 15, 10]}, {point: [60, 45, 40]}],
    createExactLength('parallelDistance', 50),
  );
});

test('the 5 mm thickness of a 20 m bar is approximate', async () => {
  expectFromAnyAngle(
    await loadSolid(() => makeBox([0, 0, 0], [20_000, 50, 5])),
    [{point: [100, 25, 5]}, {point: [100, 25, 0], side: [0, 0, -1]}],
    {lengthMeters: expect.closeTo(0.005, 3), isApproximate: true},
  );
});

test('a shallow arc that is exported as one segment is approximate', async () => {
  const sample = await loadSolid(() =>
    extrudeDrawing(
      draw().hLine(16).vLine(30).sagittaArcTo([0, 30], 0.055).close(),
      10,
    ),
  );

  expectFromAnyAngle(
    sample,
    [0, 30].map(y => ({point: [8, y, 10], distance: 50})),
    {isApproximate: true},
  );
});

test('a ball gives its diameter and area', async () => {
  expectFromAnyAngle(
    await loadSolid(() => makeSphere(12.5)),
    [{point: [7.5, 0, 10]}],
    {
      ...createExactLength('diameter', 25),
      kinds: ['sphere'],
      details: [
        {
          areaSquareMeters: expect.closeTo(Math.PI * 0.025 ** 2, 6),
          isApproximate: false,
        },
      ],
    },
  );
});

test('the top face of the Plate gives its area without the hole', async () => {
  expectFromAnyAngle(
    await loadSample('testShapes', 'Plate'),
    [{point: [-15, 0, 6], distance: 80}],
    {
      areaSquareMeters: expect.closeTo((1500 - 25 * Math.PI) / 1e6, 7),
      isApproximate: false,
    },
  );
});

describe('a Ø20 shaft with a Ø6 cross hole', () => {
  const loadShaft = offsetY =>
    loadSolid(() =>
      makeCylinder(10, 60).cut(makeCylinder(3, 40, [-20, offsetY, 30], RIGHT)),
    );
  const listTargets = offsetY => [
    {point: [0, 0, 60]},
    {point: [9.5, offsetY, 30], side: RIGHT, maxDegrees: 40, distance: 60},
  ];

  test('gives the angle where the axes intersect', async () => {
    expectFromAnyAngle(await loadShaft(0), listTargets(0), {
      angleDegrees: expect.closeTo(90, 1),
      isApproximate: false,
    });
  });

  test('gives the distance where the axes are skew', async () => {
    expectFromAnyAngle(
      await loadShaft(2.5),
      listTargets(2.5),
      createExactLength('skewDistance', 2.5),
    );
  });
});
