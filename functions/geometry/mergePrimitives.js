import {normalizeVectors} from './generateNormals.js';

function concatenateArrays(ArrayType, arrays) {
  const result = new ArrayType(
    arrays.reduce((total, array) => total + array.length, 0),
  );
  let offset = 0;
  for (const array of arrays) {
    result.set(array, offset);
    offset += array.length;
  }
  return result;
}

/**
 * Joins quantized triangle primitives and line primitives into one vertex list.
 * `primitiveIndices` records the primitive that each vertex came from.
 */
export function mergePrimitives(surfaces, curves) {
  const primitives = [
    ...surfaces,
    ...curves.map(curve => ({
      ...curve,
      normals: new Float32Array(curve.gridPositions.length),
    })),
  ];
  const concatenateField = (ArrayType, field) =>
    concatenateArrays(
      ArrayType,
      primitives.map(primitive => primitive[field]),
    );
  const colors = concatenateField(Uint32Array, 'colors');
  const indices = concatenateField(Uint32Array, 'indices');
  const primitiveIndices = new Uint32Array(colors.length);

  let vertexStart = 0;
  let indexOffset = 0;
  primitives.forEach((primitive, primitiveIndex) => {
    const indexEnd = indexOffset + primitive.indices.length;
    while (indexOffset < indexEnd) {
      indices[indexOffset++] += vertexStart;
    }
    const vertexEnd = vertexStart + primitive.colors.length;
    primitiveIndices.fill(primitiveIndex, vertexStart, vertexEnd);
    vertexStart = vertexEnd;
  });

  const cornerCount = surfaces.reduce(
    (total, surface) => total + surface.indices.length,
    0,
  );
  return {
    gridPositions: concatenateField(Uint16Array, 'gridPositions'),
    normals: normalizeVectors(concatenateField(Float32Array, 'normals')),
    colors,
    primitiveIndices,
    surfaceCount: surfaces.length,
    indices: indices.subarray(0, cornerCount),
    curveIndices: indices.subarray(cornerCount),
  };
}
