import {MathUtils} from 'three';
import {getLargestTurn} from './chains';

// In a Cluster's scaled units.
const MAX_STEP = 0.25;
const MIN_STEP = 1e-4;
const DEAD_CENTER_SHIFT = 0.1;
// A larger turn in one step can land on another assembly of the same links.
const MAX_TURN_RADIANS = 0.6;
const MAX_ATTEMPT_COUNT = 400;
const MAX_BLEND_STEP_COUNT = 12;

function getDistance({scales}, values, targets) {
  return Math.max(
    0,
    ...Array.from(
      targets,
      ([index, target]) => Math.abs(target - values[index]) * scales.get(index),
    ),
  );
}

/** Steps towards `targets`, halving a step that fails, and stops where none succeeds. */
function followTargets(cluster, startValues, {targets, limits}) {
  const distance = getDistance(cluster, startValues, targets);
  let values = startValues;
  let covered = 0;
  let step = MAX_STEP;
  let hasFailed = false;
  for (
    let attempt = 0;
    covered < distance && step >= MIN_STEP && attempt < MAX_ATTEMPT_COUNT;
    attempt++
  ) {
    const nextCovered = Math.min(covered + step, distance);
    const stepTargets = new Map();
    targets.forEach((target, index) => {
      const fraction = nextCovered / distance;
      stepTargets.set(
        index,
        MathUtils.lerp(startValues[index], target, fraction),
      );
    });
    const nextValues = values.slice();
    const isAccepted =
      cluster.solveConstraints(nextValues, {targets: stepTargets, limits}) &&
      getLargestTurn(cluster.axes, values, nextValues) <= MAX_TURN_RADIANS;
    if (isAccepted) {
      const turnRadians = getLargestTurn(cluster.axes, values, nextValues);
      step *= hasFailed || turnRadians > MAX_STEP / 2 ? 1 : 2;
      values = nextValues;
      covered = nextCovered;
    } else {
      step = (nextCovered - covered) / 2;
    }
    hasFailed = !isAccepted;
  }
  return values;
}

/**
 * Returns the values at which the variables of the Map `targets` are as near to
 * them as a continuous motion of `cluster` from `startValues` can bring them.
 */
export function driveCluster(cluster, startValues, {targets, limits}) {
  const values = followTargets(cluster, startValues, {targets, limits});
  const remainder = getDistance(cluster, values, targets);
  const progress = getDistance(cluster, startValues, targets) - remainder;
  if (remainder === 0 || progress > 10 * MIN_STEP) {
    return values;
  }
  // A piston at dead centre cannot turn its crank until that is off centre.
  const shiftedValues = cluster.perturbValues(values, {
    distance: DEAD_CENTER_SHIFT,
    limits,
  });
  const retriedValues = cluster.solveConstraints(shiftedValues, {limits})
    ? followTargets(cluster, shiftedValues, {targets, limits})
    : values;
  const gain = remainder - getDistance(cluster, retriedValues, targets);
  return gain > MIN_STEP ? retriedValues : values;
}

/**
 * Returns `endValues` with the variables of `cluster` at a valid pose near them,
 * reached from `startValues` with every variable free to give way.
 */
export function blendCluster(cluster, startValues, endValues) {
  const {axes, variableIndices} = cluster;
  const stepCount = MathUtils.clamp(
    Math.ceil(getLargestTurn(axes, startValues, endValues) / MAX_TURN_RADIANS),
    1,
    MAX_BLEND_STEP_COUNT,
  );
  let values = endValues.slice();
  for (const index of variableIndices) {
    values[index] = startValues[index];
  }
  for (let remainingCount = stepCount; remainingCount > 0; remainingCount--) {
    const nextValues = values.slice();
    for (const index of variableIndices) {
      nextValues[index] += (endValues[index] - values[index]) / remainingCount;
    }
    values = cluster.solveConstraints(nextValues) ? nextValues : values;
  }
  return values;
}
