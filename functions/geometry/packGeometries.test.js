import {readGeometryPackage} from '../shared/geometryPackage.js';
import {MAX_RESPONSE_BYTES, RESPONSE_TARGET_BYTES} from '../shared/limits.js';
import {packGeometries} from './packGeometries.js';
import {createSphereMesh} from './testGeometry.js';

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

test('stops a response near 3 MB', () => {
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

test('sends a part above 3 MB alone, at full detail', () => {
  const mesh = createMeshOfSize(10_000_000);
  const entries = readEntries(packGeometries(createParts(2, mesh)));
  expect(entries.map(entry => entry.geometry.triangleCount)).toEqual([
    mesh.triangleCount,
  ]);
});

test('simplifies a part that exceeds the response limit', () => {
  const {packageBase64} = packGeometries(
    createParts(1, createMeshOfSize(20_000_000)),
  );
  expect(packageBase64.length).toBeLessThanOrEqual(MAX_RESPONSE_BYTES);
});
