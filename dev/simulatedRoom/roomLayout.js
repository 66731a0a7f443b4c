// The room frame is in metres: the floor is y = 0, and the detectable wall is
// z = 0 and faces +Z. The other three walls are drawn but never detected.
export const ROOM_SIZE = {width: 8, height: 2.8, depth: 7};

/**
 * The rectangles that tracking detects. `right`, `up` and `normal` form a
 * right-handed basis, and `size` is the extent along `right` and `up`.
 */
export const SURFACES = {
  ceiling: {
    kind: 'ceiling',
    center: [0, ROOM_SIZE.height, ROOM_SIZE.depth / 2],
    size: [ROOM_SIZE.width, ROOM_SIZE.depth],
    right: [1, 0, 0],
    up: [0, 0, 1],
    normal: [0, -1, 0],
  },
  desk: {
    kind: 'table',
    center: [-2, 0.74, 0.47],
    size: [1.6, 0.9],
    right: [1, 0, 0],
    up: [0, 0, -1],
    normal: [0, 1, 0],
  },
  floor: {
    kind: 'floor',
    center: [0, 0, ROOM_SIZE.depth / 2],
    size: [ROOM_SIZE.width, ROOM_SIZE.depth],
    right: [1, 0, 0],
    up: [0, 0, -1],
    normal: [0, 1, 0],
  },
  wall: {
    kind: 'wall',
    center: [0, ROOM_SIZE.height / 2, 0],
    size: [ROOM_SIZE.width, ROOM_SIZE.height],
    right: [1, 0, 0],
    up: [0, 1, 0],
    normal: [0, 0, 1],
  },
};

/** A camera for each surface. `target` lies on it, at the screen's centre. */
export const VIEWPOINTS = {
  ceiling: {position: [0.8, 1.55, 4.2], target: [0.8, ROOM_SIZE.height, 2]},
  desk: {position: [-1.77, 1.14, 1.05], target: [-2, 0.74, 0.48]},
  floor: {position: [2.6, 1.55, 4.2], target: [0.8, 0, 0.9]},
  wall: {position: [3.15, 1.55, 0.85], target: [2.9, 1.4, 0]},
};

/**
 * The room-frame corners of the detected part of a surface. It grows from the
 * viewpoint's target (`fraction` 0) to the whole rectangle (1).
 */
export function getSurfaceOutline(surfaceName, fraction) {
  const {center, size, right, up} = SURFACES[surfaceName];
  return [
    [-0.5, -0.5],
    [0.5, -0.5],
    [0.5, 0.5],
    [-0.5, 0.5],
  ].map(([u, v]) =>
    VIEWPOINTS[surfaceName].target.map((start, axis) => {
      const end =
        center[axis] + right[axis] * u * size[0] + up[axis] * v * size[1];
      return start + (end - start) * fraction;
    }),
  );
}
