import {Box3, Matrix4, Vector3} from 'three';
import {listVisibleParts} from './listVisibleParts';
import {
  getBoxDistance,
  getSearchRadius,
  measurePartGap,
} from './measurePartGap';

/**
 * A generator for runInSlices over two models at one scale, as drawn. Returns
 * null if either shows no part, or else:
 * - `collidingIndices`: for each model, its parts that overlap the other model
 * - `gapMeters`: the smallest clearance in the designs' own size; 0 on collision
 * - `points`: the ends of that gap in the frame of `firstModel`; null on collision
 * Parts that only touch do not collide.
 */
export function* measureClearance(firstModel, secondModel) {
  const secondToFirstMatrix = firstModel.matrixWorld
    .clone()
    .invert()
    .multiply(secondModel.matrixWorld);
  const firstParts = yield* listVisibleParts(firstModel, new Matrix4());
  const secondParts = yield* listVisibleParts(secondModel, secondToFirstMatrix);
  if (firstParts.length === 0 || secondParts.length === 0) {
    return null;
  }

  const collidingParts = new Set();
  let nearest = {gapMeters: Infinity, points: null};
  const pairs = [createPair(createNode(firstParts), createNode(secondParts))];
  while (pairs.length > 0) {
    yield;
    const {first, second, distance} = pairs.pop();
    if (distance >= getSearchRadius(nearest.gapMeters)) {
      continue;
    }
    if (first.parts.length > 1 || second.parts.length > 1) {
      pairs.push(...splitPair(first, second));
      continue;
    }
    const parts = [first.parts[0], second.parts[0]];
    if (parts.every(part => collidingParts.has(part))) {
      continue;
    }
    const result = yield* measurePartGap(...parts, nearest.gapMeters);
    if (result.isColliding) {
      parts.forEach(part => collidingParts.add(part));
      nearest = {gapMeters: 0, points: null};
    } else if (result.points) {
      nearest = result;
    }
  }
  const collidingIndices = [firstParts, secondParts].map(parts =>
    parts.filter(part => collidingParts.has(part)).map(part => part.partIndex),
  );
  return {...nearest, collidingIndices};
}

/** A node of a box tree over `parts`. Its children are built when first needed. */
function createNode(parts) {
  const box = parts.reduce((union, part) => union.union(part.box), new Box3());
  return {parts, box, size: box.getSize(new Vector3()), children: null};
}

function getChildren(node) {
  if (!node.children) {
    const {parts, size} = node;
    const [axis] = ['x', 'y', 'z'].sort((a, b) => size[b] - size[a]);
    const getPosition = ({box}) => box.min[axis] + box.max[axis];
    const sortedParts = [...parts].sort(
      (a, b) => getPosition(a) - getPosition(b),
    );
    const middle = Math.floor(parts.length / 2);
    node.children = [
      sortedParts.slice(0, middle),
      sortedParts.slice(middle),
    ].map(createNode);
  }
  return node.children;
}

function createPair(first, second) {
  return {first, second, distance: getBoxDistance(first.box, second.box)};
}

/** Splits the node with more parts. The nearer pair is last, to be popped first. */
function splitPair(first, second) {
  const pairs =
    first.parts.length >= second.parts.length
      ? getChildren(first).map(child => createPair(child, second))
      : getChildren(second).map(child => createPair(first, child));
  return pairs.sort((a, b) => b.distance - a.distance);
}
