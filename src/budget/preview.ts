import { fractionOf, totalBytes } from '../amounts/units';
import { singleDay, type LocalDate } from '../calendar/dates';
import { changePlan, clearsCarrierMatch } from '../plan/changePlan';
import { entriesIn } from '../plan/entries';
import type { Plan, PlanChange } from '../plan/plan';
import { figuresOf, selectBudget, type AppState } from '../runtime/state';
import type { DayTotal } from '../usage/source';
import type { Budget } from './budget';

/** What saving a change would do to today. `freeDays` stands in for a new free list's first read. */
export function previewChange(
  state: AppState,
  plan: Plan,
  change: PlanChange,
  freeDays: DayTotal[] = [],
) {
  const changed = changePlan(plan, change, state);
  const days = { ...state.days };
  for (const { date, bytes } of freeDays) {
    const day = days[date];
    if (day) days[date] = { ...day, free: { listId: changed.freeListId, bytes } };
  }
  const before = selectBudget(state);
  return {
    before,
    after: before && figuresOf(changed, days, state.today, state.zone).budget,
    clearsMatch: clearsCarrierMatch(plan, change, state),
  };
}

/** A big day's target, and every other day's, for someone who keeps to the target until then. */
export function bigDayOutlook({ plan, cycle, today }: Budget, date: LocalDate) {
  const ahead = entriesIn(plan.bigDays, { start: today.date, end: cycle.end });
  const share = fractionOf(totalBytes(entriesIn(ahead, singleDay(date))), totalBytes(ahead));
  const ordinaryBytes = today.sharedBytes / today.days;
  return { ordinaryBytes, bigDayBytes: ordinaryBytes - share * (today.terms.bigDays ?? 0) };
}
