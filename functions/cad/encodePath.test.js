import {encodePath, encodeStudioPath} from './encodePath.js';

test('keeps an id with "/" and "+" in one segment', () => {
  expect(encodePath`/partid/${'K/F+B'}/gltf`).toBe('/partid/K%2FF%2BB/gltf');
});

test.each(['', '.', '..', undefined])('rejects the segment %j', segment => {
  expect(() => encodePath`/partid/${segment}`).toThrow('path segment');
});

test.each([
  ['V', '/d/D/v/V/e/E'],
  [null, '/d/D/m/M/e/E'],
])('a studio with versionId %j is read at %s', (versionId, expected) => {
  const studio = {documentId: 'D', microversionId: 'M', elementId: 'E'};

  expect(encodeStudioPath({...studio, versionId})).toBe(expected);
});
