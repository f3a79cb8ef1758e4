import * as v from 'valibot';

import { sumOf } from '../amounts/units';
import { addDays, datesIn, daysBetween, type DateRange, type LocalDate } from '../calendar/dates';
import { remembered } from '../remembered';
import { countSchema } from '../storage/storedJson';

/** Android keeps about 90 days of usage, then answers zero. */
export const TRUSTED_DAYS = 80;
const KEPT_DAYS = 762;

/** A day's total with the facts of the read behind it, so that any copy of it can be judged alone. */
export const dayRecordSchema = v.object({
  bytes: countSchema,
  /** The free apps' share, under the list that stood at the time. */
  free: v.optional(v.object({ listId: v.number(), bytes: countSchema })),
  zone: v.string(),
  readAt: v.number(),
  /** Counts reads, because the clock cannot be trusted to order them. */
  readNumber: v.number(),
  settled: v.boolean(),
  /** Marks a zero that was first read too late to tell an idle day from a forgotten one. */
  readTooLate: v.optional(v.literal(true)),
});

export type DayRecord = v.InferOutput<typeof dayRecordSchema>;
export type Days = Readonly<Record<LocalDate, DayRecord>>;

export function mayBeForgotten(date: LocalDate, today: LocalDate): boolean {
  return daysBetween(date, today) > TRUSTED_DAYS;
}

/** A refresh asks these of two years of days several times, so each set is walked only once. */
const summaryOf = remembered((days: Days) => {
  let firstUsed: LocalDate | null = null;
  let [lastReadAt, lastReadNumber, used, idle] = [-Infinity, 0, 0, 0];
  for (const date in days) {
    const day = days[date];
    if (!day) continue;
    if (day.readAt > lastReadAt) lastReadAt = day.readAt;
    if (day.readNumber > lastReadNumber) lastReadNumber = day.readNumber;
    if (day.bytes === 0) idle++;
    else used++;
    if (day.bytes > 0 && (firstUsed === null || date < firstUsed)) firstUsed = date;
  }
  return { firstUsed, lastReadAt, lastReadNumber, used, idle };
}, new WeakMap());

export function firstDayWithUsage(days: Days): LocalDate | null {
  return summaryOf(days).firstUsed;
}

/** A zero from before the first usage, or read too late, may be Android's forgetting: no record. */
export function isFullyRecorded(days: Days, range: DateRange): boolean {
  const first = firstDayWithUsage(days);
  const isRecorded = (date: LocalDate) => date in days && !days[date]?.readTooLate;
  return first !== null && first <= range.start && datesIn(range).every(isRecorded);
}

export function deviceBytesIn(days: Days, range: DateRange): number {
  return sumOf(datesIn(range), (date) => days[date]?.bytes ?? 0);
}

export function nextReadNumber(days: Days): number {
  return summaryOf(days).lastReadNumber + 1;
}

/** Of two copies of one read, the one that a clock set back has reopened is the newer. */
export function isNewer(day: DayRecord, other: DayRecord): boolean {
  return day.readNumber === other.readNumber
    ? day.readAt < other.readAt
    : day.readNumber > other.readNumber;
}

/** Usage on a much later date shows that Android's own clock got that far, whatever it says now. */
function isPastTrust(days: Days, date: LocalDate, kept: DayRecord, today: LocalDate): boolean {
  const horizon = addDays(date, TRUSTED_DAYS);
  return (
    today > horizon ||
    Object.entries(days).some(
      ([later, day]) => later > horizon && day.bytes > 0 && day.readNumber >= kept.readNumber,
    )
  );
}

/** Takes a read in, without letting Android's forgetting lower an old day. */
export function withRead(days: Days, read: Days, today: LocalDate): Days {
  const merged = { ...days, ...read };
  for (const [date, day] of Object.entries(read)) {
    const kept = days[date];
    if (kept && day.bytes < kept.bytes && isPastTrust(days, date, kept, today)) {
      // What was free under another list cannot be recounted, so it goes back to counting.
      const free = kept.free?.listId === day.free?.listId ? kept.free : day.free;
      merged[date] = { ...day, bytes: kept.bytes, readNumber: kept.readNumber, free };
    } else if (day.bytes === 0 && mayBeForgotten(date, today)) {
      if (!kept?.settled || kept.readTooLate) merged[date] = { ...day, readTooLate: true };
    }
  }
  return withoutOldest(merged);
}

/** Idle days are counted apart: they tell a quiet day from an unread one, and displace no usage. */
function withoutOldest(days: Days): Days {
  const { used, idle } = summaryOf(days);
  if (Math.max(used, idle) <= KEPT_DAYS) return days;
  const seen = { used: 0, idle: 0 };
  const kept: Record<LocalDate, DayRecord> = { ...days };
  for (const date of Object.keys(days).sort().reverse()) {
    if (++seen[days[date]?.bytes ? 'used' : 'idle'] > KEPT_DAYS) delete kept[date];
  }
  return kept;
}

/** After the clock is set back, days that were read "later" may still gain usage. */
export function unsettleAfter(days: Days, now: number): Days {
  if (summaryOf(days).lastReadAt <= now) return days;
  const reopened = Object.entries(days)
    .filter(([, day]) => day.readAt > now)
    .map(([date, day]) => [date, { ...day, readAt: now, settled: false }] as const);
  return { ...days, ...Object.fromEntries(reopened) };
}
