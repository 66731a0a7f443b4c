import {DataTexture, Matrix4, Vector3} from 'three';
import {buildPartGeometry} from '../../../../functions/geometry/buildPartGeometry';
import {createBatchedModel} from '../createBatchedModel';

const GRAY = [0.6, 0.6, 0.6, 1];

/** A PartGeometry: a box of `size` metres, centred on its origin and then moved by `matrix`. */
export function createBoxGeometry(
  size = [1, 1, 1],
  color = GRAY,
  matrix = new Matrix4(),
) {
  const faces = [0, 1, 2].flatMap(axis =>
    [-1, 1].map(sign => {
      const corners = [
        [-1, -sign],
        [1, -sign],
        [1, sign],
        [-1, sign],
      ];
      const positions = corners.flatMap(([u, v]) =>
        new Vector3()
          .setComponent(axis, sign)
          .setComponent((axis + 1) % 3, u)
          .setComponent((axis + 2) % 3, v)
          .multiply(new Vector3(...size).divideScalar(2))
          .applyMatrix4(matrix)
          .toArray(),
      );
      return createFace(positions, [0, 1, 2, 0, 2, 3], color);
    }),
  );
  return buildPartGeometry(faces);
}

/** A PartGeometry: a tube along Z, centred on its origin. Sizes in metres. */
export function createTubeGeometry({
  outerDiameter,
  innerDiameter,
  length,
  segmentCount = 32,
}) {
  const rings = [
    {radius: outerDiameter / 2, z: -length / 2},
    {radius: outerDiameter / 2, z: length / 2},
    {radius: innerDiameter / 2, z: length / 2},
    {radius: innerDiameter / 2, z: -length / 2},
  ];
  const faces = rings.map((ring, ringIndex) => {
    const positions = [];
    const indices = [];
    for (let i = 0; i < segmentCount; i++) {
      const angle = (2 * Math.PI * i) / segmentCount;
      for (const {radius, z} of [ring, rings[(ringIndex + 1) % 4]]) {
        positions.push(radius * Math.cos(angle), radius * Math.sin(angle), z);
      }
      const next = ((i + 1) % segmentCount) * 2;
      indices.push(i * 2, next, next + 1, i * 2, next + 1, i * 2 + 1);
    }
    return createFace(positions, indices, GRAY);
  });
  return buildPartGeometry(faces);
}

function createFace(positions, indices, color) {
  return {
    positions: new Float32Array(positions),
    indices: new Uint32Array(indices),
    color,
  };
}

/**
 * The input of createBatchedModel for `parts`. Each part has a `geometry` or a
 * box `size`, and a `matrix` or the `position` of its centre.
 */
export function createTestSource(parts) {
  const partGeometries = parts.map(
    ({size, geometry = createBoxGeometry(size)}) => geometry,
  );
  const geometries = Array.from(new Set(partGeometries));
  const matrixRows = parts.flatMap(
    ({position = [0, 0, 0], matrix = new Matrix4().setPosition(...position)}) =>
      matrix.clone().transpose().elements.slice(0, 12),
  );
  return {
    geometries,
    geometryIndices: new Uint32Array(
      partGeometries.map(geometry => geometries.indexOf(geometry)),
    ),
    partToModelMatrices: new Float32Array(matrixRows),
  };
}

/** Resolves with a BatchedModel of `parts`; see createTestSource. */
export function createTestModel(parts = [{}]) {
  return createBatchedModel(createTestSource(parts));
}

/** A decal of one triangle with a one-pixel texture, as setDecals takes it. */
export function createTestDecal(fields) {
  return {
    geometryIndex: 0,
    imagePath: 'decal.png',
    texture: Object.assign(new DataTexture(new Uint8Array(4), 1, 1), {
      needsUpdate: true,
    }),
    positions: new Float32Array([0, 0, 0.5, 0.1, 0, 0.5, 0, 0.1, 0.5]),
    normals: new Float32Array([0, 0, 1, 0, 0, 1, 0, 0, 1]),
    uvs: new Float32Array([0, 1, 1, 1, 0, 0]),
    indices: new Uint16Array([0, 1, 2]),
    wrapS: 'none',
    wrapT: 'none',
    alphaMode: 'BLEND',
    color: [1, 1, 1, 1],
    ...fields,
  };
}

/** An array of `values` (a Vector3 too) rounded to 0.1 mm, without negative zeros. */
export function roundValues(values) {
  return Array.from(values, value => Math.round(value * 1e4) / 1e4 + 0);
}
