/** The smallest distance between two boxes; 0 if they overlap. */
export function getBoxDistance(first, second) {
  const x = Math.max(0, first.min.x - second.max.x, second.min.x - first.max.x);
  const y = Math.max(0, first.min.y - second.max.y, second.min.y - first.max.y);
  const z = Math.max(0, first.min.z - second.max.z, second.min.z - first.max.z);
  return Math.sqrt(x * x + y * y + z * z);
}

/** The smallest signed distance from `plane` to a point of the box. */
export function getMinPlaneDistance({normal: {x, y, z}, constant}, {min, max}) {
  return (
    x * (x > 0 ? min.x : max.x) +
    y * (y > 0 ? min.y : max.y) +
    z * (z > 0 ? min.z : max.z) +
    constant
  );
}

/** Whether two boxes are less than `distance` apart. Most pairs fail on one axis. */
export function areBoxesWithin(first, second, distance) {
  return (
    first.min.x - second.max.x < distance &&
    second.min.x - first.max.x < distance &&
    first.min.y - second.max.y < distance &&
    second.min.y - first.max.y < distance &&
    getBoxDistance(first, second) < distance
  );
}

/** As `box.applyMatrix4` for an affine matrix, at a fifth of its cost. */
export function transformBox(box, matrix) {
  const {min, max} = box;
  const {elements: e} = matrix;
  const x = (max.x - min.x) / 2;
  const y = (max.y - min.y) / 2;
  const z = (max.z - min.z) / 2;
  const halfX = Math.abs(e[0] * x) + Math.abs(e[4] * y) + Math.abs(e[8] * z);
  const halfY = Math.abs(e[1] * x) + Math.abs(e[5] * y) + Math.abs(e[9] * z);
  const halfZ = Math.abs(e[2] * x) + Math.abs(e[6] * y) + Math.abs(e[10] * z);
  const center = min.lerp(max, 0.5).applyMatrix4(matrix);
  max.set(center.x + halfX, center.y + halfY, center.z + halfZ);
  min.set(center.x - halfX, center.y - halfY, center.z - halfZ);
  return box;
}
