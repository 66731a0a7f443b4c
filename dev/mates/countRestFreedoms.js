import {Vector3} from 'three';

const RANK_TOLERANCE = 1e-4;
const AXIS_NAMES = ['X', 'Y', 'Z'];

/** Returns `getLabel(id)`, which is equal for occurrences that `mates` connect. */
function labelGroups(mates) {
  const parents = new Map();
  const getLabel = id => (parents.has(id) ? getLabel(parents.get(id)) : id);
  for (const {ends} of mates) {
    const [first, second] = ends.map(({id}) => getLabel(id));
    if (first !== second) {
      parents.set(first, second);
    }
  }
  return getLabel;
}

/** Gaussian elimination with partial pivoting. It overwrites `rows`. */
function computeRank(rows, columnCount) {
  const remainingRows = new Set(rows);
  for (let column = 0; column < columnCount; column++) {
    const [pivot, ...others] = [...remainingRows]
      .filter(row => row[column] !== 0)
      .sort((a, b) => Math.abs(b[column]) - Math.abs(a[column]));
    if (Math.abs(pivot?.[column]) > RANK_TOLERANCE) {
      remainingRows.delete(pivot);
      for (const row of others) {
        const factor = row[column] / pivot[column];
        for (let index = column; index < columnCount; index++) {
          row[index] -= factor * pivot[index];
        }
      }
    }
  }
  return rows.length - remainingRows.size;
}

/**
 * The number of independent velocities that a MateVerifier's mates and relations allow
 * at rest. Each body has six, and each connected piece is held by one body.
 */
export function countRestFreedoms({mates, equations, restMatrices}) {
  const getBody = labelGroups(mates.filter(mate => mate.freedoms.length === 0));
  const movableMates = mates.filter(mate => mate.freedoms.length > 0);
  const ids = [
    ...movableMates,
    ...equations.flatMap(({terms}) => terms.map(({mate}) => mate)),
  ].flatMap(mate => mate.ends.map(({id}) => id));
  const bodies = [...new Set(ids.map(getBody))];
  const pieceCount = new Set(ids.map(labelGroups(mates))).size;
  const columnCount = 6 * bodies.length;

  /** The rate of the sum of `terms`, by each body's linear and angular velocity. */
  function createRow(terms) {
    const row = new Float64Array(columnCount);
    for (const {mate, valueName, factor = 1} of terms) {
      const [first, second] = mate.ends.map(({id, connector}) =>
        restMatrices.get(id).clone().multiply(connector),
      );
      const axisIndex = AXIS_NAMES.indexOf(valueName.at(-1));
      const axis = new Vector3().setFromMatrixColumn(second, axisIndex);
      const rates = valueName.startsWith('translation')
        ? [...axis, ...new Vector3().setFromMatrixPosition(first).cross(axis)]
        : [0, 0, 0, ...axis];
      mate.ends.forEach(({id}, side) => {
        const offset = 6 * bodies.indexOf(getBody(id));
        rates.forEach((rate, index) => {
          row[offset + index] += (side === 0 ? factor : -factor) * rate;
        });
      });
    }
    return row;
  }

  const mateRows = movableMates.flatMap(mate =>
    [
      ...AXIS_NAMES.map(axisName => `translation${axisName}`),
      ...(mate.freedoms.includes('tilt') ? [] : ['rotationX', 'rotationY']),
      'rotationZ',
    ]
      .filter(valueName => !mate.freedoms.includes(valueName))
      .map(valueName => createRow([{mate, valueName}])),
  );
  const rows = [...mateRows, ...equations.map(({terms}) => createRow(terms))];
  return columnCount - 6 * pieceCount - computeRank(rows, columnCount);
}
