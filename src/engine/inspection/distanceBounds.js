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
