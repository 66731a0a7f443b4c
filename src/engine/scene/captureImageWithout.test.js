import {Group} from 'three';

import {createTestScene} from './__fixtures__/testScene';

/** The canvas's image is the visibility of the model and of an annotation. */
async function createCapturedScene() {
  const {scene} = await createTestScene();
  const annotation = new Group();
  scene.add(annotation);
  scene.attachCanvas({
    requestFrame() {},
    captureImage: async () => ({
      modelIds: scene.getModelIds(),
      hasAnnotation: annotation.visible,
    }),
  });
  return scene;
}

test('omits the model and the annotations', async () => {
  const scene = await createCapturedScene();

  expect(await scene.captureImageWithout(['model'])).toEqual({
    modelIds: [],
    hasAnnotation: false,
  });
});

test('restores both before the image is ready', async () => {
  const scene = await createCapturedScene();

  scene.captureImageWithout(['model']);

  expect(await scene.captureImage()).toEqual({
    modelIds: ['model'],
    hasAnnotation: true,
  });
});
