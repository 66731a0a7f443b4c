import {Vector3} from 'three';

import {
  expectVectorCloseTo,
  PROJECTIONS,
  SCREW_ON_BEAM,
  STACKED_CUBES,
} from '../scene/__fixtures__/testScene';
import {createTest3dGestures} from './__fixtures__/testGestures';

const CENTER = {x: 200, y: 400};

function repeatPinch(
  {performTransform, drawUntilIdle},
  {point, pinchRatio, count},
) {
  for (let i = 0; i < count; i++) {
    performTransform({pinchRatio}, point);
    drawUntilIdle();
  }
}

/** The viewport distance between the ends of the screw. */
function measureScrewPoints(scene) {
  const [top, bottom] = [0.004, -0.004].map(z =>
    scene.projectPoint(
      scene.getPartWorldPoint({
        modelId: 'model',
        partId: 'part1',
        partPoint: [0, 0, z],
      }),
    ),
  );
  return bottom.y - top.y;
}

describe.each(PROJECTIONS)('in the %s view', projection => {
  test.each([
    ['pinch', {pinchRatio: 3}],
    ['twist', {twistRadians: 1}],
    ['pinch that pans', {pinchRatio: 0.5, deltaX: 30, deltaY: -70}],
  ])(
    'a %s keeps the touched point under the fingers',
    async (_name, changes) => {
      const {scene, drawUntilIdle, getPartScreenPoint, performTransform} =
        await createTest3dGestures({projection});
      const {x, y} = getPartScreenPoint('part2');
      const {worldPoint} = scene.pickPart(x, y);
      performTransform(changes, {x, y});
      drawUntilIdle();
      expect(scene.projectPoint(worldPoint)).toMatchObject({
        x: expect.closeTo(x + (changes.deltaX ?? 0), 0),
        y: expect.closeTo(y + (changes.deltaY ?? 0), 0),
      });
    },
  );

  test.each([1, 0.01])(
    'pinching fills the screen with a screw on a 20 m beam at scale %d',
    async scale => {
      const gestures = await createTest3dGestures({
        projection,
        parts: SCREW_ON_BEAM,
        layout: {scale},
      });
      const {scene, getPartWorldPoint} = gestures;
      const point = scene.projectPoint(getPartWorldPoint('part1'));
      repeatPinch(gestures, {point, pinchRatio: 3, count: 9});
      const {worldPoint, partId} = scene.pickPart(point.x, point.y);

      expect(partId).toBe('part1');
      expect(measureScrewPoints(scene)).toBeGreaterThan(800);
      expect(Math.abs(worldPoint.project(scene.camera).z)).toBeLessThan(1);
    },
  );

  test('zooming out stops while an isolated screw is still visible', async () => {
    const gestures = await createTest3dGestures({
      projection,
      parts: SCREW_ON_BEAM,
      layout: {hiddenPartIds: ['part0']},
    });
    repeatPinch(gestures, {point: CENTER, pinchRatio: 0.1, count: 5});
    expect(measureScrewPoints(gestures.scene)).toBeGreaterThan(44);
    expect(measureScrewPoints(gestures.scene)).toBeLessThan(100);
  });
});

test('a pinch beside the far end of a beam magnifies that end by its ratio', async () => {
  const gestures = await createTest3dGestures({parts: SCREW_ON_BEAM});
  const projectEnd = y => gestures.scene.projectPoint(new Vector3(-9.9, y, 0));
  const getHeight = () => projectEnd(0).y - projectEnd(0.2).y;
  const startHeight = getHeight();
  repeatPinch(gestures, {point: projectEnd(0.4), pinchRatio: 10, count: 1});
  expect(getHeight() / startHeight).toBeCloseTo(10, 0);
});

test('a twist inside the dead zone keeps a standard view', async () => {
  const {scene, drawUntilIdle, performTransform} = await createTest3dGestures();
  scene.showStandardView('front');
  drawUntilIdle();
  performTransform({pinchRatio: 2, twistRadians: 0.15}, CENTER);
  drawUntilIdle();
  expectVectorCloseTo(
    scene.camera.getWorldDirection(new Vector3()),
    [0, 0, -1],
    9,
  );
});

test.each([
  ['the model', null],
  ['a framed part', {modelId: 'model', partId: 'part1', isFramed: true}],
])(
  'arriving parts keep the camera after a pinch on %s',
  async (_name, selection) => {
    const gestures = await createTest3dGestures();
    const {scene, drawUntilIdle, swapParts} = gestures;
    scene.setSelection(selection);
    drawUntilIdle();
    repeatPinch(gestures, {point: CENTER, pinchRatio: 2, count: 1});
    const position = scene.camera.position.toArray();
    await swapParts([...STACKED_CUBES, {size: [1, 1, 1], position: [2, 0, 0]}]);
    scene.setSelection(selection);
    drawUntilIdle();
    expectVectorCloseTo(scene.camera.position, position);
  },
);

test('a pinch while following leaves the orbit unchanged', async () => {
  const gestures = await createTest3dGestures();
  const {scene, drawUntilIdle} = gestures;
  const position = scene.camera.position.toArray();
  scene.setViewpoint({position: [0, 0.1, 1], quaternion: [0, 0, 0, 1]});
  repeatPinch(gestures, {point: CENTER, pinchRatio: 2, count: 1});
  scene.setViewpoint(null);
  drawUntilIdle();
  expectVectorCloseTo(scene.camera.position, position);
});

test('orbiting keeps the magnification', async () => {
  const {scene, drawUntilIdle, performDrag} = await createTest3dGestures({
    projection: 'orthographic',
  });
  const [magnification] = scene.camera.projectionMatrix.elements;
  performDrag({x: 5, y: 5}, 50, 100);
  drawUntilIdle();
  expect(scene.camera.projectionMatrix.elements[0]).toBe(magnification);
});
