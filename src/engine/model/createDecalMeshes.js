import {BufferAttribute, Mesh, NoColorSpace, Vector3} from 'three';
import {createDrawObject} from './drawObject';
import {copyIndices} from './mergeBatch';
import {ALPHA_MODES, ShaderPass, WRAP_MODES} from './shaders/declarations';

/**
 * One mesh for each decal image. Its vertices read the records of their parts,
 * so a decal moves, hides and explodes with its part.
 */
export function createDecalMeshes(decals, {partTable, materials, restBounds}) {
  const decalsByImage = new Map();
  for (const decal of sortOpaqueFirst(decals, isOpaqueDecal)) {
    const {geometryIndex, imagePath} = decal;
    if (
      partTable.geometries[geometryIndex] &&
      partTable.partCounts[geometryIndex]
    ) {
      const imageDecals = decalsByImage.get(imagePath) ?? [];
      imageDecals.push(decal);
      decalsByImage.set(imagePath, imageDecals);
    }
  }
  const decalGroups = sortOpaqueFirst([...decalsByImage.values()], group =>
    group.every(isOpaqueDecal),
  );
  return decalGroups.map(imageDecals => {
    const {texture} = imageDecals[0];
    // The shader takes sRGB values, so the sampler must not decode them.
    texture.colorSpace = NoColorSpace;
    const material = materials.createMaterial(ShaderPass.DECALS, {
      decalImage: {value: texture},
    });
    return createDrawObject(Mesh, {
      material,
      ...mergeDecals(imageDecals, partTable),
      modelCenter: restBounds.getCenter(new Vector3()),
    });
  });
}

function isOpaqueDecal(decal) {
  return decal.alphaMode === 'OPAQUE';
}

// Decals are drawn in order of creation and write no depth, so an opaque one
// drawn later would cover a translucent face in front of it.
function sortOpaqueFirst(items, isOpaque) {
  return [...items.filter(isOpaque), ...items.filter(item => !isOpaque(item))];
}

function mergeDecals(decals, {geometries, partCounts, firstRecords}) {
  const getPartCount = decal => partCounts[decal.geometryIndex];
  const instanceCount = decals.map(getPartCount).reduce(getCommonDivisor);
  const sumOverCopies = getCount =>
    decals.reduce(
      (sum, decal) =>
        sum + (getCount(decal) * getPartCount(decal)) / instanceCount,
      0,
    );
  const vertexCount = sumOverCopies(decal => decal.positions.length / 3);
  const createAttribute = itemSize =>
    new BufferAttribute(new Float32Array(vertexCount * itemSize), itemSize);
  const attributes = {
    quantizedPoint: createAttribute(3),
    partNormal: createAttribute(3),
    uv: createAttribute(2),
    baseColor: createAttribute(4),
    modes: createAttribute(4),
    firstRecord: createAttribute(1),
  };
  const indices = new Uint32Array(sumOverCopies(decal => decal.indices.length));

  let vertexStart = 0;
  let indexStart = 0;
  for (const decal of decals) {
    const arrays = createVertexArrays(decal, geometries[decal.geometryIndex]);
    for (let first = 0; first < getPartCount(decal); first += instanceCount) {
      const vertexEnd = vertexStart + decal.positions.length / 3;
      for (const [name, array] of Object.entries(arrays)) {
        attributes[name].set(array, vertexStart * attributes[name].itemSize);
      }
      const firstRecord = firstRecords[decal.geometryIndex] + first;
      attributes.firstRecord.array.fill(firstRecord, vertexStart, vertexEnd);
      copyIndices(decal.indices, indices, indexStart, vertexStart);
      vertexStart = vertexEnd;
      indexStart += decal.indices.length;
    }
  }
  return {attributes, index: new BufferAttribute(indices, 1), instanceCount};
}

function createVertexArrays(decal, {boundsMin, quantizationStep}) {
  const {positions, normals, uvs, alphaCutoff = 0.5} = decal;
  const vertexCount = positions.length / 3;
  const modes = [
    WRAP_MODES.indexOf(decal.wrapS),
    WRAP_MODES.indexOf(decal.wrapT),
    ALPHA_MODES.indexOf(decal.alphaMode),
    alphaCutoff,
  ];
  return {
    // One step along the normal clears the rounding of the face underneath.
    quantizedPoint: positions.map(
      (value, i) => (value - boundsMin[i % 3]) / quantizationStep + normals[i],
    ),
    partNormal: normals,
    uv: uvs,
    baseColor: repeatValues(decal.color, vertexCount),
    modes: repeatValues(modes, vertexCount),
  };
}

function repeatValues(values, count) {
  const array = new Float32Array(values.length * count);
  array.set(values);
  for (let length = values.length; length < array.length; length *= 2) {
    array.copyWithin(length, 0, length);
  }
  return array;
}

function getCommonDivisor(a, b) {
  return b === 0 ? a : getCommonDivisor(b, a % b);
}
