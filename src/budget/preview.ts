import { fractionOf, totalBytes } from '../amounts/units';
import { singleDay, type LocalDate } from '../calendar/dates';
import { changePlan, clearsCarrierMatch } from '../plan/changePlan';
import { entriesIn } from '../plan/entries';
import type { Plan, PlanChange } from '../plan/plan';
import { figuresOf, type AppState } from '../runtime/state';
import type { DayTotal } from '../usage/source';
import type { Budget } from './budget';

/** What saving a change would do to today. `freeDays` stands in for a new free list's first read. */
export function previewChange(
  plan: Plan,
  change: PlanChange,
  { days, today, zone }: Pick<AppState, 'days' | 'today' | 'zone'>,
  freeDays: DayTotal[],
) {
  // Nothing is saved, so the time of the edit plays no part.
  const changed = changePlan(plan, change, { now: 0, today, zone });
  const recounted = freeDays.flatMap(({ date, bytes }) => {
    const day = days[date];
    return day ? [[date, { ...day, free: { listId: changed.freeListId, bytes } }] as const] : [];
  });
  const counted = recounted.length > 0 ? { ...days, ...Object.fromEntries(recounted) } : days;
  return {
    after: figuresOf(changed, counted, today, zone).budget,
    clearsMatch: clearsCarrierMatch(plan, change, changed),
  };
}

/** A big day's target, and every other day's, for someone who keeps to the target until then. */
export function bigDayOutlook({ plan, cycle, today }: Budget, date: LocalDate) {
  const ahead = entriesIn(plan.bigDays, { start: today.date, end: cycle.end });
  const share = fractionOf(totalBytes(entriesIn(ahead, singleDay(date))), totalBytes(ahead));
  const ordinaryBytes = today.sharedBytes / today.days;
  return { ordinaryBytes, bigDayBytes: ordinaryBytes - share * (today.terms.bigDays ?? 0) };
}
