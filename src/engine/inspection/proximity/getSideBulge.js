import {Vector3} from 'three';
import {CHORD_ERROR_METERS} from '../accuracy';
import {getRadialOffset} from '../fitting';
import {decodeNormal, NORMAL_TOLERANCE_RADIANS} from '../topology/CadFace';
import {getPartTopology} from '../topology/PartTopology';

// A larger bulge contradicts the export's tolerance, so the fit is wrong.
const MAX_BULGE_METERS = 2 * CHORD_ERROR_METERS;
// The share of a bulge that changing curvature can add to an estimate from normals.
const ESTIMATE_ERROR_RATIO = 0.15;
const MAX_SEGMENT_TURN_RADIANS = 0.25;

const radiusGetterByFace = new WeakMap();

/** The function from a point to its radius vector on a cylinder, sphere or cone; else null. */
function createRadiusGetter(face) {
  const axis = face.getWall() ?? face.listConeRims()[0]?.getCircle();
  if (axis) {
    return point => getRadialOffset(axis, point);
  }
  const sphere = face.getSphere();
  return sphere && (point => point.clone().sub(sphere.origin));
}

/** Compares radii within the side only, so that an error of the fitted axis cancels. */
function getRoundBulge([start, end], getRadiusVector) {
  const radius =
    (getRadiusVector(start).length() + getRadiusVector(end).length()) / 2;
  const middle = getRadiusVector(start.clone().lerp(end, 0.5));
  return {offset: middle.setLength(radius - middle.length()), errorMeters: 0};
}

/** An arc of length L that turns by the angle A bulges by L * A / 8. */
function estimateBulge([start, end], [startNormal, endNormal]) {
  const chord = end.clone().sub(start);
  const heightMeters = (endNormal.dot(chord) - startNormal.dot(chord)) / 8;
  return {
    offset: startNormal.clone().add(endNormal).setLength(heightMeters),
    errorMeters:
      (chord.length() * NORMAL_TOLERANCE_RADIANS) / 8 +
      ESTIMATE_ERROR_RATIO * Math.abs(heightMeters),
  };
}

function getFaceBulge(topology, vertexIndices, ends) {
  const face = topology.getFace(topology.getFaceIndex(vertexIndices[0]));
  if (!face.isCurved) {
    return {offset: new Vector3(), errorMeters: 0};
  }
  if (!radiusGetterByFace.has(face)) {
    radiusGetterByFace.set(face, createRadiusGetter(face));
  }
  const getRadiusVector = radiusGetterByFace.get(face);
  const getNormal = index =>
    decodeNormal(topology.geometry.vertices[index * 4 + 3]);
  return getRadiusVector
    ? getRoundBulge(ends, getRadiusVector)
    : estimateBulge(ends, vertexIndices.map(getNormal));
}

function computeBulge(topology, vertexIndices) {
  const ends = vertexIndices.map(index => topology.getPoint(index));
  const segmentIndex = topology.edgeGraph.findSegment(...vertexIndices);
  const curve = segmentIndex >= 0 ? topology.getCurve(segmentIndex) : null;
  const circle = curve?.getRim() && curve.getCircle();
  if (circle) {
    return getRoundBulge(ends, point => getRadialOffset(circle, point));
  }
  const bulge = getFaceBulge(topology, vertexIndices, ends);
  // Any other curved edge also bends within its face.
  if (curve && (curve.getRim() || !curve.isStraight())) {
    bulge.errorMeters +=
      (ends[0].distanceTo(ends[1]) * MAX_SEGMENT_TURN_RADIANS) / 8;
  }
  return bulge;
}

/**
 * Where the CAD surface is, relative to the middle of the triangle side between two
 * `vertexIndices`: `{offset, errorMeters}`, with `offset` in the part frame.
 */
export function getSideBulge(geometry, vertexIndices) {
  const {offset, errorMeters} = computeBulge(
    getPartTopology(geometry),
    vertexIndices,
  );
  return errorMeters > CHORD_ERROR_METERS || offset.length() > MAX_BULGE_METERS
    ? {offset: new Vector3(), errorMeters: CHORD_ERROR_METERS}
    : {offset, errorMeters};
}
