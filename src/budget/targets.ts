import { sumOf, totalBytes } from '../amounts/units';
import type { Cycle } from '../calendar/cycle';
import { daysBetween, type LocalDate } from '../calendar/dates';
import type { Entry } from '../plan/plan';

/** What a cycle has to give. */
export interface Supply {
  cycle: Cycle;
  amount: number;
  carried: number;
  reserve: number;
  topUps: Entry[];
  bigDays: Entry[];
}

/** What went before a day: the phone's total, the free part of it, and the carrier's correction. */
interface Spent {
  total: number;
  free: number;
  gap: number;
}

/** In the order that the sum is shown. `overdrawn` lifts a negative sum to zero. */
export const TERMS = [
  'amount',
  'carried',
  'topUps',
  'reserve',
  'used',
  'free',
  'carrier',
  'overdrawn',
  'bigDays',
] as const;

type Terms = Partial<Record<(typeof TERMS)[number], number>>;

/** A target with its working: the terms add up to `sharedBytes`, split over `days`, plus `ownBytes`. */
export interface TargetSum {
  terms: Terms;
  sharedBytes: number;
  days: number;
  ownBytes: number;
  targetBytes: number;
}

const total = (terms: Terms) => sumOf(TERMS, (term) => terms[term] ?? 0);

function work(terms: Terms, days: number, ownBytes: number): TargetSum {
  const sharedBytes = total(terms);
  return { terms, sharedBytes, days, ownBytes, targetBytes: sharedBytes / days + ownBytes };
}

export function datedUpTo(entries: readonly Entry[], date: LocalDate): Entry[] {
  return entries.filter((entry) => entry.date <= date);
}

export function fixedTarget({ cycle, amount, carried, reserve, topUps }: Supply, date: LocalDate) {
  const fromTopUps = sumOf(
    datedUpTo(topUps, date),
    (topUp) => topUp.bytes / daysBetween(topUp.date, cycle.end),
  );
  return work({ amount, carried, reserve: -reserve }, cycle.lengthDays, fromTopUps);
}

export function adaptiveTarget(supply: Supply, date: LocalDate, spent: Spent): TargetSum {
  const terms = {
    amount: supply.amount,
    carried: supply.carried,
    topUps: totalBytes(datedUpTo(supply.topUps, date)),
    reserve: -supply.reserve,
    used: -spent.total,
    free: spent.free,
    carrier: -spent.gap,
  };
  const balance = total(terms);
  const pool = Math.max(0, balance);

  const wanted = totalBytes(supply.bigDays.filter((bigDay) => bigDay.date >= date));
  const wantedToday = totalBytes(supply.bigDays.filter((bigDay) => bigDay.date === date));
  const aside = Math.min(wanted, pool);

  return work(
    { ...terms, overdrawn: pool - balance, bigDays: -aside },
    daysBetween(date, supply.cycle.end),
    wantedToday > 0 ? wantedToday * (aside / wanted) : 0,
  );
}
