import {maxBy, minBy} from 'es-toolkit/array';
import {CONTACT_TOLERANCE_METERS} from './OrientedBox';

// A centroid that is this far off centre, in half sizes, marks a heavier end.
const MIN_IMBALANCE = 0.08;
// Factors on the exit distance of a direction that would pass through material.
const TIP_FIRST_PENALTY = 100;
const CLOSED_END_PENALTY = 20;
const SIDE_WALL_PENALTY = 4;
// Of two equal directions, the one towards the home view wins: up, front or right.
const PREFERRED_DIRECTION = {x: 0.01, y: -0.02, z: 0.04};
// A turned part that is not this much wider than a ring is its shaft or its screw.
const MIN_HOUSING_WIDTH_RATIO = 1.3;
const MAX_PANEL_THICKNESS_RATIO = 0.1;
const MAX_UPRIGHT_COSINE = 0.1;
// The rim of a support, in its half sizes.
const MAX_RIM_RATIO = 0.2;

/** Returns how `component` meets `neighbor`, or null if their boxes are apart. */
export function findContact({box}, neighbor) {
  const axes = [...box.axes, ...neighbor.box.axes];
  const depths = axes.map(axis => box.getPenetration(neighbor.box, axis));
  const minDepth = Math.min(...depths);
  if (minDepth < -CONTACT_TOLERANCE_METERS) {
    return null;
  }
  return {
    neighbor,
    // Null if the boxes overlap.
    faceNormal:
      minDepth < CONTACT_TOLERANCE_METERS
        ? axes[depths.indexOf(minDepth)]
        : null,
    isEnclosed: neighbor.box.axes.every(
      (axis, index) =>
        depths[3 + index] > 2 * box.getRadius(axis) + CONTACT_TOLERANCE_METERS,
    ),
  };
}

function getImbalance({box, centroidOffset}, direction) {
  return (
    centroidOffset.dot(direction) /
    (box.getRadius(direction) + CONTACT_TOLERANCE_METERS)
  );
}

/** The direction towards the heavier end of a turned part, such as a screw's head, or null. */
export function findHeadDirection(component) {
  const {axis} = component;
  const imbalance = axis ? getImbalance(component, axis) : 0;
  return Math.abs(imbalance) > MIN_IMBALANCE
    ? axis.clone().multiplyScalar(Math.sign(imbalance))
    : null;
}

function getPenalty(component, support, direction) {
  const isScrew = component.axis && component.widthMeters < support.widthMeters;
  const headImbalance = isScrew ? getImbalance(component, direction) : 0;
  if (Math.abs(headImbalance) > MIN_IMBALANCE) {
    return headImbalance > 0 ? 1 : TIP_FIRST_PENALTY;
  }
  const recessDepth =
    support.box.getExtent(direction) - component.box.getExtent(direction);
  const supportImbalance = getImbalance(support, direction);
  if (
    recessDepth < CONTACT_TOLERANCE_METERS ||
    supportImbalance < -MIN_IMBALANCE
  ) {
    return 1;
  }
  return supportImbalance > MIN_IMBALANCE
    ? CLOSED_END_PENALTY
    : SIDE_WALL_PENALTY;
}

function chooseDirection(component, support, axes) {
  return minBy(
    axes.flatMap(axis => [axis, axis.clone().negate()]),
    direction => {
      const distance = component.box.getExitDistance(support.box, direction);
      return distance < CONTACT_TOLERANCE_METERS
        ? distance
        : distance *
            getPenalty(component, support, direction) *
            (1 - direction.dot(PREFERRED_DIRECTION));
    },
  );
}

function isOnAxis({box, widthMeters}, support) {
  const radialOffset = box.center
    .clone()
    .sub(support.box.center)
    .projectOnPlane(support.axis);
  return radialOffset.length() < widthMeters / 2;
}

/** Returns the direction in which `component` leaves a `support` that it need not touch. */
export function chooseFreeDirection(component, support) {
  return chooseDirection(component, support, [
    ...component.box.axes,
    ...support.box.axes,
  ]);
}

/** A nut or a washer stays with its plate, and does not follow the bolt through it. */
function isShaftOf(component, neighbor) {
  return (
    neighbor.axis !== null &&
    neighbor.widthMeters < MIN_HOUSING_WIDTH_RATIO * component.widthMeters
  );
}

/** Slides `component` out of the `neighbors` whose boxes overlap its own. */
function chooseExtraction(component, neighbors) {
  const largest = maxBy(neighbors, ({size}) => size);
  const axis =
    component.axis ??
    (largest.axis && isOnAxis(component, largest) && largest.axis);
  if (!axis) {
    return {
      support: largest,
      direction: chooseFreeDirection(component, largest),
    };
  }
  const direction = chooseDirection(component, largest, [axis]);
  const supports = neighbors.filter(
    neighbor => neighbor === largest || !isShaftOf(component, neighbor),
  );
  return {
    support: maxBy(supports, ({box}) => box.getExtent(direction)),
    direction,
  };
}

function getContactArea({box}, {neighbor}) {
  const [, width, length] = box.axes
    .map((axis, index) =>
      Math.min(
        box.getPenetration(neighbor.box, axis),
        2 * box.halfSizes[index],
        2 * neighbor.box.getRadius(axis),
      ),
    )
    .sort((a, b) => a - b);
  return width * length;
}

/** The outward normal of a plate that stands on the rim of `support`, as a wall does. */
function findPanelDirection({box, widthMeters}, support, faceNormal) {
  const halfThickness = Math.min(...box.halfSizes);
  const normal = box.axes[box.halfSizes.indexOf(halfThickness)];
  if (
    2 * halfThickness > MAX_PANEL_THICKNESS_RATIO * widthMeters ||
    Math.abs(normal.dot(faceNormal)) > MAX_UPRIGHT_COSINE
  ) {
    return undefined;
  }
  return [normal, normal.clone().negate()].find(
    direction =>
      box.getExitDistance(support.box, direction) <
      MAX_RIM_RATIO * support.box.getRadius(direction),
  );
}

/**
 * Returns `{support, direction}`: the neighbour that `component` is mounted on, of
 * its `contacts` with larger components, and the unit vector that takes it off.
 */
export function chooseRemoval(component, contacts) {
  const faceContacts = contacts.filter(contact => contact.faceNormal);
  const crossedNeighbors = contacts
    .filter(contact => !contact.faceNormal && !contact.isEnclosed)
    .map(contact => contact.neighbor);
  const isInBore =
    component.axis &&
    crossedNeighbors.some(neighbor => !isShaftOf(component, neighbor));
  if (isInBore || (crossedNeighbors.length > 0 && faceContacts.length === 0)) {
    return chooseExtraction(component, crossedNeighbors);
  }
  if (faceContacts.length > 0) {
    const {neighbor: support, faceNormal} = maxBy(faceContacts, contact =>
      getContactArea(component, contact),
    );
    return {
      support,
      direction:
        findPanelDirection(component, support, faceNormal) ??
        chooseDirection(component, support, [faceNormal]),
    };
  }
  const innermostContact = minBy(contacts, ({neighbor}) => neighbor.size);
  return chooseExtraction(component, [innermostContact.neighbor]);
}
