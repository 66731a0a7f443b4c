import {createBoxGeometry} from '../model/__fixtures__/testModels';
import {createTest3dGestures} from './__fixtures__/testGestures';

const ON_MODEL = {x: 200, y: 400};
const ON_BACKDROP = {x: 5, y: 5};

beforeEach(() => {
  jest.useFakeTimers({advanceTimers: true});
});

afterEach(() => {
  jest.useRealTimers();
});

async function createZoomedView(options) {
  const gestures = await createTest3dGestures(options);
  const {controller, scene, drawUntilIdle, performTransform} = gestures;
  const fittedPosition = scene.camera.position.clone();
  performTransform({pinchRatio: 0.5}, ON_MODEL);
  drawUntilIdle();

  return {
    ...gestures,
    isFitted: () => scene.camera.position.distanceTo(fittedPosition) < 1e-9,
    tapTwice(firstPoint, {secondPoint = firstPoint, intervalMs = 200} = {}) {
      controller.handleTap(firstPoint);
      jest.advanceTimersByTime(intervalMs);
      controller.handleTap(secondPoint);
      drawUntilIdle();
    },
  };
}

test.each([ON_MODEL, ON_BACKDROP])('a double tap at %j fits', async point => {
  const {isFitted, tapTwice} = await createZoomedView();
  tapTwice(point);
  expect(isFitted()).toBe(true);
});

test('the first tap selects at once, and the second deselects', async () => {
  const {delegate, tapTwice} = await createZoomedView();
  tapTwice(ON_MODEL);
  expect(delegate.onSelect.mock.calls).toEqual([
    [expect.objectContaining({partId: 'part1'})],
    [null],
  ]);
});

test.each([
  ['500 ms', {intervalMs: 500}],
  ['50 points', {secondPoint: {x: 55, y: 5}}],
])('two taps %s apart do not fit', async (_name, options) => {
  const {isFitted, tapTwice} = await createZoomedView();
  tapTwice(ON_BACKDROP, options);
  expect(isFitted()).toBe(false);
});

test('a double tap on a translucent part steps through it instead', async () => {
  const {scene, isFitted, tapTwice} = await createZoomedView({
    parts: [
      {geometry: createBoxGeometry([0.4, 0.4, 0.4], [1, 1, 1, 0.3])},
      {size: [0.2, 0.2, 0.2]},
    ],
  });
  tapTwice(ON_MODEL);
  expect(scene.sceneSelection.selection.partId).toBe('part1');
  expect(isFitted()).toBe(false);
});

test.each([
  [ON_MODEL, false],
  [ON_BACKDROP, true],
])(
  'a tool receives both taps at %j, and fitting is %s',
  async (point, isFitExpected) => {
    const {scene, isFitted, tapTwice} = await createZoomedView();
    const tool = {handleTap: jest.fn()};
    scene.setActiveTool(tool);
    tapTwice(point);
    expect(tool.handleTap).toHaveBeenCalledTimes(2);
    expect(isFitted()).toBe(isFitExpected);
  },
);
