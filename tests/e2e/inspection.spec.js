import {expect, getButton, test} from './support/fixtures.js';
import {
  openTool,
  PLATE_VIEW,
  startWithTestShape,
  tapPartPoint,
} from './support/inspection.js';
import {
  aimCamera,
  captureScreenPixels,
  convertPartToScreen,
  getColorDistance,
} from './support/modelView.js';
import {selectPart} from './support/space.js';
import {readSharedPicture} from './support/views.js';

// On the 50 × 30 × 6 mm plate.
const SHORT_EDGE_POINT = [25, 0, 6];
const HOLE_CENTER_POINT = [0, 0, 6];
const TOP_FACE_POINT = [-15, -8, 6];
// A snapshot starts 32 points above the lower edge of the top bar's area.
const SNAPSHOT_TOP_POINTS = 103 - 32;

// A tap, because Chromium swallows the first tap after a fast drag.
async function tapExplodeSlider(page, fraction) {
  const slider = page.getByRole('slider', {name: 'Explode'});
  const {width, height} = await slider.boundingBox();
  await slider.tap({position: {x: 6 + fraction * (width - 12), y: height / 2}});
  await expect(slider).toHaveAttribute('aria-valuenow', String(100 * fraction));
}

function listScreenPoints(page, partPointsMm) {
  return Promise.all(
    partPointsMm.map(point => convertPartToScreen(page, point)),
  );
}

/** Returns `readPixel({x, y})`, in screen points, for the picture in the share sheet. */
async function createSharedPixelReader(page) {
  const {data, width} = await readSharedPicture(page);
  const pixelsPerPoint = width / page.viewportSize().width;
  return ({x, y}) => {
    const row = Math.round((y - SNAPSHOT_TOP_POINTS) * pixelsPerPoint);
    const offset = (row * width + Math.round(x * pixelsPerPoint)) * 4;
    return [...data.subarray(offset, offset + 3)];
  };
}

test.describe('inspection tools', {tag: '@inspection'}, () => {
  test('an edge and a hole read their design size at any scale and explode', async ({
    startApp,
  }) => {
    const page = await startWithTestShape(startApp, 'Plate and block');

    for (const [scaleName, explode] of [
      ['1:1 Full', 0],
      ['1:1 Full', 1],
      ['Desk 1:10', 1],
      ['Desk 1:10', 0],
    ]) {
      await getButton(page, 'Scale').tap();
      await getButton(page, scaleName).tap();
      await getButton(page, 'Explode').tap();
      await tapExplodeSlider(page, explode);
      await getButton(page, 'Tools').tap();
      await aimCamera(page, PLATE_VIEW);

      await tapPartPoint(page, SHORT_EDGE_POINT);
      await getButton(page, 'New measurement').tap();
      await tapPartPoint(page, HOLE_CENTER_POINT);

      await expect(page.getByRole('note')).toHaveText(['Ø 10.0 mm', '30.0 mm']);
      await getButton(page, 'Undo last tap').tap();
      await getButton(page, 'Undo last tap').tap();
      await getButton(page, 'Close tools').tap();
    }
  });

  test('a sectioned tube shows a filled ring', async ({startApp}) => {
    const page = await startWithTestShape(startApp, 'Tube');
    await aimCamera(page, {positionMm: [0, -20, 200], targetMm: [0, 0, 30]});
    const ringPoints = await listScreenPoints(
      page,
      Array.from({length: 60}, (_, i) => [
        16 * Math.cos(i / 9.5),
        16 * Math.sin(i / 9.5),
        30,
      ]),
    );
    const [borePoint] = await listScreenPoints(page, [[0, 0, 30]]);

    await openTool(page, 'Section');
    await getButton(page, 'Section on Z').tap();
    await page.getByRole('slider', {name: 'Section position'}).waitFor();

    // An unfilled cut would show the curved walls, each point in its own shade.
    const readPixel = await captureScreenPixels(page);
    const colors = ringPoints.map(readPixel).sort((a, b) => b[2] - a[2]);
    const filledCount = colors.filter(
      color => getColorDistance(color, colors[0]) < 2,
    ).length;
    expect(filledCount).toBeGreaterThan(colors.length / 3);
    expect(getColorDistance(readPixel(borePoint), colors[0])).toBeGreaterThan(
      60,
    );
  });

  test('a snapshot holds the camera image, the model and its measurement', async ({
    startApp,
  }) => {
    const page = await startWithTestShape(startApp, 'Plate');
    await getButton(page, 'Tools').tap();
    await aimCamera(page, PLATE_VIEW);
    await tapPartPoint(page, SHORT_EDGE_POINT);
    await expect(page.getByRole('note')).toBeInViewport();
    const readScreenPixel = await captureScreenPixels(page);
    const label = await page.getByRole('note').boundingBox();
    const points = [
      ...(await listScreenPoints(page, [[0, 40, 0], TOP_FACE_POINT])),
      {x: label.x + label.width / 2, y: label.y + 3},
    ];

    await getButton(page, 'Snapshot').tap();
    await getButton(page, 'Share').tap();

    const readSharedPixel = await createSharedPixelReader(page);
    const distances = points.map(point =>
      getColorDistance(readSharedPixel(point), readScreenPixel(point)),
    );
    expect(Math.max(...distances)).toBeLessThan(20);
  });

  test('part details show what CAD knows', async ({startApp}) => {
    const page = await startWithTestShape(startApp, 'Block');
    await selectPart(page, 'Block');

    await getButton(page, 'Details of Block').tap();

    await expect(page.getByRole('listitem')).toContainText([
      '40 × 40 × 40 mm',
      'TS-040',
      'Alumin',
      '172.8 g',
    ]);
  });
});
