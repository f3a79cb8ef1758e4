import { dayOf } from './calendar';
import { countTraffic } from './recount';

/** Holds that a day never vanishes or shrinks: not in memory, and once stored, not in a restart. */
export function watchKeptDays(life) {
  let stored = new Map();
  /** A finished save leaves two copies of every day but today. */
  let storedTwice = new Map();
  /** How much of the raw traffic there was when each total was first seen. */
  const trafficCounts = new Map();
  const keyOf = (date, { zone, bytes }) => `${date} ${zone} ${bytes}`;

  function check(date, before, after, when) {
    if (before.bytes <= (after?.bytes ?? 0)) return;
    // Other midnights may truly leave a day with less.
    const traffic = life.traffic.slice(0, trafficCounts.get(keyOf(date, before)));
    if (after && after.bytes >= countTraffic(traffic, after.zone)(dayOf(date)).total) return;
    life.fail(`A kept day was lost ${when}: ${date} had ${before.bytes}, now ${after?.bytes}`);
  }

  return {
    onState({ days }, before) {
      if (days === before.days) return;
      for (const date in { ...before.days, ...days }) {
        if (days[date] === before.days[date]) continue;
        if (before.days[date]) check(date, before.days[date], days[date], 'in a read');
        if (days[date]?.bytes > 0) {
          life.newestDayWithUsage = Math.max(life.newestDayWithUsage, dayOf(date));
        }
        const key = days[date] && keyOf(date, days[date]);
        if (!trafficCounts.has(key)) trafficCounts.set(key, life.traffic.length);
      }
    },

    onStored({ days, today, lastRead }) {
      for (const date in days) {
        stored.set(date, days[date]);
        if (date !== today && date !== lastRead?.today) storedTwice.set(date, days[date]);
      }
    },

    /** `unusable` holds the keys that this launch found damaged or could not read. */
    onOpen({ days }, unusable) {
      // With every copy of a day destroyed, there is nothing left to keep.
      if (unusable.has('history') && unusable.has('history.copy')) storedTwice = new Map();
      if (unusable.has('history') || unusable.has('usage')) stored = new Map(storedTwice);

      stored.forEach((day, date) => check(date, day, days[date], 'in a restart'));
      if (stored.size > 0) life.count(unusable.has('history') ? 'history restored' : 'days kept');
      stored = new Map(Object.entries(days));
    },
  };
}
