import { addDays, dayOfMonthNear, daysBetween, type DateRange, type LocalDate } from './dates';

interface Renewal {
  renewalDay: number;
  /** Takes the place of `renewalDay`: a fixed length, counted both ways from one renewal. */
  pack?: { days: number; renewsOn: LocalDate } | null;
}

/** A billing cycle, seen from one of its days. */
export interface Cycle extends DateRange {
  lengthDays: number;
  /** Both count the day that the cycle is seen from. */
  elapsedDays: number;
  daysLeft: number;
}

function rangeAround({ renewalDay, pack }: Renewal, date: LocalDate): DateRange {
  if (pack) {
    const renewals = Math.floor(daysBetween(pack.renewsOn, date) / pack.days);
    const start = addDays(pack.renewsOn, renewals * pack.days);
    return { start, end: addDays(start, pack.days) };
  }
  const month = dayOfMonthNear(date, 0, renewalDay) <= date ? 0 : -1;
  return {
    start: dayOfMonthNear(date, month, renewalDay),
    end: dayOfMonthNear(date, month + 1, renewalDay),
  };
}

export function cycleOn(renewal: Renewal, date: LocalDate): Cycle {
  const { start, end } = rangeAround(renewal, date);
  return {
    start,
    end,
    lengthDays: daysBetween(start, end),
    elapsedDays: daysBetween(start, date) + 1,
    daysLeft: daysBetween(date, end),
  };
}

/** The cycle before, seen from its last day. */
export function cycleBefore(renewal: Renewal, cycle: DateRange): Cycle {
  return cycleOn(renewal, addDays(cycle.start, -1));
}
