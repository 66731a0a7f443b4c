// A gray image is `{width, height, values}` with the top row first. NaN marks a
// pixel without data, and spreads to every result that depends on it.

export function createGrayImage(width, height, getValue) {
  const values = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      values[row * width + column] = getValue(column, row);
    }
  }
  return {width, height, values};
}

/** Samples bilinearly. The centre of the first pixel is (0.5, 0.5). */
export function sampleImage({width, height, values}, x, y) {
  const column = Math.floor(x - 0.5);
  const row = Math.floor(y - 0.5);
  if (column < 0 || row < 0 || column >= width - 1 || row >= height - 1) {
    return NaN;
  }
  const weightX = x - 0.5 - column;
  const weightY = y - 0.5 - row;
  const index = row * width + column;
  const upper = values[index] * (1 - weightX) + values[index + 1] * weightX;
  const lower =
    values[index + width] * (1 - weightX) + values[index + width + 1] * weightX;
  return upper * (1 - weightY) + lower * weightY;
}

/** Returns `levelCount` images, each half the size of the one before. */
export function buildPyramid(image, levelCount) {
  const levels = [image];
  while (levels.length < levelCount) {
    const source = levels.at(-1);
    levels.push(
      createGrayImage(source.width >> 1, source.height >> 1, (column, row) =>
        sampleImage(source, column * 2 + 1, row * 2 + 1),
      ),
    );
  }
  return levels;
}
