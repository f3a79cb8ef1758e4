import { totalBytes } from '../amounts/units';
import { ledgerOf, type Ledger, type LedgerDay } from '../budget/ledger';
import { cycleBefore, cycleOn, type Cycle } from '../calendar/cycle';
import { addDays, contains, type LocalDate } from '../calendar/dates';
import type { Plan } from '../plan/plan';
import { firstDayWithUsage, isFullyRecorded, type Days } from '../usage/days';

export interface CycleStats extends Ledger {
  isCurrent: boolean;
  /** The days that have begun. */
  elapsed: LedgerDay[];
  averageBytes: number;
  /** Null when nothing was used. */
  busiest: LedgerDay | null;
  /** What a carrier match adds to the total beyond the bars. */
  carrierGapBytes: number;
  hasData: boolean;
  partlyRecorded: boolean;
}

/** The plan amount when a cycle ended. Cycles from before Setup can only go by today's. */
function amountAtEndOf(plan: Plan, { end }: Cycle, today: LocalDate): number {
  const replaced = plan.earlierAmounts.find(({ until }) => end <= until && until <= today);
  return replaced && end > plan.setUpOn ? replaced.bytes : plan.amountBytes;
}

/** The figures of the cycle that holds `date`, be it this one or one that has ended. */
export function cycleStatsOf(
  plan: Plan,
  days: Days,
  today: LocalDate,
  date: LocalDate,
): CycleStats {
  const range = cycleOn(plan, date);
  const isCurrent = contains(range, today);
  const cycle = cycleOn(plan, isCurrent ? today : addDays(range.end, -1));
  const amountBytes = amountAtEndOf(plan, cycle, today);
  const ledger = ledgerOf({ ...plan, amountBytes }, days, cycle);

  const elapsed = ledger.ledgerDays.slice(0, cycle.elapsedDays);
  const mostBytes = Math.max(...elapsed.map((day) => day.bytes));
  return {
    ...ledger,
    isCurrent,
    elapsed,
    averageBytes: ledger.usedBytes / cycle.elapsedDays,
    busiest: elapsed.find((day) => day.bytes > 0 && day.bytes === mostBytes) ?? null,
    carrierGapBytes: ledger.usedBytes - totalBytes(elapsed),
    hasData: mostBytes + ledger.freeBytes + ledger.usedBytes > 0,
    partlyRecorded: !isCurrent && !isFullyRecorded(days, cycle),
  };
}

/** Every ended cycle back to the first recorded usage, newest first. */
export function endedCycles(plan: Plan, days: Days, today: LocalDate): Cycle[] {
  const first = firstDayWithUsage(days) ?? today;
  const cycles = [];
  let cycle = cycleBefore(plan, cycleOn(plan, today));
  for (; cycle.end > first; cycle = cycleBefore(plan, cycle)) cycles.push(cycle);
  return cycles;
}
