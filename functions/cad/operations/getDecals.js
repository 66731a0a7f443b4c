import {uniq, zip} from 'es-toolkit';
import {z} from 'zod';
import {encodeImages} from '../../geometry/decals/encodeImages.js';
import {fetchDecalImage} from '../../geometry/decals/fetchDecalImage.js';
import {fetchDecalMappings} from '../../geometry/decals/fetchDecalMappings.js';
import {mapConcurrently} from '../../geometry/mapConcurrently.js';
import {
  convertStudioError,
  manifestStudioSchema,
  partIdsSchema,
  runWithDeadline,
} from '../../geometry/studioRequests.js';
import {revisionSchema} from '../../shared/cadSchemas.js';

export const parametersSchema = z.object({
  revision: revisionSchema,
  studio: manifestStudioSchema,
  // Null selects every part of the studio.
  partIds: partIdsSchema.nullable(),
});

async function fetchDecals(onshape, {revision, studio, partIds}) {
  const mappings = await fetchDecalMappings(onshape, studio, partIds);
  const sourceIds = uniq(
    mappings.filter(({mapping}) => mapping).map(decal => decal.imageSourceId),
  );
  const sourceImages = await mapConcurrently(sourceIds, sourceId =>
    fetchDecalImage({onshape, revision}, sourceId),
  );
  const imagesBySourceId = new Map(zip(sourceIds, sourceImages));
  const images = await encodeImages(sourceImages);
  return {
    mappings: mappings.map(({imageSourceId, ...decal}) => ({
      ...decal,
      imageName: images.get(imagesBySourceId.get(imageSourceId))?.name ?? null,
    })),
    images: [...images.values()],
  };
}

/**
 * Returns one Part Studio's decals as `mappings` (`{partId, mapping, faceBox,
 * imageName}`) and `images`. A decal that cannot be shown has a null `mapping`
 * or `imageName`. The phone holds the meshes, so no export is needed.
 */
export async function getDecals({onshape, parameters}) {
  try {
    return await runWithDeadline(() => fetchDecals(onshape, parameters));
  } catch (error) {
    throw convertStudioError(error, parameters.studio);
  }
}
