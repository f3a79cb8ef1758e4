import { cycleBefore } from '../calendar/cycle';
import type { DateRange } from '../calendar/dates';
import { entriesIn } from '../plan/entries';
import type { Plan } from '../plan/plan';
import { isFullyRecorded, type Days } from '../usage/days';
import { dailyUseOf, totalUseOf } from './cycleUse';

function amountLoggedFor(plan: Plan, { end }: DateRange): number {
  return plan.earlierAmounts.find(({ until }) => until >= end)?.bytes ?? plan.amountBytes;
}

/** The plan amount when a cycle ended. Cycles from before Setup can only go by today's. */
export function amountAtEndOf(plan: Plan, cycle: DateRange): number {
  return cycle.end <= plan.createdAt ? plan.amountBytes : amountLoggedFor(plan, cycle);
}

/** What the cycle before left unused, or null if its usage is not all on record. */
export function unusedBefore(plan: Plan, days: Days, cycle: DateRange): number | null {
  const last = cycleBefore(plan, cycle);
  if (!isFullyRecorded(days, last)) return null;
  const amount = Math.min(amountAtEndOf(plan, last), amountLoggedFor(plan, last));
  return Math.max(0, amount - totalUseOf(dailyUseOf(plan, days, last)));
}

export function carriedInto(plan: Plan, days: Days, cycle: DateRange): number {
  if (!plan.rollover) return 0;
  const override = entriesIn(plan.carriedOverrides, cycle).at(-1);
  return override?.bytes ?? unusedBefore(plan, days, cycle) ?? 0;
}
