/** Whether two geometries come from equal exports. Sums of floats agree only then. */
export function hasSameSignature(
  {shapeSignature: first},
  {shapeSignature: second},
) {
  return (
    Boolean(first && second) &&
    first.areaSquareMeters === second.areaSquareMeters &&
    hasSameValues(first.centroid, second.centroid) &&
    hasSameValues(first.faceOrientations, second.faceOrientations) &&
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
