import {MathUtils} from 'three';
import {getLargestTurn} from './chains';
import {driveCluster} from './driveCluster';

// In metres or radians. A variable that is nearer to rest is not stored.
const REST_TOLERANCE = 1e-7;
const MAX_REPAIR_TURN_RADIANS = 1;

/** Returns the `mateValues` of a view state: all values of each mate that has moved. */
export function writeMateValues({edges}, values) {
  const mateValues = {};
  const isMoved = axis => Math.abs(values[axis.variableIndex]) > REST_TOLERANCE;
  for (const {mate, axes} of edges) {
    if (!mate.seedMateId && axes.some(isMoved)) {
      mateValues[mate.key] = mate.coordinates.map(({name, restValue}) => {
        const axis = axes.find(other => other.name === name);
        return restValue + (axis ? axis.ratio * values[axis.variableIndex] : 0);
      });
    }
  }
  return mateValues;
}

/** Keeps the inputs of a cluster whose stored values no longer close its loops. */
function repairCluster(mechanism, cluster, storedValues) {
  const targets = new Map(
    mechanism.listInputs(cluster).map(index => [index, storedValues[index]]),
  );
  const values = storedValues.slice();
  if (
    cluster.solveConstraints(values, {targets}) &&
    getLargestTurn(cluster.axes, storedValues, values) < MAX_REPAIR_TURN_RADIANS
  ) {
    return values;
  }
  for (const index of cluster.variableIndices) {
    values[index] = 0;
  }
  return driveCluster(cluster, values, {targets});
}

/**
 * Returns the variables' values for stored `mateValues`. Those hold every moved mate of
 * a loop and every whole turn, so the result depends on no earlier pose. After a CAD
 * edit, unknown mates are ignored, limits apply, and the earliest mate of a gear
 * train or loop decides the others.
 */
export function readMateValues(mechanism, mateValues) {
  const {edges, variables, clusters} = mechanism;
  const storedValues = variables.map(() => null);
  for (const {mate, axes} of edges) {
    mateValues[mate.key]?.forEach((value, index) => {
      const axis = axes.find(
        ({name}) => name === mate.coordinates[index]?.name,
      );
      if (axis) {
        const change = (value - axis.restValue) / axis.ratio;
        storedValues[axis.variableIndex] ??= change;
      }
    });
  }
  const limitedValues = storedValues.map((value, index) =>
    Math.abs(value) > REST_TOLERANCE
      ? MathUtils.clamp(value, variables[index].min, variables[index].max)
      : 0,
  );
  return clusters.reduce(
    (values, cluster) =>
      cluster.isSatisfied(values)
        ? values
        : repairCluster(mechanism, cluster, values),
    limitedValues,
  );
}
