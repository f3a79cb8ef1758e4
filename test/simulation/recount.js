// The budget's rules, worked out plainly from raw traffic. It shares no code with the app.

import { cycleAround, dayAt, dayOf, daysFrom } from './calendar';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const bytesOf = (entries) => sum(entries.map(({ bytes }) => bytes));

export const dated = (entries, first, last) =>
  entries.filter(({ date }) => dayOf(date) >= first && dayOf(date) <= last);

/** Gives any day's mobile total, and the free apps' part of it. */
export function countTraffic(traffic, zone, freeApps = []) {
  const counts = new Map();
  const countOn = (day) => counts.get(day) ?? { total: 0, free: 0 };
  for (const { ms, bytes, network, app } of traffic) {
    if (network === 'wifi') continue;
    const day = dayAt(ms, zone);
    const { total, free } = countOn(day);
    const isFree = freeApps.some(({ packageName }) => packageName === app?.packageName);
    counts.set(day, { total: total + bytes, free: isFree ? free + bytes : free });
  }
  return countOn;
}

export function barsOf(countOn, first, last) {
  return daysFrom(first, last).map((day) => Math.max(0, countOn(day).total - countOn(day).free));
}

/** What counts against the plan in a cycle before `day`, and on it. */
function usedBy(plan, countOn, first, day) {
  const bars = barsOf(countOn, first, day);
  const match = dated(plan.carrierMatches, first, day).at(-1);
  if (!match) return { before: sum(bars.slice(0, -1)), on: bars.at(-1) };

  const since = bars.splice(dayOf(match.date) - first);
  const corrected = sum(bars) + match.gapBytes;
  if (corrected < 0) since[0] = Math.max(0, since[0] + corrected);
  return { before: Math.max(0, corrected) + sum(since.slice(0, -1)), on: since.at(-1) };
}

function carriedInto(plan, countOn, cycle, isLastCycleOnRecord) {
  if (!plan.rollover) return 0;
  const overwritten = dated(plan.carriedOverrides, cycle.first, cycle.last).at(-1);
  if (overwritten) return overwritten.bytes;
  if (!isLastCycleOnRecord) return 0;

  const replaced = plan.earlierAmounts.find(
    ({ until }) => dayOf(until) >= cycle.first && dayOf(until) <= cycle.last,
  );
  const inForce = replaced?.bytes ?? plan.amountBytes;
  // No amount is known from before Setup, and in doubt the app promises less.
  const endedBeforeSetup = cycle.first <= dayOf(plan.setUpOn);
  const amount = endedBeforeSetup ? Math.min(inForce, plan.amountBytes) : inForce;

  const { first, last } = cycleAround(plan, cycle.first - 1);
  const { before, on } = usedBy(plan, countOn, first, last);
  return Math.max(0, amount - before - on);
}

export function recount(plan, countOn, today, isLastCycleOnRecord) {
  const { first, last } = cycleAround(plan, today);
  const daysLeftOn = (day) => last - day + 1;
  const length = daysLeftOn(first);

  const { before, on: usedToday } = usedBy(plan, countOn, first, today);
  const carried = carriedInto(plan, countOn, { first, last }, isLastCycleOnRecord);
  const reserve = Math.round((plan.amountBytes * plan.reservePercent) / 100);
  const allowance = plan.amountBytes + carried + bytesOf(dated(plan.topUps, first, today));

  const fixedTarget = (day) =>
    (plan.amountBytes + carried - reserve) / length +
    sum(dated(plan.topUps, first, day).map(({ date, bytes }) => bytes / daysLeftOn(dayOf(date))));

  function adaptiveTarget() {
    const pool = Math.max(0, allowance - reserve - before);
    const extras = bytesOf(dated(plan.bigDays, today, last));
    const scale = extras > pool ? pool / extras : 1;
    const own = bytesOf(dated(plan.bigDays, today, today));
    return (pool - extras * scale) / daysLeftOn(today) + own * scale;
  }

  const target = plan.mode === 'fixed' ? fixedTarget(today) : adaptiveTarget();
  const cycleUsed = before + usedToday;
  return {
    usedToday,
    cycleUsed,
    carried,
    daysLeft: daysLeftOn(today),
    target,
    leftToday: target - usedToday,
    cycleLeft: allowance - cycleUsed,
    pace: cycleUsed - sum(daysFrom(first, today).map(fixedTarget)),
    estimate: (cycleUsed / (today - first + 1)) * length,
    bars: barsOf(countOn, first, today).join(),
  };
}
