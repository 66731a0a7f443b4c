import {range} from 'es-toolkit';
import {expect, getButton, test} from './support/fixtures.js';
import {openTool} from './support/inspection.js';
import {selectPart} from './support/space.js';
import {
  chooseViewOption,
  readBrightnesses,
  readColors,
  setViewpoint,
  startIn3dView,
} from './support/studioView.js';

// On the floor, 50 mm under a ring with radii of 32 and 50 mm.
const FLOOR_POINTS_MM = {
  ring: [41, 0, -50],
  hole: [0, 0, -50],
  boxCorner: [49, -49, -50],
  outside: [0, -75, -50],
};

/** WCAG's relative luminance of a grey value. */
function getLuminance(value) {
  return ((value / 255 + 0.055) / 1.055) ** 2.4;
}

/** Resolves to how much darker than the open floor each other floor point is. */
async function readShadowDepths(page) {
  await setViewpoint(page, [0, -330, 70], [0, 0, -40]);
  const [ring, hole, boxCorner, outside] = await readBrightnesses(
    page,
    Object.values(FLOOR_POINTS_MM),
  );
  return {
    ring: outside - ring,
    hole: outside - hole,
    boxCorner: outside - boxCorner,
  };
}

for (const glContext of ['ios', 'android']) {
  const startWithShape = (startApp, elementName) =>
    startIn3dView(startApp, {elementName, glContext});

  test.describe(`${glContext} context`, {tag: '@rendering'}, () => {
    test('the nearer of two translucent panes dominates', async ({
      startApp,
    }) => {
      const page = await startWithShape(startApp, 'Panes');
      async function readRedExcess(cameraYMm) {
        await setViewpoint(page, [0, cameraYMm, 60], [0, 0, 50]);
        const [[red, , blue]] = await readColors(page, [[0, 0, 50]]);
        return red - blue;
      }

      expect(await readRedExcess(-400)).toBeGreaterThan(60);
      expect(await readRedExcess(400)).toBeLessThan(-60);
    });

    for (const lengthMeters of [2, 20]) {
      test(`a 0.2 mm sheet covers a ${lengthMeters} m slab`, async ({
        startApp,
      }) => {
        const page = await startWithShape(
          startApp,
          `Sheet on ${lengthMeters} m`,
        );
        const scalePoint = point => point.map(value => value * lengthMeters);
        const sheetPointsMm = range(-50, 51, 10).flatMap(x =>
          range(-50, 51, 10).map(y => scalePoint([x, y, 0])),
        );

        for (const position of [
          [30, -200, 300],
          [900, -1700, 900],
        ]) {
          await setViewpoint(page, scalePoint(position), [0, 0, 0]);

          const colors = await readColors(page, sheetPointsMm);
          expect(colors.filter(([red, , blue]) => red < blue + 100)).toEqual(
            [],
          );
        }
      });
    }

    test('a ring casts a round shadow with a hole', async ({startApp}) => {
      const page = await startWithShape(startApp, 'Raised ring');

      const {ring, hole, boxCorner} = await readShadowDepths(page);

      expect(ring).toBeGreaterThan(20);
      expect(Math.max(hole, boxCorner)).toBeLessThan(5);
    });

    test('a black cylinder has shading and contrast with the backdrop', async ({
      startApp,
    }) => {
      const page = await startWithShape(startApp, 'Black cylinder');
      await setViewpoint(page, [0, -300, 150], [0, 0, 40]);
      const wallPointsMm = range(-5, 6).map(index => [
        30 * Math.sin(0.22 * index),
        -30 * Math.cos(0.22 * index),
        40,
      ]);

      const [backdrop, ...wall] = await readBrightnesses(page, [
        [-45, 0, 60],
        ...wallPointsMm,
      ]);

      const highlight = Math.max(...wall);
      expect(highlight - Math.min(...wall)).toBeGreaterThan(25);
      expect(
        (getLuminance(backdrop) + 0.05) / (getLuminance(highlight) + 0.05),
      ).toBeGreaterThan(4.5);
    });

    test('an inner corner is darker than its wall at rest', async ({
      startApp,
    }) => {
      const page = await startWithShape(startApp, 'Corner');
      await setViewpoint(page, [250, -350, 150], [10, 0, 60]);

      const [corner, wall] = await readBrightnesses(page, [
        [3, 0, 68],
        [50, 0, 68],
      ]);

      expect(wall - corner).toBeGreaterThan(15);
    });
  });
}

test.describe('changes of appearance', {tag: '@rendering'}, () => {
  test('a hidden part casts no shadow', async ({startApp}) => {
    const page = await startIn3dView(startApp, {elementName: 'Raised ring'});

    await selectPart(page, 'Ring');
    await getButton(page, 'Hide').tap();

    expect((await readShadowDepths(page)).ring).toBeLessThan(5);
  });

  test('the nearer pane dominates in the orthographic view', async ({
    startApp,
  }) => {
    const page = await startIn3dView(startApp, {elementName: 'Panes'});
    await chooseViewOption(page, 'Orthographic');
    async function readRedExcess(viewLabel) {
      await chooseViewOption(page, viewLabel);
      const [[red, , blue]] = await readColors(page, [[0, 0, 50]]);
      return red - blue;
    }

    expect(await readRedExcess('Front view')).toBeGreaterThan(60);
    expect(await readRedExcess('Back view')).toBeLessThan(-60);
  });

  for (const triangleCount of [24, 1_000_000]) {
    test(`the X-ray for ${triangleCount} triangles shows an edge behind a face`, async ({
      startApp,
    }) => {
      const page = await startIn3dView(startApp, {elementName: 'Corner'});
      // The count alone selects the method, and software GL is slow on a real one.
      await page.evaluate(count => {
        const scene = window.preview.getScene();
        scene.getBatchedModel(scene.getModelIds()[0]).triangleCount = count;
      }, triangleCount);
      await openTool(page, 'X-ray');
      await setViewpoint(page, [-100, -350, 120], [70, 0, 40]);

      // Across the back wall's far vertical edge.
      const colors = await readColors(
        page,
        range(-10, 10).map(index => [80 + 0.2 * index, 10, 40]),
      );

      const greens = colors.map(color => color[1]);
      expect(greens[0] - Math.min(...greens)).toBeGreaterThan(35);
    });
  }
});
