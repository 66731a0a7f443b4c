import {Box3, Vector3} from 'three';

/**
 * An upright convex prism in the world frame. The Y of its `outline` is ignored.
 *
 * @typedef {{outline: number[][], minY: number, maxY: number}} Prism
 */

/**
 * @typedef {object} Obstacle
 * @property {string} id
 * @property {'table'|'ceiling'|'box'} kind
 * @property {string} [name] That of a marked box.
 * @property {Prism} solid The volume that is known to be occupied.
 * @property {Prism} envelope The volume that may be. It contains `solid`.
 */

// Tracking reports only one face of a tabletop or a ceiling.
const SLAB_THICKNESS_METERS = 0.04;
// Stands for "down to the floor" and "up to the roof".
const UNBOUNDED_METERS = 10;
// Tracking detects only a patch of a ceiling, which may continue this far.
const CEILING_EXTENSION_METERS = 1.5;
// A lower downward plane is the underside of furniture, which ends at its outline.
const MIN_CEILING_HEIGHT_METERS = 1.9;

function createTable({id, kind, center: [, y], outline}) {
  const solid = {outline, minY: y - SLAB_THICKNESS_METERS, maxY: y};
  return {id, kind, solid, envelope: {...solid, minY: y - UNBOUNDED_METERS}};
}

function extendOutline(outline) {
  const {min, max} = new Box3()
    .setFromArray(outline.flat())
    .expandByScalar(CEILING_EXTENSION_METERS);
  return [
    [min.x, 0, min.z],
    [max.x, 0, min.z],
    [max.x, 0, max.z],
    [min.x, 0, max.z],
  ];
}

function createCeiling({id, kind, center: [, y], outline}, floorY) {
  const solid = {outline, minY: y, maxY: y + SLAB_THICKNESS_METERS};
  const isFurniture = y > floorY && y - floorY < MIN_CEILING_HEIGHT_METERS;
  const envelope = isFurniture
    ? solid
    : {outline: extendOutline(outline), minY: y, maxY: y + UNBOUNDED_METERS};
  return {id, kind, solid, envelope};
}

/** The Prism of a MarkedBox. */
export function getBoxPrism({outline, sizeMeters}) {
  const [[, minY]] = outline;
  return {outline, minY, maxY: minY + sizeMeters[1]};
}

function createBox(box) {
  const solid = getBoxPrism(box);
  return {id: box.id, kind: 'box', name: box.name, solid, envelope: solid};
}

/** The Obstacles of a scene's room: its tables, ceilings and marked boxes. */
export function listObstacles({planes, boxes}) {
  const listPlanes = kind => planes.filter(plane => plane.kind === kind);
  const floorY = Math.min(...listPlanes('floor').map(({center}) => center[1]));
  return [
    ...listPlanes('table').map(createTable),
    ...listPlanes('ceiling').map(plane => createCeiling(plane, floorY)),
    ...boxes.map(createBox),
  ];
}

/** The corners of a Prism's outline at the height `y`. */
export function getPrismRing({outline}, y) {
  return outline.map(([x, , z]) => [x, y, z]);
}

/** All corners of a Prism, as vectors. */
export function listPrismCorners(prism) {
  return [prism.minY, prism.maxY]
    .flatMap(y => getPrismRing(prism, y))
    .map(corner => new Vector3(...corner));
}
