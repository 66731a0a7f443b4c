import {Resvg} from '@resvg/resvg-js';

const SIZE_PIXELS = 1024;
const MARK_HEIGHT_UNITS = 4.6;
const MARK_CENTER_Y_UNITS = -0.15;
const ORANGE = {top: '#FFB37A', left: '#FF8A3D', right: '#D4601A'};
const WHITE = {top: '#FFFFFF', left: '#E4E8F0', right: '#AAB2C5'};

// A slotted block and the key that fits it, in back-to-front drawing order.
const BOXES = [
  {min: [0, 0, 0], max: [0.62, 2, 1.5], shades: ORANGE},
  {min: [0.62, 0, 0], max: [1.38, 2, 0.7], shades: ORANGE},
  {min: [1.38, 0, 0], max: [2, 2, 1.5], shades: ORANGE},
  {min: [0.62, 0, 1.82], max: [1.38, 2, 2.62], shades: WHITE},
];

function projectIsometric([x, y, z]) {
  return [((x - y) * Math.sqrt(3)) / 2, (x + y) / 2 - z];
}

function drawPolygon(color, ...corners) {
  const points = corners.map(projectIsometric).join(' ');
  return `<polygon points="${points}" fill="${color}" stroke="${color}"/>`;
}

function drawBox({min: [x0, y0, z0], max: [x1, y1, z1], shades}) {
  const {top, left, right} = shades;
  return [
    drawPolygon(right, [x1, y0, z0], [x1, y1, z0], [x1, y1, z1], [x1, y0, z1]),
    drawPolygon(top, [x0, y0, z1], [x1, y0, z1], [x1, y1, z1], [x0, y1, z1]),
    drawPolygon(left, [x0, y1, z0], [x1, y1, z0], [x1, y1, z1], [x0, y1, z1]),
  ].join('');
}

/** Returns a square SVG in which the mark spans `heightRatio` of the height. */
export function renderMarkSvg(heightRatio) {
  const side = MARK_HEIGHT_UNITS / heightRatio;
  const viewBox = [-side / 2, MARK_CENTER_Y_UNITS - side / 2, side, side];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PIXELS}" height="${SIZE_PIXELS}"
    viewBox="${viewBox.join(' ')}" stroke-width="0.02" stroke-linejoin="round">${BOXES.map(drawBox).join('')}</svg>`;
}

/** Returns `renderMarkSvg` as a PNG. */
export function renderMark({heightRatio, background}) {
  return new Resvg(renderMarkSvg(heightRatio), {background}).render().asPng();
}
