import {chunk, sumBy} from 'es-toolkit';

import {placeSquarely} from './support/compareAndFit.js';
import {
  expect,
  getButton,
  openElement,
  setPreviewSetting,
  test,
} from './support/fixtures.js';
import {openTool} from './support/inspection.js';
import {captureCanvas, moveCamera} from './support/modelView.js';
import {
  controlRoom,
  getRoomScreenPoint,
  waitForIdleScene,
} from './support/space.js';

const DESK_POINT = [-2, 0.74, 0.4];
// Between the camera and a model at DESK_POINT, and around that model.
const FRONT_BOX_Z_RANGE = [0.55, 0.65];
const ENCLOSING_BOX_Z_RANGE = [0.2, 0.65];

const isRed = ([red, green, blue]) => red > 1.5 * green && red > 1.5 * blue;

function classifyPixel(pixel) {
  const alpha = pixel[3];
  if (alpha === 255) {
    return isRed(pixel) ? 'tinted' : 'plain';
  }
  return alpha > 40 && alpha < 100 ? 'dimmed' : `alpha ${alpha}`;
}

async function classifyRoomPoints(page, roomPoints) {
  const {data, width} = await captureCanvas(page);
  const pixelsPerPoint = width / page.viewportSize().width;
  const screenPoints = await Promise.all(
    roomPoints.map(point => getRoomScreenPoint(page, point)),
  );
  return screenPoints.map(({x, y}) => {
    const offset =
      4 *
      (Math.round(y * pixelsPerPoint) * width + Math.round(x * pixelsPerPoint));
    return classifyPixel(data.subarray(offset, offset + 4));
  });
}

/** Resolves to the `[r, g, b, a]` of every pixel of the canvas. */
async function listPixels(page) {
  await waitForIdleScene(page);
  return chunk([...(await captureCanvas(page)).data], 4);
}

async function countTintedPixels(page) {
  return (await listPixels(page)).filter(
    pixel => classifyPixel(pixel) === 'tinted',
  ).length;
}

async function openSample(
  startApp,
  {sample, elementName, glContext = 'android'},
) {
  const {page, cadAccount} = await startApp({samples: [sample]});
  await setPreviewSetting(page, 'glContext', glContext);
  await openElement(page, cadAccount.documents[sample].name, elementName);
  return page;
}

async function startWithBenchAt(startApp, roomPoint, glContext) {
  const page = await openSample(startApp, {sample: 'workbench', glContext});
  await placeSquarely(page, 'floor', roomPoint, [0, 1.5, 2]);
  return page;
}

async function startOnDesk(startApp, sampleOptions, roomPoint = DESK_POINT) {
  const page = await openSample(startApp, sampleOptions);
  await placeSquarely(page, 'desk', roomPoint, [0, 0.2, 0.4]);
  return page;
}

/** Replaces the marked boxes with one on the desk that is 0.8 m wide and 0.4 m high. */
async function setMarkedBox(page, [minZ, maxZ]) {
  const outline = await Promise.all(
    [
      [-2.4, 0.74, minZ],
      [-1.6, 0.74, minZ],
      [-1.6, 0.74, maxZ],
      [-2.4, 0.74, maxZ],
    ].map(point => controlRoom(page, 'convertRoomToWorld', point)),
  );
  await page.evaluate(
    box => {
      const scene = window.preview.getScene();
      const {setRoomMarks} = Object.getPrototypeOf(scene);
      setRoomMarks.call(scene, {walls: [], boxes: [box]});
      // The store has no such box, so its next update would remove it.
      scene.setRoomMarks = () => {};
    },
    {id: 'box', name: 'Box', outline, sizeMeters: [0.8, 0.4, maxZ - minZ]},
  );
}

/** Moves every detected plane along its normal, as a new estimate does. */
function offsetPlanes(page, offsetMeters) {
  return page.evaluate(meters => {
    const scene = window.preview.getScene();
    scene.setPlanes(
      scene.getPlanes().map(plane => {
        const movePoint = point =>
          point.map((value, axis) => value + meters * plane.normal[axis]);
        return {
          ...plane,
          center: movePoint(plane.center),
          outline: plane.outline.map(movePoint),
        };
      }),
    );
  }, offsetMeters);
}

const CORNER = {sample: 'renderingShapes', elementName: 'Corner'};
const APPEARANCES = {
  'translucent parts': {sample: 'renderingShapes', elementName: 'Panes'},
  decals: {sample: 'testShapes', elementName: 'Textured plate'},
  'a reduced model in X-ray': {
    sample: 'workbench',
    prepareModel: page => openTool(page, 'X-ray'),
  },
  'cut faces': {
    sample: 'renderingShapes',
    elementName: 'Tapped hole',
    async prepareModel(page) {
      await openTool(page, 'Section');
      await getButton(page, 'Section on X').tap();
      await moveCamera(page, {position: [-1.7, 0.85, 0.7], target: DESK_POINT});
    },
  },
};

test.describe('occlusion', {tag: ['@site', '@rendering']}, () => {
  for (const glContext of ['ios', 'android']) {
    test(`the desk tints the bench where it passes through, and dims it behind, on ${glContext}`, async ({
      startApp,
    }) => {
      const page = await startWithBenchAt(startApp, [-1, 0, 0.5], glContext);
      await moveCamera(page, {
        position: [-1.8, 1.3, 1.5],
        target: [-1.75, 0.5, 0.7],
      });

      // A leg in the desk's top and below it; the shelf behind the top and in plain view.
      expect(
        await classifyRoomPoints(page, [
          [-1.9, 0.715, 0.85],
          [-1.9, 0.5, 0.85],
          [-1.65, 0.24, 0.3],
          [-1.65, 0.24, 0.75],
        ]),
      ).toEqual(['tinted', 'plain', 'dimmed', 'plain']);
    });
  }

  test('all of the bench that is behind the wall is tinted', async ({
    startApp,
  }) => {
    const page = await startWithBenchAt(startApp, [0.8, 0, 0.1]);
    await moveCamera(page, {position: [2.6, 1.9, 1.6], target: [1.2, 0.9, 0]});

    expect(
      await classifyRoomPoints(page, [
        [1.3, 0.9, -0.17],
        [1.3, 0.9, 0.1],
      ]),
    ).toEqual(['tinted', 'plain']);
  });

  test('a model on the desk and against the wall is unchanged by a 2 cm error of both', async ({
    startApp,
  }) => {
    const page = await startOnDesk(startApp, CORNER, [-2, 0.74, 0.045]);
    const exactImage = await captureCanvas(page);

    await offsetPlanes(page, 0.02);
    // The tolerance is for the faint rim of the shadow, which the wall now covers.
    const changedValues = (await captureCanvas(page)).data.filter(
      (value, index) => Math.abs(value - exactImage.data[index]) > 8,
    );
    expect(changedValues.length).toBe(0);

    // At 5 cm, the model is inside the wall.
    await offsetPlanes(page, 0.03);
    expect(await countTintedPixels(page)).toBeGreaterThan(1000);
  });

  test('the 3D view ignores the room', async ({startApp}) => {
    const page = await startOnDesk(startApp, CORNER, [-2, 0.74, 0.045]);
    await offsetPlanes(page, 0.05);
    expect(await countTintedPixels(page)).toBeGreaterThan(1000);

    await page.evaluate(() => window.preview.getScene().setViewMode('3d'));

    expect(await countTintedPixels(page)).toBe(0);
  });

  for (const [name, appearance] of Object.entries(APPEARANCES)) {
    test(`a marked box dims ${name} behind it, and tints inside`, async ({
      startApp,
    }) => {
      const page = await startOnDesk(startApp, appearance);
      await appearance.prepareModel?.(page);
      const plainPixels = await listPixels(page);

      await setMarkedBox(page, FRONT_BOX_Z_RANGE);
      const dimmedPixels = await listPixels(page);
      const alphaRatio =
        sumBy(dimmedPixels, pixel => pixel[3]) /
        sumBy(plainPixels, pixel => pixel[3]);
      const unchangedPixels = dimmedPixels.filter(
        (pixel, index) => pixel[3] > 100 && pixel[3] >= plainPixels[index][3],
      );
      expect(alphaRatio).toBeGreaterThan(0.1);
      expect(alphaRatio).toBeLessThan(0.45);
      expect(unchangedPixels).toHaveLength(0);

      await setMarkedBox(page, ENCLOSING_BOX_Z_RANGE);
      const modelPixels = (await listPixels(page)).filter(
        pixel => pixel[3] > 100,
      );
      expect(modelPixels.length).toBeGreaterThan(1000);
      expect(modelPixels.filter(pixel => !isRed(pixel))).toHaveLength(0);
    });
  }
});
