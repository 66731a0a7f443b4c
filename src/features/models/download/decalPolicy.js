// Finding a studio's decals costs one CAD call, whether it has any or not.
const MAX_FULLY_CHECKED_STUDIO_COUNT = 16;

/** Onshape generates standard content, so nobody can add a decal to it. */
export function canHaveDecals(studio) {
  return !studio.isStandardContent;
}

/**
 * Lists the indices of the studios that are checked for decals unasked: all of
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
