import {Matrix4, Quaternion, Vector3} from 'three';
import {createTestModel} from '../../model/__fixtures__/testModels';
import {
  createPolygonProfile,
  createPrismGeometry,
  createRevolvedGeometry,
  createSheetGeometry,
  listArcPoints,
} from '../__fixtures__/testProfiles';
import {matchExactLength, measureTaps} from '../__fixtures__/testTaps';

// 8 mm wide, with centres 20 mm apart.
const SLOT_END = {radius: 4, stepDegrees: 15, pointCount: 12};
const SLOT_PROFILE = [
  [[0, -4]],
  listArcPoints({...SLOT_END, center: [20, 0], startDegrees: -90}),
  [[20, 4]],
  listArcPoints({...SLOT_END, startDegrees: 90}),
];

/** A strip along -X whose corner at the origin is cut `width` by `height`. */
function createChamferedProfile({length, width, height}) {
  return createPolygonProfile([
    [-length, -30],
    [0, -30],
    [0, -height],
    [-width, 0],
    [-length, 0],
  ]);
}

function createPrismModel(profile, matrix) {
  return createTestModel([
    {geometry: createPrismGeometry(profile, 10), matrix},
  ]);
}

describe('a 5 mm chamfer', () => {
  const profile = createChamferedProfile({length: 50, width: 5, height: 5});
  const faceTaps = [
    [
      [-2.5, -2.5, -5],
      [5, 5, 0],
    ],
    [
      [0, -15, -5],
      [5, 0, 0],
    ],
  ];

  test.each([
    ['as modelled', new Matrix4()],
    ['mirrored', new Matrix4().makeRotationY(0.7).scale(new Vector3(-1, 1, 1))],
    [
      '3 m from the origin',
      new Matrix4().makeRotationX(1).setPosition(3, 1, 2),
    ],
  ])('meets its neighbour at 135° %s', async (_, matrix) => {
    const model = await createPrismModel(profile, matrix);

    expect(measureTaps(model, ...faceTaps)).toMatchObject({
      angleDegrees: expect.closeTo(135, 1),
      isApproximate: false,
    });
  });

  test('keeps its length on a part that the user has moved', async () => {
    const model = await createPrismModel(profile);

    model.setPartTransform(0, {
      translation: [0.1, 0.2, 0],
      rotation: new Quaternion(1, 2, 3, 4).normalize().toArray(),
    });

    expect(measureTaps(model, [[-2.5, -2.5, 0]])).toEqual(
      matchExactLength('length', 5 * Math.SQRT2),
    );
  });

  test('ends the neighbouring edge of a sheet', async () => {
    const model = await createTestModel([
      {geometry: createSheetGeometry(profile)},
    ]);

    expect(measureTaps(model, [[0, -15, 0]])).toEqual(
      matchExactLength('length', 25),
    );
  });
});

test.each([
  ['the diameter of an end', [[[24, 0, 0]]], 'diameter', 8],
  ['the straight side', [[[10, 4, 0]]], 'length', 20],
  ['the width', [[[10, 4, 0]], [[12, -4, 0]]], 'parallelDistance', 8],
  ['the centre distance', [[[24, 0, 0]], [[-4, 0, 0]]], 'parallelDistance', 20],
])('measures %s of a slot', async (_, taps, quantity, millimeters) => {
  const model = await createPrismModel(SLOT_PROFILE);

  expect(measureTaps(model, ...taps)).toEqual(
    matchExactLength(quantity, millimeters),
  );
});

test('gives the overall length of a slot beneath its centre distance', async () => {
  const model = await createPrismModel(SLOT_PROFILE);

  expect(measureTaps(model, [[24, 0, 0]], [[-4, 0, 0]]).details[0]).toEqual(
    matchExactLength('farthestDistance', 28),
  );
});

test.each([0, 7, 11, 23, 38, 41])(
  'measures across the flats of a 5.5 mm hex spacer modelled at %d°',
  async startDegrees => {
    const corners = listArcPoints({
      radius: 5.5 / Math.sqrt(3),
      startDegrees: startDegrees + 30,
      stepDegrees: 60,
      pointCount: 6,
    });
    const model = await createTestModel([
      {geometry: createPrismGeometry(createPolygonProfile(corners), 50)},
    ]);
    const taps = listArcPoints({
      radius: 2.75,
      startDegrees: startDegrees + 60,
      stepDegrees: 180,
      pointCount: 2,
    }).map(([x, y]) => [
      [x, y, -5],
      [x, y, 0],
    ]);

    expect(measureTaps(model, ...taps)).toEqual(
      matchExactLength('parallelDistance', 5.5),
    );
  },
);

describe('a 10 mm diameter with a 0.5 mm chamfer', () => {
  const hole = [
    [20, -10],
    [20, 0],
    [5.5, 0],
    [5, -0.5],
    [5, -10],
  ];
  const shaft = [
    [5, -10],
    [5, -0.5],
    [4.5, 0],
    [0, 0],
    [0, -10],
  ];
  const createModel = corners =>
    createTestModel([{geometry: createRevolvedGeometry(corners)}]);

  test.each([
    ['a hole from above', hole, [0, 0.01, 60]],
    ['a hole at an angle', hole, [0, -30, 50]],
    ['a distant hole', hole, [0, -150, 250]],
    ["a shaft's end", shaft, [0, -30, 50]],
  ])('reads 10 mm at the centre of %s', async (_, corners, cameraOffset) => {
    expect(
      measureTaps(await createModel(corners), [[0, 0, 0], cameraOffset]),
    ).toEqual(matchExactLength('diameter', 10));
  });

  test("reads 11 mm on the chamfer's outer rim", async () => {
    expect(measureTaps(await createModel(hole), [[5.5, 0, 0]])).toEqual(
      matchExactLength('diameter', 11),
    );
  });
});

describe('marks as approximate', () => {
  test('the angle of a 1 mm chamfer on a 2 m part', async () => {
    const model = await createPrismModel(
      createChamferedProfile({length: 2000, width: 1, height: 0.577}),
    );

    const result = measureTaps(
      model,
      [
        [-0.5, -0.29, -5],
        [2, 3, 0],
      ],
      [
        [0, -15, -5],
        [5, 0, 0],
      ],
    );

    expect(result).toMatchObject({quantity: 'angle', isApproximate: true});
  });

  test('the radius of a shallow arc', async () => {
    const arc = listArcPoints({
      center: [-200, 0],
      radius: 200,
      startDegrees: -3,
      stepDegrees: 1,
      pointCount: 7,
    });
    const model = await createPrismModel([
      arc.slice(0, -1),
      arc.slice(-1),
      [[-30, 0]],
    ]);

    expect(measureTaps(model, [[0, 0, 0]])).toMatchObject({
      quantity: 'radius',
      isApproximate: true,
    });
  });

  test('any value on a simplified part', async () => {
    const geometry = createPrismGeometry(SLOT_PROFILE, 10);
    const model = await createTestModel([
      {
        geometry: {
          ...geometry,
          sourceTriangleCount: 10 * geometry.triangleCount,
        },
      },
    ]);

    expect(measureTaps(model, [[10, 4, 0]]).isApproximate).toBe(true);
  });
});
