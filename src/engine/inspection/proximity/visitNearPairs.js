import {getBoxDistance} from './distanceBounds';

const PAIRS_PER_STEP = 16;

/**
 * Branch and bound over two BoxNodes. Runs the generator `visitPair(items)` on
 * each pair of items whose boxes are nearer than `getRadius()`, near ones first.
 * Stops and returns true once it returns true.
 */
export function* visitNearPairs(roots, getRadius, visitPair) {
  const pairs = [createPair(...roots)];
  for (let count = 1; pairs.length > 0; count++) {
    if (count % PAIRS_PER_STEP === 0) {
      yield;
    }
    const {first, second, distance} = pairs.pop();
    if (distance >= getRadius()) {
      continue;
    }
    if (first.isItem && second.isItem) {
      if (yield* visitPair([first.items[0], second.items[0]])) {
        return true;
      }
      continue;
    }
    const splitsFirst =
      !first.isItem && (second.isItem || first.size >= second.size);
    const node = splitsFirst ? first : second;
    const children = node.children ?? (yield* node.createChildren());
    pushNearestLast(
      pairs,
      children.map(child =>
        splitsFirst ? createPair(child, second) : createPair(first, child),
      ),
    );
  }
  return false;
}

/** Pushes two pairs on a stack, so that the smaller `distance` is popped first. */
export function pushNearestLast(stack, pairs) {
  const nearestIndex = pairs[0].distance < pairs[1].distance ? 0 : 1;
  stack.push(pairs[1 - nearestIndex], pairs[nearestIndex]);
}

function createPair(first, second) {
  return {first, second, distance: getBoxDistance(first.box, second.box)};
}
