import {mean} from 'es-toolkit';
import {MathUtils, Vector3} from 'three';

import {
  DISPLAY_FRAME_MS,
  installDisplayTimer,
} from '../../src/engine/output/__fixtures__/testDisplayTimer';
import {FrameScheduler} from '../../src/engine/output/FrameScheduler';
import {
  createTestScene,
  expectVectorCloseTo,
  VIEWPORT,
} from '../../src/engine/scene/__fixtures__/testScene';
import {connectTracking} from '../../src/features/space/scene/connectTracking';
import {createTrackingState} from '../../src/services/device/tracking/createTrackingState';
import {createHandheldCamera} from './createHandheldCamera';

const POSE_DELAY_MS = 33;
const PAN_DEGREES_PER_SECOND = 30;

beforeEach(installDisplayTimer);
afterEach(() => jest.clearAllTimers());

/** Connects the room's camera to a scene whose model stands at the world origin. */
async function startRoom({tremorDegrees}) {
  const {scene} = await createTestScene();
  const {reader: tracking, publishValue} = createTrackingState();
  const settings = {tremorDegrees, poseDelayMs: POSE_DELAY_MS};
  const handheld = createHandheldCamera({
    getSetting: name => settings[name],
    onImage() {},
    onPose: ({position, quaternion}) =>
      publishValue('pose', {
        position: position.toArray(),
        quaternion: quaternion.toArray(),
      }),
  });
  const scheduler = new FrameScheduler(() =>
    scene.prepareFrame(performance.now()),
  );
  scene.attachCanvas(scheduler);
  connectTracking({scene, tracking});
  publishValue('projection', {left: -0.3, right: 0.3, top: 0.6, bottom: -0.6});
  handheld.updateCamera(camera => {
    camera.position.set(0, 0.1, 1);
    camera.lookAt(0, 0, 0);
  });
  await jest.advanceTimersByTimeAsync(500);
  return {scene, tracking, handheld};
}

async function startPan(settings) {
  const room = await startRoom(settings);
  room.handheld.setPanSpeed(PAN_DEGREES_PER_SECOND);
  await jest.advanceTimersByTimeAsync(200);
  return room;
}

/** Returns the direction in which `camera` sees the model's spot. */
function getSpotDirection(camera) {
  return new Vector3().applyMatrix4(camera.matrixWorldInverse).normalize();
}

/** Returns the angle between the drawn model and its spot in the camera image. */
function getOffsetDegrees({scene, handheld}) {
  return MathUtils.radToDeg(
    getSpotDirection(scene.camera).angleTo(getSpotDirection(handheld.camera)),
  );
}

async function sampleOneSecond(getSample) {
  const samples = [];
  for (let timeMs = 0; timeMs < 1000; timeMs += 4) {
    await jest.advanceTimersByTimeAsync(4);
    samples.push(getSample());
  }
  return samples;
}

test.each([0, 0.1])(
  "a pan with %f° of tremor has at most a third of a raw pose's offset",
  async tremorDegrees => {
    const room = await startPan({tremorDegrees});
    const offsetsDegrees = await sampleOneSecond(() => getOffsetDegrees(room));
    // Version 1.0.0 drew the raw pose, one display frame after its arrival.
    const rawOffsetDegrees =
      (PAN_DEGREES_PER_SECOND * (POSE_DELAY_MS + DISPLAY_FRAME_MS)) / 1000;
    expect(mean(offsetsDegrees)).toBeLessThan(rawOffsetDegrees / 3);
  },
);

test('tremor at rest is not amplified', async () => {
  const {scene, tracking} = await startRoom({tremorDegrees: 0.2});
  const samples = await sampleOneSecond(() => ({
    drawn: scene.camera.quaternion.toArray(),
    tracked: tracking.getPose().quaternion,
  }));
  expect(samples[0].tracked).not.toEqual(samples.at(-1).tracked);
  expect(samples.map(sample => sample.drawn)).toEqual(
    samples.map(sample => sample.tracked),
  );
});

test('the model returns to its spot when poses stop during a pan', async () => {
  const room = await startPan({tremorDegrees: 0});
  room.handheld.setPanSpeed(0);
  await jest.advanceTimersByTimeAsync(200);
  expect(getOffsetDegrees(room)).toBeCloseTo(0, 4);
});

test('a tap during a pan casts its ray from the raw pose', async () => {
  const {scene, tracking} = await startPan({tremorDegrees: 0});
  const [x, y, z, w] = tracking.getPose().quaternion;
  expectVectorCloseTo(
    scene.getRay(VIEWPORT.width / 2, VIEWPORT.height / 2).direction,
    new Vector3(0, 0, -1).applyQuaternion({x, y, z, w}).toArray(),
  );
});
