import {drawRectifiedPatch} from '../../src/engine/pins';
import {createGrayImage} from './grayImage';

function createContext2d(width, height) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  return canvas.getContext('2d', {willReadFrequently: true});
}

export async function loadImage(uri) {
  const image = Object.assign(new Image(), {src: uri});
  await image.decode();
  return image;
}

/** Scales an image or a canvas to `width` × `height` and keeps its green channel. */
export function readGrayImage(source, width, height) {
  const context = createContext2d(width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  const {data} = context.getImageData(0, 0, width, height);
  return createGrayImage(
    width,
    height,
    (column, row) => data[(row * width + column) * 4 + 1],
  );
}

/** The browser's `tracking.rectifyPhoto`. It runs the phone's GL code. */
export async function rectifyPhoto({uri, patchToPhotoMatrix, sizePixels}) {
  const imageSource = await loadImage(uri);
  const gl = new OffscreenCanvas(1, 1).getContext('webgl2');
  const {pixels} = drawRectifiedPatch(gl, {
    imageSource,
    patchToPhotoMatrix,
    sizePixels,
  });
  gl.getExtension('WEBGL_lose_context').loseContext();

  const bitmap = await createImageBitmap(
    new ImageData(new Uint8ClampedArray(pixels), sizePixels),
    {
      imageOrientation: 'flipY',
    },
  );
  const context = createContext2d(sizePixels, sizePixels);
  context.drawImage(bitmap, 0, 0);
  return {uri: context.canvas.toDataURL('image/jpeg'), pixels};
}
