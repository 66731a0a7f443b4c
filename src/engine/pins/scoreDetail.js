const GRID_SIZE = 64;
const CELL_SIZE = 8;
// Root mean square gradient, in gray levels, along a cell's weakest direction.
const MIN_CORNER_GRADIENT = 2;
const MIN_CORNER_CELL_RATIO = 0.2;
const MAX_REPETITION = 0.8;
const REPETITION_SAMPLE_STRIDE = 3;
// Any texture resembles itself under a shorter shift.
const MIN_REPETITION_SHIFT = 8;

/** Averages 3 × 3 green samples per grid point, which suppresses sensor noise. */
function downsamplePixels(pixels, sizePixels) {
  const sampleCount = GRID_SIZE * 3;
  const stride = sizePixels / sampleCount;
  const grid = new Float32Array(GRID_SIZE * GRID_SIZE);
  for (let row = 0; row < sampleCount; row++) {
    const pixelRowStart = Math.floor(row * stride) * sizePixels;
    const gridRowStart = Math.floor(row / 3) * GRID_SIZE;
    for (let column = 0; column < sampleCount; column++) {
      const pixelIndex = pixelRowStart + Math.floor(column * stride);
      grid[gridRowStart + Math.floor(column / 3)] +=
        pixels[pixelIndex * 4 + 1] / 9;
    }
  }
  return grid;
}

/** Central differences. They are zero on the border. */
function computeGradients(grid) {
  const x = new Float32Array(grid.length);
  const y = new Float32Array(grid.length);
  for (const index of listIndices({column: 1, row: 1, size: GRID_SIZE - 2})) {
    x[index] = grid[index + 1] - grid[index - 1];
    y[index] = grid[index + GRID_SIZE] - grid[index - GRID_SIZE];
  }
  return {x, y};
}

function listIndices({column, row, size, stride = 1}) {
  const indices = [];
  for (let y = row; y < row + size; y += stride) {
    for (let x = column; x < column + size; x += stride) {
      indices.push(y * GRID_SIZE + x);
    }
  }
  return indices;
}

/** The Shi-Tomasi test: the smaller eigenvalue of the cell's structure tensor. */
function hasCorner({x, y}, indices) {
  let xx = 0;
  let yy = 0;
  let xy = 0;
  for (const index of indices) {
    xx += x[index] * x[index];
    yy += y[index] * y[index];
    xy += x[index] * y[index];
  }
  const eigenvalue = (xx + yy) / 2 - Math.hypot((xx - yy) / 2, xy);
  return eigenvalue / indices.length >= MIN_CORNER_GRADIENT ** 2;
}

function measureCornerCellRatio(gradients) {
  let cornerCellCount = 0;
  for (let row = 0; row < GRID_SIZE; row += CELL_SIZE) {
    for (let column = 0; column < GRID_SIZE; column += CELL_SIZE) {
      if (hasCorner(gradients, listIndices({column, row, size: CELL_SIZE}))) {
        cornerCellCount++;
      }
    }
  }
  return cornerCellCount / (GRID_SIZE / CELL_SIZE) ** 2;
}

function correlateGradients({x, y}, indices, indexShift) {
  let product = 0;
  let energy = 0;
  for (let position = 0; position < indices.length; position++) {
    const first = indices[position];
    const second = first + indexShift;
    product += x[first] * x[second] + y[first] * y[second];
    energy +=
      x[first] * x[first] +
      y[first] * y[first] +
      x[second] * x[second] +
      y[second] * y[second];
  }
  return energy === 0 ? 0 : (2 * product) / energy;
}

/** The highest correlation of a window with a shifted copy: near 1 on tiles. */
function measureRepetition(gradients) {
  const windowSize = GRID_SIZE / 2;
  const indices = listIndices({
    column: windowSize / 2,
    row: 1,
    size: windowSize,
    stride: REPETITION_SAMPLE_STRIDE,
  });
  let repetition = 0;
  for (let rowShift = 0; rowShift < windowSize - 1; rowShift++) {
    for (
      let columnShift = 1 - windowSize / 2;
      columnShift < windowSize / 2;
      columnShift++
    ) {
      if (Math.hypot(rowShift, columnShift) < MIN_REPETITION_SHIFT) {
        continue;
      }
      const correlation = correlateGradients(
        gradients,
        indices,
        rowShift * GRID_SIZE + columnShift,
      );
      repetition = Math.max(repetition, correlation);
    }
  }
  return repetition;
}

/**
 * Estimates whether ARKit and ARCore can recognise a square RGBA image, since
 * Viro discards their verdicts. `rating` is `good`, `plain` or `repetitive`.
 */
export function scoreDetail(pixels, sizePixels) {
  const gradients = computeGradients(downsamplePixels(pixels, sizePixels));
  const cornerCellRatio = measureCornerCellRatio(gradients);
  if (cornerCellRatio < MIN_CORNER_CELL_RATIO) {
    return {rating: 'plain', cornerCellRatio};
  }
  const repetition = measureRepetition(gradients);
  return {
    rating: repetition > MAX_REPETITION ? 'repetitive' : 'good',
    cornerCellRatio,
    repetition,
  };
}
