import {Box3, Group, Plane, Vector3} from 'three';
import {ContactShadow} from './ContactShadow';
import {createTestModel} from './__fixtures__/testModels';
import {createTestRenderer} from './__fixtures__/testRenderer';

const MOVE_ALONG_X = {translation: [9, 0, 0], rotation: [0, 0, 0, 1]};

async function createShadow(parts = [{}, {position: [0, 1, 0]}]) {
  const model = await createTestModel(parts);
  const shadow = new ContactShadow();
  const renderer = createTestRenderer();
  new Group().add(model, shadow);
  shadow.setModel(model);

  /** Returns whether the frames drew the map. */
  function drawFrames(frameCount, frameRenderer = renderer) {
    frameRenderer.render.mockClear();
    for (let i = 0; i < frameCount; i++) {
      shadow.prepareDraw(frameRenderer);
      shadow.drawMapIfDue(frameRenderer);
    }
    return frameRenderer.render.mock.calls.length > 0;
  }
  return {model, shadow, renderer, drawFrames};
}

test('draws the map in the second frame', async () => {
  const {drawFrames} = await createShadow();

  expect([drawFrames(1), drawFrames(1), drawFrames(9)]).toEqual([
    false,
    true,
    false,
  ]);
});

test('requests the frame that draws the map', async () => {
  const {model, drawFrames} = await createShadow();
  const handleChange = jest.fn();
  model.addEventListener('change', handleChange);

  drawFrames(9);

  expect(handleChange).toHaveBeenCalledTimes(1);
});

test.each([
  ['hiding', model => model.setHiddenParts([0])],
  ['exploding', model => model.setExplode(0.5)],
  ['moving a part', model => model.setPartTransform(0, MOVE_ALONG_X)],
  ['sectioning', model => model.setSectionPlane(new Plane())],
])('redraws the map after %s', async (_name, changeModel) => {
  const {model, drawFrames} = await createShadow();
  drawFrames(2);

  changeModel(model);

  expect(drawFrames(2)).toBe(true);
});

test('redraws the map in a recreated GL context', async () => {
  const {drawFrames} = await createShadow();
  drawFrames(2);

  expect(drawFrames(2, createTestRenderer())).toBe(true);
});

test('restores the render target of the frame', async () => {
  const {renderer, drawFrames} = await createShadow();
  const frameTarget = {};
  renderer.setRenderTarget(frameTarget);

  drawFrames(2);

  expect(renderer.getRenderTarget()).toBe(frameTarget);
});

test('extends under a moved part', async () => {
  const {model, shadow, drawFrames} = await createShadow();
  model.setPartTransform(0, MOVE_ALONG_X);

  drawFrames(2);

  expect(new Box3().setFromObject(shadow).max.x).toBeGreaterThan(9.5);
});

test('has no area while no part has geometry', async () => {
  const {shadow, drawFrames} = await createShadow([{geometry: null}]);

  drawFrames(2);

  expect(new Box3().setFromObject(shadow).getSize(new Vector3()).length()).toBe(
    0,
  );
});

test('gives its map to a rebuilt model before the first frame', async () => {
  const {shadow, drawFrames} = await createShadow();
  drawFrames(2);
  const rebuiltModel = await createTestModel();

  shadow.setModel(rebuiltModel);

  const {heightMap} = rebuiltModel.children[0].material.uniforms;
  expect(heightMap.value).toBe(shadow.heightMap.texture);
});

describe('during an animation', () => {
  async function explodeModel({triangleCount, frameCount}) {
    const {model, drawFrames} = await createShadow();
    model.triangleCount = triangleCount;
    let mapCount = 0;
    for (let i = 0; i < frameCount; i++) {
      model.setExplode(i / frameCount);
      mapCount += Number(drawFrames(1));
    }
    return {mapCount, drawFrames};
  }

  test.each([
    [50_000, 10],
    [1_000_000, 2],
  ])(
    'draws the map of %d triangles %d times in 20 frames',
    async (triangleCount, expectedCount) => {
      const {mapCount} = await explodeModel({triangleCount, frameCount: 20});

      expect(mapCount).toBe(expectedCount);
    },
  );

  test('draws the map one frame after the last change', async () => {
    const {drawFrames} = await explodeModel({
      triangleCount: 1_000_000,
      frameCount: 3,
    });

    expect(drawFrames(1)).toBe(true);
  });
});
