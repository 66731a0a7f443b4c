import {createHash} from 'node:crypto';
import {ImageUtils} from '@gltf-transform/core';
import {
  MAX_DECAL_IMAGE_BYTES,
  MAX_SOURCE_IMAGE_SIDE_PIXELS,
} from '../../shared/limits.js';

// expo-gl decodes no other format.
const FILE_EXTENSIONS = {'image/png': 'png', 'image/jpeg': 'jpg'};
const imagesByBytes = new WeakMap();

function readImageHeader(bytes) {
  try {
    const mimeType = ImageUtils.getMimeType(bytes);
    const sidePixels = Math.max(...ImageUtils.getSize(bytes, mimeType));
    const isWithinLimits =
      sidePixels <= MAX_SOURCE_IMAGE_SIDE_PIXELS &&
      bytes.length <= MAX_DECAL_IMAGE_BYTES;
    const extension = FILE_EXTENSIONS[mimeType];
    return isWithinLimits && extension ? {extension, sidePixels} : null;
  } catch {
    // The image has no readable header.
    return null;
  }
}

/**
 * Returns `{fileName, sidePixels, bytes}`, named by content, or null unless
 * `bytes` is a PNG or JPEG within the size limits.
 */
export function createDecalImage(bytes) {
  const header = readImageHeader(bytes);
  if (!header) {
    return null;
  }
  if (!imagesByBytes.has(bytes)) {
    const hash = createHash('sha256').update(bytes).digest('hex');
    imagesByBytes.set(bytes, {
      fileName: `${hash.slice(0, 32)}.${header.extension}`,
      sidePixels: header.sidePixels,
      // A copy, because a view would keep the whole export in memory.
      bytes: Buffer.from(bytes),
    });
  }
  return imagesByBytes.get(bytes);
}
