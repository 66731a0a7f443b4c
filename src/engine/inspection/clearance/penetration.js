// Triangles that meet at less than 30° can be two tessellations of one curved surface.
const MIN_SHALLOW_COSINE = Math.cos(Math.PI / 6);

function getHeight({normal, constant}, point) {
  return normal.dot(point) + constant;
}

function listSides({a, b, c}) {
  return [
    [a, b],
    [b, c],
    [c, a],
  ];
}

/** A point of the PartTriangle `triangle` that is `depthMeters` straight behind `other`, or null. */
export function findPointBehind(triangle, other, depthMeters) {
  const {normal, constant} = other.getPlane();
  const level = -constant - depthMeters;
  const {min, max} = triangle.getExtent(normal);
  if (min >= level || max < level) {
    return null;
  }
  const [start, end] = listSides(triangle).flatMap(([from, to]) => {
    const fromHeight = normal.dot(from) - level;
    const toHeight = normal.dot(to) - level;
    return fromHeight < 0 === toHeight < 0
      ? []
      : [from.clone().lerp(to, fromHeight / (fromHeight - toHeight))];
  });
  for (const plane of other.getEdgePlanes()) {
    const startHeight = getHeight(plane, start);
    const endHeight = getHeight(plane, end);
    if (startHeight > 0 && endHeight > 0) {
      return null;
    }
    if (startHeight > 0) {
      start.lerp(end, startHeight / (startHeight - endHeight));
    } else if (endHeight > 0) {
      end.lerp(start, endHeight / (endHeight - startHeight));
    }
  }
  return start.lerp(end, 0.5);
}

/** Whether two PartTriangles cross so far that no move of `depthMeters` separates them. */
export function areCrossing(first, second, depthMeters) {
  const firstNormal = first.getPlane().normal;
  const secondNormal = second.getPlane().normal;
  const isShallow =
    Math.abs(firstNormal.dot(secondNormal)) > MIN_SHALLOW_COSINE;
  const minOverlapMeters =
    depthMeters + (isShallow ? first.getMaxBulge() + second.getMaxBulge() : 0);
  const isOverlapDeep = axis => {
    const firstExtent = first.getExtent(axis);
    const secondExtent = second.getExtent(axis);
    return (
      firstExtent.max - secondExtent.min > minOverlapMeters &&
      secondExtent.max - firstExtent.min > minOverlapMeters
    );
  };
  return (
    isOverlapDeep(firstNormal) &&
    isOverlapDeep(secondNormal) &&
    listSideAxes(first, second).every(isOverlapDeep)
  );
}

/** The unit vectors that are perpendicular to one side of each triangle. */
function listSideAxes(first, second) {
  const listDirections = triangle =>
    listSides(triangle).map(([from, to]) => to.clone().sub(from));
  return listDirections(first)
    .flatMap(direction =>
      listDirections(second).map(other => other.cross(direction).normalize()),
    )
    .filter(axis => axis.lengthSq() > 0);
}
