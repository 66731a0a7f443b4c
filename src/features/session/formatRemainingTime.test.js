import {formatRemainingTime} from './formatRemainingTime';

test.each([
  [480, 'Ends in 8 h'],
  [468, 'Ends in 7 h 48 min'],
  [59, 'Ends in 59 min'],
  [0.1, 'Ends in 1 min'],
])('%d minutes read "%s"', (minutes, expected) => {
  expect(formatRemainingTime(minutes * 60_000)).toBe(expected);
});
