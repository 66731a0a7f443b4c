import {CylinderGeometry} from 'three';
import {MAX_DETAIL_LEVEL} from '../shared/limits.js';
import {buildPartMesh} from './buildPartMesh.js';
import {countTriangles, simplifyPart} from './simplifyPart.js';
import {
  computeSignedVolume,
  createFace,
  createSphereMesh,
} from './__fixtures__/testGeometry.js';

const DETAIL_LEVELS = [...Array(MAX_DETAIL_LEVEL + 1).keys()];

test('returns the mesh itself at level 0', () => {
  const mesh = createSphereMesh();
  expect(simplifyPart(mesh, 0)).toBe(mesh);
});

test('keeps the volume of a sphere with a tenth of its triangles', () => {
  const mesh = createSphereMesh();
  const simplified = simplifyPart(mesh, 6);
  expect(simplified.triangleCount).toBeLessThan(mesh.triangleCount / 10);
  expect(
    computeSignedVolume(simplified) / computeSignedVolume(mesh),
  ).toBeGreaterThan(0.95);
});

test('keeps a thin pin solid at a tolerance above its diameter', () => {
  const mesh = buildPartMesh([
    createFace(new CylinderGeometry(0.001, 0.001, 0.1, 64)),
  ]);
  expect(
    computeSignedVolume(simplifyPart(mesh, 10)) / computeSignedVolume(mesh),
  ).toBeGreaterThan(0.5);
});

test('never removes a part, however small', () => {
  const mesh = createSphereMesh({radiusMeters: 0.0002});
  const counts = DETAIL_LEVELS.map(
    level => simplifyPart(mesh, level).triangleCount,
  );
  expect(Math.min(...counts)).toBeGreaterThan(0);
});

test('ends with the bounding box', () => {
  const box = simplifyPart(
    createSphereMesh({radiusMeters: 1}),
    MAX_DETAIL_LEVEL,
  );
  expect(box.triangleCount).toBe(12);
  expect(computeSignedVolume(box)).toBeCloseTo(8, 2);
});

test('keeps the source triangle count', () => {
  const mesh = createSphereMesh();
  expect(simplifyPart(mesh, 6).sourceTriangleCount).toBe(mesh.triangleCount);
});

test('builds the triangle count that countTriangles returned', () => {
  const mesh = createSphereMesh();
  const counts = [2, 4].map(level => countTriangles(mesh, level));
  expect(simplifyPart(mesh, 4).triangleCount).toBe(counts[1]);
});
