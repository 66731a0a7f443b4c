import {EigenvalueDecomposition, Matrix} from 'ml-matrix';
import {findProbeValues} from './findMobility';
import {LeastSquares} from './LeastSquares';

const MAX_NULL_EIGENVALUE = 1e-7;
// A variable that moves less than this, relative to the most mobile, is a poor input.
const MIN_SQUARED_MOBILITY_RATIO = 0.05;

/** Returns the unit motions, in scaled units, that keep the constraints of `cluster`. */
function findFreeMotions(cluster, values) {
  const {variableIndices} = cluster;
  const problem = new LeastSquares(variableIndices);
  const {results} = cluster.evaluateConstraints(values);
  cluster.addEquations(problem, results, {damping: 0});
  const scales = variableIndices.map(index => cluster.scales.get(index));
  const {realEigenvalues, eigenvectorMatrix} = new EigenvalueDecomposition(
    new Matrix(problem.rows).divRowVector(scales).divColumnVector(scales),
    {assumeSymmetric: true},
  );
  return realEigenvalues.flatMap((eigenvalue, index) =>
    eigenvalue < MAX_NULL_EIGENVALUE
      ? [eigenvectorMatrix.getColumn(index)]
      : [],
  );
}

/**
 * Returns the earliest variables that determine the others of `cluster`, one for each
 * degree of freedom. They are chosen away from rest, which can be a dead centre.
 */
export function findInputs(cluster) {
  const values = findProbeValues(cluster, 1) ?? cluster.limits.map(() => 0);
  const motions = findFreeMotions(cluster, values);
  const basis = new Matrix(motions);
  const projector = basis.transpose().mmul(basis);
  return motions.map(() => {
    const mobilities = projector.diag();
    const threshold = MIN_SQUARED_MOBILITY_RATIO * Math.max(...mobilities);
    const index = mobilities.findIndex(mobility => mobility >= threshold);
    // What remains are the motions in which that variable is still.
    const column = projector.getColumnVector(index);
    projector.sub(column.mmul(column.transpose()).div(mobilities[index]));
    return cluster.variableIndices[index];
  });
}
