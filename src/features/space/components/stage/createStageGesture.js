import {Gesture} from 'react-native-gesture-handler';

const TOUCH_SLOP_POINTS = 10;
const LONG_PRESS_DURATION_MS = 500;
// The long press cancels the tap. With equal durations, a release between their
// two timers would be neither.
const MAX_TAP_DURATION_MS = 10 * LONG_PRESS_DURATION_MS;

const getPoint = ({x, y}) => ({x, y});

function createDragGesture(controller) {
  // The worklets plugin gives each inline handler its own copy of a `let`.
  const touch = {startPoint: null};
  return Gesture.Pan()
    .maxPointers(1)
    .minDistance(TOUCH_SLOP_POINTS)
    .onBegin(event => {
      touch.startPoint = getPoint(event);
      controller.setTouchPoint(touch.startPoint);
    })
    .onStart(event => controller.beginDrag(touch.startPoint, getPoint(event)))
    .onUpdate(event => {
      controller.setTouchPoint(getPoint(event));
      controller.updateDrag(getPoint(event));
    })
    .onEnd((event, isCompleted) => {
      // Android cancels the pan when a second finger is down.
      if (!isCompleted && event.numberOfPointers > 1) {
        controller.interruptDrag();
      } else {
        controller.endDrag(isCompleted);
      }
    })
    .onFinalize(() => controller.setTouchPoint(null));
}

// The three recognisers start and end separately. Together they are one transform.
function createTransformGestures(controller) {
  let activeCount = 0;
  let isAnyCompleted = false;

  function handleStart(point) {
    if (activeCount === 0) {
      isAnyCompleted = false;
      controller.beginTransform(point);
    }
    activeCount += 1;
  }

  // The pan can fail when one finger lifts, although the pinch completes.
  function handleEnd(_event, isCompleted) {
    isAnyCompleted ||= isCompleted;
    activeCount -= 1;
    if (activeCount === 0) {
      controller.endTransform(isAnyCompleted);
    }
  }

  return [
    Gesture.Pinch()
      .onStart(event => handleStart({x: event.focalX, y: event.focalY}))
      .onChange(event =>
        controller.updateTransform({pinchRatio: event.scaleChange}),
      ),
    Gesture.Rotation()
      .onStart(event => handleStart({x: event.anchorX, y: event.anchorY}))
      .onChange(event =>
        controller.updateTransform({twistRadians: event.rotationChange}),
      ),
    Gesture.Pan()
      .minPointers(2)
      .averageTouches(true)
      .onStart(event => handleStart(getPoint(event)))
      .onChange(({changeX, changeY}) =>
        controller.updateTransform({deltaX: changeX, deltaY: changeY}),
      ),
  ].map(gesture => gesture.onEnd(handleEnd));
}

/** Every handler runs on the JavaScript thread, where the scene lives. */
export function createStageGesture(controller) {
  const [tap, ...otherGestures] = [
    Gesture.Tap()
      .maxDistance(TOUCH_SLOP_POINTS)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onStart(event => controller.handleTap(getPoint(event))),
    Gesture.LongPress()
      .maxDistance(TOUCH_SLOP_POINTS)
      .minDuration(LONG_PRESS_DURATION_MS)
      .onStart(event => controller.handleLongPress(getPoint(event)))
      .onEnd((_event, isCompleted) => controller.endLongPress(isCompleted)),
    createDragGesture(controller),
    ...createTransformGestures(controller),
  ].map(gesture => gesture.runOnJS(true));
  return Gesture.Race(tap, Gesture.Simultaneous(...otherGestures));
}
