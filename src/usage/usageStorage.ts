import * as v from 'valibot';

import { cycleBefore, cycleOn } from '../calendar/cycle';
import { contains, upToToday, type LocalDate } from '../calendar/dates';
import type { Moment } from '../calendar/moment';
import type { Plan } from '../plan/plan';
import type { Storage } from '../services';
import { countSchema, dateSchema, instantSchema, storedJson } from '../storage/storedJson';
import { dayRecordSchema, isNewer, nextReadNumber, type DayRecord, type Days } from './days';

/** `failed` is a read that went wrong while Android still reported access as on. */
export type Access = 'granted' | 'denied' | 'failed';

export interface Usage {
  days: Days;
  /** When today's figures were last read. */
  lastRead: Moment | null;
  access: Access;
  everGranted: boolean;
}

const cacheSchema = v.object({
  lastReadAt: v.nullable(instantSchema),
  lastReadIn: v.nullable(v.object({ today: dateSchema, zone: v.string() })),
  days: v.array(v.object({ date: dateSchema, cycleStart: dateSchema, ...dayRecordSchema.entries })),
  /** Where the history's count of reads stood. A history that is past it was written later. */
  historyAt: v.optional(countSchema),
  permission: v.picklist(['granted', 'denied']),
  readFailed: v.boolean(),
  everGranted: v.boolean(),
});

const historySchema = v.record(v.pipe(v.string(), v.isoDate()), dayRecordSchema);

/** This cycle and the last, and any day that would be lost because the history lacks it. */
function daysToCache(days: Days, inHistory: Days, plan: Plan, today: LocalDate) {
  const cycle = cycleOn(plan, today);
  const last = cycleBefore(plan, cycle);
  const recent = upToToday({ start: last.start, end: cycle.end }, today);
  const cached = [];
  for (const date in days) {
    const day = days[date];
    if (!day || (day === inHistory[date] && !contains(recent, date))) continue;
    const { start } = [last, cycle].find((each) => contains(each, date)) ?? cycleOn(plan, date);
    cached.push({ date, cycleStart: start, ...day });
  }
  return cached.sort((a, b) => (a.date < b.date ? -1 : 1));
}

function withCached(kept: Days, cached: v.InferOutput<typeof cacheSchema>): Days {
  // A launch that could not open the cache used its read numbers again, so they no longer compare.
  const isOvertaken = nextReadNumber(kept) > (cached.historyAt ?? Infinity);
  const days: Record<LocalDate, DayRecord> = { ...kept };
  for (const { date, cycleStart: _, ...day } of cached.days) {
    const other = kept[date];
    if (!other || (!isOvertaken && isNewer(day, other))) days[date] = day;
  }
  return days;
}

export function createUsageStorage(storage: Storage) {
  const cache = storedJson(storage, 'usage', cacheSchema);
  const history = storedJson(storage, 'history', historySchema);
  const historyCopy = storedJson(storage, 'history.copy', historySchema);
  let written: Days = {};
  let isCopied: boolean | undefined;

  /** A kill, a failed write or damage can have left the two apart. */
  function compareWithCopy(): Promise<boolean> {
    return Promise.all([history.text(), historyCopy.text()]).then(
      ([text, copy]) => text === copy,
      () => false,
    );
  }

  /** Today changes all the time and is in the cache, so the long history waits for another day to. */
  async function saveHistory(days: Days, today: LocalDate) {
    const isKept = Object.keys(days).every(
      (date) => date === today || days[date] === written[date],
    );
    if (isKept && (isCopied ??= await compareWithCopy())) return;
    isCopied = false;
    // The one that a launch loads goes first, or that launch would reuse the other's read numbers.
    await history.write(days);
    written = days;
    await historyCopy.write(days);
    isCopied = true;
  }

  return {
    async load(): Promise<Usage> {
      // A cache that will not open is rebuilt. The history cannot be, so its failure stops the launch.
      const [cached, kept] = await Promise.all([
        cache.read().then(
          ({ value }) => value,
          () => undefined,
        ),
        history.read(),
      ]);
      written = kept.value ?? (await historyCopy.read()).value ?? {};
      const days = cached ? withCached(written, cached) : written;

      const { lastReadAt, lastReadIn } = cached ?? {};
      const everGranted = cached?.everGranted || Object.keys(days).length > 0;
      const permission = cached?.permission ?? (everGranted ? 'granted' : 'denied');
      return {
        days,
        lastRead: lastReadAt && lastReadIn ? { now: Date.parse(lastReadAt), ...lastReadIn } : null,
        access: cached?.readFailed ? 'failed' : permission,
        everGranted,
      };
    },

    /** Never rejects: what could not be written is still in memory, and goes out with the next read. */
    async save(usage: Usage, plan: Plan, today: LocalDate) {
      const { days, lastRead, access, everGranted } = usage;
      // The history goes first: the cache may hold the only copy of a day that it is about to drop.
      await saveHistory(days, today).catch(() => {});
      await cache
        .write({
          lastReadAt: lastRead && new Date(lastRead.now).toISOString(),
          lastReadIn: lastRead && { today: lastRead.today, zone: lastRead.zone },
          days: daysToCache(days, written, plan, today),
          historyAt: nextReadNumber(written),
          permission: access === 'granted' ? 'granted' : 'denied',
          readFailed: access === 'failed',
          everGranted,
        })
        .catch(() => {});
    },
  };
}
