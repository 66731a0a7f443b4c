import {pivotTableau} from './solveLeastSquares';

const EPSILON = 1e-9;
const MAX_PIVOT_COUNT = 100;

/**
 * Bounds the error of a fit. Each of `equations` is `{coefficients, value,
 * error}`: one vertex, with its residual as `value`. The true surface passes
 * within `error` of every vertex, so the range of an unknown is a linear program.
 * Worst-case error propagation would be twice as wide for a quarter circle.
 *
 * Returns `{bounds, misfit}`: the largest magnitude of each unknown, and the part
 * of the residuals that `error` does not explain. Null if an unknown is unbounded.
 */
export function boundUnknowns(equations) {
  const misfit = Math.max(
    0,
    ...equations.map(({value, error}) => Math.abs(value) - error),
  );
  const constraints = equations.flatMap(({coefficients, value, error}) => [
    coefficients.concat(error + misfit + value),
    coefficients.map(entry => -entry).concat(error + misfit - value),
  ]);
  const bounds = equations[0].coefficients.map((_, index) =>
    Math.max(
      maximizeUnknown(constraints, index, 1),
      maximizeUnknown(constraints, index, -1),
    ),
  );
  return bounds.every(Number.isFinite) ? {bounds, misfit} : null;
}

/**
 * The maximum of `sign * x[index]`, by the simplex method from x = 0. Each of
 * `constraints` is `[...a, b]` for `a . x <= b`, with b >= 0.
 */
function maximizeUnknown(constraints, index, sign) {
  const size = constraints[0].length - 1;
  const rows = constraints.map(row => row.slice());
  const objective = new Array(size + 1).fill(0);
  objective[index] = -sign;
  // A column holds an unknown of either sign until a slack variable replaces it.
  const freeColumns = new Array(size).fill(true);

  for (let pivotCount = 0; pivotCount < MAX_PIVOT_COUNT; pivotCount++) {
    const gains = freeColumns.map((isFree, j) =>
      isFree ? Math.abs(objective[j]) : -objective[j],
    );
    const column = gains.indexOf(Math.max(...gains));
    if (gains[column] <= EPSILON) {
      return objective[size];
    }
    const rowIndex = findPivotRow(rows, column, -Math.sign(objective[column]));
    if (rowIndex < 0) {
      break;
    }
    pivotTableau(rows.concat([objective]), rows[rowIndex], column);
    if (freeColumns[column]) {
      freeColumns[column] = false;
      rows.splice(rowIndex, 1);
    }
  }
  return Infinity;
}

/** The index of the row that first limits `column` in the direction `sign`, or -1. */
function findPivotRow(rows, column, sign) {
  let rowIndex = -1;
  let minRatio = Infinity;
  for (let i = 0; i < rows.length; i++) {
    const row = rows[i];
    const rate = sign * row[column];
    if (rate > EPSILON && row[row.length - 1] / rate < minRatio) {
      minRatio = row[row.length - 1] / rate;
      rowIndex = i;
    }
  }
  return rowIndex;
}
