import {maxBy} from 'es-toolkit/array';
import {memoize} from 'es-toolkit/function';
import {Plane, Triangle, Vector3} from 'three';

import {MAX_SIDE_COUNT} from '../model';

/**
 * A convex polygon of the room, extruded backwards. All is in the world frame.
 *
 * @typedef {object} Occluder
 * @property {'table'|'wall'|'ceiling'|'box'} kind
 * @property {Plane} plane The polygon's. Its normal points into the free space.
 * @property {Vector3[]} corners
 * @property {Plane[]} sidePlanes Inset by the tolerance, with outward normals.
 * @property {number} toleranceMeters The error of `plane` that must tint nothing.
 * @property {number} thicknessMeters
 */

// Gravity levels a horizontal plane, but the heading of a wall is also an estimate.
const DIMENSIONS_BY_KIND = {
  table: {toleranceMeters: 0.01, thicknessMeters: 0.04},
  ceiling: {toleranceMeters: 0.01, thicknessMeters: 0.04},
  wall: {toleranceMeters: 0.025, thicknessMeters: 0.1},
};
// Of the sides of every occluder, and the top of a box.
const OUTLINE_TOLERANCE_METERS = 0.015;
// A corner that adds less area than this is a duplicate, or lies on an edge.
const MIN_CORNER_AREA_SQUARE_METERS = 1e-6;

const triangle = new Triangle();

/** A run of an outline's `corners`, with the `apexIndex` of the one farthest from its chord. */
function createArc(corners) {
  const areas = corners.map(corner =>
    triangle.set(corners[0], corner, corners.at(-1)).getArea(),
  );
  const apexArea = Math.max(...areas);
  return {corners, apexArea, apexIndex: areas.indexOf(apexArea)};
}

/** Returns the corners of the convex `outline` that add most area, at most MAX_SIDE_COUNT. */
function simplifyOutline(outline) {
  const corners = outline.map(corner => new Vector3().fromArray(corner));
  const findFarthest = point =>
    maxBy(corners, corner => corner.distanceToSquared(point));
  const end = findFarthest(corners[0]);
  const [firstIndex, secondIndex] = [end, findFarthest(end)]
    .map(corner => corners.indexOf(corner))
    .sort((a, b) => a - b);
  const arcs = [
    corners.slice(firstIndex, secondIndex + 1),
    [...corners.slice(secondIndex), ...corners.slice(0, firstIndex + 1)],
  ].map(createArc);
  while (arcs.length < MAX_SIDE_COUNT) {
    const arc = maxBy(arcs, ({apexArea}) => apexArea);
    if (arc.apexArea < MIN_CORNER_AREA_SQUARE_METERS) {
      break;
    }
    arcs.splice(
      arcs.indexOf(arc),
      1,
      createArc(arc.corners.slice(0, arc.apexIndex + 1)),
      createArc(arc.corners.slice(arc.apexIndex)),
    );
  }
  return arcs.map(arc => arc.corners[0]);
}

function createSidePlanes(corners, faceNormal) {
  return corners.map((corner, index) => {
    const normal = corners[(index + 1) % corners.length]
      .clone()
      .sub(corner)
      .cross(faceNormal)
      .normalize();
    const plane = new Plane().setFromNormalAndCoplanarPoint(normal, corner);
    // Outlines come in either winding.
    if (plane.distanceToPoint(corners.at(index - 1)) > 0) {
      plane.negate();
    }
    plane.constant += OUTLINE_TOLERANCE_METERS;
    return plane;
  });
}

function createOccluder({kind, normal, outline}, dimensions) {
  const corners = simplifyOutline(outline);
  if (corners.length < 3) {
    return null;
  }
  const plane = new Plane().setFromNormalAndCoplanarPoint(
    new Vector3().fromArray(normal),
    corners[0],
  );
  const sidePlanes = createSidePlanes(corners, plane.normal);
  return {kind, plane, corners, sidePlanes, ...dimensions};
}

function createBoxOccluder({outline, sizeMeters: [, heightMeters]}) {
  return createOccluder(
    {
      kind: 'box',
      normal: [0, 1, 0],
      outline: outline.map(([x, y, z]) => [x, y + heightMeters, z]),
    },
    {
      toleranceMeters: OUTLINE_TOLERANCE_METERS,
      thicknessMeters: heightMeters + OUTLINE_TOLERANCE_METERS,
    },
  );
}

/** Returns the Occluders of a scene's room. A floor is none, since nothing is behind it. */
export const listOccluders = memoize(
  ({planes, boxes}) =>
    planes
      .filter(plane => plane.kind !== 'floor')
      .map(plane => createOccluder(plane, DIMENSIONS_BY_KIND[plane.kind]))
      .concat(boxes.map(createBoxOccluder))
      .filter(Boolean),
  {cache: new WeakMap()},
);
