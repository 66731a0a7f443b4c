import {expect, test} from './support/fixtures.js';
import {
  aimCamera,
  captureScreenPixels,
  convertPartToScreen,
} from './support/modelView.js';
import {startWithPlacedModel} from './support/space.js';

const CAMERA_DISTANCE_MM = 320;
const HUE_NAMES = {r: 'red', g: 'green', b: 'blue', rg: 'yellow'};

// Points on a decal, as fractions of its width and height from its centre. Each
// lies just inside a corner or just outside a side.
const PROBES = [
  {right: -0.42, up: 0.42, colorName: 'red'},
  {right: 0.42, up: 0.42, colorName: 'green'},
  {right: -0.42, up: -0.42, colorName: 'blue'},
  {right: 0.42, up: -0.42, colorName: 'yellow'},
  {right: -0.58, up: 0, colorName: 'grey'},
  {right: 0.58, up: 0, colorName: 'grey'},
  {right: 0.1, up: 0.6, colorName: 'grey'},
  {right: 0.1, up: -0.6, colorName: 'grey'},
];

function getColorName(channels) {
  const [min, max] = [Math.min(...channels), Math.max(...channels)];
  const brightChannels = ['r', 'g', 'b'].filter(
    (_, index) => channels[index] > (min + max) / 2,
  );
  return max - min < 60 ? 'grey' : HUE_NAMES[brightChannels.join('')];
}

async function readColorNames(page, partPointsMm) {
  const readPixel = await captureScreenPixels(page);
  const screenPoints = await Promise.all(
    partPointsMm.map(pointMm => convertPartToScreen(page, pointMm)),
  );
  return screenPoints.map(point => getColorName(readPixel(point)));
}

async function expectProbeColors(page, probes, getPartPointMm) {
  await expect
    .poll(() => readColorNames(page, probes.map(getPartPointMm)))
    .toEqual(probes.map(probe => probe.colorName));
}

async function startAbovePlate(startApp, elementName) {
  const {page} = await startWithPlacedModel(startApp, {
    sample: 'testShapes',
    elementName,
  });
  await aimCamera(page, {
    positionMm: [0, -60, CAMERA_DISTANCE_MM],
    targetMm: [0, 0, 5],
  });
  return page;
}

test('a bodydetails decal has its position and orientation on a plate', async ({
  startApp,
}) => {
  const page = await startAbovePlate(startApp, 'Decal plate');
  // 60 x 40 mm, centred at (10, 20), with its top edge towards +Y.
  await expectProbeColors(page, PROBES, ({right, up}) => [
    10 + 60 * right,
    20 + 40 * up,
    5,
  ]);
});

test('a bodydetails decal has its position and orientation on a cylinder', async ({
  startApp,
}) => {
  const {page} = await startWithPlacedModel(startApp, {
    sample: 'testShapes',
    elementName: 'Decal cylinder',
  });
  await aimCamera(page, {
    positionMm: [0, -CAMERA_DISTANCE_MM, 70],
    targetMm: [0, 0, 40],
  });
  // 48 x 40 mm, upright on a radius of 30 mm, facing -Y at a height of 40 mm.
  await expectProbeColors(page, PROBES, ({right, up}) => {
    const angle = (48 * right) / 30;
    return [30 * Math.sin(angle), -30 * Math.cos(angle), 40 + 40 * up];
  });
});

test('a mesh texture has its orientation on a plate', async ({startApp}) => {
  const page = await startAbovePlate(startApp, 'Textured plate');
  const cornerProbes = PROBES.filter(probe => probe.colorName !== 'grey');
  await expectProbeColors(page, cornerProbes, ({right, up}) => [
    100 * right,
    100 * up,
    5,
  ]);
});
