import {
  DISPLAY_FRAME_MS,
  installDisplayTimer,
} from './__fixtures__/testDisplayTimer';
import {FrameScheduler} from './FrameScheduler';

beforeEach(installDisplayTimer);

function createScheduler() {
  const drawFrame = jest.fn();
  return {drawFrame, scheduler: new FrameScheduler(drawFrame)};
}

test('draws a pose without waiting for a timer', async () => {
  const {drawFrame, scheduler} = createScheduler();
  scheduler.requestPoseFrame();
  await Promise.resolve();
  expect(drawFrame).toHaveBeenCalledTimes(1);
});

test('draws once for a queue of poses and a pending request', async () => {
  const {drawFrame, scheduler} = createScheduler();
  scheduler.requestFrame();
  scheduler.requestPoseFrame();
  scheduler.requestPoseFrame();
  await jest.advanceTimersByTimeAsync(100);
  expect(drawFrame).toHaveBeenCalledTimes(1);
});

test.each([1, 2])(
  'draws an animation once a display frame with a pose every %i',
  async framesPerPose => {
    const {drawFrame, scheduler} = createScheduler();
    drawFrame.mockImplementation(() => scheduler.requestFrame());
    async function sendPoses(poseCount) {
      for (let index = 0; index < poseCount; index++) {
        scheduler.requestPoseFrame();
        await jest.advanceTimersByTimeAsync(framesPerPose * DISPLAY_FRAME_MS);
      }
    }
    await sendPoses(2);
    drawFrame.mockClear();
    await sendPoses(60 / framesPerPose);
    expect(drawFrame).toHaveBeenCalledTimes(60);
  },
);

test('draws a request when the expected pose does not arrive', async () => {
  const {drawFrame, scheduler} = createScheduler();
  scheduler.requestPoseFrame();
  await jest.advanceTimersByTimeAsync(DISPLAY_FRAME_MS);
  scheduler.requestPoseFrame();
  await Promise.resolve();
  drawFrame.mockClear();
  scheduler.requestFrame();
  await jest.advanceTimersByTimeAsync(2 * DISPLAY_FRAME_MS);
  expect(drawFrame).toHaveBeenCalledTimes(1);
});

test('draws nothing after cancellation', async () => {
  const {drawFrame, scheduler} = createScheduler();
  scheduler.requestFrame();
  scheduler.requestPoseFrame();
  scheduler.cancelRequests();
  await jest.advanceTimersByTimeAsync(100);
  expect(drawFrame).not.toHaveBeenCalled();
});
