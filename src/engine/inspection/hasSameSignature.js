/** Whether two geometries come from equal exports. Sums of floats agree only then. */
export function hasSameSignature(
  {shapeSignature: first},
  {shapeSignature: second},
) {
  return (
    Boolean(first && second) &&
    first.areaSquareMeters === second.areaSquareMeters &&
    first.centroid.every((value, axis) => value === second.centroid[axis]) &&
    first.faceShapes.length === second.faceShapes.length &&
    hasSameValues(first.faceShapes, second.faceShapes)
  );
}

function hasSameValues(first, second) {
  let index = first.length - 1;
  while (index >= 0 && first[index] === second[index]) {
    index--;
  }
  return index < 0;
}
