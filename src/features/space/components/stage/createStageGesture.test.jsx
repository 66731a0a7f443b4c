import {createStageGesture} from './createStageGesture';

const CONTROLLER_METHOD_NAMES = [
  'beginDrag',
  'beginTransform',
  'endDrag',
  'endLongPress',
  'endTransform',
  'interruptDrag',
  'setTouchPoint',
];

function createTestRecognizers() {
  const controller = Object.fromEntries(
    CONTROLLER_METHOD_NAMES.map(name => [name, jest.fn()]),
  );
  const gestures = createStageGesture(controller).toGestureArray();
  const getHandlers = name =>
    gestures.find(gesture => gesture.handlerName === name).handlers;
  return {
    controller,
    gestures,
    drag: getHandlers('PanGestureHandler'),
    longPress: getHandlers('LongPressGestureHandler'),
    pinch: getHandlers('PinchGestureHandler'),
    rotation: getHandlers('RotationGestureHandler'),
  };
}

test('runs no handler on the UI thread', () => {
  const {gestures} = createTestRecognizers();
  expect(gestures.filter(gesture => gesture.shouldUseReanimated)).toEqual([]);
});

test('begins a drag with the point of the first touch', () => {
  const {controller, drag} = createTestRecognizers();
  drag.onBegin({x: 10, y: 20});
  drag.onStart({x: 22, y: 20});
  expect(controller.beginDrag).toHaveBeenCalledWith(
    {x: 10, y: 20},
    {x: 22, y: 20},
  );
});

test('interrupts a drag that Android cancels for a second finger', () => {
  const {controller, drag} = createTestRecognizers();
  drag.onEnd({numberOfPointers: 2}, false);
  expect(controller.interruptDrag).toHaveBeenCalledTimes(1);
});

test('discards a drag that the system cancels', () => {
  const {controller, drag} = createTestRecognizers();
  drag.onEnd({numberOfPointers: 1}, false);
  expect(controller.endDrag).toHaveBeenCalledWith(false);
});

test('completes an overlapping pinch and rotation as one transform', () => {
  const {controller, pinch, rotation} = createTestRecognizers();
  pinch.onStart({});
  rotation.onStart({});
  pinch.onEnd({}, true);
  rotation.onEnd({}, false);
  expect(controller.endTransform.mock.calls).toEqual([[true]]);
});

test.each([
  ['pinch', {focalX: 30, focalY: 40}],
  ['rotation', {anchorX: 30, anchorY: 40}],
])('begins a %s at the point between the fingers', (name, event) => {
  const recognizers = createTestRecognizers();
  recognizers[name].onStart(event);
  expect(recognizers.controller.beginTransform).toHaveBeenCalledWith({
    x: 30,
    y: 40,
  });
});

test('reports the end of a long press', () => {
  const {controller, longPress} = createTestRecognizers();
  longPress.onEnd({}, true);
  expect(controller.endLongPress).toHaveBeenCalledWith(true);
});
