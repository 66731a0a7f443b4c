import {PNG} from 'pngjs';
import {createDecalImage} from './createDecalImage.js';
import {encodeImages} from './encodeImages.js';

function createPng(width, height) {
  return PNG.sync.write(new PNG({width, height}));
}

async function encodeImage(bytes) {
  const [image] = (await encodeImages([createDecalImage(bytes)])).values();
  return image && Buffer.from(image.base64, 'base64');
}

test('downscales an image to 1,024 pixels, in proportion', async () => {
  const {width, height} = PNG.sync.read(await encodeImage(createPng(4096, 16)));
  expect([width, height]).toEqual([1024, 4]);
});

test('leaves an image of 1,024 pixels unchanged', async () => {
  const bytes = createPng(1024, 2);
  expect(await encodeImage(bytes)).toEqual(bytes);
});

test('omits a large image that cannot be decoded', async () => {
  expect(
    await encodeImage(createPng(4096, 16).subarray(0, 60)),
  ).toBeUndefined();
});
