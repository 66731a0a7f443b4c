import {BoxGeometry, TorusGeometry} from 'three';
import {buildPartGeometry} from './buildPartGeometry.js';
import {encodeGeometry} from './encodeGeometry.js';
import {createFace, decodeEntry, RED} from './__fixtures__/testGeometry.js';

function transferGeometry(geometry) {
  return decodeEntry(
    JSON.parse(JSON.stringify({geometry: encodeGeometry(geometry)})),
  );
}

test('restores the arrays of a solid in two colours', () => {
  const {shapeSignature, ...geometry} = buildPartGeometry([
    createFace(new TorusGeometry(1, 0.2)),
    createFace(new BoxGeometry(), {color: [0, 0.5, 1, 0.1]}),
  ]);
  expect(transferGeometry({...geometry, shapeSignature})).toEqual({
    ...geometry,
    shapeSignature: expect.objectContaining({
      faceShapes: shapeSignature.faceShapes,
    }),
  });
});

test('restores a part without faces', () => {
  const curve = {positions: [0, 0, 0, 1, 0, 0], indices: [0, 1], color: RED};
  const geometry = buildPartGeometry([], [curve]);
  expect(transferGeometry(geometry)).toEqual(geometry);
});

test('restores 32-bit indices that span several decoding steps', () => {
  const indices = Uint32Array.from({length: 45_000}, (_, index) => index ** 3);
  const geometry = {
    ...buildPartGeometry([createFace(new BoxGeometry())]),
    vertexCount: 70_000,
    indices,
  };
  expect(transferGeometry(geometry).indices.join()).toBe(indices.join());
});

test('uses no character that JSON escapes', () => {
  const {text} = encodeGeometry(
    buildPartGeometry([createFace(new TorusGeometry())]),
  );
  expect(JSON.stringify(text)).toBe(`"${text}"`);
});
