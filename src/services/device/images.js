import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

export const images = {
  /**
   * Scales the image at `uri` to `width` × `height` pixels, keeps its top
   * `cropHeight` rows, and resolves to the URI of a JPEG file in the cache.
   */
  async saveJpeg(uri, {width, height, cropHeight = height}) {
    const context = ImageManipulator.manipulate(uri)
      .resize({width, height})
      .crop({originX: 0, originY: 0, width, height: cropHeight});
    const image = await context.renderAsync();
    const file = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    // Each holds a native bitmap until it is released or garbage collected.
    context.release();
    image.release();
    return file.uri;
  },
};
