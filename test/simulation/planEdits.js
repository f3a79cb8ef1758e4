import { cycleAround, dateOf } from './calendar';
import { barsOf, countTraffic, dated } from './recount';
import { APPS, MB } from './traffic';

const anAmount = (dice) => dice.pick([50, 3000, 10_240, 15_000, 30_720, 100_000]) * MB;
const aRenewalDay = (dice) => dice.between(dice.chance(0.3) ? 28 : 1, 31);
const aMode = (dice) => dice.pick(['adaptive', 'adaptive', 'fixed']);

export const firstPlan = ({ dice }) => ({
  amountBytes: anAmount(dice),
  displayUnit: dice.pick(['MB', 'GB']),
  renewalDay: aRenewalDay(dice),
  mode: aMode(dice),
});

function anEntry({ dice, log }, first, last = first) {
  const date = dateOf(dice.between(first, last));
  return { id: log.length, date, bytes: dice.between(1, 4000 * MB) };
}

function outsideThisCycle(life, plan, list) {
  const { first, last } = cycleAround(plan, life.today());
  const inside = dated(plan[list], first, last);
  return plan[list].filter((entry) => !inside.includes(entry));
}

/** Each gives a change that the screens could save. */
export const PLAN_EDITS = {
  amount: ({ dice }) => ({ amountBytes: anAmount(dice) }),
  mode: ({ dice }) => ({ mode: aMode(dice) }),
  'renewal day': ({ dice }) => ({ renewalDay: aRenewalDay(dice), pack: null }),
  rollover: (_, plan) => ({ rollover: !plan.rollover }),
  reserve: ({ dice }) => ({ reservePercent: dice.pick([0, 7, 50]) }),
  'free apps': ({ dice }) => ({
    freeApps: dice.some(APPS, 0.3).map(({ packageName, label }) => ({ packageName, label })),
  }),
  pack({ dice, today }) {
    const days = dice.pick([1, 7, 28, 30, 56, 90]);
    const renewsOn = dateOf(today() + dice.between(-days, days));
    return { pack: { days, renewsOn, confirmedOn: dateOf(today()) } };
  },
  'top-up'(life, plan) {
    const { first, last } = cycleAround(plan, life.today());
    return { topUps: [...life.dice.some(plan.topUps, 0.8), anEntry(life, first, last)] };
  },
  'big day'(life, plan) {
    const { last } = cycleAround(plan, life.today());
    return { bigDays: [...life.dice.some(plan.bigDays, 0.8), anEntry(life, life.today(), last)] };
  },
  'carried amount': (life, plan) => ({
    carriedOverrides: [
      ...outsideThisCycle(life, plan, 'carriedOverrides'),
      ...life.dice.some([anEntry(life, life.today())]),
    ],
  }),
  'carrier match'(life, plan) {
    const countOn = countTraffic(life.traffic, life.zone(), plan.freeApps);
    const bars = barsOf(countOn, cycleAround(plan, life.today()).first, life.today());
    const counted = bars.reduce((total, bar) => total + bar);
    const bytes = Math.round(counted * life.dice.pick([0, 0.5, 0.95, 1.07, 2]));
    const entry = anEntry(life, life.today());
    const match = { ...entry, bytes, figure: 'used', gapBytes: bytes - counted };
    return { carrierMatches: [...outsideThisCycle(life, plan, 'carrierMatches'), match] };
  },
};
