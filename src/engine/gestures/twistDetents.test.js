import {MathUtils} from 'three';

import {FLOOR} from '../scene/__fixtures__/testScene';
import {createTestGestures} from './__fixtures__/testGestures';

const DEAD_ZONE_DEGREES = 4;

/** Starts a clockwise twist of a model that is at 30° to the wall. */
async function startTwist() {
  const gestures = await createTestGestures({
    origin: {position: [0, 0, 0], headingDegrees: 30},
  });
  const twistBy = degrees =>
    gestures.controller.updateTransform({
      twistRadians: MathUtils.degToRad(degrees),
    });
  gestures.controller.beginTransform();
  twistBy(DEAD_ZONE_DEGREES);
  return {...gestures, twistBy};
}

test('the angle to the wall is reported until the twist ends', async () => {
  const {controller, scene, twistBy} = await startTwist();
  twistBy(10);
  expect(scene.getTwistDegrees()).toBeCloseTo(20);
  controller.endTransform(true);
  expect(scene.getTwistDegrees()).toBeNull();
});

test('a twist that ends 2° from square commits the square angle', async () => {
  const {controller, getLayout, twistBy} = await startTwist();
  twistBy(28);
  controller.endTransform(true);
  expect(getLayout().rotationY).toBeCloseTo(-30, 9);
});

test('each detent is reported once', async () => {
  const {delegate, twistBy} = await startTwist();
  for (let stepIndex = 0; stepIndex < 130; stepIndex++) {
    twistBy(1);
  }
  expect(delegate.onDetent).toHaveBeenCalledTimes(2);
});

test('there is no detent without a wall', async () => {
  const {scene, twistBy} = await startTwist();
  scene.setPlanes([FLOOR]);
  twistBy(88);
  expect(scene.getTwistDegrees()).toBeCloseTo(-88);
});
