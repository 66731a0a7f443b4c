import * as fc from 'fast-check';
import {Box3, Vector3} from 'three';
import {
  createBoxGeometry,
  createTestModel,
  roundValues,
} from './__fixtures__/testModels';

// A box with a diagonal of 7.
const SIZE = [2, 3, 6];
const QUARTER_TURN_ABOUT_Z = [0, 0, Math.SQRT1_2, Math.SQRT1_2];

function createRowOfThree() {
  return createTestModel(
    [-10, 0, 10].map(x => ({size: SIZE, position: [x + 100, 0, 0]})),
  );
}

function getPartPosition(model, partIndex) {
  return roundValues(
    new Vector3().setFromMatrixPosition(model.getPartMatrix(partIndex)),
  );
}

test('explodes a part away from the centre by 1.5 of its diagonals', async () => {
  const model = await createRowOfThree();

  model.setExplode(0.5);

  expect(getPartPosition(model, 2)).toEqual([110 + 0.5 * 1.5 * 7, 0, 0]);
});

test('gives a part at the centre no explode offset', async () => {
  const model = await createRowOfThree();

  model.setExplode(1);

  expect(getPartPosition(model, 1)).toEqual([100, 0, 0]);
});

test('restores positions exactly at explode 0', async () => {
  const model = await createRowOfThree();

  model.setExplode(0.73);
  model.setExplode(0);

  expect(model.getPartMatrix(0).equals(model.getPartRestMatrix(0))).toBe(true);
});

test('explodes without uploading the part texture again', async () => {
  const model = await createRowOfThree();
  const texture = model.children[0].material.uniforms.partRecords.value;
  const {version} = texture;

  model.setExplode(1);

  expect(texture.version).toBe(version);
});

test('gives exploded bounds that equal the union of the parts', async () => {
  const geometries = [[1, 1, 1], SIZE, [8, 1, 1]].map(size =>
    createBoxGeometry(size),
  );
  const part = fc.record({
    geometry: fc.constantFrom(...geometries),
    position: fc.array(fc.integer({min: -9, max: 9}), {
      minLength: 3,
      maxLength: 3,
    }),
  });
  const property = fc.asyncProperty(
    fc.array(part, {minLength: 1}),
    fc.nat(100),
    async (parts, percent) => {
      const model = await createTestModel(parts);

      model.setExplode(percent / 100);

      const union = parts.reduce(
        (box, _, index) => box.union(model.getPartBounds(index)),
        new Box3(),
      );
      const {min, max} = model.getExplodedBounds();
      expect(min.distanceTo(union.min) + max.distanceTo(union.max)).toBeCloseTo(
        0,
        6,
      );
    },
  );
  await fc.assert(property, {seed: 1});
});

test('rotates a moved part about its own centre', async () => {
  const model = await createRowOfThree();

  model.setPartTransform(2, {
    translation: [0, 5, 0],
    rotation: QUARTER_TURN_ABOUT_Z,
  });

  const {min, max} = model.getPartBounds(2);
  expect(roundValues([...min, ...max])).toEqual([108.5, 4, -3, 111.5, 6, 3]);
});

test('adds explode to a manual move', async () => {
  const model = await createRowOfThree();

  model.setPartTransform(2, {
    translation: [0, 5, 0],
    rotation: QUARTER_TURN_ABOUT_Z,
  });
  model.setExplode(1);

  expect(getPartPosition(model, 2)).toEqual([120.5, 5, 0]);
});

test('restores the rest matrix exactly for a null transform', async () => {
  const model = await createRowOfThree();

  model.setPartTransform(0, {
    translation: [1, 2, 3],
    rotation: QUARTER_TURN_ABOUT_Z,
  });
  model.setPartTransform(0, null);

  expect(model.getPartMatrix(0).equals(model.getPartRestMatrix(0))).toBe(true);
});

test('includes a moved part in the drawn bounds', async () => {
  const model = await createRowOfThree();

  model.setPartTransform(1, {translation: [0, 0, 50], rotation: [0, 0, 0, 1]});

  expect(model.getDrawnBounds().max.z).toBeCloseTo(53);
});

test('replaces the set of hidden parts', async () => {
  const model = await createRowOfThree();

  model.setHiddenParts([0, 1]);
  model.setHiddenParts([1]);

  expect([0, 1, 2].map(index => model.isPartHidden(index))).toEqual([
    false,
    true,
    false,
  ]);
});

test('stays in X-ray until its last reason ends', async () => {
  const model = await createRowOfThree();

  model.setXray('framing', true);
  model.setXray('inspection', true);
  model.setXray('framing', false);

  expect(model.isXray).toBe(true);
});
