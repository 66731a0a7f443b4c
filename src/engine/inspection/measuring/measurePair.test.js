import {Matrix4} from 'three';
import {createTestModel} from '../../model/__fixtures__/testModels';
import {
  createPrismGeometry,
  createRevolvedGeometry,
  listArcPoints,
} from '../__fixtures__/testProfiles';
import {matchExactLength, measureTaps} from '../__fixtures__/testTaps';

const ABOVE = [0, -5, 60];
const BELOW = [0, -5, -60];
// Ø10 by 40 mm, with a 0.5 mm chamfer at z = 0.
const PIN = createRevolvedGeometry([
  [5, -40],
  [5, -0.5],
  [4.5, 0],
  [0, 0],
  [0, -40],
]);
// A Ø60 disc whose Ø12 hole has a Ø24 counterbore, 4 mm deep.
const DISC = createRevolvedGeometry([
  [30, -10],
  [30, 0],
  [12, 0],
  [12, -4],
  [6, -4],
  [6, -10],
]);
const PIN_END_TAPS = [0, 1].map(partIndex => [[0, 0, 0], ABOVE, partIndex]);

function createTwoPins(matrix, firstMatrix) {
  return createTestModel([
    {geometry: PIN, matrix: firstMatrix},
    {geometry: PIN, matrix},
  ]);
}

test('gives the length of a chamfered pin between its two ends', async () => {
  const model = await createTestModel([{geometry: PIN}]);

  expect(measureTaps(model, [[0, 0, 0], ABOVE], [[0, 0, -40], BELOW])).toEqual(
    matchExactLength('axialDistance', 40),
  );
});

test('keeps the diameter when one end is tapped twice', async () => {
  const model = await createTestModel([{geometry: PIN}]);

  expect(measureTaps(model, PIN_END_TAPS[0], PIN_END_TAPS[0])).toEqual(
    matchExactLength('diameter', 10),
  );
});

test.each([
  ['the bore at its centre', [[[0, 0, 0], ABOVE]], 'diameter', 12],
  ['its own diameter on its rim', [[[12, 0, 0], ABOVE]], 'diameter', 24],
  [
    'its depth from its rim to its floor',
    [
      [[12, 0, 0], ABOVE],
      [[9, 0, -4], ABOVE],
    ],
    'perpendicularDistance',
    4,
  ],
  [
    'the wall around it',
    [
      [[12, 0, 0], ABOVE],
      [[30, 0, 0], ABOVE],
    ],
    'radialDistance',
    18,
  ],
])('a counterbore gives %s', async (_, taps, quantity, millimeters) => {
  const model = await createTestModel([{geometry: DISC}]);

  expect(measureTaps(model, ...taps)).toEqual(
    matchExactLength(quantity, millimeters),
  );
});

test('gives the least clearance of an eccentric pin in a hole', async () => {
  const model = await createTestModel([
    {geometry: DISC},
    {geometry: PIN, position: [0.003, 0, 0.038]},
  ]);

  expect(
    measureTaps(model, [[-12, 0, 0], ABOVE], PIN_END_TAPS[1]).details[0],
  ).toEqual(matchExactLength('nearestDistance', 4));
});

test('gives the angle and the nearest surfaces of skew pins', async () => {
  const model = await createTwoPins(
    new Matrix4().makeRotationX(Math.PI / 6).setPosition(0.025, -0.01, 0),
  );

  const result = measureTaps(model, ...PIN_END_TAPS);

  expect([result, ...result.details]).toMatchObject([
    matchExactLength('skewDistance', 25),
    matchExactLength('nearestDistance', 15),
    {quantity: 'components'},
    {angleDegrees: expect.closeTo(30, 1)},
  ]);
});

test('omits the nearest surfaces where skew axes pass each other beyond the pins', async () => {
  const model = await createTwoPins(
    new Matrix4().makeRotationX(Math.PI / 6).setPosition(0.025, 0.1, 0),
  );

  expect(
    measureTaps(model, ...PIN_END_TAPS).details.map(({quantity}) => quantity),
  ).toEqual(['components', 'angle']);
});

test('measures a wall that is split into three faces as one shaft', async () => {
  const profile = [0, 120, 240].map(startDegrees =>
    listArcPoints({radius: 8, startDegrees, stepDegrees: 10, pointCount: 12}),
  );
  const model = await createTestModel([
    {geometry: createPrismGeometry(profile, 30)},
  ]);

  expect(
    measureTaps(model, [
      [8, 0, -15],
      [60, 0, 0],
    ]),
  ).toEqual(matchExactLength('diameter', 16));
});

describe('2 km from the origin', () => {
  const createModel = () =>
    createTwoPins(
      ...[2000.03, 2000].map(x => new Matrix4().setPosition(x, 0, 0)),
    );

  test('a distance between parts is approximate', async () => {
    expect(
      measureTaps(await createModel(), ...PIN_END_TAPS).isApproximate,
    ).toBe(true);
  });

  test('a distance within one part is exact', async () => {
    expect(
      measureTaps(await createModel(), PIN_END_TAPS[0], [[0, 0, -40], BELOW]),
    ).toEqual(matchExactLength('axialDistance', 40));
  });

  test('a part that is modelled there is approximate', async () => {
    const profile = [
      listArcPoints({
        center: [2e6, 0],
        radius: 20,
        stepDegrees: 10,
        pointCount: 36,
      }),
    ];
    const model = await createTestModel([
      {geometry: createPrismGeometry(profile, 10)},
    ]);

    expect(measureTaps(model, [[2e6, 0, 0], ABOVE])).toMatchObject({
      quantity: 'diameter',
      isApproximate: true,
    });
  });
});

test('marks the distance between faces that diverge by 0.03° as approximate', async () => {
  const size = [0.4, 0.1, 0.01];
  const matrix = new Matrix4().makeRotationY(5e-4).setPosition(0, 0.2, 0.02);
  const model = await createTestModel([{size}, {size, matrix}]);

  expect(
    measureTaps(model, [[0, 0, 5], ABOVE, 0], [[0, 0, 5], ABOVE, 1]),
  ).toMatchObject({quantity: 'parallelDistance', isApproximate: true});
});
