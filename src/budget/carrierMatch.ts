import type { Checked } from '../amounts/typed';
import { totalBytes } from '../amounts/units';
import { entriesOutside, nextEntryId } from '../plan/entries';
import type { CarrierMatch, Plan, PlanChange } from '../plan/plan';
import type { Budget } from './budget';

/** The change that makes this cycle agree with the carrier. It replaces any earlier match. */
export function matchCarrier(
  { plan, cycle, today, ledgerDays, allowanceBytes }: Budget,
  figure: CarrierMatch['figure'],
  bytes: number,
): Checked<PlanChange, 'moreThanAllowance'> {
  const carrierUsed = figure === 'used' ? bytes : allowanceBytes - bytes;
  if (carrierUsed < 0) return { problem: 'moreThanAllowance' };

  const gapBytes = carrierUsed - totalBytes(ledgerDays);
  const match = { id: nextEntryId(plan), date: today.date, figure, bytes, gapBytes };
  return { value: { carrierMatches: [...entriesOutside(plan.carrierMatches, cycle), match] } };
}

/** Changes the figure that was typed. The read that it was compared with stays as it was. */
export function correctMatch(
  plan: Plan,
  match: CarrierMatch,
  bytes: number,
  allowanceBytes: number,
): Checked<PlanChange, 'moreThanAllowance'> {
  if (match.figure === 'left' && bytes > allowanceBytes) return { problem: 'moreThanAllowance' };
  const moreUsed = match.figure === 'used' ? bytes - match.bytes : match.bytes - bytes;
  const corrected = { ...match, bytes, gapBytes: match.gapBytes + moreUsed };
  const carrierMatches = plan.carrierMatches.map((each) =>
    each.id === match.id ? corrected : each,
  );
  return { value: { carrierMatches } };
}
