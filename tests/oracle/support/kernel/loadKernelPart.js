import {deserialize, serialize} from 'node:v8';
import {deserializeShape} from 'replicad';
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

/** Caches `computeResult()` on disk. `cacheKey` must identify it and all its inputs. */
async function getKernelResult(cacheKey, computeResult) {
  const fileName = `${deriveId(SOURCE_HASH, ...cacheKey)}.oracle`;
  const bytes = await getCachedBytes(fileName, async () => {
    await loadKernel();
    return serialize(computeResult());
  });
  return deserialize(bytes);
}

/**
 * Resolves with `computeResult(...solids)` for the replicad solids of kernel `parts`.
 * The result is cached under `queryKey`, which must identify the computation and its
 * other inputs. Reading a solid costs a twentieth of building it.
 */
export function queryKernel(parts, queryKey, computeResult) {
  return getKernelResult([parts.map(part => part.design), queryKey], () =>
    computeResult(...parts.map(part => deserializeShape(part.brepText))),
  );
}

/**
 * Resolves with `{design, faces, entities, volumeCubicMeters, brepText,
 * designToPartMatrix}`: the kernel's mesh and exact geometry (see listEntities) in
 * the part frame.
 */
export async function loadKernelPart(design) {
  const part = await getKernelResult([[design], 'part'], () => {
    const solid = buildSolid(design);
    return {
      brepText: solid.serialize(),
      ...meshSolid(solid, design.meshOptions),
      entities: listEntities(solid),
    };
  });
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
