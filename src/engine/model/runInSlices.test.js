import {processEach, runInSlices, setLongSlicesEnabled} from './runInSlices';

/** Runs 89 steps of 1 ms each, and resolves to the number of pauses. */
async function countPauses() {
  const setTimer = jest.spyOn(globalThis, 'setTimeout');
  jest.setSystemTime(Date.now() + 1000);
  const run = runInSlices(
    processEach(89, 1, () => jest.setSystemTime(Date.now() + 1)),
  );
  await jest.runAllTimersAsync();
  await run;
  const pauseCount = setTimer.mock.calls.length;
  setTimer.mockRestore();
  return pauseCount;
}

beforeAll(() => jest.useFakeTimers());

test('89 ms of work pause once while no model is on screen', async () => {
  setLongSlicesEnabled(true);
  expect(await countPauses()).toBe(1);
});

test('89 ms of work pause after 4 ms and then every 10 ms beside a model', async () => {
  setLongSlicesEnabled(false);
  expect(await countPauses()).toBe(9);
});
