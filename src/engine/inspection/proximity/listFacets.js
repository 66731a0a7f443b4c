import {range} from 'es-toolkit';
import {Matrix3} from 'three';
import {getSideBulge} from './getSideBulge';
import {PartTriangle} from './PartTriangle';

// How far the side of a facet may be from the patch that it samples.
export const FACET_TOLERANCE_METERS = 5e-6;

/**
 * Smaller triangles that follow the CAD surface over a mesh `triangle`: the quadratic
 * patch through its corners and the bulges of its sides. The `marginMeters` of each
 * is the error of those bulges.
 */
export function listFacets(triangle) {
  return (triangle.facets ??= createFacets(triangle));
}

function createFacets({a, b, c, source}) {
  const {part, vertexIndices} = source;
  const rotation = new Matrix3().setFromMatrix4(part.getFrame().fromPart);
  const bulges = vertexIndices.map((vertexIndex, corner) =>
    getSideBulge(part.geometry, [vertexIndex, vertexIndices[(corner + 1) % 3]]),
  );
  const [ab, bc, ca] = bulges.map(({offset}) => offset.applyMatrix3(rotation));
  const maxBulgeMeters = Math.max(ab.length(), bc.length(), ca.length());
  const rowCount =
    Math.ceil(Math.sqrt(maxBulgeMeters / FACET_TOLERANCE_METERS)) || 1;

  function getPatchPoint(row, column) {
    const v = row / rowCount;
    const w = column / rowCount;
    const u = 1 - v - w;
    return a
      .clone()
      .multiplyScalar(u)
      .addScaledVector(b, v)
      .addScaledVector(c, w)
      .addScaledVector(ab, 4 * u * v)
      .addScaledVector(bc, 4 * v * w)
      .addScaledVector(ca, 4 * w * u);
  }

  const rows = range(rowCount + 1).map(row =>
    range(rowCount + 1 - row).map(column => getPatchPoint(row, column)),
  );
  const facets = rows.slice(1).flatMap((points, row) =>
    points.flatMap((point, column) => {
      const corner = rows[row][column + 1];
      const facet = new PartTriangle(rows[row][column], point, corner, source);
      return column + 1 < points.length
        ? [facet, new PartTriangle(point, points[column + 1], corner, source)]
        : [facet];
    }),
  );
  const marginMeters = Math.max(...bulges.map(bulge => bulge.errorMeters));
  return facets.map(facet => Object.assign(facet, {marginMeters}));
}
