import {createHash} from 'node:crypto';
import {ImageUtils} from '@gltf-transform/core';
import {MAX_DECAL_IMAGE_BYTES} from '../../shared/limits.js';

const FILE_EXTENSIONS = {'image/png': 'png', 'image/jpeg': 'jpg'};
const imagesByBytes = new WeakMap();

/**
 * Returns `{fileName, bytes}`, named by content, or null unless `bytes` is a
 * PNG or JPEG within the size limit: expo-gl decodes no other format.
 */
export function createDecalImage(bytes) {
  const extension = bytes && FILE_EXTENSIONS[ImageUtils.getMimeType(bytes)];
  if (!extension || bytes.length > MAX_DECAL_IMAGE_BYTES) return null;
  if (!imagesByBytes.has(bytes)) {
    const hash = createHash('sha256').update(bytes).digest('hex');
    imagesByBytes.set(bytes, {
      fileName: `${hash.slice(0, 32)}.${extension}`,
      // A copy, because a view would keep the whole export in memory.
      bytes: Buffer.from(bytes),
    });
  }
  return imagesByBytes.get(bytes);
}
