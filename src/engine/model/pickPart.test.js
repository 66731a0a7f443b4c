import {Matrix4, Plane, Ray, Vector3} from 'three';
import {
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

  const hit = model.pickPart(createDownwardRay(0.1, 0.2), {partIndex: 0});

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

test('picks a part where explode has put it', async () => {
  const model = await createTestModel([
    {position: [-2, 0, 0]},
    {position: [2, 0, 0]},
  ]);

  model.setExplode(1);

  expect(
    model.pickPart(createDownwardRay(2 + 1.5 * Math.sqrt(3), 0.1)).partIndex,
  ).toBe(1);
});

test('picks a part where it has been moved', async () => {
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
