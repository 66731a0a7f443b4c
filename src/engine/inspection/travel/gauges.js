import {MathUtils} from 'three';
import {ROOM_TOLERANCE_METERS} from '../../room';
import {CHORD_ERROR_METERS} from '../accuracy';
import {GapSearch} from '../clearance/GapSearch';
import {
  CONTACT_DEPTH_METERS,
  createDeepTest,
  hasOverlap,
} from '../clearance/partOverlap';
import {findConvexGap, GAP_TOLERANCE_METERS} from '../proximity/findConvexGap';
import {MeshNode} from '../proximity/MeshNode';
import {searchTriangles} from '../proximity/searchTriangles';

/*
 * A gauge measures between two items. Its generator `measureGap(pose, range)` returns
 * `{gapMeters, minGapMeters, points}`, an upper and a lower bound. They need to agree
 * only below `range.exactMeters`, and nothing beyond `range.maxMeters` is searched.
 */

// An exact distance between curved faces costs many times more than this share of it.
const BOUND_RATIO = 0.7;
// The teeth of geared parts are drawn with play, and touch in use.
const MAX_BACKLASH_METERS = 0.001;
// Tracking can put a surface this far inside a part that rests against it.
const RESTING_INSETS_METERS = [1, 2].map(
  factor => factor * ROOM_TOLERANCE_METERS,
);

class BoundedGapSearch extends GapSearch {
  constructor({exactMeters, maxMeters}, direction) {
    super();
    this.exactMeters = exactMeters;
    this.radiusMeters = maxMeters;
    this.direction = direction;
  }

  visitPair(first, second) {
    const isTouching = super.visitPair(first, second);
    this.radiusMeters = Math.min(
      this.radiusMeters,
      MathUtils.lerp(this.exactMeters, this.gapMeters, BOUND_RATIO),
    );
    return isTouching;
  }
}

const createRoots = parts => parts.map(part => new MeshNode(part, false));

function isEitherInside([first, second]) {
  return (
    first.containsPoint(second.getVertex(0)) ||
    second.containsPoint(first.getVertex(0))
  );
}

/** Whether the CAD surfaces of two PlacedParts can be within `toleranceMeters`. */
function* areTouching(parts, toleranceMeters) {
  return (
    isEitherInside(parts) ||
    (yield* searchTriangles(createRoots(parts), {
      radiusMeters: toleranceMeters + 2 * CHORD_ERROR_METERS,
      direction: null,
      visitPair: (first, second) =>
        first.getShape().distanceToTriangle(second.getShape()) <
        toleranceMeters + first.getMaxBulge() + second.getMaxBulge(),
    }))
  );
}

/**
 * A generator that returns the gauge of two SweptParts, or null if they touch at rest.
 * Another model that overlaps a part at rest is in its way, and does count.
 */
export function* createPartGauge(items, {restPose, areGeared}) {
  const placeParts = pose => items.map(item => item.placeAt(pose));
  const restParts = placeParts(restPose);
  const tolerance = areGeared ? MAX_BACKLASH_METERS : CONTACT_DEPTH_METERS;
  if (
    (yield* areTouching(restParts, tolerance)) &&
    (items[0].modelId === items[1].modelId ||
      !(yield* hasOverlap(restParts, createDeepTest(restParts))))
  ) {
    return null;
  }
  let direction = null;
  return {
    isResting: false,
    *measureGap(pose, range) {
      const parts = placeParts(pose);
      if (isEitherInside(parts)) {
        return {gapMeters: 0, minGapMeters: 0, points: null};
      }
      const search = new BoundedGapSearch(range, direction);
      yield* searchTriangles(createRoots(parts), search);
      direction = search.direction;
      const {gapMeters, radiusMeters, points} = search;
      return {gapMeters, minGapMeters: radiusMeters, points};
    },
  };
}

/**
 * A generator that returns the gauge of a SweptPart and a room solid. A part that
 * `isResting` against the solid may slide along it, and meets it only by going deeper
 * than tracking can explain.
 */
export function* createRoomGauge([part, solid], {restPose}) {
  function createGauge(insetMeters) {
    const corners = solid.listCorners(insetMeters);
    return {
      isResting: insetMeters > 0,
      *measureGap(pose) {
        const gap = yield* findConvexGap([part.placeAt(pose)], corners);
        return {...gap, minGapMeters: gap.gapMeters - GAP_TOLERANCE_METERS};
      },
    };
  }
  for (const insetMeters of [0, ...RESTING_INSETS_METERS]) {
    const gauge = createGauge(insetMeters);
    if ((yield* gauge.measureGap(restPose)).minGapMeters > 0) {
      return gauge;
    }
  }
  return createGauge(0);
}
