import { entry, noonOf, planWith } from '../../test/support/engine';
import { GB } from '../amounts/units';
import { changePlan, clearsCarrierMatch } from './changePlan';

const earlier = entry(1, '2027-04-05', 1);
const sameDay = entry(2, '2027-04-10', 1);
const match = { ...entry(3, '2027-04-10', 8), figure: 'left', gapBytes: GB };
const topUps = [earlier, sameDay];
const plan = planWith({ topUps, carrierMatches: [match] });

test.each([
  ['the amount', true, { amountBytes: 20 * GB }],
  ['the renewal day', true, { renewalDay: 2 }],
  ['to a pack', true, { pack: { days: 28, renewsOn: '2027-04-01', confirmedOn: '2027-04-12' } }],
  ['rollover', true, { rollover: true }],
  ['the free apps', true, { freeApps: [{ packageName: 'example.chat', label: 'Chatter' }] }],
  ['by a top-up dated earlier', true, { topUps: [...topUps, entry(4, '2027-04-09', 1)] }],
  ['a top-up logged just before it', true, { topUps: [earlier] }],
  ['by a top-up later that day', false, { topUps: [...topUps, entry(4, '2027-04-10', 1)] }],
  ['the mode', false, { mode: 'fixed' }],
  ['the unit', false, { displayUnit: 'MB' }],
  ['the reserve', false, { reservePercent: 7 }],
  ['a big day', false, { bigDays: [entry(4, '2027-04-20', 2)] }],
])('changing %s: clears the carrier match is %s', (_, clears, change) => {
  expect(clearsCarrierMatch(plan, change, changePlan(plan, change, noonOf('2027-04-12')))).toBe(
    clears,
  );
  expect(changePlan(plan, change, noonOf('2027-04-12')).carrierMatches).toEqual(
    clears ? [] : [match],
  );
});

test('removing a match on purpose is not reported as a side effect', () => {
  const change = { carrierMatches: [] };
  expect(clearsCarrierMatch(plan, change, changePlan(plan, change, noonOf('2027-04-12')))).toBe(
    false,
  );
});

test('several edits in a day log only the amount that the day began with', () => {
  const once = changePlan(plan, { amountBytes: 5 * GB }, noonOf('2027-04-12'));
  const twice = changePlan(once, { amountBytes: 50 * GB }, noonOf('2027-04-12'));
  expect(twice).toMatchObject({
    earlierAmounts: [{ until: '2027-04-12', bytes: 30 * GB }],
    createdAt: '2026-01-01T12:00:00.000Z',
    updatedAt: '2027-04-12T12:00:00.000Z',
  });
});

test.each([{ amountBytes: 0 }, { amountBytes: 1.5 }, { renewalDay: 32 }, { reservePercent: 51 }])(
  'a plan with %j is never made',
  (change) => {
    expect(() => changePlan(plan, change, noonOf('2027-04-12'))).toThrow(/Invalid/);
  },
);
