const MIN_PIVOT_RATIO = 1e-13;

/**
 * The least-squares solution of `equations`, each `{coefficients, value}`, or
 * null if they do not determine every unknown.
 */
export function solveLeastSquares(equations) {
  const size = equations[0].coefficients.length;
  const rows = Array.from({length: size}, () => new Array(size + 1).fill(0));
  equations.forEach(({coefficients, value}) => {
    for (let i = 0; i < size; i++) {
      for (let j = 0; j < size; j++) {
        rows[i][j] += coefficients[i] * coefficients[j];
      }
      rows[i][size] += coefficients[i] * value;
    }
  });

  // The normal equations are positive definite, so no row needs swapping.
  const diagonal = rows.map((row, index) => row[index]);
  for (let column = 0; column < size; column++) {
    if (!(rows[column][column] > MIN_PIVOT_RATIO * diagonal[column])) {
      return null;
    }
    pivotTableau(rows, rows[column], column);
  }
  return rows.map(row => row[size]);
}

/** One Gauss-Jordan exchange step on `rows`, in place, about `pivotRow[column]`. */
export function pivotTableau(rows, pivotRow, column) {
  const pivot = pivotRow[column];
  const columnCount = pivotRow.length;
  pivotRow[column] = 1;
  for (let j = 0; j < columnCount; j++) {
    pivotRow[j] /= pivot;
  }
  for (let i = 0; i < rows.length; i++) {
    const row = rows[i];
    if (row !== pivotRow) {
      const factor = row[column];
      row[column] = 0;
      for (let j = 0; j < columnCount; j++) {
        row[j] -= factor * pivotRow[j];
      }
    }
  }
}
