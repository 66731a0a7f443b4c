import {MathUtils, TextureInfo} from '@gltf-transform/core';
import {Color, Matrix3, Matrix4} from 'three';
import {isTriangleMode, listPrimitiveIndices} from './listPrimitiveIndices.js';

const IDENTITY = new Matrix4();
const WHITE = [1, 1, 1, 1];
const WRAP_NAMES = {
  [TextureInfo.WrapMode.CLAMP_TO_EDGE]: 'clamp',
  [TextureInfo.WrapMode.MIRRORED_REPEAT]: 'mirror',
  [TextureInfo.WrapMode.REPEAT]: 'repeat',
};

/**
 * Converts a glTF primitive to the input of `buildPartMesh`, transformed by
 * `nodeToPartMatrix`. A textured face also gets `texture`.
 */
export function readPrimitive(primitive, nodeToPartMatrix) {
  const positions = readFloats(primitive.getAttribute('POSITION'));
  const indices = listPrimitiveIndices(primitive, positions.length / 3);
  const normalAccessor = primitive.getAttribute('NORMAL');
  const hasNormals = normalAccessor?.getArray().length === positions.length;
  // Onshape writes sRGB values here, and alpha without `alphaMode: BLEND`.
  const color = primitive.getMaterial()?.getBaseColorFactor() ?? WHITE;
  const result = {
    isFace: isTriangleMode(primitive.getMode()),
    positions,
    normals: hasNormals ? readFloats(normalAccessor) : null,
    indices,
    color,
    vertexColors: readVertexColors(primitive.getAttribute('COLOR_0'), color),
    texture: readTexture(primitive),
    isSingleSided: primitive.getMaterial()?.getDoubleSided() === false,
  };
  return nodeToPartMatrix.equals(IDENTITY)
    ? result
    : transformPrimitive(result, nodeToPartMatrix);
}

function readFloats(accessor) {
  const array = accessor.getArray();
  if (!accessor.getNormalized()) {
    return array;
  }
  const componentType = accessor.getComponentType();
  return Float32Array.from(array, value =>
    MathUtils.decodeNormalizedInt(value, componentType),
  );
}

function transformVectors(vectors, {elements}) {
  const result = new Float64Array(vectors.length);
  for (let offset = 0; offset < vectors.length; offset += 3) {
    for (let axis = 0; axis < 3; axis++) {
      result[offset + axis] =
        elements[axis] * vectors[offset] +
        elements[axis + 4] * vectors[offset + 1] +
        elements[axis + 8] * vectors[offset + 2] +
        elements[axis + 12];
    }
  }
  return result;
}

function transformPrimitive(primitive, matrix) {
  const {positions, normals, indices} = primitive;
  const normalMatrix = new Matrix4().setFromMatrix3(
    new Matrix3().getNormalMatrix(matrix),
  );
  return {
    ...primitive,
    positions: transformVectors(positions, matrix),
    normals: normals && transformVectors(normals, normalMatrix),
    // A mirror makes triangles clockwise; reversing the list restores them.
    indices: matrix.determinant() < 0 ? indices.reverse() : indices,
  };
}

function readVertexColors(accessor, baseColor) {
  if (!accessor) {
    return null;
  }
  const vertexColors = new Float32Array(accessor.getCount() * 4);
  const color = new Color();
  for (let vertex = 0; vertex < accessor.getCount(); vertex++) {
    const rgba = accessor.getElement(vertex, [...WHITE]);
    color.fromArray(rgba).convertLinearToSRGB().toArray(rgba);
    vertexColors.set(
      rgba.map((value, channel) => value * baseColor[channel]),
      vertex * 4,
    );
  }
  return vertexColors;
}

function readTexture(primitive) {
  const material = primitive.getMaterial();
  const info = material?.getBaseColorTextureInfo();
  if (!info) {
    return null;
  }
  const transform = info.getExtension('KHR_texture_transform');
  const uvSet = transform?.getTexCoord() ?? info.getTexCoord();
  const uvAccessor = primitive.getAttribute(`TEXCOORD_${uvSet}`);
  if (!uvAccessor) {
    return null;
  }
  const uvs = new Float32Array(readFloats(uvAccessor));
  return {
    imageBytes: material.getBaseColorTexture().getImage(),
    uvs: transform ? transformUvs(uvs, transform) : uvs,
    wrapS: WRAP_NAMES[info.getWrapS()],
    wrapT: WRAP_NAMES[info.getWrapT()],
    alphaMode: material.getAlphaMode(),
    alphaCutoff: material.getAlphaCutoff(),
  };
}

/** Applies KHR_texture_transform in place: scale, rotation, then offset. */
function transformUvs(uvs, transform) {
  const [offsetU, offsetV] = transform.getOffset();
  const [scaleU, scaleV] = transform.getScale();
  const cosine = Math.cos(transform.getRotation());
  const sine = Math.sin(transform.getRotation());
  for (let offset = 0; offset < uvs.length; offset += 2) {
    const u = uvs[offset] * scaleU;
    const v = uvs[offset + 1] * scaleV;
    uvs[offset] = offsetU + cosine * u + sine * v;
    uvs[offset + 1] = offsetV - sine * u + cosine * v;
  }
  return uvs;
}
