import {getGeometryKey} from '../../shared/geometryPackage.js';
import {exportParts} from '../exportParts.js';
import {fetchDecalImage} from './fetchDecalImage.js';
import {fetchDecalMappings} from './fetchDecalMappings.js';
import {filterStudiosWithImages} from './filterStudiosWithImages.js';
import {projectDecal} from './projectDecal.js';

// A call that has run this long returns what it has, well before its timeout.
const CALL_DURATION_MS = 30_000;

async function findStudioDecals(context, studio, mappings) {
  const {studioKey, partIds, texturedFlags} = studio;
  const decalsById = new Map(partIds.map(partId => [partId, []]));

  // The geometry download has normally left these parts in the memory cache.
  const mappedIds = new Set(mappings.map(mapping => mapping.partId));
  const decoratedIds = partIds.filter(
    (partId, index) => texturedFlags[index] || mappedIds.has(partId),
  );
  const parts = await exportParts({
    ...context,
    studios: [{...studio, partIds: decoratedIds}],
  });
  const partsById = new Map(
    decoratedIds.map((partId, index) => [partId, parts[index]]),
  );
  for (const [partId, part] of partsById)
    decalsById.get(partId).push(...part.decals);

  for (const {partId, imageSourceId, mapping, faceBox} of mappings) {
    const {mesh} = partsById.get(partId);
    const overlay = mesh && mapping && projectDecal(mesh, mapping, faceBox);
    const image = overlay && (await fetchDecalImage(context, imageSourceId));
    decalsById.get(partId).push({...overlay, image});
  }
  return [...decalsById].map(([partId, decals]) => ({
    key: getGeometryKey(studioKey, partId),
    decals,
  }));
}

/**
 * Yields `{key, decals}` for the leading parts of `studios`, from mesh textures
 * and from `bodydetails`. A decal that cannot be shown has a null `image`. A
 * studio costs no CAD call until the caller reaches its first part.
 */
export async function* findDecals(context, studios) {
  const deadlineMs = Date.now() + CALL_DURATION_MS;
  const candidates = new Set(
    await filterStudiosWithImages(context.onshape, studios),
  );
  for (const studio of studios) {
    const mappings = candidates.has(studio)
      ? await fetchDecalMappings(context.onshape, studio)
      : [];
    yield* await findStudioDecals(context, studio, mappings);
    if (Date.now() > deadlineMs) return;
  }
}
