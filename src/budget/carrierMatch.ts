import type { Checked } from '../amounts/typed';
import { totalBytes } from '../amounts/units';
import { entriesOutside, nextEntryId } from '../plan/entries';
import type { CarrierMatch, PlanChange } from '../plan/plan';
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
