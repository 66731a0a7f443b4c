// Lengths are points of the snapshot's viewport.
const ARROWHEAD_LENGTH = 18;
const ARROWHEAD_ANGLE_RADIANS = Math.PI / 6;
const MIN_ARROW_LENGTH = 8;

/**
 * One movement of a finger.
 *
 * @typedef {object} Stroke
 * @property {'pen'|'arrow'} tool An arrow runs from the first point to the last.
 * @property {string} color
 * @property {{x, y}[]} points At least one.
 */

const formatPoint = ({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`;

function measureArrow(points) {
  const tip = points.at(-1);
  const deltaX = tip.x - points[0].x;
  const deltaY = tip.y - points[0].y;
  return {
    tip,
    length: Math.hypot(deltaX, deltaY),
    angleRadians: Math.atan2(deltaY, deltaX),
  };
}

function createArrowPath(points) {
  const {tip, length, angleRadians} = measureArrow(points);
  const headLength = Math.min(ARROWHEAD_LENGTH, length / 2);
  const [firstBarb, secondBarb] = [-1, 1].map(sign => {
    const barbRadians = angleRadians + sign * ARROWHEAD_ANGLE_RADIANS;
    return {
      x: tip.x - headLength * Math.cos(barbRadians),
      y: tip.y - headLength * Math.sin(barbRadians),
    };
  });
  const polylines = [
    [points[0], tip],
    [firstBarb, tip, secondBarb],
  ];
  return polylines.map(line => `M${line.map(formatPoint).join('L')}`).join('');
}

/** Curves through the midpoints between samples, so that a fast stroke has no corners. */
function createPenPath(points) {
  const curves = points.map((point, index) => {
    const next = points[index + 1] ?? point;
    const midpoint = {x: (point.x + next.x) / 2, y: (point.y + next.y) / 2};
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return `M${formatPoint(points[0])}${curves.join('')}`;
}

/** Returns the SVG path data of a Stroke. */
export function createStrokePath({tool, points}) {
  return tool === 'arrow' ? createArrowPath(points) : createPenPath(points);
}

/** A tap makes a dot with the pen, but gives an arrow no direction. */
export function isStrokeVisible({tool, points}) {
  return tool === 'pen' || measureArrow(points).length >= MIN_ARROW_LENGTH;
}
