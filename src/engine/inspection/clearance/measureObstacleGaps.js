import {sortBy} from 'es-toolkit/array';
import {Box3, Vector3} from 'three';
import {listPrismCorners, ROOM_TOLERANCE_METERS, shrinkPrism} from '../../room';
import {isSimplified} from '../accuracy';
import {findConvexGap} from '../proximity/findConvexGap';
import {measureConvexGap} from '../proximity/measureConvexGap';
import {listCheckedParts} from './listCheckedParts';
import {findOutermostPoint} from './planeQueries';

/**
 * @typedef {object} ObstacleGap
 * @property {Obstacle} obstacle
 * @property {string} status One of STATUSES. 'inEnvelope' means clear of the solid but
 *   inside the envelope, as under a table. 'supporting' means that the model stands on
 *   the obstacle or hangs from it.
 * @property {number} gapMeters To the envelope, or from inside that to the solid.
 * @property {Vector3[]} points The world ends of that gap, the model's first.
 * @property {number[]} reducedIndices The simplified parts on which `status` depends.
 */

// Most serious first.
const STATUSES = ['colliding', 'inEnvelope', 'supporting', 'clear'];
// Tracking keeps refining the height of a plane after a model is placed on it.
export const SUPPORT_TOLERANCE_METERS = 0.02;
const MAX_TABLE_GAP_METERS = 3;
const SAME_SURFACE_METERS = 0.05;

const listCoreCorners = prism =>
  listPrismCorners(shrinkPrism(prism, ROOM_TOLERANCE_METERS));

function canSupport({kind, solid}, {minY, maxY, isHanging}) {
  return kind === 'ceiling'
    ? isHanging && maxY < solid.minY + SUPPORT_TOLERANCE_METERS
    : minY > solid.maxY - SUPPORT_TOLERANCE_METERS;
}

function listReducedIndices(parts, prism) {
  const bounds = new Box3().setFromPoints(listPrismCorners(prism));
  return parts
    .filter(
      part => isSimplified(part.geometry) && bounds.intersectsBox(part.box),
    )
    .map(part => part.partIndex);
}

/** Returns a part that is more than the tracking tolerance inside `prism`, or null. */
function* findPenetratingPart(parts, prism, {gapMeters}) {
  if (gapMeters > 0) {
    return null;
  }
  const coreGap = yield* findConvexGap(parts, listCoreCorners(prism));
  return coreGap.gapMeters === 0 ? coreGap.part : null;
}

function* measureObstacle(parts, obstacle, stance) {
  const {solid, envelope} = obstacle;
  const solidGap = yield* findConvexGap(parts, listPrismCorners(solid));
  const envelopeGap =
    envelope === solid
      ? solidGap
      : yield* findConvexGap(parts, listPrismCorners(envelope));
  const createResult = (status, {gapMeters, points}, isCertain) => ({
    obstacle,
    status,
    gapMeters,
    points,
    reducedIndices: isCertain ? [] : listReducedIndices(parts, envelope),
  });

  if (
    envelopeGap.gapMeters < SUPPORT_TOLERANCE_METERS &&
    canSupport(obstacle, stance)
  ) {
    return createResult('supporting', envelopeGap, true);
  }
  const part = yield* findPenetratingPart(parts, solid, solidGap);
  if (part) {
    return createResult('colliding', solidGap, !isSimplified(part.geometry));
  }
  if (yield* findPenetratingPart(parts, envelope, envelopeGap)) {
    return createResult('inEnvelope', solidGap, false);
  }
  // Of two equal gaps, the one that ends on the visible surface is drawn.
  const isTie =
    solidGap.gapMeters - envelopeGap.gapMeters < ROOM_TOLERANCE_METERS / 10;
  return createResult('clear', isTie ? solidGap : envelopeGap, false);
}

function isRelevant({obstacle, status, gapMeters, points: [start, end]}) {
  if (obstacle.kind === 'ceiling' && status === 'clear') {
    const isOverhead =
      Math.hypot(end.x - start.x, end.z - start.z) < ROOM_TOLERANCE_METERS;
    return isOverhead || obstacle.envelope === obstacle.solid;
  }
  return obstacle.kind !== 'table' || gapMeters < MAX_TABLE_GAP_METERS;
}

/** One surface is often tracked as several overlapping planes. */
function isSameSurface(first, second) {
  const [firstCorners, secondCorners] = [first, second].map(({envelope}) =>
    listPrismCorners(envelope),
  );
  return (
    first.kind !== 'box' &&
    first.kind === second.kind &&
    Math.abs(first.solid.maxY - second.solid.maxY) < SAME_SURFACE_METERS &&
    measureConvexGap(firstCorners, secondCorners).gapMeters === 0
  );
}

/** Returns ObstacleGaps with the most serious first, and then the smallest. */
export function sortObstacleGaps(gaps) {
  return sortBy(gaps, [gap => STATUSES.indexOf(gap.status), 'gapMeters']);
}

/**
 * A generator for runInSlices that returns an ObstacleGap for each of `obstacles` that
 * bears on `model`, most serious first. `options` are those of listCheckedParts, and:
 * - `isHanging`: true for a model that is mounted on a ceiling
 * - `rootParts`: the PlacedParts of the model that carries this one. An obstacle that
 *   could not support those does not support `model` either.
 */
export function* measureObstacleGaps(model, obstacles, options = {}) {
  const parts =
    obstacles.length > 0
      ? yield* listCheckedParts(model, model.matrixWorld.clone(), options)
      : [];
  if (parts.length === 0) {
    return [];
  }
  const stanceParts = parts.concat(options.rootParts ?? []);
  const stance = {
    minY: (yield* findOutermostPoint(stanceParts, new Vector3(0, -1, 0))).y,
    maxY: (yield* findOutermostPoint(stanceParts, new Vector3(0, 1, 0))).y,
    isHanging: options.isHanging,
  };
  const gaps = [];
  for (const obstacle of obstacles) {
    gaps.push(yield* measureObstacle(parts, obstacle, stance));
  }
  return sortObstacleGaps(gaps.filter(isRelevant)).filter(
    (gap, index, sortedGaps) =>
      !sortedGaps
        .slice(0, index)
        .some(other => isSameSurface(gap.obstacle, other.obstacle)),
  );
}
