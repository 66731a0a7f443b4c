import {maxBy, minBy} from 'es-toolkit';
import {getBoxPrism, getPrismRing} from '../../../engine/room';

// Builders of the annotations that lie in the room. The 3D view omits them.

export const MARK_COLOR = '#FFFFFF';
const FOOT_LINE_HEIGHT_METERS = 0.025;

export function createRoomAnchor(point) {
  return {point, isInRoom: true};
}

/** A line through `anchors`, with a dot on each. */
export function createLineAnnotation(
  anchors,
  {label, color = MARK_COLOR} = {},
) {
  return {label, color, anchors, outlines: []};
}

/** Fills convex world `polygons` with translucent colour. */
export function createFillAnnotation(polygons, color, opacity) {
  return {color, opacity, anchors: [], outlines: [], polygons};
}

/** An opaque line along the foot of a wall. Unlike an outline, a model hides it. */
export function createWallFootAnnotation({normal, outline}, color) {
  const getTangentOffset = ([x, , z]) => x * normal[2] - z * normal[0];
  const [startX, , startZ] = minBy(outline, getTangentOffset);
  const [endX, , endZ] = maxBy(outline, getTangentOffset);
  const bottomY = Math.min(...outline.map(([, y]) => y));
  const topY = bottomY + FOOT_LINE_HEIGHT_METERS;
  const footLine = [
    [startX, bottomY, startZ],
    [endX, bottomY, endZ],
    [endX, topY, endZ],
    [startX, topY, startZ],
  ];
  return createFillAnnotation([footLine], color, 1);
}

/** As createFillAnnotation, with outlines. */
export function createSurfaceAnnotation(polygons, color) {
  const paths = polygons.map(polygon => [...polygon, polygon[0]]);
  return {
    ...createFillAnnotation(polygons, color),
    outlines: [{isInRoom: true, paths}],
  };
}

/** Outlines and fills the top and sides of a MarkedBox. */
export function createBoxAnnotation(box, color) {
  const prism = getBoxPrism(box);
  const [base, top] = [prism.minY, prism.maxY].map(y => getPrismRing(prism, y));
  const sides = base.map((corner, index) => [
    corner,
    top[index],
    top.at(index - 1),
    base.at(index - 1),
  ]);
  return createSurfaceAnnotation([top, ...sides], color);
}
