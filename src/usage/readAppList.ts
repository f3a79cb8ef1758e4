import { addDays, upToToday, type DateRange, type LocalDate } from '../calendar/dates';
import { midnightsOf } from '../calendar/moment';
import type { Services } from '../services';
import type { AppList } from './appListStorage';
import { deviceBytesIn, mayBeForgotten, TRUSTED_DAYS, type Days } from './days';

/** Asks only about the days that Android surely still has, so that the rows add up to the total. */
export async function readAppList(
  { usage, clock }: Services,
  days: Days,
  range: DateRange,
  today: LocalDate,
): Promise<AppList> {
  const start = mayBeForgotten(range.start, today) ? addDays(today, -TRUSTED_DAYS) : range.start;
  const asked = upToToday({ start, end: range.end }, today);
  return {
    zone: clock.zone(),
    scope: {
      ...range,
      deviceBytes: deviceBytesIn(days, asked),
      forgottenBytes: deviceBytesIn(days, { start: range.start, end: start }),
    },
    apps: await usage.readApps(...midnightsOf(clock, asked)),
  };
}
