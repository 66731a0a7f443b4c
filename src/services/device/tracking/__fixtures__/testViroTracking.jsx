import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {PixelRatio} from 'react-native';
import {Vector3} from 'three';
import {nativeCamera, resetViroNative, setNativeView} from './testViroNative';
import {createViroTracking} from '../createViroTracking';

export const PORTRAIT_VIEW = {
  width: 390,
  height: 844,
  frustum: {left: -0.29, right: 0.3, top: 0.63, bottom: -0.65},
};

beforeEach(() => {
  jest.useFakeTimers();
  resetViroNative();
});

export function findNativeViews(type) {
  return screen.UNSAFE_root.findAll(node => node.type === type);
}

export function emitNativeEvent(type, eventName, nativeEvent) {
  const [view] = findNativeViews(type);
  return act(async () => view.props[eventName]({nativeEvent}));
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function emitTrackingState(state, reason = 1) {
  return emitNativeEvent('VRTARScene', 'onTrackingUpdatedViro', {
    state,
    reason,
  });
}

export function emitCameraTransform({position, forward, up}) {
  return emitNativeEvent('VRTARScene', 'onCameraTransformUpdateViro', {
    cameraTransform: [...position, 0, 0, 0, ...forward, ...up],
  });
}

/** Sends the native camera's pose for `frameCount` frames. */
export async function emitFrames(frameCount, {onFrame} = {}) {
  for (let frame = 0; frame < frameCount; frame++) {
    onFrame?.();
    await emitCameraTransform({
      position: nativeCamera.position,
      forward: new Vector3(0, 0, -1).applyQuaternion(nativeCamera.quaternion),
      up: new Vector3(0, 1, 0).applyQuaternion(nativeCamera.quaternion),
    });
    await advanceTime(33);
  }
}

export function emitLayout({width, height}) {
  const [container] = findNativeViews('View');
  fireEvent(container, 'layout', {nativeEvent: {layout: {width, height}}});
}

export function resizeNativeView({width, height, frustum}) {
  setNativeView({
    widthPixels: width * PixelRatio.get(),
    heightPixels: height * PixelRatio.get(),
    frustum,
  });
}

export function mountTracking() {
  const tracking = createViroTracking();
  render(<tracking.CameraView />);
  resizeNativeView(PORTRAIT_VIEW);
  emitLayout(PORTRAIT_VIEW);
  return tracking;
}

/** Mounts the camera view and reports normal tracking. */
export async function startTracking() {
  const tracking = mountTracking();
  await emitTrackingState(3);
  return tracking;
}

/** Matches nested numbers to three decimal places. */
export function matchApproximately(expected) {
  if (typeof expected === 'number') {
    return expect.closeTo(expected, 3);
  }
  if (Array.isArray(expected)) {
    return expected.map(matchApproximately);
  }
  if (typeof expected !== 'object') {
    return expected;
  }
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [
      key,
      matchApproximately(value),
    ]),
  );
}
