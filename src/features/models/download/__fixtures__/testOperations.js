import {writeDecalPackage} from 'dryfit-functions/shared/decalPackage';
import {BUILT_DETAIL_LEVELS} from 'dryfit-functions/shared/detailLevels';
import {sum} from 'es-toolkit';
import {encodeGeometry} from '../../../../../functions/geometry/encodeGeometry';
import {createBoxGeometry} from '../../../../engine/model/__fixtures__/testModels';
import {createPlaneMapping} from './testMappings';

export const IMAGE_BYTES = Buffer.from('image bytes');

// The budget holds 10,000 instances at full detail.
const SOURCE_TRIANGLE_COUNT = 100;
const BOX = createBoxGeometry([1, 1, 1]);
const TEXTURE = {
  imageName: 'texture.png',
  positions: Float32Array.of(0, 0, 0, 1, 0, 0, 0, 1, 0),
  normals: Float32Array.of(0, 0, 1, 0, 0, 1, 0, 0, 1),
  uvs: Float32Array.of(0, 1, 1, 1, 0, 0),
  indices: Uint32Array.of(0, 1, 2),
  wrapS: 'repeat',
  wrapT: 'repeat',
  alphaMode: 'MASK',
  alphaCutoff: 0.25,
  color: [1, 1, 1, 1],
};

function createImage(name) {
  return {name, base64: IMAGE_BYTES.toString('base64')};
}

function countTriangles(detailLevel) {
  return Math.ceil(SOURCE_TRIANGLE_COUNT / 2 ** (detailLevel / 2));
}

function createEntry(partId, detailLevel) {
  const triangleCount = countTriangles(detailLevel);
  const indices = Uint16Array.from(
    {length: triangleCount * 3},
    (_, corner) => BOX.indices[corner] ?? 0,
  );
  const geometry = {
    ...BOX,
    isTextured: partId === 'textured',
    indices,
    triangleCount,
    sourceTriangleCount: SOURCE_TRIANGLE_COUNT,
  };
  return {
    partId,
    detailLevel,
    geometry: partId === 'empty' ? null : encodeGeometry(geometry),
  };
}

function createTextures({studioKey}) {
  const entry = {
    key: `${studioKey}:textured`,
    decals: [TEXTURE],
    missingCount: 0,
  };
  return {
    packageBase64: Buffer.from(writeDecalPackage([entry])).toString('base64'),
    images: [createImage(TEXTURE.imageName)],
  };
}

/**
 * Stands in for the server. A part's id selects its content: 'empty', 'textured',
 * 'labelled' or 'missing' (a decal image). Every second level halves a part.
 */
export const TEST_OPERATIONS = {
  getGeometry({
    studio,
    partIds,
    instanceCounts,
    triangleShare,
    triangleAllowances,
  }) {
    const countDrawn = level => sum(instanceCounts) * countTriangles(level);
    const levels = BUILT_DETAIL_LEVELS.slice(
      BUILT_DETAIL_LEVELS.findIndex(
        level => countDrawn(level) <= triangleAllowances[level],
      ),
      BUILT_DETAIL_LEVELS.findIndex(
        level => countDrawn(level) <= triangleShare,
      ) + 1,
    );
    return {
      entries: partIds.flatMap(partId =>
        levels.map(level => createEntry(partId, level)),
      ),
      textures: partIds.includes('textured') ? createTextures(studio) : null,
      remainingBatches: [],
    };
  },

  getDecals({partIds}) {
    const mapping = createPlaneMapping(BOX.boundsMax[2]);
    const mappings = [
      {partId: 'labelled', mapping, imageName: 'label.png'},
      {partId: 'labelled2', mapping, imageName: 'label.png'},
      {partId: 'missing', mapping, imageName: null},
      {partId: 'missing', mapping: null, imageName: null},
    ];
    return {
      mappings: mappings.filter(({partId}) => partIds.includes(partId)),
      images: partIds.includes('labelled') ? [createImage('label.png')] : [],
    };
  },
};
