import {expect, getButton, openElement, test} from './support/fixtures.js';
import {waitForIdleScene} from './support/space.js';
import {
  chooseViewOption,
  locateModelPoints,
  readColors,
  startIn3dView,
} from './support/studioView.js';
import {pinchFingers, tapAt} from './support/touch.js';

// The screw stands on the beam's top face, at the origin.
const SCREW_ENDS_MM = [
  [0, 0, 0],
  [0, 0, 8],
];
const SCREW_CENTER_MM = [0, 0, 4];

async function measureScreenDistance(page, modelPointsMm) {
  await waitForIdleScene(page);
  const [{screenPoint: start}, {screenPoint: end}] = await locateModelPoints(
    page,
    modelPointsMm,
  );
  return Math.hypot(end.x - start.x, end.y - start.y);
}

async function readRedExcesses(page, modelPointsMm) {
  const colors = await readColors(page, modelPointsMm);
  return colors.map(([red, , blue]) => red - blue);
}

// Each pinch ends at mid-height, or the screw drifts until a finger starts on the rail.
async function pinchScrew(page) {
  const [{screenPoint}] = await locateModelPoints(page, [SCREW_CENTER_MM]);
  const getFingers = (centerY, offset) =>
    [-offset, offset].map(deltaY => ({x: screenPoint.x, y: centerY + deltaY}));
  await pinchFingers(
    page,
    getFingers(screenPoint.y, 25),
    getFingers(page.viewportSize().height / 2, 200),
  );
}

test.describe('the 3D view', {tag: '@rendering'}, () => {
  test('the cube turns to an orthographic front view, whose projection survives a restart', async ({
    startApp,
  }) => {
    const page = await startIn3dView(startApp, {elementName: 'Tapped hole'});
    await chooseViewOption(page, 'Orthographic');
    await getButton(page, 'View cube').tap({position: {x: 30, y: 58}});

    // The front and back corners of the 40 mm block coincide.
    await expect
      .poll(() =>
        measureScreenDistance(page, [
          [20, -20, 24],
          [20, 20, 24],
        ]),
      )
      .toBeCloseTo(0);
    const [block, backdrop, screw] = await readRedExcesses(page, [
      [19, 20, 23],
      [21, 20, 23],
      [4, 0, 29],
    ]);
    expect(block).toBeLessThan(-60);
    expect(Math.abs(backdrop)).toBeLessThan(30);
    expect(screw).toBeGreaterThan(60);

    await page.reload();
    await openElement(page, 'Rendering shapes', 'Tapped hole');
    await getButton(page, 'View in 3D').tap();
    await expect(getButton(page, 'View options: Orthographic')).toBeVisible();
  });

  test('pinching magnifies a screw on a 20 m beam, and a double tap fits again', async ({
    startApp,
  }) => {
    const page = await startIn3dView(startApp, {
      elementName: 'Screw on beam',
      glContext: 'android',
    });
    const measureScrew = () => measureScreenDistance(page, SCREW_ENDS_MM);
    const fittedLength = await measureScrew();

    for (let i = 0; i < 8 && (await measureScrew()) < 300; i++) {
      await pinchScrew(page);
    }
    expect(await measureScrew()).toBeGreaterThan(300);
    const [screw] = await readRedExcesses(page, [SCREW_CENTER_MM]);
    expect(screw).toBeGreaterThan(60);

    // A busy machine can deliver two taps too far apart.
    await expect(async () => {
      const point = {x: 150, y: 600};
      await Promise.all([tapAt(page, point), tapAt(page, point)]);
      expect(await measureScrew()).toBeCloseTo(fittedLength, 1);
    }).toPass({timeout: 20_000});
  });
});
