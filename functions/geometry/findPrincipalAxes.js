import {Matrix3} from 'three';

// Jacobi's method converges quadratically; a 3 x 3 matrix needs about 5 sweeps.
const SWEEP_COUNT = 8;
const AXIS_PAIRS = [
  [0, 1],
  [0, 2],
  [1, 2],
];

/**
 * Returns the eigenvalues and unit eigenvectors of a symmetric Matrix3 as
 * `[{moment, axis}]`, largest first.
 */
export function findPrincipalAxes(symmetricMatrix) {
  const matrix = symmetricMatrix.clone();
  const {elements} = matrix;
  const axes = new Matrix3();
  const rotation = new Matrix3();
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    for (const [p, q] of AXIS_PAIRS) {
      const offDiagonal = elements[p * 3 + q];
      if (offDiagonal === 0) {
        continue;
      }
      const angle =
        Math.atan((2 * offDiagonal) / (elements[p * 4] - elements[q * 4])) / 2;
      rotation.identity();
      rotation.elements[p * 4] = rotation.elements[q * 4] = Math.cos(angle);
      rotation.elements[p * 3 + q] = Math.sin(angle);
      rotation.elements[q * 3 + p] = -Math.sin(angle);
      axes.multiply(rotation);
      matrix.multiply(rotation).premultiply(rotation.transpose());
    }
  }
  return [0, 1, 2]
    .map(index => ({
      moment: elements[index * 4],
      axis: axes.elements.slice(index * 3, index * 3 + 3),
    }))
    .sort((a, b) => b.moment - a.moment);
}
