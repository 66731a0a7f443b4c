import {MathUtils, ShapeUtils, Vector2} from 'three';
import {buildPartGeometry} from '../../../../functions/geometry/buildPartGeometry';

/*
 * A profile is a counter-clockwise list of CAD edges in the XY plane. Each edge
 * lists its `[x, y]` points in millimetres, up to where the next edge starts.
 */

/** `pointCount` points of an arc, `stepDegrees` apart. */
export function listArcPoints({
  center: [x, y] = [0, 0],
  radius,
  startDegrees = 0,
  stepDegrees,
  pointCount,
}) {
  return Array.from({length: pointCount}, (_, index) => {
    const angle = MathUtils.degToRad(startDegrees + index * stepDegrees);
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
}

export function createPolygonProfile(corners) {
  return corners.map(corner => [corner]);
}

/** A PartGeometry: `profile` as a surface without thickness. */
export function createSheetGeometry(profile) {
  return buildPartGeometry([createEndFace(profile)]);
}

/** A PartGeometry: `profile` extruded from z = 0 down by `depthMillimeters`. */
export function createPrismGeometry(profile, depthMillimeters) {
  const bottomFace = createEndFace(profile, {
    z: -depthMillimeters,
    normalZ: -1,
  });
  const sideFaces = profile.map((edge, edgeIndex) => {
    const [endPoint] = profile[(edgeIndex + 1) % profile.length];
    return createFace(
      [...edge, endPoint].flatMap(([x, y]) => [
        x,
        y,
        0,
        x,
        y,
        -depthMillimeters,
      ]),
      edge.flatMap((_, index) =>
        [0, 1, 3, 0, 3, 2].map(corner => 2 * index + corner),
      ),
    );
  });
  return buildPartGeometry([createEndFace(profile), bottomFace, ...sideFaces]);
}

/** A PartGeometry: a counter-clockwise polygon of `[radius, z]` turned about Z. */
export function createRevolvedGeometry(corners) {
  const directions = listArcPoints({
    radius: 1,
    stepDegrees: 10,
    pointCount: 36,
  });
  const indices = directions.flatMap((_, index) =>
    [0, 2, 3, 0, 3, 1].map(
      corner => (2 * index + corner) % (2 * directions.length),
    ),
  );
  const faces = corners.map((corner, index) => {
    const ends = [corner, corners[(index + 1) % corners.length]];
    return createFace(
      directions.flatMap(([x, y]) =>
        ends.flatMap(([radius, z]) => [radius * x, radius * y, z]),
      ),
      indices,
    );
  });
  return buildPartGeometry(faces);
}

function createEndFace(profile, {z = 0, normalZ = 1} = {}) {
  const points = profile.flat();
  const contour = points.map(point => new Vector2(...point));
  const indices = ShapeUtils.triangulateShape(contour, []).flat();
  return {
    ...createFace(
      points.flatMap(([x, y]) => [x, y, z]),
      normalZ > 0 ? indices : indices.reverse(),
    ),
    normals: new Float32Array(points.flatMap(() => [0, 0, normalZ])),
  };
}

function createFace(coordinatesMillimeters, indices) {
  return {
    positions: Float32Array.from(coordinatesMillimeters, value => value / 1000),
    indices: new Uint32Array(indices),
    color: [1, 1, 1, 1],
  };
}
