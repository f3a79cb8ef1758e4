import { selectBudget, selectIsLive } from '../../src/runtime/state';
import { dateOf, dayAt, MINUTE, startOf } from './calendar';
import { exclusionFor, isLastCycleOnRecord } from './exclusions';
import { countTraffic, recount } from './recount';

/** The app rounds a target to whole bytes, and the recount does not. */
const agree = (shown, counted) => shown === counted || Math.abs(shown - counted) < 0.51;

/** Figures are live for 30 minutes, and the open app looks at the clock once a minute. */
const OLDEST_LIVE = 31 * MINUTE;

/** Holds every figure that is shown as live against the recount. */
export function watchLiveFigures(life) {
  let read;
  let checkedBudget;

  function countsBehind({ plan, days }) {
    const { zone, trafficCount } = read;
    const countOn = countTraffic(life.traffic.slice(0, trafficCount), zone, plan.freeApps);
    const exclusions = new Map();
    return {
      exclusions,
      countOn(day) {
        const counted = countOn(day);
        const record = days[dateOf(day)];
        if (!record) return counted;
        const free = plan.freeApps.length > 0 ? (record.free?.bytes ?? 0) : 0;
        const kept = { total: record.bytes, free };
        if (kept.total === counted.total && kept.free === counted.free) return counted;
        if (!exclusions.has(day)) {
          exclusions.set(day, exclusionFor(life, read, { day, kept, counted, zone, plan, days }));
        }
        return exclusions.get(day) ? kept : counted;
      },
    };
  }

  function compare(place, state, shown) {
    const { countOn, exclusions } = countsBehind(state);
    const onRecord = state.plan.rollover ? isLastCycleOnRecord(life, state, read.day) : [false];
    const mistakes = onRecord.map((isOnRecord) => {
      const counted = recount(state.plan, countOn, read.day, isOnRecord);
      const wrong = Object.keys(shown).find((name) => !agree(shown[name], counted[name]));
      return wrong && `${wrong} is ${shown[wrong]}, but the recount gives ${counted[wrong]}`;
    });
    if (mistakes.every(Boolean)) life.fail(`Live ${place}, ${mistakes[0]}`);

    life.count(`live ${place}`);
    if (exclusions.size === 0) life.count('live with no day excluded');
    new Set(exclusions.values()).forEach((reason) => life.count(`excluded: ${reason}`));
  }

  return {
    onState(state, before) {
      if (state.lastRead !== before.lastRead) {
        const { now, zone } = state.lastRead;
        read = {
          now,
          zone,
          day: dayAt(now, zone),
          answeredAt: Math.max(now, life.now()),
          trafficCount: life.traffic.length,
          by: before.storage === 'open' ? life.app : null,
          byTask: life.app.runningTasks > 0,
        };
      }
      const budget = selectIsLive(state) && selectBudget(state);
      if (!budget || budget === checkedBudget) return;
      checkedBudget = budget;
      if (read.by !== life.app) life.fail('Figures from an earlier launch are shown as live');
      compare('in the app', state, {
        daysLeft: budget.cycle.daysLeft,
        usedToday: budget.usedTodayBytes,
        cycleUsed: budget.usedBytes,
        carried: budget.carriedBytes,
        cycleLeft: budget.cycleLeftBytes,
        target: budget.today.targetBytes,
        leftToday: budget.leftTodayBytes,
        pace: budget.paceBytes,
        estimate: budget.estimateBytes,
        bars: budget.ledgerDays
          .slice(0, budget.cycle.elapsedDays)
          .map(({ bytes }) => bytes)
          .join(),
      });
    },

    onPublish({ face, ...snapshot }, state) {
      if (!face || read.by !== life.app) return;
      const { day, zone } = read;
      const holdsForItsDay =
        face.zone === zone &&
        face.validFromMs === startOf(day, zone) &&
        face.expiresAtMs === startOf(day + 1, zone);
      if (!holdsForItsDay) life.fail('A widget face does not hold for the day that was read');
      compare('on the widgets', state, {
        daysLeft: snapshot.daysLeft,
        usedToday: snapshot.usedTodayBytes,
        cycleUsed: snapshot.cycleUsedBytes,
        cycleLeft: snapshot.cycleLeftBytes,
        target: snapshot.targetTodayBytes,
        leftToday: snapshot.leftTodayBytes,
      });
    },

    afterStep(state) {
      // Nothing tells the open app of a new time or zone. It finds out within the minute.
      const couldKnow = Date.now() - life.clockChangedAt >= MINUTE;
      if (!life.app.isInView || !couldKnow || !selectIsLive(state)) return;
      const isCurrent =
        read.zone === life.zone() &&
        read.day === life.today() &&
        life.now() - read.now <= OLDEST_LIVE;
      if (!isCurrent) life.fail('An old read, or one of another day or zone, is shown as live');
    },
  };
}
