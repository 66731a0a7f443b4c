import {CAD_PROXY_RATE_LIMIT, createRateLimiter} from './rateLimit.js';

const TEST_LIMIT = {burstCallCount: 3, callsPerSecond: 2};

/** Returns the errors of `callCount` calls at `nowMs`. */
function listRefusals(countCall, {callCount, nowMs = 0, callerKey = 'u1'}) {
  return Array.from({length: callCount}).flatMap(() => {
    try {
      countCall(callerKey, nowMs);
      return [];
    } catch (error) {
      return [error];
    }
  });
}

function createExhaustedLimiter() {
  const countCall = createRateLimiter(TEST_LIMIT);
  listRefusals(countCall, {callCount: 100});
  return countCall;
}

test('refuses the first call after the burst, with retryAfterMs', () => {
  const refusals = listRefusals(createRateLimiter(TEST_LIMIT), {callCount: 4});
  expect(refusals).toMatchObject([
    {code: 'request/rate-limited', details: {retryAfterMs: 5000}},
  ]);
});

test('counts each caller separately', () => {
  expect(
    listRefusals(createExhaustedLimiter(), {callCount: 3, callerKey: 'u2'}),
  ).toEqual([]);
});

test('refills at callsPerSecond', () => {
  expect(
    listRefusals(createExhaustedLimiter(), {callCount: 3, nowMs: 1000}),
  ).toHaveLength(1);
});

test('refills no further than burstCallCount', () => {
  expect(
    listRefusals(createExhaustedLimiter(), {callCount: 5, nowMs: 60_000}),
  ).toHaveLength(2);
});

test('cadProxy admits four 480-studio models at once and an hour of checks', () => {
  const countCall = createRateLimiter(CAD_PROXY_RATE_LIMIT);
  // A manifest, then geometry, full detail and decals for each studio.
  const refusals = listRefusals(countCall, {callCount: 4 * (1 + 480 * 3)});
  for (let nowMs = 0; nowMs < 3_600_000; nowMs += 5000) {
    refusals.push(...listRefusals(countCall, {callCount: 4, nowMs}));
  }
  expect(refusals).toEqual([]);
});
