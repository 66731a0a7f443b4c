import {createPoseMessageSender} from './createPoseMessageSender';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startSender() {
  let pointerX = 0;
  const callbacks = {
    savePoseMessage: jest.fn(async () => {}),
    onStallChange: jest.fn(),
    onError: jest.fn(),
  };
  const sender = createPoseMessageSender({
    ...callbacks,
    readMessage: () => ({
      modelId: 'model',
      partId: 'part',
      pointer: {x: pointerX, y: 0, z: 0},
      viewpoint: null,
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

test('sends 15 pose messages in a second of constant movement', async () => {
  const {movePointer, savePoseMessage} = startSender();

  await movePointer(100);

  expect(savePoseMessage).toHaveBeenCalledTimes(15);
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
