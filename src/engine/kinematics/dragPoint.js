import {evaluateChain, getLargestTurn, getVelocity, movePoint} from './chains';
import {LeastSquares} from './LeastSquares';

const MAX_ATTEMPT_COUNT = 3;
const MAX_TURN_RADIANS = 0.35;
// A step that gains less than this ends the frame's work.
const MIN_GAIN_METERS = 1e-6;
// A finger gives no depth. This small weight keeps a slider that is seen end-on near.
const DEPTH_WEIGHT = 0.05;
const MIN_LEVER_METERS = 1e-3;
const TRANSLATION_DAMPING = 1e-3;
const ROTATION_DAMPING = 1e-3;
// Both are relative to the square of the longest lever.
const CONSTRAINT_WEIGHT = 1e5;
const CLUSTER_DAMPING = 1e-4;

function measureError({chain, restPoint, targetPoint, viewDirection}, values) {
  const motion = evaluateChain(chain, values);
  const point = movePoint(motion, restPoint);
  const residual = weighDepth(point.clone().sub(targetPoint), viewDirection);
  return {values, motion, point, residual, meters: Math.hypot(...residual)};
}

function weighDepth(vector, viewDirection) {
  const depth = vector.dot(viewDirection);
  return vector
    .addScaledVector(viewDirection, (DEPTH_WEIGHT - 1) * depth)
    .toArray();
}

/** The values after one damped step along the linearized constraints. */
function computeStep(drag, error) {
  const {chain, clusters, variableIndices, limits, viewDirection} = drag;
  const problem = new LeastSquares(variableIndices);
  let leverMeters = MIN_LEVER_METERS;
  const columns = chain.map((axis, index) => {
    const velocity = getVelocity(axis, error.motion.lines[index], error.point);
    if (axis.isRotation) {
      const radiusMeters = velocity.length() / Math.abs(axis.ratio);
      leverMeters = Math.max(leverMeters, radiusMeters);
    }
    const rates = weighDepth(velocity, viewDirection);
    return {variableIndex: axis.variableIndex, rates};
  });
  problem.addEquations({columns, residual: error.residual});
  // The error times the lever is the curvature that Gauss-Newton omits. Without it,
  // an arm oscillates when the target is out of reach.
  const rotationDamping =
    (ROTATION_DAMPING * leverMeters + error.meters) * leverMeters;
  for (const {variableIndex, isRotation, ratio} of chain) {
    const damping = isRotation ? rotationDamping : TRANSLATION_DAMPING;
    problem.addDamping(variableIndex, damping * ratio * ratio);
  }
  for (const cluster of clusters) {
    const squaredLength = Math.max(leverMeters, cluster.lengthMeters) ** 2;
    const {results} = cluster.evaluateConstraints(error.values);
    cluster.addEquations(problem, results, {
      weight: CONSTRAINT_WEIGHT * squaredLength,
      damping: CLUSTER_DAMPING * squaredLength,
    });
  }
  const values = error.values.slice();
  problem.applyStep(values, limits);
  return values;
}

/**
 * Returns values that bring a point nearer to its target, or `startValues` itself if
 * none do. One call does a frame's work, so a far target takes several.
 *
 * `drag` holds the `chain` from a still body to the point's, the `clusters` of its
 * variables, their `limits`, and the Vector3s `restPoint`, `targetPoint` and
 * `viewDirection`, along which the distance hardly counts.
 */
export function dragPoint(drag, startValues) {
  const {chain, clusters, limits} = drag;
  const axes = [chain, ...clusters.map(cluster => cluster.axes)].flat();
  const variableIndices = [...new Set(axes.map(axis => axis.variableIndex))];
  let error = measureError(drag, startValues);
  let stepValues = null;
  let fraction = 1;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    if (!stepValues) {
      stepValues = computeStep({...drag, variableIndices}, error);
      const turnRadians = getLargestTurn(axes, error.values, stepValues);
      fraction = Math.min(1, MAX_TURN_RADIANS / turnRadians);
    }
    const values = error.values.slice();
    for (const index of variableIndices) {
      values[index] += fraction * (stepValues[index] - values[index]);
    }
    const nextError =
      clusters.every(cluster => cluster.solveConstraints(values, {limits})) &&
      measureError(drag, values);
    const gainMeters = nextError ? error.meters - nextError.meters : -Infinity;
    if (Math.abs(gainMeters) < MIN_GAIN_METERS) {
      break;
    }
    if (gainMeters < 0) {
      fraction /= 4;
      continue;
    }
    error = nextError;
    stepValues = null;
    if (fraction === 1) {
      break;
    }
  }
  return error.values;
}
