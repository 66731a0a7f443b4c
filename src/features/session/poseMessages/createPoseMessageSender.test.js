import {createPoseMessageSender} from './createPoseMessageSender';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A handheld camera moves with the pointer; otherwise a finger points in the 3D view. */
function startSender({isHandheld = false} = {}) {
  let pointerX = 0;
  const callbacks = {
    savePoseMessage: jest.fn(async () => {}),
    onStallChange: jest.fn(),
    onError: jest.fn(),
  };
  const sender = createPoseMessageSender({
    ...callbacks,
    readSample: () => ({
      message: {
        modelId: 'model',
        partId: 'part',
        pointer: {x: pointerX, y: 0, z: 0},
        viewpoint: isHandheld
          ? {position: [pointerX, 0, 1], quaternion: [0, 0, 0, 1]}
          : null,
      },
      touchPoint: isHandheld ? null : {x: 0, y: 0},
      isHandheld,
    }),
  });

  return {
    ...callbacks,
    stopSender: sender.stopSending,
    getSentXs: () =>
      callbacks.savePoseMessage.mock.calls.map(
        ([poseMessage]) => poseMessage.pointer.x,
      ),

    /** Moves the pointer by `stepMeters` in each of `frameCount` 10 ms frames. */
    async movePointer(frameCount, stepMeters = 1) {
      for (let frame = 0; frame < frameCount; frame++) {
        pointerX += stepMeters;
        sender.requestSend();
        await jest.advanceTimersByTimeAsync(10);
      }
    },

    /** Holds the next write, and returns the function that acknowledges it. */
    async cutConnection() {
      await jest.advanceTimersByTimeAsync(100);
      let acknowledgeWrite;
      callbacks.savePoseMessage.mockReturnValueOnce(
        new Promise(resolve => {
          acknowledgeWrite = resolve;
        }),
      );
      return async () => {
        acknowledgeWrite();
        await jest.advanceTimersByTimeAsync(1000);
      };
    },
  };
}

test('sends 15 pose messages in a second under a moving finger', async () => {
  const {movePointer, savePoseMessage} = startSender();

  await movePointer(100);

  expect(savePoseMessage).toHaveBeenCalledTimes(15);
});

test('sends 5 pose messages in a second without a finger', async () => {
  const {movePointer, savePoseMessage} = startSender({isHandheld: true});

  await movePointer(99);

  expect(savePoseMessage).toHaveBeenCalledTimes(5);
});

test('sends nothing for a handheld camera that oscillates by 10 mm', async () => {
  const {movePointer, getSentXs} = startSender({isHandheld: true});

  for (let cycle = 0; cycle < 10; cycle++) {
    await movePointer(25, 0.0004);
    await movePointer(25, -0.0004);
  }

  expect(getSentXs()).toEqual([0]);
});

test('sends the resting position of a handheld camera after a movement', async () => {
  const {movePointer, getSentXs} = startSender({isHandheld: true});

  await movePointer(25, 0.002);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getSentXs().at(-1)).toBeCloseTo(0.05, 6);
});

test('sends the final position after a movement ends', async () => {
  const {movePointer, getSentXs} = startSender();

  await movePointer(3);
  await jest.advanceTimersByTimeAsync(100);

  expect(getSentXs()).toEqual([0, 3]);
});

test('does not send a movement below half a millimetre', async () => {
  const {movePointer, getSentXs} = startSender();

  await movePointer(40, 0.00001);

  expect(getSentXs()).toEqual([0]);
});

test('sends a heartbeat every 10 s while nothing moves', async () => {
  const startMs = Date.now();
  const {savePoseMessage} = startSender();

  await jest.advanceTimersByTimeAsync(25_000);

  expect(
    savePoseMessage.mock.calls.map(([{sentAt}]) => sentAt - startMs),
  ).toEqual([0, 10_000, 20_000]);
});

test('skips to the latest pose message after an interruption', async () => {
  const {cutConnection, movePointer, getSentXs} = startSender();
  const restoreConnection = await cutConnection();

  await movePointer(50);
  await jest.advanceTimersByTimeAsync(60_000);
  await restoreConnection();

  expect(getSentXs()).toEqual([0, 1, 50]);
});

test('reports a stall until the write is acknowledged', async () => {
  const {cutConnection, movePointer, onStallChange} = startSender();
  const restoreConnection = await cutConnection();

  await movePointer(1);
  await jest.advanceTimersByTimeAsync(8000);
  await restoreConnection();

  expect(onStallChange.mock.calls).toEqual([[true], [false]]);
});

test('keeps sending after a refused write', async () => {
  const {movePointer, savePoseMessage, onError} = startSender();
  savePoseMessage.mockRejectedValueOnce(new Error('Refused.'));

  await movePointer(100);

  expect(onError).toHaveBeenCalledTimes(1);
  expect(savePoseMessage).toHaveBeenCalledTimes(15);
});

test('sends nothing after it is stopped', async () => {
  const {movePointer, stopSender, getSentXs} = startSender();
  await movePointer(1);

  stopSender();
  await jest.runAllTimersAsync();

  expect(getSentXs()).toEqual([0]);
});
