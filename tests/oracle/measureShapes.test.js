import {
  draw,
  drawEllipse,
  drawPolysides,
  makeBox,
  makeCylinder,
} from 'replicad';
import {MathUtils, Matrix4} from 'three';
import {
  drillHoles,
  extrudeDrawing,
} from '../../dev/onshape/samples/shapes/basicShapes.js';
import {
  createExactLength,
  expectFromAnyAngle,
} from './support/expectFromAnyAngle.js';
import {loadSolid} from './support/loadSolid.js';

// Lengths in this file are millimetres in the part frame.

const FRONT = [0, -1, 0];
const HOLE_TARGETS = [{point: [20, 20, 20]}, {point: [60, 20, 20]}];

const getTangent = degrees => Math.tan(MathUtils.degToRad(degrees));
const buildBlock = () => makeBox([0, 0, 0], [80, 40, 20]);
const revolveAboutZ = pen => pen.close().sketchOnPlane('XZ').revolve([0, 0, 1]);

function buildDrilledBlock() {
  return drillHoles(buildBlock(), [
    [20, 20, 10],
    [60, 20, 10],
  ]);
}

function createExactAngle(degrees) {
  return {angleDegrees: expect.closeTo(degrees, 1), isApproximate: false};
}

describe.each([6, 12, 24])('a polygon with %d sides', sideCount => {
  // It has a corner on the Y axis, 20 mm from its centre.
  const drawOutline = () => drawPolysides(20, sideCount);
  const halfAngle = Math.PI / sideCount;
  const apothem = 20 * Math.cos(halfAngle);

  test('gives the width across the flats of its prism', async () => {
    const targets = [1, -1].map(sign => {
      const side = [sign * Math.sin(halfAngle), sign * Math.cos(halfAngle), 0];
      const point = [apothem * side[0], apothem * side[1], 15];
      return {point, side, distance: 30};
    });

    expectFromAnyAngle(
      await loadSolid(() => extrudeDrawing(drawOutline(), 30)),
      targets,
      createExactLength('parallelDistance', 2 * apothem),
    );
  });

  test('gives an area, not a diameter, at the centre of its prism’s end', async () => {
    const area = sideCount * apothem ** 2 * Math.tan(halfAngle);

    expectFromAnyAngle(
      await loadSolid(() => extrudeDrawing(drawOutline(), 30)),
      [{point: [0, 0, 30]}],
      {areaSquareMeters: expect.closeTo(area / 1e6, 6), isApproximate: false},
    );
  });
});

test.each([
  ['diameter', [0, 0, 0]],
  ['area', [10, 0, 0]],
])('the %s of a 24-sided sheet is approximate', async (quantity, point) => {
  expectFromAnyAngle(
    await loadSolid(() => drawPolysides(20, 24).sketchOnPlane('XY').face()),
    [{point, distance: 60}],
    {quantity, isApproximate: true},
  );
});

test.each([
  ['a nearly round ellipse', () => drawEllipse(20, 19.5), [0, 19.5, 10]],
  [
    'a spline',
    () =>
      draw([20, 0]).cubicBezierCurveTo([-20, 0], [20, 24], [-20, 24]).close(),
    [0, 18, 10],
  ],
])(
  '%s gives an approximate length, not a radius',
  async (_, drawOutline, point) => {
    expectFromAnyAngle(
      await loadSolid(() => extrudeDrawing(drawOutline(), 10)),
      [{point}],
      {quantity: 'length', isApproximate: true},
    );
  },
);

test.each([0.1, 1, 3])(
  'a face with %d° of draft gives that angle',
  async degrees => {
    const topWidth = 40 - 30 * getTangent(degrees);
    const sample = await loadSolid(() =>
      extrudeDrawing(
        draw().hLine(40).lineTo([topWidth, 30]).hLineTo(0).close(),
        20,
      ),
    );

    expectFromAnyAngle(
      sample,
      [
        {point: [0, 15, 10], side: [-1, 0, 0], distance: 60},
        {point: [(40 + topWidth) / 2, 15, 10], side: [1, 0, 0], distance: 60},
      ],
      createExactAngle(degrees),
    );
  },
);

test.each([0.1, 1.5, 20])(
  'the narrow rim of a %d° taper gives its own diameter',
  async degrees => {
    const baseRadius = 10 + 30 * getTangent(degrees);
    const sample = await loadSolid(() =>
      revolveAboutZ(draw().hLine(baseRadius).lineTo([10, 30]).hLineTo(0)),
    );

    expectFromAnyAngle(
      sample,
      [{point: [0, 10, 30]}],
      createExactLength('diameter', 20),
    );
  },
);

test.each([
  ['outer rim', [0, 6.5, 10], 13],
  ['centre', [0, 0, 10], 6.5],
])(
  'the %s of a countersunk hole gives its diameter',
  async (_, point, diameter) => {
    const sample = await loadSolid(() =>
      revolveAboutZ(
        draw([3.25, 0]).hLineTo(30).vLine(10).hLineTo(6.5).line(-3.25, -3.25),
      ),
    );

    expectFromAnyAngle(
      sample,
      [{point, distance: 50, maxDegrees: 40}],
      createExactLength('diameter', diameter),
    );
  },
);

describe('a hole that is tilted by 0.1°', () => {
  const loadBlock = tiltAxis =>
    loadSolid(() =>
      drillHoles(buildBlock(), [[20, 20, 10]]).cut(
        makeCylinder(5, 40, [60, 20, -10]).rotate(0.1, [60, 20, 10], tiltAxis),
      ),
    );

  test('gives the angle to a hole whose axis it meets', async () => {
    expectFromAnyAngle(
      await loadBlock([0, 1, 0]),
      HOLE_TARGETS,
      createExactAngle(0.1),
    );
  });

  test('gives the distance to a hole whose axis it passes', async () => {
    expectFromAnyAngle(await loadBlock([1, 0, 0]), HOLE_TARGETS, {
      quantity: 'skewDistance',
      lengthMeters: expect.closeTo(0.04, 4),
    });
  });
});

test('a narrow face with 0.1° of draft is not extended as if it had none', async () => {
  // The front face is 9 mm high, and the tapped corner is 900 mm above it.
  const sample = await loadSolid(() =>
    draw()
      .hLine(60)
      .vLine(900)
      .hLineTo(40)
      .vLineTo(9)
      .hLineTo(9 * getTangent(0.1))
      .close()
      .sketchOnPlane('YZ')
      .extrude(50),
  );

  expectFromAnyAngle(
    sample,
    [
      {point: [25, 0, 4.5], side: FRONT, distance: 40},
      {point: [0, 40, 900], side: FRONT},
    ],
    {quantity: 'perpendicularDistance', isApproximate: true},
  );
});

test.each([
  ['with 12 segments', {segmentCount: 12, toleranceMillimeters: 1}],
  [
    'in a mirrored instance',
    {partToModelMatrix: new Matrix4().makeScale(-1, 1, 1)},
  ],
])('two holes %s give their spacing and web', async (_, options) => {
  expectFromAnyAngle(
    await loadSolid(buildDrilledBlock, options),
    HOLE_TARGETS,
    {
      ...createExactLength('parallelDistance', 40),
      details: [
        createExactLength('nearestDistance', 30),
        {quantity: 'components'},
      ],
    },
  );
});

test.each([
  [10, false],
  [1000, true],
])(
  'holes %d m from their studio’s origin have isApproximate %s',
  async (meters, isApproximate) => {
    const offset = meters * 1000;

    expectFromAnyAngle(
      await loadSolid(() => buildDrilledBlock().translateX(offset)),
      [20, 60].map(x => ({point: [offset + x, 20, 20]})),
      {
        lengthMeters: expect.closeTo(0.04, isApproximate ? 3 : 4),
        isApproximate,
      },
    );
  },
);

test('a Ø0.3 hole in a 2.4 mm block gives its diameter', async () => {
  expectFromAnyAngle(
    await loadSolid(() => buildDrilledBlock().scale(0.03)),
    [{point: [0.6, 0.6, 0.6], distance: 5}],
    {lengthMeters: expect.closeTo(0.0003, 6), isApproximate: false},
  );
});
