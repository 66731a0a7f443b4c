import {makeCompound, makeVertex, measureDistanceBetween} from 'replicad';
import {queryKernel} from './loadKernelPart.js';

function convertToMillimeters(point) {
  return point.toArray().map(meters => meters * 1000);
}

/** Resolves with whether each of `partPoints` (metres) is inside the kernel `part`. */
export function arePointsInside(part, partPoints) {
  const points = partPoints.map(convertToMillimeters);
  return queryKernel([part], {insidePoints: points}, ({solids: [solid]}) =>
    points.map(point => measureDistanceBetween(makeVertex(point), solid) === 0),
  );
}

/** Resolves with the distance in metres from `partPoint` to the faces of the kernel `part`. */
export function measureBoundaryDistance(part, partPoint) {
  const point = convertToMillimeters(partPoint);
  return queryKernel(
    [part],
    {boundaryPoint: point},
    ({faces}) =>
      measureDistanceBetween(makeVertex(point), makeCompound(faces)) / 1000,
  );
}
