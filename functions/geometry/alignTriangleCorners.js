/**
 * Rotates each triangle's corners, in place, to resemble the previous
 * triangle's. The mesh is unchanged, and gzip finds longer matches in it.
 */
export function alignTriangleCorners(indices) {
  for (let corner = 3; corner < indices.length; corner += 3) {
    let a = indices[corner];
    let b = indices[corner + 1];
    let c = indices[corner + 2];
    let maxEqualBitCount = -1;
    for (let rotation = 0; rotation < 3; rotation++) {
      const equalBitCount =
        Math.clz32(a ^ indices[corner - 3]) +
        Math.clz32(b ^ indices[corner - 2]) +
        Math.clz32(c ^ indices[corner - 1]);
      if (equalBitCount > maxEqualBitCount) {
        maxEqualBitCount = equalBitCount;
        indices[corner] = a;
        indices[corner + 1] = b;
        indices[corner + 2] = c;
      }
      [a, b, c] = [b, c, a];
    }
  }
  return indices;
}
