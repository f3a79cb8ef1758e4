import { budgetWith, english } from '../../test/support/engine';
import { GB, MB } from '../amounts/units';
import { describeBudget, describeTomorrow } from './describe';

const targetOf = (budget) => english.format.amount(budget.today.targetBytes);
const said = (budget) => describeBudget(budget, english);

test('five idle days raise day 6 to 1.2 GB', () => {
  expect(targetOf(budgetWith({}, {}, '2027-04-06'))).toBe('1.2 GB');
});

test('renewal day starts afresh, whatever the cycle before used', () => {
  const budget = budgetWith(
    { amountBytes: 31 * GB, renewalDay: 28 },
    { '2027-12-27': 40 },
    '2027-12-28',
  );
  expect([budget.cycle.lengthDays, targetOf(budget), budget.usedBytes]).toEqual([31, '1.0 GB', 0]);
});

test('today’s use counts once', () => {
  const budget = budgetWith({}, { '2027-04-02': 20, '2027-04-21': 0.5 }, '2027-04-21');
  expect(budget.leftTodayBytes).toBe(512 * MB);
  expect(budget.ringFraction).toBe(0.5);
});

test('usage dated after today is left out', () => {
  expect(budgetWith({}, { '2027-04-20': 9 }, '2027-04-10').usedBytes).toBe(0);
});

test('tomorrow shares what today saves, and pays for what it overspends', () => {
  const saving = budgetWith({}, { '2027-04-02': 19, '2027-04-20': 0.5 }, '2027-04-20');
  expect(saving.tomorrowTargetBytes).toBe(1.05 * GB);
  expect(describeTomorrow(saving, english)).toContain('shared over 10 days');

  const over = budgetWith({}, { '2027-04-02': 19, '2027-04-20': 6 }, '2027-04-20');
  expect(over.tomorrowTargetBytes).toBe(0.5 * GB);
  expect(describeTomorrow(over, english)).toBe('Today’s extra is spread over the 10 days to come.');
});

test('on the last day, tomorrow is the first day of the next cycle', () => {
  const budget = budgetWith({ amountBytes: 31 * GB }, { '2027-04-30': 5 }, '2027-04-30');
  expect(budget.tomorrowTargetBytes).toBe(GB);
});

test.each([
  ['within the target', {}, 9, 0.5, null, 0.5],
  ['exactly on the target', {}, 9, 1, null, 0],
  ['over the target', {}, 9, 2, 'Your plan still has 19.0 GB', 1],
  ['short of a fixed target', { mode: 'fixed' }, 29.75, 0, 'Only 256.0 MB left in your plan', 1],
  ['out of data with a fixed target', { mode: 'fixed' }, 30, 0, 'Plan used up', 1],
  ['out of data', {}, 31, 0, 'Plan used up', 1],
])('someone %s is told so', (_, change, before, today, note, ringFraction) => {
  const budget = budgetWith(change, { '2027-04-02': before, '2027-04-10': today }, '2027-04-10');
  expect([said(budget).note, budget.ringFraction]).toEqual([note, ringFraction]);
});

test.each([
  [9.2, '0.8 GB under pace'],
  [10 + 0.04 / 1024, 'On pace'],
  [10 - 0.04 / 1024, 'On pace'],
  [10 + 0.06 / 1024, '0.1 MB over pace'],
])('%d GB by day 10 of 30 reads “%s”', (gigabytes, text) => {
  expect(said(budgetWith({}, { '2027-04-02': gigabytes }, '2027-04-10')).paceText).toBe(text);
});

test.each([
  [0, null],
  [10, null],
  [10.1, '2027-04-30'],
  [12, '2027-04-25'],
  [29.9, '2027-04-11'],
  [30, null],
])('with %d GB used by day 10, the date on which data runs out is %s', (gigabytes, date) => {
  expect(budgetWith({}, { '2027-04-02': gigabytes }, '2027-04-10').runsOutOn).toBe(date);
});
