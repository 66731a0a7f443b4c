import {Box3, MathUtils} from 'three';
import {LeastSquares} from './LeastSquares';

const MIN_LENGTH_METERS = 0.01;
const MAX_ITERATION_COUNT = 12;
// As a fraction of the constraints' tolerance.
const CONVERGED_ERROR = 0.02;
const STALLED_ERROR_RATIO = 0.9;
// CAD's own solver leaves parallel axes about 1e-5 rad apart. This damping ignores
// the false constraints that result.
const MIN_DAMPING = 1e-6;

/**
 * Constraints that share variables, and so are solved together. Distances between
 * poses are in scaled units: radians, or multiples of the cluster's length.
 */
export class Cluster {
  /** `limits` holds the `{min, max}` of every variable of the mechanism. */
  constructor(constraints, limits) {
    this.constraints = constraints;
    this.limits = limits;
    this.axes = constraints.flatMap(constraint => constraint.chain);
    const box = new Box3().setFromPoints(this.axes.map(axis => axis.point));
    this.lengthMeters = Math.max(
      box.min.distanceTo(box.max),
      MIN_LENGTH_METERS,
    );
    this.scales = new Map();
    for (const {variableIndex, ratio, isRotation} of this.axes) {
      const scale = Math.abs(ratio) / (isRotation ? 1 : this.lengthMeters);
      const previousScale = this.scales.get(variableIndex) ?? 0;
      this.scales.set(variableIndex, Math.max(scale, previousScale));
    }
    this.variableIndices = [...this.scales.keys()].sort((a, b) => a - b);
  }

  evaluateConstraints(values) {
    const results = this.constraints.map(constraint =>
      constraint.evaluateError(values, this.lengthMeters),
    );
    return {results, error: Math.max(...results.map(result => result.error))};
  }

  isSatisfied(values) {
    return (
      this.variableIndices.every(index => values[index] === 0) ||
      this.evaluateConstraints(values).error <= 1
    );
  }

  /** Adds `results` of `evaluateConstraints`, linearized, to a LeastSquares. */
  addEquations(problem, results, {weight = 1, damping}) {
    for (const {residual, getColumns} of results) {
      problem.addEquations({residual, columns: getColumns()}, weight);
    }
    this.scales.forEach((scale, variableIndex) =>
      problem.addDamping(variableIndex, damping * scale * scale),
    );
  }

  /**
   * Moves `values` to a nearby pose that satisfies the constraints, with each
   * variable of the Map `targets` at its value. Returns whether it found one.
   */
  solveConstraints(
    values,
    {targets, limits = this.limits, convergedError = CONVERGED_ERROR} = {},
  ) {
    let previousError = Infinity;
    for (let iteration = 0; ; iteration++) {
      const {results, error} = this.evaluateConstraints(values);
      // The first step follows the tangent to the targets, which keeps the branch.
      if (iteration > 0 || !targets) {
        if (
          !(error > convergedError) ||
          error > previousError * STALLED_ERROR_RATIO ||
          iteration === MAX_ITERATION_COUNT
        ) {
          return error <= 1;
        }
        previousError = error;
      }
      const problem = new LeastSquares(this.variableIndices);
      const squaredResidual = results.reduce(
        (sum, {residual}) => sum + Math.hypot(...residual) ** 2,
        0,
      );
      this.addEquations(problem, results, {
        damping: MIN_DAMPING + squaredResidual / 10,
      });
      problem.applyStep(values, limits, targets);
    }
  }

  /** Returns `values` with each variable shifted by up to `distance`, as `seed` decides. */
  perturbValues(values, {distance, seed = 0, limits = this.limits}) {
    const perturbedValues = values.slice();
    this.variableIndices.forEach((variableIndex, index) => {
      const fraction = MathUtils.seededRandom(seed * 1000 + index) - 0.5;
      const {min, max} = limits[variableIndex];
      const shift = (fraction + Math.sign(fraction) / 2) * distance;
      perturbedValues[variableIndex] = MathUtils.clamp(
        values[variableIndex] + shift / this.scales.get(variableIndex),
        min,
        max,
      );
    });
    return perturbedValues;
  }
}
