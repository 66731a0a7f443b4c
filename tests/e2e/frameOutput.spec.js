import {mean, range, sumBy, windowed} from 'es-toolkit';

import {
  expect,
  openElement,
  setPreviewSetting,
  test,
} from './support/fixtures.js';
import {captureCanvas, moveCamera} from './support/modelView.js';
import {aimAtSurface, placeModel, waitForIdleScene} from './support/space.js';
import {
  chooseViewOption,
  locateModelPoints,
  startIn3dView,
} from './support/studioView.js';

// From here, no edge of the bracket on the desk follows the pixel grid.
const OBLIQUE_VIEW = {position: [-2.03, 0.98, 0.74], target: [-2, 0.8, 0.48]};
// No control or toast reaches into it.
const MODEL_AREA = {x: 80, y: 300, width: 220, height: 240};

async function openBracket(startApp, glContext) {
  const {page, cadAccount} = await startApp({samples: ['wallBracket']});
  await setPreviewSetting(page, 'glContext', glContext);
  await openElement(page, cadAccount.documents.wallBracket.name);
  return page;
}

/** Returns the y of the model's upper silhouette in each pixel column, to a fraction of a pixel. */
function traceSilhouette({data, width, height}) {
  return range(width).flatMap(x => {
    const alphas = range(height).map(y => data[(y * width + x) * 4 + 3]);
    const opaqueY = alphas.indexOf(255);
    if (opaqueY < 0) {
      return [];
    }
    const [shadowAlpha, ...edgeAlphas] = alphas.slice(opaqueY - 4, opaqueY);
    return (
      opaqueY -
      sumBy(edgeAlphas, alpha => (alpha - shadowAlpha) / (255 - shadowAlpha))
    );
  });
}

/** Returns the mean second difference, which is 0 for a straight line. Corners are left out. */
function getRoughness(yValues) {
  const differences = windowed(yValues, 3).map(([left, center, right]) =>
    Math.abs(left - 2 * center + right),
  );
  return mean(differences.filter(difference => difference <= 1));
}

/** Returns the mean of the colour channels over the pixels that are opaque in `mask`. */
function getMeanBrightness({data}, mask) {
  const values = data.filter(
    (_value, index) =>
      index % 4 < 3 && mask.data[index - (index % 4) + 3] === 255,
  );
  return mean(values);
}

for (const glContext of ['ios', 'android']) {
  test.describe(`${glContext} context`, {tag: '@rendering'}, () => {
    test('silhouettes are smooth', async ({startApp}) => {
      const page = await openBracket(startApp, glContext);
      await placeModel(page);
      await moveCamera(page, OBLIQUE_VIEW);
      const yValues = traceSilhouette(await captureCanvas(page));
      const aliasedYValues = yValues.map(Math.round);
      expect(getRoughness(yValues)).toBeLessThan(
        0.6 * getRoughness(aliasedYValues),
      );
    });

    test('a replayed frame equals a rendered one', async ({startApp}) => {
      const page = await openBracket(startApp, glContext);
      await placeModel(page);
      const getContentVersion = () =>
        page.evaluate(() => window.preview.getScene().contentVersion);
      // The placement settles once, when the load completes.
      await expect(async () => {
        const contentVersion = await getContentVersion();
        for (const x of [-2.1, -2, -1.9, -1.8]) {
          await moveCamera(page, {...OBLIQUE_VIEW, position: [x, 1, 0.8]});
        }
        expect(await getContentVersion()).toBe(contentVersion);
      }).toPass({timeout: 40_000});
      const replayedImage = await page.screenshot({clip: MODEL_AREA});

      await page.evaluate(() => window.preview.getScene().requestFrame());
      await waitForIdleScene(page);

      const renderedImage = await page.screenshot({clip: MODEL_AREA});
      expect(replayedImage.equals(renderedImage)).toBe(true);
    });

    test('a snapshot does not darken a translucent model', async ({
      startApp,
    }) => {
      const page = await openBracket(startApp, glContext);
      await aimAtSurface(page, 'desk');
      const translucentImage = await captureCanvas(page);
      await placeModel(page);
      const opaqueImage = await captureCanvas(page);
      // Premultiplied bytes would give the placement preview's opacity, 0.55.
      expect(
        getMeanBrightness(translucentImage, opaqueImage) /
          getMeanBrightness(opaqueImage, opaqueImage),
      ).toBeCloseTo(1, 1);
    });
  });
}

test(
  'a snapshot keeps the orthographic projection',
  {tag: '@rendering'},
  async ({startApp}) => {
    const page = await startIn3dView(startApp, {
      elementName: 'Tapped hole',
      glContext: 'android',
    });
    await chooseViewOption(page, 'Orthographic');
    await chooseViewOption(page, 'Front view');
    const {data, width} = await captureCanvas(page);
    const pixelsPerPoint = width / page.viewportSize().width;
    // Beside a back edge of the block. In perspective, its front would cover both.
    const points = await locateModelPoints(page, [
      [19, 20, 12],
      [21, 20, 12],
    ]);
    const alphas = points.map(({screenPoint}) => {
      const x = Math.round(screenPoint.x * pixelsPerPoint);
      const y = Math.round(screenPoint.y * pixelsPerPoint);
      return data[(y * width + x) * 4 + 3];
    });
    expect(alphas).toEqual([255, 0]);
  },
);

test(
  'the Android context has no samples and 16 depth bits',
  {tag: '@rendering'},
  async ({launchApp}) => {
    const page = await launchApp();
    await setPreviewSetting(page, 'glContext', 'android');
    const parameters = await page.evaluate(() => {
      const gl = document.createElement('canvas').getContext('webgl2');
      return [gl.getParameter(gl.SAMPLES), gl.getParameter(gl.DEPTH_BITS)];
    });
    expect(parameters).toEqual([0, 16]);
  },
);
