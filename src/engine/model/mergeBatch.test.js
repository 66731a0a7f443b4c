import {createBoxGeometry, createTestModel} from './__fixtures__/testModels';

const FIRST_INDEX_COUNT = 60_000;

function getDrawnIndices(model) {
  return model.children[0].geometry.index.array;
}

// 50,001 is odd, and more than one step of the merge.
test.each([
  [6, 16, Uint16Array],
  [50_001, 16, Uint16Array],
  [50_001, 32, Uint32Array],
])('offsets %i indices of %i bits', async (count, _bitCount, IndexArray) => {
  const box = createBoxGeometry();
  const indices = new IndexArray(count).map((_, i) => i % box.vertexCount);

  const model = await createTestModel([
    {geometry: {...box, indices: new IndexArray(FIRST_INDEX_COUNT)}},
    {geometry: {...box, indices}},
  ]);

  expect(getDrawnIndices(model).subarray(FIRST_INDEX_COUNT).join()).toBe(
    indices.map(index => index + box.vertexCount).join(),
  );
});

test('draws a batch of one geometry without a copy of its indices', async () => {
  const geometry = createBoxGeometry();

  const model = await createTestModel([{geometry}]);

  expect(getDrawnIndices(model)).toBe(geometry.indices);
});
