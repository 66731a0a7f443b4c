import {PNG} from 'pngjs';

/** Returns an opaque white PNG, in base64. */
export function createPictureBase64({width = 4, height = 3} = {}) {
  const png = new PNG({width, height});
  png.data.fill(255);
  return PNG.sync.write(png).toString('base64');
}
