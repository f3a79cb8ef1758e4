import * as fc from 'fast-check';

import { noonOf, planWith } from '../../test/support/engine';
import { GB, LIMIT_BYTES } from '../amounts/units';
import { cycleBefore, cycleOn } from '../calendar/cycle';
import { addDays, datesIn } from '../calendar/dates';
import { changePlan } from '../plan/changePlan';
import { budgetOf } from './budget';
import { matchCarrier } from './carrierMatch';

const share = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);
const dated = fc.array(fc.tuple(share, share), { maxLength: 3 });
const pick = (items, fraction) => items[Math.round(fraction * (items.length - 1))];
const renewsOn = '2027-01-15';

/** A plan with any mix of extras, one of its cycles, usage on every day of it, and a day in it. */
const anyCycle = fc
  .record({
    amountBytes: fc.oneof(fc.integer({ min: 1, max: 50 * GB }), fc.constant(LIMIT_BYTES)),
    renewalDay: fc.integer({ min: 1, max: 31 }),
    pack: fc.option(
      fc.integer({ min: 1, max: 90 }).map((days) => ({ days, renewsOn, confirmedOn: renewsOn })),
      { freq: 2 },
    ),
    mode: fc.constantFrom('adaptive', 'fixed'),
    rollover: fc.boolean(),
    reservePercent: fc.integer({ min: 0, max: 50 }),
    freeApps: fc.constantFrom([], [{ packageName: 'example.chat', label: 'Chatter' }]),
    topUps: dated,
    bigDays: dated,
    use: fc.array(share, { minLength: 3, maxLength: 7 }),
    when: share,
  })
  .map(({ topUps, bigDays, use, when, ...fields }) => {
    const part = (fraction) => Math.round(fields.amountBytes * fraction);
    const today = addDays('2027-01-01', Math.round(when * 500));
    const cycle = cycleOn(fields, today);
    const dates = datesIn(cycle);
    const entries = (list) =>
      list.map(([at, size], id) => ({ id, date: pick(dates, at), bytes: part(size) }));
    const bytesOn = (index) => part((3 * use[index % use.length]) / dates.length);
    const days = Object.fromEntries(
      dates.map((date, index) => [
        date,
        { bytes: bytesOn(index), free: { bytes: bytesOn(index + 1) >>> 1 } },
      ]),
    );
    for (const date of datesIn(cycleBefore(fields, cycle))) days[date] = { bytes: 1 + bytesOn(0) };
    const plan = planWith({ ...fields, topUps: entries(topUps), bigDays: entries(bigDays) });
    return { plan, days, dates, today };
  });

function afterMatch(plan, days, today, figure, bytes) {
  const { value } = matchCarrier(budgetOf(plan, days, today), figure, Math.round(bytes));
  return changePlan(plan, value, noonOf(today));
}

test('today’s use never moves today’s target', () => {
  fc.assert(
    fc.property(anyCycle, fc.nat(), ({ plan, days, today }, bytes) => {
      const busier = { ...days, [today]: { bytes } };
      expect(budgetOf(plan, busier, today).today.targetBytes).toBe(
        budgetOf(plan, days, today).today.targetBytes,
      );
    }),
  );
});

test('following the adaptive target lands exactly on the plan', () => {
  fc.assert(
    fc.property(anyCycle, ({ plan: { amountBytes, renewalDay }, today }) => {
      const plan = planWith({ amountBytes, renewalDay });
      const days = {};
      for (const date of datesIn(cycleOn(plan, today))) {
        days[date] = { bytes: budgetOf(plan, days, date).leftTodayBytes };
      }
      expect(Object.values(days).reduce((sum, day) => sum + day.bytes, 0)).toBe(amountBytes);
    }),
    { numRuns: 60 },
  );
});

test('following the adaptive target leaves exactly the reserve, whatever extras are on', () => {
  fc.assert(
    fc.property(
      anyCycle,
      fc.option(share),
      ({ plan: given, days: recorded, dates, today }, matchShare) => {
        let plan = { ...given, mode: 'adaptive' };
        const days = { ...recorded };
        const reserve = Math.round((plan.amountBytes * plan.reservePercent) / 100);

        for (const date of dates) {
          const free = plan.freeApps.length > 0 ? days[date].free : { bytes: 0 };
          days[date] = { bytes: 0 };
          if (date === today && matchShare !== null) {
            const spendable = budgetOf(plan, days, date).allowanceBytes - reserve;
            plan = afterMatch(plan, days, date, 'left', reserve + spendable * matchShare);
          }
          days[date] = { bytes: budgetOf(plan, days, date).leftTodayBytes + free.bytes, free };
        }
        expect(budgetOf(plan, days, dates.at(-1)).cycleLeftBytes).toBe(reserve);
      },
    ),
    { numRuns: 60 },
  );
});

test('right after a carrier match, the cycle shows what was typed', () => {
  fc.assert(
    fc.property(anyCycle, share, ({ plan, days, today }, fraction) => {
      const typed = Math.round(budgetOf(plan, days, today).allowanceBytes * fraction);
      const left = afterMatch(plan, days, today, 'left', typed);
      expect(budgetOf(left, days, today).cycleLeftBytes).toBe(typed);
      expect(
        budgetOf(afterMatch(left, days, today, 'used', 2 * typed), days, today).usedBytes,
      ).toBe(2 * typed);
    }),
  );
});

test('no target is negative or NaN, and what went before it is the total of the day before', () => {
  fc.assert(
    fc.property(anyCycle, share, ({ plan: given, days, dates, today }, fraction) => {
      const plan = afterMatch(given, days, today, 'used', 2 * given.amountBytes * fraction ** 4);
      const { ledgerDays, usedBytes, today: last } = budgetOf(plan, days, dates.at(-1));
      expect(
        ledgerDays.filter((day) => !(day.targetBytes >= 0 && day.targetBytes < Infinity)),
      ).toEqual([]);
      if (plan.mode === 'adaptive') {
        expect(last.usedBytes - last.terms.used - last.terms.free - last.terms.carrier).toBe(
          usedBytes,
        );
      }
    }),
  );
});
