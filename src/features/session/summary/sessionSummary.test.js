import {
  createSummary,
  filterSessionThreads,
  getEndTime,
} from './sessionSummary';

const HOUR_MS = 3_600_000;
const SUMMARY = {
  startedAt: 1000,
  exitedAt: 5000,
  unsentCommentIds: [],
  unsentResolvedThreadIds: [],
};

function filterIds(threads, summaryFields) {
  const {opened, resolved} = filterSessionThreads(
    threads,
    {...SUMMARY, ...summaryFields},
    2000,
  );
  return {
    opened: opened.map(({id}) => id),
    resolved: resolved.map(({id}) => id),
  };
}

test('lists the threads opened or resolved between the start and the end', () => {
  expect(
    filterIds([
      {id: 'earlier', createdAt: 500, resolution: {resolvedAt: 900}},
      {id: 'closed', createdAt: 500, resolution: {resolvedAt: 1500}},
      {id: 'both', createdAt: 1200, resolution: {resolvedAt: 1500}},
      {id: 'new', createdAt: 1300, resolution: {resolvedAt: 2500}},
      {id: 'later', createdAt: 2100, resolution: null},
    ]),
  ).toEqual({opened: ['both', 'new'], resolved: ['closed', 'both']});
});

test('lists what was unsent at the exit and is dated after the end', () => {
  const thread = {
    id: 'uuid',
    cadCommentId: 'cad',
    createdAt: 9000,
    resolution: {resolvedAt: 9001},
  };
  expect(
    filterIds([thread], {
      unsentCommentIds: ['uuid'],
      unsentResolvedThreadIds: ['cad'],
    }),
  ).toEqual({
    opened: ['uuid'],
    resolved: ['uuid'],
  });
});

test.each([
  ['the server’s time', {}, 3000, 3000],
  ['the exit without one', {}, null, 5000],
  [
    'the expiry at the latest',
    {exitedAt: 30 * HOUR_MS},
    30 * HOUR_MS,
    1000 + 8 * HOUR_MS,
  ],
])('the end is %s', (_title, fields, serverEndedAt, expected) => {
  expect(getEndTime({...SUMMARY, ...fields}, serverEndedAt)).toBe(expected);
});

test('the exit is on the server’s clock, whatever the phone’s shows', () => {
  jest.useFakeTimers({now: 500 * HOUR_MS});
  const membership = {startedAt: 1000, expiresAt: 507 * HOUR_MS};

  expect(createSummary(membership, []).exitedAt).toBe(1000 + HOUR_MS);
});
