import { sumOf, totalBytes } from '../amounts/units';
import type { Cycle } from '../calendar/cycle';
import { addDays, type LocalDate } from '../calendar/dates';
import { entriesIn } from '../plan/entries';
import type { Plan } from '../plan/plan';
import type { Days } from '../usage/days';
import { dailyUseOf, totalUseOf, type DayUse } from './cycleUse';
import { carriedInto } from './rollover';
import { adaptiveTarget, datedUpTo, fixedTarget, type Supply, type TargetSum } from './targets';

/** The target is the one that the formula gave that morning, or would give if no more were used. */
export interface LedgerDay extends DayUse, TargetSum {}

export interface Ledger {
  cycle: Cycle;
  ledgerDays: LedgerDay[];
  carriedBytes: number;
  allowanceBytes: number;
  usedBytes: number;
  freeBytes: number;
  evenShareBytes: number;
}

export function reserveOf(plan: Pick<Plan, 'amountBytes' | 'reservePercent'>): number {
  return Math.round((plan.amountBytes * plan.reservePercent) / 100);
}

/** Walks a cycle day by day. Usage after the day that it is seen from is left out. */
export function ledgerOf(plan: Plan, days: Days, cycle: Cycle): Ledger {
  const supply: Supply = {
    cycle,
    amount: plan.amountBytes,
    carried: carriedInto(plan, days, cycle),
    reserve: reserveOf(plan),
    topUps: entriesIn(plan.topUps, cycle),
    bigDays: entriesIn(plan.bigDays, cycle),
  };
  const targetOn = plan.mode === 'fixed' ? fixedTarget : adaptiveTarget;

  const spent = { total: 0, free: 0, gap: 0 };
  const ledgerDays = dailyUseOf(plan, days, cycle).map((day) => {
    spent.gap += day.gapBeforeBytes;
    const target = targetOn(supply, day.date, spent);
    spent.total += day.bytes + day.freeBytes;
    spent.free += day.freeBytes;
    spent.gap += day.usedBytes - day.bytes;
    return { ...day, ...target };
  });

  const seenFrom = addDays(cycle.start, cycle.elapsedDays - 1);
  return {
    cycle,
    ledgerDays,
    carriedBytes: supply.carried,
    allowanceBytes: supply.amount + supply.carried + totalBytes(datedUpTo(supply.topUps, seenFrom)),
    usedBytes: totalUseOf(ledgerDays),
    freeBytes: sumOf(ledgerDays, (day) => day.freeBytes),
    evenShareBytes: sumOf(
      ledgerDays.slice(0, cycle.elapsedDays),
      ({ date }) => fixedTarget(supply, date).targetBytes,
    ),
  };
}

export function dayIn(ledger: Ledger, date: LocalDate): LedgerDay {
  const day = ledger.ledgerDays.find((candidate) => candidate.date === date);
  if (!day) throw new RangeError(`${date} is not in the cycle from ${ledger.cycle.start}`);
  return day;
}

/** Negative when over. Counters move in whole bytes, so a fraction of one is not an overshoot. */
export function leftOn(day: LedgerDay): number {
  return Math.round(day.targetBytes) - day.usedBytes;
}
