import {Document, Primitive} from '@gltf-transform/core';
import {listPrimitiveIndices} from './listPrimitiveIndices.js';

test.each([
  ['POINTS', [0, 0, 1, 1, 2, 2, 3, 3]],
  ['LINES', [0, 1, 2, 3]],
  ['LINE_STRIP', [0, 1, 1, 2, 2, 3]],
  ['LINE_LOOP', [0, 1, 1, 2, 2, 3, 3, 0]],
  ['TRIANGLES', [0, 1, 2]],
  ['TRIANGLE_STRIP', [0, 1, 2, 3, 2, 1]],
  ['TRIANGLE_FAN', [0, 1, 2, 0, 2, 3]],
])('converts four vertices in mode %s to a list', (modeName, expected) => {
  const primitive = new Document()
    .createPrimitive()
    .setMode(Primitive.Mode[modeName]);
  expect([...listPrimitiveIndices(primitive, 4)]).toEqual(expected);
});
