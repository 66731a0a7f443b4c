import {
  getLeafRange,
  getLeftChild,
  getNodeBounds,
  getRightChild,
  isLeafNode,
} from './storedTree';

// In grid steps. Moves a ray off the edges and vertices that a symmetric part puts on it.
const RAY_OFFSETS = [0.004371, 0.005933, 0.006761];

/** The triangle ranges of the leaves that meet the box between the arrays `min` and `max`. */
function listLeafRanges(geometry, min, max) {
  const bounds = getNodeBounds(geometry);
  const ranges = [];
  const offsets = [0];
  while (offsets.length > 0) {
    const offset = offsets.pop();
    const isOutside =
      bounds[offset] > max[0] ||
      bounds[offset + 1] > max[1] ||
      bounds[offset + 2] > max[2] ||
      bounds[offset + 3] < min[0] ||
      bounds[offset + 4] < min[1] ||
      bounds[offset + 5] < min[2];
    if (isOutside) {
      continue;
    }
    if (isLeafNode(geometry, offset)) {
      ranges.push(getLeafRange(geometry, offset));
    } else {
      offsets.push(getLeftChild(offset), getRightChild(geometry, offset));
    }
  }
  return ranges;
}

/** The indices of the triangles whose boxes meet the box between `min` and `max`. */
function listTrianglesInBox(geometry, min, max) {
  const {vertices, indices} = geometry;
  const triangleIndices = [];
  listLeafRanges(geometry, min, max).forEach(({start, end}) => {
    for (let index = start; index < end; index++) {
      const aOffset = indices[index * 3] * 4;
      const bOffset = indices[index * 3 + 1] * 4;
      const cOffset = indices[index * 3 + 2] * 4;
      let isInBox = true;
      for (let axis = 0; isInBox && axis < 3; axis++) {
        const a = vertices[aOffset + axis];
        const b = vertices[bOffset + axis];
        const c = vertices[cOffset + axis];
        const low = min[axis];
        const high = max[axis];
        isInBox =
          (a >= low || b >= low || c >= low) &&
          (a <= high || b <= high || c <= high);
      }
      if (isInBox) {
        triangleIndices.push(index);
      }
    }
  });
  return triangleIndices;
}

/** Whether `isMatch(triangleIndex)` holds for a triangle whose box meets `gridBox`. */
export function hasTriangleInBox(geometry, {min, max}, isMatch) {
  return listTrianglesInBox(geometry, min.toArray(), max.toArray()).some(
    isMatch,
  );
}

/** 1 if the ray from `origin` along +`axis` leaves through the triangle, -1 if it enters, else 0. */
function getCrossing({vertices, indices}, triangleIndex, origin, axis) {
  const u = (axis + 1) % 3;
  const v = (axis + 2) % 3;
  let signSum = 0;
  let weightedHeight = 0;
  for (let corner = 0; corner < 3; corner++) {
    const opposite = indices[triangleIndex * 3 + corner] * 4;
    const start = indices[triangleIndex * 3 + ((corner + 1) % 3)] * 4;
    const end = indices[triangleIndex * 3 + ((corner + 2) % 3)] * 4;
    const weight =
      (vertices[start + u] - origin[u]) * (vertices[end + v] - origin[v]) -
      (vertices[start + v] - origin[v]) * (vertices[end + u] - origin[u]);
    signSum += Math.sign(weight);
    weightedHeight += weight * (vertices[opposite + axis] - origin[axis]);
  }
  return Math.abs(signSum) === 3 && weightedHeight * signSum > 0
    ? signSum / 3
    : 0;
}

function countNetExits(geometry, origin, axis) {
  const end = origin.slice();
  end[axis] = Infinity;
  return listTrianglesInBox(geometry, origin, end).reduce(
    (sum, triangleIndex) =>
      sum + getCrossing(geometry, triangleIndex, origin, axis),
    0,
  );
}

/** Whether `gridPoint` is inside a closed mesh. One ray could pass through a crack, so two must agree. */
export function isInsideMesh(geometry, gridPoint) {
  const origin = RAY_OFFSETS.map(
    (offset, axis) => gridPoint.getComponent(axis) + offset,
  );
  return (
    countNetExits(geometry, origin, 2) > 0 &&
    countNetExits(geometry, origin, 1) > 0
  );
}
