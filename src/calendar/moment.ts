import type { Clock } from '../services';
import type { DateRange, LocalDate } from './dates';

export interface Moment {
  now: number;
  today: LocalDate;
  zone: string;
}

export function momentOf(clock: Clock): Moment {
  const now = clock.now();
  return { now, today: clock.wallTime(now).slice(0, 10), zone: clock.zone() };
}

export function midnightsOf(clock: Clock, range: DateRange): [fromMs: number, toMs: number] {
  return [clock.startOfHour(range.start, 0), clock.startOfHour(range.end, 0)];
}
