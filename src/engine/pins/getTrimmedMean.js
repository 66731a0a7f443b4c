import {Vector3} from 'three';

/** The mean of the middle half of each component, which ignores outliers. */
export function getTrimmedMean(vectors) {
  const trimCount = Math.floor(vectors.length / 4);
  const components = ['x', 'y', 'z'].map(axis => {
    const values = vectors
      .map(vector => vector[axis])
      .sort((first, second) => first - second)
      .slice(trimCount, vectors.length - trimCount);
    return values.reduce((sum, value) => sum + value) / values.length;
  });
  return new Vector3(...components);
}
