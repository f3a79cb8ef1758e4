import { MB } from '../amounts/units';
import { cycleBefore, cycleOn } from '../calendar/cycle';
import { contains, type DateRange, type LocalDate } from '../calendar/dates';
import { latestIn, withCarried } from '../plan/entries';
import type { Plan, PlanChange } from '../plan/plan';
import { isFullyRecorded, type Days } from '../usage/days';
import { dailyUseOf, totalUseOf } from './cycleUse';

/** What the cycle before left unused, or null if its usage is not all on record. */
export function unusedBefore(plan: Plan, days: Days, cycle: DateRange): number | null {
  const last = cycleBefore(plan, cycle);
  if (!isFullyRecorded(days, last)) return null;
  const { amountBytes, earlierAmounts, setUpOn } = plan;
  const atRenewal =
    earlierAmounts.find(({ until }) => contains(cycle, until))?.bytes ?? amountBytes;
  // In the cycle of Setup, an edit may as well correct a typing slip, so the smaller amount counts.
  const amount = cycle.start <= setUpOn ? Math.min(atRenewal, amountBytes) : atRenewal;
  return Math.max(0, amount - totalUseOf(dailyUseOf(plan, days, last)));
}

export function carriedInto(plan: Plan, days: Days, cycle: DateRange): number {
  if (!plan.rollover) return 0;
  const override = latestIn(plan.carriedOverrides, cycle);
  return override?.bytes ?? unusedBefore(plan, days, cycle) ?? 0;
}

/** Pins what is carried, in whole MB, where a change would leave the last cycle's use untrue. */
function pinCarried(plan: Plan, today: LocalDate, bytes: number): PlanChange {
  return plan.rollover ? withCarried(plan, today, Math.floor(bytes / MB) * MB) : {};
}

/** A new free list clears the last cycle's carrier match, which knew better than the counters. */
export function withFreeApps(
  plan: Plan,
  days: Days,
  today: LocalDate,
  freeApps: Plan['freeApps'],
): PlanChange {
  const cycle = cycleOn(plan, today);
  const wasMatched = latestIn(plan.carrierMatches, cycleBefore(plan, cycle));
  return { freeApps, ...(wasMatched && pinCarried(plan, today, carriedInto(plan, days, cycle))) };
}

/** Moving the date redraws the earlier cycles too, so what rolls over is taken from the real pack. */
export function withPackRenewed(plan: Plan, days: Days, today: LocalDate): PlanChange {
  const pack = plan.pack && { ...plan.pack, renewsOn: today, confirmedOn: today };
  const cycle = cycleOn(plan, today);
  if (!plan.pack || cycle.start === today) return { pack };

  const ifEarly = Math.max(0, plan.amountBytes - totalUseOf(dailyUseOf(plan, days, cycle)));
  const ifLate = plan.pack.confirmedOn < cycle.start ? carriedInto(plan, days, cycle) : ifEarly;
  return { pack, ...pinCarried({ ...plan, pack }, today, Math.min(ifEarly, ifLate)) };
}
