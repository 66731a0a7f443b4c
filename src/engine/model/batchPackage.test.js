import {createHash} from 'node:crypto';

import {createBoxGeometry, createTestModel} from './__fixtures__/testModels';
import {writeBatchPackage} from './batchPackage';
import {CAP_VERTEX_COUNT} from './createCapIndex';

// Stored indices are valid only for the vertex layout of the release that wrote them.
// If this test fails, increment the version in batchPackage.js with the expected values.
test('the layout of a batch is that of format version 1', async () => {
  const geometry = createBoxGeometry();
  const model = await createTestModel([
    {geometry: createBoxGeometry([1, 2, 3], [1, 0, 0, 0.8])},
    {geometry},
    {geometry, position: [2, 0, 0]},
  ]);

  const bytes = writeBatchPackage(model, 'key');

  expect({
    checksum: createHash('sha1').update(bytes).digest('hex'),
    capVertexCount: CAP_VERTEX_COUNT,
  }).toEqual({
    checksum: '13fa21aa79c9d9e490d2b997eed1946a5a89cc11',
    capVertexCount: 8,
  });
});
