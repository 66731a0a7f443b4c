import {
  MAX_DECAL_SIDE_PIXELS,
  MAX_RESPONSE_IMAGE_BYTES,
} from '../../shared/limits.js';
import {encodeBase64} from '../base64.js';
import {createDecalImage} from './createDecalImage.js';

async function downscaleImage(image) {
  if (image.sidePixels <= MAX_DECAL_SIDE_PIXELS) {
    return image;
  }
  // Few calls need the native library, so it is not part of a cold start.
  const {default: sharp} = await import('sharp');
  return sharp(image.bytes)
    .resize(MAX_DECAL_SIDE_PIXELS, MAX_DECAL_SIDE_PIXELS, {fit: 'inside'})
    .toBuffer()
    .then(createDecalImage, () => null);
}

/**
 * Returns a Map from each of `images` to the `{name, base64}` that the phone
 * gets. It omits null, an undecodable image, and one that no longer fits.
 */
export async function encodeImages(images) {
  const encodedImages = new Map();
  let byteLength = 0;
  for (const source of new Set(images.filter(Boolean))) {
    const image = await downscaleImage(source);
    if (image && byteLength + image.bytes.length <= MAX_RESPONSE_IMAGE_BYTES) {
      byteLength += image.bytes.length;
      encodedImages.set(source, {
        name: image.fileName,
        base64: encodeBase64(image.bytes),
      });
    }
  }
  return encodedImages;
}
