import {Box3, Vector3} from 'three';
import {processEach} from '../model';

const ITEMS_PER_STEP = 500;
const MIN_SPREAD_METERS = 1e-9;
const UNBOUNDED_INTERVAL = {min: -Infinity, max: Infinity};

/**
 * A node of a box tree that is built only where it is visited. Its items are all
 * of one kind. Each has a `box`, and may have:
 * - `listItems()`, which makes it a group that opens when visited
 * - `getMinDistance(itemOrNode)`, a lower bound tighter than its box gives
 * - `projectOnto(direction)`, its exact `{min, max}` along a unit vector
 */
export class BoxNode {
  /** A generator that returns the node of `items`. */
  static *createInSteps(items) {
    const box = new Box3();
    yield* processEach(items.length, ITEMS_PER_STEP, index =>
      box.union(items[index].box),
    );
    return new BoxNode(items, box);
  }

  constructor(items, box) {
    this.items = items;
    this.box = box;
    this.size = box.min.distanceToSquared(box.max);
    this.isItem = items.length === 1 && !items[0].listItems;
    this.children = null;
    this.projection = null;
  }

  /** A generator that sets and returns `children`. */
  *createChildren() {
    const {items} = this;
    this.children =
      items.length === 1
        ? [yield* BoxNode.createInSteps(items[0].listItems())]
        : yield* splitItems(items);
    return this.children;
  }

  /** An interval along `direction` that holds every item. The latest is cached. */
  projectOnto(direction) {
    if (!this.items[0].projectOnto) {
      return UNBOUNDED_INTERVAL;
    }
    if (this.projection?.direction !== direction) {
      const intervals = this.items.map(item => item.projectOnto(direction));
      this.projection = {
        direction,
        min: Math.min(...intervals.map(({min}) => min)),
        max: Math.max(...intervals.map(({max}) => max)),
      };
    }
    return this.projection;
  }
}

/** Two nodes, split at the middle of the axis along which the centres spread most. */
function* splitItems(items) {
  const center = new Vector3();
  const centerBounds = new Box3();
  yield* processEach(items.length, ITEMS_PER_STEP, index =>
    centerBounds.expandByPoint(items[index].box.getCenter(center)),
  );
  const spreads = centerBounds.getSize(new Vector3()).toArray();
  const axis = spreads.indexOf(Math.max(...spreads));
  const middle = centerBounds.getCenter(center).getComponent(axis);
  const [left, right] = [0, 1].map(() => ({items: [], box: new Box3()}));
  yield* processEach(items.length, ITEMS_PER_STEP, index => {
    const item = items[index];
    const isLeft =
      spreads[axis] > MIN_SPREAD_METERS
        ? item.box.getCenter(center).getComponent(axis) < middle
        : index % 2 === 0;
    const half = isLeft ? left : right;
    half.items.push(item);
    half.box.union(item.box);
  });
  return [left, right].map(half => new BoxNode(half.items, half.box));
}
