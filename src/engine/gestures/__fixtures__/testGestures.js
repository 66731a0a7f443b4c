import {createTestScene, enter3dView} from '../../scene/__fixtures__/testScene';
import {GestureController} from '../GestureController';

/** `createTestScene` with a controller whose commits change the layout. */
export async function createTestGestures({
  delegate: overrides,
  ...options
} = {}) {
  const testScene = await createTestScene(options);
  const {scene, changeLayout, drawFrame} = testScene;
  const controller = new GestureController(scene);
  const delegate = {
    canEditLayout: () => true,
    getActiveModelId: () => 'model',
    isScaleLocked: () => false,
    onSurfaceTap: jest.fn(),
    onSelect: jest.fn(hit => scene.setSelection(hit)),
    onCommit: jest.fn((_modelId, changes) => changeLayout(changes)),
    onLockedPinch: jest.fn(),
    onDetent: jest.fn(),
    onAttachmentChange: jest.fn(),
    ...overrides,
  };
  controller.setDelegate(delegate);

  /** Leaves the finger down. */
  function startDrag(start, deltaX, deltaY) {
    controller.beginDrag(start, start);
    for (const fraction of [0.25, 0.5, 0.75, 1]) {
      controller.updateDrag({
        x: start.x + deltaX * fraction,
        y: start.y + deltaY * fraction,
      });
      drawFrame();
    }
  }

  return {
    ...testScene,
    controller,
    delegate,
    startDrag,
    performDrag(start, deltaX, deltaY) {
      startDrag(start, deltaX, deltaY);
      controller.endDrag(true);
    },
    performTransform(changes, point) {
      controller.beginTransform(point);
      controller.updateTransform(changes);
      controller.endTransform(true);
    },
    selectPart(partId) {
      const point = testScene.getPartScreenPoint(partId);
      controller.handleTap(point);
      return point;
    },
  };
}

/** `createTestGestures` in the 3D view, with the further option `projection`. */
export async function createTest3dGestures(options) {
  return enter3dView(await createTestGestures(options), options);
}
