import {MathUtils} from 'three';
import {scoreDetail} from './scoreDetail';
import {createTestPixels, getMosaicGray} from './__fixtures__/testSurfaces';

const SIZE_PIXELS = 576;

test.each([
  ['a mosaic', 'good', getMosaicGray],
  [
    'a book on a blank desk',
    'good',
    (x, y) => (x < 260 && y < 380 ? getMosaicGray(x, y) : 200),
  ],
  ['a blank surface', 'plain', () => 180],
  [
    'sensor noise',
    'plain',
    (x, y) => 176 + 8 * MathUtils.seededRandom(x + y * SIZE_PIXELS),
  ],
  ['a lighting gradient', 'plain', (x, y) => 60 + (x + y) / 8],
  ['stripes', 'plain', x => (Math.floor(x / 40) % 2) * 200],
  [
    'a checkerboard',
    'repetitive',
    (x, y) => ((Math.floor(x / 50) + Math.floor(y / 50)) % 2) * 200,
  ],
  [
    'a pegboard',
    'repetitive',
    (x, y) => (Math.hypot((x % 47) - 23, (y % 47) - 23) < 8 ? 30 : 200),
  ],
])('rates %s as %s', (_description, expectedRating, getGray) => {
  expect(
    scoreDetail(createTestPixels(SIZE_PIXELS, getGray), SIZE_PIXELS).rating,
  ).toBe(expectedRating);
});
