import {createPoseMessageCache} from './createPoseMessageCache';

const POSE_MESSAGE = {userId: 'guest', modelId: null, partId: null};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [29_999, false],
  [30_000, true],
])('%i ms after the last message, isAway is %s', (elapsedMs, expected) => {
  const poseMessageCache = createPoseMessageCache();
  jest.advanceTimersByTime(60_000);
  poseMessageCache.receiveMessage({...POSE_MESSAGE, savedAt: Date.now()}, 0);

  jest.advanceTimersByTime(elapsedMs);

  expect(poseMessageCache.getPresence('guest').isAway).toBe(expected);
});

test('a sender whose clock is an hour behind is not away', () => {
  const poseMessageCache = createPoseMessageCache();

  poseMessageCache.receiveMessage(
    {
      ...POSE_MESSAGE,
      sentAt: Date.now() - 3_600_000,
      savedAt: Date.now(),
    },
    0,
  );

  expect(poseMessageCache.getPresence('guest').isAway).toBe(false);
});

test('a participant who has just joined is not away before their first message', () => {
  const poseMessageCache = createPoseMessageCache();
  jest.advanceTimersByTime(60_000);

  expect(poseMessageCache.getPresence('guest').isAway).toBe(false);
});

test('a participant who never sends is away 30 s after first being seen', () => {
  const poseMessageCache = createPoseMessageCache();
  poseMessageCache.getPresence('guest');

  jest.advanceTimersByTime(30_000);

  expect(poseMessageCache.getPresence('guest').isAway).toBe(true);
});

test('a receiver whose clock is an hour ahead marks no participant as away', () => {
  const poseMessageCache = createPoseMessageCache();

  poseMessageCache.receiveMessage(
    {...POSE_MESSAGE, savedAt: Date.now() - 3_600_000},
    -3_600_000,
  );

  expect(poseMessageCache.getPresence('guest').isAway).toBe(false);
});

test('the common copy of a message does not erase its restricted pointer', () => {
  const poseMessageCache = createPoseMessageCache();
  const pointer = {x: 1, y: 2, z: 3};

  poseMessageCache.receiveMessage({...POSE_MESSAGE, savedAt: 5, pointer}, 0);
  poseMessageCache.receiveMessage(
    {...POSE_MESSAGE, savedAt: 5, pointer: null},
    0,
  );

  expect(poseMessageCache.getMessage('guest').pointer).toEqual(pointer);
});
