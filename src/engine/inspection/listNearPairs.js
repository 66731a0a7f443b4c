import {Box3} from 'three';
import {getBoxDistance} from './distanceBounds';

const PAIRS_PER_STEP = 64;

/**
 * Branch and bound over two lists of items that each have a `box`. Yields
 * `{items, distance}` for each pair that may be nearer than `getRadius()`, near
 * ones first, with a lower bound as `distance`; and null now and then, so that
 * the caller can pause. An item may tighten the bound with `getMinDistance(item)`.
 */
export function* listNearPairs(firstItems, secondItems, getRadius) {
  const pairs = [createPair(createNode(firstItems), createNode(secondItems))];
  for (let count = 1; pairs.length > 0; count++) {
    const {first, second, distance} = pairs.pop();
    if (distance >= getRadius()) {
      continue;
    }
    if (first.isItem && second.isItem) {
      yield {items: [first.items[0], second.items[0]], distance};
      continue;
    }
    const splitsFirst =
      !first.isItem && (second.isItem || first.size >= second.size);
    const node = splitsFirst ? first : second;
    const isFirstVisit = node.children === null;
    node.children ??= createChildren(node);
    const [left, right = null] = node.children.map(child =>
      splitsFirst ? createPair(child, second) : createPair(first, child),
    );
    if (right === null) {
      pairs.push(left);
    } else if (left.distance < right.distance) {
      pairs.push(right, left);
    } else {
      pairs.push(left, right);
    }
    if (isFirstVisit || count % PAIRS_PER_STEP === 0) {
      yield null;
    }
  }
}

/** A node of a box tree. An item with `listItems` is a group that opens when visited. */
function createNode(items) {
  const box = items.reduce((union, item) => union.union(item.box), new Box3());
  return {
    items,
    box,
    size: box.min.distanceToSquared(box.max),
    isItem: items.length === 1 && !items[0].listItems,
    children: null,
  };
}

/** Splits at the middle of the axis along which the items' centres spread most. */
function createChildren({items}) {
  if (items.length === 1) {
    return [createNode(items[0].listItems())];
  }
  const [{centers, middle, spread}] = ['x', 'y', 'z']
    .map(axis => describeCenters(items, axis))
    .sort((a, b) => b.spread - a.spread);
  const isLeft = index =>
    spread > 1e-9 ? centers[index] < middle : index % 2 === 0;
  return [
    createNode(items.filter((item, index) => isLeft(index))),
    createNode(items.filter((item, index) => !isLeft(index))),
  ];
}

function describeCenters(items, axis) {
  let min = Infinity;
  let max = -Infinity;
  const centers = items.map(({box}) => {
    const center = (box.min[axis] + box.max[axis]) / 2;
    min = center < min ? center : min;
    max = center > max ? center : max;
    return center;
  });
  return {centers, middle: (min + max) / 2, spread: max - min};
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
