import {range} from 'es-toolkit';
import {CIRCLE_SEGMENT_COUNT} from './revolveProfile.js';

const QUADRANT_SEGMENT_COUNT = CIRCLE_SEGMENT_COUNT / 4;
const HOLE_RADIUS_PER_CELL_SIZE = 0.22;

const CIRCLE_DIRECTIONS = range(CIRCLE_SEGMENT_COUNT).map(step => {
  const angle = (step / CIRCLE_SEGMENT_COUNT) * 2 * Math.PI;
  return [Math.cos(angle), Math.sin(angle)];
});

// The `[column, row]` offset of the cell corner in each quadrant of a hole.
const QUADRANT_CORNERS = [
  [1, 1],
  [0, 1],
  [0, 0],
  [1, 0],
];

/** Extrudes a polyline, which has the material on its left, into one face. */
function extrudeWall({points, getNormal, thickness, isClosed = false}) {
  return {
    positions: points.flatMap(point =>
      [-thickness / 2, thickness / 2].flatMap(z => [...point, z]),
    ),
    normals: points.flatMap((_, index) => {
      const normal = [...getNormal(index), 0];
      return [...normal, ...normal];
    }),
    indices: range(points.length - (isClosed ? 0 : 1)).flatMap(index => {
      const [start, end] = [2 * index, 2 * ((index + 1) % points.length)];
      return [start, end, end + 1, start, end + 1, start + 1];
    }),
  };
}

/** Joins each quadrant of a hole to the nearest corner of its cell. */
function triangulateCell(cornerIndices, firstHoleIndex) {
  const getHoleIndex = step => firstHoleIndex + (step % CIRCLE_SEGMENT_COUNT);
  return cornerIndices.flatMap((cornerIndex, quadrant) => {
    const endStep = (quadrant + 1) * QUADRANT_SEGMENT_COUNT;
    return [
      ...range(endStep - QUADRANT_SEGMENT_COUNT, endStep).flatMap(step => [
        cornerIndex,
        getHoleIndex(step + 1),
        getHoleIndex(step),
      ]),
      cornerIndex,
      cornerIndices[(quadrant + 1) % 4],
      getHoleIndex(endStep),
    ];
  });
}

/** Returns the faces of a plate, centred on the origin, with a grid of holes along Z. */
export function buildDrilledPlate({size, columnCount, rowCount}) {
  const [width, depth, thickness] = size;
  const getPoint = (column, row) => [
    (column / columnCount - 0.5) * width,
    (row / rowCount - 0.5) * depth,
  ];
  const [columns, rows] = [range(columnCount + 1), range(rowCount + 1)];
  const corners = rows.flatMap(row =>
    columns.map(column => getPoint(column, row)),
  );
  const cells = range(rowCount).flatMap(row =>
    range(columnCount).map(column => [column, row]),
  );
  const radius =
    HOLE_RADIUS_PER_CELL_SIZE * Math.min(width / columnCount, depth / rowCount);
  const holes = cells.map(([column, row]) => {
    const [x, y] = getPoint(column + 0.5, row + 0.5);
    return CIRCLE_DIRECTIONS.map(([cosine, sine]) => [
      x + radius * cosine,
      y + radius * sine,
    ]);
  });

  const capPoints = [...corners, ...holes.flat()];
  const topIndices = cells.flatMap(([column, row], cellIndex) =>
    triangulateCell(
      QUADRANT_CORNERS.map(
        ([columnOffset, rowOffset]) =>
          (row + rowOffset) * columns.length + column + columnOffset,
      ),
      corners.length + cellIndex * CIRCLE_SEGMENT_COUNT,
    ),
  );
  const caps = [1, -1].map(sign => ({
    positions: capPoints.flatMap(point => [...point, (sign * thickness) / 2]),
    normals: capPoints.flatMap(() => [0, 0, sign]),
    indices: sign > 0 ? topIndices : topIndices.toReversed(),
  }));
  const sides = [
    [[0, -1], columns.map(column => getPoint(column, 0))],
    [[1, 0], rows.map(row => getPoint(columnCount, row))],
    [[0, 1], columns.map(column => getPoint(column, rowCount)).reverse()],
    [[-1, 0], rows.map(row => getPoint(0, row)).reverse()],
  ].map(([normal, points]) =>
    extrudeWall({points, getNormal: () => normal, thickness}),
  );
  const bores = holes.map(points =>
    extrudeWall({
      points: points.toReversed(),
      getNormal: index => CIRCLE_DIRECTIONS.at(-1 - index).map(value => -value),
      thickness,
      isClosed: true,
    }),
  );
  return [...caps, ...sides, ...bores];
}
