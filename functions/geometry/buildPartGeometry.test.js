import * as fc from 'fast-check';
import {
  BoxGeometry,
  ConeGeometry,
  CylinderGeometry,
  PlaneGeometry,
  Vector3,
} from 'three';
import {mergeGeometries} from 'three/addons/utils/BufferGeometryUtils.js';
import {buildPartGeometry} from './buildPartGeometry.js';
import {
  computeSignedVolume,
  createFace,
  createSphereMesh,
  getVertexPoint,
  RED,
} from './__fixtures__/testGeometry.js';

function createBoxFace(fields) {
  return createFace(new BoxGeometry(1, 2, 3), fields);
}

function createAdjacentSquares(secondColor = RED) {
  return [
    createFace(new PlaneGeometry(1, 1)),
    createFace(new PlaneGeometry(1, 1).translate(1, 0, 0), {
      color: secondColor,
    }),
  ];
}

function countEdgeSegments(faces, curves) {
  return buildPartGeometry(faces, curves).edgeIndices.length / 2;
}

function decodeNormal({vertices}, vertex) {
  const [x, y] = Array.from(
    new Int8Array(vertices.buffer, vertex * 8 + 6, 2),
    value => value / 127,
  );
  const z = 1 - Math.abs(x) - Math.abs(y);
  const fold = Math.max(-z, 0);
  return new Vector3(x - Math.sign(x) * fold, y - Math.sign(y) * fold, z);
}

test('keeps positions within 0.05 mm on parts up to 2 m', () => {
  const points = fc.array(fc.double({min: 3, max: 5, noNaN: true}), {
    minLength: 3,
    maxLength: 3,
  });
  fc.assert(
    fc.property(points, point => {
      const positions = [...point, 3, 3, 3, 5, 5, 5];
      const geometry = buildPartGeometry([
        {positions, indices: [0, 1, 2], color: RED},
      ]);
      expect(
        getVertexPoint(geometry, 0).distanceTo(new Vector3(...point)),
      ).toBeLessThan(0.00005);
    }),
    {seed: 1, numRuns: 500},
  );
});

test('keeps normals within 1 degree', () => {
  const mesh = createSphereMesh({radiusMeters: 1, segmentCount: 40});
  const errorsRadians = Array.from({length: mesh.vertexCount}, (_, vertex) =>
    decodeNormal(mesh, vertex).angleTo(getVertexPoint(mesh, vertex)),
  );
  expect(Math.max(...errorsRadians)).toBeLessThan(Math.PI / 180);
});

test('keeps every triangle and its winding through the BVH build', () => {
  const geometry = buildPartGeometry([
    createFace(new BoxGeometry(1, 2, 3, 8, 8, 8)),
  ]);
  expect(computeSignedVolume(geometry)).toBeCloseTo(6, 3);
});

describe('CAD edges', () => {
  test('lie once between two tangent faces', () => {
    expect(countEdgeSegments(createAdjacentSquares())).toBe(7);
  });

  test('follow the creases of a box whose faces are merged', () => {
    expect(countEdgeSegments([createBoxFace()])).toBe(12);
  });

  test('follow the creases of a box without normals', () => {
    expect(countEdgeSegments([createBoxFace({normals: null})])).toBe(12);
  });

  test('leave out the seam of a cylinder', () => {
    expect(
      countEdgeSegments([createFace(new CylinderGeometry(1, 1, 1, 24))]),
    ).toBe(48);
  });

  test('leave out the lines to the apex of a cone', () => {
    expect(countEdgeSegments([createFace(new ConeGeometry(1, 3, 12))])).toBe(
      12,
    );
  });

  test('include the curves of a part without faces', () => {
    const curve = {
      positions: [0, 0, 0, 1, 0, 0, 1, 1, 0],
      indices: [0, 1, 1, 2],
      color: RED,
    };
    expect(countEdgeSegments([], [curve])).toBe(2);
  });
});

test('groups the vertices of a merged box into six faces', () => {
  expect([...buildPartGeometry([createBoxFace()]).faceVertexEnds]).toEqual([
    4, 8, 12, 16, 20, 24,
  ]);
});

test('keeps tangent faces of one primitive apart', () => {
  const squares = mergeGeometries([
    new PlaneGeometry(1, 1),
    new PlaneGeometry(1, 1).translate(1, 0, 0),
  ]);
  expect([...buildPartGeometry([createFace(squares)]).faceVertexEnds]).toEqual([
    4, 8,
  ]);
});

test('finds the three faces of a cylinder whose triangles share no vertex', () => {
  const cylinder = new CylinderGeometry(1, 1, 1, 24).toNonIndexed();
  cylinder.setIndex([...Array(cylinder.attributes.position.count).keys()]);
  expect(buildPartGeometry([createFace(cylinder)]).faceVertexEnds).toHaveLength(
    3,
  );
});

test('marks only the vertices of curves with the curve normal', () => {
  const curve = {positions: [0, 0, 0, 1, 0, 0], indices: [0, 1], color: RED};
  const {vertices} = buildPartGeometry(
    [createFace(new PlaneGeometry())],
    [curve],
  );
  expect([...vertices.filter((_, offset) => offset % 4 === 3)]).toEqual([
    0, 0, 0, 0, 0x8080, 0x8080,
  ]);
});

test('stores face colours as runs of vertices', () => {
  const {colorRuns} = buildPartGeometry(createAdjacentSquares([0, 0, 1, 1]));
  expect([...colorRuns]).toEqual([4, 0xff0000ff, 8, 0xffff0000]);
});

test('is translucent only if a face has alpha below 1', () => {
  expect(
    buildPartGeometry(createAdjacentSquares([1, 1, 1, 0.5])).isTranslucent,
  ).toBe(true);
  expect(buildPartGeometry(createAdjacentSquares()).isTranslucent).toBe(false);
});

test('is closed only without an open boundary', () => {
  expect(buildPartGeometry([createBoxFace()]).isClosed).toBe(true);
  expect(buildPartGeometry(createAdjacentSquares()).isClosed).toBe(false);
});

test.each([
  [0.00001, true],
  [0.0002, false],
])('a box with one face %f m away has isClosed: %s', (gapMeters, expected) => {
  const face = createFace(new BoxGeometry(0.1, 0.1, 0.1));
  for (let vertex = 0; vertex < 4; vertex++) {
    face.positions[vertex * 3] += gapMeters;
  }
  expect(buildPartGeometry([face]).isClosed).toBe(expected);
});

test('is closed with T-junctions between its faces', () => {
  const coarse = createFace(new BoxGeometry(0.1, 0.1, 0.1));
  const fine = createFace(new BoxGeometry(0.1, 0.1, 0.1, 2, 2, 2));
  const faces = [
    {...fine, indices: fine.indices.slice(0, 24)},
    {...coarse, indices: coarse.indices.slice(6)},
  ];
  expect(buildPartGeometry(faces).isClosed).toBe(true);
});

test('rejects a position that is not finite', () => {
  const face = createBoxFace();
  face.positions[4] = NaN;
  expect(() => buildPartGeometry([face])).toThrow(
    expect.objectContaining({code: 'model/corrupt-export'}),
  );
});
