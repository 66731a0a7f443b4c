import {minBy} from 'es-toolkit';
import {CHORD_ERROR_METERS, getCoordinateError} from '../accuracy';
import {sampleIndices} from '../fitting';
import {hasSameSignature} from '../hasSameSignature';
import {MeshNode} from '../proximity/MeshNode';
import {searchTriangles} from '../proximity/searchTriangles';
import {areCrossing, findPointBehind} from './penetration';

/*
 * Two PlacedParts overlap if a point of one is deeper inside the other than the
 * contact depth, since no shorter move can then separate them. A `test` is
 * `{depthMeters, isCurved}`: that depth, and whether it applies to the CAD surfaces
 * instead of the meshes.
 */

export const CONTACT_DEPTH_METERS = 1e-4;
const COINCIDENCE_TOLERANCE = 2e-5;
const PROBE_COUNT = 8;
// A probe within the other part's box takes as long as this many other steps.
const STEPS_PER_RAY_CAST = 5;
// A candidate point lies this much deeper than the limit, to be clear of it.
const CANDIDATE_DEPTH_RATIO = 1.05;

const probesByPart = new WeakMap();

/**
 * The `test` for two parts. Over 3 m its depth grows, because quantization alone
 * can then make touching faces overlap by the contact depth.
 */
export function createTest(parts, {isCurved = false} = {}) {
  const errorMeters =
    getCoordinateError(parts[0].geometry) +
    getCoordinateError(parts[1].geometry);
  return {
    depthMeters: Math.max(CONTACT_DEPTH_METERS, 2 * errorMeters),
    isCurved,
  };
}

/** A `test` on the meshes, at a depth that tessellation cannot explain. */
export function createDeepTest(parts) {
  const {depthMeters} = createTest(parts);
  return {depthMeters: depthMeters + 2 * CHORD_ERROR_METERS, isCurved: false};
}

/** Whether the parts are one shape in one pose. This also holds for sheets, and at any detail. */
export function areCoincident([first, second]) {
  if (first.box.min.distanceTo(second.box.min) > COINCIDENCE_TOLERANCE) {
    return false;
  }
  const {elements} = second.getFrame().fromPart;
  return (
    first
      .getFrame()
      .fromPart.elements.every(
        (value, index) =>
          Math.abs(value - elements[index]) < COINCIDENCE_TOLERANCE,
      ) && hasSameSignature(first.geometry, second.geometry)
  );
}

/** A few triangles of a part as `{center, normal}`, each computed when first needed. */
function getProbe(part, probeIndex) {
  if (!probesByPart.has(part)) {
    const triangleIndices = sampleIndices(
      part.geometry.triangleCount,
      PROBE_COUNT,
    );
    probesByPart.set(
      part,
      triangleIndices.map(triangleIndex => ({triangleIndex})),
    );
  }
  const probes = probesByPart.get(part);
  const probe = probes[probeIndex % probes.length];
  if (!probe.center) {
    const triangle = part.getTriangle(probe.triangleIndex);
    probe.normal = triangle.getPlane().normal;
    probe.center = triangle.a.add(triangle.b).add(triangle.c).divideScalar(3);
  }
  return probe;
}

function isDeepInside(point, part, {depthMeters, isCurved}) {
  return (
    part.containsPoint(point) &&
    !part.hasSurfaceWithin(point, depthMeters, isCurved)
  );
}

function isProbeInside({center, normal}, part, otherPart, test) {
  // The material under the surface is deep inside also where the surfaces coincide.
  const innerPoint = center
    .clone()
    .addScaledVector(normal, -CANDIDATE_DEPTH_RATIO * test.depthMeters);
  return (
    isDeepInside(innerPoint, otherPart, test) &&
    (part.containsPoint(innerPoint) || isDeepInside(center, otherPart, test))
  );
}

/**
 * A generator that tests a few points of each part. That finds most overlaps quickly,
 * and a part wholly inside another, which is near none of its triangles.
 */
export function* hasProbeInside(parts, test) {
  for (let index = 0; index < 2 * PROBE_COUNT; index++) {
    const part = parts[index % 2];
    const otherPart = parts[1 - (index % 2)];
    const probe = getProbe(part, index >> 1);
    yield otherPart.box.containsPoint(probe.center) ? STEPS_PER_RAY_CAST : 1;
    if (isProbeInside(probe, part, otherPart, test)) {
      return true;
    }
  }
  return false;
}

/** A generator that returns the larger of `extent` and that of `node` along `direction`. */
function* findMaxExtent(node, direction, extent = -Infinity) {
  if (node.projectOnto(direction).max <= extent) {
    return extent;
  }
  if (node.isLeaf) {
    return Math.max(
      extent,
      (yield* node.createGroup()).projectOnto(direction).max,
    );
  }
  const [left, right] = node.getChildren();
  return yield* findMaxExtent(
    right,
    direction,
    yield* findMaxExtent(left, direction, extent),
  );
}

/** Whether a move of `depthMeters` along an axis of either box separates the parts, as for stacked plates. */
function* areSeparable([first, second], {depthMeters, isCurved}) {
  const offset = second.center.clone().sub(first.center);
  const getOverlap = axis =>
    first.getRadiusAlong(axis) +
    second.getRadiusAlong(axis) -
    Math.abs(offset.dot(axis));
  const axis = minBy(first.axes.concat(second.axes), getOverlap);
  const areBoxesSeparable = getOverlap(axis) <= depthMeters;
  if (!areBoxesSeparable || !isCurved) {
    return areBoxesSeparable;
  }
  const direction = axis.clone().multiplyScalar(offset.dot(axis) < 0 ? -1 : 1);
  const firstExtent = yield* findMaxExtent(first, direction);
  const secondExtent = yield* findMaxExtent(second, direction.clone().negate());
  return firstExtent + secondExtent <= depthMeters;
}

/**
 * A generator that finds any surface which passes into the other part by more than
 * the depth: on its way, it lies at exactly that depth behind one of its triangles.
 */
export function* hasSurfaceInside(parts, test) {
  const roots = parts.map(part => new MeshNode(part, test.isCurved));
  if (yield* areSeparable(roots, test)) {
    return false;
  }
  const candidateDepth = CANDIDATE_DEPTH_RATIO * test.depthMeters;

  function isBehind(triangle, other) {
    const point = findPointBehind(triangle, other, candidateDepth);
    return point !== null && isDeepInside(point, other.source.part, test);
  }

  return yield* searchTriangles(roots, {
    radiusMeters: CANDIDATE_DEPTH_RATIO * candidateDepth,
    direction: null,
    // Sheets and open surfaces have no deep points, and overlap by crossing.
    visitPair: (first, second) =>
      isBehind(first, second) ||
      isBehind(second, first) ||
      areCrossing(first, second, test.depthMeters),
  });
}

/** A generator that returns whether two parts overlap. */
export function* hasOverlap(parts, test) {
  return (
    (yield* hasProbeInside(parts, test)) ||
    (yield* hasSurfaceInside(parts, test))
  );
}

/**
 * A generator that returns whether the CAD surfaces of two parts overlap, given that
 * their meshes do. An overlap deeper than tessellation explains needs no fitted faces.
 */
export function* hasCadOverlap(parts) {
  const curvedTest = createTest(parts, {isCurved: true});
  return (
    (yield* hasProbeInside(parts, curvedTest)) ||
    (yield* hasSurfaceInside(parts, createDeepTest(parts))) ||
    (yield* hasSurfaceInside(parts, curvedTest))
  );
}
