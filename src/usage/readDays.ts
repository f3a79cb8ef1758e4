import { totalBytes } from '../amounts/units';
import { singleDay, toRanges, type LocalDate } from '../calendar/dates';
import { midnightsOf, type Moment } from '../calendar/moment';
import { isFreeApp, type Plan } from '../plan/plan';
import type { Services } from '../services';
import type { DayRecord, Days } from './days';
import { settlesAt } from './whatToRead';

export function tryTwice<Result>(read: () => Promise<Result>): Promise<Result> {
  return read().catch(read);
}

/** One system query a day, and a second one when there are free apps. */
export async function readDays(
  { usage, clock }: Services,
  plan: Plan,
  dates: readonly LocalDate[],
  { now, zone }: Moment,
  readNumber: number,
): Promise<Days> {
  async function readFree(date: LocalDate): Promise<DayRecord['free']> {
    const apps = await usage.readApps(...midnightsOf(clock, singleDay(date)));
    const freeApps = apps.filter((app) => isFreeApp(plan, app.packageName));
    return { listId: plan.freeListId, bytes: totalBytes(freeApps) };
  }

  const [totals, free] = await Promise.all([
    Promise.all(toRanges(dates).map((range) => usage.readDaily(...midnightsOf(clock, range)))),
    Promise.all(plan.freeApps.length > 0 ? dates.map(readFree) : []),
  ]);
  const bytesOn = new Map(totals.flat().map(({ date, bytes }) => [date, bytes]));

  return Object.fromEntries(
    dates.map((date, index): [LocalDate, DayRecord] => {
      const bytes = bytesOn.get(date);
      if (bytes === undefined) throw new Error(`The counters gave no total for ${date}`);
      const settled = now >= settlesAt(clock, date);
      return [date, { bytes, free: free[index], zone, readAt: now, readNumber, settled }];
    }),
  );
}
