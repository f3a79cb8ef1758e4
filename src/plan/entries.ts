import { LIMIT_BYTES, totalBytes } from '../amounts/units';
import { cycleOn } from '../calendar/cycle';
import { contains, type DateRange, type LocalDate } from '../calendar/dates';
import type { Entry, Plan, PlanChange } from './plan';

export type DatedList = 'topUps' | 'bigDays';
type EntryList = DatedList | 'carrierMatches' | 'carriedOverrides';

export function nextEntryId({ topUps, bigDays, carrierMatches, carriedOverrides }: Plan): number {
  const entries = [...topUps, ...bigDays, ...carrierMatches, ...carriedOverrides];
  return Math.max(0, ...entries.map(({ id }) => id)) + 1;
}

export function entriesIn<Item extends Entry>(entries: readonly Item[], range: DateRange): Item[] {
  return entries.filter(({ date }) => contains(range, date));
}

/** For the kinds of which a cycle has one. An edited renewal can put two into the same cycle. */
export function latestIn<Item extends Entry>(entries: readonly Item[], range: DateRange) {
  return entriesIn(entries, range).at(-1);
}

export function entriesOutside<Item extends Entry>(entries: readonly Item[], range: DateRange) {
  return entries.filter(({ date }) => !contains(range, date));
}

export function withoutEntry(plan: Plan, list: EntryList, id: number): PlanChange {
  return { [list]: plan[list].filter((entry) => entry.id !== id) };
}

/** Adds the entry, or replaces the one with its id. */
export function withEntry(plan: Plan, list: DatedList, entry: Entry): PlanChange {
  const others = plan[list].filter(({ id }) => id !== entry.id);
  return { [list]: [...others, entry].sort((a, b) => Date.parse(a.date) - Date.parse(b.date)) };
}

/** Sets what rolled into today's cycle, or with null goes back to working it out. */
export function withCarried(plan: Plan, today: LocalDate, bytes: number | null): PlanChange {
  const others = entriesOutside(plan.carriedOverrides, cycleOn(plan, today));
  const own = bytes === null ? [] : [{ id: nextEntryId(plan), date: today, bytes }];
  return { carriedOverrides: [...others, ...own] };
}

/** Where an entry may be dated. One from another cycle stays in that cycle. */
export function datesOpenTo(plan: Plan, list: DatedList, today: LocalDate, edited?: Entry) {
  const date = edited?.date ?? today;
  const { start, end } = cycleOn(plan, date);
  const earliestBigDay = date < today ? date : today;
  return { start: list === 'bigDays' && earliestBigDay > start ? earliestBigDay : start, end };
}

/** The most that an entry may hold, given the others in its cycle. */
export function roomFor(
  plan: Plan,
  list: DatedList,
  entry: Omit<Entry, 'bytes'>,
  carriedBytes: number,
): number {
  const cycle = cycleOn(plan, entry.date);
  const others = (entries: Entry[]) =>
    totalBytes(entriesIn(entries, cycle).filter(({ id }) => id !== entry.id));
  const allowance = plan.amountBytes + carriedBytes + others(plan.topUps);
  return Math.max(
    0,
    list === 'topUps' ? LIMIT_BYTES - allowance : allowance - others(plan.bigDays),
  );
}
