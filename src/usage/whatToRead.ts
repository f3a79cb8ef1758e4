import { cycleBefore, cycleOn } from '../calendar/cycle';
import { addDays, datesIn, HOUR_MS, type LocalDate } from '../calendar/dates';
import { endOfDay, type Moment } from '../calendar/moment';
import type { Plan } from '../plan/plan';
import type { Clock } from '../services';
import { TRUSTED_DAYS, type DayRecord, type Days } from './days';

/** Android can still add to a day for this long after its end. */
const SETTLING_MS = 2 * HOUR_MS;

/** From the lightest read to the fullest. Each covers the ones before it. */
export const READ_DEPTHS = ['background', 'routine', 'wholeCycle'] as const;
export type ReadDepth = (typeof READ_DEPTHS)[number];

export function settlesAt(clock: Clock, date: LocalDate): number {
  return endOfDay(clock, date) + SETTLING_MS;
}

/** The days that today's figures rest on. */
export function datesBehindFigures(plan: Plan, today: LocalDate): LocalDate[] {
  const cycle = cycleOn(plan, today);
  const { start } = plan.rollover ? cycleBefore(plan, cycle) : cycle;
  return datesIn({ start, end: addDays(today, 1) });
}

/** Whether a day was counted the way it would be counted now. */
export function isCountedAlike(day: DayRecord, plan: Plan, zone: string): boolean {
  return day.zone === zone && (plan.freeApps.length === 0 || day.free?.listId === plan.freeListId);
}

/** The dates to ask Android for: those behind today's figures, and then the older ones. */
export function whatToRead(plan: Plan, days: Days, depth: ReadDepth, at: Moment, clock: Clock) {
  const cycle = cycleOn(plan, at.today);
  const lastCycleStart = cycleBefore(plan, cycle).start;
  const trustedStart = addDays(at.today, -TRUSTED_DAYS);

  function isDue(date: LocalDate): boolean {
    const day = days[date];
    if (!day || date === at.today) return true;
    if (depth === 'wholeCycle' && date >= cycle.start) return true;
    if (date >= lastCycleStart && !isCountedAlike(day, plan, at.zone)) return true;
    if (day.settled) return false;
    // Once yesterday was read to its end, the background leaves it until a read can settle it.
    const readToItsEnd = day.readAt >= endOfDay(clock, date) && day.readAt <= at.now;
    return depth !== 'background' || !readToItsEnd || at.now >= settlesAt(clock, date);
  }

  const start = lastCycleStart < trustedStart ? lastCycleStart : trustedStart;
  const due = datesIn({ start, end: addDays(at.today, 1) }).filter(isDue);
  const needed = new Set(datesBehindFigures(plan, at.today));
  return {
    urgent: due.filter((date) => needed.has(date)),
    older: due.filter((date) => !needed.has(date)),
  };
}
