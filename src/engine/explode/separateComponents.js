import {Vector3} from 'three';
import {BoxTree} from './BoxTree';
import {chooseFreeDirection, chooseRemoval, findContact} from './chooseRemoval';
import {createAssemblyComponent, encloseComponents} from './components';
import {hasShapeContact, translateShape} from './findClearDistance';
import {findGuestOffset} from './findGuestOffset';
import {CONTACT_TOLERANCE_METERS} from './OrientedBox';
import {sortInSteps} from './sortInSteps';

const MAX_NEIGHBOR_COUNT = 48;
const GAP_PER_WIDTH = 0.25;
const GAP_PER_ASSEMBLY_LENGTH = 0.04;

/**
 * How one Component leaves the larger one that it is mounted on.
 *
 * @typedef {object} Mount
 * @property {Component} component
 * @property {Box3} bounds With `children`, the ShapeNode of the assembled component.
 * @property {ShapeNode[]} children
 * @property {number} rank By size, from 0 for the largest.
 * @property {?Mount} host Null for the assembly's base, which stays.
 * @property {Mount[]} guests Those whose host it is.
 * @property {?Vector3} direction
 * @property {Vector3} offset Relative to the base, once all are placed.
 * @property {?ShapeNode} shape The component with its placed guests.
 */

function createMount(component, rank) {
  const {bounds} = component.box;
  return {
    component,
    bounds,
    children: [component.assembledShape],
    rank,
    host: null,
    guests: [],
    direction: null,
    offset: new Vector3(),
    shape: null,
  };
}

function attachMount(
  mount,
  host,
  direction = chooseFreeDirection(mount.component, host.component),
) {
  mount.host = host;
  mount.direction = direction;
  host.guests.push(mount);
}

/** The first of `mount` and its hosts whose rank is below `rank`, or else the last. */
function findAncestor(mount, rank = 0) {
  let ancestor = mount;
  while (ancestor.host && ancestor.rank >= rank) {
    ancestor = ancestor.host;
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

/** Returns the `mounts` of `components`, which are sorted by descending size. */
function* buildMountTree(components) {
  const mountsByComponent = new Map();
  const largerMounts = new BoxTree();
  for (const component of components) {
    const mount = createMount(component, mountsByComponent.size);
    const contacts = yield* listContacts(component, largerMounts);
    if (contacts.length > 0) {
      const {host, direction} = chooseRemoval(component, contacts);
      attachMount(mount, mountsByComponent.get(host), direction);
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
  for (const mount of mounts) {
    if (mount.rank > 0 && !mount.host) {
      attachMount(mount, mounts[0]);
      yield;
    }
  }
  return {mounts, assembledShape: largerMounts.root};
}

function getGapMeters({widthMeters, lengthMeters}, assemblyLengthMeters) {
  return (
    GAP_PER_WIDTH * widthMeters +
    Math.min(lengthMeters, GAP_PER_ASSEMBLY_LENGTH * assemblyLengthMeters) +
    CONTACT_TOLERANCE_METERS
  );
}

/**
 * Moves each guest of `host`, with all that is mounted on it, to the first free
 * position in its direction, and returns the ShapeNode of the result. The innermost
 * guest is placed first, so a stack keeps its order.
 */
function* placeGuests({component, guests}, assemblyLengthMeters) {
  const {box, assembledShape, explodedShape} = component;
  if (!explodedShape && guests.length === 0) {
    return box;
  }
  // A subassembly needs room both before and after it comes apart.
  const placedShapes = new BoxTree(
    explodedShape ? [assembledShape, explodedShape] : [box],
  );
  const sortedGuests = yield* sortInSteps(
    guests,
    guest =>
      guest.component.box.getExtent(guest.direction) -
      box.getExtent(guest.direction),
  );
  for (const guest of sortedGuests) {
    const gapMeters = getGapMeters(guest.component, assemblyLengthMeters);
    const offset = yield* findGuestOffset(guest, placedShapes.root, gapMeters);
    guest.offset.copy(offset);
    placedShapes.insertEntry(translateShape(guest.shape, offset));
    yield;
  }
  return placedShapes.root;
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
  for (let rank = mounts.length - 1; rank >= 0; rank--) {
    mounts[rank].shape = yield* placeGuests(mounts[rank], lengthMeters);
    yield;
  }
  for (const {offset, host} of mounts.slice(1)) {
    offset.add(host.offset);
    yield;
  }
  const [base] = mounts;
  return {
    mounts,
    assembly: createAssemblyComponent(box, base.component, {
      assembledShape,
      explodedShape: base.shape,
    }),
  };
}
