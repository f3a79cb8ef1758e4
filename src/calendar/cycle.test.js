import * as fc from 'fast-check';

import { cycleBefore, cycleOn } from './cycle';
import { addDays, isLocalDate, toRanges } from './dates';

const anyDate = fc.integer({ min: 0, max: 3000 }).map((days) => addDays('2024-01-01', days));

test.each([
  [30, '2027-01-30', '2027-01-30', '2027-02-28', 29],
  [30, '2027-02-28', '2027-02-28', '2027-03-30', 30],
  [31, '2028-02-29', '2028-02-29', '2028-03-31', 31],
  [31, '2027-03-30', '2027-02-28', '2027-03-31', 1],
  [28, '2027-12-28', '2027-12-28', '2028-01-28', 31],
  [5, '2027-05-07', '2027-05-05', '2027-06-05', 29],
  [5, '2027-01-04', '2026-12-05', '2027-01-05', 1],
])(
  'with renewal day %i, %s is in the cycle from %s to %s, with %i days left',
  (renewalDay, date, start, end, daysLeft) => {
    expect(cycleOn({ renewalDay }, date)).toMatchObject({ start, end, daysLeft });
  },
);

test.each([
  ['2027-03-10', '2027-03-10', '2027-04-07'],
  ['2027-04-07', '2027-04-07', '2027-05-05'],
  ['2027-03-09', '2027-02-10', '2027-03-10'],
  ['2027-01-13', '2027-01-13', '2027-02-10'],
])('a 28-day pack renewed on Mar 10 puts %s in the cycle from %s to %s', (date, start, end) => {
  const pack = { days: 28, renewsOn: '2027-03-10' };
  expect(cycleOn({ renewalDay: 1, pack }, date)).toMatchObject({ start, end, lengthDays: 28 });
});

function expectTiling(renewal, date) {
  const cycle = cycleOn(renewal, date);
  expect(cycle.start <= date && date < cycle.end).toBe(true);
  expect(cycle.elapsedDays + cycle.daysLeft).toBe(cycle.lengthDays + 1);
  expect(cycleOn(renewal, cycle.start).end).toBe(cycle.end);
  expect(cycleOn(renewal, cycle.end).start).toBe(cycle.end);
  expect(cycleBefore(renewal, cycle).end).toBe(cycle.start);
}

test('cycles tile the calendar for every renewal day', () => {
  fc.assert(
    fc.property(anyDate, (date) => {
      for (let renewalDay = 1; renewalDay <= 31; renewalDay++) expectTiling({ renewalDay }, date);
    }),
    { numRuns: 60 },
  );
});

test('cycles tile the calendar for every pack length', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 90 }), anyDate, anyDate, (days, renewsOn, date) =>
      expectTiling({ renewalDay: 1, pack: { days, renewsOn } }, date),
    ),
  );
});

test('dates that follow one another join into one range', () => {
  expect(toRanges(['2027-02-27', '2027-02-28', '2027-03-01', '2027-03-05'])).toEqual([
    { start: '2027-02-27', end: '2027-03-02' },
    { start: '2027-03-05', end: '2027-03-06' },
  ]);
});

test('only a day that the calendar has is a date', () => {
  expect(['2028-02-29', '2027-02-29', '2027-2-1', 'soon'].filter(isLocalDate)).toEqual([
    '2028-02-29',
  ]);
});
