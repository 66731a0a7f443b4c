import {Platform} from 'react-native';
import {advanceTime, emitNativeEvent} from './testViroTracking';

export function createPlaneAnchor(overrides) {
  return {
    anchorId: 'plane-1',
    type: 'plane',
    position: [1, -1, 0],
    rotation: [0, 90, 0],
    scale: [1, 1, 1],
    vertices: [
      [0, 0, 0],
      [3, 0, 0],
      [0, 0, 3],
    ],
    width: 4,
    height: 2,
    classification: 'None',
    ...Platform.select({
      ios: {alignment: 'Horizontal', center: [2.5, -1, -1.5]},
      android: {alignment: 'HorizontalUpward', center: [0, 0, 0]},
    }),
    ...overrides,
  };
}

export function createImageAnchor(overrides) {
  return {
    anchorId: 'image-1',
    position: [1, 2, 3],
    rotation: [0, 90, 0],
    scale: [1, 1, 1],
    ...Platform.select({
      ios: {type: 'anchor'},
      android: {type: 'image', trackingMethod: 'tracking'},
    }),
    ...overrides,
  };
}

export async function emitAnchor(eventName, anchor) {
  await emitNativeEvent('VRTARScene', `onAnchor${eventName}Viro`, {anchor});
  await advanceTime(250);
}
