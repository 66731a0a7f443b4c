import {processEach} from '../model';
import {findHeadDirection} from './chooseRemoval';
import {CONTACT_TOLERANCE_METERS} from './OrientedBox';
import {sortInSteps} from './sortInSteps';

const MOUNTS_PER_STEP = 250;
const MIN_PARALLEL_COSINE = 0.99;
const MIN_PARALLEL_RATIO = 0.85;

/**
 * An assembly that comes apart along one axis, as the plates and screws of a frame do.
 *
 * @typedef {object} Stack
 * @property {Vector3} axis
 * @property {Mount[][]} layers The mounts of each level, in ascending order.
 */

function* findStackAxis([base, ...mounts]) {
  for (const axis of base.component.box.axes) {
    let parallelCount = 0;
    yield* processEach(mounts.length, MOUNTS_PER_STEP, index => {
      const cosine = Math.abs(mounts[index].direction.dot(axis));
      parallelCount += cosine > MIN_PARALLEL_COSINE ? 1 : 0;
    });
    if (parallelCount >= MIN_PARALLEL_RATIO * mounts.length) {
      return axis;
    }
  }
  return null;
}

/** The coordinate along `axis` of a screw's head, or of any other component's centre. */
function getLevel({component}, axis) {
  const {box} = component;
  const headCosine = findHeadDirection(component)?.dot(axis) ?? 0;
  return box.center.dot(axis) + headCosine * box.getRadius(axis);
}

function* listLayers(mounts, axis) {
  const sortedMounts = yield* sortInSteps(mounts, mount =>
    getLevel(mount, axis),
  );
  const layers = [];
  let layerLevel = -Infinity;
  yield* processEach(sortedMounts.length, MOUNTS_PER_STEP, index => {
    const level = getLevel(sortedMounts[index], axis);
    if (level > layerLevel + CONTACT_TOLERANCE_METERS) {
      layerLevel = level;
      layers.push([]);
    }
    layers.at(-1).push(sortedMounts[index]);
  });
  return layers;
}

function* isLayerUneven(layer, axis) {
  const distancesBySize = new Map();
  let isUneven = false;
  yield* processEach(layer.length, MOUNTS_PER_STEP, index => {
    const {component, offset} = layer[index];
    const distance = offset.dot(axis);
    const previousDistance = distancesBySize.get(component.size) ?? distance;
    isUneven ||=
      Math.abs(distance - previousDistance) > CONTACT_TOLERANCE_METERS;
    distancesBySize.set(component.size, distance);
  });
  return isUneven;
}

/**
 * A generator that returns the Stack of `mounts` whose offsets have taken equal
 * components of one level to different levels. Otherwise it returns null.
 */
export function* findUnevenStack(mounts) {
  const axis = yield* findStackAxis(mounts);
  const layers = axis ? yield* listLayers(mounts, axis) : [];
  for (const layer of layers) {
    if (yield* isLayerUneven(layer, axis)) {
      return {axis, layers};
    }
  }
  return null;
}
