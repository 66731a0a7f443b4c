import {render, screen} from '@testing-library/react-native';
import {useKeepAwake} from 'expo-keep-awake';
import {AppState, Platform} from 'react-native';
import {iosUtilsModule, navigatorModule} from './__fixtures__/testViroNative';
import {createPlaneAnchor, emitAnchor} from './__fixtures__/testViroAnchors';
import {
  advanceTime,
  emitFrames,
  emitNativeEvent,
  emitTrackingState,
  findNativeViews,
  mountTracking,
  startTracking,
} from './__fixtures__/testViroTracking';

jest.mock('expo-keep-awake', () => ({useKeepAwake: jest.fn()}));

describe('camera view', () => {
  test('turns the cloud providers off', () => {
    mountTracking();
    expect(findNativeViews('VRTARSceneNavigator')[0].props).toMatchObject({
      cloudAnchorProvider: 'none',
      geospatialAnchorProvider: 'none',
    });
  });

  test('keeps its session across renders', async () => {
    const tracking = await startTracking();
    screen.rerender(<tracking.CameraView />);
    expect(tracking.getStatus()).toBe('normal');
  });

  test('resets the state on unmount', async () => {
    const tracking = await startTracking();
    await emitFrames(6);
    screen.unmount();
    expect([
      tracking.getStatus(),
      tracking.getPose(),
      tracking.getProjection(),
    ]).toEqual(['initializing', null, null]);
  });

  test('delays a new navigator until the old one is destroyed', async () => {
    const tracking = mountTracking();
    screen.unmount();
    render(<tracking.CameraView />);
    expect(findNativeViews('VRTARSceneNavigator')).toHaveLength(0);
    await advanceTime(1000);
    expect(findNativeViews('VRTARSceneNavigator')).toHaveLength(1);
  });

  test('admits a navigator after one that left while waiting', async () => {
    const tracking = mountTracking();
    screen.unmount();
    render(<tracking.CameraView />).unmount();
    render(<tracking.CameraView />);
    await advanceTime(1000);
    expect(findNativeViews('VRTARSceneNavigator')).toHaveLength(1);
  });

  test('drops the pose after being covered only on Android, where the world resets', async () => {
    const tracking = await startTracking();
    await emitFrames(1);
    await emitNativeEvent('VRTARSceneNavigator', 'onTabSwitch', {
      type: 'tabSwitch',
    });
    expect(tracking.getPose() === null).toBe(Platform.OS === 'android');
  });

  test('delegates auto-lock to expo-keep-awake, which restores it', () => {
    useKeepAwake.mockClear();
    mountTracking();
    expect(useKeepAwake).toHaveBeenCalled();
  });
});

describe('startup', () => {
  function emitAppState(state) {
    const [, listener] = AppState.addEventListener.mock.lastCall;
    AppState.currentState = state;
    listener(state);
  }

  test('is unavailable after 8 s without a camera event', async () => {
    const tracking = mountTracking();
    await advanceTime(7999);
    expect(tracking.getStatus()).toBe('initializing');
    await advanceTime(1);
    expect(tracking.getStatus()).toBe('unavailable');
  });

  test("does not count the time in ARCore's installer", async () => {
    const tracking = mountTracking();
    emitAppState('background');
    await advanceTime(60_000);
    emitAppState('active');
    await advanceTime(7999);
    expect(tracking.getStatus()).toBe('initializing');
    await advanceTime(1);
    expect(tracking.getStatus()).toBe('unavailable');
  });

  test('does not time out while the camera runs without tracking', async () => {
    const tracking = mountTracking();
    await emitFrames(1);
    await advanceTime(10_000);
    expect(tracking.getStatus()).toBe('initializing');
  });

  test('recovers when the camera starts late', async () => {
    const tracking = mountTracking();
    await advanceTime(10_000);
    await emitFrames(1);
    expect(tracking.getStatus()).toBe('initializing');
  });
});

describe('lost period', () => {
  const DESK = createPlaneAnchor({anchorId: 'desk'});
  const FLOOR = createPlaneAnchor({anchorId: 'floor'});
  const IOS_RESET_COUNT = Platform.select({ios: 1, android: 0});

  async function loseTracking() {
    const tracking = await startTracking();
    await emitFrames(1);
    await emitAnchor('Found', DESK);
    await emitAnchor('Found', FLOOR);
    const onWorldReset = jest.fn();
    tracking.subscribe('pose', pose => pose ?? onWorldReset());
    await emitTrackingState(2, 1);
    return {tracking, onWorldReset};
  }

  test('resets the world on iOS when no earlier plane survives', async () => {
    const {onWorldReset} = await loseTracking();
    await emitAnchor('Removed', DESK);
    await emitAnchor('Removed', FLOOR);
    await emitAnchor('Found', createPlaneAnchor({anchorId: 'new'}));
    await emitTrackingState(3);
    expect(onWorldReset).toHaveBeenCalledTimes(IOS_RESET_COUNT);
  });

  test('resets the world on iOS when the removals follow the recovery', async () => {
    const {onWorldReset} = await loseTracking();
    await emitTrackingState(3);
    await emitAnchor('Removed', DESK);
    await emitAnchor('Removed', FLOOR);
    expect(onWorldReset).toHaveBeenCalledTimes(IOS_RESET_COUNT);
  });

  test("drops the old world's planes without the removal delay", async () => {
    const {tracking} = await loseTracking();
    await emitAnchor('Removed', DESK);
    await emitAnchor('Removed', FLOOR);
    await emitTrackingState(3);
    await advanceTime(250);
    expect(tracking.getPlanes()).toHaveLength(
      Platform.select({ios: 0, android: 2}),
    );
  });

  test('keeps the world when one earlier plane survives', async () => {
    const {onWorldReset} = await loseTracking();
    await emitAnchor('Removed', DESK);
    await emitTrackingState(3);
    await advanceTime(5000);
    await emitAnchor('Removed', FLOOR);
    expect(onWorldReset).not.toHaveBeenCalled();
  });
});

describe('support', () => {
  function setSupport(isARSupported) {
    iosUtilsModule.isARSupported.mockImplementation(callback =>
      callback(null, {isARSupported}),
    );
    navigatorModule.isARSupportedOnDevice
      .mockImplementationOnce(callback => callback('TRANSIENT'))
      .mockImplementation(callback =>
        callback(isARSupported ? 'SUPPORTED' : 'UNSUPPORTED'),
      );
  }

  test.each([true, false])(
    "resolves to the platform's final availability, %s",
    async isSupported => {
      setSupport(isSupported);
      const availability = mountTracking().checkSupport();
      await advanceTime(1000);
      await expect(availability).resolves.toBe(isSupported);
    },
  );
});
