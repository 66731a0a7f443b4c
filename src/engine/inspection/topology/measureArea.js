import {mean, sumBy} from 'es-toolkit';
import {Triangle} from 'three';
import {getVertexPoint} from '../../model';
import {CHORD_ERROR_METERS} from '../accuracy';
import {getAxialOffset, getRadialOffset, getVertexError} from '../fitting';
import {MAX_SEGMENT_LENGTH_RATIO} from './EdgeGraph';

// Summing the triangles of a larger face would stall a tap.
const MAX_VERTEX_COUNT = 40_000;
// Of the area of the triangles, where nothing corrects for the tessellation.
const MESH_AREA_ERROR_RATIO = 0.03;
// Of the area between a curve and its chords, which is estimated from curvature.
const BULGE_ERROR_RATIO = 0.1;

/**
 * `{areaSquareMeters, areaErrorSquareMeters}` of a CadFace, or of the whole wall
 * that it belongs to. Null if that is too large.
 */
export function measureArea(face) {
  const wall = face.getWall();
  const faces = wall?.faces ?? [face];
  if (sumBy(faces, member => member.vertexCount) > MAX_VERTEX_COUNT) {
    return null;
  }
  if (face.getBoundary()) {
    if (wall) {
      return measureRoundArea(faces, wall, getCylindricalArea);
    }
    if (!face.isCurved && face.getPlane()) {
      return measureFlatArea(face);
    }
    if (face.getSphere()) {
      return measureRoundArea(faces, face.getSphere(), getSphericalArea);
    }
  }
  const meshArea = sumTriangleAreas(faces);
  return {
    areaSquareMeters: meshArea,
    areaErrorSquareMeters: MESH_AREA_ERROR_RATIO * meshArea,
  };
}

function measureFlatArea(face) {
  const corrections = listSideCorrections(face);
  return {
    areaSquareMeters:
      sumTriangleAreas([face]) + sumBy(corrections, side => side.bulgeArea),
    areaErrorSquareMeters: sumBy(corrections, side => side.errorArea),
  };
}

/** `getArea(surface, triangle)` is the area of a triangle's projection onto `surface`. */
function measureRoundArea(faces, surface, getArea) {
  const area = sumTriangleAreas(faces, triangle => getArea(surface, triangle));
  const boundaryErrorArea = sumBy(
    faces.flatMap(face => face.listCurves()),
    curve => {
      // Only on a cylinder do the chords of a circle project onto that circle.
      const isExact =
        surface.direction && (curve.getLine() || curve.getCircle());
      const errorMeters =
        Math.sqrt(3) * curve.coordinateErrorMeters +
        (isExact ? 0 : CHORD_ERROR_METERS);
      return errorMeters * curve.getPolylineLength();
    },
  );
  return {
    areaSquareMeters: area,
    areaErrorSquareMeters:
      boundaryErrorArea +
      (2 * area * surface.sizeErrorMeters) / surface.radiusMeters,
  };
}

function sumTriangleAreas(faces, getArea = triangle => triangle.getArea()) {
  const {geometry} = faces[0].topology;
  const triangle = new Triangle();
  let area = 0;
  faces.forEach(face =>
    face.visitTriangles((a, b, c) => {
      getVertexPoint(geometry, a, triangle.a);
      getVertexPoint(geometry, b, triangle.b);
      getVertexPoint(geometry, c, triangle.c);
      area += getArea(triangle);
    }),
  );
  return area;
}

function getCylindricalArea(cylinder, {a, b, c}) {
  const {direction, radiusMeters} = cylinder;
  const reference = getRadialOffset(cylinder, a);
  const [first, second] = [b, c].map(point => ({
    angle: getSignedAngle(
      reference,
      getRadialOffset(cylinder, point),
      direction,
    ),
    height: getAxialOffset({origin: a, direction}, point),
  }));
  return (
    (radiusMeters / 2) *
    Math.abs(first.angle * second.height - second.angle * first.height)
  );
}

/** From the triangle's solid angle, by the formula of Van Oosterom and Strackee. */
function getSphericalArea({origin, radiusMeters}, triangle) {
  const [a, b, c] = [triangle.a, triangle.b, triangle.c].map(point =>
    point.clone().sub(origin).normalize(),
  );
  const solidAngle =
    2 *
    Math.atan2(
      Math.abs(b.clone().cross(c).dot(a)),
      1 + a.dot(b) + b.dot(c) + c.dot(a),
    );
  return solidAngle * radiusMeters ** 2;
}

/** The angle from `first` to `second`, counter-clockwise about `normal`. */
function getSignedAngle(first, second, normal) {
  return Math.atan2(first.clone().cross(second).dot(normal), first.dot(second));
}

/**
 * For each side of a flat face's boundary, the signed area between it and its
 * true curve, and its share of the error bound.
 */
function listSideCorrections(face) {
  const {topology} = face;
  const normal = face.getPlane().direction;
  const sides = face.getBoundary().map(({startIndex, endIndex}) => {
    const delta = topology
      .getPoint(endIndex)
      .sub(topology.getPoint(startIndex));
    const length = delta.length();
    return {startIndex, endIndex, length, direction: delta.normalize()};
  });
  const sideByStart = new Map(sides.map(side => [side.startIndex, side]));
  const curvatureByVertex = new Map();
  sides.forEach(side => {
    const nextSide = sideByStart.get(side.endIndex);
    if (
      nextSide &&
      haveSimilarLengths(side, nextSide) &&
      topology.edgeGraph.isInsideCurve(side.endIndex)
    ) {
      curvatureByVertex.set(
        side.endIndex,
        getCurvature(side, nextSide, normal),
      );
    }
  });

  const bulgeErrorRatio = face.listCurves().some(curve => curve.canBePolygon())
    ? 1
    : BULGE_ERROR_RATIO;
  return sides.map(({startIndex, endIndex, length, direction}) => {
    const curvatures = [startIndex, endIndex]
      .filter(index => curvatureByVertex.has(index))
      .map(index => curvatureByVertex.get(index));
    const bulgeArea =
      curvatures.length > 0 ? (mean(curvatures) * length ** 3) / 12 : 0;
    const sideErrorMeters = getVertexError(
      direction.clone().cross(normal),
      topology.coordinateErrorMeters,
    );
    return {
      bulgeArea,
      errorArea:
        length * sideErrorMeters + bulgeErrorRatio * Math.abs(bulgeArea),
    };
  });
}

function haveSimilarLengths(first, second) {
  return (
    Math.max(first.length, second.length) <
    MAX_SEGMENT_LENGTH_RATIO * Math.min(first.length, second.length)
  );
}

/** The turn between two sides per metre; positive to the left about `normal`. */
function getCurvature(first, second, normal) {
  const turnRadians = getSignedAngle(first.direction, second.direction, normal);
  return (2 * turnRadians) / (first.length + second.length);
}
