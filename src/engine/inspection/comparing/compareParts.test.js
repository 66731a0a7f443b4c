import {MathUtils, Matrix4, Vector2} from 'three';
import {runInSlices} from '../../model';
import {
  createBoxGeometry,
  createTestModel,
  createTubeGeometry,
} from '../../model/__fixtures__/testModels';
import {compareModels} from './compareParts';
import {createTestAssets} from '../__fixtures__/testAssets';
import {createPrismGeometry, listArcPoints} from '../__fixtures__/testProfiles';

async function createAssets(partsById) {
  return createTestAssets(
    await createTestModel(Object.values(partsById)),
    Object.keys(partsById),
  );
}

async function listChanges(previousParts, nextParts, renamedIds) {
  const models = await Promise.all(
    [previousParts, nextParts].map(createAssets),
  );
  return runInSlices(compareModels(...models, {renamedIds}));
}

function createTube(innerDiameter) {
  return {
    geometry: createTubeGeometry({
      outerDiameter: 0.04,
      innerDiameter,
      length: 0.1,
    }),
  };
}

test('lists nothing for equal parts in another order', async () => {
  expect(
    await listChanges(
      {a: {}, b: createTube(0.01)},
      {b: createTube(0.01), a: {}},
    ),
  ).toEqual([]);
});

test('lists an added part', async () => {
  expect(await listChanges({a: {}}, {a: {}, b: {}})).toEqual([
    {kind: 'added', previousIndex: -1, nextIndex: 1},
  ]);
});

test('lists a removed part', async () => {
  expect(await listChanges({a: {}, b: {}}, {b: {}})).toEqual([
    {kind: 'removed', previousIndex: 0, nextIndex: -1},
  ]);
});

test('lists a part that a mate has moved', async () => {
  expect(
    await listChanges({a: {}}, {a: {position: [0.001, 0, 0]}}),
  ).toMatchObject([{kind: 'moved'}]);
});

test('lists two swapped instances as moved', async () => {
  const [left, right] = [{}, {position: [2, 0, 0]}];
  const move = {kind: 'moved', amount: {distanceMeters: expect.closeTo(2, 6)}};

  expect(
    await listChanges({a: left, b: right}, {a: right, b: left}),
  ).toMatchObject([move, move]);
});

test('lists a part that has moved within its Part Studio', async () => {
  const box = createBoxGeometry();
  const geometry = {
    ...box,
    boundsMin: [0, 0, 0],
    boundsMax: [1, 1, 1],
    shapeSignature: {...box.shapeSignature, centroid: [0.5, 0.5, 0.5]},
  };

  expect(await listChanges({a: {}}, {a: {geometry}})).toMatchObject([
    {kind: 'moved'},
  ]);
});

test('lists a moved part as moved although its vertices round differently', async () => {
  const createDisc = center => ({
    geometry: createPrismGeometry(
      [
        listArcPoints({
          center,
          radius: 40,
          stepDegrees: 0.25,
          pointCount: 1440,
        }),
      ],
      10,
    ),
  });

  expect(
    await listChanges({a: createDisc([0, 0])}, {a: createDisc([812.3, 345.6])}),
  ).toMatchObject([{kind: 'moved'}]);
});

test('lists a part that is reshaped within the same box', async () => {
  expect(
    await listChanges({a: createTube(0.01)}, {a: createTube(0.0102)}),
  ).toMatchObject([{kind: 'reshaped'}]);
});

test('lists nothing for a renamed part', async () => {
  expect(await listChanges({a: {}}, {b: {}}, {a: 'b'})).toEqual([]);
});

/** A 100 × 60 × 10 mm plate about the origin, rotated about Z within its Part Studio. */
function createPlate(angleDegrees) {
  const outline = [
    [-50, -30],
    [50, -30],
    [50, 30],
    [-50, 30],
  ].map(point =>
    new Vector2(...point)
      .rotateAround(new Vector2(), MathUtils.degToRad(angleDegrees))
      .toArray(),
  );
  return {geometry: createPrismGeometry([outline], 10)};
}

function removeSignature({geometry}, fields) {
  return {geometry: {...geometry, shapeSignature: null, ...fields}};
}

test('measures how far a mate has moved a part', async () => {
  const [{amount}] = await listChanges(
    {a: {}},
    {a: {position: [0.012, 0.016, 0]}},
  );

  expect(amount).toEqual({
    distanceMeters: expect.closeTo(0.02, 6),
    angleDegrees: 0,
    isMirrored: false,
  });
});

test('lists a symmetric part rotated in its Part Studio as moved by the smallest angle', async () => {
  expect(
    await listChanges({a: createPlate(0)}, {a: createPlate(150)}),
  ).toMatchObject([
    {
      kind: 'moved',
      amount: {
        distanceMeters: expect.closeTo(0, 5),
        angleDegrees: expect.closeTo(30, 1),
      },
    },
  ]);
});

test('lists nothing where a mate undoes a rotation in the Part Studio', async () => {
  const matrix = new Matrix4().makeRotationZ(MathUtils.degToRad(-150));

  expect(
    await listChanges({a: createPlate(0)}, {a: {...createPlate(150), matrix}}),
  ).toEqual([]);
});

test.each([0.26, 0.30005])(
  'measures a side that changes from 0.3 to %d m',
  async length => {
    const [{amount}] = await listChanges(
      {a: {size: [0.3, 0.2, 0.2]}},
      {a: {size: [length, 0.2, 0.2]}},
    );

    expect(amount.sides).toEqual([
      {
        previousMeters: expect.closeTo(0.3, 6),
        nextMeters: expect.closeTo(length, 6),
        isApproximate: false,
      },
    ]);
  },
);

test('measures the volume of a bore that grows within the same box', async () => {
  const expectedChange = -Math.PI * (0.01 ** 2 - 0.005 ** 2) * 0.1;

  const [{amount}] = await listChanges(
    {a: createTube(0.01)},
    {a: createTube(0.02)},
  );

  expect(amount).toEqual({
    sides: [],
    volumeChangeCubicMeters: expect.closeTo(expectedChange, 6),
  });
});

test('lists a part without geometry as not compared', async () => {
  expect(
    await listChanges({a: {}, b: {}}, {a: {}, b: {geometry: null}}),
  ).toEqual([
    {kind: null, uncertainty: 'missing', previousIndex: 1, nextIndex: 1},
  ]);
});

test.each([
  ['its mesh differs', removeSignature(createTube(0.02))],
  [
    'its detail is reduced',
    removeSignature(createTube(0.01), {triangleCount: 12}),
  ],
])(
  'lists a part without a signature as not compared if %s',
  async (_, part) => {
    expect(await listChanges({a: part}, {a: createTube(0.01)})).toMatchObject([
      {uncertainty: 'unsigned'},
    ]);
  },
);

test('needs no signature for equal meshes at full detail', async () => {
  expect(
    await listChanges(
      {a: removeSignature(createTube(0.01))},
      {a: createTube(0.01)},
    ),
  ).toEqual([]);
});
