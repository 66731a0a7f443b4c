import {Box3} from 'three';

const MAX_CHILD_COUNT = 6;

/** The sum of a Box3's side lengths. */
export function getSideSum({min, max}) {
  return max.x - min.x + (max.y - min.y) + (max.z - min.z);
}

function createBranch(children) {
  const bounds = new Box3();
  children.forEach(child => bounds.union(child.bounds));
  return {bounds, children, isBranch: true};
}

/** The child whose sides grow least by taking in `box`. */
function chooseChild({children}, {min, max}) {
  let bestChild = null;
  let leastGrowth = Infinity;
  for (let index = 0; index < children.length; index++) {
    const {min: low, max: high} = children[index].bounds;
    const growth =
      (min.x < low.x ? low.x - min.x : 0) +
      (min.y < low.y ? low.y - min.y : 0) +
      (min.z < low.z ? low.z - min.z : 0) +
      (max.x > high.x ? max.x - high.x : 0) +
      (max.y > high.y ? max.y - high.y : 0) +
      (max.z > high.z ? max.z - high.z : 0);
    if (growth < leastGrowth) {
      leastGrowth = growth;
      bestChild = children[index];
    }
  }
  return bestChild;
}

/** Halves `branch` across its longest side, and returns the other half. */
function splitBranch(branch) {
  const size = branch.bounds.max.clone().sub(branch.bounds.min);
  const axis = ['x', 'y', 'z'].reduce((a, b) => (size[b] > size[a] ? b : a));
  const getPosition = ({bounds}) => bounds.min[axis] + bounds.max[axis];
  branch.children.sort((a, b) => getPosition(a) - getPosition(b));
  const sibling = createBranch(branch.children.splice(MAX_CHILD_COUNT / 2));
  branch.bounds = createBranch(branch.children).bounds;
  return sibling;
}

/** Returns the branch that was split off `branch`, or null. */
function insertIntoBranch(branch, height, entry) {
  branch.bounds.union(entry.bounds);
  const newChild =
    height === 0
      ? entry
      : insertIntoBranch(chooseChild(branch, entry.bounds), height - 1, entry);
  if (newChild) {
    branch.children.push(newChild);
  }
  return branch.children.length > MAX_CHILD_COUNT ? splitBranch(branch) : null;
}

/** An R-tree of entries with a Box3 `bounds`. Its `root` can be a ShapeNode. */
export class BoxTree {
  constructor(entries = []) {
    this.root = createBranch(entries);
    this.height = 0;
  }

  insertEntry(entry) {
    const sibling = insertIntoBranch(this.root, this.height, entry);
    if (sibling) {
      this.root = createBranch([this.root, sibling]);
      this.height++;
    }
  }

  /** Returns up to `maxCount` of the entries that intersect `box`. */
  findEntries(box, maxCount) {
    const entries = [];
    const pendingNodes = [this.root];
    while (pendingNodes.length > 0 && entries.length < maxCount) {
      const node = pendingNodes.pop();
      if (!box.intersectsBox(node.bounds)) {
        continue;
      }
      if (node.isBranch) {
        pendingNodes.push(...node.children);
      } else {
        entries.push(node);
      }
    }
    return entries;
  }
}
