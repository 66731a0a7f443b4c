import {groupBy, sumBy} from 'es-toolkit';

const TRIANGLES_MODE = 4;

function concatenateFloats(arrays) {
  const result = new Float32Array(sumBy(arrays, array => array.length));
  let offset = 0;
  for (const array of arrays) {
    result.set(array, offset);
    offset += array.length;
  }
  return result;
}

/** Textures, vertex colours and other topologies each keep a primitive. */
function getAppearanceKey(face, faceIndex) {
  const {mode = TRIANGLES_MODE, indices, normals, colors, material} = face;
  const canJoin =
    mode === TRIANGLES_MODE &&
    indices &&
    normals &&
    !colors &&
    !material.texture;
  return canJoin
    ? `${material.color} ${material.alphaMode}`
    : `face ${faceIndex}`;
}

function joinGroup(faces) {
  const indices = new Uint32Array(sumBy(faces, face => face.indices.length));
  let offset = 0;
  let vertexStart = 0;
  for (const face of faces) {
    for (const index of face.indices) {
      indices[offset++] = vertexStart + index;
    }
    vertexStart += face.positions.length / 3;
  }
  return {
    mode: TRIANGLES_MODE,
    positions: concatenateFloats(faces.map(face => face.positions)),
    normals: concatenateFloats(faces.map(face => face.normals)),
    indices,
    material: faces[0].material,
  };
}

/**
 * Joins a part's faces into one primitive for each appearance. Faces keep their
 * own vertices, so each is a disconnected group of indices.
 */
export function joinFaces(faces) {
  return Object.values(groupBy(faces, getAppearanceKey)).map(group =>
    group.length === 1 ? group[0] : joinGroup(group),
  );
}
