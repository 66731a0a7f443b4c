import {expect, getButton, test} from './support/fixtures.js';
import {
  getReadout,
  openTool,
  PLATE_VIEW,
  startWithBench,
  startWithTestShape,
  startWithTwoBlocks,
  startWithTwoVersions,
  tapPartPoint,
} from './support/inspection.js';
import {
  aimCamera,
  captureScreenPixels,
  convertPartToScreen,
  createPixelReader,
} from './support/modelView.js';
import {
  getRoomScreenPoint,
  matchNumbers,
  selectPart,
  waitForIdleScene,
} from './support/space.js';

// On the 50 × 30 × 6 mm plate.
const SHORT_EDGE_POINT = [25, 0, 6];
const HOLE_CENTER_POINT = [0, 0, 6];
const TOP_FACE_POINT = [-15, -8, 6];

function getColorDistance(first, second) {
  return Math.hypot(...first.map((value, channel) => value - second[channel]));
}

const isRed = ([red, green, blue]) => red > 1.8 * green && red > 1.8 * blue;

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

async function readSharedPicture(page) {
  const share = await page.waitForFunction(() =>
    window.preview.events.find(({type}) => type === 'shareFile'),
  );
  const base64 = await share.evaluate(async ({uri}) =>
    (await (await fetch(uri)).bytes()).toBase64(),
  );
  return createPixelReader(Buffer.from(base64, 'base64'));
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
      await getButton(page, 'Inspect').tap();
      await aimCamera(page, PLATE_VIEW);

      await tapPartPoint(page, SHORT_EDGE_POINT);
      await getButton(page, 'New measurement').tap();
      await tapPartPoint(page, HOLE_CENTER_POINT);

      await expect(page.getByRole('note')).toHaveText(['30.0 mm', 'Ø 10.0 mm']);
      await getButton(page, 'Clear measurements').tap();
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

  test('two versions list exactly their four changed parts', async ({
    startApp,
  }) => {
    const page = await startWithTwoVersions(startApp);

    await expect(page.getByRole('group', {name: 'Changed parts'}))
      .toMatchAriaSnapshot(`
      - group "Changed parts":
        - /children: equal
        - 'button "Added: Riser"'
        - 'button "Removed: Handle"'
        - 'button "Moved: Controller"'
        - 'button "Reshaped: Base plate"'
    `);
  });

  test('overlaid versions share their CAD origin although their boxes differ', async ({
    startApp,
  }) => {
    const page = await startWithTwoVersions(startApp);

    await getButton(page, 'Overlay').tap();
    await expect(getButton(page, 'Overlay')).toHaveAttribute(
      'aria-selected',
      'true',
    );
    await waitForIdleScene(page);

    const [next, previous] = await page.evaluate(() => {
      const scene = window.preview.getScene();
      return scene.getModelIds().map(modelId => {
        const {matrixWorld, restBounds} = scene.getBatchedModel(modelId);
        return {
          pose: matrixWorld.elements,
          length: restBounds.max.x - restBounds.min.x,
        };
      });
    });
    expect([previous.length, next.length]).toEqual(matchNumbers([0.3, 0.26]));
    expect(previous.pose).toEqual(matchNumbers(next.pose, 6));
  });

  test('a bench 10 cm from the wall reads 10 cm', async ({startApp}) => {
    const page = await startWithBench(startApp, 0.1);

    await expect(getReadout(page)).toHaveText(/^10 cm from the wall.*estimate/);
  });

  test('a bench 5 cm into the wall is tinted only there', async ({
    startApp,
  }) => {
    const page = await startWithBench(startApp, -0.05);
    await expect(getReadout(page)).toContainText('5 cm into the wall');

    // On the end face of the worktop, behind and in front of the wall's plane.
    const points = await Promise.all(
      [-0.03, 0.1].map(z => getRoomScreenPoint(page, [1.8, 0.88, z])),
    );
    await expect
      .poll(async () => points.map(await captureScreenPixels(page)).map(isRed))
      .toEqual([true, false]);
  });

  test('blocks 5 mm apart report 5.0 mm', async ({startApp}) => {
    const page = await startWithTwoBlocks(startApp, 20 + 5 + 5);

    await expect(getReadout(page)).toContainText('5.0 mm clear');
  });

  test('a block wholly inside another reports a collision', async ({
    startApp,
  }) => {
    const page = await startWithTwoBlocks(startApp, 3);

    await expect(getReadout(page)).toContainText('Collision');
  });

  test('a snapshot holds the camera image, the model and its measurement', async ({
    startApp,
  }) => {
    const page = await startWithTestShape(startApp, 'Plate');
    await getButton(page, 'Inspect').tap();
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

    const readSharedPixel = await readSharedPicture(page);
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
