import { formatClock, formatLength } from '../../src/utils/time';

test.each([
  [0, '0:00'],
  [245_900, '4:05'],
  [3_845_000, '1:04:05'],
])('%i ms is %s on the player', (ms, text) => {
  expect(formatClock(ms)).toBe(text);
});

test.each([
  [10_000, '1 min'],
  [3_590_000, '1 h'],
  [11_100_000, '3 h 5 min'],
])('%i ms is said as %s', (ms, text) => {
  expect(formatLength(ms)).toBe(text);
});
