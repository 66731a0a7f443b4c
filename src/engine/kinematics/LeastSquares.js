import {solveCholesky} from './solveCholesky';

// Relative to a variable's own stiffness, this holds it at a given value.
const PIN_STIFFNESS = 1e12;

function getDotProduct(first, second) {
  let sum = 0;
  for (let index = first.length - 1; index >= 0; index--) {
    sum += first[index] * second[index];
  }
  return sum;
}

/** The normal equations of one Gauss-Newton step in some of the variables. */
export class LeastSquares {
  constructor(variableIndices) {
    this.variableIndices = variableIndices;
    this.rightSide = variableIndices.map(() => 0);
    this.rows = variableIndices.map(() => this.rightSide.slice());
  }

  /**
   * Adds the equations `residual + sum(rates * change) = 0`, with one term for each
   * `{variableIndex, rates}` of `columns`. `residual` and `rates` are lists.
   */
  addEquations({columns, residual}, weight = 1) {
    const {rows, rightSide, variableIndices} = this;
    const indices = columns.map(column =>
      variableIndices.indexOf(column.variableIndex),
    );
    for (let first = 0; first < columns.length; first++) {
      const {rates} = columns[first];
      const row = indices[first];
      rightSide[row] -= weight * getDotProduct(rates, residual);
      rows[row][row] += weight * getDotProduct(rates, rates);
      for (let second = 0; second < first; second++) {
        const product = weight * getDotProduct(rates, columns[second].rates);
        rows[row][indices[second]] += product;
        rows[indices[second]][row] += product;
      }
    }
  }

  /** Penalizes the square of a variable's change. */
  addDamping(variableIndex, damping) {
    const index = this.variableIndices.indexOf(variableIndex);
    this.rows[index][index] += damping;
  }

  solveStep(startValues, pins) {
    const rows = this.rows.map((row, index) => row.slice(0, index + 1));
    const changes = this.rightSide.slice();
    pins.forEach((value, index) => {
      rows[index][index] *= PIN_STIFFNESS;
      changes[index] = rows[index][index] * (value - startValues[index]);
    });
    solveCholesky(rows, changes);
    return startValues.map(
      (value, index) => pins.get(index) ?? value + changes[index],
    );
  }

  /**
   * Adds the step to `values`. `targets` maps the index of each driven variable to
   * its value. Another variable stops at its `{min, max}` in `limits`.
   */
  applyStep(values, limits, targets = new Map()) {
    const {variableIndices} = this;
    const startValues = variableIndices.map(index => values[index]);
    const pins = new Map();
    targets.forEach((value, variableIndex) =>
      pins.set(variableIndices.indexOf(variableIndex), value),
    );
    const clampValue = (value, index) => {
      const {min, max} = limits[variableIndices[index]];
      return Math.max(min, Math.min(max, value));
    };
    for (;;) {
      const endValues = this.solveStep(startValues, pins);
      const excesses = endValues.map((value, index) =>
        pins.has(index) ? 0 : Math.abs(value - clampValue(value, index)),
      );
      const largestExcess = Math.max(...excesses);
      if (!(largestExcess > 0)) {
        variableIndices.forEach((variableIndex, index) => {
          values[variableIndex] = endValues[index];
        });
        return;
      }
      const index = excesses.indexOf(largestExcess);
      pins.set(index, clampValue(endValues[index], index));
    }
  }
}
