import {createTestGestures} from './__fixtures__/testGestures';

const POINT = {x: 200, y: 380};

async function pressWhilePlacing() {
  const gestures = await createTestGestures();
  gestures.scene.setPlacementRequest({kind: 'model', modelId: 'other'});
  gestures.controller.handleLongPress(POINT);
  return gestures;
}

test('a press that attaches nothing is a tap', async () => {
  const {controller, delegate} = await pressWhilePlacing();
  controller.endLongPress(true);
  expect(delegate.onSurfaceTap.mock.calls).toEqual([[POINT]]);
});

test.each([
  ['is cancelled', controller => controller.endLongPress(false)],
  ['becomes a drag', controller => controller.beginDrag(POINT, POINT)],
  ['becomes a pinch', controller => controller.beginTransform()],
])('a press that %s is not a tap', async (_title, interruptPress) => {
  const {controller, delegate} = await pressWhilePlacing();
  interruptPress(controller);
  controller.endLongPress(true);
  expect(delegate.onSurfaceTap).not.toHaveBeenCalled();
});

test('a press that attaches the model is not a tap', async () => {
  const {controller, delegate, getPartScreenPoint} = await createTestGestures();
  controller.handleLongPress(getPartScreenPoint('part0'));
  controller.releaseAttachment();
  controller.endLongPress(true);
  expect(delegate.onSelect).not.toHaveBeenCalled();
});
