import {maxBy, uniq} from 'es-toolkit/array';
import {MathUtils, Matrix4, Plane} from 'three';
import {listCheckedParts} from '../clearance/listCheckedParts';
import {
  findOutermostPoint,
  listReducedIndices,
} from '../clearance/planeQueries';
import {listHemisphereDirections, listManeuvers} from './listManeuvers';
import {measureSpan, refineAttitude} from './refineAttitude';

/**
 * The easiest way in which a model passes straight through an opening, or else the
 * way that comes nearest.
 *
 * @typedef {object} Passage
 * @property {object} opening
 * @property {'upright'|'onSide'|'topFirst'|'tilted'} maneuver
 * @property {number[]} sizeMeters The width and height that the model then takes up.
 * @property {number} lengthMeters Its approximate size along the direction of travel.
 * @property {number} tiltDegrees The angle from the vertical to the model's up axis.
 * @property {number} marginMeters The smaller of the spare width and height.
 * @property {number[][]} reducedIndices For each model, the simplified parts that could
 *   use up the margin.
 */

const TOLERANCE_METERS = 1e-4;
const MAX_ROUND_COUNT = 30;

/** Vertices of the convex hull of PlacedParts. Each query adds the ones that it finds. */
class HullSample {
  constructor(parts) {
    this.parts = parts;
    this.points = [];
  }

  /** A generator that returns the exact `{min, max}` of the parts along `direction`. */
  *measureRange(direction) {
    const extents = [];
    for (const outward of [direction.clone().negate(), direction]) {
      const point = yield* findOutermostPoint(this.parts, outward);
      if (!this.points.some(other => other.equals(point))) {
        this.points.push(point);
      }
      extents.push(point.dot(direction));
    }
    return {min: extents[0], max: extents[1]};
  }
}

function getMargin(limitsMeters, ranges) {
  return Math.min(
    ...ranges.map(({min, max}, side) => limitsMeters[side] - (max - min)),
  );
}

/**
 * The search runs on the sample, which can only overstate a margin. Its best attitude
 * is measured on the mesh, which completes the sample there, until the two agree.
 */
function* findBestAttitude(sample, maneuver) {
  const candidates = [];
  for (const direction of maneuver.directions) {
    const seed = maneuver.createSeed(direction);
    candidates.push(refineAttitude(sample.points, seed, maneuver));
    yield;
  }
  let best = {marginMeters: -Infinity};
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const candidate = maxBy(candidates, ({marginMeters}) => marginMeters);
    if (candidate.marginMeters < best.marginMeters + TOLERANCE_METERS) {
      break;
    }
    const {attitude} = candidate;
    const ranges = [
      yield* sample.measureRange(attitude[0]),
      yield* sample.measureRange(attitude[1]),
    ];
    const marginMeters = getMargin(maneuver.limitsMeters, ranges);
    if (marginMeters > best.marginMeters) {
      best = {attitude, ranges, marginMeters};
    }
    for (const other of candidates) {
      if (other.marginMeters >= best.marginMeters + TOLERANCE_METERS) {
        Object.assign(other, updateCandidate(other, sample, maneuver));
        yield;
      }
    }
  }
  return best;
}

/** Refines `candidate` again if the sample's new points have reduced its margin. */
function updateCandidate(candidate, {points}, maneuver) {
  const isReduced = candidate.attitude.some(
    (direction, side) =>
      maneuver.limitsMeters[side] - measureSpan(points, direction).sizeMeters <
      candidate.marginMeters,
  );
  return isReduced
    ? refineAttitude(points, candidate.attitude, maneuver)
    : candidate;
}

/** The simplified parts whose boxes reach the frame when the model is centred in it. */
function listPartsAtFrame(parts, {attitude, ranges}, limitsMeters) {
  const framePlanes = attitude.flatMap((direction, side) => {
    const middle = (ranges[side].min + ranges[side].max) / 2;
    return [
      new Plane(direction, limitsMeters[side] / 2 - middle),
      new Plane(direction.clone().negate(), limitsMeters[side] / 2 + middle),
    ];
  });
  return uniq(framePlanes.flatMap(plane => listReducedIndices(parts, plane)));
}

function* findPassage(sample, opening, {up, partLists}) {
  const {points} = sample;
  const limitsMeters = [opening.widthMeters, opening.heightMeters];
  let best = {marginMeters: -Infinity};
  for (const maneuver of listManeuvers(opening, {up, points})) {
    const {attitude, ranges} = yield* findBestAttitude(sample, maneuver);
    const marginMeters = getMargin(limitsMeters, ranges);
    if (marginMeters > best.marginMeters + TOLERANCE_METERS) {
      best = {maneuver, attitude, ranges, marginMeters};
    }
    if (best.marginMeters >= opening.toleranceMeters) {
      break;
    }
  }
  const {maneuver, attitude, ranges, marginMeters} = best;
  const travelDirection = attitude[0].clone().cross(attitude[1]);
  const tiltDegrees = MathUtils.radToDeg(attitude[1].angleTo(up));
  return {
    opening,
    maneuver: maneuver.name,
    sizeMeters: ranges.map(({min, max}) => max - min),
    lengthMeters: measureSpan(points, travelDirection).sizeMeters,
    tiltDegrees: Math.min(tiltDegrees, 180 - tiltDegrees),
    marginMeters,
    reducedIndices: partLists.map(parts =>
      marginMeters > 0 ? listPartsAtFrame(parts, best, limitsMeters) : [],
    ),
  };
}

/** For each of `models`, the matrix from its frame to that of the first. */
export function listRelativeMatrices([firstModel, ...otherModels]) {
  const worldToFirstMatrix = firstModel.matrixWorld.clone().invert();
  return [
    new Matrix4(),
    ...otherModels.map(model =>
      worldToFirstMatrix.clone().multiply(model.matrixWorld),
    ),
  ];
}

/**
 * A generator for runInSlices that returns the Passage of `models`, as one rigid body with
 * the first at full size, through each of `openings`: `{widthMeters, heightMeters,
 * toleranceMeters}`. A harder maneuver is tried only while the margin is below that
 * tolerance. `options` are those of listCheckedParts, and `up`, the unit vector to the
 * top in the first model's frame.
 */
export function* measurePassages(models, openings, options) {
  const partLists = [];
  for (const [index, matrix] of listRelativeMatrices(models).entries()) {
    partLists.push(yield* listCheckedParts(models[index], matrix, options));
  }
  const sample = new HullSample(partLists.flat());
  if (sample.parts.length === 0) {
    return [];
  }
  for (const direction of listHemisphereDirections()) {
    yield* sample.measureRange(direction);
  }
  const {up} = options;
  const passages = [];
  for (const opening of openings) {
    passages.push(yield* findPassage(sample, opening, {up, partLists}));
  }
  return passages;
}
