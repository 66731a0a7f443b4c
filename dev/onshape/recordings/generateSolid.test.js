import {Box3, Triangle, Vector3} from 'three';
import {generateSolid} from './generateSolid.js';

const BOX = {centerMeters: [1, 2, 3], sizeMeters: [0.4, 0.1, 0.4], axis: 1};

function loadMesh(kind, complexity) {
  return generateSolid({...BOX, kind, complexity}).loadMesh();
}

function listTriangles({faces}) {
  return faces.flatMap(({positions, normals, indices}) =>
    Array.from({length: indices.length / 3}, (_, index) => ({
      corners: [0, 1, 2].map(corner =>
        new Vector3().fromArray(positions, 3 * indices[3 * index + corner]),
      ),
      normal: new Vector3().fromArray(normals, 3 * indices[3 * index]),
    })),
  );
}

describe.each(['plate', 'pulley', 'screw'])('a %s', kind => {
  test('has exactly one opposite for each half-edge', async () => {
    const edges = listTriangles(await loadMesh(kind, 0.5)).flatMap(
      ({corners}) =>
        corners.map((corner, index) => [
          corner.toArray(),
          corners[(index + 1) % 3].toArray(),
        ]),
    );
    const keys = new Set(edges.map(String));
    expect(keys.size).toBe(edges.length);
    expect(edges.filter(edge => !keys.has(`${edge.toReversed()}`))).toEqual([]);
  });

  test('has normals that agree with its winding', async () => {
    const cosines = listTriangles(await loadMesh(kind, 0.5)).map(
      ({corners, normal}) =>
        new Triangle(...corners).getNormal(new Vector3()).dot(normal),
    );
    expect(Math.min(...cosines)).toBeGreaterThan(0.9);
  });

  test('fills its box', async () => {
    const {min, max} = new Box3().setFromPoints(
      listTriangles(await loadMesh(kind, 0.5)).flatMap(({corners}) => corners),
    );
    expect([...min, ...max]).toEqual(
      [0.8, 1.95, 2.8, 1.2, 2.05, 3.2].map(value => expect.closeTo(value, 5)),
    );
  });
});

test('a plate with one hole has the volume of a box less a cylinder', async () => {
  const {volumeCubicMeters} = await loadMesh('plate', 0);
  expect(volumeCubicMeters).toBeCloseTo((0.16 - Math.PI * 0.088 ** 2) * 0.1, 4);
});
