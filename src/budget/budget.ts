import { fractionOf } from '../amounts/units';
import { cycleOn } from '../calendar/cycle';
import { addDays, type LocalDate } from '../calendar/dates';
import type { Plan } from '../plan/plan';
import type { Days } from '../usage/days';
import { dayIn, ledgerOf, leftOn, type Ledger, type LedgerDay } from './ledger';

/** `planShort`: the cycle has less left than today's target does. */
export type Standing = 'within' | 'planShort' | 'overTarget' | 'planUsedUp';

/** Every figure about today. The screens, the widgets and the alerts all read this one. */
export interface Budget extends Ledger {
  plan: Plan;
  today: LedgerDay;
  usedTodayBytes: number;
  /** Both are negative when exceeded. */
  leftTodayBytes: number;
  cycleLeftBytes: number;
  /** Positive when more was used than an even split allows. */
  paceBytes: number;
  estimateBytes: number;
  /** The day that data runs out at this pace, if that is still to come and before renewal. */
  runsOutOn: LocalDate | null;
  tomorrowTargetBytes: number;
  standing: Standing;
  ringFraction: number;
}

function standingOf(leftTodayBytes: number, cycleLeftBytes: number): Standing {
  if (cycleLeftBytes <= 0) return 'planUsedUp';
  if (leftTodayBytes < 0) return 'overTarget';
  return cycleLeftBytes < leftTodayBytes ? 'planShort' : 'within';
}

export function isAlarming(standing: Standing): boolean {
  return standing === 'overTarget' || standing === 'planUsedUp';
}

export function budgetOf(plan: Plan, days: Days, date: LocalDate): Budget {
  const cycle = cycleOn(plan, date);
  const ledger = ledgerOf(plan, days, cycle);
  const today = dayIn(ledger, date);

  const leftTodayBytes = leftOn(today);
  const cycleLeftBytes = ledger.allowanceBytes - ledger.usedBytes;
  const standing = standingOf(leftTodayBytes, cycleLeftBytes);

  const estimateBytes = (ledger.usedBytes * cycle.lengthDays) / cycle.elapsedDays;
  const runsOut = cycleLeftBytes > 0 && estimateBytes > ledger.allowanceBytes;
  const daysOfData = Math.ceil((cycleLeftBytes * cycle.elapsedDays) / ledger.usedBytes);

  const tomorrow = addDays(date, 1);
  const tomorrowsLedger =
    cycle.daysLeft > 1 ? ledger : ledgerOf(plan, days, cycleOn(plan, tomorrow));

  return {
    ...ledger,
    plan,
    today,
    usedTodayBytes: today.usedBytes,
    leftTodayBytes,
    cycleLeftBytes,
    paceBytes: ledger.usedBytes - ledger.evenShareBytes,
    estimateBytes,
    runsOutOn: runsOut ? addDays(date, daysOfData) : null,
    tomorrowTargetBytes: dayIn(tomorrowsLedger, tomorrow).targetBytes,
    standing,
    ringFraction: isAlarming(standing) ? 1 : fractionOf(leftTodayBytes, today.targetBytes),
  };
}
