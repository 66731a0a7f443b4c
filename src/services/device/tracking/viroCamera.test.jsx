import {Platform} from 'react-native';
import {nativeCamera, navigatorModule} from './__fixtures__/testViroNative';
import {
  advanceTime,
  emitCameraTransform,
  emitFrames,
  emitLayout,
  emitTrackingState,
  matchApproximately,
  mountTracking,
  PORTRAIT_VIEW,
  resizeNativeView,
  startTracking,
} from './__fixtures__/testViroTracking';

const FACING_NEGATIVE_X = {
  position: [1, 2, 3],
  forward: [-1, 0, 0],
  up: [0, 1, 0],
};
const CENTERED_FRUSTUM = {left: -0.28, right: 0.28, top: 0.6, bottom: -0.6};
const LANDSCAPE_VIEW = {
  width: 844,
  height: 390,
  frustum: {left: -0.63, right: 0.65, top: 0.3, bottom: -0.29},
};

describe('status', () => {
  test.each([
    ['tooFast', 2, 2],
    ['lowDetail', 2, 3],
    ['tooDark', 2, 4],
    ['lost', 2, 1],
    ['lost', 1, 1],
  ])(
    'reports %s for state %i and reason %i',
    async (expectedStatus, state, reason) => {
      const tracking = await startTracking();
      await emitTrackingState(state, reason);
      await advanceTime(1000);
      expect(tracking.getStatus()).toBe(expectedStatus);
    },
  );

  test('is initializing, not lost, before tracking has been normal', async () => {
    const tracking = mountTracking();
    await emitTrackingState(2, 1);
    await advanceTime(1000);
    expect(tracking.getStatus()).toBe('initializing');
  });

  test('does not publish a flicker', async () => {
    const tracking = await startTracking();
    const listener = jest.fn();
    tracking.subscribe('status', listener);
    await emitTrackingState(1);
    await advanceTime(200);
    await emitTrackingState(3);
    await advanceTime(1000);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('pose', () => {
  test('builds the orientation from forward and up', async () => {
    const tracking = await startTracking();
    await emitCameraTransform(FACING_NEGATIVE_X);
    expect(tracking.getPose()).toEqual(
      matchApproximately({
        position: [1, 2, 3],
        quaternion: [0, Math.SQRT1_2, 0, Math.SQRT1_2],
      }),
    );
  });

  test("discards Android's identity rotation even before its state change arrives", async () => {
    const tracking = await startTracking();
    await emitCameraTransform(FACING_NEGATIVE_X);
    await emitCameraTransform({
      position: [0, 0, 0],
      forward: [0, 0, -1],
      up: [0, 1, 0],
    });
    expect(tracking.getPose().position).toEqual([1, 2, 3]);
  });

  test('discards poses while relocalising', async () => {
    const tracking = await startTracking();
    await emitTrackingState(2, 1);
    await emitCameraTransform(FACING_NEGATIVE_X);
    expect(tracking.getPose()).toBeNull();
  });

  test('publishes a repeated pose once', async () => {
    const tracking = await startTracking();
    const listener = jest.fn();
    tracking.subscribe('pose', listener);
    await emitFrames(3);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('follows the camera during fast motion', async () => {
    const tracking = await startTracking();
    await emitTrackingState(2, 2);
    await emitCameraTransform(FACING_NEGATIVE_X);
    expect(tracking.getPose().position).toEqual([1, 2, 3]);
  });
});

describe('projection', () => {
  test('recovers an off-centre frustum while the phone moves', async () => {
    const tracking = await startTracking();
    await emitFrames(6, {
      onFrame: () => nativeCamera.rotateY(0.05).rotateZ(0.1).translateX(0.02),
    });
    expect(tracking.getProjection()).toEqual(
      matchApproximately(PORTRAIT_VIEW.frustum),
    );
  });

  test('rejects samples whose calls straddle a frame', async () => {
    const tracking = await startTracking();
    const unprojectPoint = navigatorModule.unproject.getMockImplementation();
    navigatorModule.unproject.mockImplementation((...args) => {
      nativeCamera.rotateY(0.001);
      return unprojectPoint(...args);
    });
    await emitFrames(10);
    expect(tracking.getProjection()).toBeNull();
  });

  test('rejects the zero vectors of a failed unprojection', async () => {
    const tracking = await startTracking();
    navigatorModule.unproject.mockResolvedValue({position: [0, 0, 0]});
    await emitFrames(10);
    expect(tracking.getProjection()).toBeNull();
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('invalid_view'))],
    ['never settles', () => new Promise(() => {})],
  ])('recovers after a call that %s', async (_description, implementation) => {
    const tracking = await startTracking();
    navigatorModule.unproject.mockImplementationOnce(implementation);
    await emitFrames(40);
    expect(tracking.getProjection()).toEqual(
      matchApproximately(PORTRAIT_VIEW.frustum),
    );
  });

  test("measures again after a rotation, once Viro's viewport has followed", async () => {
    const tracking = await startTracking();
    await emitFrames(6);
    emitLayout(LANDSCAPE_VIEW);
    await emitFrames(6);
    resizeNativeView(LANDSCAPE_VIEW);
    await emitFrames(6);
    expect(tracking.getProjection()).toEqual(
      matchApproximately(LANDSCAPE_VIEW.frustum),
    );
  });

  test('makes no native call while tracking is limited', async () => {
    await startTracking();
    await emitTrackingState(2, 3);
    await emitFrames(3);
    expect(navigatorModule.unproject).not.toHaveBeenCalled();
  });

  test('follows a display rotation that is applied after the resize', async () => {
    const tracking = await startTracking();
    emitLayout(LANDSCAPE_VIEW);
    // ARCore crops the upright 9:16 image to the new size: 1.78 times too narrow.
    resizeNativeView({
      ...LANDSCAPE_VIEW,
      frustum: {left: -0.36, right: 0.36, top: 0.166, bottom: -0.166},
    });
    await emitFrames(6);
    resizeNativeView(LANDSCAPE_VIEW);
    await emitFrames(20);
    expect(tracking.getProjection()).toEqual(
      matchApproximately(LANDSCAPE_VIEW.frustum),
    );
  });

  test('does not publish a single deviating sample', async () => {
    const tracking = await startTracking();
    await emitFrames(6);
    const listener = jest.fn();
    tracking.subscribe('projection', listener);
    await advanceTime(500);
    resizeNativeView({...PORTRAIT_VIEW, frustum: CENTERED_FRUSTUM});
    await emitFrames(1);
    resizeNativeView(PORTRAIT_VIEW);
    await emitFrames(20);
    expect(listener).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'ios') {
    test.each([
      ['an iPhone mini', 2.88 / 3],
      ['Display Zoom', 3.515625 / 3],
      ['Display Zoom on a 6.1 inch screen', 3.65625 / 3],
    ])(
      'recovers the frustum with the native scale of %s',
      async (_name, ratio) => {
        const tracking = await startTracking();
        resizeNativeView({
          width: PORTRAIT_VIEW.width * ratio,
          height: PORTRAIT_VIEW.height * ratio,
          frustum: CENTERED_FRUSTUM,
        });
        await emitFrames(7);
        expect(tracking.getProjection()).toEqual(
          matchApproximately(CENTERED_FRUSTUM),
        );
      },
    );
  }

  test('samples twice a second once measured', async () => {
    await startTracking();
    await emitFrames(6);
    navigatorModule.unproject.mockClear();
    await emitFrames(33);
    const callsPerSample = 10;
    expect(navigatorModule.unproject).toHaveBeenCalledTimes(2 * callsPerSample);
  });

  test('makes no native call after poses stop', async () => {
    await startTracking();
    await emitFrames(6);
    navigatorModule.unproject.mockClear();
    await advanceTime(2000);
    expect(navigatorModule.unproject).not.toHaveBeenCalled();
  });
});
