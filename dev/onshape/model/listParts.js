import {deriveId} from '../ids.js';

const PART_ID_PREFIXES = ['K/', 'R+', 'J'];

/**
 * Returns the parts of a Part Studio target, each with its `partId`. Any edit
 * to the studio changes the id of every part in it, unless it is a recorded one.
 */
export function listParts({microversion, element, configuration, values}) {
  const cacheKey = `${element.name}?${configuration}`;
  if (!microversion.studioCache.has(cacheKey)) {
    const parts = element.defineParts(values);
    const revision = deriveId(parts).slice(0, 3).toUpperCase();
    microversion.studioCache.set(
      cacheKey,
      parts.map((part, index) => ({
        key: part.name,
        bodyType: 'solid',
        decals: [],
        textures: [],
        partId: `${PART_ID_PREFIXES[index % PART_ID_PREFIXES.length]}${revision}${index}`,
        ...part,
      })),
    );
  }
  return microversion.studioCache.get(cacheKey);
}
