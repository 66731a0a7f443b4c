import {createTestGestures} from './__fixtures__/testGestures';

test('the active tool receives a tap', async () => {
  const {scene, controller} = await createTestGestures();
  const handleTap = jest.fn();
  scene.setActiveTool({handleTap});
  controller.handleTap({x: 10, y: 10});
  expect(handleTap).toHaveBeenCalledWith({x: 10, y: 10});
});

async function dragModelWithTool(toolDrag) {
  const {scene, delegate, performDrag, getPartScreenPoint} =
    await createTestGestures();
  scene.setActiveTool({handleTap() {}, createDrag: () => toolDrag});
  const startPoint = getPartScreenPoint('part0');
  performDrag(startPoint, 80, 0);
  return {delegate, startPoint};
}

test('a drag goes to the tool instead of the model if createDrag returns a handler', async () => {
  const toolDrag = {updateDrag: jest.fn(), endDrag: jest.fn()};
  const {delegate, startPoint} = await dragModelWithTool(toolDrag);
  expect(toolDrag.updateDrag).toHaveBeenLastCalledWith({
    x: startPoint.x + 80,
    y: startPoint.y,
  });
  expect(toolDrag.endDrag.mock.calls).toEqual([[true]]);
  expect(delegate.onCommit).not.toHaveBeenCalled();
});

test('a drag slides the model if createDrag returns null', async () => {
  const {delegate} = await dragModelWithTool(null);
  expect(delegate.onCommit).toHaveBeenCalledTimes(1);
});
