import {PerspectiveCamera} from 'three';
import {AmbientOcclusion} from './AmbientOcclusion';
import {createTestModel} from './__fixtures__/testModels';
import {createTestRenderer} from './__fixtures__/testRenderer';

const FRAME_DURATION_MS = 16;

async function createOcclusion() {
  const model = await createTestModel();
  jest.useFakeTimers();
  const camera = new PerspectiveCamera();
  const renderer = createTestRenderer();
  const occlusion = new AmbientOcclusion();

  function drawFrame(models = [model]) {
    camera.updateMatrixWorld();
    occlusion.updateView(camera, models);
    occlusion.traverseVisible(object =>
      object.onBeforeRender(renderer, null, camera),
    );
  }

  function drawUntilRest() {
    drawFrame();
    jest.runAllTimers();
  }

  occlusion.addEventListener('change', () => drawFrame());
  return {model, camera, renderer, occlusion, drawFrame, drawUntilRest};
}

afterEach(() => jest.useRealTimers());

test('draws nothing while the camera moves', async () => {
  const {camera, renderer, drawFrame} = await createOcclusion();

  for (let i = 0; i < 60; i++) {
    camera.position.x = i;
    drawFrame();
    jest.advanceTimersByTime(FRAME_DURATION_MS);
  }

  expect(renderer.render).not.toHaveBeenCalled();
});

test('appears once the view is at rest', async () => {
  const {occlusion, drawUntilRest} = await createOcclusion();

  drawUntilRest();

  expect(occlusion.visible).toBe(true);
});

test.each([
  ['the camera', ({camera}) => camera.translateX(1)],
  ['the model', ({model}) => model.translateX(1).updateMatrixWorld()],
  ['a part', ({model}) => model.setExplode(1)],
])('disappears in the frame in which %s moves', async (_name, applyMove) => {
  const context = await createOcclusion();
  context.drawUntilRest();

  applyMove(context);
  context.drawFrame();

  expect(context.occlusion.visible).toBe(false);
});

test('reuses its image when only the selection changes', async () => {
  const {model, renderer, occlusion, drawFrame, drawUntilRest} =
    await createOcclusion();
  drawUntilRest();
  renderer.render.mockClear();

  model.setSelectedParts([0]);
  drawFrame();

  expect([occlusion.visible, renderer.render.mock.calls]).toEqual([true, []]);
});

test('stays off once it has no models', async () => {
  const {occlusion, drawFrame} = await createOcclusion();

  drawFrame();
  drawFrame([]);
  jest.runAllTimers();

  expect(occlusion.visible).toBe(false);
});
