import {act} from '@testing-library/react-native';
import {MathUtils, Vector3} from 'three';
import {nativeCamera} from './__fixtures__/testViroNative';
import {
  emitFrames,
  emitNativeEvent,
  findNativeViews,
  matchApproximately,
  startTracking,
} from './__fixtures__/testViroTracking';

// Below the 0.16° within one frame at which Viro repeats its hit test.
const SLOW_STEP_RADIANS = MathUtils.degToRad(0.1);

function isHitTestEnabled() {
  return findNativeViews('VRTARScene')[0].props.canCameraARHitTest;
}

/** The world point at `distanceMeters` under the centre of the native view. */
function getCenterPoint(distanceMeters) {
  nativeCamera.updateMatrixWorld();
  return new Vector3()
    .unproject(nativeCamera)
    .sub(nativeCamera.position)
    .setLength(distanceMeters)
    .add(nativeCamera.position)
    .toArray();
}

function emitHit(type, distanceMeters) {
  return emitNativeEvent('VRTARScene', 'onCameraARHitTestViro', {
    hitTestResults: [
      {type, transform: {position: getCenterPoint(distanceMeters)}},
    ],
    cameraOrientation: [],
  });
}

function panSlowly(frameCount) {
  return emitFrames(frameCount, {
    onFrame: () => nativeCamera.rotateY(SLOW_STEP_RADIANS),
  });
}

async function watchHits() {
  const tracking = await startTracking();
  await emitFrames(10);
  const listener = jest.fn();
  const stopWatching = await act(async () =>
    tracking.watchCenterHits(listener),
  );
  return {listener, stopWatching};
}

test('runs the native hit test only while it is watched', async () => {
  const {stopWatching} = await watchHits();
  expect(isHitTestEnabled()).toBe(true);
  act(stopWatching);
  expect(isHitTestEnabled()).toBe(false);
});

test('reports a depth hit', async () => {
  const {listener} = await watchHits();
  await emitHit('DepthPoint', 2);
  expect(listener).toHaveBeenLastCalledWith([
    matchApproximately({source: 'depth', point: getCenterPoint(2)}),
  ]);
});

test("omits a hit on a plane's unbounded extension", async () => {
  const {listener} = await watchHits();
  await emitHit('ExistingPlane', 2);
  expect(listener).toHaveBeenLastCalledWith([]);
});

test('keeps a hit under the centre during a slow pan of 1°', async () => {
  const {listener} = await watchHits();
  await emitHit('DepthPoint', 2);
  await panSlowly(10);
  expect(listener).toHaveBeenLastCalledWith([
    matchApproximately({source: 'depth', point: getCenterPoint(2)}),
  ]);
});

test('omits a hit after a slow pan of 2°', async () => {
  const {listener} = await watchHits();
  await emitHit('DepthPoint', 2);
  await panSlowly(20);
  expect(listener).toHaveBeenLastCalledWith([]);
});
