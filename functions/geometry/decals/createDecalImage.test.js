import {PNG_BYTES} from '../__fixtures__/testGeometry.js';
import {createDecalImage} from './createDecalImage.js';

const PNG_WIDTH_OFFSET = 16;

function createPngHeader(widthPixels) {
  const bytes = Buffer.from(PNG_BYTES);
  bytes.writeUInt32BE(widthPixels, PNG_WIDTH_OFFSET);
  return bytes;
}

test('names an image by its content', () => {
  const [first, copy, other] = [1, 1, 4096].map(
    widthPixels => createDecalImage(createPngHeader(widthPixels)).fileName,
  );
  expect(copy).toBe(first);
  expect(other).not.toBe(first);
});

test.each([
  ['wider than 4,096 pixels', createPngHeader(4097)],
  [
    'with a truncated JPEG header',
    Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16),
  ],
  ['without bytes', null],
])('rejects an image %s', (_, bytes) => {
  expect(createDecalImage(bytes)).toBeNull();
});
