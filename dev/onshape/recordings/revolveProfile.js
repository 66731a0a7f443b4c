import {Vector2} from 'three';

/** Close to what `angleTolerance=0.109` gives, and divisible into quadrants. */
export const CIRCLE_SEGMENT_COUNT = 56;
const FILLET_SEGMENT_COUNT = 6;

function createRing([radius, z], tangent) {
  return {radius, z, normal: new Vector2(tangent[1], -tangent[0]).normalize()};
}

function listLineRings(start, end) {
  const tangent = [end[0] - start[0], end[1] - start[1]];
  return [createRing(start, tangent), createRing(end, tangent)];
}

/** Samples the convex quarter ellipse from `start` to `end`, at equal turns. */
function listFilletRings(start, end) {
  const startsRadially = (end[0] - start[0]) * (end[1] - start[1]) > 0;
  const center = startsRadially ? [start[0], end[1]] : [end[0], start[1]];
  const [startRadius, endRadius] = [start, end].map(([radius, z]) =>
    Math.hypot(radius - center[0], z - center[1]),
  );
  const combineAxes = (startWeight, endWeight) =>
    center.map(
      (value, axis) =>
        (start[axis] - value) * startWeight + (end[axis] - value) * endWeight,
    );
  return Array.from({length: FILLET_SEGMENT_COUNT + 1}, (_, step) => {
    const normalAngle = (step / FILLET_SEGMENT_COUNT) * (Math.PI / 2);
    const angle = Math.atan2(
      endRadius * Math.sin(normalAngle),
      startRadius * Math.cos(normalAngle),
    );
    const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
    // The end points are copied, so that adjacent faces meet exactly.
    const point =
      {0: start, [FILLET_SEGMENT_COUNT]: end}[step] ??
      combineAxes(cosine, sine).map((value, axis) => value + center[axis]);
    return createRing(point, combineAxes(-sine, cosine));
  });
}

function revolveRings(rings) {
  const face = {positions: [], normals: [], indices: []};
  const vertexIndicesByRing = rings.map(({radius, z, normal}) =>
    Array.from({length: radius > 0 ? CIRCLE_SEGMENT_COUNT : 1}, (_, step) => {
      const angle = (step / CIRCLE_SEGMENT_COUNT) * 2 * Math.PI;
      const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
      face.normals.push(normal.x * cosine, normal.x * sine, normal.y);
      return face.positions.push(radius * cosine, radius * sine, z) / 3 - 1;
    }),
  );
  vertexIndicesByRing.slice(1).forEach((ring, ringIndex) => {
    const previousRing = vertexIndicesByRing[ringIndex];
    for (let step = 0; step < CIRCLE_SEGMENT_COUNT; step++) {
      const [previousEdge, edge] = [previousRing, ring].map(indices => [
        indices[step % indices.length],
        indices[(step + 1) % indices.length],
      ]);
      if (previousRing.length > 1) {
        face.indices.push(...previousEdge, edge[1]);
      }
      if (ring.length > 1) {
        face.indices.push(previousEdge[0], edge[1], edge[0]);
      }
    }
  });
  return face;
}

/**
 * Revolves a counterclockwise profile about Z, giving one face for each segment.
 * A point is `[radius, z, isFilletEnd]`. The solid is closed if the profile
 * starts and ends on the axis, or ends at its first point.
 */
export function revolveProfile(points) {
  return points.slice(1).map((end, index) => {
    const [, , isFilletEnd] = end;
    const listRings = isFilletEnd ? listFilletRings : listLineRings;
    return revolveRings(listRings(points[index], end));
  });
}
