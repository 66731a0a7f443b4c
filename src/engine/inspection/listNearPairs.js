import {BoxNode} from './BoxNode';
import {getBoxDistance} from './distanceBounds';

const PAIRS_PER_STEP = 16;

/**
 * Branch and bound over two lists of items (see BoxNode). Yields `{items,
 * distance}` for each pair that may be nearer than `getRadius()`, near ones
 * first, with a lower bound as `distance`; and nothing now and then, so that the
 * caller can pause. `getDirection()` may return the unit vector from the first
 * list to the second along the smallest gap so far, which tightens the bounds.
 */
export function* listNearPairs(
  [firstItems, secondItems],
  {getRadius, getDirection},
) {
  const pairs = [
    createPair(
      yield* BoxNode.createInSteps(firstItems),
      yield* BoxNode.createInSteps(secondItems),
    ),
  ];
  for (let count = 1; pairs.length > 0; count++) {
    if (count % PAIRS_PER_STEP === 0) {
      yield;
    }
    const {first, second, distance} = pairs.pop();
    const radius = getRadius();
    if (
      distance >= radius ||
      getSeparation(first, second, getDirection?.()) >= radius
    ) {
      continue;
    }
    if (first.isItem && second.isItem) {
      yield {items: [first.items[0], second.items[0]], distance};
      continue;
    }
    const splitsFirst =
      !first.isItem && (second.isItem || first.size >= second.size);
    const node = splitsFirst ? first : second;
    const children = node.children ?? (yield* node.createChildren());
    const [left, right = null] = children.map(child =>
      splitsFirst ? createPair(child, second) : createPair(first, child),
    );
    if (right === null) {
      pairs.push(left);
    } else if (left.distance < right.distance) {
      pairs.push(right, left);
    } else {
      pairs.push(left, right);
    }
  }
}

/** The gap along `direction`, which no distance between the nodes is below. */
function getSeparation(first, second, direction) {
  return direction
    ? second.projectOnto(direction).min - first.projectOnto(direction).max
    : 0;
}

function createPair(first, second) {
  const distance = Math.max(
    getBoxDistance(first.box, second.box),
    getItemBound(first, second),
    getItemBound(second, first),
  );
  return {first, second, distance};
}

function getItemBound(node, other) {
  return node.isItem
    ? (node.items[0].getMinDistance?.(other.isItem ? other.items[0] : other) ??
        0)
    : 0;
}
