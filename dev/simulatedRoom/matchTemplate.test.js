import {MathUtils} from 'three';
import {createGrayImage, sampleImage} from './grayImage';
import {matchTemplate} from './matchTemplate';

function createNoiseImage(seed, size) {
  const grid = createGrayImage(
    32,
    32,
    (column, row) => 255 * MathUtils.seededRandom(seed + column + row * 32),
  );
  return createGrayImage(size, size, (column, row) =>
    sampleImage(grid, 1 + column / 8, 1 + row / 8),
  );
}

const IMAGE = createNoiseImage(0, 160);

test('finds the position and angle of a rotated crop', () => {
  const [cosine, sine] = [Math.cos(2), Math.sin(2)];
  const template = createGrayImage(48, 48, (column, row) => {
    const [x, y] = [column - 23.5, row - 23.5];
    return sampleImage(
      IMAGE,
      70.3 + x * cosine - y * sine,
      91.6 + x * sine + y * cosine,
    );
  });
  expect(matchTemplate(IMAGE, template)).toMatchObject({
    x: expect.closeTo(70.3, 0),
    y: expect.closeTo(91.6, 0),
    angle: expect.closeTo(2, 2),
  });
});

test('gives another image a low correlation', () => {
  expect(
    matchTemplate(IMAGE, createNoiseImage(5000, 48)).correlation,
  ).toBeLessThan(0.8);
});

test('finds a blank template nowhere', () => {
  const blankTemplate = createGrayImage(48, 48, () => 128);
  expect(matchTemplate(IMAGE, blankTemplate)).toBeNull();
});
