import {formatCommentTime} from './formatCommentTime';

test.each([
  ['2026-03-10T09:05', '09:05'],
  ['2026-03-09T23:59', 'Yesterday 23:59'],
  ['2026-01-12T10:00', '12 Jan'],
  ['2025-12-31T10:00', '31 Dec 2025'],
])('on 10 March 2026, %s reads "%s"', (localTime, expected) => {
  jest.useFakeTimers({now: new Date('2026-03-10T10:42')});
  expect(formatCommentTime(Date.parse(localTime))).toBe(expected);
});
