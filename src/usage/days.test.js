import { addDays } from '../calendar/dates';
import { isFullyRecorded, nextReadNumber, unsettleAfter, withRead } from './days';

const TODAY = '2027-04-10';
const ago = (days) => addDays(TODAY, -days);

function day(bytes, readNumber = 1, more = {}) {
  return { bytes, zone: 'UTC', readAt: 1000, readNumber, settled: true, ...more };
}

function daysUpTo(last, count, bytes) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [addDays(last, -index), day(bytes)]),
  );
}

test('reads are numbered by a counter, whatever the clock said', () => {
  expect(nextReadNumber({})).toBe(1);
  expect(nextReadNumber({ [ago(1)]: day(0, 7, { readAt: 1 }), [TODAY]: day(0, 3) })).toBe(8);
});

describe('Android’s forgetting', () => {
  const afterReading = (bytes, date, days) =>
    withRead(days, { [date]: day(bytes, 9) }, TODAY)[date];

  test('a read lowers a day 80 days old, but not one 81 days old', () => {
    expect(afterReading(0, ago(80), { [ago(80)]: day(500) }).bytes).toBe(0);
    expect(afterReading(0, ago(81), { [ago(81)]: day(500) }).bytes).toBe(500);
  });

  test('a read raises a day of any age', () => {
    expect(afterReading(600, ago(85), { [ago(85)]: day(500) }).bytes).toBe(600);
  });

  test('a day more than 80 days before the newest usage is not lowered', () => {
    const kept = { [ago(1)]: day(500) };
    expect(afterReading(0, ago(1), { ...kept, [ago(-80)]: day(1, 2) }).bytes).toBe(500);
    expect(afterReading(0, ago(1), { ...kept, [ago(-79)]: day(1, 2) }).bytes).toBe(0);
    expect(afterReading(0, ago(1), { ...kept, [ago(-80)]: day(0, 2) }).bytes).toBe(0);
  });

  test('usage under a wrong clock does not freeze the days that were read after it', () => {
    const days = { [ago(-1000)]: day(1, 2), [ago(1)]: day(500, 3) };
    expect(afterReading(400, ago(1), days).bytes).toBe(400);
  });

  describe('an old zero', () => {
    const range = { start: ago(100), end: ago(99) };
    const earlierUsage = { [ago(200)]: day(500) };
    const readLate = (days) => withRead(days, { [ago(100)]: day(0, 9) }, TODAY);

    test('is no record if it was first read too late, however often it is read again', () => {
      expect(isFullyRecorded(readLate(earlierUsage), range)).toBe(false);
      expect(isFullyRecorded(readLate(readLate(earlierUsage)), range)).toBe(false);
    });

    test('stays a record if it was settled in time', () => {
      expect(isFullyRecorded(readLate({ ...earlierUsage, [ago(100)]: day(0) }), range)).toBe(true);
    });
  });
});

describe('what is kept', () => {
  test('the newest 762 days with usage are kept', () => {
    const days = withRead(daysUpTo(ago(1), 762, 5), { [TODAY]: day(5) }, TODAY);
    expect(days).toEqual(daysUpTo(TODAY, 762, 5));
  });

  test('neither a clock years ahead nor its idle days push any of them out', () => {
    const history = daysUpTo(TODAY, 762, 5);
    expect(withRead(history, daysUpTo('2030-04-10', 81, 0), '2030-04-10')).toMatchObject(history);
  });
});

test('a clock set back unsettles exactly the days that were read later than the new time', () => {
  const days = { [ago(2)]: day(5), [ago(1)]: day(6, 2, { readAt: 1001 }) };
  expect(unsettleAfter(days, 1000)).toMatchObject({
    [ago(2)]: { bytes: 5, settled: true },
    [ago(1)]: { bytes: 6, settled: false },
  });
  expect(unsettleAfter(days, 1001)).toBe(days);
});
