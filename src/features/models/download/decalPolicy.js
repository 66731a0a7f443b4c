import {union} from 'es-toolkit';

// Finding a studio's decals costs one CAD call, whether it has any or not.
const MAX_FULLY_CHECKED_STUDIO_COUNT = 16;

/** Onshape generates standard content, so nobody can add a decal to it. */
export function canHaveDecals(studio) {
  return !studio.isStandardContent;
}

/**
 * Lists the indices of the studios that are checked for decals by default: all of
 * a small model's, and of a larger one's only those in the opened document, if
 * that holds an image tab.
 */
export function listAutomaticDecalStudios({studios, hasImageTab}) {
  return [...studios.keys()].filter(
    studioIndex =>
      studios.length <= MAX_FULLY_CHECKED_STUDIO_COUNT ||
      (hasImageTab && studios[studioIndex].linkDocumentId === null),
  );
}

/** Identifies a configured Part Studio across edits, which change its `studioKey`. */
export function getStudioId({documentId, elementId, configuration}) {
  return `${documentId}/${elementId}/${configuration}`;
}

/** As `listAutomaticDecalStudios`, together with the studios `studioIds`. */
export function listDecalStudios(manifest, studioIds) {
  const {studios} = manifest;
  const requestedIds = new Set(studioIds);
  return union(
    listAutomaticDecalStudios(manifest),
    [...studios.keys()].filter(index =>
      requestedIds.has(getStudioId(studios[index])),
    ),
  );
}
