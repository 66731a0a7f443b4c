import {getGeometryKey} from '../../shared/geometryPackage.js';
import {exportParts} from '../exportParts.js';
import {CONCURRENT_CAD_CALL_COUNT} from '../mapConcurrently.js';
import {splitList} from '../splitList.js';
import {fetchDecalImage} from './fetchDecalImage.js';
import {fetchDecalMappings} from './fetchDecalMappings.js';
import {projectDecal} from './projectDecal.js';

// A call that has run this long returns what it has, well before its timeout.
const CALL_DURATION_MS = 30_000;

async function findStudioDecals(context, studio) {
  // Onshape generates standard content, so nobody can add a decal to it.
  const mappings = studio.isStandardContent
    ? []
    : await fetchDecalMappings(context.onshape, studio);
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
  for (const [partId, part] of partsById) {
    decalsById.get(partId).push(...part.decals);
  }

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
 * and from `bodydetails`. A decal that cannot be shown has a null `image`.
 * Studios are read a few at a time, as the caller reaches them.
 */
export async function* findDecals(context, studios) {
  const deadlineMs = Date.now() + CALL_DURATION_MS;
  for (const group of splitList(studios, CONCURRENT_CAD_CALL_COUNT)) {
    const results = await Promise.all(
      group.map(studio => findStudioDecals(context, studio)),
    );
    yield* results.flat();
    if (Date.now() > deadlineMs) {
      return;
    }
  }
}
