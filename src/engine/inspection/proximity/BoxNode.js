import {Box3, Vector3} from 'three';
import {processEach} from '../../model';

const ITEMS_PER_STEP = 500;
const MIN_SPREAD_METERS = 1e-9;

/** A node of a tree over items with a `box`, built only where it is visited. */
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
    this.isItem = items.length === 1;
    this.children = null;
  }

  /** A generator that sets and returns `children`. */
  *createChildren() {
    this.children = yield* splitItems(this.items);
    return this.children;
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
