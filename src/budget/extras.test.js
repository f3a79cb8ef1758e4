import { budgetWith, daysWith, entry, noonOf, planWith } from '../../test/support/engine';
import { GB } from '../amounts/units';
import { changePlan, clearsCarrierMatch } from '../plan/changePlan';
import { withCarried } from '../plan/entries';
import { budgetOf } from './budget';
import { matchCarrier } from './carrierMatch';
import { bigDayOutlook } from './preview';
import { withFreeApps, withPackRenewed } from './rollover';

const gb = (bytes) => Number((bytes / GB).toFixed(4));
const target = (...args) => gb(budgetWith(...args).today.targetBytes);
const freeApps = [{ packageName: 'example.chat', label: 'Chatter' }];

describe('a pack that renews every N days', () => {
  const plan = {
    amountBytes: 14 * GB,
    pack: { days: 28, renewsOn: '2027-03-10', confirmedOn: '2027-03-10' },
  };

  test('is shared over its own length, and starts afresh after it', () => {
    expect(target(plan, { '2027-03-20': 13 }, '2027-04-06')).toBe(1);
    expect(target(plan, { '2027-03-20': 13 }, '2027-04-07')).toBe(0.5);
    expect(target({ ...plan, mode: 'fixed' }, { '2027-03-20': 13 }, '2027-04-06')).toBe(0.5);
  });

  test('of one day gives its whole amount every day', () => {
    expect(
      target({ ...plan, pack: { ...plan.pack, days: 1 } }, { '2027-04-05': 9 }, '2027-04-06'),
    ).toBe(14);
  });
});

describe('a top-up', () => {
  const topUps = [entry(1, '2027-04-21', 5)];
  const usage = { '2027-04-02': 19, '2027-04-20': 1 };

  test('counts from its date to the end of that cycle', () => {
    expect(target({ topUps }, usage, '2027-04-20')).toBe(1);
    expect(target({ topUps }, usage, '2027-04-21')).toBe(1.5);
    expect(gb(budgetWith({ topUps }, usage, '2027-04-21').cycleLeftBytes)).toBe(15);
    expect(gb(budgetWith({ topUps }, usage, '2027-05-01').allowanceBytes)).toBe(30);
  });

  test('is spread over the days left on its date in fixed mode, and in the even pace', () => {
    expect(target({ topUps, mode: 'fixed' }, usage, '2027-04-25')).toBe(1.5);
    expect(gb(budgetWith({ topUps }, usage, '2027-04-22').evenShareBytes)).toBe(23);
  });

  test('goes with its date when the renewal day is edited', () => {
    expect(gb(budgetWith({ topUps, renewalDay: 15 }, usage, '2027-05-02').allowanceBytes)).toBe(35);
    expect(gb(budgetWith({ topUps, renewalDay: 22 }, usage, '2027-04-23').allowanceBytes)).toBe(30);
  });
});

describe('rollover', () => {
  const plan = planWith({ rollover: true });
  const carried = (edited, usage, today = '2027-04-01') =>
    gb(budgetOf(edited, daysWith(usage), today).carriedBytes);

  test('adds what the last cycle left, in both modes', () => {
    expect(target({ rollover: true }, { '2027-03-01': 15 }, '2027-04-16')).toBe(3);
    expect(target({ rollover: true, mode: 'fixed' }, { '2027-03-01': 15 }, '2027-04-16')).toBe(1.5);
  });

  test('lasts one cycle, and is never negative', () => {
    expect(carried(plan, { '2027-03-01': 15, '2027-04-09': 28 }, '2027-05-01')).toBe(2);
    expect(carried(plan, { '2027-03-01': 45 })).toBe(0);
  });

  test('is nothing unless the records cover all of the last cycle', () => {
    expect(carried(plan, { '2027-03-02': 15 })).toBe(0);
    const days = daysWith({ '2027-03-01': 15 });
    delete days['2027-03-20'];
    expect(budgetOf(plan, days, '2027-04-01').carriedBytes).toBe(0);
  });

  test('goes by the amount that was in force when the last cycle ended', () => {
    const raisedOn = (date) => changePlan(plan, { amountBytes: 60 * GB }, noonOf(date));
    expect(carried(raisedOn('2027-04-01'), { '2027-03-01': 15 })).toBe(15);
    expect(carried(raisedOn('2027-03-31'), { '2027-03-01': 15 })).toBe(45);
  });

  test('goes by today’s amount after an edit that was made under a wrong, later clock', () => {
    const lowered = changePlan(plan, { amountBytes: 10 * GB }, noonOf('2027-06-11'));
    expect(carried(lowered, { '2027-04-01': 1 }, '2027-05-02')).toBe(9);
  });

  test('does not carry an amount that was mistyped at setup', () => {
    const mistyped = { ...plan, amountBytes: 300 * GB, setUpOn: '2027-04-01' };
    const corrected = changePlan(mistyped, { amountBytes: 30 * GB }, noonOf('2027-04-01'));
    expect(carried(corrected, { '2027-03-01': 15 })).toBe(15);
  });

  test('is worked out anew when the renewal day is edited', () => {
    const moved = changePlan(plan, { renewalDay: 10 }, noonOf('2027-04-12'));
    expect(carried(moved, { '2027-03-01': 15, '2027-04-05': 4 }, '2027-04-12')).toBe(26);
  });

  test.each([
    ['late', '2027-04-21'],
    ['early', '2027-04-10'],
  ])('is what the real pack left when the next one is paid for %s', (_, today) => {
    const prepaid = {
      ...plan,
      pack: { days: 28, renewsOn: '2027-03-20', confirmedOn: '2027-03-20' },
    };
    const usage = { '2027-03-01': 1, '2027-03-15': 9, '2027-03-21': 28 };
    const change = withPackRenewed(prepaid, daysWith(usage), today);
    expect(carried(changePlan(prepaid, change, noonOf(today)), usage, today)).toBe(2);
  });

  test('keeps to what the carrier said last cycle when the free apps change', () => {
    const match = { ...entry(1, '2027-03-30', 2), figure: 'left', gapBytes: 18 * GB };
    const matched = { ...plan, carrierMatches: [match] };
    const usage = { '2027-03-01': [10, 1] };
    const change = withFreeApps(matched, daysWith(usage), '2027-04-03', freeApps);
    expect(
      clearsCarrierMatch(matched, change, changePlan(matched, change, noonOf('2027-04-03'))),
    ).toBe(true);
    expect(carried(changePlan(matched, change, noonOf('2027-04-03')), usage, '2027-04-03')).toBe(2);
  });

  test('can be overwritten, for this cycle only', () => {
    const own = changePlan(plan, withCarried(plan, '2027-04-05', 3 * GB), noonOf('2027-04-05'));
    expect(carried(own, { '2027-03-01': 15 }, '2027-04-30')).toBe(3);
    expect(carried(own, { '2027-03-01': 15, '2027-04-09': 20 }, '2027-05-01')).toBe(10);
  });
});

describe('free apps', () => {
  const usage = { '2027-04-02': [25, 5], '2027-04-03': [1, 4], '2027-04-21': [0.75, 0.5] };

  test('come off each day’s total, but never below zero', () => {
    const budget = budgetWith({ freeApps }, usage, '2027-04-21');
    expect([budget.today.targetBytes, budget.usedTodayBytes, budget.usedBytes].map(gb)).toEqual([
      1, 0.25, 20.25,
    ]);
    expect(
      gb(
        budgetWith({ freeApps, mode: 'fixed', renewalDay: 21 }, usage, '2027-04-21').leftTodayBytes,
      ),
    ).toBe(0.75);
  });

  test('leave more to roll over', () => {
    expect(
      gb(
        budgetWith({ freeApps, rollover: true }, { '2027-03-01': [25, 5] }, '2027-04-01')
          .carriedBytes,
      ),
    ).toBe(10);
  });

  test('leave no trace once the list is empty', () => {
    expect(gb(budgetWith({}, usage, '2027-04-21').usedBytes)).toBe(26.75);
  });
});

describe('a carrier match', () => {
  const days = daysWith({ '2027-04-02': 10, '2027-04-21': 2, '2027-04-22': 1 });
  function matched(figure, gigabytes, plan = planWith()) {
    const { value } = matchCarrier(
      budgetOf(plan, days, '2027-04-21'),
      figure,
      Math.round(gigabytes * GB),
    );
    return changePlan(plan, value, noonOf('2027-04-21'));
  }
  const figures = (plan, today = '2027-04-21') => {
    const budget = budgetOf(plan, days, today);
    return [
      budget.usedBytes,
      budget.usedTodayBytes,
      budget.today.bytes,
      budget.today.targetBytes,
    ].map(gb);
  };

  test('counts its gap as use before that day, and in no bar', () => {
    expect(figures(matched('left', 8))).toEqual([22, 2, 2, 1]);
    expect(figures(matched('used', 22))).toEqual([22, 2, 2, 1]);
  });

  test('takes off that day what the earlier days cannot give', () => {
    expect(figures(matched('used', 0.5))).toEqual([0.5, 0.5, 2, 3]);
    expect(figures(matched('used', 0.3), '2027-04-22')).toEqual([1.3, 1, 1, 3.3]);
  });

  test('replaces an earlier match, and does not build on it', () => {
    const again = matched('left', 13, matched('left', 8));
    expect([again.carrierMatches.length, figures(again)[0]]).toEqual([1, 17]);
  });

  test('outlives a change of mode, ends with its cycle, and counts towards rollover', () => {
    const fixed = changePlan(matched('left', 8), { mode: 'fixed' }, noonOf('2027-04-22'));
    expect(figures(fixed, '2027-04-22')).toEqual([23, 1, 1, 1]);

    const rolling = changePlan(fixed, { rollover: true }, noonOf('2027-05-01'));
    const may = budgetOf(rolling, { ...days, '2027-03-31': { bytes: 1 } }, '2027-05-01');
    expect([may.usedBytes, may.carriedBytes].map(gb)).toEqual([0, 7]);
  });

  test('cannot leave more than the cycle’s allowance', () => {
    const budget = budgetOf(planWith(), days, '2027-04-21');
    expect(matchCarrier(budget, 'left', 30 * GB + 1)).toEqual({ problem: 'moreThanAllowance' });
  });
});

describe('a reserve', () => {
  test('is kept out of both targets in every cycle, but still counts as left', () => {
    expect(target({ reservePercent: 10 }, { '2027-04-02': 17 }, '2027-04-21')).toBe(1);
    expect(target({ reservePercent: 10, mode: 'fixed' }, {}, '2027-04-21')).toBe(0.9);
    expect(target({ reservePercent: 10, renewalDay: 21 }, { '2027-04-02': 17 }, '2027-04-21')).toBe(
      0.9,
    );
    const dipped = budgetWith({ reservePercent: 10 }, { '2027-04-02': 28 }, '2027-04-21');
    expect([dipped.today.targetBytes, dipped.cycleLeftBytes].map(gb)).toEqual([0, 2]);
  });
});

describe('a big day', () => {
  const bigDays = [entry(1, '2027-04-26', 5)];

  test('lowers the days before it, and gets what they gave up', () => {
    const budget = budgetWith({ bigDays }, { '2027-04-02': 20 }, '2027-04-21');
    expect(gb(budget.today.targetBytes)).toBe(0.5);
    expect(bigDayOutlook(budget, '2027-04-26')).toEqual({
      ordinaryBytes: 0.5 * GB,
      bigDayBytes: 5.5 * GB,
    });
    expect(target({ bigDays }, { '2027-04-02': 22.5 }, '2027-04-26')).toBe(5.5);
  });

  test('gives back what it did not use', () => {
    expect(target({ bigDays }, { '2027-04-02': 22 }, '2027-04-27')).toBe(2);
  });

  test('is scaled down with the others when too little is left', () => {
    const two = [...bigDays, entry(2, '2027-04-28', 15)];
    expect(target({ bigDays: two }, { '2027-04-02': 26 }, '2027-04-25')).toBe(0);
    expect(target({ bigDays: two }, { '2027-04-02': 26 }, '2027-04-26')).toBe(1);
  });

  test('has no effect in fixed mode, or from another cycle', () => {
    expect(target({ bigDays, mode: 'fixed' }, {}, '2027-04-26')).toBe(1);
    expect(target({ bigDays, renewalDay: 26 }, { '2027-04-02': 20 }, '2027-04-21')).toBe(2);
  });
});

test('all seven extras make one sum, and only the lasting ones outlive the renewal', () => {
  const plan = {
    amountBytes: 20 * GB,
    pack: { days: 28, renewsOn: '2027-04-03', confirmedOn: '2027-04-03' },
    rollover: true,
    reservePercent: 10,
    freeApps,
    topUps: [entry(1, '2027-04-10', 3)],
    bigDays: [entry(2, '2027-04-21', 1), entry(3, '2027-04-25', 3)],
    carrierMatches: [{ ...entry(4, '2027-04-15', 11), figure: 'used', gapBytes: GB }],
  };
  const usage = { '2027-03-06': 16, '2027-04-05': [12, 2] };

  const { terms, targetBytes } = budgetWith(plan, usage, '2027-04-21').today;
  expect(Object.values(terms).map(gb)).toEqual([20, 4, 3, -2, -12, 2, -1, 0, -4]);
  expect(gb(targetBytes)).toBe(10 / 10 + 1);
  expect(budgetWith(plan, usage, '2027-05-01').today.targetBytes).toBe(((20 + 9 - 2) * GB) / 28);
});
