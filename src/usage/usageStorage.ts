import * as v from 'valibot';

import { cycleBefore, cycleOn } from '../calendar/cycle';
import { datesIn, upToToday, type LocalDate } from '../calendar/dates';
import type { Moment } from '../calendar/moment';
import type { Plan } from '../plan/plan';
import type { Storage } from '../services';
import { countSchema, dateSchema, instantSchema, storedJson } from '../storage/storedJson';
import { dayRecordSchema, type DayRecord, type Days } from './days';
import { APP_KINDS } from './source';

/** `failed` is a read that went wrong while Android still reported access as on. */
export type Access = 'granted' | 'denied' | 'failed';

export interface Usage {
  days: Days;
  /** When today's figures were last read. */
  lastRead: Moment | null;
  access: Access;
  everGranted: boolean;
}

const appSchema = v.object({
  uid: v.number(),
  packageName: v.nullable(v.string()),
  label: v.string(),
  bytes: v.number(),
  kind: v.picklist(APP_KINDS),
  foregroundBytes: v.number(),
  iconUri: v.nullable(v.string()),
  countedUids: v.array(v.number()),
});

const appsScopeSchema = v.object({ start: dateSchema, end: dateSchema, deviceBytes: countSchema });

/** The apps of some days, with the device total that stood when they were read. */
export interface AppList {
  scope: v.InferOutput<typeof appsScopeSchema>;
  apps: v.InferOutput<typeof appSchema>[];
}

const cacheSchema = v.object({
  lastReadAt: v.nullable(instantSchema),
  lastReadIn: v.nullable(v.object({ today: dateSchema, zone: v.string() })),
  days: v.array(v.object({ date: dateSchema, cycleStart: dateSchema, ...dayRecordSchema.entries })),
  apps: v.array(appSchema),
  appsScope: v.nullable(appsScopeSchema),
  permission: v.picklist(['granted', 'denied']),
  readFailed: v.boolean(),
  everGranted: v.boolean(),
});

const historySchema = v.record(v.pipe(v.string(), v.isoDate()), dayRecordSchema);

function twoCyclesOf(days: Days, plan: Plan, today: LocalDate) {
  const cycle = cycleOn(plan, today);
  return [cycleBefore(plan, cycle), cycle].flatMap((range) =>
    datesIn(upToToday(range, today)).flatMap((date) => {
      const day = days[date];
      return day ? [{ date, cycleStart: range.start, ...day }] : [];
    }),
  );
}

export function createUsageStorage(storage: Storage) {
  const cache = storedJson(storage, 'usage', cacheSchema);
  const history = storedJson(storage, 'history', historySchema);
  const historyCopy = storedJson(storage, 'history.copy', historySchema);
  let written: Days = {};

  /** Today changes all the time and is in the cache, so the long history waits for another day to. */
  async function saveHistory(days: Days, today: LocalDate) {
    if (Object.keys(days).every((date) => date === today || days[date] === written[date])) return;
    await historyCopy.write(days);
    await history.write(days);
    written = days;
  }

  return {
    async load(): Promise<{ usage: Usage; appList: AppList | null }> {
      // A cache that will not open is rebuilt. The history cannot be, so its failure stops the launch.
      const [cached, kept] = await Promise.all([
        cache.read().then(
          ({ value }) => value,
          () => undefined,
        ),
        history.read(),
      ]);
      written = kept.value ?? {};
      const days: Record<LocalDate, DayRecord> = {
        ...(kept.value ?? (await historyCopy.read()).value),
      };
      for (const { date, cycleStart: _, ...day } of cached?.days ?? []) {
        if (day.readNumber > (days[date]?.readNumber ?? 0)) days[date] = day;
      }

      const { lastReadAt, lastReadIn } = cached ?? {};
      const everGranted = cached?.everGranted || Object.keys(days).length > 0;
      const permission = cached?.permission ?? (everGranted ? 'granted' : 'denied');
      return {
        usage: {
          days,
          lastRead:
            lastReadAt && lastReadIn ? { now: Date.parse(lastReadAt), ...lastReadIn } : null,
          access: cached?.readFailed ? 'failed' : permission,
          everGranted,
        },
        appList: cached?.appsScope ? { scope: cached.appsScope, apps: cached.apps } : null,
      };
    },

    /** Never rejects: what could not be written is still in memory, and goes out with the next read. */
    async save(usage: Usage, appList: AppList | undefined, plan: Plan, today: LocalDate) {
      const { days, lastRead, access, everGranted } = usage;
      await Promise.allSettled([
        saveHistory(days, today),
        cache.write({
          lastReadAt: lastRead && new Date(lastRead.now).toISOString(),
          lastReadIn: lastRead && { today: lastRead.today, zone: lastRead.zone },
          days: twoCyclesOf(days, plan, today),
          apps: appList?.apps ?? [],
          appsScope: appList?.scope ?? null,
          permission: access === 'granted' ? 'granted' : 'denied',
          readFailed: access === 'failed',
          everGranted,
        }),
      ]);
    },
  };
}
