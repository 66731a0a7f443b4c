import {createRemotePoses} from './createRemotePoses';

const POSE = {userId: 'guest', modelId: null, partId: null};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [29_999, false],
  [30_000, true],
])('%i ms after the last message, isAway is %s', (elapsedMs, expected) => {
  const remotePoses = createRemotePoses();
  jest.advanceTimersByTime(60_000);
  remotePoses.receivePose({...POSE, sentAt: Date.now()});

  jest.advanceTimersByTime(elapsedMs);

  expect(remotePoses.getPresence('guest').isAway).toBe(expected);
});

test('a sender whose clock is an hour behind is not away', () => {
  const remotePoses = createRemotePoses();

  remotePoses.receivePose({...POSE, sentAt: Date.now() - 3_600_000});

  expect(remotePoses.getPresence('guest').isAway).toBe(false);
});

test('a participant who has just joined is not away before their first message', () => {
  const remotePoses = createRemotePoses();
  jest.advanceTimersByTime(60_000);

  expect(remotePoses.getPresence('guest').isAway).toBe(false);
});

test('a participant who never sends is away 30 s after first being seen', () => {
  const remotePoses = createRemotePoses();
  remotePoses.getPresence('guest');

  jest.advanceTimersByTime(30_000);

  expect(remotePoses.getPresence('guest').isAway).toBe(true);
});
