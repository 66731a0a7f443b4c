import {act, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {targetsModule} from './__fixtures__/testViroNative';
import {
  createImageAnchor,
  createPlaneAnchor,
  emitAnchor,
} from './__fixtures__/testViroAnchors';
import {
  advanceTime,
  emitNativeEvent,
  findNativeViews,
  matchApproximately,
  startTracking,
} from './__fixtures__/testViroTracking';

describe('planes', () => {
  test('moves the outline to the world frame', async () => {
    const tracking = await startTracking();
    await emitAnchor('Found', createPlaneAnchor());
    expect(tracking.getPlanes()).toEqual([
      matchApproximately({
        id: 'plane-1',
        kind: 'floor',
        orientation: 'horizontal',
        center: [2, -1, -1],
        normal: [0, 1, 0],
        outline: [
          [1, -1, 0],
          [1, -1, -3],
          [4, -1, 0],
        ],
      }),
    ]);
  });

  test("reads a wall's rotation in ZYX order", async () => {
    const tracking = await startTracking();
    await emitAnchor(
      'Found',
      createPlaneAnchor({alignment: 'Vertical', rotation: [90, 30, 0]}),
    );
    expect(tracking.getPlanes()[0].normal).toEqual(
      matchApproximately([0.5, 0, Math.sqrt(3) / 2]),
    );
  });

  test.each([[[]], [undefined]])(
    'uses the extent of a plane whose vertices are %j',
    async vertices => {
      const tracking = await startTracking();
      await emitAnchor(
        'Found',
        createPlaneAnchor({vertices, rotation: [0, 0, 0]}),
      );
      expect(tracking.getPlanes()[0].outline).toContainEqual([3, -1, 1]);
    },
  );

  test('treats an update for an unknown id as a find', async () => {
    const tracking = await startTracking();
    await emitAnchor('Updated', createPlaneAnchor());
    expect(tracking.getPlanes()).toHaveLength(1);
  });

  test('points the normal of a ceiling down', async () => {
    const tracking = await startTracking();
    const ceiling = Platform.select({
      ios: {classification: 'Ceiling'},
      android: {alignment: 'HorizontalDownward'},
    });
    await emitAnchor('Found', createPlaneAnchor(ceiling));
    expect(tracking.getPlanes()).toMatchObject([
      {kind: 'ceiling', normal: [0, -1, 0]},
    ]);
  });

  test("trusts ARKit's 'Floor', but not the one that Viro gives every upward plane on Android", async () => {
    const tracking = await startTracking();
    await emitAnchor(
      'Found',
      createPlaneAnchor({classification: 'Floor', position: [0, -0.5, 0]}),
    );
    expect(tracking.getPlanes()[0].kind).toBe(
      Platform.select({ios: 'floor', android: 'table'}),
    );
  });

  test('ignores an image anchor', async () => {
    const tracking = await startTracking();
    await emitAnchor('Found', createImageAnchor());
    expect(tracking.getPlanes()).toEqual([]);
  });

  test('drops a removed plane', async () => {
    const tracking = await startTracking();
    await emitAnchor('Found', createPlaneAnchor());
    await emitAnchor('Removed', createPlaneAnchor());
    await advanceTime(3000);
    expect(tracking.getPlanes()).toEqual([]);
  });

  test('ignores a removal without an anchor', async () => {
    const tracking = await startTracking();
    await emitAnchor('Found', createPlaneAnchor());
    await emitAnchor('Removed', undefined);
    await advanceTime(3000);
    expect(tracking.getPlanes()).toHaveLength(1);
  });

  test('keeps a plane that vanishes and returns', async () => {
    const tracking = await startTracking();
    await emitAnchor('Found', createPlaneAnchor());
    const planeCounts = [];
    tracking.subscribe('planes', planes => planeCounts.push(planes.length));
    await emitAnchor('Removed', createPlaneAnchor());
    await emitAnchor('Found', createPlaneAnchor());
    await advanceTime(3000);
    expect(planeCounts).toEqual([1]);
  });
});

describe('image targets', () => {
  const PHOTO = {uri: 'file:///pins/a.jpg', widthMeters: 0.4};

  async function watchTarget() {
    const tracking = await startTracking();
    const listener = jest.fn();
    const stopWatching = await act(async () =>
      tracking.watchImageTarget(PHOTO, listener),
    );
    const targetName = findNativeViews('VRTARImageMarker')[0].props.target;
    return {tracking, listener, stopWatching, targetName};
  }

  test("registers the photo upright at its physical width, under the marker's name", async () => {
    const {targetName} = await watchTarget();
    expect(targetsModule.createTargets).toHaveBeenCalledWith({
      [targetName]: {
        source: {uri: 'file:///pins/a.jpg'},
        orientation: 'Up',
        physicalWidth: 0.4,
      },
    });
  });

  test('reports the pose of a found image', async () => {
    const {listener} = await watchTarget();
    await emitNativeEvent('VRTARImageMarker', 'onAnchorFoundViro', {
      anchorFoundMap: createImageAnchor(),
    });
    expect(listener).toHaveBeenCalledWith(
      matchApproximately({
        position: [1, 2, 3],
        quaternion: [0, Math.SQRT1_2, 0, Math.SQRT1_2],
      }),
    );
  });

  test('ignores a last known pose', async () => {
    const {listener} = await watchTarget();
    await emitNativeEvent('VRTARImageMarker', 'onAnchorUpdatedViro', {
      anchorUpdatedMap: createImageAnchor({trackingMethod: 'lastKnownPose'}),
    });
    expect(listener).not.toHaveBeenCalled();
  });

  /** The session keeps every registered copy of a photo, and matches the oldest. */
  function emitOldestCopy() {
    const [[oldestName]] = targetsModule.createTargets.mock.calls[0].map(
      Object.keys,
    );
    const marker = findNativeViews('VRTARImageMarker').find(
      ({props}) => props.target === oldestName,
    );
    marker?.props.onAnchorUpdatedViro({
      nativeEvent: {anchorUpdatedMap: createImageAnchor()},
    });
  }

  test('reports nothing once stopped', async () => {
    const {listener, stopWatching} = await watchTarget();
    act(stopWatching);
    emitOldestCopy();
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the image to a second search for the same photo', async () => {
    const {tracking, stopWatching} = await watchTarget();
    act(stopWatching);
    const listener = jest.fn();
    await act(async () => tracking.watchImageTarget(PHOTO, listener));
    emitOldestCopy();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('deletes a stopped target when the scene unmounts', async () => {
    const {stopWatching, targetName} = await watchTarget();
    act(stopWatching);
    screen.unmount();
    expect(targetsModule.deleteTarget).toHaveBeenCalledWith(targetName);
  });
});
