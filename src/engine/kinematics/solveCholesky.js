/**
 * Solves a symmetric positive definite system. `rows` holds its lower triangle, and is
 * overwritten with the factor; `values` holds its right side, and becomes the solution.
 * ml-matrix calls a method for each element, which exceeds a drag's budget on Hermes.
 */
export function solveCholesky(rows, values) {
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const row = rows[rowIndex];
    let diagonal = row[rowIndex];
    let value = values[rowIndex];
    for (let columnIndex = 0; columnIndex < rowIndex; columnIndex++) {
      const pivotRow = rows[columnIndex];
      let element = row[columnIndex];
      for (let index = 0; index < columnIndex; index++) {
        element -= row[index] * pivotRow[index];
      }
      element /= pivotRow[columnIndex];
      row[columnIndex] = element;
      diagonal -= element * element;
      value -= element * values[columnIndex];
    }
    if (!(diagonal > 0)) {
      throw new Error(
        `The matrix is not positive definite at row ${rowIndex}.`,
      );
    }
    row[rowIndex] = Math.sqrt(diagonal);
    values[rowIndex] = value / row[rowIndex];
  }
  for (let rowIndex = rows.length - 1; rowIndex >= 0; rowIndex--) {
    const row = rows[rowIndex];
    const value = values[rowIndex] / row[rowIndex];
    values[rowIndex] = value;
    for (let index = 0; index < rowIndex; index++) {
      values[index] -= row[index] * value;
    }
  }
}
