import {Matrix4, Plane, Ray, Vector3} from 'three';
import {
  createBoxGeometry,
  createTestModel,
  createTubeGeometry,
  roundValues,
} from './__fixtures__/testModels';

const REMOVE_ABOVE_ZERO = new Plane(new Vector3(0, 0, -1), 0);

function createDownwardRay(x, y) {
  return new Ray(new Vector3(x, y, 100), new Vector3(0, 0, -1));
}

function createStackOfTwo() {
  return createTestModel([{position: [0, 0, -2]}, {position: [0, 0, 2]}]);
}

function createTube() {
  return createTestModel([
    {
      geometry: createTubeGeometry({
        outerDiameter: 2,
        innerDiameter: 1,
        length: 2,
      }),
    },
  ]);
}

test('picks the nearest part', async () => {
  const model = await createStackOfTwo();

  expect(model.pickPart(createDownwardRay(0.1, 0.2)).partIndex).toBe(1);
});

test('picks the part of partIndex behind a nearer one', async () => {
  const model = await createStackOfTwo();

  const hit = model.pickPart(createDownwardRay(0.1, 0.2), {
    partIndices: new Set([0]),
  });

  expect(hit.partIndex).toBe(0);
});

test('reports the hit on a scaled model in both frames', async () => {
  const model = await createStackOfTwo();
  model.scale.setScalar(0.1);

  const {worldPoint, partPoint} = model.pickPart(createDownwardRay(0.01, 0.02));

  expect([worldPoint, partPoint].map(roundValues)).toEqual([
    [0.01, 0.02, 0.25],
    [0.1, 0.2, 0.5],
  ]);
});

test('passes through a hole', async () => {
  expect((await createTube()).pickPart(createDownwardRay(0.1, 0))).toBeNull();
});

test('passes through a hidden part', async () => {
  const model = await createStackOfTwo();

  model.setHiddenParts([1]);

  expect(model.pickPart(createDownwardRay(0.1, 0.2)).partIndex).toBe(0);
});

test('picks a part at its exploded position', async () => {
  const model = await createTestModel([
    {position: [-2, 0, 0]},
    {position: [2, 0, 0]},
  ]);

  model.setExplode(1);

  expect(
    model.pickPart(createDownwardRay(2 + 1.5 * Math.sqrt(3), 0.1)).partIndex,
  ).toBe(1);
});

test('picks a part at its moved position', async () => {
  const model = await createStackOfTwo();

  model.setPartTransform(0, {translation: [7, 0, 0], rotation: [0, 0, 0, 1]});

  expect(model.pickPart(createDownwardRay(7.1, 0.2)).partIndex).toBe(0);
});

test('picks the near side of a mirrored part', async () => {
  const model = await createTestModel([
    {matrix: new Matrix4().makeScale(1, 1, -1)},
  ]);

  expect(model.pickPart(createDownwardRay(0.1, 0.2)).worldPoint.z).toBeCloseTo(
    0.5,
  );
});

test('does not pick material that a section has removed', async () => {
  const model = await createStackOfTwo();

  model.setSectionPlane(REMOVE_ABOVE_ZERO);

  expect(model.pickPart(createDownwardRay(0.1, 0.2)).partIndex).toBe(0);
});

test('picks the cut face of a section on its plane', async () => {
  const model = await createTube();

  model.setSectionPlane(REMOVE_ABOVE_ZERO);

  expect(
    roundValues(model.pickPart(createDownwardRay(0.75, 0.1)).worldPoint),
  ).toEqual([0.75, 0.1, 0]);
});

test('ignores a part that failed to load', async () => {
  const model = await createTestModel([
    {geometry: null},
    {position: [0, 0, -2]},
  ]);

  expect(model.pickPart(createDownwardRay(0.1, 0.2)).partIndex).toBe(1);
});

describe('cut faces', () => {
  /** A 1 m shank in a 0.85 m bore. The larger part is first or last. */
  function createTappedHole(isShankFirst) {
    const shank = {size: [1, 1, 6]};
    const block = {
      geometry: createTubeGeometry({
        outerDiameter: 4,
        innerDiameter: 0.85,
        length: 2,
      }),
    };
    return createTestModel(isShankFirst ? [shank, block] : [block, shank]);
  }

  test.each([true, false])(
    'picks the smaller of two overlapping solids, shank first: %s',
    async isShankFirst => {
      const model = await createTappedHole(isShankFirst);
      model.setSectionPlane(REMOVE_ABOVE_ZERO);

      const hit = model.pickPart(createDownwardRay(0.47, 0.01));

      expect(hit.partIndex).toBe(isShankFirst ? 0 : 1);
    },
  );

  test('compares solids by the volume of their signatures', async () => {
    const createPart = (size, volumeCubicMeters) => ({
      geometry: {
        ...createBoxGeometry(size),
        shapeSignature: {volumeCubicMeters, areaSquareMeters: 1},
      },
    });
    const model = await createTestModel([
      createPart([1, 1, 1], 1),
      createPart([2, 2, 2], 0.5),
    ]);
    model.setSectionPlane(REMOVE_ABOVE_ZERO);

    expect(model.pickPart(createDownwardRay(0.1, 0.2)).partIndex).toBe(1);
  });

  test('compares solids without signatures by their boxes', async () => {
    const model = await createTestModel(
      [2, 1].map(side => ({
        geometry: {
          ...createBoxGeometry([side, side, side]),
          shapeSignature: null,
        },
      })),
    );
    model.setSectionPlane(REMOVE_ABOVE_ZERO);

    expect(model.pickPart(createDownwardRay(0.1, 0.2)).partIndex).toBe(1);
  });

  test('picks a cut face whose back face lies behind another part', async () => {
    const model = await createTappedHole(true);
    model.setSectionPlane(REMOVE_ABOVE_ZERO);
    const direction = new Vector3(1, 0.1, -1).normalize();

    const hit = model.pickPart(new Ray(direction.clone().negate(), direction));

    expect([hit.partIndex, roundValues(hit.worldPoint)]).toEqual([
      0,
      [0, 0, 0],
    ]);
  });

  test('picks the cut face of a moved part on an oblique plane', async () => {
    const model = await createStackOfTwo();
    model.setPartTransform(0, {translation: [7, 0, 2], rotation: [0, 0, 0, 1]});
    // Removes x + z > 7.
    model.setSectionPlane(new Plane(new Vector3(-1, 0, -1), 7).normalize());

    const hit = model.pickPart(createDownwardRay(7.2, 0.1));

    expect(roundValues(hit.partPoint)).toEqual([0.2, 0.1, -0.2]);
  });

  test('picks the remaining part when the plane lies on a shared face', async () => {
    const model = await createTestModel([
      {size: [0.3, 0.3, 0.3], position: [0, 0, 0.15]},
      {position: [0, 0, -0.5]},
    ]);
    model.setSectionPlane(REMOVE_ABOVE_ZERO);

    expect(model.pickPart(createDownwardRay(0.1, 0.05))).toMatchObject({
      partIndex: 1,
      triangleIndex: null,
    });
  });
});

describe('pickParts', () => {
  function createStackUnderGlass() {
    const glass = createBoxGeometry([1, 1, 1], [1, 1, 1, 0.5]);
    return createTestModel([
      {position: [0, 0, 0]},
      {geometry: glass, position: [0, 0, 2]},
      {position: [0, 0, -2]},
    ]);
  }

  function listHitValues(model, fieldName) {
    return model
      .pickParts(createDownwardRay(0.1, 0.2))
      .map(hit => hit[fieldName]);
  }

  test('lists each part on the ray once, nearest first', async () => {
    const model = await createStackUnderGlass();

    expect(listHitValues(model, 'partIndex')).toEqual([1, 0, 2]);
  });

  test('marks the hits on translucent faces', async () => {
    const model = await createStackUnderGlass();

    expect(listHitValues(model, 'isTranslucent')).toEqual([true, false, false]);
  });
});
