import { cycleBefore } from '../calendar/cycle';
import { contains, type DateRange } from '../calendar/dates';
import { entriesIn } from '../plan/entries';
import type { Plan } from '../plan/plan';
import { isFullyRecorded, type Days } from '../usage/days';
import { dailyUseOf, totalUseOf } from './cycleUse';

/** What the cycle before left unused, or null if its usage is not all on record. */
export function unusedBefore(plan: Plan, days: Days, cycle: DateRange): number | null {
  const last = cycleBefore(plan, cycle);
  if (!isFullyRecorded(days, last)) return null;
  const { amountBytes, earlierAmounts, createdAt } = plan;
  const atRenewal =
    earlierAmounts.find(({ until }) => contains(cycle, until))?.bytes ?? amountBytes;
  // In the cycle of Setup, an edit may as well correct a typing slip, so the smaller amount counts.
  const amount = cycle.start <= createdAt ? Math.min(atRenewal, amountBytes) : atRenewal;
  return Math.max(0, amount - totalUseOf(dailyUseOf(plan, days, last)));
}

export function carriedInto(plan: Plan, days: Days, cycle: DateRange): number {
  if (!plan.rollover) return 0;
  const override = entriesIn(plan.carriedOverrides, cycle).at(-1);
  return override?.bytes ?? unusedBefore(plan, days, cycle) ?? 0;
}
