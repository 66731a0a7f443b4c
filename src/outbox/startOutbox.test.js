import {createObservableValue} from '../features/models/__fixtures__/testStore';
import {getBackoffDelayMs, startOutbox} from '.';

const REFUSAL = new Error('permission-denied');

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

/** Each of `sends` is `{entry, timeMs, resolve, reject}`, and starts unsettled. */
function startTestOutbox({initialEntries = {}, ...options} = {}) {
  const entries = createObservableValue(initialEntries);
  const connectivity = createObservableValue(true);
  const sends = [];
  const stopOutbox = startOutbox({
    store: {getState: entries.getValue, subscribe: entries.subscribe},
    connection: {
      isOnline: connectivity.getValue,
      subscribe: connectivity.subscribe,
    },
    selectEntries: state => state,
    sendEntry: entry =>
      new Promise((resolve, reject) =>
        sends.push({entry, timeMs: Date.now(), resolve, reject}),
      ),
    getRetryDelayMs: getBackoffDelayMs,
    ...options,
  });
  return {
    sends,
    stopOutbox,
    setEntries: entries.setValue,
    setOnline: connectivity.setValue,
    listSentEntries: () => sends.map(({entry}) => entry),
    listSendTimesMs: () => sends.map(({timeMs}) => timeMs),
  };
}

beforeEach(() => jest.useFakeTimers({now: 0}));

test('sends the entries of an earlier run without the debounce', () => {
  const outbox = startTestOutbox({initialEntries: {a: 'a1'}, debounceMs: 2000});
  expect(outbox.listSentEntries()).toEqual(['a1']);
});

test('sends only the latest of changes within the debounce', async () => {
  const outbox = startTestOutbox({debounceMs: 2000});
  outbox.setEntries({a: 'a1'});
  await advanceTime(1500);
  outbox.setEntries({a: 'a2'});
  await advanceTime(60_000);
  expect(outbox.sends).toMatchObject([{entry: 'a2', timeMs: 3500}]);
});

test('does not send an entry that was removed within the debounce', async () => {
  const outbox = startTestOutbox({debounceMs: 2000});
  outbox.setEntries({a: 'a1'});
  outbox.setEntries({});
  await advanceTime(60_000);
  expect(outbox.sends).toEqual([]);
});

test('does not repeat a delivered entry that stays in the store', async () => {
  const outbox = startTestOutbox({initialEntries: {a: 'a1'}});
  outbox.sends[0].resolve();
  await advanceTime(3_600_000);
  expect(outbox.listSentEntries()).toEqual(['a1']);
});

describe('a send in flight', () => {
  test('delays only its own key', async () => {
    const outbox = startTestOutbox({initialEntries: {a: 'a1'}});
    outbox.setEntries({a: 'a2', b: 'b1'});
    await advanceTime(3_600_000);
    expect(outbox.listSentEntries()).toEqual(['a1', 'b1']);
  });

  test('is followed by the latest entry only', async () => {
    const outbox = startTestOutbox({initialEntries: {a: 'a1'}});
    outbox.setEntries({a: 'a2'});
    outbox.setEntries({});
    outbox.setEntries({a: 'a3'});
    outbox.sends[0].resolve();
    await advanceTime(0);
    expect(outbox.listSentEntries()).toEqual(['a1', 'a3']);
  });

  test('is not duplicated by a reconnection', () => {
    const outbox = startTestOutbox({initialEntries: {a: 'a1'}});
    outbox.setOnline(false);
    outbox.setOnline(true);
    expect(outbox.listSentEntries()).toEqual(['a1']);
  });

  test('that fails across a reconnection is repeated at once', async () => {
    const outbox = startTestOutbox({initialEntries: {a: 'a1'}});
    outbox.setOnline(false);
    outbox.setOnline(true);
    outbox.sends[0].reject(REFUSAL);
    await advanceTime(0);
    expect(outbox.listSendTimesMs()).toEqual([0, 0]);
  });
});

describe('after a failure', () => {
  async function startFailedOutbox(options) {
    const outbox = startTestOutbox({initialEntries: {a: 'a1'}, ...options});
    outbox.sends[0].reject(REFUSAL);
    await advanceTime(0);
    return outbox;
  }

  test('retries after 5 s, 30 s and then every 2 min', async () => {
    const outbox = startTestOutbox({initialEntries: {a: 'a1'}});
    for (let failureCount = 1; failureCount <= 5; failureCount++) {
      outbox.sends.at(-1).reject(REFUSAL);
      await jest.runAllTimersAsync();
    }
    expect(outbox.listSendTimesMs()).toEqual([
      0, 5000, 35_000, 155_000, 275_000, 395_000,
    ]);
  });

  test('sends a changed entry without the retry delay', async () => {
    const outbox = await startFailedOutbox();
    outbox.setEntries({a: 'a2'});
    expect(outbox.listSentEntries()).toEqual(['a1', 'a2']);
  });

  test('keeps the retry delay when a notification changes nothing', async () => {
    const outbox = await startFailedOutbox();
    outbox.setEntries({a: 'a1'});
    outbox.setOnline(true);
    expect(outbox.listSentEntries()).toEqual(['a1']);
  });

  test('schedules no retry for a null delay', async () => {
    const outbox = await startFailedOutbox({getRetryDelayMs: () => null});
    await advanceTime(3_600_000);
    expect(outbox.listSentEntries()).toEqual(['a1']);
  });

  test('sends nothing offline, and at once on reconnection', async () => {
    const outbox = await startFailedOutbox();
    outbox.setOnline(false);
    await advanceTime(60_000);
    outbox.setOnline(true);
    expect(outbox.listSendTimesMs()).toEqual([0, 60_000]);
  });

  test('sends nothing once stopped', async () => {
    const outbox = await startFailedOutbox();
    outbox.stopOutbox();
    await advanceTime(3_600_000);
    expect(outbox.listSentEntries()).toEqual(['a1']);
  });
});
