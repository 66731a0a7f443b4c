import {z} from 'zod';
import {findDecals} from '../../geometry/decals/findDecals.js';
import {packDecals} from '../../geometry/decals/packDecals.js';
import {createStudioPartsSchema} from '../../geometry/studioPartsSchema.js';
import {revisionSchema} from '../../shared/cadSchemas.js';
import {getGeometryKey} from '../../shared/geometryPackage.js';

export const parametersSchema = z.object({
  revision: revisionSchema,
  studios: createStudioPartsSchema({texturedFlags: z.boolean()}),
});

/** Returns a decal package and images of the leading parts, and the other keys. */
export async function getDecals({onshape, userId, parameters}) {
  const {revision, studios} = parameters;
  const {partCount, ...response} = await packDecals(
    findDecals({onshape, userId, revision}, studios),
  );
  const keys = studios.flatMap(({studioKey, partIds}) =>
    partIds.map(partId => getGeometryKey(studioKey, partId)),
  );
  return {...response, remainingKeys: keys.slice(partCount)};
}
