import {deserialize, serialize} from 'node:v8';
import {MathUtils, Matrix4, Vector3} from 'three';
import {getCachedBytes} from '../../../../dev/onshape/diskCache.js';
import {hashSources} from '../../../../dev/onshape/hashSources.js';
import {deriveId} from '../../../../dev/onshape/ids.js';
import {convertToMeters} from '../../../../dev/onshape/samples/authoring.js';
import {
  loadKernel,
  meshSolid,
} from '../../../../dev/onshape/samples/shapes/defineShape.js';
import {listEntities} from './listEntities.js';
import {buildSolid} from './solids.js';

const SOURCE_HASH = hashSources(import.meta.url);

/**
 * Resolves with `computeResult(...solids)` for the replicad solids of `designs`.
 * The result is cached on disk under `designs` and `cacheKey`, which must identify
 * the computation and its other inputs.
 */
export async function queryKernel(designs, cacheKey, computeResult) {
  const fileName = `${deriveId(SOURCE_HASH, designs, cacheKey)}.oracle`;
  const bytes = await getCachedBytes(fileName, async () => {
    await loadKernel();
    return serialize(computeResult(...designs.map(buildSolid)));
  });
  return deserialize(bytes);
}

/**
 * Resolves with `{design, faces, entities, volumeCubicMeters, designToPartMatrix}`:
 * the kernel's mesh and exact geometry (see listEntities) in the part frame.
 */
export async function loadKernelPart(design) {
  const part = await queryKernel([design], 'part', solid => ({
    ...meshSolid(solid, design.meshOptions),
    entities: listEntities(solid),
  }));
  const {axis, angleDegrees, translation} = design.studioPose;
  return {
    ...part,
    design,
    entities: part.entities.map(entity => ({
      ...entity,
      origin: new Vector3(...entity.origin),
      direction: entity.direction && new Vector3(...entity.direction),
    })),
    designToPartMatrix: new Matrix4()
      .makeRotationAxis(new Vector3(...axis), MathUtils.degToRad(angleDegrees))
      .setPosition(...translation.map(convertToMeters)),
  };
}
