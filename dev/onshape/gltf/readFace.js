import {BufferAttribute, Matrix3} from 'three';

/** Returns an accessor's values as floats, with quantization undone. */
function readFloats(accessor) {
  if (!accessor) {
    return undefined;
  }
  const values = new Float32Array(accessor.getArray());
  if (accessor.getNormalized()) {
    const element = [];
    for (let index = 0; index < accessor.getCount(); index++) {
      accessor.getElement(index, element);
      values.set(element, index * element.length);
    }
  }
  return values;
}

function readTexture(material) {
  const texture = material.getBaseColorTexture();
  if (!texture) {
    return undefined;
  }
  const textureInfo = material.getBaseColorTextureInfo();
  const transform = textureInfo.getExtension('KHR_texture_transform');
  return {
    bytes: texture.getImage(),
    mimeType: texture.getMimeType(),
    wrapS: textureInfo.getWrapS(),
    wrapT: textureInfo.getWrapT(),
    uvSetIndex: transform?.getTexCoord() ?? textureInfo.getTexCoord(),
    transform: transform && {
      offset: transform.getOffset(),
      rotation: transform.getRotation(),
      scale: transform.getScale(),
    },
  };
}

export function readMaterial(material) {
  const alphaMode = material.getAlphaMode();
  return {
    color: material.getBaseColorFactor(),
    doubleSided: material.getDoubleSided(),
    alphaMode: alphaMode === 'OPAQUE' ? undefined : alphaMode,
    alphaCutoff: alphaMode === 'MASK' ? material.getAlphaCutoff() : undefined,
    texture: readTexture(material),
  };
}

/** Copies a glTF-Transform primitive into a face, transformed by `matrix`. */
export function readFace(primitive, matrix, material) {
  const positions = readFloats(primitive.getAttribute('POSITION'));
  new BufferAttribute(positions, 3).applyMatrix4(matrix);

  const normals = readFloats(primitive.getAttribute('NORMAL'));
  if (normals) {
    const normalMatrix = new Matrix3().getNormalMatrix(matrix);
    new BufferAttribute(normals, 3).applyNormalMatrix(normalMatrix);
  }

  const uvSetIndex = material.texture?.uvSetIndex ?? 0;
  const colors = primitive.getAttribute('COLOR_0');
  const indices = primitive.getIndices();
  return {
    mode: primitive.getMode(),
    positions,
    normals,
    uvs: readFloats(primitive.getAttribute(`TEXCOORD_${uvSetIndex}`)),
    colors: colors && {
      values: readFloats(colors),
      itemSize: colors.getElementSize(),
    },
    indices: indices && new Uint32Array(indices.getArray()),
    material,
  };
}
