import * as fc from 'fast-check';
import {PlaneGeometry} from 'three';
import {buildPartGeometry} from '../geometry/buildPartGeometry.js';
import {createFace} from '../geometry/__fixtures__/testGeometry.js';
import {readContainer, writeContainer} from './binaryContainer.js';
import {readGeometryPackage, writeGeometryPackage} from './geometryPackage.js';

const coordinates = fc
  .integer({min: -1000, max: 1000})
  .map(millimeters => millimeters / 1000);
const faces = fc
  .record({
    triangles: fc.array(fc.array(coordinates, {minLength: 9, maxLength: 9}), {
      minLength: 1,
    }),
    color: fc.constantFrom([1, 0, 0, 1], [0, 0, 1, 0.5]),
    texture: fc.constantFrom(null, {}),
  })
  .map(({triangles, ...face}) => ({
    ...face,
    positions: triangles.flat(),
    indices: [...Array(triangles.length * 3).keys()],
  }));

test('returns any parts that were written', () => {
  const entries = fc.record({
    key: fc.string(),
    detailLevel: fc.nat(16),
    geometry: fc
      .array(faces, {minLength: 1})
      .map(partFaces => buildPartGeometry(partFaces)),
  });
  fc.assert(
    fc.property(fc.array(entries, {maxLength: 4}), parts => {
      expect(readGeometryPackage(writeGeometryPackage(parts))).toEqual(parts);
    }),
    {seed: 1, numRuns: 15},
  );
});

test('keeps the indices of a part with more than 65,535 vertices', () => {
  const geometry = buildPartGeometry([
    createFace(new PlaneGeometry(1, 1, 255, 255)),
  ]);
  const [entry] = readGeometryPackage(
    writeGeometryPackage([{key: 'large', detailLevel: 0, geometry}]),
  );
  expect(entry.geometry.indices).toBeInstanceOf(Uint32Array);
  expect(entry.geometry.indices.includes(256 * 256 - 1)).toBe(true);
});

test('drops the failed parts of a version 1 package', () => {
  const format = {magic: 'DFGP', version: 2};
  const {arrays} = readContainer(writeGeometryPackage([]), format);
  const header = {keys: [], failedKeys: ['linked']};
  expect(
    readGeometryPackage(
      writeContainer({...format, version: 1, header, arrays}),
    ),
  ).toEqual([]);
});

test('reads and repacks a part that was stored without principalRanges', () => {
  const format = {magic: 'DFGP', version: 2};
  const geometry = buildPartGeometry([createFace(new PlaneGeometry(2, 1))]);
  const {header, arrays} = readContainer(
    writeGeometryPackage([{key: 'plate', detailLevel: 0, geometry}]),
    format,
  );
  delete arrays.principalRanges;

  const entries = readGeometryPackage(
    writeContainer({...format, header, arrays}),
  );
  const [entry] = readGeometryPackage(writeGeometryPackage(entries));

  expect(entry.geometry.shapeSignature).toEqual({
    ...geometry.shapeSignature,
    principalRanges: null,
  });
});

test('records a failed part', () => {
  const entries = [{key: 'failed', detailLevel: 0, geometry: null}];
  expect(readGeometryPackage(writeGeometryPackage(entries))).toEqual(entries);
});
