import {formatRelativeTime} from './formatRelativeTime';

const NOW_MS = Date.parse('2027-01-20T14:00:00');

test.each([
  ['2027-01-20T14:05:00', 'Just now'],
  ['2027-01-20T13:59:30', 'Just now'],
  ['2027-01-20T13:56:00', '4 minutes ago'],
  ['2027-01-20T12:10:00', '1 hour ago'],
  ['2027-01-19T23:00:00', 'Yesterday'],
  ['2027-01-17T18:00:00', '3 days ago'],
  ['2027-01-02T09:00:00', '2 Jan'],
  ['2026-12-12T09:00:00', '12 Dec 2026'],
])('formats %s as "%s"', (localTime, expected) => {
  expect(formatRelativeTime(Date.parse(localTime), NOW_MS)).toBe(expected);
});
