import * as fc from 'fast-check';
import { closedByAbsence } from '../../lock/absence';
import { afterFailure, correctedEnd, NO_FAILURES, secondsBlocked } from '../../lock/lockout';

const afterFailures = (count) =>
  Array.from({ length: count }).reduce((counters) => afterFailure(counters, 0), NO_FAILURES);

test('every fifth wrong code blocks, for 30 s doubling up to 15 minutes', () => {
  const blocks = [4, 5, 6, 10, 15, 20, 25, 30, 35, 6000].map((count) =>
    secondsBlocked(afterFailures(count), 0),
  );
  expect(blocks).toEqual([0, 30, 0, 60, 120, 240, 480, 900, 900, 900]);
});

test('a clock set back leaves the whole block, no more and no less', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 9 }),
    fc.integer({ max: 0 }),
    (round, now) => {
      const counters = afterFailures(round * 5);
      const corrected = { ...counters, lockoutUntil: correctedEnd(counters, now) };
      expect(secondsBlocked(corrected, now)).toBe(secondsBlocked(counters, 0));
    },
  );
  fc.assert(property, { seed: 3 });
});

test.each([
  { seconds: 0, timeout: 0, isErrand: false, closed: { folder: true, app: true } },
  { seconds: 59, timeout: 60, isErrand: false, closed: { folder: true, app: false } },
  { seconds: 60, timeout: 60, isErrand: false, closed: { folder: true, app: true } },
  { seconds: 119, timeout: 0, isErrand: true, closed: { folder: false, app: false } },
  { seconds: 120, timeout: 0, isErrand: true, closed: { folder: true, app: true } },
  { seconds: 200, timeout: 300, isErrand: true, closed: { folder: true, app: false } },
  { seconds: -1, timeout: 300, isErrand: true, closed: { folder: true, app: true } },
])(
  'away for $seconds s with a timeout of $timeout s closes $closed',
  ({ seconds, timeout, isErrand, closed }) => {
    expect(closedByAbsence({ since: 5e6, isErrand }, timeout, 5e6 + seconds * 1000)).toEqual(
      closed,
    );
  },
);
