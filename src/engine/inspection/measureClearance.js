import {Matrix4, Vector3} from 'three';
import {isSimplified} from './accuracy';
import {listNearPairs} from './listNearPairs';
import {listVisibleParts} from './listVisibleParts';

// Overlap up to this depth is contact: tessellated curved faces that touch in
// CAD overlap by about this much.
const CONTACT_DEPTH_METERS = 1e-4;
// The search skips geometry that could shorten the gap by less than this.
const GAP_TOLERANCE_METERS = 4e-5;
const SAMPLE_FRACTIONS = [0, 0.5];

/**
 * A generator for runInSlices over two models at one scale, as drawn. Returns
 * null if either shows no part, or else:
 * - `collidingIndices`: for each model, its parts that overlap the other model
 * - `gapMeters`: the smallest clearance in the designs' own size; 0 on collision
 * - `points`: the ends of that gap in the frame of `firstModel`; null on collision
 * - `direction`: the unit vector between those points; null without a gap
 * - `isApproximate`: whether that gap ends on a simplified part
 * Parts that only touch do not collide. The search can take seconds on heavy
 * models, so `onProgress` gets a function that returns the result so far.
 */
export function* measureClearance(firstModel, secondModel, onProgress) {
  const secondToFirstMatrix = firstModel.matrixWorld
    .clone()
    .invert()
    .multiply(secondModel.matrixWorld);
  const partLists = [
    yield* listVisibleParts(firstModel, new Matrix4()),
    yield* listVisibleParts(secondModel, secondToFirstMatrix),
  ];
  if (partLists.some(parts => parts.length === 0)) {
    return null;
  }
  const collidingParts = new Set();
  const nearest = {
    gapMeters: Infinity,
    points: null,
    direction: null,
    isApproximate: false,
  };
  const getResult = () => ({
    ...nearest,
    collidingIndices: partLists.map(parts =>
      parts
        .filter(part => collidingParts.has(part))
        .map(part => part.partIndex),
    ),
  });
  onProgress?.(getResult);
  const isUndecided = pair =>
    pair?.items.some(part => !collidingParts.has(part));

  function addCollision(parts) {
    parts.forEach(part => collidingParts.add(part));
    Object.assign(nearest, {gapMeters: 0, points: null, direction: null});
  }

  // A part wholly inside another touches none of its triangles.
  for (const pair of listNearPairs(partLists, {
    getRadius: () => CONTACT_DEPTH_METERS,
  })) {
    if (isUndecided(pair) && hasSampleInside(pair.items)) {
      addCollision(pair.items);
    }
    yield;
  }
  for (const pair of listNearPairs(partLists, {
    getRadius: () => getSearchRadius(nearest),
  })) {
    if (isUndecided(pair) && (yield* searchTriangles(pair.items, nearest))) {
      addCollision(pair.items);
    }
    yield;
  }
  return getResult();
}

/** The distance within which geometry can collide, or shorten the gap. */
function getSearchRadius({gapMeters}) {
  return Math.max(gapMeters - GAP_TOLERANCE_METERS, CONTACT_DEPTH_METERS);
}

function hasSampleInside(parts) {
  return SAMPLE_FRACTIONS.some(fraction =>
    parts.some((part, side) => {
      const triangleIndex = Math.floor(fraction * part.geometry.triangleCount);
      return isMaterialInside(
        part.getTriangle(triangleIndex),
        part,
        parts[1 - side],
      );
    }),
  );
}

/** Whether the material of `part` just behind `triangle` is inside `otherPart`. */
function isMaterialInside(triangle, part, otherPart) {
  const point = triangle.a
    .clone()
    .add(triangle.b)
    .add(triangle.c)
    .divideScalar(3);
  if (part.geometry.isClosed) {
    point.addScaledVector(
      triangle.getPlanes()[0].normal,
      -1.5 * CONTACT_DEPTH_METERS,
    );
  }
  return otherPart.containsPoint(point, CONTACT_DEPTH_METERS);
}

/** Shortens `nearest` to the gap between two parts. Returns whether they collide. */
function* searchTriangles(parts, nearest) {
  const groups = parts.map(part => [part.getRootGroup()]);
  const probedTriangles = new Set();
  // Parts with flush sides overlap without any two triangles crossing.
  const isProbeInside = (triangle, side) =>
    !probedTriangles.has(triangle) &&
    probedTriangles.add(triangle) &&
    isMaterialInside(triangle, parts[side], parts[1 - side]);

  for (const pair of listNearPairs(groups, {
    getRadius: () => getSearchRadius(nearest),
    getDirection: () => nearest.direction,
  })) {
    if (pair?.distance < nearest.gapMeters) {
      shortenGap(nearest, pair.items, parts);
    }
    if (
      pair?.distance < CONTACT_DEPTH_METERS &&
      (pair.items[0].crossesTriangle(pair.items[1], CONTACT_DEPTH_METERS) ||
        pair.items.some(isProbeInside))
    ) {
      return true;
    }
    yield;
  }
  return false;
}

function shortenGap(nearest, [first, second], parts) {
  const points = [new Vector3(), new Vector3()];
  const gapMeters = first
    .getShape()
    .distanceToTriangle(second.getShape(), ...points);
  if (gapMeters < nearest.gapMeters) {
    Object.assign(nearest, {
      gapMeters,
      points,
      direction:
        gapMeters > 0 ? points[1].clone().sub(points[0]).normalize() : null,
      isApproximate: parts.some(part => isSimplified(part.geometry)),
    });
  }
}
