import type { Clock } from '../services';
import { addDays, type DateRange, type LocalDate } from './dates';

export interface Moment {
  now: number;
  today: LocalDate;
  zone: string;
}

export function dateAt(clock: Clock, ms: number): LocalDate {
  return clock.wallTime(ms).slice(0, 10);
}

export function endOfDay(clock: Clock, date: LocalDate): number {
  return clock.startOfHour(addDays(date, 1), 0);
}

export function momentOf(clock: Clock): Moment {
  const now = clock.now();
  return { now, today: dateAt(clock, now), zone: clock.zone() };
}

export function midnightsOf(clock: Clock, range: DateRange): [fromMs: number, toMs: number] {
  return [clock.startOfHour(range.start, 0), clock.startOfHour(range.end, 0)];
}
