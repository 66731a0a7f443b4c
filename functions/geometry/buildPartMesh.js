import {
  CURVE_NORMAL,
  getIndexArrayType,
  VERTEX_STRIDE,
} from '../shared/geometryPackage.js';
import {computeShapeSignature} from './computeShapeSignature.js';
import {findCadFaces} from './findCadFaces.js';
import {findFirstOccurrences} from './findFirstOccurrences.js';
import {generateNormals} from './generateNormals.js';
import {hasOnlyCracks} from './hasOnlyCracks.js';
import {mergePrimitives} from './mergePrimitives.js';
import {getNextCorner} from './pairHalfEdges.js';
import {
  computeGrid,
  encodeColor,
  encodeNormal,
  quantizePositions,
} from './quantization.js';

// An encoded vertex is three 32-bit words: x and y, z and normal, colour.
const ENCODED_STRIDE = 3;

/**
 * Builds a PartGeometry without its BVH. `faces` are triangle primitives and
 * `curves` are line primitives: `{positions, normals?, indices, color,
 * vertexColors?}`, in metres, with sRGB colours as `[r, g, b, a]` in 0..1.
 */
export function buildPartMesh(faces, curves = []) {
  const grid = computeGrid(
    [...faces, ...curves].map(({positions}) => positions),
  );
  const surfaces = faces.map(face => {
    const surface = quantizePrimitive(face, grid);
    return face.normals
      ? {...surface, normals: face.normals}
      : generateNormals(surface);
  });
  const {mesh, cadFaces} = encodeMesh(
    surfaces,
    curves.map(curve => quantizePrimitive(curve, grid)),
    grid,
  );
  const {isClosed} = mesh;
  const isTextured = faces.some(face => face.texture);
  return {
    ...grid,
    ...mesh,
    sourceTriangleCount: mesh.triangleCount,
    shapeSignature: computeShapeSignature(faces, {...grid, cadFaces, isClosed}),
    isTextured,
    // Onshape draws a surface from both sides, whatever its export says. Only
    // an image, which would be mirrored, is hidden from behind.
    isSingleSided:
      isTextured && !isClosed && faces.every(face => face.isSingleSided),
  };
}

function quantizePrimitive({positions, indices, color, vertexColors}, grid) {
  const colors = new Uint32Array(positions.length / 3).fill(encodeColor(color));
  if (vertexColors) {
    for (let vertex = 0; vertex < colors.length; vertex++) {
      colors[vertex] = encodeColor(
        vertexColors.slice(vertex * 4, vertex * 4 + 4),
      );
    }
  }
  return {gridPositions: quantizePositions(positions, grid), colors, indices};
}

/**
 * Encodes quantized primitives as `mesh`, the arrays of a PartGeometry. Also
 * returns `cadFaces`, the result of `findCadFaces`.
 */
export function encodeMesh(surfaces, curves, {quantizationStep}) {
  const merged = mergePrimitives(surfaces, curves);
  const cadFaces = findCadFaces(merged);
  const encodedVertices = encodeVertices(merged);
  const {sourceVertices, indices, curveIndices, faceVertexEnds} =
    groupVerticesByFace(merged, cadFaces, encodedVertices);
  const vertexCount = sourceVertices.length;

  const vertexWords = new Uint32Array((vertexCount * VERTEX_STRIDE) / 2);
  const colorRuns = [];
  let isTranslucent = false;
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const source = sourceVertices[vertex] * ENCODED_STRIDE;
    vertexWords[vertex * 2] = encodedVertices[source];
    vertexWords[vertex * 2 + 1] = encodedVertices[source + 1];
    const color = encodedVertices[source + 2];
    if (vertex === 0 || color !== colorRuns[colorRuns.length - 1]) {
      colorRuns.push(0, color);
      isTranslucent ||= color >>> 24 < 0xff;
    }
    colorRuns[colorRuns.length - 2] = vertex + 1;
  }

  const IndexArray = getIndexArrayType(vertexCount);
  const {edgeCorners, openCorners} = cadFaces;
  const edgeIndices = new IndexArray(
    edgeCorners.length * 2 + curveIndices.length,
  );
  edgeCorners.forEach((corner, segment) => {
    edgeIndices[segment * 2] = indices[corner];
    edgeIndices[segment * 2 + 1] = indices[getNextCorner(corner)];
  });
  edgeIndices.set(curveIndices, edgeCorners.length * 2);

  const mesh = {
    vertexCount,
    triangleCount: indices.length / 3,
    vertices: new Uint16Array(vertexWords.buffer),
    indices: new IndexArray(indices),
    edgeIndices,
    faceVertexEnds: new Uint32Array(faceVertexEnds),
    colorRuns: new Uint32Array(colorRuns),
    isTranslucent,
    isClosed:
      indices.length > 0 &&
      hasOnlyCracks(merged, openCorners, quantizationStep),
  };
  return {mesh, cadFaces};
}

function encodeVertices(merged) {
  const {gridPositions, normals, colors, primitiveIndices, surfaceCount} =
    merged;
  const words = new Uint32Array(colors.length * ENCODED_STRIDE);
  for (let offset = 0; offset < words.length; offset += ENCODED_STRIDE) {
    const vertex = offset / ENCODED_STRIDE;
    const normal =
      primitiveIndices[vertex] >= surfaceCount
        ? CURVE_NORMAL
        : encodeNormal(
            normals[offset],
            normals[offset + 1],
            normals[offset + 2],
          );
    words[offset] = gridPositions[offset] | (gridPositions[offset + 1] << 16);
    words[offset + 1] = gridPositions[offset + 2] | (normal << 16);
    words[offset + 2] = colors[vertex];
  }
  return words;
}

function sortTrianglesByFace({triangleFaces, faceCount}) {
  const faceOffsets = new Uint32Array(faceCount + 1);
  for (const face of triangleFaces) {
    faceOffsets[face + 1]++;
  }
  for (let face = 0; face < faceCount; face++) {
    faceOffsets[face + 1] += faceOffsets[face];
  }
  const triangles = new Uint32Array(triangleFaces.length);
  for (let triangle = 0; triangle < triangles.length; triangle++) {
    triangles[faceOffsets[triangleFaces[triangle]]++] = triangle;
  }
  return triangles;
}

/** Lists each face's distinct vertices in turn. Curves form one last group. */
function groupVerticesByFace(merged, cadFaces, encodedVertices) {
  const distinctVertices = findFirstOccurrences(
    encodedVertices,
    ENCODED_STRIDE,
  );
  const targetVertices = new Int32Array(distinctVertices.length).fill(-1);
  const sourceVertices = [];
  const faceVertexEnds = [];

  function addVertex(vertex, face) {
    const source = distinctVertices[vertex];
    const faceStart = face === 0 ? 0 : faceVertexEnds[face - 1];
    if (targetVertices[source] < faceStart) {
      targetVertices[source] = sourceVertices.length;
      faceVertexEnds[face] = sourceVertices.push(source);
    }
    return targetVertices[source];
  }

  const indices = new Uint32Array(merged.indices.length);
  for (const triangle of sortTrianglesByFace(cadFaces)) {
    const face = cadFaces.triangleFaces[triangle];
    for (let corner = triangle * 3; corner < triangle * 3 + 3; corner++) {
      indices[corner] = addVertex(merged.indices[corner], face);
    }
  }
  const curveIndices = merged.curveIndices.map(vertex =>
    addVertex(vertex, cadFaces.faceCount),
  );
  return {sourceVertices, indices, curveIndices, faceVertexEnds};
}
