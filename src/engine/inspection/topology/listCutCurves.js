import {minBy, sortBy, uniq} from 'es-toolkit';
import {Vector3} from 'three';
import {getDequantizationMatrix} from '../../model';
import {getAcuteAngle} from '../fitting';
import {NORMAL_TOLERANCE_RADIANS} from './CadFace';
import {CutCurve} from './CutCurve';

// The search runs outwards from the ray, and stops after this many segments.
const MAX_SEGMENT_COUNT = 800;
const MAX_FACE_COUNT = 6;

/**
 * The cuts of `plane` through the faces of a PartTopology that pass nearest to
 * `ray`, as `{curve, point}`: a CutCurve and its point nearest to the ray. All
 * are in the part frame.
 */
export function listCutCurves(topology, plane, ray) {
  const partToGridMatrix = getDequantizationMatrix(topology.geometry).invert();
  const gridPlane = plane.clone().applyMatrix4(partToGridMatrix);
  const gridPoint = ray
    .intersectPlane(plane, new Vector3())
    ?.applyMatrix4(partToGridMatrix);
  if (!gridPoint) {
    return [];
  }
  const isBoxCut = box =>
    box.clone().expandByScalar(1).intersectsPlane(gridPlane);
  const {vertices} = topology.geometry;
  const {x, y, z} = gridPlane.normal;
  const getHeight = index =>
    x * vertices[index * 4] +
    y * vertices[index * 4 + 1] +
    z * vertices[index * 4 + 2] +
    gridPlane.constant;
  const createCollector = segments => (a, b, c) => {
    const heights = [getHeight(a), getHeight(b), getHeight(c)];
    const isBelow = heights[0] < 0;
    const isCut = heights[1] < 0 !== isBelow || heights[2] < 0 !== isBelow;
    const segment = isCut && cutTriangle(topology, [a, b, c], heights);
    if (segment) {
      const point = new Vector3();
      const {start, end} = segment;
      ray.distanceSqToSegment(start.point, end.point, undefined, point);
      segments.push({start, end, point, distance: ray.distanceToPoint(point)});
    }
  };

  const nearSegments = [];
  topology.visitTriangles(
    {
      boundsTraverseOrder: box => box.distanceToPoint(gridPoint),
      intersectsBounds: box =>
        nearSegments.length < MAX_SEGMENT_COUNT && isBoxCut(box),
    },
    createCollector(nearSegments),
  );
  const faces = uniq(
    sortBy(nearSegments, ['distance']).map(({start}) =>
      topology.getFaceIndex(start.side[0]),
    ),
  )
    .slice(0, MAX_FACE_COUNT)
    .map(faceIndex => topology.getFace(faceIndex))
    .filter(face => !isInPlane(face, plane));

  return faces.map(face => {
    const segments = [];
    face.visitTriangles(createCollector(segments), isBoxCut);
    const nearest = minBy(segments, segment => segment.distance);
    const chain = traceChain(segments, nearest);
    const curve = new CutCurve({
      points: chain.map(crossing => crossing.point),
      endSides: [chain[0].side, chain.at(-1).side],
      face,
      plane,
    });
    return {curve, point: nearest.point};
  });
}

/** A plane that lies on a face cuts only the face's quantization noise. */
function isInPlane(face, plane) {
  return (
    !face.isCurved &&
    getAcuteAngle(face.normals[0], plane.normal) < NORMAL_TOLERANCE_RADIANS
  );
}

/**
 * The segment `{start, end}` at height 0 of a triangle with `heights`, or null. Each
 * end is a crossing `{point, key, side}`. The winding orders the two, so that a
 * segment ends where that of the next triangle starts.
 */
function cutTriangle(topology, corners, heights) {
  const createCrossing = (above, below) => {
    const point = topology
      .getPoint(corners[above])
      .lerp(
        topology.getPoint(corners[below]),
        heights[above] / (heights[above] - heights[below]),
      );
    const side = [corners[above], corners[below]];
    return {point, key: point.toArray().join(), side};
  };
  let start = null;
  let end = null;
  for (let corner = 0; corner < 3; corner++) {
    const next = (corner + 1) % 3;
    if (heights[corner] >= 0 && heights[next] < 0) {
      start = createCrossing(corner, next);
    } else if (heights[corner] < 0 && heights[next] >= 0) {
      end = createCrossing(next, corner);
    }
  }
  return start && start.key !== end.key ? {start, end} : null;
}

/** The crossings, in order, of the connected `segments` through `firstSegment`. */
function traceChain(segments, firstSegment) {
  const visited = new Set([firstSegment]);
  function followSegments(fromEnd, toEnd) {
    const segmentByKey = new Map(
      segments.map(segment => [segment[fromEnd].key, segment]),
    );
    const crossings = [firstSegment[toEnd]];
    let segment = segmentByKey.get(crossings[0].key);
    while (segment && !visited.has(segment)) {
      visited.add(segment);
      crossings.push(segment[toEnd]);
      segment = segmentByKey.get(segment[toEnd].key);
    }
    return crossings;
  }
  const forward = followSegments('start', 'end');
  return followSegments('end', 'start').reverse().concat(forward);
}
