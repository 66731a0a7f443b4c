import {
  getPaddedByteLength,
  readContainer,
  writeContainer,
} from './binaryContainer.js';
import {migrateGeometryPackage} from './migrateGeometryPackage.js';

/**
 * One part's mesh at one detail level. A point in the part's frame, in metres, is
 * `boundsMin + gridPoint * quantizationStep`.
 *
 * @typedef {object} PartGeometry
 * @property {number} vertexCount
 * @property {number} triangleCount
 * @property {number} sourceTriangleCount Before simplification.
 * @property {number[]} boundsMin In the part's frame, in metres.
 * @property {number[]} boundsMax
 * @property {number} quantizationStep Metres for each grid unit.
 * @property {Uint16Array} vertices Grid x, y, z and the octahedral normal.
 * @property {Uint16Array | Uint32Array} indices Triangles, in BVH order.
 * @property {Uint16Array | Uint32Array} edgeIndices Segments of CAD edges, then of curves.
 * @property {Uint32Array} faceVertexEnds The end vertex index of each CAD face.
 * @property {Uint32Array} colorRuns Pairs of an end vertex index and an sRGB RGBA colour.
 * @property {Uint32Array} bvhNodes three-mesh-bvh's serialized root, in grid units.
 * @property {?object} shapeSignature The input of `findShapeMotion`.
 * @property {boolean} isTranslucent
 * @property {boolean} isClosed Whether it encloses a volume.
 * @property {boolean} isTextured Whether its export has a mesh texture.
 * @property {boolean} isSingleSided
 */

// docs/formats.md describes the package.
const FORMAT = {
  magic: 'DFGP',
  version: 2,
  migrations: {1: migrateGeometryPackage},
};
const FRAME_STRIDE = 7;
const COUNT_STRIDE = 7;
const SIGNATURE_STRIDE = 26;
const RANGE_STRIDE = 6;
const TRANSLUCENT_FLAG = 1;
const CLOSED_FLAG = 2;
const TEXTURED_FLAG = 4;
const SINGLE_SIDED_FLAG = 8;
const ARRAY_FIELDS = [
  'vertices',
  'indices',
  'edgeIndices',
  'faceVertexEnds',
  'colorRuns',
  'bvhNodes',
];

/** Uint16 values in one vertex: x, y, z and the octahedral normal. */
export const VERTEX_STRIDE = 4;

/** The normal of a curve's vertex. No direction encodes to it. */
export const CURVE_NORMAL = 0x8080;

/** Values for each face in `faceShapes`: x, y, z, radius and root of area. */
export const FACE_SHAPE_STRIDE = 5;
export const FACE_SHAPE_UNIT_METERS = 0.00001;

/** Names one part of one state of a Part Studio. */
export function getGeometryKey(studioKey, partId) {
  return `${studioKey}:${partId}`;
}

/** WebGL 2 reserves the 16-bit index 65,535 for primitive restart. */
export function getIndexArrayType(vertexCount) {
  return vertexCount <= 0xffff ? Uint16Array : Uint32Array;
}

/** Returns the total size of the mesh arrays of a PartGeometry. */
export function getGeometryByteLength(geometry) {
  return (
    geometry.vertices.byteLength +
    geometry.indices.byteLength +
    geometry.edgeIndices.byteLength +
    geometry.faceVertexEnds.byteLength +
    geometry.colorRuns.byteLength +
    geometry.bvhNodes.byteLength
  );
}

/**
 * Serializes `[{key, detailLevel, geometry}]`. `geometry` is a PartGeometry, or
 * null for a part whose export holds no usable geometry.
 */
export function writeGeometryPackage(entries) {
  const parts = entries.filter(entry => entry.geometry);
  const geometries = parts.map(part => part.geometry);
  const signatures = geometries
    .map(geometry => geometry.shapeSignature)
    .filter(Boolean);
  const arrays = {
    frames: new Float64Array(
      geometries.flatMap(({boundsMin, boundsMax, quantizationStep}) => [
        ...boundsMin,
        ...boundsMax,
        quantizationStep,
      ]),
    ),
    counts: new Uint32Array(
      geometries.flatMap(geometry => [
        ...ARRAY_FIELDS.map(field => geometry[field].length),
        geometry.sourceTriangleCount,
      ]),
    ),
    flags: Uint8Array.from(
      geometries,
      ({isTranslucent, isClosed, isTextured, isSingleSided}) =>
        (isTranslucent ? TRANSLUCENT_FLAG : 0) |
        (isClosed ? CLOSED_FLAG : 0) |
        (isTextured ? TEXTURED_FLAG : 0) |
        (isSingleSided ? SINGLE_SIDED_FLAG : 0),
    ),
    detailLevels: Uint8Array.from(parts, part => part.detailLevel),
    signatures: new Float64Array(
      signatures.flatMap(signature => [
        signature.areaSquareMeters,
        signature.volumeCubicMeters,
        ...signature.centroid,
        ...signature.principalMoments,
        ...signature.principalAxes.flat(),
        ...signature.faceOrientations,
      ]),
    ),
    principalRanges: new Float64Array(
      signatures.flatMap(
        signature => signature.principalRanges ?? Array(RANGE_STRIDE).fill(NaN),
      ),
    ),
    faceShapeLengths: Uint32Array.from(
      geometries,
      geometry => geometry.shapeSignature?.faceShapes.length ?? 0,
    ),
    faceShapes: signatures.map(signature => signature.faceShapes),
  };
  for (const field of ARRAY_FIELDS) {
    arrays[field] = geometries.map(geometry => geometry[field]);
  }
  const header = {
    keys: parts.map(part => part.key),
    emptyKeys: entries.filter(entry => !entry.geometry).map(entry => entry.key),
  };
  return writeContainer({...FORMAT, header, arrays});
}

function createViewReader({buffer, byteOffset}) {
  let nextByteOffset = byteOffset;
  return function readView(ArrayType, length) {
    const view = new ArrayType(buffer, nextByteOffset, length);
    nextByteOffset += getPaddedByteLength(view);
    return view;
  };
}

function readVector(values, offset) {
  return [values[offset], values[offset + 1], values[offset + 2]];
}

// On Hermes, Array.from of a subarray costs more than the rest of a signature.
function readNumbers(values, offset, count) {
  const numbers = Array(count);
  for (let i = 0; i < count; i++) {
    numbers[i] = values[offset + i];
  }
  return numbers;
}

/** Null for a part that was prepared before signatures had `principalRanges`. */
function readPrincipalRanges(principalRanges, signatureIndex) {
  const offset = signatureIndex * RANGE_STRIDE;
  return Number.isFinite(principalRanges?.[offset])
    ? readNumbers(principalRanges, offset, RANGE_STRIDE)
    : null;
}

function createSignatureReader({signatures, principalRanges, faceShapes}) {
  const readFaceShapes = createViewReader(faceShapes);
  let signatureCount = 0;
  return function readSignature(faceShapeLength) {
    if (faceShapeLength === 0) {
      return null;
    }
    const index = signatureCount++;
    const offset = index * SIGNATURE_STRIDE;
    return {
      areaSquareMeters: signatures[offset],
      volumeCubicMeters: signatures[offset + 1],
      centroid: readVector(signatures, offset + 2),
      principalMoments: readVector(signatures, offset + 5),
      principalAxes: [
        readVector(signatures, offset + 8),
        readVector(signatures, offset + 11),
        readVector(signatures, offset + 14),
      ],
      principalRanges: readPrincipalRanges(principalRanges, index),
      faceOrientations: readNumbers(signatures, offset + 17, 9),
      faceShapes: readFaceShapes(Int32Array, faceShapeLength),
    };
  };
}

/** Returns the entries of a package. Their arrays are views of `bytes`. */
export function readGeometryPackage(bytes) {
  const {header, arrays} = readContainer(bytes, FORMAT);
  const {frames, counts, flags, detailLevels} = arrays;
  const [readVertices, readIndices, readEdges, readFaces, readColors, readBvh] =
    ARRAY_FIELDS.map(field => createViewReader(arrays[field]));
  const readSignature = createSignatureReader(arrays);

  const parts = header.keys.map((key, index) => {
    const frame = index * FRAME_STRIDE;
    const count = index * COUNT_STRIDE;
    const vertexCount = counts[count] / VERTEX_STRIDE;
    const IndexArray = getIndexArrayType(vertexCount);
    const geometry = {
      vertexCount,
      triangleCount: counts[count + 1] / 3,
      sourceTriangleCount: counts[count + 6],
      boundsMin: readVector(frames, frame),
      boundsMax: readVector(frames, frame + 3),
      quantizationStep: frames[frame + 6],
      vertices: readVertices(Uint16Array, counts[count]),
      indices: readIndices(IndexArray, counts[count + 1]),
      edgeIndices: readEdges(IndexArray, counts[count + 2]),
      faceVertexEnds: readFaces(Uint32Array, counts[count + 3]),
      colorRuns: readColors(Uint32Array, counts[count + 4]),
      bvhNodes: readBvh(Uint32Array, counts[count + 5]),
      shapeSignature: readSignature(arrays.faceShapeLengths[index]),
      isTranslucent: (flags[index] & TRANSLUCENT_FLAG) !== 0,
      isClosed: (flags[index] & CLOSED_FLAG) !== 0,
      isTextured: (flags[index] & TEXTURED_FLAG) !== 0,
      isSingleSided: (flags[index] & SINGLE_SIDED_FLAG) !== 0,
    };
    return {key, detailLevel: detailLevels[index], geometry};
  });
  return parts.concat(
    header.emptyKeys.map(key => ({key, detailLevel: 0, geometry: null})),
  );
}
