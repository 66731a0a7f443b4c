import {act, fireEvent, screen} from '@testing-library/react-native';
import {Ray, Vector3} from 'three';

// Both lie inside the photo of `renderWithPins`.
export const LEVEL_CORNERS = [
  [-0.3, 0, 0],
  [0.3, 0, 0],
];
export const SLOPED_CORNERS = [
  [-0.2, 0, 0],
  [0.2, 0.3, 0],
];

/** A scene whose level rays miss `planes`, so that the reticle takes tracking's hits. */
export function createTestScene(eyePoint, planes = []) {
  return {
    getViewport: () => ({width: 400, height: 800}),
    getRay: () => new Ray(new Vector3(...eyePoint)),
    getEyePoint: () => new Vector3(...eyePoint),
    getPlanes: () => planes,
    subscribeToFrames: () => () => {},
  };
}

export function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', {name})));
}

/** Reports one camera frame with the reticle on `point`, and waits `durationMs`. */
export function aimAtPoint({services: {tracking}}, point, durationMs = 500) {
  return act(async () => {
    tracking.watchCenterHits.mock.lastCall[0]([{source: 'depth', point}]);
    tracking.subscribe.mock.lastCall[1]();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

export async function markCorners(app, points) {
  for (const point of points) {
    await aimAtPoint(app, point);
    await pressButton('Mark corner');
  }
}
