import {render, screen} from '@testing-library/react-native';
import {useKeepAwake} from 'expo-keep-awake';
import {Platform} from 'react-native';
import {iosUtilsModule, navigatorModule} from './__fixtures__/testViroNative';
import {
  advanceTime,
  emitFrames,
  emitNativeEvent,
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

  test('hands auto-lock to expo-keep-awake, which restores it', () => {
    useKeepAwake.mockClear();
    mountTracking();
    expect(useKeepAwake).toHaveBeenCalled();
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
    "resolves to the platform's final verdict, %s",
    async isSupported => {
      setSupport(isSupported);
      const verdict = mountTracking().checkSupport();
      await advanceTime(1000);
      await expect(verdict).resolves.toBe(isSupported);
    },
  );
});
