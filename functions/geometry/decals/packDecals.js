import {writeDecalPackage} from '../../shared/decalPackage.js';
import {MAX_PACKAGE_BYTES, RESPONSE_TARGET_BYTES} from '../../shared/limits.js';
import {encodeBase64, getBase64Length} from '../base64.js';

/**
 * Packs the `{key, decals}` items of an async iterable until the response is
 * full. Each image is sent once. `partCount` is the number of items taken.
 */
export async function packDecals(parts) {
  const imagesByName = new Map();
  const entries = [];
  let encodedLength = 0;

  for await (const {key, decals} of parts) {
    const packedDecals = [];
    for (const {image, ...decal} of decals) {
      if (!image) {
        continue;
      }
      const arrays = [decal.positions, decal.normals, decal.uvs, decal.indices];
      if (!imagesByName.has(image.fileName)) {
        arrays.push(image.bytes);
      }
      const decalLength = getBase64Length(
        arrays.reduce((total, array) => total + array.byteLength, 0),
      );
      if (encodedLength + decalLength > MAX_PACKAGE_BYTES) {
        continue;
      }
      encodedLength += decalLength;
      imagesByName.set(image.fileName, image.bytes);
      packedDecals.push({...decal, imageName: image.fileName});
    }
    entries.push({
      key,
      decals: packedDecals,
      missingCount: decals.length - packedDecals.length,
    });
    if (encodedLength >= RESPONSE_TARGET_BYTES) {
      break;
    }
  }

  return {
    partCount: entries.length,
    packageBase64: encodeBase64(writeDecalPackage(entries)),
    images: [...imagesByName].map(([name, bytes]) => ({
      name,
      base64: encodeBase64(bytes),
    })),
  };
}
