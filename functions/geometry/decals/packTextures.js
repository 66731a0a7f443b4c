import {writeDecalPackage} from '../../shared/decalPackage.js';
import {getGeometryKey} from '../../shared/geometryPackage.js';
import {encodeBase64} from '../base64.js';
import {encodeImages} from './encodeImages.js';

/**
 * Returns the mesh textures of `parts` (`{partId, decals}`) as a base64 decal
 * package and its images, or null without parts.
 */
export async function packTextures(parts, studioKey) {
  if (parts.length === 0) {
    return null;
  }
  const images = await encodeImages(
    parts.flatMap(part => part.decals.map(decal => decal.image)),
  );
  const entries = parts.map(part => {
    const decals = part.decals
      .filter(decal => images.has(decal.image))
      .map(decal => ({...decal, imageName: images.get(decal.image).name}));
    return {
      key: getGeometryKey(studioKey, part.partId),
      decals,
      missingCount: part.decals.length - decals.length,
    };
  });
  return {
    packageBase64: encodeBase64(writeDecalPackage(entries)),
    images: [...images.values()],
  };
}
