import {createBatchedModel} from './createBatchedModel';
import {createTestSource} from './__fixtures__/testModels';

/** Unit cubes at x = 0 and x = 9. */
function createTwoCubes(cadHiddenPartIndices) {
  return createBatchedModel({
    ...createTestSource([{}, {position: [9, 0, 0]}]),
    cadHiddenPartIndices,
  });
}

describe('a part hidden in CAD', () => {
  test('is outside the rest bounds', async () => {
    const model = await createTwoCubes([1]);

    expect(model.restBounds.max.x).toBeCloseTo(0.5);
  });

  test('is outside the exploded bounds', async () => {
    const model = await createTwoCubes([1]);

    model.setExplode(1);

    expect(model.getExplodedBounds().max.x).toBeCloseTo(0.5);
  });

  test('is outside the drawn bounds while hidden', async () => {
    const model = await createTwoCubes([1]);

    model.setHiddenParts([1]);

    expect(model.getDrawnBounds().max.x).toBeCloseTo(0.5);
  });

  test('is inside the drawn bounds once shown', async () => {
    const model = await createTwoCubes([1]);
    model.setHiddenParts([1]);

    model.setHiddenParts([]);

    expect(model.getDrawnBounds().max.x).toBeCloseTo(9.5);
  });

  test('is inside the rest bounds if every part is hidden in CAD', async () => {
    const model = await createTwoCubes([0, 1]);

    expect(model.restBounds.max.x).toBeCloseTo(9.5);
  });
});
