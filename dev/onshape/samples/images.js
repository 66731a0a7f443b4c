import {createRequire} from 'node:module';
import {Resvg} from '@resvg/resvg-js';
import jpeg from 'jpeg-js';

const JPEG_QUALITY = 92;
const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/oswald/500Medium/Oswald_500Medium.ttf',
);

/** Describes a PNG or JPEG, by the extension of `name`, drawn from SVG markup. */
function defineImage(name, [width, height], markup) {
  const isPng = name.endsWith('.png');
  function renderBytes() {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Oswald">${markup}</svg>`;
    const font = {fontFiles: [FONT_PATH], loadSystemFonts: false};
    const image = new Resvg(svg, {font}).render();
    return isPng
      ? image.asPng()
      : jpeg.encode({data: image.pixels, width, height}, JPEG_QUALITY).data;
  }
  return {name, mimeType: isPng ? 'image/png' : 'image/jpeg', renderBytes};
}

const QUADRANTS = `
  <rect width="64" height="64" fill="#f00"/>
  <rect x="64" width="64" height="64" fill="#0f0"/>
  <rect y="64" width="64" height="64" fill="#00f"/>
  <rect x="64" y="64" width="64" height="64" fill="#ff0"/>`;

export const quadrantsPng = defineImage('quadrants.png', [128, 128], QUADRANTS);
export const quadrantsJpeg = defineImage(
  'quadrants.jpg',
  [128, 128],
  QUADRANTS,
);

export const controllerLabel = defineImage(
  'controller-label.png',
  [256, 384],
  `<rect x="6" y="6" width="244" height="372" rx="22" fill="none" stroke="#fff" stroke-width="8"/>
  <path d="M146 40 78 146h44l-14 78 70-112h-46z" fill="#fff"/>
  <g fill="#fff" text-anchor="middle">
    <text x="128" y="304" font-size="76">24 V</text>
    <text x="128" y="352" font-size="34">DRIVE GD-2</text>
  </g>`,
);

export const motorNameplate = defineImage(
  'motor-nameplate.jpg',
  [384, 336],
  `<rect width="384" height="336" fill="#2f3441"/>
  <rect x="32" y="56" width="320" height="224" rx="14" fill="#dfe3ea"/>
  <rect x="32" y="140" width="320" height="6" fill="#f0531f"/>
  <g fill="#1a1a2e">
    <text x="54" y="122" font-size="54">STEPPER 57</text>
    <text x="54" y="200" font-size="38">1.8° / STEP · 2.8 A</text>
    <text x="54" y="252" font-size="38">1.9 N·m HOLDING</text>
  </g>`,
);

export const warningLabel = defineImage(
  'warning-label.png',
  [384, 384],
  `<rect width="384" height="384" rx="24" fill="#fff"/>
  <path d="M192 36 324 256H60z" fill="#f2c21b" stroke="#111" stroke-width="16" stroke-linejoin="round"/>
  <g fill="#111" text-anchor="middle">
    <text x="192" y="232" font-size="150">!</text>
    <text x="192" y="344" font-size="56">MOVING PARTS</text>
  </g>`,
);

/** No document holds a blob element with this name, so its download is a 404. */
export const deletedImage = {name: 'deleted-logo.png'};
