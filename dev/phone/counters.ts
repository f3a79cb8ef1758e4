import { totalBytes } from '../../src/amounts/units';
import { addDays, datesIn, DAY_MS, singleDay } from '../../src/calendar/dates';
import { dateAt, midnightsOf } from '../../src/calendar/moment';
import type { Clock } from '../../src/services';
import { groupUids, REMOVED_UID, SYSTEM_UID, TETHERING_UID } from '../../src/usage/groupUids';
import type { AppIdentity, UidUsage, UsageSource } from '../../src/usage/source';
import { createTrafficLog, type Traffic } from './traffic';

const RETENTION_MS = 90 * DAY_MS;

function uidsCharged({ app, vpn }: Traffic): number[] {
  if (app === 'other-profile') return [];
  if (app === 'tethering') return [TETHERING_UID];
  if (app === 'removed') return [REMOVED_UID];
  return [app?.uid ?? SYSTEM_UID, ...(vpn ? [vpn.uid] : [])];
}

/** Answers by time range from raw traffic, as Android's counters do. */
export function createCounters(
  traffic: readonly Traffic[],
  clock: Clock,
  runQueries: (count: number) => Promise<void>,
) {
  const log = createTrafficLog(traffic);
  const installed = new Map<number, AppIdentity>();

  function install({ app, vpn }: Traffic) {
    for (const candidate of [app, vpn]) {
      if (typeof candidate !== 'object' || candidate.hidden) continue;
      const { uid, packageName, label, iconUri = null } = candidate;
      installed.set(uid, { uid, packageName, label, iconUri });
    }
  }
  traffic.forEach(install);

  const mobile = (fromMs: number, toMs: number) =>
    log
      .between(Math.max(fromMs, clock.now() - RETENTION_MS), toMs)
      .filter(({ network }) => network !== 'wifi');

  function byUid(fromMs: number, toMs: number): UidUsage[] {
    const rows = new Map<number, UidUsage>();
    for (const entry of mobile(fromMs, toMs)) {
      for (const uid of uidsCharged(entry)) {
        const row = rows.get(uid) ?? { uid, bytes: 0, foregroundBytes: 0 };
        row.bytes += entry.bytes;
        if (!entry.background) row.foregroundBytes += entry.bytes;
        rows.set(uid, row);
      }
    }
    return [...rows.values()];
  }

  function daily(fromMs: number, toMs: number, read: typeof mobile | typeof byUid) {
    const range = { start: dateAt(clock, fromMs), end: addDays(dateAt(clock, toMs - 1), 1) };
    return datesIn(range).map((date) => {
      const [start, end] = midnightsOf(clock, singleDay(date));
      return { date, bytes: totalBytes(read(Math.max(start, fromMs), Math.min(end, toMs))) };
    });
  }

  const reads: Omit<UsageSource, 'hasPermission' | 'openSettings'> = {
    async readDaily(fromMs, toMs) {
      await runQueries(Math.round((toMs - fromMs) / DAY_MS));
      return daily(fromMs, toMs, mobile);
    },
    async readApps(fromMs, toMs) {
      await runQueries(1);
      return groupUids(byUid(fromMs, toMs), async (uids) =>
        uids.flatMap((uid) => installed.get(uid) ?? []),
      );
    },
    async readUidDaily(uids, fromMs, toMs) {
      await runQueries(uids.length);
      return daily(fromMs, toMs, (start: number, end: number) =>
        byUid(start, end).filter(({ uid }) => uids.includes(uid)),
      );
    },
    async readPeriods(boundariesMs) {
      await runQueries(boundariesMs.length - 1);
      return boundariesMs
        .slice(1)
        .map((end, index) => totalBytes(mobile(boundariesMs[index] ?? end, end)));
    },
    listInstalledApps: async () => [...installed.values()],
  };

  return {
    reads,
    use(entry: Traffic) {
      install(entry);
      log.add(entry);
    },
  };
}
