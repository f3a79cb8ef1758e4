import { datesIn, toRanges, type LocalDate } from '../calendar/dates';
import { midnightsOf, type Moment } from '../calendar/moment';
import type { Services } from '../services';
import type { DayRecord, Days } from './days';
import { settlesAt } from './whatToRead';

export function tryTwice<Result>(read: () => Promise<Result>): Promise<Result> {
  return read().catch(read);
}

export async function readDays(
  { usage, clock }: Services,
  dates: readonly LocalDate[],
  { now, zone }: Moment,
  readNumber: number,
): Promise<Days> {
  const days: Record<LocalDate, DayRecord> = {};
  await Promise.all(
    toRanges(dates).map(async (range) => {
      const totals = await usage.readDaily(...midnightsOf(clock, range));
      const bytesOn = new Map(totals.map(({ date, bytes }) => [date, bytes]));
      for (const date of datesIn(range)) {
        const bytes = bytesOn.get(date);
        if (bytes === undefined) throw new Error(`The counters gave no total for ${date}`);
        const settled = now >= settlesAt(clock, date);
        days[date] = { bytes, zone, readAt: now, readNumber, settled };
      }
    }),
  );
  return days;
}
