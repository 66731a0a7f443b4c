import {readGeometryPackage} from '../shared/geometryPackage.js';
import {RESPONSE_TARGET_BYTES} from '../shared/limits.js';
import {packGeometries} from './packGeometries.js';
import {createSphereMesh} from './__fixtures__/testGeometry.js';

function createParts(partCount, mesh) {
  return Array.from({length: partCount}, (_, index) => ({
    key: `part-${index}`,
    mesh,
    detailLevel: 0,
  }));
}

/** A part that is large through its edge list, which is quick to build. */
function createMeshOfSize(byteLength) {
  return {...createSphereMesh(), edgeIndices: new Uint16Array(byteLength / 2)};
}

function readEntries({packageBase64}) {
  return readGeometryPackage(Buffer.from(packageBase64, 'base64'));
}

test('stops a response near its target size', () => {
  const {packageBase64} = packGeometries(createParts(40, createSphereMesh()));
  expect(packageBase64.length).toBeGreaterThan(RESPONSE_TARGET_BYTES * 0.9);
  expect(packageBase64.length).toBeLessThan(RESPONSE_TARGET_BYTES * 1.05);
});

test('returns each part either in the package or as remaining', () => {
  const parts = createParts(10, createMeshOfSize(500_000));
  const response = packGeometries(parts);
  const keys = [...readEntries(response), ...response.remainingParts].map(
    part => part.key,
  );
  expect(response.remainingParts.length).toBeGreaterThan(0);
  expect(keys).toEqual(parts.map(part => part.key));
});

test('sends a part above the response size in chunks that join to its package', () => {
  const parts = createParts(1, createMeshOfSize(5_000_000));
  const texts = Array.from(
    {length: packGeometries(parts).chunks.count},
    (_, chunkIndex) => packGeometries(parts, chunkIndex).packageBase64,
  );
  expect(Math.max(...texts.map(text => text.length))).toBe(
    RESPONSE_TARGET_BYTES,
  );
  const [{geometry}] = readEntries({packageBase64: texts.join('')});
  expect(geometry.edgeIndices.byteLength).toBe(5_000_000);
});

test('simplifies a part that exceeds the package limit', () => {
  const [{geometry}] = readEntries(
    packGeometries(createParts(1, createMeshOfSize(20_000_000))),
  );
  expect(geometry.triangleCount).toBeLessThan(geometry.sourceTriangleCount);
});
