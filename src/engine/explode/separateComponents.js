import {Vector3} from 'three';
import {BoxTree} from './BoxTree';
import {chooseFreeDirection, chooseRemoval, findContact} from './chooseRemoval';
import {
  createAssemblyComponent,
  encloseComponents,
  getGapMeters,
  listOccupiedShapes,
} from './components';
import {hasShapeContact, translateShape} from './findClearDistance';
import {findDependentOffset} from './findDependentOffset';
import {findUnevenStack} from './findUnevenStack';
import {separateLayers} from './separateLayers';
import {sortInSteps} from './sortInSteps';

const MAX_NEIGHBOR_COUNT = 48;

/**
 * How one Component leaves the larger one that it is mounted on.
 *
 * @typedef {object} Mount
 * @property {Component} component
 * @property {Box3} bounds With `children`, the ShapeNode of the assembled component.
 * @property {ShapeNode[]} children
 * @property {number} rank By size, from 0 for the largest.
 * @property {?Mount} support Null for the assembly's base, which stays.
 * @property {Mount[]} dependents Those whose support it is.
 * @property {?Vector3} direction
 * @property {Vector3} offset Relative to the base, once all are placed.
 * @property {?ShapeNode} shape The component with its placed dependents.
 */

function createMount(component, rank) {
  const {bounds} = component.box;
  return {
    component,
    bounds,
    children: [component.assembledShape],
    rank,
    support: null,
    dependents: [],
    direction: null,
    offset: new Vector3(),
    shape: null,
  };
}

function attachMount(
  mount,
  support,
  direction = chooseFreeDirection(mount.component, support.component),
) {
  mount.support = support;
  mount.direction = direction;
  support.dependents.push(mount);
}

/** The first of `mount` and its supports whose rank is below `rank`, or else the last. */
function findAncestor(mount, rank = 0) {
  let ancestor = mount;
  while (ancestor.support && ancestor.rank >= rank) {
    ancestor = ancestor.support;
  }
  return ancestor;
}

/** Joins the trees of two mounts that one smaller component, such as a shaft, connects. */
function joinTrees(first, second) {
  const firstRoot = findAncestor(first);
  const secondRoot = findAncestor(second);
  if (firstRoot.rank < secondRoot.rank) {
    attachMount(secondRoot, findAncestor(first, secondRoot.rank));
  } else if (secondRoot.rank < firstRoot.rank) {
    attachMount(firstRoot, findAncestor(second, firstRoot.rank));
  }
}

/** Returns the contacts of `component` with the mounts in `tree`, largest first. */
function* listContacts(component, tree) {
  const contacts = [];
  const candidates = tree
    .findEntries(component.box.bounds, MAX_NEIGHBOR_COUNT)
    .sort((a, b) => a.rank - b.rank);
  for (const {component: neighbor} of candidates) {
    const contact = findContact(component, neighbor);
    // Much of a subassembly's box can be empty.
    const areParts = !component.explodedShape && !neighbor.explodedShape;
    if (
      contact &&
      (areParts ||
        (yield* hasShapeContact(
          component.assembledShape,
          neighbor.assembledShape,
        )))
    ) {
      contacts.push(contact);
    }
  }
  return contacts;
}

/** Mounts what touches nothing on the base. A row of equal components leaves one way. */
function* attachLooseMounts([base, ...mounts]) {
  const directionsBySize = new Map();
  for (const mount of mounts.filter(({support}) => !support)) {
    const {box, size} = mount.component;
    const rowDirection = directionsBySize.get(size);
    const isClear =
      rowDirection && box.getExitDistance(base.component.box, rowDirection) < 0;
    attachMount(mount, base, isClear ? rowDirection : undefined);
    directionsBySize.set(size, mount.direction);
    yield;
  }
}

/** Returns the `mounts` of `components`, which are sorted by descending size. */
function* buildMountTree(components) {
  const mountsByComponent = new Map();
  const largerMounts = new BoxTree();
  for (const component of components) {
    const mount = createMount(component, mountsByComponent.size);
    const contacts = yield* listContacts(component, largerMounts);
    if (contacts.length > 0) {
      const {support, direction} = chooseRemoval(component, contacts);
      attachMount(mount, mountsByComponent.get(support), direction);
      const [largest, ...others] = contacts.map(({neighbor}) =>
        mountsByComponent.get(neighbor),
      );
      others.forEach(other => joinTrees(largest, other));
    }
    mountsByComponent.set(component, mount);
    largerMounts.insertEntry(mount);
    yield;
  }
  const mounts = Array.from(mountsByComponent.values());
  yield* attachLooseMounts(mounts);
  return {mounts, assembledShape: largerMounts.root};
}

/**
 * Moves each dependent of `support`, with all that is mounted on it, to the first free
 * position in its direction, and returns the ShapeNode of the result. The innermost
 * dependent is placed first, so a stack keeps its order.
 */
function* placeDependents({component, dependents}, assemblyLengthMeters) {
  const {box, explodedShape} = component;
  if (!explodedShape && dependents.length === 0) {
    return box;
  }
  const placedShapes = new BoxTree(listOccupiedShapes(component));
  const sortedDependents = yield* sortInSteps(
    dependents,
    dependent =>
      dependent.component.box.getExtent(dependent.direction) -
      box.getExtent(dependent.direction),
  );
  for (const dependent of sortedDependents) {
    const gapMeters = getGapMeters(dependent.component, assemblyLengthMeters);
    const offset = yield* findDependentOffset(
      dependent,
      placedShapes.root,
      gapMeters,
    );
    dependent.offset.copy(offset);
    placedShapes.insertEntry(translateShape(dependent.shape, offset));
    yield;
  }
  return placedShapes.root;
}

/** Sets the `offset` of `mounts`, and returns the ShapeNode of the result. */
function* separateFromSupports(mounts, assemblyLengthMeters) {
  for (let rank = mounts.length - 1; rank >= 0; rank--) {
    const mount = mounts[rank];
    mount.shape = yield* placeDependents(mount, assemblyLengthMeters);
    yield;
  }
  for (const {offset, support} of mounts.slice(1)) {
    offset.add(support.offset);
    yield;
  }
  return mounts[0].shape;
}

/**
 * A generator that takes the Components of one assembly apart. Returns their
 * `mounts`, and the `assembly` as a Component of its own parent.
 */
export function* separateComponents(components) {
  const largestFirst = yield* sortInSteps(components, ({size}) => -size);
  const box = yield* encloseComponents(largestFirst);
  const {mounts, assembledShape} = yield* buildMountTree(largestFirst);
  const lengthMeters = 2 * Math.max(...box.halfSizes);
  const [base] = mounts;
  let explodedShape = yield* separateFromSupports(mounts, lengthMeters);
  // Equal parts between two plates can each have followed a different plate.
  const stack = yield* findUnevenStack(mounts);
  if (stack) {
    explodedShape = yield* separateLayers(stack, base, lengthMeters);
  }
  return {
    mounts,
    assembly: createAssemblyComponent(box, base.component, {
      assembledShape,
      explodedShape,
    }),
  };
}
