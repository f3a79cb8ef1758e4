import { remembered } from '../remembered';

/** A calendar day as `YYYY-MM-DD`. It has no zone, and two of them compare as strings. */
export type LocalDate = string;

/** The days from `start` up to, but not including, `end`. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Arithmetic runs in UTC, where every day has 24 hours and the phone's zone plays no part.
const fromUtc = remembered((ms: number): LocalDate => new Date(ms).toISOString().slice(0, 10));
const toUtc = remembered((date: LocalDate) => Date.parse(date));

export function isLocalDate(text: string): boolean {
  const ms = Date.parse(text);
  return Number.isFinite(ms) && fromUtc(ms) === text;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return fromUtc(toUtc(date) + days * DAY_MS);
}

/** Negative when `to` is the earlier one. */
export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (toUtc(to) - toUtc(from)) / DAY_MS;
}

export function datesIn({ start, end }: DateRange): LocalDate[] {
  return Array.from({ length: daysBetween(start, end) }, (_, index) => addDays(start, index));
}

export function contains({ start, end }: DateRange, date: LocalDate): boolean {
  return start <= date && date < end;
}

export function singleDay(date: LocalDate): DateRange {
  return { start: date, end: addDays(date, 1) };
}

/** The part of a range that has begun by `today`. */
export function upToToday({ start, end }: DateRange, today: LocalDate): DateRange {
  return { start, end: today < end ? addDays(today, 1) : end };
}

/** Joins ascending dates into as few ranges as possible. */
export function toRanges(dates: readonly LocalDate[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of dates) {
    const last = ranges.at(-1);
    if (last?.end === date) last.end = addDays(date, 1);
    else ranges.push(singleDay(date));
  }
  return ranges;
}

/** Day `day` of the month `monthsAway` from `date`'s, or that month's last day if it is shorter. */
export function dayOfMonthNear(date: LocalDate, monthsAway: number, day: number): LocalDate {
  const from = new Date(date);
  const year = from.getUTCFullYear();
  const month = from.getUTCMonth() + monthsAway;
  return fromUtc(Math.min(Date.UTC(year, month, day), Date.UTC(year, month + 1, 0)));
}

export function daysSinceMonday(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}
